import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RANGES } from '../utils/ranges';
import { DateInput } from './forms/DateInput';
import { Row } from './Layout';
import { Chips } from './Tabs';
import { Text } from './Text';
import { space } from './theme';

/** Picks `{ from, to }` by preset or by day. Moving one end past the other takes it along, so it is never backwards. */
export function DateRange({
  value: { from, to },
  onChange,
  today,
  presets = ['today', 'week', 'month', 'lastMonth', 'weeks12'],
}) {
  const { t } = useTranslation();
  const chosen = presets.find((name) => {
    const range = RANGES[name].of(today);
    return range.from === from && range.to === to;
  });
  return (
    <Row style={styles.range}>
      <Chips
        label={t('Period')}
        options={presets.map((name) => ({ value: name, label: t(RANGES[name].label) }))}
        value={chosen}
        onChange={(name) => onChange(RANGES[name].of(today))}
      />
      <View style={styles.days}>
        <View style={styles.day}>
          <DateInput
            label={t('From')}
            value={from}
            onChange={(day) => day && onChange({ from: day, to: day > to ? day : to })}
          />
        </View>
        <Text tone="muted">–</Text>
        <View style={styles.day}>
          <DateInput
            label={t('To')}
            value={to}
            onChange={(day) => day && onChange({ from: day < from ? day : from, to: day })}
          />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  range: { justifyContent: 'space-between' },
  days: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    flexGrow: 1,
    flexBasis: 330,
    maxWidth: 420,
  },
  day: { flex: 1 },
});
