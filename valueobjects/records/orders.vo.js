import { plusDays } from '../core/calendar.js';
import { isSame } from '../core/collections.js';
import * as f from '../core/fields.js';
import { lineAmount, totalOfLines } from '../core/numbers.js';
import { wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';
import { defineNamedList } from './setup.vo.js';

export const ORDER_STATUSES = ['requested', 'confirmed', 'packed', 'shipped', 'delivered', 'cancelled'];

const HOLDING = ['confirmed', 'packed'];
const UNSHIPPED = ['requested', ...HOLDING];

export const holdsStock = ({ status }) => HOLDING.includes(status);
export const isUnshipped = ({ status }) => UNSHIPPED.includes(status);
export const hasLeft = ({ status }) => status === 'shipped' || status === 'delivered';

/** Not yet shipped, and to ship within seven days or already late. */
export const isDueSoon = (order, today) => isUnshipped(order) && order.ship_date <= plusDays(today, 7);

export const customers = defineNamedList('customers', {
  writers: ['sales'],
  fields: {
    name: f.text(),
    country: f.optional(f.text()),
    terms_days: f.optional(f.whole(0, 365), 0),
    currency: f.optional(f.currency(), ({ company }) => company.currency),
  },
});

/** An order's or invoice's lines, each with its rounded `amount`. */
export const pricedLines = ({ lines, currency }) =>
  lines.map((line) => ({ ...line, amount: lineAmount(line.stems, line.price, currency) }));

function guard(before, after) {
  if (!after) {
    if (before.status !== 'requested') throw wrongStatus('Only a requested order can be deleted. Cancel it instead.');
  } else if (!isUnshipped(before)) {
    const changed = ['customer_id', 'ship_date', 'currency', 'lines'].some(
      (name) => !isSame(before[name], after[name]),
    );
    if (changed)
      throw wrongStatus('Once an order is shipped or cancelled, only its airway bill and carrier can change.');
  }
}

/** A shipped order stays in reach for two weeks, or until it is both delivered and invoiced. */
function keptUntil({ status, shipped_on, invoice_id, updated_at }) {
  if (UNSHIPPED.includes(status)) return FOR_EVER;
  if (status === 'cancelled') return forThreeDays(updated_at.slice(0, 10));
  return status === 'delivered' && invoice_id ? forThreeDays(shipped_on) : plusDays(shipped_on, 14);
}

const shipping = { awb: f.optional(f.text()), carrier: f.optional(f.text()) };

export const orders = defineResource('orders', {
  writers: ['sales'],
  date: 'ship_date',
  notice: true,
  statuses: ORDER_STATUSES,
  fields: {
    customer_id: f.ref('customers'),
    ship_date: f.date(),
    currency: f.optional(
      f.currency(),
      ({ get, company }, { customer_id }) => get('customers', customer_id)?.currency ?? company.currency,
    ),
    lines: f.lines({ variety_id: f.ref('varieties'), grade_id: f.ref('grades'), stems: f.stems(), price: f.price() }),
    ...shipping,
  },
  start: () => ({ status: 'requested', shipped_on: null, invoice_id: null }),
  guard,
  settle: (order) => ({ total: totalOfLines(pricedLines(order)) }),
  actions: {
    confirm: { from: ['requested'], to: 'confirmed', refusal: 'Only a requested order can be confirmed.' },
    release: {
      from: HOLDING,
      to: 'requested',
      newerWins: true,
      refusal: 'Only a confirmed or packed order can be released.',
    },
    pack: { from: ['confirmed'], to: 'packed', refusal: 'Only a confirmed order can be packed.' },
    ship: {
      from: ['packed'],
      to: 'shipped',
      refusal: 'Only a packed order can be shipped.',
      fields: shipping,
      apply: (order, { awb, carrier }, { day }) => ({
        awb: awb ?? order.awb,
        carrier: carrier ?? order.carrier,
        shipped_on: day,
      }),
    },
    deliver: { from: ['shipped'], to: 'delivered', refusal: 'Only a shipped order can be delivered.' },
    cancel: {
      from: UNSHIPPED,
      to: 'cancelled',
      newerWins: true,
      refusal: 'This order is already shipped or cancelled.',
    },
  },
  keptUntil,
});
