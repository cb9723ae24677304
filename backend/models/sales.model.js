import * as c from './storage/columns.js';
import { resourceTable, Table } from './storage/table.js';

// A record's lines are always read, replaced and synced together, so they are stored in its row.
const sale = { customer_id: c.uuid(), currency: c.text(3), lines: c.json(), total: c.money(), status: c.text(20) };

export const tables = [
  resourceTable('customers', {
    name: c.text(),
    country: c.text(),
    terms_days: c.whole(),
    currency: c.text(3),
    archived: c.flag(),
  }),
  resourceTable('orders', {
    ...sale,
    ship_date: c.day(),
    awb: c.text(),
    carrier: c.text(),
    shipped_on: c.day(),
    invoice_id: c.uuid(),
  }),
  resourceTable('invoices', {
    ...sale,
    order_id: c.uuid(),
    number: c.text(20),
    issued_on: c.day(),
    due_on: c.day(),
    stems: c.whole(),
    rate: c.decimal(6),
    revenue: c.money(),
    paid: c.money(),
    last_paid_on: c.day(),
  }),
  resourceTable('payments', { invoice_id: c.uuid(), amount: c.money(), date: c.day(), reference: c.text() }),
  // The last number given out in a series, such as `invoices`, which is the id.
  new Table('numberings', { last_number: c.whole() }),
];
