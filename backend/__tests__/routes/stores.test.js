import { randomUUID } from 'node:crypto';
import { daysAgo } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { minutesAgo, outcome } from '../support/outcome.js';
import { attempt, make, stockedItem } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const CALM = { wind_ms: 1, rain: false };

const server = serverForFile();
let farm;
let admin;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

const stockOf = async ({ id }) => (await admin.read(`/items/${id}`)).stock;
const noonOf = (day) => `${day}T09:00:00Z`;

/** Schedules and records `dose_per_l` of an item in 200 L, unless `plan` says otherwise. */
async function spray(item, dose_per_l, plan, facts) {
  const { id } = await make(farm, 'applications', { lines: [{ item_id: item.id, dose_per_l }], ...plan });
  return admin.post(`/applications/${id}/record`, { operator: 'Sprayer', ...facts });
}

describe('Stock moves', () => {
  test('Given a reorder point of 12, when stock is 10, 12 and 12.001, then it is low up to the point', async () => {
    const items = await Promise.all([10, 12, 12.001].map((qty) => stockedItem(farm, qty, { reorder_point: 12 })));

    expect(await Promise.all(items.map(async ({ id }) => (await admin.read(`/items/${id}`)).low))).toEqual([
      true,
      true,
      false,
    ]);
    expect((await admin.update('items', items[0], { reorder_point: 9 })).low).toBe(false);
  });

  test.each([
    [{ kind: 'issue', qty: -5, reason: null }, '201'],
    [{ kind: 'issue', qty: -5.001 }, '409 insufficient_stock'],
    [{ kind: 'adjust', qty: -6 }, '409 insufficient_stock'],
    [{ kind: 'issue', qty: 1 }, '422 qty'],
    [{ qty: 0 }, '422 qty'],
    [{ qty: 0.0001 }, '422 qty'],
    [{ reason: '' }, '422 reason'],
    [{ kind: 'receive' }, '422 kind'],
    [{ kind: 'application', qty: -1 }, '422 kind'],
  ])('Given 5 in stock, when %j is posted, then the answer is %s', async (move, expected) => {
    const item = await stockedItem(farm, 5);

    expect(await outcome(attempt(farm, 'stock-moves', { item_id: item.id, ...move }))).toBe(expected);
    expect(await stockOf(item)).toBe(expected === '201' ? 0 : 5);
  });

  test('Given an item with movements, when its unit is changed, then that is refused', async () => {
    expect(await outcome(admin.patch(`/items/${(await stockedItem(farm, 5)).id}`, { unit: 'kg' }))).toBe('409 in_use');
  });
});

describe('Purchase orders', () => {
  test('Given an order of 10, when it is sent and received in two parts, then lines, status and stock follow', async () => {
    const order = await make(farm, 'purchase-orders');
    const [line] = order.lines;
    const path = `/purchase-orders/${order.id}`;
    const receive = (qty, id = line.id) => admin.post(`${path}/receive`, { lines: [{ id, qty }] });
    expect(order).toMatchObject({ status: 'draft', total: 999.95 });
    expect(await outcome(receive(1))).toBe('409 wrong_status');

    await admin.act('purchase-orders', order, 'send');
    expect(await outcome(admin.patch(path, { lines: [{ ...line, qty: 11 }] }))).toBe('409 wrong_status');
    expect(await outcome(admin.delete(path))).toBe('409 wrong_status');
    expect((await receive(3.3)).body).toMatchObject({ status: 'partly_received', lines: [{ received: 3.3 }] });
    expect(await outcome(receive(6.701))).toBe('422 lines.0.qty');
    expect(await outcome(receive(1, randomUUID()))).toBe('422 lines.0.id');
    expect(await outcome(receive(0))).toBe('422 lines');
    expect((await receive(6.7)).body).toMatchObject({ status: 'received', lines: [{ received: 10 }] });
    expect(await outcome(admin.post(`${path}/cancel`))).toBe('409 wrong_status');
    expect(await stockOf({ id: line.item_id })).toBe(10);
    expect(await admin.list(`/stock-moves?ref_id=${order.id}`)).toMatchObject([
      { kind: 'receive', qty: 3.3 },
      { kind: 'receive', qty: 6.7 },
    ]);
  });

  test('Given a partly received order, when it is cancelled, then what arrived stays in stock', async () => {
    const order = await make(farm, 'purchase-orders', {}, ['send', 'receive', 'cancel']);

    expect([order.status, await stockOf({ id: order.lines[0].item_id })]).toEqual(['cancelled', 4]);
  });
});

describe('Applications', () => {
  test('Given 2 ml/L in 1,000 L, when it is recorded, then 2 L are taken, and 1 L is not enough', async () => {
    const [two, one] = [await stockedItem(farm, 2), await stockedItem(farm, 1)];

    expect((await spray(two, 2, { water_l: 1000 })).body).toMatchObject({ status: 'done', lines: [{ qty_used: 2 }] });
    expect(await stockOf(two)).toBe(0);
    expect(await outcome(spray(two, 2, { water_l: 1000 }))).toBe('409 insufficient_stock');
    expect((await spray(one, 2, {}, { water_l: 1000 })).body.shortfalls).toEqual([
      { item_id: one.id, requested: 2, available: 1, short: 1 },
    ]);
  });

  test('Decimals: given 0.3 L, when 0.5 ml/L in 200 L is sprayed four times, then three leave exactly 0', async () => {
    const item = await stockedItem(farm, 0.3);
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => outcome(spray(item, 0.5))));

    expect([outcomes.sort(), await stockOf(item)]).toEqual([['200', '200', '200', '409 insufficient_stock'], 0]);
  });

  test.each([
    ['kg', '201'],
    ['litres', '201'],
    ['box', '422 lines.0.item_id'],
    ['ml', '422 lines.0.item_id'],
  ])('Given an item kept in %s, when it is to be applied, then the answer is %s', async (unit, expected) => {
    const lines = [{ item_id: (await make(farm, 'items', { unit })).id, dose_per_l: 1 }];

    expect(await outcome(attempt(farm, 'applications', { lines, planned_on: daysAgo(-7) }))).toBe(expected);
  });

  test('Given a recorded application, when it is edited, deleted, cancelled or recorded, then it is locked', async () => {
    const path = `/applications/${(await make(farm, 'applications', {}, ['record'])).id}`;
    const tries = [
      admin.patch(path, { water_l: 1 }),
      admin.delete(path),
      admin.post(`${path}/cancel`),
      admin.post(`${path}/record`, { operator: 'A' }),
    ];

    expect(await Promise.all(tries.map(outcome))).toEqual(Array(4).fill('409 wrong_status'));
  });

  test('Given a 3-day PHI that is later edited, when harvests come before and after, then days 0 to 3 are violations', async () => {
    const block = await make(farm, 'blocks');
    const planting = await make(farm, 'plantings', { block_id: block.id });
    const harvest = (days) => outcome(attempt(farm, 'harvests', { planting_id: planting.id, date: daysAgo(days) }));
    const [item, harmless] = [await stockedItem(farm, 5, { phi_days: 3 }), await stockedItem(farm, 5, { phi_days: 0 })];
    await harvest(9);
    const { body } = await spray(item, 1, { block_ids: [block.id] }, { applied_at: noonOf(daysAgo(10)) });
    await spray(harmless, 1, { block_ids: [block.id] }, { applied_at: noonOf(daysAgo(6)) });
    await admin.update('items', item, { phi_days: 30, rei_hours: 1 });

    expect(body.no_entry_until).toBe(`${daysAgo(10)}T21:00:00.000Z`);
    expect(await Promise.all([11, 10, 7, 6].map(harvest))).toEqual(['201', '201 phi', '201 phi', '201']);
    expect(await outcome(attempt(farm, 'harvests', { date: daysAgo(10) }))).toBe('201');
    expect((await admin.report('violations', daysAgo(20), daysAgo(0))).rows).toMatchObject(
      [10, 9, 7].map((days) => ({ date: daysAgo(days), kind: 'phi', block: block.name, barred_until: daysAgo(7) })),
    );
  });

  test('Given 3 L a season, when blocks of 300 and 100 m² share sprays, then each is judged by its share and its year', async () => {
    const item = await stockedItem(farm, 100, { max_per_season: 3 });
    const [large, small] = [await make(farm, 'blocks', { area_m2: 300 }), await make(farm, 'blocks', { area_m2: 100 })];
    const fourLitres = (applied_at) => spray(item, 20, { block_ids: [large.id, small.id] }, { applied_at });

    expect(await outcome(fourLitres(noonOf('2024-01-01')))).toBe('200');
    expect(await outcome(fourLitres('2024-12-31T21:00:00Z'))).toBe('200');
    expect((await fourLitres('2024-12-31T20:59:00Z')).body.warnings).toMatchObject([
      { code: 'season_limit', block_ids: [large.id] },
    ]);
    expect((await admin.report('compliance', '2024-01-01', '2024-12-31')).rows).toMatchObject([
      { product: item.name, active_ingredient: 'Sulphur', block: large.name, applications: 2, qty: 6, unit: 'L' },
      { block: small.name, qty: 2 },
    ]);
    expect((await admin.report('violations', '2024-06-01', '2025-06-01')).rows).toMatchObject([
      { date: '2024-12-31', kind: 'season_limit', block: large.name, qty: 6, limit: 3 },
    ]);
  });
});

describe('Weather', () => {
  test.each([
    [{ wind_ms: 4, rain: false }, '200'],
    [{ wind_ms: 4.1, rain: false }, '200 weather'],
    [{ wind_ms: 0, rain: true }, '200 weather'],
    ['unavailable', '200'],
    ['fine', '422 weather'],
  ])('Given %j, when a spray is recorded, then the answer is %s', async (weather, expected) => {
    expect(await outcome(spray(await stockedItem(farm, 1), 1, {}, { weather }))).toBe(expected);
  });

  test('Given readings of different ages, when weather is asked or a spray recorded, then the latest of the hour counts', async () => {
    const item = await stockedItem(farm, 1);
    const current = () => admin.get(`/weather?farm_id=${farm.farm.id}`);
    await make(farm, 'weather-readings', { at: minutesAgo(61) });
    await make(farm, 'weather-readings', { farm_id: (await make(farm, 'farms')).id });
    expect(await outcome(current())).toBe('503 unavailable');
    expect((await spray(item, 1)).body.weather).toBe('unavailable');

    const latest = { wind_ms: 5.5, rain: false, at: minutesAgo(50) };
    await make(farm, 'weather-readings', latest);
    await make(farm, 'weather-readings', { ...CALM, at: minutesAgo(55) });
    expect((await current()).body).toEqual(latest);
    expect((await spray(item, 1)).body).toMatchObject({ weather: latest, warnings: [{ code: 'weather' }] });
  });
});
