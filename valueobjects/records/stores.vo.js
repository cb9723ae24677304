import { v5 as uuidV5 } from 'uuid';
import { dayIn } from '../core/calendar.js';
import * as f from '../core/fields.js';
import { lineAmount, minus, plus, sumOf, totalOfLines } from '../core/numbers.js';
import { invalid, Refusal, wrongStatus } from '../core/refusal.js';
import { defineResource, FOR_EVER, forThreeDays } from '../core/resource.js';
import { isSame } from '../core/collections.js';
import { defineNamedList } from './setup.vo.js';

function standardUnit(unit) {
  if (/^(l|ltrs?|litres?|liters?)$/i.test(unit)) return 'L';
  return /^(kgs?|kilos?|kilograms?)$/i.test(unit) ? 'kg' : unit;
}

export const canBeApplied = ({ unit }) => unit === 'L' || unit === 'kg';

export const withStock = (item, stock) => ({ ...item, stock, low: stock <= item.reorder_point });

export const items = defineNamedList('items', {
  writers: ['store'],
  notice: true,
  fields: {
    name: f.text(),
    unit: { ...f.text(20), schema: f.text(20).schema.transform(standardUnit) },
    category: f.optional(f.choice(['chemical', 'fertilizer', 'packing', 'other']), 'other'),
    reorder_point: f.optional(f.quantity(), 0),
    active_ingredient: f.optional(f.text()),
    rei_hours: f.optional(f.whole(0, 8760)),
    phi_days: f.optional(f.whole(0, 365)),
    max_per_season: f.optional(f.quantity()),
  },
  start: () => ({ stock: 0 }),
  settle: (item) => withStock(item, item.stock),
});

export const suppliers = defineNamedList('suppliers', {
  writers: ['store'],
  fields: { name: f.text(), contact: f.optional(f.text(200)) },
});

/** Users make `issue` and `adjust` moves. `receive` and `application` moves come from those actions, named by `ref_id`. */
export const stockMoves = defineResource('stock-moves', {
  writers: ['store'],
  verbs: ['create'],
  date: 'date',
  notice: true,
  fields: {
    item_id: f.ref('items'),
    kind: f.choice(['issue', 'adjust']),
    qty: f.nonZero(f.quantity(-f.MAX_QUANTITY)),
    reason: f.optional(f.text(200)),
    at: f.factInstant(),
  },
  start: () => ({ ref_id: null }),
  settle({ kind, qty, reason, at }, _before, { company }) {
    if (kind === 'issue' && qty > 0) throw invalid({ qty: 'An issue takes stock out, so it is negative.' });
    if (kind === 'adjust' && !reason) throw invalid({ reason: 'Say why the stock is adjusted.' });
    return { date: dayIn(company.time_zone, at) };
  },
  keptUntil: ({ date }) => forThreeDays(date),
});

export const stillToReceive = ({ qty, received }) => minus(qty, received);

const asOrdered = (lines) => lines.map(({ item_id, qty, unit_price }) => [item_id, qty, unit_price]);

function settlePurchase(order, before, { company, at }) {
  if (before && before.status !== 'draft') return { lines: before.lines };
  const lines = order.lines.map(({ id, item_id, qty, unit_price }, index) => ({
    id: id ?? uuidV5(`${at}/${index}`, order.id),
    item_id,
    qty,
    unit_price,
    amount: lineAmount(qty, unit_price, company.currency),
    received: 0,
  }));
  f.requireDistinctLines(lines, 'id');
  return { lines, total: totalOfLines(lines) };
}

function receive(order, delivery) {
  const byId = new Map(order.lines.map((line) => [line.id, line]));
  delivery.lines.forEach(({ id, qty }, index) => {
    const line = byId.get(id);
    if (!line) throw invalid({ [`lines.${index}.id`]: 'This line is not on the purchase order.' });
    if (qty > stillToReceive(line)) throw invalid({ [`lines.${index}.qty`]: 'This is more than is still to come.' });
    byId.set(id, { ...line, received: plus(line.received, qty) });
  });
  if (!sumOf(delivery.lines, ({ qty }) => qty)) throw invalid({ lines: 'Enter what arrived.' });
  const lines = [...byId.values()];
  return { lines, status: lines.some(stillToReceive) ? 'partly_received' : 'received' };
}

const AWAITED = ['sent', 'partly_received'];
const UNFINISHED = ['draft', ...AWAITED];

export const purchaseOrders = defineResource('purchase-orders', {
  writers: ['store'],
  date: 'ordered_on',
  notice: true,
  statuses: [...UNFINISHED, 'received', 'cancelled'],
  fields: {
    supplier_id: f.ref('suppliers'),
    ordered_on: f.optional(f.date(), ({ day }) => day),
    lines: f.lines({
      id: f.optional(f.id()),
      item_id: f.ref('items'),
      qty: f.nonZero(f.quantity()),
      unit_price: f.price(),
    }),
  },
  start: () => ({ status: 'draft' }),
  guard(before, after) {
    if (before.status === 'draft') return;
    if (
      !after ||
      after.supplier_id !== before.supplier_id ||
      !isSame(asOrdered(after.lines), asOrdered(before.lines))
    ) {
      throw wrongStatus('Only a draft purchase order can be changed or deleted.');
    }
  },
  settle: settlePurchase,
  actions: {
    send: { from: ['draft'], to: 'sent', refusal: 'Only a draft purchase order can be sent.' },
    receive: {
      from: AWAITED,
      refusal: 'Stock is received against a sent purchase order that is not yet complete.',
      fields: { lines: f.lines({ id: f.id(), qty: f.quantity() }) },
      apply: receive,
    },
    cancel: {
      from: UNFINISHED,
      to: 'cancelled',
      newerWins: true,
      refusal: 'This purchase order is already received or cancelled.',
    },
  },
  keptUntil: ({ status, updated_at }) =>
    UNFINISHED.includes(status) ? FOR_EVER : forThreeDays(updated_at.slice(0, 10)),
});

const POSTINGS = {
  'stock-moves': ({ item_id, qty }) => [[item_id, qty]],
  'purchase-orders': ({ lines }) => lines.map(({ item_id, received }) => [item_id, received]),
  applications: ({ status, lines }) =>
    status === 'done' ? lines.map(({ item_id, qty_used }) => [item_id, -qty_used]) : [],
};

export const INPUT_STOCK_SOURCES = Object.keys(POSTINGS);

/** How each item's stock moves when a record goes from `before` to `after`; either may be missing. */
export function inputChanges(resource, before, after) {
  const byItem = new Map();
  const add = (record, sign) => {
    for (const [id, qty] of record ? POSTINGS[resource](record) : [])
      byItem.set(id, plus(byItem.get(id) ?? 0, sign * qty));
  };
  add(before, -1);
  add(after, 1);
  return [...byItem].map(([item_id, qty]) => ({ item_id, qty })).filter(({ qty }) => qty);
}

/** Input stock never goes below zero. */
export function requireInputStock(changes, itemOf) {
  const shortfalls = changes.flatMap(({ item_id, qty }) => {
    const available = itemOf(item_id)?.stock ?? 0;
    const left = plus(available, qty);
    if (left > f.MAX_QUANTITY) throw invalid({ qty: 'The stock would be over the limit of 1,000,000,000.' });
    return left < 0 ? { item_id, requested: -qty, available, short: -left } : [];
  });
  if (shortfalls.length) throw new Refusal('insufficient_stock', 'There is not enough in the store.', { shortfalls });
}

/** An archived item may be low, but nobody is to buy more of it. */
export const needsReorder = ({ low, archived }) => low && !archived;
