import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../../../valueobjects/index.js';
import { Button, Card, Details, Empty, ListRow, NoRecordScreen, Screen, StatusTag } from '../../../components';
import { useSupplierPayments } from '../../../hooks/useFinance';
import { useMoney } from '../../../hooks/useMoney';
import { useNames } from '../../../hooks/useNames';

export default function SupplierPaymentsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { order, loading, payments, paid, balance } = useSupplierPayments(id);
  const { nameOf } = useNames();
  const money = useMoney();
  if (!order) return <NoRecordScreen title={t('Supplier payments')} loading={loading} />;
  const pay = () => router.navigate(`/finance/expenses/new?po_id=${id}&amount=${balance ?? ''}`);
  return (
    <Screen
      title={t('Supplier payments')}
      narrow
      actions={<Button icon="add" title={t('Record payment')} onPress={pay} />}
    >
      <Card title={nameOf('suppliers', order.supplier_id)}>
        <Details
          rows={[
            [t('Ordered on'), formatDay(order.ordered_on)],
            [t('Status'), <StatusTag key="status" status={order.status} />],
            [t('Total'), money(order.total)],
            [t('Paid'), paid === null ? t('Needs a connection') : money(paid)],
            [balance < 0 ? t('Overpaid by') : t('Balance'), balance === null ? null : money(Math.abs(balance))],
          ]}
        />
        <Button
          kind="secondary"
          title={t('See the purchase order')}
          onPress={() => router.navigate(`/stores/purchases/${id}`)}
        />
      </Card>
      <Card flush title={t('Payments')}>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            title={formatDay(payment.date)}
            subtitle={payment.category}
            value={money(payment.amount)}
            pending={payment.pending}
            onPress={() => router.navigate(`/finance/expenses/${payment.id}`)}
          />
        ))}
        {payments.length === 0 && (
          <Empty hint={paid === null ? t('Older ones need a connection.') : t('Nothing has been paid yet.')} />
        )}
      </Card>
    </Screen>
  );
}
