import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatMoney, formatNumber, plus, pricedLines } from '../../../valueobjects/index.js';
import {
  AlertStrip,
  Button,
  Card,
  Column,
  Details,
  Empty,
  Figure,
  FormDialog,
  Grid,
  ListRow,
  NoRecordScreen,
  PendingMark,
  Row,
  Screen,
  space,
  Split,
  StatusTag,
  Text,
} from '../../components';
import { OrderLines } from '../../components/orders/OrderLines';
import { useHistory } from '../../hooks/useHistory';
import { useInvoice } from '../../hooks/useInvoice';
import { useNames } from '../../hooks/useNames';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSession } from '../../hooks/useSession';

/** `payment` is the one to correct, or `{}` for a new one, which starts as the whole balance. */
function PaymentDialog({ invoice, balance, payment, onClose }) {
  const { t } = useTranslation();
  const [most] = useState(() => plus(balance, payment.amount ?? 0));
  const form = useRecordForm('payments', {
    id: payment.id,
    initial: payment.id ? undefined : { invoice_id: invoice.id, amount: most },
    onSaved: onClose,
    onRemoved: onClose,
  });
  const ui = {
    invoice_id: { hidden: true },
    amount: { suffix: invoice.currency, hint: t('{{amount}} to pay', { amount: formatMoney(most, invoice.currency) }) },
  };
  return (
    <FormDialog form={form} ui={ui} title={form.isNew ? t('Record payment') : t('Correct payment')} onClose={onClose}>
      {form.remove && <Button kind="danger" icon="trash-outline" title={t('Delete payment')} onPress={form.remove} />}
    </FormDialog>
  );
}

function Payments({ invoice, onOpen }) {
  const { t } = useTranslation();
  const { records, loading } = useHistory('payments', { invoice_id: invoice.id }, { whole: true });
  const hint = invoice.paid > 0 ? t('Older ones need a connection.') : t('No payment has been recorded.');
  return (
    <Card title={t('Payments')} flush>
      {records.length === 0 && !loading && <Empty icon="cash-outline" hint={hint} />}
      {records.map((payment) => (
        <ListRow
          key={payment.id}
          title={formatDay(payment.date)}
          subtitle={payment.reference}
          value={formatMoney(payment.amount, invoice.currency)}
          pending={payment.pending}
          onPress={() => onOpen(payment)}
        />
      ))}
    </Card>
  );
}

export default function InvoiceRoute() {
  const { t } = useTranslation();
  const { invoice, order, status, balance, share, makeVoid, loading } = useInvoice(useLocalSearchParams().id);
  const { company } = useSession();
  const { nameOf } = useNames();
  const [payment, setPayment] = useState(null);
  if (!invoice) return <NoRecordScreen title={t('Invoice')} loading={loading} />;

  const { number, currency, total } = invoice;
  const foreign = currency !== company.currency;
  const details = [
    [t('Issued on'), formatDay(invoice.issued_on)],
    [t('Due on'), formatDay(invoice.due_on)],
    [t('Airway bill'), order?.awb],
    foreign && [
      t('Exchange rate ({{own}} per {{foreign}})', { own: company.currency, foreign: currency }),
      formatNumber(invoice.rate),
    ],
    foreign && status !== 'void' && [t('Counts as revenue'), formatMoney(invoice.revenue, company.currency)],
  ];
  const actions = (
    <Grid>
      <Button kind="secondary" icon="share-outline" title={t('Share PDF')} disabled={!share} onPress={share} />
      {balance > 0 && <Button icon="cash-outline" title={t('Record payment')} onPress={() => setPayment({})} />}
    </Grid>
  );
  return (
    <Screen title={number ?? t('Invoice')} actions={actions}>
      {!number && (
        <AlertStrip tone="amber" icon="time" text={t('This invoice gets its number and its PDF once it has synced.')} />
      )}
      {number && !order && (
        <AlertStrip
          tone="muted"
          icon="cloud-offline-outline"
          text={t('The PDF needs a connection, to fetch the airway bill.')}
        />
      )}
      <Grid>
        <Figure label={t('Total')} value={formatMoney(total, currency)} />
        <Figure label={t('Paid')} value={formatMoney(invoice.paid, currency)} tone="green" />
        <Figure
          label={t('Balance due')}
          value={formatMoney(balance, currency)}
          tone={status === 'overdue' ? 'red' : 'main'}
        />
      </Grid>
      <Split weights={[2, 3]}>
        <Column>
          <Card>
            <Row testID="invoice-heading" gap={space.sm}>
              <Text variant="title">{nameOf('customers', invoice.customer_id)}</Text>
              <StatusTag status={status} />
              {invoice.pending && <PendingMark />}
            </Row>
            <Details rows={details} />
            <Grid>
              <Button
                kind="secondary"
                icon="airplane-outline"
                title={t('Open order')}
                onPress={() => router.navigate(`/orders/${invoice.order_id}`)}
              />
              {makeVoid && (
                <Button kind="danger" icon="close-circle-outline" title={t('Void invoice')} onPress={makeVoid} />
              )}
            </Grid>
          </Card>
          {status !== 'void' && <Payments invoice={invoice} onOpen={setPayment} />}
        </Column>
        <OrderLines lines={pricedLines(invoice)} currency={currency} total={total} nameOf={nameOf} />
      </Split>
      {payment && (
        <PaymentDialog invoice={invoice} balance={balance} payment={payment} onClose={() => setPayment(null)} />
      )}
    </Screen>
  );
}
