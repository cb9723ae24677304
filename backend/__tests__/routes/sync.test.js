import { randomUUID } from 'node:crypto';
import { sessionId } from '../../../valueobjects/index.js';
import { daysAgo, today } from '../support/client.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { byId, followerOf, queued } from '../support/follower.js';
import { idsOf, minutesAgo, outcome, outcomesOf } from '../support/outcome.js';
import { make, stockedItem } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
beforeEach(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const push = async (...writes) => outcomesOf(await admin.sync({ writes, limit: 1 }));
const harvest = (stems, id = randomUUID()) =>
  queued('harvests', 'create', id, { planting_id: farm.planting.id, stems });
const count = (session_id, stems) =>
  queued('grade-counts', 'create', randomUUID(), { session_id, ...farm.cell, stems });
const close = ({ id }) => queued('grading-sessions', 'close', id);
function opening(batch = 1) {
  const session = { farm_id: farm.farm.id, date: today(), batch };
  return queued('grading-sessions', 'create', sessionId(session), session);
}

describe('Sending', () => {
  test("Given a day's work in one queue, when it is sent, then it is applied in order and comes back with its figures", async () => {
    const [open, id] = [opening(), randomUUID()];
    const lines = [{ ...farm.cell, stems: 300, price: 1 }];
    const writes = [
      ...[open, count(open.body.id, 500), close(open.body)],
      queued('orders', 'create', id, { customer_id: farm.customer.id, ship_date: today(), lines }),
      queued('orders', 'confirm', id),
    ];
    const { cursor } = await admin.sync({});

    expect(await admin.sync({ cursor, writes })).toMatchObject({
      results: writes.map(({ write_id }, index) => ({ write_id, status: [201, 201, 200, 201, 200][index] })),
      changes: { 'graded-stock': [{ on_hand: 500, available: 200 }], orders: [{ id, status: 'confirmed' }] },
      cursor: expect.any(String),
      more: false,
      reset: false,
      server_time: expect.stringMatching(/Z$/),
    });
  });

  test('Blocked queue: given a refused harvest and 30 good ones, when they are sent, then the 30 arrive', async () => {
    const good = Array.from({ length: 30 }, () => harvest(10));

    expect(await push(harvest(0), ...good)).toEqual(['422 stems', ...good.map(() => '201')]);
    expect((await admin.report('grading', today())).totals.harvested).toBe(300);
  });

  test('Given a refused write, when later ones touch its record or close its session, then only those are held', async () => {
    const [first, second, third] = [1, 2, 3].map(opening);
    const [id, stored] = [randomUUID(), count(second.body.id, 5)];
    const held = '409 earlier_write_refused';
    await push(first, second, third, stored);

    expect(
      await push(harvest(0, id), queued('harvests', 'update', id.toUpperCase(), { stems: 1 }), harvest(1)),
    ).toEqual(['422 stems', held, '201']);
    expect(
      await push(
        count(first.body.id, 0),
        count(first.body.id, 1),
        queued('grade-counts', 'update', stored.body.id, { stems: -1 }),
        ...[first, second, third].map(({ body }) => close(body)),
      ),
    ).toEqual(['422 stems', '201', '422 stems', held, held, '200']);
    expect(await push(close(first.body))).toEqual(['200']);
  });

  test('Given a write that is refused after it began to change things, when it is synced, then it leaves no trace', async () => {
    const [plenty, scarce] = [await stockedItem(farm, 10), await stockedItem(farm, 0.001)];
    const spray = await make(farm, 'applications', {
      lines: [plenty, scarce].map(({ id }) => ({ item_id: id, dose_per_l: 1 })),
    });
    const order = await farm.order(5);
    const { cursor } = await admin.sync({});
    const writes = [
      queued('applications', 'record', spray.id, { operator: 'A' }),
      queued('orders', 'confirm', order.id),
      queued('users', 'delete', admin.user.id),
      harvest(1),
    ];

    const answer = await admin.sync({ cursor, writes });
    expect(outcomesOf(answer)).toEqual(['409 insufficient_stock', '409 insufficient_stock', '409 last_admin', '201']);
    expect(Object.keys(answer.changes)).toEqual(['harvests']);
  });

  test('Given entries that are no writes, when they are synced, then each is refused alone', async () => {
    const { id } = await farm.order(5);

    expect(
      await push(
        null,
        { method: 'GET', path: '/harvests' },
        { method: 'POST', path: '/sync' },
        { ...harvest(1), write_id: 'first' },
        { ...harvest(1), body: [] },
        { ...queued('orders', 'cancel', id), body: null },
      ),
    ).toEqual(['404 not_found', '405 not_allowed', '404 not_found', '422 write_id', '422 body', '200']);
    expect(await outcome(admin.post('/sync', { limit: 5001, writes: {} }))).toBe('422 limit writes');
  });

  test('Two tablets: given both open the session offline, when they send 400 and 250, then there is one of 650', async () => {
    const queues = [400, 250].map((stems) => [opening(), count(opening().body.id, stems)]);

    expect((await Promise.all(queues.map((writes) => push(...writes)))).flat().sort()).toEqual([
      '200',
      '201',
      '201',
      '201',
    ]);
    expect(await admin.list('/grading-sessions')).toMatchObject([{ graded: 650 }]);
  });

  test('Late entries: given a closed session, when 30 counts come for it, then all are refused and fit the next batch', async () => {
    const { session } = await farm.grade(100);
    const late = Array.from({ length: 30 }, () => count(session.id, 10));
    expect(await push(...late)).toEqual(late.map(() => '409 session_closed'));

    const next = opening(2);
    await push(next, ...late.map((write) => ({ ...write, body: { ...write.body, session_id: next.body.id } })));
    expect((await admin.read(`/grading-sessions/${next.body.id}`)).graded).toBe(300);
  });
});

describe('The working set', () => {
  const old = { updated_at: minutesAgo(40 * 24 * 60) };
  const oldDay = { ...old, date: daysAgo(40) };
  const seenDaysAgo = (days, more) =>
    make(farm, 'scout-observations', { observed_at: minutesAgo(days * 24 * 60), ...more });
  async function finished(name, record, actions, body) {
    for (const action of actions) await admin.act(name, record, action, { ...old, ...body });
    return record;
  }

  test('Given old and new, finished and unfinished records, when a tablet starts, then it gets what it works with', async () => {
    const [open, closed] = [await farm.openSession(daysAgo(40)), await farm.grade(900, daysAgo(41))];
    const oldInvoice = async () => {
      const order = await finished('orders', await farm.order(10, [], old), [...TO_SHIPPED, 'deliver']);
      return admin.create('invoices', { order_id: order.id, ...old });
    };
    const [owing, paid] = [await oldInvoice(), await oldInvoice()];
    const pay = ({ id }, amount) => admin.create('payments', { invoice_id: id, amount, ...oldDay });
    const oldSpray = async (phi_days) => {
      const lines = [{ item_id: (await stockedItem(farm, 5, { phi_days })).id, dose_per_l: 1 }];
      return finished('applications', await make(farm, 'applications', { lines }), ['record'], { operator: 'A' });
    };
    // Each resource's records that belong in the set, and then those that do not.
    const expected = {
      plantings: [[farm.planting], [await make(farm, 'plantings', { stage: 'uprooted' })]],
      harvests: [
        [await make(farm, 'harvests', { date: daysAgo(2) })],
        [await make(farm, 'harvests', { date: daysAgo(4) })],
      ],
      'grading-sessions': [[open], [closed.session]],
      'grade-counts': [[await farm.count(open, 5)], [closed.count]],
      'reject-counts': [[await farm.reject(open, 5)], []],
      'graded-stock': [[await farm.stock()], []],
      orders: [[await farm.order(5, ['confirm'], { ...old, ship_date: daysAgo(40) })], [{ id: paid.order_id }]],
      invoices: [[owing], [paid]],
      payments: [[await pay(owing, 1)], [await pay(paid, 100)]],
      'scout-observations': [
        [await seenDaysAgo(50), await seenDaysAgo(30, { severity: 0 })],
        [await seenDaysAgo(40, { severity: 1 })],
      ],
      applications: [
        [await oldSpray(60), await make(farm, 'applications', { planned_on: daysAgo(40) })],
        [await oldSpray(3)],
      ],
      'purchase-orders': [
        [await finished('purchase-orders', await make(farm, 'purchase-orders', old), ['send'])],
        [await finished('purchase-orders', await make(farm, 'purchase-orders', old), ['cancel'])],
      ],
      expenses: [[await make(farm, 'expenses')], [await make(farm, 'expenses', oldDay)]],
      'weather-readings': [[], [await make(farm, 'weather-readings')]],
      grades: [farm.grades, []],
    };

    const { changes, more, reset } = await admin.sync({ cursor: null });
    expect([more, reset]).toEqual([false, false]);
    for (const [name, [kept]] of Object.entries(expected))
      expect([name, idsOf(changes[name])]).toEqual([name, idsOf(kept)]);
    expect(changes.invoices[0].status).toBe('overdue');
  });

  test('Given any small page size, when the set is fetched, then each record comes once and no page is larger', async () => {
    for (const name of ['grade-counts', 'grade-counts', 'reject-counts', 'payments', 'harvests', 'harvests'])
      await make(farm, name);
    const flat = (pages) => pages.map(({ changes }) => Object.values(changes).flat());
    const whole = idsOf(flat(await followerOf(admin).pull()).flat());

    for (const limit of [1, 2, 3, 4, 5, 6, 7]) {
      const pages = flat(await followerOf(admin, limit).pull());
      expect(idsOf(pages.flat())).toEqual(whole);
      expect(Math.max(...pages.map(({ length }) => length))).toBe(limit);
    }
  });
});

describe('Changes', () => {
  test('Given writers at work, when tablets page through the set and the changes, then they end equal to the server', async () => {
    const tablets = [2, 7, 5000].map((limit) => followerOf(admin, limit));
    let writing = true;
    const following = tablets.map(async (tablet) => {
      while (writing) await tablet.pullPage();
      await tablet.pull();
    });
    const session = await farm.openSession();
    const write = async () => {
      for (let turn = 1; turn <= 8; turn++) {
        const record = await make(farm, 'harvests');
        await farm.count(session, turn);
        await (turn % 2 ? admin.remove('harvests', record) : admin.update('harvests', record, { date: daysAgo(1) }));
      }
    };
    await Promise.all([write(), write(), write(), write()]);
    writing = false;
    await Promise.all(following);

    for (const name of ['harvests', 'grade-counts', 'grading-sessions']) {
      const stored = byId(await admin.list(`/${name}`));
      for (const tablet of tablets) expect(tablet.tables[name]).toEqual(stored);
    }
  });

  test('Given an old session that a tablet never had, when it is reopened, then it arrives with its rows', async () => {
    const session = await farm.openSession(daysAgo(30));
    const rows = [await farm.count(session, 90), await farm.reject(session, 10)];
    await admin.act('grading-sessions', session, 'close');
    const tablet = followerOf(admin, 2);
    await tablet.pull();
    expect(tablet.rows('grade-counts')).toEqual([]);

    await admin.act('grading-sessions', session, 'reopen');
    await tablet.pull();
    expect([...tablet.rows('grade-counts'), ...tablet.rows('reject-counts')]).toEqual(rows);
    expect(await tablet.pull()).toMatchObject([{ changes: {}, more: false }]);
  });

  test('Given a changed role, when the tablet syncs, then its writes are judged and it starts again with what it now reads', async () => {
    await make(farm, 'expenses');
    const member = await admin.invite('finance');
    const { cursor, changes } = await member.sync({});
    expect(changes.expenses).toHaveLength(1);
    await admin.update('users', member.user, { role: 'production' });

    const answer = await member.sync({ cursor, writes: [harvest(5)] });
    expect(answer).toMatchObject({ reset: true, results: [{ status: 201 }], changes: { harvests: [{}], farms: [{}] } });
    expect(answer.changes.expenses).toBeUndefined();
  });

  test("Given a cursor that is garbage or another company's, when it is sent, then the set starts again", async () => {
    const { cursor: foreign } = await (await createFarm(server.url)).admin.sync({});

    for (const cursor of ['garbage', 'e30', foreign])
      expect(await admin.sync({ cursor })).toMatchObject({ reset: true, changes: { farms: [{ id: farm.farm.id }] } });
  });
});
