import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { dotted } from '../../utils/words';
import { Button } from '../Button';
import { Card } from '../Card';
import { Empty } from '../Empty';
import { Icon } from '../Icon';
import { List } from '../List';
import { Tag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, space } from '../theme';

const LAST_ENTRIES = 10;

const isOffColour = (row) => row.colour_ok === false;
const whatOf = (row, nameOf) =>
  row.reason_id ? nameOf('reject-reasons', row.reason_id) : nameOf('grades', row.grade_id);
const bunchesOf = ({ stems, bunch_size }) =>
  bunch_size && stems % bunch_size === 0 && `${formatNumber(stems / bunch_size)} × ${bunch_size}`;

const Entry = memo(function Entry({ row, nameOf, onOpen, onUndo, onReject }) {
  const { t } = useTranslation();
  return (
    <View testID="entry" style={styles.entry}>
      <View style={styles.line}>
        <Tap onPress={() => onOpen(row)} style={styles.words}>
          <Text variant="heading" tone={row.reason_id ? 'red' : undefined} numberOfLines={2}>
            {formatNumber(row.stems)} · {whatOf(row, nameOf)}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {dotted(nameOf('varieties', row.variety_id), bunchesOf(row))}
          </Text>
        </Tap>
        {row.pending && (
          <View role="img" aria-label={t('Pending')}>
            <Icon name="time-outline" color={colors.amber} />
          </View>
        )}
        <Button kind="quiet" title={t('Undo')} onPress={() => onUndo(row)} />
      </View>
      {isOffColour(row) && (
        <View style={styles.line}>
          <View style={styles.words}>
            <Tag tone="amber" label={t('Off colour')} />
          </View>
          <Button kind="quiet" title={t('Make it a reject')} onPress={() => onReject(row)} />
        </View>
      )}
    </View>
  );
});

/** The last few lines, each one tap from being undone or corrected. */
export function LastEntries({ entries, ...props }) {
  // The figures are drawn first, and this list straight after.
  return <EntryCard entries={useDeferredValue(entries)} {...props} />;
}

const EntryCard = memo(function EntryCard({ entries, style, ...props }) {
  const { t } = useTranslation();
  return (
    <Card flush title={t('Last entries')} style={style}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
        {entries.slice(0, LAST_ENTRIES).map((row) => (
          <Entry key={row.id} row={row} {...props} />
        ))}
        {entries.length === 0 && <Empty icon="keypad-outline" hint={t('Each line appears here as you enter it.')} />}
      </ScrollView>
    </Card>
  );
});

/** Every line of a session, searchable by variety, length, reason or number. */
export function AllEntries({ entries, nameOf, onOpen, onReject }) {
  const { t } = useTranslation();
  const row = (entry) => ({
    title: `${nameOf('varieties', entry.variety_id)} · ${whatOf(entry, nameOf)}`,
    subtitle: entry.reason_id ? t('Rejected') : bunchesOf(entry) || t('Loose stems'),
    value: formatNumber(entry.stems),
    tags: isOffColour(entry) && <Tag tone="amber" label={t('Off colour')} />,
    right: onReject && isOffColour(entry) && (
      <Button kind="quiet" title={t('Make it a reject')} onPress={() => onReject(entry)} />
    ),
    keywords: `${entry.stems} ${isOffColour(entry) ? t('Off colour') : ''}`,
  });
  return (
    <List
      records={entries}
      row={row}
      onOpen={onOpen}
      icon="keypad-outline"
      empty={t('Nothing was entered in this session.')}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  entry: { paddingLeft: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', paddingVertical: space.xs },
});
