import { useState } from 'react';
import { minus, monthEnd, monthStart, nameKey, sumOf } from '../../valueobjects/index.js';
import { compareNames } from '../utils/words';
import { useHistory } from './useHistory';
import { useRecordState } from './useRecord';
import { useRecords } from './useRecords';
import { useReport } from './useReport';
import { useToday } from './useToday';

/** One month's budgets, each with what was `spent`, which is null until the server has said. */
export function useBudgets() {
  const today = useToday();
  const [month, setMonth] = useState(monthStart(today));
  const range = { from: month, to: monthEnd(month) };
  const budgets = useHistory('budgets', range, { whole: true });
  const { rows, totals } = useReport('pnl', range);
  const spent = new Map(rows.map(({ category, amount }) => [nameKey(category), amount]));
  const records = budgets.records
    .map((budget) => ({ ...budget, spent: totals ? (spent.get(nameKey(budget.category)) ?? 0) : null }))
    .sort((a, b) => compareNames(a.category, b.category));
  return { records, loading: budgets.loading, month, setMonth };
}

/** A purchase order and its payments. Older payments are not on the tablet, so the sums are null until all are known. */
export function useSupplierPayments(id) {
  const { record: order, loading } = useRecordState('purchase-orders', id);
  const { records: payments, more, error } = useHistory('expenses', { po_id: id }, { whole: true });
  const paid = more || error ? null : sumOf(payments, ({ amount }) => amount);
  return { order, loading, payments, paid, balance: order && paid !== null ? minus(order.total, paid) : null };
}

/** The categories of recent expenses and of budgets, so that one cost is not booked under two spellings. */
export function useCategories() {
  const used = [...useRecords('expenses'), ...useRecords('budgets')];
  return [...new Map(used.map(({ category }) => [nameKey(category), category])).values()].sort(compareNames);
}
