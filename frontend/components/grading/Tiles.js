import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, tones, useLayout } from '../theme';

const Tile = memo(function Tile({ value, label, stems, tone, large, onPress }) {
  const { phone } = useLayout();
  const { strong, soft } = tones[tone];
  const ink = large ? 'white' : tone;
  return (
    <Tap
      label={label}
      onPress={() => onPress(value)}
      style={[styles.tile, { backgroundColor: large ? strong : soft, borderColor: strong }]}
    >
      <Text
        variant={large ? 'figure' : 'label'}
        tone={ink}
        align="center"
        numberOfLines={3}
        style={large && (phone || label.length > 7) && styles.long}
      >
        {label}
      </Text>
      {large || stems ? (
        <Text testID={`tile:${label}`} variant={large ? 'body' : 'small'} tone={ink}>
          {stems ? formatNumber(stems) : '–'}
        </Text>
      ) : null}
    </Tap>
  );
});

/** The lengths or reject reasons. A tap on one saves the line; each shows the chosen variety's `stems` so far. */
export function Tiles({ options, stems = {}, columns, style, ...tile }) {
  const rows = Array.from({ length: Math.ceil(options.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => options[row * columns + column]),
  );
  return (
    <View style={style}>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tiles}>
        {rows.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map((option, column) => (
              <View key={option?.value ?? column} style={styles.slot}>
                {option && <Tile value={option.value} label={option.label} stems={stems[option.value]} {...tile} />}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, gap: space.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.sm, minHeight: 60 },
  slot: { flex: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius,
    borderWidth: 1,
  },
  long: { fontSize: 20, lineHeight: 24 },
});
