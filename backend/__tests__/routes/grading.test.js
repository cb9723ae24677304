import { randomUUID } from 'node:crypto';
import { v5 as uuidV5 } from 'uuid';
import { daysAgo, today } from '../support/client.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { outcome } from '../support/outcome.js';
import { attempt, make } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
beforeEach(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const close = (session) => admin.act('grading-sessions', session, 'close');

describe('Sessions', () => {
  test('Given a farm and a day, when a session is opened, then its id is derived and any other is refused', async () => {
    const open = (more) => admin.post('/grading-sessions', { farm_id: farm.farm.id, ...more });
    const id = uuidV5(`${today()}/1`, farm.farm.id);

    expect(await outcome(open({ id: randomUUID() }))).toBe('422 id');
    expect(await open()).toMatchObject({
      status: 201,
      body: { id, batch: 1, status: 'open', grade_out_pct: 0, reject_pct: 0, closed_stems: [] },
    });
    expect(await open()).toMatchObject({ status: 200, body: { id } });
    expect(await outcome(open({ batch: 2, id: uuidV5(`${today()}/2`, farm.farm.id).toUpperCase() }))).toBe('201');
  });

  test('Given 900 graded, some off colour, and 100 rejected, when it is closed, then it shows 90% and enters stock', async () => {
    const session = await farm.openSession();
    await Promise.all([
      farm.count(session, 600),
      farm.count(session, 300, { colour_ok: false }),
      farm.reject(session, 100),
    ]);
    expect(await admin.list('/graded-stock')).toEqual([]);

    expect(await close(session)).toMatchObject({
      graded: 900,
      rejected: 100,
      grade_out_pct: 90,
      reject_pct: 10,
      closed_stems: [{ ...farm.cell, stems: 900 }],
    });
    expect(await admin.list('/graded-stock')).toMatchObject([
      { ...farm.cell, on_hand: 900, allocated: 0, available: 900, short: 0, by_age: [{ date: today(), stems: 900 }] },
    ]);
    expect(await outcome(admin.post(`/grading-sessions/${session.id}/close`))).toBe('409 wrong_status');
  });

  test.each(['grade-counts', 'reject-counts'])(
    'Given a closed session, when %s are added, changed, moved in or out or deleted, then each is refused',
    async (name) => {
      const [locked, free] = [await make(farm, name), await make(farm, name)];
      await close({ id: locked.session_id });

      const answers = await Promise.all([
        outcome(attempt(farm, name, { session_id: locked.session_id })),
        outcome(admin.patch(`/${name}/${locked.id}`, { stems: 1 })),
        outcome(admin.patch(`/${name}/${locked.id}`, { session_id: free.session_id })),
        outcome(admin.patch(`/${name}/${free.id}`, { session_id: locked.session_id })),
        outcome(admin.delete(`/${name}/${locked.id}`)),
      ]);
      expect(answers).toEqual(Array(5).fill('409 session_closed'));
    },
  );
});

test.each([
  ['varieties', 'variety_id'],
  ['grades', 'grade_id'],
])(
  'Given %s counted by mistake, when the session is corrected and closed, then they can be deleted',
  async (name, key) => {
    const [session, mistake] = [await farm.openSession(), await make(farm, name)];
    const count = await farm.count(session, 50, { [key]: mistake.id });
    await close(session);
    await admin.act('grading-sessions', session, 'reopen');
    await admin.update('grade-counts', count, farm.cell);
    expect(await outcome(admin.delete(`/${name}/${mistake.id}`))).toBe('409 in_use');

    await close(session);
    await admin.remove(name, mistake);
    expect(await admin.list('/graded-stock')).toMatchObject([{ ...farm.cell, on_hand: 50 }]);
  },
);

describe('Adjustments', () => {
  test('Given 100 on hand, when it is adjusted, then sign, reason and stock are checked', async () => {
    await farm.grade(100);

    for (const [more, expected] of [
      [{ kind: 'discard', stems: 5 }, '422 stems'],
      [{ stems: 0 }, '422 stems'],
      [{ reason: ' ' }, '422 reason'],
      [{ kind: 'sale' }, '422 kind'],
      [{ stems: -101 }, '409 insufficient_stock'],
      [{ stems: -100 }, '201'],
    ])
      expect(await outcome(attempt(farm, 'graded-adjustments', more))).toBe(expected);
  });

  test('Given allocated stems, when they are discarded and shipped anyway, then stock is negative until corrected', async () => {
    await farm.grade(100);
    const order = await farm.order(100, ['confirm', 'pack']);
    await make(farm, 'graded-adjustments', { kind: 'discard', stems: -30 });
    expect(await farm.stock()).toMatchObject({ on_hand: 70, available: 0, short: 30 });

    await admin.act('orders', order, 'ship');
    expect(await farm.stock()).toMatchObject({ on_hand: -30, allocated: 0, short: 30, by_age: [] });
    await make(farm, 'graded-adjustments', { stems: 40, date: daysAgo(1) });
    expect(await farm.stock()).toMatchObject({ on_hand: 10, short: 0, by_age: [{ date: today(), stems: 10 }] });
  });

  test('Given two farms, when each closes a session, then one order can take the stems of both', async () => {
    const elsewhere = await make(farm, 'grading-sessions', { farm_id: (await make(farm, 'farms')).id });
    await farm.count(elsewhere, 40);
    await Promise.all([close(elsewhere), farm.grade(60)]);

    await farm.order(100, TO_SHIPPED);
    expect((await farm.stock()).on_hand).toBe(0);
  });
});
