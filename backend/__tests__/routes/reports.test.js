import { parse } from 'csv-parse/sync';
import { REPORTS } from '../../../valueobjects/index.js';
import { today } from '../support/client.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { make } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
beforeEach(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const cells = ({ rows }) => rows.map((row) => Object.values(row));
const csvOf = (name, from, to = from) => admin.get(`/reports/${name}?from=${from}&to=${to}&format=csv`);

describe('Production', () => {
  test('Given 1,000 plants at 0.5 that bud on a Sunday and are uprooted, then each ISO week counts its last stage', async () => {
    const planting = await make(farm, 'plantings', { planted_on: '2020-10-01', stems_per_plant_week: 0.5 });
    await admin.act('plantings', planting, 'stage', { stage: 'budding', date: '2020-12-27' });
    for (const date of ['2020-12-28', '2021-01-03', '2021-01-04'])
      await make(farm, 'harvests', { planting_id: planting.id, date, stems: 100 });
    await admin.act('plantings', planting, 'stage', { stage: 'uprooted', date: '2021-01-10' });

    const report = await admin.report('production', '2020-12-14', '2021-01-31');
    expect(report).toEqual({
      rows: [
        { week: '2020-W52', variety: 'Red Dawn', forecast: 500, harvested: 0 },
        { week: '2020-W53', variety: 'Red Dawn', forecast: 500, harvested: 200 },
        { week: '2021-W01', variety: 'Red Dawn', forecast: 0, harvested: 100 },
      ],
      totals: { forecast: 1000, harvested: 300 },
    });
    expect(await admin.read(`/reports/production?from=2020-12-14&to=2021-01-31&planting_id=${planting.id}`)).toEqual(
      report,
    );
    expect(cells(await admin.report('production', '2021-01-01', '2021-01-03'))).toEqual([
      ['2020-W53', 'Red Dawn', 500, 100],
    ]);
  });

  test("Given a harvest, when its planting's variety is corrected, then the stems move with it", async () => {
    await make(farm, 'harvests');
    await admin.update('plantings', farm.planting, {
      variety_id: (await make(farm, 'varieties', { name: 'Right' })).id,
    });

    expect((await admin.report('production', today())).rows).toMatchObject([{ variety: 'Right', harvested: 420 }]);
  });
});

describe('Grading and rejects', () => {
  test('Given a small bad day and a large good one, then the percentage comes from the summed stems', async () => {
    for (const [date, graded, rejected] of [
      ['2025-03-02', 5, 5],
      ['2025-03-03', 1874, 116],
    ]) {
      const session = await farm.openSession(date);
      await Promise.all([farm.count(session, graded), farm.reject(session, rejected)]);
    }

    expect(await admin.report('grading', '2025-03-02', '2025-03-03')).toMatchObject({
      rows: [
        { date: '2025-03-02', variety: 'Red Dawn', harvested: 0, graded: 5, rejected: 5, reject_pct: 50 },
        { date: '2025-03-03', grade_out_pct: 94.2, reject_pct: 5.8 },
      ],
      totals: { graded: 1879, rejected: 121, grade_out_pct: 93.9, reject_pct: 6.1, ungraded: -2000 },
    });
    expect((await admin.report('rejects', '2025-03-02', '2025-03-03')).rows).toEqual([
      { week: '2025-W09', variety: 'Red Dawn', reason: 'Botrytis', stems: 5 },
      { week: '2025-W10', variety: 'Red Dawn', reason: 'Botrytis', stems: 116 },
    ]);
  });

  test('Given six reasons on two varieties, then the five largest are the top reasons', async () => {
    const [session, other] = [await farm.openSession(), await make(farm, 'varieties')];
    await Promise.all(
      farm.reasons.slice(0, 6).map(({ id }, index) => farm.reject(session, 10 + index, { reason_id: id })),
    );
    await farm.reject(session, 9, { variety_id: other.id });

    expect((await admin.report('rejects', today())).totals).toEqual({
      stems: 84,
      top_reasons: [0, 5, 4, 3, 2].map((index) => ({
        reason: farm.reasons[index].label,
        stems: index ? 10 + index : 19,
      })),
    });
    expect(
      (await admin.read(`/reports/rejects?from=${today()}&to=${today()}&variety_id=${other.id}`)).totals.stems,
    ).toBe(9);
  });
});

describe('Money and stores', () => {
  test('Given invoices in two currencies, a void one, expenses and budgets, then profit mixes no currencies', async () => {
    await farm.grade(1000);
    const invoice = async (currency, issued_on) => {
      const order = await farm.order(1, TO_SHIPPED, { currency, lines: [{ ...farm.cell, stems: 10, price: 1.005 }] });
      return admin.create('invoices', { order_id: order.id, issued_on, rate: 140.1 });
    };
    const [euros] = [
      await invoice('EUR', '2025-03-01'),
      await invoice('EUR', '2025-03-31'),
      await invoice('KES', '2025-03-09'),
    ];
    await invoice('KES', '2025-04-01');
    await admin.act('invoices', await invoice('KES', '2025-03-10'), 'void');
    await admin.create('payments', { invoice_id: euros.id, amount: 0.1 });
    for (const [category, amount, date] of [
      ['Fuel', 0.1, '2025-03-01'],
      ['fuel', 0.2, '2025-03-31'],
      ['Boxes', 3000, '2025-03-15'],
      ['Fuel', 77, '2025-02-28'],
    ])
      await make(farm, 'expenses', { category, amount, date });
    for (const [category, month] of [
      ['FUEL', '2025-03'],
      ['Fuel', '2025-04'],
      ['Water', '2025-03'],
    ])
      await make(farm, 'budgets', { category, month, amount: 50 });

    expect(await admin.report('pnl', '2025-03-01', '2025-03-31')).toEqual({
      rows: [
        { category: 'Boxes', amount: 3000, budget: 0 },
        { category: 'Fuel', amount: 0.3, budget: 50 },
        { category: 'Water', amount: 0, budget: 50 },
      ],
      totals: { revenue: 2826.07, expenses: 3000.3, profit: -174.23 },
    });
    const sales = await admin.report('sales', '2025-03-01', '2025-03-31');
    expect(cells(sales)).toEqual([
      ['Harbour Flowers', 'EUR', 2, 20, 20.1, 0.1, 20, 2816.02],
      ['Harbour Flowers', 'KES', 1, 10, 10.05, 0, 10.05, 10.05],
    ]);
    expect(sales.totals).toEqual({ invoices: 3, stems: 30, revenue: 2826.07 });
  });

  test('Given moves before, in and after a range, then the inventory leads from its opening to its closing', async () => {
    const on = (day) => `2025-${day}T09:00:00Z`;
    const order = await make(farm, 'purchase-orders', {}, ['send']);
    const [{ id, item_id }] = order.lines;
    const move = (kind, qty, day) => admin.create('stock-moves', { item_id, kind, qty, reason: 'Use', at: on(day) });
    await move('adjust', 5, '02-28');
    await admin.act('purchase-orders', order, 'receive', { lines: [{ id, qty: 10 }], updated_at: on('03-01') });
    await move('issue', -0.1, '03-02');
    await move('adjust', -0.2, '03-31');
    const spray = await admin.create('applications', {
      type: 'fertigation',
      block_ids: [farm.block.id],
      water_l: 1000,
      lines: [{ item_id, dose_per_l: 2 }],
    });
    await admin.act('applications', spray, 'record', { operator: 'A', applied_at: on('03-05') });
    await move('issue', -7, '04-01');

    expect((await admin.report('inventory', '2025-03-01', '2025-03-31')).rows).toMatchObject([
      { unit: 'L', opening: 5, received: 10, issued: -0.1, applied: -2, adjusted: -0.2, closing: 12.7 },
    ]);
  });
});

describe('Export', () => {
  test('Given odd variety names, when the CSV is read, then each is intact text and no formula', async () => {
    const plain = ['Rosé, "Mũthoni"', '<b>Dawn</b>', 'Two\nlines'];
    const risky = ['=1+1', '+254', '-A1', '@SUM(A1)', '007', '1-2'];
    const session = await farm.openSession();
    for (const name of [...plain, ...risky])
      await farm.count(session, 1200, { variety_id: (await make(farm, 'varieties', { name })).id });

    const { text, headers } = await csvOf('grading', today());
    expect([text[0], headers['content-type']]).toEqual(['\ufeff', 'text/csv; charset=utf-8']);
    expect(headers['content-disposition']).toMatch(/^attachment; filename="?grading-[\w-]+\.csv"?$/);
    const rows = parse(text, {
      bom: true,
      columns: true,
      cast: (value, { quoting }) => (quoting ? value : Number(value)),
    });
    expect(rows.map(({ variety }) => variety).sort()).toEqual([...plain, ...risky.map((name) => `\t${name}`)].sort());
    expect(rows[0]).toMatchObject({ date: today(), graded: 1200, grade_out_pct: 100 });
  });

  test('Given a day with something in every report and one with nothing, then each CSV has the rows of its JSON', async () => {
    const application = await make(farm, 'applications');
    await admin.update('items', { id: application.lines[0].item_id }, { phi_days: 1, active_ingredient: null });
    await admin.act('applications', application, 'record', { operator: 'A' });
    await farm.reject(await farm.openSession(), 5);
    for (const name of ['harvests', 'invoices', 'expenses']) await make(farm, name);

    for (const [name, { columns }] of Object.entries(REPORTS)) {
      expect((await admin.report(name, today())).rows).not.toEqual([]);
      for (const day of [today(), '2001-01-01']) {
        const { rows } = await admin.report(name, day);
        expect(parse((await csvOf(name, day)).text, { bom: true })).toEqual([
          columns,
          ...rows.map((row) => columns.map((column) => String(row[column] ?? ''))),
        ]);
      }
    }
  });
});
