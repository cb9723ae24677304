import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { search } from '../../utils/search';
import { Picker } from '../forms/Picker';
import { Icon } from '../Icon';
import { SearchBox } from '../Input';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { colors, listSurface, space, useLayout } from '../theme';

const FITS_WITHOUT_SEARCH = 8;

const Variety = memo(function Variety({ variety, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <Tap
      role="radio"
      label={variety.label}
      aria-checked={chosen}
      onPress={() => onChoose(variety.value)}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Text variant="heading" tone={chosen ? 'white' : undefined} numberOfLines={2} style={styles.fill}>
        {variety.label}
      </Text>
      {variety.cutToday && (
        <View role="img" aria-label={t('Cut today')}>
          <Icon name="cut-outline" size={18} color={chosen ? colors.onStrong : colors.green} />
        </View>
      )}
    </Tap>
  );
});

/** One tap to change variety. A phone has no room for the list, and gets a picker. */
export const VarietyList = memo(function VarietyList({ varieties, value, onChoose, style }) {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const [query, setQuery] = useState('');
  if (phone) return <Picker label={t('Variety')} options={varieties} value={value} onChange={onChoose} />;
  return (
    <View style={[styles.column, style]}>
      {varieties.length > FITS_WITHOUT_SEARCH && <SearchBox value={query} onChange={setQuery} />}
      <FlatList
        role="radiogroup"
        aria-label={t('Variety')}
        style={listSurface}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        data={search(varieties, query, ({ label }) => label)}
        keyExtractor={(variety) => variety.value}
        renderItem={({ item }) => <Variety variety={item} chosen={item.value === value} onChoose={onChoose} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: { gap: space.sm },
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  chosen: { backgroundColor: colors.primary },
});
