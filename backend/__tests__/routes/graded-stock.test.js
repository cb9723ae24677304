import { daysAgo, today } from '../support/client.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
beforeEach(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const confirm = (order) => admin.post(`/orders/${order.id}/confirm`);
const adjust = (kind, stems, more) =>
  admin.post('/graded-adjustments', { ...farm.cell, kind, stems, reason: 'Count', ...more });

describe('Allocation', () => {
  test('Given 500 available, when an order has two lines of 300, then it is refused, short by 100', async () => {
    await farm.grade(500);
    const { status, body } = await confirm(await farm.order([300, 300]));

    expect([status, body.code]).toEqual([409, 'insufficient_stock']);
    expect(body.shortfalls).toEqual([{ ...farm.cell, requested: 600, available: 500, short: 100 }]);
    expect(await farm.stock()).toMatchObject({ available: 500, allocated: 0 });
  });

  test('Given 500 available, when two orders of 400 are confirmed at once, then one is short by 300', async () => {
    await farm.grade(500);
    const answers = await Promise.all([await farm.order(400), await farm.order(400)].map(confirm));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(answers.find(({ status }) => status === 409).body.shortfalls[0].short).toBe(300);
  });

  test('Given a confirmed order, when a line is raised, then its own allocation counts as available to it', async () => {
    await farm.grade(500);
    const order = await farm.order(400, ['confirm']);
    const withStems = (stems) => admin.patch(`/orders/${order.id}`, { lines: [{ ...order.lines[0], stems }] });

    expect((await withStems(501)).body.shortfalls).toEqual([
      { ...farm.cell, requested: 501, available: 500, short: 1 },
    ]);
    expect((await withStems(500)).status).toBe(200);
  });
});

describe('Recount', () => {
  test('Given 900 closed and 800 confirmed, when it is reopened and closed at 600, then stock is 200 short', async () => {
    const { session, count } = await farm.grade(900);
    const order = await farm.order(800, ['confirm']);
    await admin.act('grading-sessions', session, 'reopen');
    await admin.update('grade-counts', count, { stems: 600 });
    expect(await farm.stock()).toMatchObject({ on_hand: 900, available: 100 });

    await admin.act('grading-sessions', session, 'close');
    expect(await farm.stock()).toMatchObject({ on_hand: 600, allocated: 800, available: 0, short: 200 });

    await admin.update('orders', order, { lines: [{ ...order.lines[0], stems: 700 }] });
    expect(await farm.stock()).toMatchObject({ short: 100 });
  });
});

describe('Perishing', () => {
  test('Given three days of grading, when stems are shipped, discarded and shipped short, then the newest are left', async () => {
    for (const [days, stems] of [
      [2, 4000],
      [1, 3600],
      [0, 4400],
    ])
      await farm.grade(stems, daysAgo(days));
    await farm.order(1000, TO_SHIPPED);
    await adjust('discard', -400);
    const order = await farm.order(2000, ['confirm', 'pack']);
    await admin.update('orders', order, { lines: [{ ...order.lines[0], stems: 1800 }] });

    expect(await admin.act('orders', order, 'ship', { awb: '706-1234' })).toMatchObject({
      total: 18000,
      awb: '706-1234',
    });
    const stock = await farm.stock();
    expect(stock.on_hand).toBe(8800);
    expect(stock.by_age).toEqual([
      { date: today(), stems: 4400 },
      { date: daysAgo(1), stems: 3600 },
      { date: daysAgo(2), stems: 800 },
    ]);
    const movements = await admin.list(`/graded-stock/${stock.id}/movements`);
    expect(movements.map(({ stems }) => stems).sort((a, b) => a - b)).toEqual([-1800, -1000, -400, 3600, 4000, 4400]);
  });

  test('Given stock of more days than one look back covers, when more is graded, then every day has its age', async () => {
    for (let days = 11; days >= 0; days--) await adjust('correction', 10, { date: daysAgo(days) });

    expect((await farm.stock()).by_age).toHaveLength(12);
  });

  test('Given 100 on hand, when 101 are discarded, then it is refused', async () => {
    await farm.grade(100);

    expect((await adjust('discard', -101)).body).toMatchObject({
      code: 'insufficient_stock',
      shortfalls: [{ short: 1 }],
    });
  });
});

describe('Hidden loss', () => {
  test('Given 10,000 cut, when 8,100 are graded and 900 rejected, then grade-out is 90% with 1,000 ungraded', async () => {
    await admin.create('harvests', { planting_id: farm.planting.id, stems: 10_000 });
    const session = await farm.openSession();
    await farm.count(session, 8100);
    await farm.reject(session, 900);

    expect((await admin.report('grading', today())).totals).toEqual({
      harvested: 10_000,
      graded: 8100,
      rejected: 900,
      grade_out_pct: 90,
      reject_pct: 10,
      ungraded: 1000,
    });
  });
});
