import { daysAgo } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { outcome } from '../support/outcome.js';
import { attempt, make } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const MARCH = { period_start: '2025-03-01', period_end: '2025-03-31' };

const server = serverForFile();
let farm;
let admin;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const worked = ({ id }, days = 20, deductions = 1000) => ({ employee_id: id, days, deductions });
const runFor = (lines, more) => attempt(farm, 'pay-runs', { ...MARCH, lines, ...more });

describe('Payroll', () => {
  test('Given a draft for March, when a second is made and the first is paid twice, then there is one expense', async () => {
    const lines = [worked(await make(farm, 'employees'))];
    const { body: run } = await runFor(lines);
    const pay = () => outcome(admin.post(`/pay-runs/${run.id}/pay`, { date: '2025-04-02' }));
    expect(run).toMatchObject({ status: 'draft', lines: [{ gross: 10_000, net: 9000 }] });
    expect(await outcome(runFor(lines))).toBe('409 duplicate');
    expect(await pay()).toBe('409 wrong_status');

    await admin.act('pay-runs', run, 'approve');
    expect((await Promise.all([pay(), pay()])).sort()).toEqual(['200', '409 wrong_status']);
    expect(await admin.list('/expenses?to=2025-04-02')).toMatchObject([
      { category: 'Payroll', amount: 9000, date: '2025-04-02', farm_id: farm.farm.id },
    ]);
  });

  test('Given a paid run, when it or its expense is edited or deleted, then both are locked', async () => {
    const run = await make(farm, 'pay-runs', {}, ['approve', 'pay']);
    const expense = (await admin.list('/expenses')).find(({ pay_run_id }) => pay_run_id === run.id);

    for (const path of [`/pay-runs/${run.id}`, `/expenses/${expense.id}`]) {
      expect(await outcome(admin.patch(path, { amount: 1, working_days: 1 }))).toBe('409 wrong_status');
      expect(await outcome(admin.delete(path))).toBe('409 wrong_status');
    }
  });

  test("Given a run for March, when April's starts a day early or is moved there, then it overlaps", async () => {
    const lines = [worked(await make(farm, 'employees'))];
    const april = { period_start: '2025-04-01', period_end: '2025-04-30' };
    await runFor(lines);

    expect(await outcome(runFor(lines, { ...april, period_start: '2025-03-31' }))).toBe('409 duplicate');
    const { body } = await runFor(lines, april);
    expect(await outcome(admin.patch(`/pay-runs/${body.id}`, { period_start: '2025-03-31' }))).toBe('409 duplicate');
  });

  test('Given 20,000 a month and 26 working days, when the rate rises, then the line keeps the rate it had', async () => {
    const employee = await make(farm, 'employees', { rate_type: 'monthly', rate: 20_000 });
    const { body: run } = await runFor([worked(employee, 25, 0.5)]);
    expect(run.lines).toMatchObject([{ gross: 19_230.77, net: 19_230.27 }]);

    await admin.update('employees', employee, { rate: 30_000 });
    expect((await admin.update('pay-runs', run, { lines: [worked(employee, 13, 0)] })).total).toBe(10_000);
  });

  test.each([
    ['deductions equal to gross', (one) => [[worked(one, 2, 2000)]], '201'],
    ['deductions above gross', (one) => [[worked(one, 2, 2000.01)]], '422 lines.0.deductions'],
    ['more days than March has', (one) => [[worked(one, 32)]], '422 lines.0.days'],
    ['one worker twice', (one) => [[worked(one), worked(one)]], '422 lines.1.employee_id'],
    ['no working days', (one) => [[worked(one)], { working_days: null }], '422 working_days'],
    ['an end before the start', (one) => [[worked(one)], { period_end: '2025-02-28' }], '422 period_end'],
  ])('Given %s, when a run is made, then it is judged', async (_what, given, expected) => {
    const employee = await make(farm, 'employees', { rate_type: 'monthly', rate: 26_000 });

    expect(await outcome(runFor(...given(employee)))).toBe(expected);
  });
});

describe('Expenses and budgets', () => {
  test('Given a purchase order, when it is paid, then the expense takes its supplier and refuses another', async () => {
    const order = await make(farm, 'purchase-orders');
    const supplier_id = (await make(farm, 'suppliers')).id;

    expect((await make(farm, 'expenses', { po_id: order.id })).supplier_id).toBe(order.supplier_id);
    expect(await outcome(attempt(farm, 'expenses', { po_id: order.id, supplier_id }))).toBe('422 supplier_id');
  });

  test("Given next year's budget, when its category and month come again, then it is a duplicate", async () => {
    const month = daysAgo(-365).slice(0, 7);

    expect((await make(farm, 'budgets', { category: 'Fuel', month })).month).toBe(`${month}-01`);
    expect(await outcome(attempt(farm, 'budgets', { category: 'FUEL', month: `${month}-15` }))).toBe('409 duplicate');
  });
});
