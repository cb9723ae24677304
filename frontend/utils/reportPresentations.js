import { formatDay, formatMoney, formatPercent } from '../../valueobjects/index.js';

const VIOLATION_KINDS = { phi: 'Cut inside pre-harvest interval', season_limit: 'Over season limit' };

const words = (title, width) => ({ title, width });
const day = (title) => ({ title, width: 112, format: formatDay });
const number = (title, more) => ({ title, numeric: true, ...more });
const percent = (title) => number(title, { format: formatPercent });
/** In the company's currency. */
const money = (title, more) =>
  number(title, { format: (amount, _row, { currency }) => formatMoney(amount, currency), ...more });
const invoiced = (title) => money(title, { format: (amount, row) => formatMoney(amount, row.currency) });

/**
 * How each of valueobjects' `REPORTS` is shown, in English keys. `columns` present its rows, and `figures` its totals.
 * Both are columns of `utils/columns`, whose `format` also gets `{ t, currency }`. `period` is one of `RANGES`.
 */
export const REPORT_PRESENTATIONS = {
  production: {
    title: 'Production',
    about: 'Forecast and harvested stems, by week and variety',
    icon: 'leaf',
    period: 'weeks4',
    note: 'The forecast is for whole weeks, even where the period cuts one short.',
    figures: { forecast: number('Forecast'), harvested: number('Harvested') },
    columns: {
      week: words('Week', 100),
      variety: words('Variety'),
      forecast: number('Forecast'),
      harvested: number('Harvested', { width: 110 }),
    },
  },
  grading: {
    title: 'Grading',
    about: 'Harvested, graded and rejected stems, by day and variety',
    icon: 'keypad',
    period: 'week',
    note: 'Ungraded stems were harvested, but neither graded nor rejected in this period.',
    figures: {
      harvested: number('Harvested'),
      graded: number('Graded'),
      rejected: number('Rejected'),
      ungraded: number('Ungraded', { tone: (totals) => (totals.ungraded ? 'amber' : undefined) }),
      grade_out_pct: percent('Grade-out'),
      reject_pct: percent('Reject %'),
    },
    columns: {
      date: day('Date'),
      variety: words('Variety', 120),
      harvested: number('Harvested', { width: 110 }),
      graded: number('Graded', { width: 110 }),
      rejected: number('Rejected'),
      grade_out_pct: percent('Grade-out'),
      reject_pct: percent('Reject %'),
    },
  },
  rejects: {
    title: 'Rejects',
    about: 'Rejected stems, by week, variety and reason',
    icon: 'trending-down',
    period: 'weeks4',
    figures: { stems: number('Rejected') },
    columns: { week: words('Week', 100), variety: words('Variety'), reason: words('Reason'), stems: number('Stems') },
  },
  inventory: {
    title: 'Inventory',
    about: 'Opening stock, movements and closing stock of each input',
    icon: 'cube',
    period: 'month',
    empty: 'There are no items yet. Add them under Stores.',
    figures: { items: number('Items') },
    columns: {
      item: words('Item', 180),
      unit: words('Unit', 80),
      opening: number('Opening stock'),
      received: number('Received'),
      issued: number('Issued'),
      applied: number('Applied'),
      adjusted: number('Adjusted'),
      closing: number('Closing stock'),
    },
  },
  compliance: {
    title: 'Product use',
    about: 'Chemicals and fertilizers applied, by block',
    icon: 'shield-checkmark',
    period: 'year',
    figures: { applications: number('Applications') },
    // One application stands in the rows of all its products and blocks, so the column does not add up to the figure.
    totalsRow: () => ({}),
    columns: {
      product: words('Product', 150),
      block: words('Block', 140),
      qty: number('Quantity'),
      unit: words('Unit', 64),
      applications: number('Applications', { width: 110 }),
      active_ingredient: words('Active ingredient', 160),
      rei_hours: number('Re-entry (hours)'),
      phi_days: number('Pre-harvest (days)', { width: 110 }),
      farm: words('Farm'),
    },
  },
  violations: {
    title: 'Violations',
    about: 'Harvests inside a pre-harvest interval, and use over a season limit',
    icon: 'warning',
    period: 'year',
    empty: 'No violations in this period.',
    figures: { violations: number('Violations', { tone: (totals) => (totals.violations ? 'red' : 'green') }) },
    columns: {
      date: day('Date'),
      kind: { ...words('Violation', 170), format: (kind, _row, { t }) => t(VIOLATION_KINDS[kind]) },
      farm: words('Farm', 120),
      block: words('Block', 140),
      product: words('Product'),
      applied_on: day('Applied on'),
      barred_until: day('No harvest through'),
      stems: number('Stems', { width: 80 }),
      qty: number('Season use', { width: 80 }),
      limit: number('Season limit', { width: 80 }),
    },
  },
  sales: {
    title: 'Sales',
    about: 'Invoices, payments and balances, by customer',
    icon: 'receipt',
    period: 'month',
    figures: { invoices: number('Invoices'), stems: number('Stems'), revenue: money('Revenue') },
    columns: {
      customer: words('Customer', 180),
      invoices: number('Invoices'),
      stems: number('Stems'),
      total: invoiced('Invoiced'),
      paid: invoiced('Paid'),
      balance: invoiced('Balance'),
      revenue: money('Revenue'),
    },
  },
  pnl: {
    title: 'Profit and loss',
    about: 'Revenue, and expenses against their budgets',
    icon: 'wallet',
    period: 'month',
    empty: 'No expenses or budgets in this period.',
    note: 'A budget counts in full for every month that the period touches.',
    figures: {
      revenue: money('Revenue'),
      expenses: money('Expenses'),
      profit: money('Profit', { tone: (totals) => (totals.profit < 0 ? 'red' : 'green') }),
    },
    totalsRow: (totals) => ({ amount: totals.expenses }),
    columns: {
      category: words('Category', 100),
      amount: money('Spent', { tone: (row) => (row.budget > 0 && row.amount > row.budget ? 'red' : undefined) }),
      budget: money('Budget'),
    },
  },
};

/** A presentation's `columns` or `figures`, translated, as `Table` and `htmlDocument` take them. */
export const presentColumns = (columns, context) =>
  Object.entries(columns).map(([key, { title, format, ...column }]) => ({
    ...column,
    key,
    title: context.t(title),
    format: format && ((value, row) => format(value, row, context)),
  }));
