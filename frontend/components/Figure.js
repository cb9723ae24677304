import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { valueText } from '../utils/columns';
import { Icon } from './Icon';
import { PendingMark } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space, surface, type } from './theme';

/** Any tile holds this many characters at full size. A longer figure shrinks as far as its tile makes it. */
const ALWAYS_FITS = 6;
const DIGIT_PER_POINT = 0.56;
const SMALLEST = 14;

function useFitting(text) {
  const [width, setWidth] = useState(null);
  const fitting = Math.floor((width ?? 200) / (text.length * DIGIT_PER_POINT));
  const shrinks = text.length > ALWAYS_FITS && fitting < type.figure.fontSize;
  return {
    style: shrinks && { fontSize: Math.max(SMALLEST, fitting) },
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  };
}

/** One large figure under its label. A number is grouped in thousands; `note` is a line below it. */
export function Figure({ label, value, note, tone = 'main', pending, onPress, testID }) {
  const Frame = onPress ? Tap : View;
  const text = valueText(value);
  const fitting = useFitting(text);
  return (
    <Frame onPress={onPress} testID={testID ?? `figure:${label}`} style={styles.tile}>
      <View style={styles.head}>
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={18} color={colors.muted} />}
      </View>
      <Text variant="figure" tone={tone} {...fitting}>
        {text}
      </Text>
      {pending && <PendingMark />}
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  tile: { ...surface, flexGrow: 1, paddingVertical: space.md, paddingHorizontal: space.lg },
  head: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
