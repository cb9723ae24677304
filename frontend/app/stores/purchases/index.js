import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, purchaseOrders } from '../../../../valueobjects/index.js';
import { Chips, List, Screen } from '../../../components';
import { StoresScreen } from '../../../components/stores/StoresScreen';
import { useCan } from '../../../hooks/useCan';
import { useHistory } from '../../../hooks/useHistory';
import { useAwaitedPurchases } from '../../../hooks/useItem';
import { useMoney } from '../../../hooks/useMoney';
import { useNames } from '../../../hooks/useNames';
import { wordFor } from '../../../utils/words';

function PurchaseList({ addPath, ...list }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  const money = useMoney();
  const can = useCan();
  const row = ({ supplier_id, ordered_on, lines, total, status }) => ({
    title: nameOf('suppliers', supplier_id),
    subtitle: `${formatDay(ordered_on)} · ${lines.map(({ item_id }) => nameOf('items', item_id)).join(', ')}`,
    value: money(total),
    status,
  });
  return (
    <List
      {...list}
      row={row}
      icon="cart-outline"
      onOpen={({ id }) => router.navigate(`/stores/purchases/${id}`)}
      addTitle={t('Add purchase order')}
      onAdd={can('purchase-orders') && (() => router.navigate(addPath))}
    />
  );
}

function AwaitedFor({ itemId }) {
  const { t } = useTranslation();
  const { nameOf } = useNames();
  return (
    <Screen title={t('Receive {{name}}', { name: nameOf('items', itemId) })} scroll={false} narrow>
      <PurchaseList
        records={useAwaitedPurchases(itemId).purchases}
        empty={t('Stock is received against a purchase order that is marked as sent, and this item is on none.')}
        addPath={`/stores/purchases/new?item_id=${itemId}`}
      />
    </Screen>
  );
}

function ByStatus() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  const options = [
    { value: null, label: t('All') },
    ...purchaseOrders.statuses.map((value) => ({ value, label: t(wordFor(value)) })),
  ];
  return (
    <StoresScreen path="/stores/purchases">
      <PurchaseList
        {...useHistory('purchase-orders', status ? { status } : {})}
        filters={<Chips label={t('Status')} options={options} value={status} onChange={setStatus} />}
        empty={status ? t('No purchase order has this status.') : t('Add a purchase order to buy from a supplier.')}
        addPath="/stores/purchases/new"
      />
    </StoresScreen>
  );
}

export default function Purchases() {
  const { item_id } = useLocalSearchParams();
  return item_id ? <AwaitedFor itemId={item_id} /> : <ByStatus />;
}
