import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useLayout } from './theme';

/** Children under each other. */
export function Column({ gap = space.md, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}

/** Children beside each other, wrapping when they run out of room. */
export function Row({ gap = space.md, style, ...props }) {
  return <View style={[styles.row, { gap }, style]} {...props} />;
}

/** Equal cells that fill each line, none narrower than `min` dp: for figure tiles, cards and buttons. */
export function Grid({ min = 140, gap = space.md, children, style }) {
  return (
    <View style={[styles.grid, { gap }, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: min }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Panes side by side in landscape, in the proportions of `weights`, and under each other elsewhere. */
export function Split({ weights = [], children, style }) {
  const { wide } = useLayout();
  return (
    <View style={[styles.split, wide && styles.splitWide, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={wide && { flex: weights[index] ?? 1, minWidth: 0 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  split: { gap: space.lg },
  splitWide: { flexDirection: 'row', alignItems: 'flex-start' },
});
