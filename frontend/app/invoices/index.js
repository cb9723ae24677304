import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { compareText, formatDay, formatMoney, invoiceBalance, invoiceStatus } from '../../../valueobjects/index.js';
import { Chips, List, Screen } from '../../components';
import { orderRow } from '../../components/orders/orderRow';
import { useHistory } from '../../hooks/useHistory';
import { useNames } from '../../hooks/useNames';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { dotted, wordFor } from '../../utils/words';

/** A tablet holds every invoice with a balance. Settled ones come from history. */
const OWING = ['owing', 'overdue', 'unpaid', 'part_paid'];
const SETTLED = ['paid', 'void'];

function OrdersToInvoice(list) {
  const { t } = useTranslation();
  return (
    <List
      {...useHistory('orders', { invoiced: false, status: 'shipped,delivered' })}
      {...list}
      icon="airplane"
      empty={t('No shipped order is waiting for its invoice. Ship one under Orders first.')}
      onOpen={({ id }) => router.navigate(`/invoices/new?order_id=${id}`)}
    />
  );
}

export default function InvoicesRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { nameOf } = useNames();
  const today = useToday();
  const owing = useRecords('invoices')
    .filter((invoice) => invoiceBalance(invoice) > 0)
    .sort((a, b) => compareText(a.due_on, b.due_on) || compareText(a.number, b.number));

  const owingIn = (view) => owing.filter((invoice) => view === 'owing' || invoiceStatus(invoice, today) === view);
  const labels = { owing: t('To be paid'), to_invoice: t('To invoice') };
  const views = ['to_invoice', ...OWING, ...SETTLED].map((value) => ({
    value,
    label: labels[value] ?? t(wordFor(value)),
    count: OWING.includes(value) ? owingIn(value).length : undefined,
  }));
  const show = views.some(({ value }) => value === params.show) ? params.show : 'owing';
  const settled = SETTLED.includes(show);
  const history = useHistory('invoices', { status: show }, { enabled: settled });
  const turnTo = (value) => router.setParams({ show: value });

  function row(invoice) {
    const { number, customer_id, due_on, total, currency } = invoice;
    const balance = invoiceBalance(invoice);
    const left = balance > 0 && balance < total && t('{{amount}} to pay', { amount: formatMoney(balance, currency) });
    return {
      title: nameOf('customers', customer_id),
      subtitle: dotted(number ?? t('No number yet'), t('Due {{date}}', { date: formatDay(due_on) }), left),
      value: formatMoney(total, currency),
      status: invoiceStatus(invoice, today),
    };
  }
  const filters = <Chips label={t('Show')} options={views} value={show} onChange={turnTo} />;
  const list = {
    row,
    filters,
    icon: 'receipt',
    empty: t('There are no such invoices. A new one is made from a shipped order.'),
    addTitle: t('Add invoice'),
    onAdd: () => turnTo('to_invoice'),
    onOpen: ({ id }) => router.navigate(`/invoices/${id}`),
  };
  return (
    <Screen title={t('Invoices')} scroll={false}>
      {show === 'to_invoice' ? (
        <OrdersToInvoice row={orderRow(nameOf, today)} filters={filters} />
      ) : (
        <List {...(settled ? history : { records: owingIn(show) })} {...list} />
      )}
    </Screen>
  );
}
