import { randomUUID } from 'node:crypto';
import { createFarm } from '../support/farm.js';
import { createFullFarm } from '../support/full-farm.js';
import { installationForFile } from '../support/installation.js';

const site = installationForFile();
let farm;
let ours;

beforeAll(async () => {
  const { url } = await site.start();
  farm = await createFullFarm(url);
  ours = `company_id = '${farm.admin.company.id}'`;
  // A second company, with more records than the check reads at a time.
  const { admin, cell } = await createFarm(url, { name: 'Other Blooms' });
  const body = { ...cell, kind: 'correction', stems: 2, reason: 'Found' };
  const write = () => ({ write_id: randomUUID(), method: 'POST', path: '/graded-adjustments', body });
  await admin.sync({ writes: Array.from({ length: 250 }, write) });
});

test('Given books kept by the server, when they are checked while it runs, then nothing is wrong', async () => {
  expect(await site.sql('SELECT on_hand FROM graded_stock ORDER BY on_hand')).toEqual([
    { on_hand: 500 },
    { on_hand: 630 },
  ]);
  expect(await site.run('check')).toEqual({ code: 0, output: expect.stringMatching(/Companies: 2\..* Wrong: 0\./) });
});

test.each([
  ['graded_stock', 'on_hand = 631', /graded-stock \S+ on_hand is 631, but should be 630/],
  ['graded_stock', 'allocated = 0', /graded-stock \S+ allocated is 0, but should be 100/],
  ['graded_stock', "by_age = '[]'", /graded-stock \S+ by_age is \[\], but should be .*500.*130/],
  ['graded_stock', null, /graded-stock \S+ on_hand is missing, but should be 630/],
  ['graded_moves', 'stems = stems + 1', /graded-moves \S+ stems is -149, but should be -150/],
  ['graded_adjustments', null, /graded-stock \S+ moves is 4, but should be 3/],
  ['grading_sessions', 'rejected = 41', /grading-sessions \S+ rejected is 41, but should be 40/],
  ['grade_counts', 'stems = stems + 1', /grading-sessions \S+ closed_stems is .*300.* should be .*301/],
  ['harvests', 'stems = 901', /day-totals \S+ harvested is .*900.* should be .*901/],
  ['day_totals', null, /day-totals \S+ rejected is \{\}, but should be .*40/],
  ['items', 'stock = 7700', /items \S+ stock is 7.7, but should be 7.6/],
  ['stock_moves', null, /items \S+ moved is 0, but should be 7.8/],
  ['payments', null, /invoices \S+ paid is 500.25, but should be 0/],
  ['orders', 'invoice_id = NULL', /orders \S+ invoice_id is null, but should be "/],
])(
  'Given %s changed by hand (%s; null deletes), when checked, then the figure is named',
  async (table, set, message) => {
    await site.sql(`CREATE TABLE as_it_was AS SELECT * FROM ${table} WHERE ${ours}`);
    await site.sql(set ? `UPDATE ${table} SET ${set} WHERE ${ours}` : `DELETE FROM ${table} WHERE ${ours}`);

    const { code, output } = await site.run('check');

    await site.sql(`REPLACE INTO ${table} SELECT * FROM as_it_was`);
    await site.sql('DROP TABLE as_it_was');
    expect(code).toBe(1);
    expect(output).toMatch(message);
    expect(output).not.toContain('Other Blooms');
  },
);
