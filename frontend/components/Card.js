import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, surface, tones } from './theme';

export function TitleBar({ title, tone = 'main' }) {
  return (
    <View style={[styles.bar, { backgroundColor: tones[tone].strong }]}>
      <Text role="heading" aria-level={2} variant="heading" tone="white" align="center">
        {title}
      </Text>
    </View>
  );
}

/** A white card under a blue title bar. `flush` drops the padding, for a table or rows. */
export function Card({ title, tone, flush, children, style }) {
  return (
    <View style={[surface, style]}>
      {title ? <TitleBar title={title} tone={tone} /> : null}
      <View style={[styles.body, !flush && styles.padded]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 10, paddingHorizontal: space.lg },
  body: { flexGrow: 1, flexShrink: 1 },
  padded: { padding: space.lg, gap: space.md },
});
