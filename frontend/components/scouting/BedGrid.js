import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../../valueobjects/index.js';
import { IntervalTags } from '../spraying/IntervalTags';
import { PendingMark, Tag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, tones } from '../theme';
import { SEVERITIES } from './Severity';

const NARROWEST_TILE = 230;

function Bed({ bed: { name, latest, hasAlert, intervals }, onPress }) {
  const { t } = useTranslation();
  const { strong, soft } = tones[latest ? SEVERITIES[latest.severity].tone : 'muted'];
  return (
    <Tap testID={`bed:${name}`} onPress={onPress} style={[styles.bed, { backgroundColor: soft, borderColor: strong }]}>
      <View style={styles.head}>
        <Text variant="heading" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        {latest && (
          <View style={[styles.badge, { backgroundColor: strong }]}>
            <Text variant="title" tone="white" aria-label={t('Severity {{severity}}', { severity: latest.severity })}>
              {latest.severity}
            </Text>
          </View>
        )}
      </View>
      <Text variant="small" numberOfLines={3}>
        {latest ? `${latest.pest} · ${formatDay(latest.date)}` : t('Not scouted yet')}
      </Text>
      {hasAlert && <Tag tone="red" icon="alert-circle" label={t('Open alert')} />}
      <IntervalTags {...intervals} />
      {latest?.pending && <PendingMark />}
    </Tap>
  );
}

/** Beds as equal tiles, each in the colour of its latest observation and with that severity's number. */
export function BedGrid({ beds, onOpen }) {
  const [columns, setColumns] = useState(2);
  const measure = ({ nativeEvent: { layout } }) => setColumns(Math.max(2, Math.floor(layout.width / NARROWEST_TILE)));
  return (
    <View onLayout={measure} style={styles.grid}>
      {beds.map((bed) => (
        <View key={bed.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Bed bed={bed} onPress={() => onOpen(bed)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  cell: { padding: space.xs },
  bed: { flexGrow: 1, gap: space.xs, padding: space.sm, borderRadius: radius, borderWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 36 },
  name: { flex: 1, minWidth: 0 },
  badge: { minWidth: 36, minHeight: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius },
});
