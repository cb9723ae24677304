import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayIn, formatTime, instantIn, monthEnd, monthStart, plusDays } from '../../../valueobjects/index.js';
import { IconButton } from '../Button';
import { boxStyle } from '../Input';
import { Text } from '../Text';
import { space } from '../theme';
import { DateInput } from './DateInput';

/** Steps through months. Its value is a month's first day. */
export function MonthInput({ label, value, onChange, error, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={[boxStyle({ error, disabled }), styles.month]}>
      <IconButton
        icon="chevron-back"
        label={t('Previous month')}
        disabled={disabled}
        onPress={() => onChange(monthStart(plusDays(value, -1)))}
      />
      <Text variant="heading" align="center" style={styles.day}>
        {t(format(parseISO(value), 'MMMM'))} {value.slice(0, 4)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('Next month')}
        disabled={disabled}
        onPress={() => onChange(plusDays(monthEnd(value), 1))}
      />
    </View>
  );
}

/** A date and a time on the farm's clock. Its value is an ISO instant, or `''`. */
export function InstantInput({ label, value, onChange, timeZone, today, max, ...state }) {
  const { t } = useTranslation();
  const day = value && dayIn(timeZone, value);
  const time = value && formatTime(value, timeZone);
  const change = (newDay, newTime) => onChange(newDay && newTime ? instantIn(timeZone, newDay, newTime) : '');
  return (
    <View style={styles.pair}>
      <View style={styles.day}>
        <DateInput
          label={label}
          value={day}
          max={max}
          onChange={(picked) => change(picked, time || '12:00')}
          {...state}
        />
      </View>
      <View style={styles.time}>
        <DateInput
          label={t('Time')}
          mode="time"
          value={time}
          onChange={(picked) => change(day || today, picked)}
          {...state}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, paddingHorizontal: 0, minWidth: 260 },
  pair: { flexDirection: 'row', gap: space.sm },
  day: { flex: 1 },
  time: { width: 112 },
});
