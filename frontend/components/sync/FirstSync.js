import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { Empty, Loading } from '../Empty';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { colors, radius, space } from '../theme';

/** How far a long sync has got. Without a `total` it only counts. */
export function SyncProgress({ progress: { done, total } }) {
  const { t } = useTranslation();
  const numbers = { done: formatNumber(done), total: total && formatNumber(total) };
  const label = total ? t('{{done}} of {{total}} records fetched', numbers) : t('{{done}} records fetched', numbers);
  return (
    <View style={styles.progress}>
      {total ? (
        <View role="progressbar" aria-label={label} aria-valuemax={total} aria-valuenow={done} style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * done) / total}%` }]} />
        </View>
      ) : null}
      <Text variant="strong" align="center">
        {label}
      </Text>
    </View>
  );
}

/** Stands in for every screen until the farm's records have arrived, since an empty list would be a wrong one. */
export function FirstSync({ online, progress }) {
  const { t } = useTranslation();
  const hint = online
    ? t('Fetching the farm’s records. After this, the tablet works without a connection.')
    : t('This tablet needs a connection to fetch the farm’s records. It keeps trying, and your entries are safe.');
  return (
    <Screen title={t('Sync')}>
      <Empty icon={online ? 'cloud-download-outline' : 'cloud-offline-outline'} hint={hint}>
        {progress ? <SyncProgress progress={progress} /> : online && <Loading />}
      </Empty>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: space.sm },
  track: { height: 12, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.line },
  bar: { height: '100%', backgroundColor: colors.primary },
});
