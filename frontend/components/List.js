import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { failureText } from '../utils/feedback';
import { search } from '../utils/search';
import { AlertStrip } from './AlertStrip';
import { Button } from './Button';
import { Empty, Loading } from './Empty';
import { SearchBox } from './Input';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { LIST_WINDOW, listSurface, space } from './theme';

const SCREENFUL = 15;

const RecordRow = memo(function RecordRow({ record, row, onOpen }) {
  return (
    <ListRow
      pending={record.pending}
      status={record.archived ? 'archived' : undefined}
      onPress={onOpen && (() => onOpen(record))}
      {...row(record)}
    />
  );
});

/** Wording every record is slow, so it is done at a search's first letter and kept for the next ones. */
function useFound(records, row, query) {
  const searching = query !== '';
  const texts = useMemo(() => {
    const textOf = ({ title, subtitle, keywords }) => [title, subtitle, keywords].join(' ');
    return new Map(searching ? records.map((record) => [record, textOf(row(record))]) : []);
  }, [records, row, searching]);
  return search(records, query, (record) => texts.get(record));
}

/**
 * A searchable list that fills a `Screen scroll={false}`. `row(record)` gives the props of its `ListRow`, whose title,
 * subtitle and `keywords` are searched. `filters` stand before the search box, and `note` above the rows. The rest of
 * the props are those of `useHistory`: a search goes on through the older pages until it has a screenful.
 */
export function List({ records, row, onOpen, empty, icon, onAdd, addTitle, filters, note, ...history }) {
  const { t } = useTranslation();
  const { more, loadMore, loading, offline, error } = history;
  const [query, setQuery] = useState('');
  const found = useFound(records, row, query);
  const searchesOn = Boolean(query) && more && !offline && found.length < SCREENFUL;
  useEffect(() => {
    if (searchesOn && !loading) loadMore({ large: true });
  }, [searchesOn, loading, loadMore]);

  const unmatched = offline
    ? t('Nothing on this tablet matches. Older ones need a connection.')
    : t('Nothing matches. Try fewer letters.');
  const nothing = query ? (
    <Empty icon="search" hint={unmatched} />
  ) : offline || error ? null : (
    <Empty icon={icon} hint={empty} />
  );
  return (
    <View style={styles.list}>
      <Row>
        {filters}
        <SearchBox value={query} onChange={setQuery} style={styles.search} />
      </Row>
      {note}
      {error && <AlertStrip text={failureText(error)} />}
      {offline && (found.length > 0 || !query) && (
        <AlertStrip tone="muted" icon="cloud-offline-outline" text={t('Older ones need a connection.')} />
      )}
      <FlatList
        style={listSurface}
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={SCREENFUL}
        data={found}
        windowSize={LIST_WINDOW}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => <RecordRow record={item} row={row} onOpen={onOpen} />}
        ListEmptyComponent={loading || searchesOn ? <Loading /> : nothing}
        ListFooterComponent={
          more && !offline ? <Button kind="quiet" title={t('Show older')} loading={loading} onPress={loadMore} /> : null
        }
      />
      {onAdd && <Button icon="add" title={addTitle ?? t('Add')} onPress={onAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.md },
  search: { flexGrow: 1, flexBasis: 200 },
  grow: { flexGrow: 1 },
});
