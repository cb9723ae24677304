import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, space, surface, TARGET } from '../theme';

const MAX_DIGITS = 6;
const DIGIT_ROWS = ['123', '456', '789'];

/** The digits after a key: a digit, `clear` or `back`. */
export function afterKey(digits, key) {
  if (key === 'clear') return '';
  if (key === 'back') return digits.slice(0, -1);
  return (digits + key).replace(/^0+/, '').slice(0, MAX_DIGITS);
}

/** Always on screen, so that no system keyboard slides over the tiles. */
export const Keypad = memo(function Keypad({ onKey, style }) {
  const { t } = useTranslation();
  const key = (value, label = value, face = <Text variant="figure">{value}</Text>) => (
    <Tap
      key={value}
      label={label}
      repeats
      onPress={() => onKey(value)}
      style={[styles.key, label !== value && styles.command]}
    >
      {face}
    </Tap>
  );
  return (
    <View role="group" aria-label={t('Keypad')} style={[styles.pad, style]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map((digit) => key(digit))}
        </View>
      ))}
      <View style={styles.row}>
        {key(
          'clear',
          t('Clear number'),
          <Text variant="title" tone="main">
            C
          </Text>,
        )}
        {key('0')}
        {key('back', t('Delete last digit'), <Icon name="backspace-outline" size={28} />)}
      </View>
    </View>
  );
});

export const KEYPAD_HEIGHT = 4 * TARGET + 3 * space.sm;

const styles = StyleSheet.create({
  pad: { gap: space.sm },
  row: { flex: 1, flexDirection: 'row', gap: space.sm, minHeight: TARGET },
  key: { ...surface, flex: 1, alignItems: 'center', justifyContent: 'center', borderColor: colors.outline },
  command: { backgroundColor: colors.primarySoft },
});
