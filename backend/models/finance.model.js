import * as c from './storage/columns.js';
import { resourceTable } from './storage/table.js';

export const tables = [
  resourceTable('expenses', {
    farm_id: c.uuid(),
    category: c.text(),
    amount: c.money(),
    date: c.day(),
    supplier_id: c.uuid(),
    po_id: c.uuid(),
    pay_run_id: c.uuid(),
  }),
  resourceTable('budgets', { category: c.text(), month: c.day(), amount: c.money() }),
  resourceTable('employees', {
    name: c.text(),
    id_no: c.text(50),
    rate_type: c.text(20),
    rate: c.money(),
    active: c.flag(),
  }),
  resourceTable('pay-runs', {
    farm_id: c.uuid(),
    period_start: c.day(),
    period_end: c.day(),
    working_days: c.decimal(3),
    lines: c.json(),
    total: c.money(),
    status: c.text(20),
    paid_on: c.day(),
  }),
];
