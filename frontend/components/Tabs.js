import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { colors, radius, space, surface, useLayout } from './theme';

/** How much of the chips before the chosen one shows, when a strip opens scrolled to it. */
const PEEK = 120;

const wording = ({ label, count }) => (count === undefined ? label : `${label} (${count})`);

/** Switches between the views of one page. All are in sight. `options` are `{ value, label, count? }`. */
export function Tabs({ options, value, onChange, style }) {
  const { phone } = useLayout();
  return (
    <View role="tablist" style={[surface, styles.tabs, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              styles.tab,
              wording(option).includes(' ') && styles.wraps,
              chosen && styles.chosenTab,
            ]}
          >
            <Text variant={phone ? 'label' : 'heading'} align="center" tone={chosen ? 'main' : 'muted'}>
              {wording(option)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** One choice among a few, such as a filter. They scroll sideways unless told to `wrap`. */
export function Chips({ options, value, onChange, label, wrap, disabled }) {
  const strip = useRef(null);
  const reveal = ({ nativeEvent: { layout } }) => strip.current?.scrollTo({ x: layout.x - PEEK, animated: false });
  const [opening] = useState(value);
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap && styles.wrap]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onLayout={!wrap && option.value === opening ? reveal : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles.chip, chosen && styles.chosenChip]}
          >
            <Text variant="strong" tone={chosen ? 'white' : undefined}>
              {wording(option)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  wraps: { flexShrink: 1 },
  option: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  tab: {
    flexGrow: 1,
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
    paddingTop: 3,
  },
  chosenTab: { borderBottomColor: colors.primary, backgroundColor: colors.primarySoft },
  strip: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  chips: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  chip: { borderRadius: radius, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  chosenChip: { borderColor: colors.primary, backgroundColor: colors.primary },
});
