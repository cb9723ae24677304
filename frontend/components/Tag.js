import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wordFor } from '../utils/words';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { space, tones } from './theme';

const STATUSES = {
  green: ['harvesting', 'shipped', 'delivered', 'paid', 'received', 'done', 'closed'],
  amber: ['requested', 'unpaid', 'part_paid', 'partly_received', 'scheduled', 'budding'],
  red: ['overdue', 'short', 'low'],
  muted: ['cancelled', 'void', 'uprooted', 'archived', 'draft'],
};

export function Tag({ label, tone = 'main', icon }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].soft }]}>
      {icon && <Icon name={icon} size={16} color={tones[tone].strong} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A record's status or stage, in words and in the colour that it has everywhere. */
export function StatusTag({ status }) {
  const { t } = useTranslation();
  const tone = Object.keys(STATUSES).find((name) => STATUSES[name].includes(status));
  return <Tag label={t(wordFor(status))} tone={tone} />;
}

/** Marks what the server has not taken yet. */
export function PendingMark() {
  const { t } = useTranslation();
  return <Tag label={t('Pending')} tone="amber" icon="time-outline" />;
}

/** Both, side by side. */
export function RecordStatus({ status, pending }) {
  return (
    <Row>
      <StatusTag status={status} />
      {pending && <PendingMark />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 4,
  },
  label: { flexShrink: 1 },
});
