import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, stillToReceive } from '../../../../valueobjects/index.js';
import {
  Button,
  Card,
  Details,
  FormDialog,
  Grid,
  NoRecordScreen,
  RecordStatus,
  Screen,
  Table,
  Text,
} from '../../../components';
import { useMoney } from '../../../hooks/useMoney';
import { useNames } from '../../../hooks/useNames';
import { usePurchase, useReceiveForm } from '../../../hooks/usePurchase';
import { quantityText } from '../../../utils/quantities';

function ReceiveDialog({ order, onClose }) {
  const { t } = useTranslation();
  const { form, awaited } = useReceiveForm(order, onClose);
  const heading = (_typed, index) => (
    <Text variant="strong">
      {t('{{name}}: {{quantity}} still to come', {
        name: form.nameOf('items', awaited[index].item_id),
        quantity: quantityText(stillToReceive(awaited[index]), form.find('items', awaited[index].item_id)),
      })}
    </Text>
  );
  const ui = {
    lines: { label: t('What arrived'), locked: true, heading },
  };
  const above = <Text tone="muted">{t('Enter 0 for an item that did not come.')}</Text>;
  return <FormDialog {...{ form, ui, above, onClose }} title={t('Receive delivery')} submitTitle={t('Receive')} />;
}

function Contents({ order }) {
  const { t } = useTranslation();
  const { nameOf, find } = useNames();
  const money = useMoney();
  const inUnit = (qty, { item_id }) => quantityText(qty, find('items', item_id));
  const status = <RecordStatus status={order.status} pending={order.pending} />;
  const rows = [
    [t('Status'), status],
    [t('Supplier'), nameOf('suppliers', order.supplier_id)],
    [t('Contact'), find('suppliers', order.supplier_id)?.contact],
    [t('Ordered on'), formatDay(order.ordered_on)],
    [t('Total'), money(order.total)],
  ];
  const columns = [
    { key: 'item_id', title: t('Item'), format: (id) => nameOf('items', id) },
    { key: 'qty', title: t('Ordered'), numeric: true, format: inUnit },
    { key: 'received', title: t('Received'), numeric: true, format: inUnit },
    { key: 'unit_price', title: t('Unit price'), numeric: true, format: money },
    { key: 'amount', title: t('Amount'), numeric: true, format: money },
  ];
  return (
    <>
      <Card>
        <Details rows={rows} />
      </Card>
      <Card title={t('Items')} flush>
        <Table
          columns={columns}
          rows={order.lines}
          onRowPress={({ item_id }) => router.navigate(`/stores/${item_id}`)}
        />
      </Card>
    </>
  );
}

export default function Purchase() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { order, loading, may, send, cancel } = usePurchase(id);
  const [receiving, setReceiving] = useState(false);
  if (!order) return <NoRecordScreen title={t('Purchase order')} loading={loading} />;
  const nextStep =
    (may('send') && <Button icon="send" title={t('Mark as sent')} onPress={send} />) ||
    (may('receive') && (
      <Button kind="green" icon="download-outline" title={t('Receive delivery')} onPress={() => setReceiving(true)} />
    ));
  return (
    <Screen title={t('Purchase order')} narrow actions={nextStep}>
      <Contents order={order} />
      <Grid min={240}>
        {may('send') && (
          <Button
            kind="secondary"
            icon="create-outline"
            title={t('Edit')}
            onPress={() => router.navigate(`/stores/purchases/edit?id=${id}`)}
          />
        )}
        {may('cancel') && <Button kind="danger" icon="close" title={t('Cancel purchase order')} onPress={cancel} />}
      </Grid>
      {receiving && <ReceiveDialog order={order} onClose={() => setReceiving(false)} />}
    </Screen>
  );
}
