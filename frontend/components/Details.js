import { StyleSheet, View } from 'react-native';
import { filledPairs, valueText } from '../utils/columns';
import { Text } from './Text';
import { colors, space } from './theme';

/** Labels and their values. `rows` are `[label, text, number or element]`; one without a value is left out. */
export function Details({ rows }) {
  const filled = filledPairs(rows);
  return (
    <View>
      {filled.map(([label, value], index) => (
        <View key={label} testID={`detail:${label}`} style={[styles.row, index > 0 && styles.ruled]}>
          <Text tone="muted" style={styles.label}>
            {label}
          </Text>
          {typeof value === 'object' ? (
            <View>{value}</View>
          ) : (
            <Text variant="strong" align="right" style={styles.value}>
              {valueText(value)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
    paddingVertical: 10,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  label: { maxWidth: '50%' },
  value: { flex: 1, fontVariant: ['tabular-nums'] },
});
