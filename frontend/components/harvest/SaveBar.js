import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { Button } from '../Button';
import { Text } from '../Text';
import { space } from '../theme';

const MOST_NAMED = 3;

const some = (names) => names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ', …' : '');

/** The sheet's running total and its Save, under its warnings. They are plain lines, to leave room for a keyboard. */
export function SaveBar({ toSave, faulty, barredBlocks, onSave }) {
  const { t } = useTranslation();
  return (
    <View style={styles.stack}>
      {faulty.length > 0 && (
        <Text role="alert" variant="label" tone="red">
          {t('Not saved until corrected: {{plantings}}', {
            plantings: some(faulty.map(({ block, variety }) => `${block} · ${variety}`)),
          })}
        </Text>
      )}
      {barredBlocks.length > 0 && (
        <Text role="alert" variant="label" tone="red">
          {t('Inside a pre-harvest interval: {{blocks}}. This cut will be listed as a violation.', {
            blocks: some(barredBlocks),
          })}
        </Text>
      )}
      <View style={styles.bar}>
        <View testID="to-save" style={styles.total}>
          <Text variant="title" tone="main">
            {t('{{stems}} stems', { stems: formatNumber(toSave.stems) })}
          </Text>
          <Text variant="small" tone="muted">
            {t('{{count}} lines to save', { count: toSave.lines })}
          </Text>
        </View>
        <Button icon="checkmark" title={t('Save harvest')} onPress={onSave} style={styles.save} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  total: { flex: 1 },
  save: { flex: 1 },
});
