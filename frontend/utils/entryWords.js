// Queued writes in the words of the farm: names and numbers, never ids.
import { formatDay, formatNumber, RESOURCES, sumStems } from '../../valueobjects/index.js';
import i18n from './i18n';
import { dotted, labelFor, wordFor } from './words';

const NOUNS = {
  company: 'Company',
  users: 'User',
  farms: 'Farm',
  blocks: 'Block',
  varieties: 'Variety',
  grades: 'Grade',
  'reject-reasons': 'Reject reason',
  plantings: 'Planting',
  harvests: 'Harvest',
  'grading-sessions': 'Grading session',
  'grade-counts': 'Graded stems',
  'reject-counts': 'Rejected stems',
  'graded-adjustments': 'Stock adjustment',
  customers: 'Customer',
  orders: 'Order',
  invoices: 'Invoice',
  payments: 'Payment',
  items: 'Item',
  suppliers: 'Supplier',
  'stock-moves': 'Stock move',
  'purchase-orders': 'Purchase order',
  'scout-observations': 'Observation',
  applications: 'Application',
  'weather-readings': 'Weather reading',
  expenses: 'Expense',
  budgets: 'Budget',
  employees: 'Employee',
  'pay-runs': 'Pay run',
};

const ACTIONS = { update: 'Edit', stage: 'Change stage', void: 'Make void' };

/** The references that tell one record from another, in the order in which people say them. */
const NAMED_BY = {
  customer_id: 'customers',
  supplier_id: 'suppliers',
  planting_id: 'plantings',
  block_id: 'blocks',
  item_id: 'items',
  variety_id: 'varieties',
  grade_id: 'grades',
  reason_id: 'reject-reasons',
};

/** Such as "Order: Confirm". A new record is just its noun. */
export function entryTitle({ resource, action }) {
  const noun = i18n.t(NOUNS[resource]);
  return action === 'create' ? noun : `${noun}: ${i18n.t(ACTIONS[action] ?? wordFor(action))}`;
}

/** Such as "Athena · 50 cm · 200 stems · 06/01/2027". `nameOf` is from `useNames`. */
export function recordSummary(record, nameOf) {
  const stems = record.stems ?? (record.lines?.[0]?.stems && sumStems(record.lines));
  const amount = record.qty ?? record.amount;
  const day = record.date ?? record.ship_date ?? record.planned_on ?? record.ordered_on ?? record.period_end;
  return dotted(
    record.name ?? record.label ?? record.email ?? record.number ?? record.pest ?? record.category,
    ...Object.entries(NAMED_BY).map(([field, resource]) => record[field] && nameOf(resource, record[field])),
    record.block_ids?.map((id) => nameOf('blocks', id)).join(', '),
    Number.isInteger(record.counted)
      ? i18n.t('Counted: {{stems}}', { stems: formatNumber(record.counted) })
      : stems && i18n.t('Stems: {{stems}}', { stems: formatNumber(stems) }),
    amount && formatNumber(amount),
    record.batch && i18n.t('Batch {{batch}}', { batch: record.batch }),
    day && formatDay(day),
  );
}

/** An invoice is known by its order and a payment by its invoice, which `parentOf` finds. */
export const entrySummary = ({ base, input }, nameOf, parentOf) =>
  recordSummary({ ...parentOf({ ...base, ...input }), ...base, ...input }, nameOf);

function valueWords(field, value, nameOf) {
  if (value === null || value === undefined) return '–';
  if (field.kind === 'ref') return nameOf(field.resource, value);
  if (field.kind === 'refs') return value.map((id) => nameOf(field.resource, id)).join(', ');
  if (field.kind === 'lines') return value.map((line) => lineWords(field, line, nameOf)).join('\n');
  if (field.kind === 'flag') return i18n.t(value ? 'Yes' : 'No');
  if (field.kind === 'choice') return i18n.t(wordFor(value));
  if (field.kind === 'date' || field.kind === 'month') return formatDay(value);
  return typeof value === 'number' ? formatNumber(value) : value;
}

const lineWords = ({ fields }, line, nameOf) =>
  Object.entries(fields)
    .filter(([, { kind }]) => kind !== 'id')
    .map(([name, field]) => valueWords(field, line[name], nameOf))
    .join(' · ');

/** For an edit that lost to a newer one: each field that it changed, with both values. */
export function lostChanges({ resource, action, input, error }, nameOf) {
  if (action !== 'update' || !error.current) return [];
  return Object.keys(input).map((name) => {
    const words = (record) => valueWords(RESOURCES[resource].fields[name], record[name], nameOf);
    return { id: name, field: i18n.t(labelFor(name)), yours: words(input), theirs: words(error.current) };
  });
}
