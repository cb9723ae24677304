import { daysAgo } from '../../../backend/__tests__/support/client.js';
import { serverForFile } from '../../../backend/__tests__/support/server.js';
import { discard, fix, moveToOpenBatch, retry, setAside } from '../../offline/attention.js';
import { adoptQueue, leftQueues } from '../../offline/left-queues.js';
import { credentialsOf, farmWithTablets, stemsOf } from './support/farm.js';
import { LINKS } from './support/tablet.js';

const server = serverForFile();
let farm;
let tablet;
beforeEach(async () => (farm = await farmWithTablets(server.url)));

const refusedIds = () => tablet.refused.map(({ id }) => id);
const orderOnServer = ({ id }) => farm.admin.read(`/orders/${id}`);
const create = (resource, input) => ({ resource, action: 'create', input });

describe('an open form', () => {
  test('Given stock sold elsewhere, when a confirmation is saved, then the form gets the shortfall and nothing is left', async () => {
    await farm.grade(500);
    const order = await farm.order(400);
    tablet = await farm.tablet();
    await farm.order(400, ['confirm']);

    const saving = tablet.submit([{ resource: 'orders', action: 'confirm', id: order.id }]);
    await expect(saving).rejects.toMatchObject({ code: 'insufficient_stock', shortfalls: [{ short: 300 }], index: 0 });
    expect(tablet.state).toMatchObject({ pending: 0, attention: 0 });
    expect(farm.stockOn(tablet)).toEqual(await farm.stock());
  });

  test('Given a form that was closed meanwhile, when the refusal comes, then it waits under Needs attention', async () => {
    tablet = await farm.tablet();
    await tablet.submit([create('varieties', { name: 'red dawn' })], { isOpen: () => false });
    expect(tablet.refused).toMatchObject([{ error: { code: 'duplicate' } }]);
  });

  test('Given a sheet with one bad row, when it is saved, then no row is queued and the bad one is named', async () => {
    tablet = await farm.tablet();
    const rows = [10, 0, 30].map((stems) => create('harvests', { planting_id: farm.planting.id, stems }));
    await expect(tablet.submit(rows)).rejects.toMatchObject({ code: 'invalid', index: 1 });
    expect(tablet.rows('harvests')).toEqual([]);
  });

  test('Given a sheet of which the server stores part, when it is saved, then it is not handed back to be saved twice', async () => {
    tablet = await farm.tablet();
    const results = await tablet.submit([
      create('varieties', { name: 'Athena' }),
      create('varieties', { name: 'Red Dawn' }),
    ]);
    expect(results).toMatchObject([{ pending: false }, { refusal: { code: 'duplicate' } }]);
    expect(tablet.state.attention).toBe(1);
  });

  test('Given an order that changed since the form opened, when it is saved, then the form gets the warning', async () => {
    const order = await farm.order(100);
    await farm.admin.update('orders', order, { carrier: 'Theirs' });
    tablet = await farm.tablet();
    const edit = { resource: 'orders', action: 'update', id: order.id, input: { awb: '1' }, seenAt: order.updated_at };
    expect(await tablet.submit([edit])).toMatchObject([{ pending: false, warnings: [{ code: 'overwrote' }] }]);
    expect(tablet.notices).toEqual([]);
  });
});

describe('a refusal that comes later', () => {
  test('Given an edit that lost, when it is applied again, then it stands and what was made on top of it follows', async () => {
    await farm.grade(500);
    const order = await farm.order(100);
    tablet = await farm.tablet();
    await tablet.write('orders', 'update', order.id, { lines: farm.linesOf(200) });
    await tablet.write('orders', 'confirm', order.id);
    await tablet.write('orders', 'update', order.id, { awb: '706' });
    await farm.admin.update('orders', order, { lines: farm.linesOf(300) });

    await tablet.sync();
    await tablet.restart();
    expect(tablet.notices).toMatchObject([{ code: 'stale', record_id: order.id }]);
    expect(tablet.refused).toMatchObject([{ action: 'update', holds: 2 }]);
    expect(tablet.get('orders', order.id)).toEqual(await orderOnServer(order));

    await fix(tablet.user, tablet.refused[0].id);
    await tablet.sync();
    expect(await orderOnServer(order)).toMatchObject({ status: 'confirmed', awb: '706', lines: [{ stems: 200 }] });
    expect(tablet.notices).toEqual([]);
    expect(tablet.state).toMatchObject({ pending: 0, attention: 0 });
  });

  test('Given a refused new customer with an order, when its name is fixed, then both are stored', async () => {
    tablet = await farm.tablet();
    const { id } = await tablet.create('customers', { name: 'Harbour Flowers' });
    await tablet.create('orders', { customer_id: id, ship_date: daysAgo(0), lines: farm.linesOf(5) });
    await tablet.sync();
    expect(tablet.state).toMatchObject({ pending: 1, attention: 1 });

    await fix(tablet.user, tablet.refused[0].id, { name: 'Harbour Flowers BV' });
    await tablet.sync();
    expect(await farm.admin.list('/orders')).toMatchObject([{ customer_id: id }]);
  });

  test('Given a refused confirmation, when the order is then lowered and confirmed, then that is not held', async () => {
    await farm.grade(500);
    const order = await farm.order(400);
    tablet = await farm.tablet();
    await tablet.write('orders', 'confirm', order.id);
    await farm.order(400, ['confirm']);
    await tablet.sync();

    await tablet.write('orders', 'update', order.id, { lines: farm.linesOf(100) });
    await tablet.write('orders', 'confirm', order.id);
    await discard(tablet.user, refusedIds());
    await tablet.sync();
    expect(await farm.stock()).toMatchObject({ allocated: 500, short: 0 });
  });

  test('Given a stored count turned into a reject too late, then it cannot move, and goes after a reopen', async () => {
    const session = await farm.openSession();
    const count = await farm.count(session, 40);
    tablet = await farm.tablet();
    const reject = { session_id: session.id, variety_id: farm.variety.id, reason_id: farm.reasons[0].id, stems: 40 };
    await tablet.submit(
      [{ resource: 'grade-counts', action: 'delete', id: count.id }, create('reject-counts', reject)],
      { wait: false },
    );
    await farm.admin.act('grading-sessions', session, 'close');
    await tablet.sync();
    expect(tablet.refused).toMatchObject([{ action: 'delete', movable: false, holds: 1 }]);

    await farm.admin.act('grading-sessions', session, 'reopen');
    await retry(tablet.user, refusedIds());
    await tablet.sync();
    expect(tablet.get('grading-sessions', session.id)).toMatchObject({ graded: 0, rejected: 40 });
  });

  test('Given a late count that was undone, when it syncs, then nothing needs attention', async () => {
    const session = await farm.openSession();
    tablet = await farm.tablet();
    await tablet.write('grade-counts', 'delete', (await farm.countOn(tablet, session, 40)).id);
    await farm.admin.act('grading-sessions', session, 'close');
    await tablet.sync();
    expect(tablet.state).toMatchObject({ pending: 0, attention: 0 });
  });

  test('Given a late count that was turned into a reject, when it syncs, then only the reject waits to be moved', async () => {
    const session = await farm.openSession();
    tablet = await farm.tablet();
    const { id } = await farm.countOn(tablet, session, 40);
    const reject = {
      id,
      session_id: session.id,
      variety_id: farm.variety.id,
      reason_id: farm.reasons[0].id,
      stems: 40,
    };
    await tablet.submit([{ resource: 'grade-counts', action: 'delete', id }, create('reject-counts', reject)], {
      wait: false,
    });
    await farm.admin.act('grading-sessions', session, 'close');
    await tablet.sync();
    expect(tablet.refused).toMatchObject([{ resource: 'reject-counts', movable: true }]);
    expect(tablet.state.pending).toBe(0);
  });

  test('Given late counts for last week, whose batches have left the cache, when moved, then they skip every closed one', async () => {
    const session = await farm.openSession(daysAgo(8));
    tablet = await farm.tablet();
    await farm.countOn(tablet, session, 40);
    await farm.admin.act('grading-sessions', session, 'close');
    await farm.grade(10, daysAgo(8));
    tablet.user.store.cache.cursor = null;
    await tablet.sync();
    expect(tablet.rows('grading-sessions')).toEqual([]);

    const [target] = await moveToOpenBatch(tablet.user, refusedIds());
    await tablet.sync();
    expect(tablet.get('grading-sessions', target)).toMatchObject({ date: daysAgo(8), batch: 3, graded: 40 });
  });

  test('Given a session dated by a clock that jumped offline, when its date is fixed, then its rows and close follow', async () => {
    tablet = await farm.tablet();
    tablet.clockError = 30 * 86_400_000;
    const session = await farm.openOn(tablet);
    await farm.countOn(tablet, session, 40);
    await tablet.write('grading-sessions', 'close', session.id);
    await tablet.sync();
    expect(tablet.refused).toMatchObject([{ error: { fields: { date: 'This cannot be after today.' } }, holds: 2 }]);

    await fix(tablet.user, tablet.refused[0].id, { date: daysAgo(0) });
    await tablet.sync();
    expect(await farm.admin.list('/grading-sessions')).toMatchObject([
      { date: daysAgo(0), status: 'closed', graded: 40 },
    ]);
  });

  test('Given a role that changed, when the queue is sent, then there is one notice and the tablet takes the new role', async () => {
    const member = await farm.admin.invite('production');
    tablet = await farm.tablet(member);
    for (const stems of [1, 2]) await farm.harvestOn(tablet, stems);
    await farm.admin.update('users', member.user, { role: 'scout' });

    await tablet.sync();
    await tablet.restart();
    expect(tablet.notices).toMatchObject([{ code: 'forbidden' }]);
    expect(tablet.state.attention).toBe(2);
    await expect(farm.harvestOn(tablet, 3)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test('Given a queue whose owner has left, when an admin sends it, then each entry is stored once', async () => {
  const member = await farm.admin.invite('production');
  tablet = await farm.tablet(member);
  await farm.harvestOn(tablet, 1);
  tablet.link = LINKS.losesAnswers;
  await tablet.sync();
  tablet.link = LINKS.down;
  await farm.harvestOn(tablet, 2);
  await tablet.engine.signOut();
  tablet.link = LINKS.up;
  await tablet.signIn(credentialsOf(farm.admin));
  expect(await leftQueues(tablet.user)).toEqual([]);

  await farm.admin.remove('users', member.user);
  await tablet.sync();
  expect(await leftQueues(tablet.user)).toEqual([{ userId: member.user.id, email: member.user.email, count: 2 }]);
  await adoptQueue(tablet.user, member.user.id);
  await tablet.sync();
  expect(stemsOf(await farm.admin.list('/harvests'))).toEqual([1, 2]);
  expect(tablet.disk.size('/queue/')).toBe(0);
});

test('Given a spray set aside for stock, when it is fixed later, then it keeps the time at which it was entered', async () => {
  tablet = await farm.tablet();
  const saved = async (resource, input) => (await tablet.submit([create(resource, input)]))[0].record;
  const item = await saved('items', { name: 'Abamectin', unit: 'L' });
  const lines = [{ item_id: item.id, dose_per_l: 2 }];
  const { id } = await saved('applications', {
    type: 'spray',
    block_ids: [farm.planting.block_id],
    water_l: 1000,
    lines,
  });
  const write = { resource: 'applications', action: 'record', id, input: { operator: 'Team 1' } };
  await setAside(tablet.user, write, await tablet.submit([write]).catch((refusal) => refusal));
  const [entry] = tablet.user.store.entries;

  await saved('stock-moves', { item_id: item.id, kind: 'adjust', qty: 2, reason: 'Count' });
  await fix(tablet.user, entry.id, { operator: 'Team 2', applied_at: null });
  await tablet.user.sync.now();

  const stored = await farm.admin.read(`/applications/${id}`);
  expect(stored).toMatchObject({ status: 'done', operator: 'Team 2', applied_at: entry.body.updated_at });
});
