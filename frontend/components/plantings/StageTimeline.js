import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, STAGES } from '../../../valueobjects/index.js';
import { wordFor } from '../../utils/words';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { colors, space } from '../theme';

const DOT = 26;

/** The five stages from top to bottom, each with the day on which the planting last entered it. */
export function StageTimeline({ planting }) {
  const { t } = useTranslation();
  const current = STAGES.indexOf(planting.stage);
  return (
    <View>
      {STAGES.map((stage, index) => {
        const reached = index <= current;
        const since =
          stage === 'planted' ? planting.planted_on : planting.stages.findLast((one) => one.stage === stage)?.date;
        return (
          <View key={stage} testID={`stage:${stage}`} aria-current={index === current && 'step'} style={styles.step}>
            {index > 0 && <View style={[styles.stalk, reached && styles.grown]} />}
            <View style={[styles.dot, reached && styles.grown]}>
              {reached && <Icon name={index === current ? 'ellipse' : 'checkmark'} size={14} color={colors.onStrong} />}
            </View>
            <Text
              variant={index === current ? 'heading' : 'body'}
              tone={reached ? undefined : 'muted'}
              style={styles.name}
            >
              {t(wordFor(stage))}
            </Text>
            {reached && since && <Text tone="muted">{formatDay(since)}</Text>}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: DOT + 2 * space.sm },
  stalk: {
    position: 'absolute',
    left: DOT / 2 - 1,
    top: -space.sm,
    width: 2,
    height: 2 * space.sm,
    backgroundColor: colors.line,
  },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  grown: { backgroundColor: colors.primary },
  name: { flex: 1 },
});
