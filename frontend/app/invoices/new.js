import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney, pricedLines } from '../../../valueobjects/index.js';
import { Card, Details, FormScreen, NoRecordScreen } from '../../components';
import { OrderLines } from '../../components/orders/OrderLines';
import { useInvoiceForm } from '../../hooks/useInvoiceForm';
import { useRecordState } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';

function NewInvoice({ order }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { currency, total } = order;
  const { form, customer, dueOn, revenue } = useInvoiceForm(order);
  const ui = {
    order_id: { hidden: true },
    rate: {
      required: true,
      label: t('Exchange rate ({{own}} per {{foreign}})', { own: company.currency, foreign: currency }),
    },
  };
  const details = [
    [t('Customer'), customer?.name],
    [t('Shipped on'), order.shipped_on && formatDay(order.shipped_on)],
    [t('Airway bill'), order.awb],
    [t('Due on'), dueOn && formatDay(dueOn)],
    typeof revenue === 'number' && [t('Counts as revenue'), formatMoney(revenue, company.currency)],
  ];
  return (
    <FormScreen form={form} ui={ui} title={t('Add invoice')} submitTitle={t('Create invoice')}>
      <Card>
        <Details rows={details} />
      </Card>
      <OrderLines lines={pricedLines(order)} currency={currency} total={total} nameOf={form.nameOf} />
    </FormScreen>
  );
}

export default function NewInvoiceRoute() {
  const { t } = useTranslation();
  const { order_id } = useLocalSearchParams();
  const { record, loading } = useRecordState('orders', order_id);
  if (!order_id) return <Redirect href="/invoices?show=to_invoice" />;
  if (record) return <NewInvoice order={record} />;
  return <NoRecordScreen title={t('Add invoice')} loading={loading} />;
}
