import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { createDatabase } from '../support/database.js';
import { startServer } from '../support/server.js';

let folder;
let database;
beforeAll(async () => {
  folder = await createDatabase();
  await (await startServer({ ...folder.env, DATABASE_URL: '' })).stop();
  database = new BetterSqlite(path.join(folder.env.DATA_DIR, 'flower-farm.sqlite'));
});
afterAll(async () => {
  database.close();
  await folder.drop();
});

test.each([
  ['grade_counts', 'session_id', 'date'],
  ['grade_counts', 'variety_id', 'date'],
  ['grade_counts', 'grade_id', 'date'],
  ['reject_counts', 'session_id', 'date'],
  ['reject_counts', 'reason_id', 'date'],
  ['grading_sessions', 'status', 'date'],
  ['harvests', 'planting_id', 'date'],
  ['orders', 'status', 'ship_date'],
  ['orders', 'customer_id', 'ship_date'],
  ['invoices', 'status', 'issued_on'],
  ['invoices', 'order_id', 'issued_on'],
  ['payments', 'invoice_id', 'date'],
  ['stock_moves', 'item_id', 'date'],
  ['scout_observations', 'block_id', 'date'],
  ['expenses', 'po_id', 'date'],
])('Given SQLite, when %s are listed by %s, then it seeks them and reads no other history', (table, filter, date) => {
  for (const order of ['id', `${date} DESC, id DESC`]) {
    const sql = `SELECT * FROM ${table} WHERE company_id = 'a' AND ${filter} = 'b' ORDER BY ${order} LIMIT 51`;
    expect(database.prepare(`EXPLAIN QUERY PLAN ${sql}`).get().detail).toContain(`${filter}=?`);
  }
});
