import { latestOf, plusDays } from '../core/calendar.js';
import * as f from '../core/fields.js';
import { lineAmount, minus, plus, requireMinorUnits, withinMaxAmount } from '../core/numbers.js';
import { invalid, Refusal, wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';
import { sumStems } from './grading.vo.js';
import { hasLeft } from './orders.vo.js';

const SELLERS = ['sales', 'finance'];

export const invoiceNumber = (count) => `INV-${String(count).padStart(6, '0')}`;

export const invoiceBalance = ({ status, total, paid }) => (status === 'void' ? 0 : minus(total, paid));

/** The status without regard to the due date, which is the one that is stored. */
function paymentStatus({ status, total, paid }) {
  if (status === 'void') return 'void';
  if (paid >= total) return 'paid';
  return paid > 0 ? 'part_paid' : 'unpaid';
}

/** The status to show. An invoice falls overdue without being written, so screens call this with today's date. */
export const invoiceStatus = (invoice, today) =>
  invoiceBalance(invoice) > 0 && today > invoice.due_on ? 'overdue' : paymentStatus(invoice);

/** The invoice after `amount` more (or less) has been paid. */
export function withPayment(invoice, amount, date) {
  const next = { ...invoice, paid: plus(invoice.paid, amount), last_paid_on: latestOf(invoice.last_paid_on, date) };
  return { ...next, status: paymentStatus(next) };
}

function start({ order_id, issued_on, rate: givenRate }, { get, company }) {
  const order = get('orders', order_id);
  if (!order) throw invalid({ order_id: 'Choose one from the list.' });
  if (!hasLeft(order)) throw wrongStatus('An order is invoiced once it is shipped.');
  if (order.invoice_id) throw new Refusal('duplicate', 'This order already has an invoice.');
  const { customer_id, currency, lines, total } = order;
  const rate = currency === company.currency ? 1 : givenRate;
  if (!rate) throw invalid({ rate: 'Enter the exchange rate: this order is in another currency.' });
  return {
    number: null,
    customer_id,
    currency,
    lines,
    stems: sumStems(lines),
    total,
    rate,
    revenue: withinMaxAmount(lineAmount(total, rate, company.currency), 'rate'),
    due_on: plusDays(issued_on, get('customers', customer_id)?.terms_days ?? 0),
    paid: 0,
    last_paid_on: null,
    status: paymentStatus({ total, paid: 0 }),
  };
}

/** `number` is null until the server has given one. `rate` is company currency per unit of the invoice's. */
export const invoices = defineResource('invoices', {
  readers: SELLERS,
  writers: SELLERS,
  verbs: ['create'],
  date: 'issued_on',
  statuses: ['unpaid', 'part_paid', 'paid', 'overdue', 'void'],
  fields: {
    order_id: f.ref('orders'),
    issued_on: f.factDate(),
    rate: f.optional(f.nonZero(f.decimal(6, 0, 1_000_000))),
  },
  start,
  actions: {
    void: {
      to: 'void',
      newerWins: true,
      apply({ status, paid }) {
        if (status === 'void') throw wrongStatus('This invoice is void.');
        if (paid > 0) throw wrongStatus('An invoice with payments cannot be voided.');
      },
    },
  },
  keptUntil: (invoice) =>
    invoiceBalance(invoice) > 0 ? FOR_EVER : forThreeDays(latestOf(invoice.issued_on, invoice.last_paid_on)),
});

/** A payment is in its invoice's currency. */
export const payments = defineResource('payments', {
  readers: SELLERS,
  writers: SELLERS,
  date: 'date',
  fields: {
    invoice_id: f.ref('invoices'),
    amount: f.nonZero(f.money()),
    date: f.factDate(),
    reference: f.optional(f.text()),
  },
  settle({ invoice_id, amount }, before, { get }) {
    const invoice = get('invoices', invoice_id);
    if (!invoice) return;
    if (invoice.status === 'void') throw wrongStatus('This invoice is void.');
    requireMinorUnits(amount, invoice.currency, 'amount');
    const balance = plus(invoiceBalance(invoice), before?.invoice_id === invoice_id ? before.amount : 0);
    if (amount > balance) throw new Refusal('overpayment', 'This is more than is left to pay.', { balance });
  },
  keptWith: { resource: 'invoices', key: 'invoice_id' },
});
