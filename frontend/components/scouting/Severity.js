import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../Layout';
import { Tag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, radius, space, tones } from '../theme';

/** By severity, from 0 to 4. */
export const SEVERITIES = [
  { word: 'Clean', tone: 'green' },
  { word: 'Trace', tone: 'green' },
  { word: 'Moderate', tone: 'amber' },
  { word: 'Heavy', tone: 'red' },
  { word: 'Severe', tone: 'red' },
];

export function SeverityTag({ severity }) {
  const { t } = useTranslation();
  return <Tag label={t('Severity {{severity}}', { severity })} tone={SEVERITIES[severity].tone} />;
}

/** A form control. Its value is the typed number. */
export function SeverityChips({ label, value, onChange, disabled }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid min={88} gap={space.sm}>
        {SEVERITIES.map(({ word, tone }, severity) => {
          const chosen = value === String(severity);
          const { strong } = tones[tone];
          return (
            <Tap
              key={word}
              role="radio"
              label={`${severity} ${t(word)}`}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(String(severity))}
              style={[styles.chip, { borderColor: strong, backgroundColor: chosen ? strong : colors.card }]}
            >
              <Text variant="figure" tone={chosen ? 'white' : tone}>
                {severity}
              </Text>
              <Text variant="label" tone={chosen ? 'white' : tone}>
                {t(word)}
              </Text>
            </Tap>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', paddingVertical: space.sm, borderRadius: radius, borderWidth: 1.5 },
});
