import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { gradedStockId, groupBy, isUnshipped, lineAmount, RESOURCES, sumOf } from '../../valueobjects/index.js';
import { toast } from '../utils/feedback';
import { cleanValue } from '../utils/formValues';
import { lastPrices, linesWithin, supplyOf } from '../utils/orders';
import { useLookup } from './useLookup';
import { useRecord } from './useRecord';
import { useRecordForm } from './useRecordForm';
import { useRecords } from './useRecords';
import { useSession } from './useSession';
import { useToday } from './useToday';
import { useFormInput } from './useTypedForm';

const FIELDS = RESOURCES.orders.fields;

/** A copy leaves its date empty, so that the new one has to be chosen. */
function startOf(source, today, company) {
  if (!source) return { ship_date: today, currency: company.currency };
  const { customer_id, currency, lines } = source;
  return { customer_id, currency, lines };
}

/**
 * The form of an order, and what follows from it while it is typed: each line's `supply`, `amount` and `lastPrice`,
 * and the totals. Whatever cannot be worked out yet is undefined.
 * @param {{ id?: string, source?: object }} options the order to edit, or one to copy
 */
export function useOrderForm({ id, source }) {
  const { t } = useTranslation();
  const today = useToday();
  const { company } = useSession();
  const orders = useRecords('orders');
  const balances = useLookup('graded-stock');
  const stored = useRecord('orders', id);
  const form = useRecordForm('orders', {
    id,
    only: ['customer_id', 'ship_date', 'currency', 'lines'],
    locked: stored && !isUnshipped(stored),
    ...(!id && {
      initial: startOf(source, today, company),
      onSaved: ({ record }) => router.replace(`/orders/${record.id}`),
    }),
  });

  const input = useFormInput(form);
  const { customer_id } = input;
  const currency = cleanValue(FIELDS.currency, input.currency ?? form.fallbackOf(FIELDS.currency, { customer_id }));
  const prices = useMemo(() => lastPrices(orders, { id, customer_id, currency }), [orders, id, customer_id, currency]);
  const typed = input.lines.map((line) => ({
    ...line,
    stems: cleanValue(FIELDS.lines.fields.stems, line.stems) ?? 0,
    price: cleanValue(FIELDS.lines.fields.price, line.price),
  }));
  const supply = supplyOf(typed, balances, stored);
  const lines = typed.map((line, index) => ({
    ...line,
    supply: supply[index],
    lastPrice: supply[index] ? prices.get(gradedStockId(line)) : undefined,
    amount:
      currency && line.stems && line.price !== undefined ? lineAmount(line.stems, line.price, currency) : undefined,
  }));

  function followCustomer(customer) {
    form.set('currency', customer.currency);
    // Prices are not converted, and 25 shillings must not quietly become 25 euros.
    if (customer.currency !== currency && typed.some(({ price }) => price))
      toast(t('The currency is now {{currency}}. Check the prices.', { currency: customer.currency }), 'amber');
  }

  const byVariety = useMemo(() => groupBy(balances.values(), ({ variety_id }) => variety_id), [balances]);
  const withinStock = form.refusal?.shortfalls ? linesWithin(input.lines, form.refusal.shortfalls) : [];
  return {
    form,
    lines,
    currency,
    total: sumOf(lines, ({ amount }) => amount ?? 0),
    availableOf: (varietyId) => sumOf(byVariety.get(varietyId) ?? [], ({ available }) => available),
    /** The ids in one column of the balances that can be sold. They are offered even if they are archived. */
    inStock: (column) => [...balances.values()].filter(({ available }) => available > 0).map((cell) => cell[column]),
    followCustomer,
    takeWhatThereIs: withinStock.length ? () => form.fill({ lines: withinStock }) : undefined,
  };
}
