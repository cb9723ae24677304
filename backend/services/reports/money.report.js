import { col, fn, Op } from 'sequelize';
import { groupBy, minus, monthStart, nameKey, sumOf, sumStems } from '../../../valueobjects/index.js';
import { byColumns } from './ordering.js';

const issuedIn = (inRange) => ({ issued_on: inRange, status: { [Op.ne]: 'void' } });
const total = (rows, column) => sumOf(rows, (row) => row[column] ?? 0);

/** One row per customer and currency. Only `revenue`, which is in the company's currency, adds up across rows. */
export async function sales(source, { inRange }) {
  const customers = await source.byId('customers');
  const sums = await source.sums('invoices', {
    by: ['customer_id', 'currency'],
    of: ['stems', 'total', 'paid', 'revenue'],
    also: [[fn('COUNT', col('id')), 'invoices']],
    where: issuedIn(inRange),
  });
  const rows = sums
    .map(({ customer_id, currency, invoices, stems, total, paid, revenue }) => ({
      customer: customers.get(customer_id).name,
      currency,
      invoices,
      stems,
      total,
      paid,
      balance: minus(total, paid),
      revenue,
    }))
    .sort(byColumns('customer', 'currency'));
  return {
    rows,
    totals: { invoices: total(rows, 'invoices'), stems: sumStems(rows), revenue: total(rows, 'revenue') },
  };
}

/** A category's budget is that of every month that the range touches. */
export async function pnl(source, { from, to, inRange }) {
  const byCategory = { by: ['category'], of: ['amount'], order: ['category'] };
  const spent = await source.sums('expenses', { ...byCategory, where: { date: inRange } });
  const budgeted = await source.sums('budgets', {
    ...byCategory,
    where: { month: { [Op.between]: [monthStart(from), to] } },
  });
  const entries = [...spent, ...budgeted.map(({ category, amount }) => ({ category, budget: amount }))];
  const rows = [...groupBy(entries, ({ category }) => nameKey(category)).values()]
    .map((group) => ({ category: group[0].category, amount: total(group, 'amount'), budget: total(group, 'budget') }))
    .sort(byColumns('category'));

  const revenue = total(
    await source.sums('invoices', { by: ['currency'], of: ['revenue'], where: issuedIn(inRange) }),
    'revenue',
  );
  const expenses = total(rows, 'amount');
  return { rows, totals: { revenue, expenses, profit: minus(revenue, expenses) } };
}
