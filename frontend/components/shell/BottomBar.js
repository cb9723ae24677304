import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, space, tones, useLayout } from '../theme';

const Item = memo(function Item({ icon, title, tone = 'main', onPress, testID }) {
  const { phone } = useLayout();
  return (
    <Tap onPress={onPress} testID={testID} style={[styles.item, !phone && styles.beside]}>
      <Icon name={icon} size={24} color={tones[tone].strong} />
      <Text variant={phone ? 'label' : 'strong'} tone={tone} numberOfLines={1}>
        {title}
      </Text>
    </Tap>
  );
});

function syncLook({ attention, pending, online, ready }, t) {
  if (attention) return { icon: 'alert-circle', tone: 'red', title: t('{{number}} to fix', { number: attention }) };
  if (pending) return { icon: 'cloud-upload', tone: 'amber', title: t('{{number}} pending', { number: pending }) };
  if (!online) return { icon: 'cloud-offline', tone: 'amber', title: t('Offline') };
  return ready ? { icon: 'cloud-done', tone: 'green', title: t('Synced') } : { icon: 'sync', title: t('Syncing') };
}

/** `sync.pending` and `sync.attention` are counts of queued writes. */
export function BottomBar({ sync, onHome, onSync, onSignOut }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="navigation" edges={['bottom', 'left', 'right']} style={styles.bar}>
      <Item icon="home" title={t('Home')} onPress={onHome} />
      <Item {...syncLook(sync, t)} testID="sync-state" onPress={onSync} />
      <Item icon="log-out-outline" tone="muted" title={t('Sign out')} onPress={onSignOut} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 54 },
  beside: { flexDirection: 'row', gap: space.sm },
});
