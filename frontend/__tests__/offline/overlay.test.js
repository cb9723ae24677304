import { daysAgo, today } from '../../../backend/__tests__/support/client.js';
import { TO_SHIPPED } from '../../../backend/__tests__/support/farm.js';
import { serverForFile } from '../../../backend/__tests__/support/server.js';
import { fetchPage, fetchRecord } from '../../offline/history.js';
import { attachPhoto } from '../../offline/writes.js';
import { farmWithTablets, stemsOf, upTo } from './support/farm.js';
import { LINKS } from './support/tablet.js';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const server = serverForFile();
let farm;
beforeEach(async () => (farm = await farmWithTablets(server.url)));

/** What the tablet shows while its writes are queued is what the server then makes of them. */
async function expectServerToAgree(tablet, ...resources) {
  const shown = () =>
    resources.map((resource) =>
      tablet
        .rows(resource)
        .map(({ pending, pending_actions, updated_at, company_id, number, ...row }) => row)
        .sort((a, b) => a.id.localeCompare(b.id)),
    );
  const queued = shown();
  await tablet.sync();
  expect(tablet.state).toMatchObject({ pending: 0, attention: 0 });
  expect(queued).toEqual(shown());
}

test('Given a day entered offline, then sessions, stock by age and orders show what the server will say', async () => {
  await farm.grade(400, daysAgo(1));
  const tablet = await farm.tablet();
  const session = await farm.openOn(tablet);
  const count = await farm.countOn(tablet, session, 950);
  await tablet.write('grade-counts', 'update', count.id, { stems: 900 });
  await tablet.create('reject-counts', {
    session_id: session.id,
    variety_id: farm.variety.id,
    reason_id: farm.reasons[0].id,
    stems: 100,
  });
  await tablet.write('grading-sessions', 'close', session.id);
  await tablet.create('graded-adjustments', { ...farm.cell, kind: 'discard', stems: -50, reason: 'Wilted' });
  const [shipped, confirmed] = [await farm.orderOn(tablet, 100), await farm.orderOn(tablet, 200)];
  for (const action of TO_SHIPPED) await tablet.write('orders', action, shipped.id);
  await tablet.write('orders', 'confirm', confirmed.id);

  expect(tablet.get('grading-sessions', session.id)).toMatchObject({
    grade_out_pct: 90,
    reject_pct: 10,
    pending: true,
  });
  expect(tablet.get('orders', confirmed.id).pending_actions).toEqual(['create', 'confirm']);
  const by_age = [
    { date: today(), stems: 900 },
    { date: daysAgo(1), stems: 250 },
  ];
  expect(farm.stockOn(tablet)).toMatchObject({ on_hand: 1150, available: 950, by_age, pending: true });
  await expectServerToAgree(tablet, 'grading-sessions', 'grade-counts', 'reject-counts', 'graded-stock', 'orders');
});

test('Given stores, money and scouting entered offline, then their figures show what the server will say', async () => {
  await farm.grade(500);
  const order = await farm.order(100, TO_SHIPPED);
  const tablet = await farm.tablet();
  const item = await tablet.create('items', { name: 'Sulphur', unit: 'L' });
  await tablet.create('stock-moves', { item_id: item.id, kind: 'adjust', qty: 0.3, reason: 'Count' });
  const spray = {
    type: 'spray',
    block_ids: [farm.block.id],
    water_l: 200,
    lines: [{ item_id: item.id, dose_per_l: 0.5 }],
  };
  const record = async () =>
    tablet.write('applications', 'record', (await tablet.create('applications', spray)).id, { operator: 'Operator' });
  for (let left = 3; left > 0; left -= 1) await record();
  await expect(record()).rejects.toMatchObject({ code: 'insufficient_stock' });
  const invoice = await tablet.create('invoices', { order_id: order.id });
  await tablet.create('payments', { invoice_id: invoice.id, amount: 400 });
  for (const [severity, day] of [
    [4, 1],
    [1, 0],
  ]) {
    await tablet.create('scout-observations', {
      block_id: farm.block.id,
      pest: 'Thrips',
      severity,
      observed_at: `${daysAgo(day)}T00:00:00+03:00`,
    });
  }

  expect(tablet.get('items', item.id)).toMatchObject({ stock: 0, low: true, pending: true });
  expect(tablet.get('invoices', invoice.id)).toMatchObject({ paid: 400, status: 'part_paid', number: null });
  expect(tablet.rows('scout-observations').map(({ alert_open }) => alert_open)).toEqual([false, false]);
  await expectServerToAgree(tablet, 'items', 'applications', 'invoices', 'payments', 'orders', 'scout-observations');
});

test('Given deliveries whose answer was lost, when they are sent again in smaller batches, then stock never shows them twice', async () => {
  const item = await farm.admin.create('items', { name: 'Sleeves', unit: 'box' });
  const supplier = await farm.admin.create('suppliers', { name: 'Packing Ltd' });
  const order = await farm.admin.create('purchase-orders', {
    supplier_id: supplier.id,
    lines: [{ item_id: item.id, qty: 100, unit_price: 1 }],
  });
  await farm.admin.act('purchase-orders', order, 'send');
  const tablet = await farm.tablet();
  for (let left = 4; left > 0; left -= 1)
    await tablet.write('purchase-orders', 'receive', order.id, { lines: [{ id: order.lines[0].id, qty: 10 }] });
  const seen = new Set();
  tablet.engine.subscribe(() => seen.add(tablet.get('items', item.id).stock));

  for (tablet.link of [LINKS.losesAnswers, LINKS.up]) await tablet.sync();
  expect(tablet.requests.slice(-3).map(({ writes }) => writes.length)).toEqual([4, 2, 2]);
  expect([...seen]).toEqual([40]);
});

test('Given a count, then only what it touches is a new array, also across a sync that brings other changes', async () => {
  const session = await farm.openSession();
  const tablet = await farm.tablet();
  const arrays = () => ['varieties', 'graded-stock', 'orders', 'grade-counts'].map((resource) => tablet.rows(resource));
  await farm.orderOn(tablet, 5);
  const before = arrays();
  await farm.countOn(tablet, session, 10);
  expect(arrays().map((rows, index) => rows === before[index])).toEqual([true, true, true, false]);

  const queued = arrays();
  tablet.user.store.remember('harvests', [{ id: 'old' }]);
  expect(arrays().every((rows, index) => rows === queued[index])).toBe(true);
});

test('Given history beyond the working set, when it is paged, then it can be edited, and stays out of the cache', async () => {
  for (const days of upTo(60))
    await farm.admin.create('harvests', { planting_id: farm.planting.id, date: daysAgo(days), stems: days });
  const tablet = await farm.tablet();
  const first = await fetchPage(tablet.user, 'harvests', { planting_id: farm.planting.id });
  const second = await fetchPage(tablet.user, 'harvests', { planting_id: farm.planting.id }, first.next);
  expect([...first.ids, ...second.ids].map((id) => tablet.get('harvests', id).stems)).toEqual(upTo(60));
  expect(stemsOf(tablet.rows('harvests'))).toEqual([1, 2]);

  const oldest = second.ids.at(-1);
  await tablet.restart();
  await fetchRecord(tablet.user, 'harvests', oldest);
  await tablet.write('harvests', 'update', oldest, { stems: 600 });
  await tablet.restart();
  expect(tablet.get('harvests', oldest)).toMatchObject({ stems: 600, date: daysAgo(60), pending: true });
  await tablet.sync();
  expect((await farm.admin.read(`/harvests/${oldest}`)).stems).toBe(600);
  await tablet.restart();
  expect(stemsOf(tablet.rows('harvests'))).toEqual([1, 2]);
});

test('Given a count whose answer was lost, when a page of history brings it, then it still shows and counts once', async () => {
  const session = await farm.openSession();
  const tablet = await farm.tablet();
  await farm.countOn(tablet, session, 40);
  tablet.link = LINKS.losesAnswers;
  await tablet.sync();

  tablet.link = LINKS.up;
  await fetchPage(tablet.user, 'grade-counts', { session_id: session.id });
  expect(stemsOf(tablet.rows('grade-counts'))).toEqual([40]);
  expect(tablet.get('grading-sessions', session.id).graded).toBe(40);
});

describe('a scouting photo', () => {
  async function observeWith(bytes) {
    const tablet = await farm.tablet();
    const { id } = await tablet.create('scout-observations', { block_id: farm.block.id, pest: 'Mites', severity: 2 });
    await attachPhoto(tablet.user, id, new Blob([bytes]));
    return { tablet, id };
  }

  test('Given an upload that fails, then the observation is stored and the photo goes later', async () => {
    const { tablet, id } = await observeWith(PNG);
    tablet.link = (send, call) => (call === 'uploadPhoto' ? LINKS.down() : send());
    await tablet.sync();
    expect(await farm.admin.list('/scout-observations')).toMatchObject([{ photo_path: null }]);
    expect(tablet.get('scout-observations', id).pending_actions).toEqual(['photo']);

    tablet.link = LINKS.up;
    await tablet.restart();
    for (let left = 2; left > 0; left -= 1) await tablet.sync();
    const { photo_path } = tablet.get('scout-observations', id);
    expect(await tablet.user.api.photo(photo_path)).toBe(`data:image/png;base64,${PNG.toString('base64')}`);
    expect([tablet.state.pending, tablet.disk.photos.size]).toEqual([0, 0]);
  });

  test('Given a file that is no photo, then it needs attention and the observation stays', async () => {
    const { tablet } = await observeWith('not a photo');
    await tablet.sync();
    expect(tablet.refused).toMatchObject([{ action: 'photo', error: { code: 'invalid' } }]);
    expect(tablet.rows('scout-observations')).toEqual(await farm.admin.list('/scout-observations'));
  });
});
