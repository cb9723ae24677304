import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, monthEnd, plusDays, weeksIn } from '../../../valueobjects/index.js';
import { wordFor } from '../../utils/words';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, radius, space, tones } from '../theme';

const MARKS = {
  overdue: { tone: 'red', icon: 'alert-circle' },
  scheduled: { tone: 'amber', icon: 'water' },
  done: { tone: 'green', icon: 'checkmark-circle' },
};

const daysUpTo = (sunday) => [6, 5, 4, 3, 2, 1, 0].map((before) => plusDays(sunday, -before));

function Mark({ standing, children }) {
  const { tone, icon } = MARKS[standing];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={16} color={tones[tone].strong} />
      <Text variant="label" tone={tone}>
        {children}
      </Text>
    </View>
  );
}

function Day({ day, applications = [], chosen, isToday, onPress }) {
  const { t } = useTranslation();
  const counts = Object.keys(MARKS)
    .map((standing) => [standing, applications.filter((one) => one.standing === standing).length])
    .filter(([, count]) => count > 0);
  const label = [formatDay(day), ...counts.map(([standing, count]) => `${t(wordFor(standing))} ${count}`)].join(', ');
  return (
    <Tap
      role="radio"
      label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.day, chosen && styles.chosen]}
    >
      <Text variant="strong" align="center" tone={isToday ? 'white' : undefined} style={isToday && styles.today}>
        {Number(day.slice(8))}
      </Text>
      <Row gap={0} style={styles.centred}>
        {counts.map(([standing, count]) => (
          <Mark key={standing} standing={standing}>
            {count}
          </Mark>
        ))}
      </Row>
    </Tap>
  );
}

/** A month in ISO weeks. `byDay` maps a day to its applications, each with a `standing`. */
export function MonthCalendar({ month, byDay, today, value, onChange }) {
  const { t } = useTranslation();
  const weeks = weeksIn(month, monthEnd(month));
  return (
    <View>
      <View style={styles.week}>
        {daysUpTo(weeks[0].sunday).map((day) => (
          <Text key={day} variant="label" tone="muted" align="center" style={styles.place}>
            {t(format(parseISO(day), 'EEE'))}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('Day')}>
        {weeks.map(({ from, to, sunday }) => (
          <View key={sunday} style={styles.week}>
            {daysUpTo(sunday).map((day) => (
              <View key={day} style={styles.place}>
                {day >= from && day <= to && (
                  <Day
                    day={day}
                    applications={byDay.get(day)}
                    chosen={day === value}
                    isToday={day === today}
                    onPress={() => onChange(day)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Row style={[styles.centred, styles.legend]}>
        {Object.keys(MARKS).map((standing) => (
          <Mark key={standing} standing={standing}>
            {t(wordFor(standing))}
          </Mark>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  place: { flex: 1 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  today: { minWidth: 30, borderRadius: radius, backgroundColor: colors.primary },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  centred: { justifyContent: 'center' },
  legend: { padding: space.sm },
});
