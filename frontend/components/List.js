import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { search } from '../utils/search';
import { Button } from './Button';
import { Empty, Loading } from './Empty';
import { SearchBox } from './Input';
import { ListRow } from './ListRow';
import { listSurface, space } from './theme';

/**
 * A searchable list that fills a `Screen scroll={false}`. `row(record)` gives the props of its `ListRow`, whose title,
 * subtitle and `keywords` are searched. `more`, `loadMore` and `loading` are those of `useHistory`.
 */
export function List({ records, row, onOpen, empty, icon, onAdd, addTitle, filters, more, loadMore, loading }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = search(records, query, (record) => {
    const { title, subtitle, keywords } = row(record);
    return [title, subtitle, keywords].join(' ');
  });
  const nothing = query ? (
    <Empty icon="search" hint={t('Nothing matches. Try fewer letters.')} />
  ) : (
    <Empty icon={icon} hint={empty} />
  );
  return (
    <View style={styles.list}>
      <SearchBox value={query} onChange={setQuery} />
      {filters}
      <FlatList
        style={listSurface}
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        data={found}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <ListRow
            pending={item.pending}
            status={item.archived ? 'archived' : undefined}
            onPress={onOpen && (() => onOpen(item))}
            {...row(item)}
          />
        )}
        ListEmptyComponent={loading ? <Loading /> : nothing}
        ListFooterComponent={
          more ? <Button kind="quiet" title={t('Show older')} loading={loading} onPress={loadMore} /> : null
        }
      />
      {onAdd && <Button icon="add" title={addTitle ?? t('Add')} onPress={onAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.md },
  grow: { flexGrow: 1 },
});
