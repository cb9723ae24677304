import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { needsReorder } from '../../../valueobjects/index.js';
import { Chips, List } from '../../components';
import { StoresScreen } from '../../components/stores/StoresScreen';
import { useRecordList } from '../../hooks/useRecordList';
import { quantityText } from '../../utils/quantities';
import { wordFor } from '../../utils/words';

export default function Stores() {
  const { t } = useTranslation();
  const items = useRecordList('items', '/stores');
  const [filter, setFilter] = useState(useLocalSearchParams().filter === 'low' ? 'low' : 'all');
  const low = items.records.filter(needsReorder);
  const options = [
    { value: 'all', label: t('All'), count: items.records.length },
    { value: 'low', label: t('Low stock'), count: low.length },
  ];
  const row = (item) => ({
    title: item.name,
    subtitle: `${t(wordFor(item.category))} · ${t('Reorder at {{quantity}}', { quantity: quantityText(item.reorder_point, item) })}`,
    keywords: item.active_ingredient,
    value: quantityText(item.stock, item),
    ...(needsReorder(item) && { status: 'low' }),
  });
  return (
    <StoresScreen path="/stores">
      <List
        {...items}
        records={filter === 'low' ? low : items.records}
        row={row}
        filters={<Chips label={t('Show')} options={options} value={filter} onChange={setFilter} />}
        icon="cube-outline"
        empty={
          filter === 'low'
            ? t('Nothing is at or below its reorder point.')
            : t('Add the chemicals, fertilizers and packing that you keep.')
        }
        addTitle={t('Add item')}
      />
    </StoresScreen>
  );
}
