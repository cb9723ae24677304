import * as c from './storage/columns.js';
import { Table } from './storage/table.js';

export const tables = [
  // One row per company, whose id it has. Writers lock it.
  new Table('counters', { last_seq: c.whole(), heads: c.json() }),
  // The last change number of each commit. A cursor that names none comes from a history that this database lacks.
  new Table('commits', {}),
  // Every `write_id` that was applied.
  new Table('writes', { record_id: c.uuid(), warnings: c.json() }),
  new Table('deletions', { resource: c.text(30), record_id: c.uuid(), seq: c.whole() }),
];
