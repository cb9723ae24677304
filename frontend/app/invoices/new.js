import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney, lineAmount, plusDays, pricedLines, RESOURCES } from '../../../valueobjects/index.js';
import { Card, Details, FormScreen, NoRecordScreen } from '../../components';
import { OrderLines } from '../../components/orders/OrderLines';
import { useRecordState } from '../../hooks/useRecord';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSession } from '../../hooks/useSession';
import { useFormInput } from '../../hooks/useTypedForm';

const FIELDS = RESOURCES.invoices.fields;

function NewInvoice({ order }) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { currency, total } = order;
  const form = useRecordForm('invoices', {
    initial: { order_id: order.id },
    only: ['order_id', 'issued_on', ...(currency === company.currency ? [] : ['rate'])],
    onSaved: ({ record }) => router.replace(`/invoices/${record.id}`),
  });
  const input = useFormInput(form);
  const rate = FIELDS.rate.schema.safeParse(input.rate).data;
  const issuedOn = FIELDS.issued_on.schema.safeParse(input.issued_on).data;
  const customer = form.find('customers', order.customer_id);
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
    [t('Due on'), issuedOn && customer && formatDay(plusDays(issuedOn, customer.terms_days))],
    [t('Counts as revenue'), rate && formatMoney(lineAmount(total, rate, company.currency), company.currency)],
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
