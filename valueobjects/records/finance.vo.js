import { monthEnd } from '../core/calendar.js';
import { nameKey } from '../core/collections.js';
import * as f from '../core/fields.js';
import { requireMinorUnits } from '../core/numbers.js';
import { invalid, wrongStatus } from '../core/refusal.js';
import { defineResource, forThreeDays } from '../core/resource.js';

export const FINANCE_ONLY = { readers: ['finance'], writers: ['finance'] };

/** A supplier payment is an expense with a `po_id`. One with a `pay_run_id` was made by paying that run. */
export const expenses = defineResource('expenses', {
  ...FINANCE_ONLY,
  date: 'date',
  fields: {
    farm_id: f.ref('farms'),
    category: f.text(),
    amount: f.money(),
    date: f.factDate(),
    supplier_id: f.optional(f.ref('suppliers')),
    po_id: f.optional(f.ref('purchase-orders')),
  },
  start: () => ({ pay_run_id: null }),
  guard({ pay_run_id }) {
    if (pay_run_id) throw wrongStatus('This expense comes from a paid pay run, so it cannot be changed.');
  },
  settle({ amount, supplier_id, po_id }, _before, { get, company }) {
    requireMinorUnits(amount, company.currency, 'amount');
    const ordered = po_id && get('purchase-orders', po_id);
    if (!ordered) return;
    if (supplier_id && supplier_id !== ordered.supplier_id) {
      throw invalid({ supplier_id: 'The purchase order is from another supplier.' });
    }
    return { supplier_id: ordered.supplier_id };
  },
  keptUntil: ({ date }) => forThreeDays(date),
});

export const budgets = defineResource('budgets', {
  ...FINANCE_ONLY,
  date: 'month',
  fields: { category: f.text(), month: f.month(), amount: f.money() },
  unique: {
    field: 'category',
    keyOf: ({ month, category }) => `${month}/${nameKey(category)}`,
    message: 'This category already has a budget for that month.',
  },
  settle: ({ amount }, _before, { company }) => requireMinorUnits(amount, company.currency, 'amount'),
  keptUntil: ({ month }) => forThreeDays(monthEnd(month)),
});
