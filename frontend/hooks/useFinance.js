import { groupBy, minus, monthEnd, nameKey, PAYROLL_CATEGORY, sumOf } from '../../valueobjects/index.js';
import { compareNames } from '../utils/words';
import { useHistory } from './useHistory';
import { useRecordState } from './useRecord';
import { useRecords } from './useRecords';
import { useReportView } from './useReportView';

const daysOf = (month) => ({ from: month, to: monthEnd(month) });

/** One month's expenses. Those of a pay run come as one, with its number of `employees`, also while its payment is queued. */
export function useExpenses(month) {
  const range = daysOf(month);
  const { records, ...history } = useHistory('expenses', range, { whole: true });
  const bills = groupBy(records, ({ id, pay_run_id }) => pay_run_id ?? id);
  const booked = [...bills.values()].map((bill) => ({
    ...bill[0],
    amount: sumOf(bill, ({ amount }) => amount),
    employees: bill.length,
  }));
  const queued = useRecords('pay-runs')
    .filter(({ id, pending, paid_on }) => pending && paid_on >= range.from && paid_on <= range.to && !bills.has(id))
    .map(({ id, farm_id, paid_on, total, lines }) => ({
      ...{ id, farm_id, pay_run_id: id, category: PAYROLL_CATEGORY, pending: true },
      ...{ date: paid_on, amount: total, employees: lines.length },
    }));
  return { ...history, more: false, records: [...queued, ...booked] };
}

/** One month's budgets, each with what was `spent`, which is null until the server's `report` has said. */
export function useBudgets(month) {
  const range = daysOf(month);
  const budgets = useHistory('budgets', range, { whole: true });
  const report = useReportView('pnl', { range });
  const { rows, totals } = report;
  const spent = new Map(rows.map(({ category, amount }) => [nameKey(category), amount]));
  const records = budgets.records
    .map((budget) => ({ ...budget, spent: totals ? (spent.get(nameKey(budget.category)) ?? 0) : null }))
    .sort((a, b) => compareNames(a.category, b.category));
  return { records, loading: budgets.loading, offline: budgets.offline && records.length === 0, report };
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
