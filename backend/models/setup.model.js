import * as c from './storage/columns.js';
import { resourceTable } from './storage/table.js';

export const tables = [
  resourceTable('farms', { name: c.text(), lat: c.real(), lon: c.real(), archived: c.flag() }),
  resourceTable('blocks', { farm_id: c.uuid(), name: c.text(), area_m2: c.quantity(), archived: c.flag() }),
  resourceTable('varieties', { name: c.text(), colour: c.text(), breeder: c.text(), archived: c.flag() }),
  resourceTable('grades', { label: c.text(), min_cm: c.whole(), max_cm: c.whole(), archived: c.flag() }),
  resourceTable('reject-reasons', { label: c.text(), archived: c.flag() }),
];
