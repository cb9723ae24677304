import * as c from './storage/columns.js';
import { resourceTable, Table } from './storage/table.js';

const cell = { variety_id: c.uuid(), grade_id: c.uuid() };
const sessionRow = { session_id: c.uuid(), variety_id: c.uuid(), stems: c.whole(), date: c.day() };

export const tables = [
  resourceTable('grading-sessions', {
    farm_id: c.uuid(),
    date: c.day(),
    batch: c.whole(),
    status: c.text(20),
    graded: c.whole(),
    rejected: c.whole(),
    grade_out_pct: c.decimal(1),
    reject_pct: c.decimal(1),
    closed_stems: c.json(),
  }),
  resourceTable('grade-counts', { ...sessionRow, grade_id: c.uuid(), bunch_size: c.whole(), colour_ok: c.flag() }),
  resourceTable('reject-counts', { ...sessionRow, reason_id: c.uuid() }),
  resourceTable('graded-stock', {
    ...cell,
    on_hand: c.whole(),
    allocated: c.whole(),
    available: c.whole(),
    short: c.whole(),
    by_age: c.json(),
  }),
  resourceTable('graded-adjustments', {
    ...cell,
    kind: c.text(20),
    stems: c.whole(),
    date: c.day(),
    reason: c.text(200),
  }),
  // What each session, adjustment and shipment (`ref_id`) contributes to one balance's `on_hand`.
  new Table('graded-moves', {
    stock_id: c.uuid(),
    ref_id: c.uuid(),
    kind: c.text(20),
    date: c.day(),
    stems: c.whole(),
    at: c.instant(),
  }),
  // One row per date, which is its id, so that a year's report reads 365 rows however many counts there are.
  // `harvested` and `graded` map a variety to stems; `rejected` maps a variety to a reason to stems.
  new Table('day-totals', { harvested: c.json(), graded: c.json(), rejected: c.json() }),
];
