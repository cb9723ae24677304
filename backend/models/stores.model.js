import * as c from './storage/columns.js';
import { resourceTable } from './storage/table.js';

export const tables = [
  resourceTable('items', {
    name: c.text(),
    unit: c.text(20),
    category: c.text(20),
    reorder_point: c.quantity(),
    active_ingredient: c.text(),
    rei_hours: c.whole(),
    phi_days: c.whole(),
    max_per_season: c.quantity(),
    archived: c.flag(),
    stock: c.quantity(),
    low: c.flag(),
  }),
  resourceTable('suppliers', { name: c.text(), contact: c.text(200), archived: c.flag() }),
  resourceTable('stock-moves', {
    item_id: c.uuid(),
    kind: c.text(20),
    qty: c.quantity(),
    reason: c.text(200),
    ref_id: c.uuid(),
    at: c.instant(),
    date: c.day(),
  }),
  resourceTable('purchase-orders', {
    supplier_id: c.uuid(),
    ordered_on: c.day(),
    lines: c.json(),
    total: c.money(),
    status: c.text(20),
  }),
];
