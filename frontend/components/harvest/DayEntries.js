import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../valueobjects/index.js';
import { TitleBar } from '../Card';
import { Empty, Loading } from '../Empty';
import { ListRow } from '../ListRow';
import { LIST_WINDOW, surface } from '../theme';

/** A day's saved harvests. `stems` is the whole day's, whatever is searched for. */
export const DayEntries = memo(function DayEntries({ entries, stems, loading, onOpen }) {
  const { t } = useTranslation();
  const hint = stems ? t('Nothing matches. Try fewer letters.') : t('No harvest is recorded for this day yet.');
  return (
    <View style={styles.card}>
      <TitleBar title={t('Recorded: {{stems}} stems', { stems: formatNumber(stems) })} />
      <FlatList
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        data={entries}
        windowSize={LIST_WINDOW}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            title={item.variety}
            subtitle={item.block}
            value={formatNumber(item.stems)}
            pending={item.pending}
            onPress={onOpen && (() => onOpen(item.id))}
          />
        )}
        ListEmptyComponent={loading ? <Loading /> : <Empty icon="cut-outline" hint={hint} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({ card: { ...surface, flex: 1 }, grow: { flexGrow: 1 } });
