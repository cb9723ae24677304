import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { valueText } from '../../utils/columns';
import { Text } from '../Text';
import { space, surface } from '../theme';

const DayFigure = memo(function DayFigure({ label, value, tone, crowded, testID }) {
  return (
    <View style={styles.figure}>
      <Text variant="small" tone="muted" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text testID={testID} variant={crowded ? 'label' : 'title'} tone={tone} style={styles.number}>
        {valueText(value)}
      </Text>
    </View>
  );
});

/** The day so far. More graded than cut is no error: yesterday's stems are often graded today. */
export function RunningLine({ day: { harvested, graded, rejected, left }, style }) {
  const { t } = useTranslation();
  const figures = [
    ['cut', t('Cut'), harvested],
    ['graded', t('Graded'), graded, 'main'],
    ['rejected', t('Rejected'), rejected, 'red'],
    ['left', t('Left'), left],
  ];
  const crowded = figures.map(([, , value]) => valueText(value)).join('').length > 28;
  return (
    <View role="group" aria-label={t('The day so far')} style={[styles.line, style]}>
      {figures.map(([key, label, value, tone]) => (
        <DayFigure key={key} testID={`day:${key}`} {...{ label, value, tone, crowded }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...surface, flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: space.xs },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: 2 },
  label: { maxWidth: '100%' },
  number: { fontVariant: ['tabular-nums'] },
});
