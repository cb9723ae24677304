import { randomUUID } from 'node:crypto';
import { daysAgo, today } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { followerOf, queued } from '../support/follower.js';
import { minutesAgo, outcome, outcomesOf } from '../support/outcome.js';
import { attempt, EVERY_WRITE, make, sampleWrite, send } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const DAY = 24 * 60;

const server = serverForFile();
let farm;
let admin;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

describe('Replay', () => {
  let tablet;
  beforeAll(() => {
    tablet = followerOf(admin);
  });

  test.each(EVERY_WRITE)(
    'Given %s, when a %s is sent again, as a call or in a sync, then nothing changes',
    async (name, verb) => {
      const write = await sampleWrite(farm, name, verb);
      const write_id = randomUUID();
      const [first, second] = await Promise.all([1, 2].map(() => send(admin, write, { write_id })));
      expect([first.status, second.status].sort()).toEqual([200, verb === 'create' ? 201 : 200]);
      expect(second.body.id).toBe(first.body.id);
      await tablet.pull();

      const again = [{ ...write, write_id }];
      if (verb === 'create') again.push(queued(name, verb, first.body.id, write.body));
      const answer = await admin.sync({ cursor: tablet.cursor, writes: again });
      expect([outcomesOf(answer), answer.changes]).toEqual([again.map(() => '200'), {}]);
    },
  );

  test('Given a harvest of 420 whose answer is lost, when it is corrected to 240 and resent, then there is one of 240', async () => {
    const [id, planting] = [randomUUID(), await make(farm, 'plantings')];
    const create = queued('harvests', 'create', id, { planting_id: planting.id, stems: 420 });
    await admin.sync({ writes: [create], limit: 1 });

    const writes = [create, queued('harvests', 'update', id, { stems: 240 }), create];
    expect(outcomesOf(await admin.sync({ writes, limit: 1 }))).toEqual(['200', '200', '200']);
    expect(await admin.list(`/harvests?planting_id=${planting.id}`)).toMatchObject([{ stems: 240 }]);
  });

  test('Given counts and a close, when they are resent after the close and after a reopen, then nothing changes', async () => {
    const session = await make(farm, 'grading-sessions');
    const writes = [
      ...[300, 200, 100].map((stems) =>
        queued('grade-counts', 'create', randomUUID(), { session_id: session.id, ...farm.cell, stems }),
      ),
      queued('grading-sessions', 'close', session.id),
    ];
    const resend = async () => {
      expect(outcomesOf(await admin.sync({ writes, limit: 1 }))).toEqual(['200', '200', '200', '200']);
      return admin.read(`/grading-sessions/${session.id}`);
    };
    await admin.sync({ writes, limit: 1 });

    expect(await resend()).toMatchObject({ status: 'closed', graded: 600 });
    await admin.act('grading-sessions', session, 'reopen');
    expect(await resend()).toMatchObject({ status: 'open', graded: 600 });
  });

  test('Given a deleted record, when its create and its edit are resent, then it stays deleted', async () => {
    const edit = { write_id: randomUUID(), stems: 7 };
    const harvest = await make(farm, 'harvests');
    await admin.update('harvests', harvest, edit);
    await admin.remove('harvests', harvest);

    const gone = { status: 200, body: { id: harvest.id, deleted: true } };
    expect(await attempt(farm, 'harvests', { id: harvest.id })).toMatchObject(gone);
    expect(await admin.patch(`/harvests/${harvest.id}`, edit)).toMatchObject(gone);
    expect(await outcome(admin.get(`/harvests/${harvest.id}`))).toBe('404 not_found');
  });

  test('Given an applied write, when its author has lost the role and resends it, then it is still answered as applied', async () => {
    const member = await admin.invite('production');
    const body = { write_id: randomUUID(), planting_id: farm.planting.id, stems: 5 };
    await member.create('harvests', body);
    await admin.update('users', member.user, { role: 'scout' });

    expect(await outcome(member.post('/harvests', body))).toBe('200');
  });

  test('Given a refused write, when its cause is gone and it is resent, then it is applied', async () => {
    const cell = { ...farm.cell, variety_id: (await make(farm, 'varieties')).id };
    const order = await make(farm, 'orders', { lines: [{ ...cell, stems: 100, price: 1 }] });
    const body = { write_id: randomUUID() };
    expect(await outcome(admin.post(`/orders/${order.id}/confirm`, body))).toBe('409 insufficient_stock');

    await make(farm, 'graded-adjustments', cell);
    expect((await admin.act('orders', order, 'confirm', body)).status).toBe('confirmed');
  });
});

describe('Newer wins', () => {
  const CAN_BE_STALE = ['update', 'delete', 'close', 'reopen', 'release', 'cancel', 'void'];
  const STOCK_AND_ORDERS = ['orders', 'grading-sessions', 'items', 'purchase-orders', 'applications'];
  const writesThat = (canBeStale) =>
    EVERY_WRITE.filter(([, verb]) => verb !== 'create' && CAN_BE_STALE.includes(verb) === canBeStale);

  test.each(writesThat(true))(
    'Given %s, when an older %s arrives, then it is stale unless it saw this version',
    async (name, verb) => {
      const write = await sampleWrite(farm, name, verb);
      const updated_at = minutesAgo(60);

      expect(await send(admin, write, { updated_at, seen_at: minutesAgo(90) })).toMatchObject({
        status: 409,
        body: { code: 'stale', current: write.record, notice: STOCK_AND_ORDERS.includes(name) },
      });
      expect(await outcome(send(admin, write, { updated_at, seen_at: write.record.updated_at }))).toBe('200');
    },
  );

  test.each(writesThat(false))(
    'Given %s, when an older %s arrives, then it is taken and time does not go back',
    async (name, verb) => {
      const write = await sampleWrite(farm, name, verb);
      const { status, body } = await send(admin, write, { updated_at: minutesAgo(60) });

      expect([status, body.updated_at > write.record.updated_at]).toEqual([200, true]);
    },
  );

  test('Given an order and a harvest that changed unseen, when newer edits arrive, then only the order warns', async () => {
    const edit = async (name) => {
      const { id, updated_at: seen_at } = await make(farm, name, { updated_at: minutesAgo(30) });
      const at = (minutes) => outcome(admin.patch(`/${name}/${id}`, { seen_at, updated_at: minutesAgo(minutes) }));
      return [await at(20), await at(10), await at(15)];
    };

    expect(await edit('orders')).toEqual(['200', '200 overwrote', '409 stale']);
    expect(await edit('harvests')).toEqual(['200', '200', '409 stale']);
  });

  test.each([
    ['items', 'stock-moves', 'item_id', { stock: 4.35 }],
    ['invoices', 'payments', 'invoice_id', { paid: 100.07 }],
    ['grading-sessions', 'grade-counts', 'session_id', { graded: 120 }],
  ])('Given one of the %s, when %s move its figures, then its updated_at stays', async (name, child, key, figures) => {
    const { id, updated_at } = await make(farm, name, { updated_at: minutesAgo(30) });
    await make(farm, child, { [key]: id });

    expect(await admin.read(`/${name}/${id}`)).toMatchObject({ ...figures, updated_at });
  });

  test.each([
    'harvests',
    'grading-sessions',
    'graded-adjustments',
    'payments',
    'expenses',
    'scout-observations',
    'stock-moves',
  ])('Given %s made three days ago without a date, when they arrive, then they have that day', async (name) => {
    expect((await make(farm, name, { date: undefined, updated_at: minutesAgo(3 * DAY) })).date).toBe(daysAgo(3));
  });
});

describe('Clock', () => {
  test('Given a tablet a year fast, when it edits an order and harvests, then a correction stands and it is dated today', async () => {
    const updated_at = minutesAgo(-365 * DAY);
    const order = await admin.update('orders', await farm.order(100), { carrier: 'Fast', updated_at });
    const harvest = await make(farm, 'harvests', { date: undefined, updated_at });

    expect(harvest.date).toBe(today());
    expect((await admin.update('orders', order, { carrier: 'Right', updated_at: minutesAgo(0) })).carrier).toBe(
      'Right',
    );
  });
});
