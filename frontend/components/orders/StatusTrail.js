import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, space, surface, Text, tones, useLayout } from '..';
import { ORDER_STEPS } from '../../utils/orders';
import { wordFor } from '../../utils/words';

const LOOKS = {
  done: { icon: 'checkmark-circle', tone: 'green' },
  pending: { icon: 'time', tone: 'amber' },
  ahead: { icon: 'ellipse-outline', tone: 'muted' },
};

/** The steps from request to delivery. One that only this tablet has taken says "Pending", and has no tick. */
export function StatusTrail({ order }) {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const reached = ORDER_STEPS.findIndex(({ status }) => status === order.status);
  return (
    <View style={styles.trail}>
      {ORDER_STEPS.map(({ status, action }, index) => {
        const state = index > reached ? 'ahead' : order.pending_actions?.includes(action) ? 'pending' : 'done';
        const { icon, tone } = LOOKS[state];
        return (
          <View key={status} testID={`step:${status}:${state}`} style={[styles.step, !phone && styles.even]}>
            <View style={styles.marker}>
              <View style={[styles.rule, index === 0 && styles.unseen]} />
              <Icon name={icon} size={28} color={tones[tone].strong} />
              <View style={[styles.rule, index === ORDER_STEPS.length - 1 && styles.unseen]} />
            </View>
            <Text
              variant={index === reached ? 'label' : 'small'}
              tone={tone}
              align="center"
              style={phone && styles.tight}
            >
              {t(wordFor(status))}
              {state === 'pending' && `\n(${t('Pending')})`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { ...surface, flexDirection: 'row', paddingVertical: space.md },
  // On a phone a step is as wide as its word, which would otherwise break in Kiswahili.
  step: { flexGrow: 1, flexShrink: 1, gap: 2 },
  even: { flexBasis: 0 },
  marker: { flexDirection: 'row', alignItems: 'center' },
  rule: { flex: 1, height: 2, backgroundColor: colors.line },
  unseen: { opacity: 0 },
  tight: { fontSize: 12 },
});
