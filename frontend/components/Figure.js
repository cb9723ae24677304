import { StyleSheet, View } from 'react-native';
import { valueText } from '../utils/columns';
import { Icon } from './Icon';
import { PendingMark } from './Tag';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, space, surface } from './theme';

/** One large figure under its label. A number is grouped in thousands; `note` is a line below it. */
export function Figure({ label, value, note, tone = 'main', pending, onPress, testID }) {
  const Frame = onPress ? Tap : View;
  const text = valueText(value);
  return (
    <Frame onPress={onPress} testID={testID ?? `figure:${label}`} style={styles.tile}>
      <View style={styles.head}>
        <Text variant="label" tone="muted" style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-forward" size={18} color={colors.muted} />}
      </View>
      <Text variant="figure" tone={tone} style={text.length > 9 && styles.long}>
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
  long: { fontSize: 21, lineHeight: 26, paddingVertical: 5 },
});
