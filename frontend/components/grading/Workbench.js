import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Empty } from '../Empty';
import { space, useLayout } from '../theme';
import { LastEntries } from './Entries';
import { EntryPad } from './EntryPad';
import { VarietyList } from './VarietyList';

function Missing({ list, hint, add, canSetUp }) {
  const { t } = useTranslation();
  return (
    <Empty icon="flower-outline" hint={canSetUp ? hint : `${hint} ${t('Ask your admin to add them under Set-up.')}`}>
      {canSetUp && <Button icon="add" title={add} onPress={() => router.navigate(`/setup/${list}/new`)} />}
    </Empty>
  );
}

/** Varieties, keypad and last entries, all in sight at once on a tablet. */
export function Workbench({ rejects, choices, rows, onAdd, onBunchSize, canSetUp, ...entryProps }) {
  const { t } = useTranslation();
  const { phone, wide } = useLayout();
  const { varieties, variety, chooseVariety, bunchSize, loose, setLoose } = choices;
  const options = rejects ? choices.reasons : choices.grades;

  if (varieties.length === 0) {
    return (
      <Missing
        list="varieties"
        hint={t('There are no varieties to grade yet.')}
        add={t('Add variety')}
        canSetUp={canSetUp}
      />
    );
  }
  if (options.length === 0) {
    const list = rejects ? 'reject-reasons' : 'grades';
    const hint = rejects ? t('There are no reject reasons yet.') : t('There are no grades yet.');
    return <Missing list={list} hint={hint} add={t('Add')} canSetUp={canSetUp} />;
  }

  const stems = (rejects ? rows.rejected : rows.graded).get(variety?.value);
  const chooser = (
    <VarietyList varieties={varieties} value={variety?.value} onChoose={chooseVariety} style={styles.varieties} />
  );
  const pad = (
    <EntryPad
      {...{ rejects, variety, options, stems, bunchSize, loose, setLoose, onBunchSize, onAdd }}
      style={!phone && styles.grow}
    />
  );
  const entries = (style) => <LastEntries style={style} {...entryProps} />;

  if (phone) {
    return (
      <ScrollView contentContainerStyle={styles.stack}>
        {chooser}
        {pad}
        {entries()}
      </ScrollView>
    );
  }
  return (
    <View style={[styles.fill, styles.stack]}>
      <View style={styles.bench}>
        {chooser}
        {/* Alerts can leave a low screen too little room for the keypad. */}
        <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
          {pad}
        </ScrollView>
        {wide && entries(styles.beside)}
      </View>
      {!wide && entries(styles.below)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  stack: { gap: space.md },
  bench: { flex: 2, flexDirection: 'row', gap: space.lg },
  varieties: { width: '19%', minWidth: 170 },
  beside: { width: '24%' },
  below: { flex: 1 },
});
