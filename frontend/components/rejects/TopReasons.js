import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPercent } from '../../../valueobjects/index.js';
import { Card } from '../Card';
import { Text } from '../Text';
import { colors, space } from '../theme';

/** Each reason with a bar as long as its stems, against the first. `coloured` gives it its colour in the chart. */
export function TopReasons({ reasons, coloured }) {
  const { t } = useTranslation();
  return (
    <Card title={t('Top five reasons')}>
      {reasons.map(({ name, stems, share }, index) => (
        <View key={name} testID="top-reason" style={styles.reason}>
          <View style={styles.words}>
            <Text variant="strong" style={styles.name}>
              {name}
            </Text>
            <Text>
              {formatNumber(stems)} · {formatPercent(share)}
            </Text>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * stems) / reasons[0].stems}%`, backgroundColor: colors.series[coloured ? index : 0] },
              ]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { gap: space.xs, paddingVertical: space.xs },
  words: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
  track: { borderRadius: 5, backgroundColor: colors.mutedSoft },
  bar: { height: 10, borderRadius: 5 },
});
