import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { AlertStrip } from '../AlertStrip';
import { Button } from '../Button';
import { Text } from '../Text';
import { space } from '../theme';

const MOST_NAMED = 3;

const some = (names) => names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ', …' : '');

/** The sheet's running total and its Save, under what should be known before saving. */
export function SaveBar({ toSave, faulty, barredBlocks, onSave }) {
  const { t } = useTranslation();
  return (
    <>
      {faulty.length > 0 && (
        <AlertStrip
          text={t('Not saved until corrected: {{plantings}}', {
            plantings: some(faulty.map(({ block, variety }) => `${block} · ${variety}`)),
          })}
        />
      )}
      {barredBlocks.length > 0 && (
        <AlertStrip
          tone="amber"
          text={t('Inside a pre-harvest interval: {{blocks}}. This cut will be listed as a violation.', {
            blocks: some(barredBlocks),
          })}
        />
      )}
      <View style={styles.bar}>
        <View testID="to-save" style={styles.half}>
          <Text variant="title" tone="main">
            {t('{{stems}} stems', { stems: formatNumber(toSave.stems) })}
          </Text>
          <Text variant="small" tone="muted">
            {t('{{count}} lines to save', { count: toSave.lines })}
          </Text>
        </View>
        <Button icon="checkmark" title={t('Save harvest')} onPress={onSave} style={styles.save} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  half: { flex: 2 },
  save: { flex: 3 },
});
