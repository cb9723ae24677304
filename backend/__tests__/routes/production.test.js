import { daysAgo, today } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { minutesAgo, outcome } from '../support/outcome.js';
import { attempt, make } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
let manager;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
  manager = await admin.invite('production');
});

const tried = (name, more) => outcome(attempt(farm, name, more));
const stage = (client, { id }, stage, date, more) => client.post(`/plantings/${id}/stage`, { stage, date, ...more });

describe('Set-up lists', () => {
  test.each([
    ['farms', 'name'],
    ['blocks', 'name'],
    ['varieties', 'name'],
    ['grades', 'label'],
    ['reject-reasons', 'label'],
    ['customers', 'name'],
    ['items', 'name'],
    ['suppliers', 'name'],
  ])(
    'Given %s, when a %s comes again in another letter case, then it is a duplicate until it is freed',
    async (name, title) => {
      const first = await make(farm, name, { [title]: '  Rosé Étoile ' });
      const other = await make(farm, name, { [title]: 'Rose Etoile' });
      expect(first[title]).toBe('Rosé Étoile');

      expect(await tried(name, { [title]: 'ROSE\u0301 ÉTOILE' })).toBe('409 duplicate');
      expect(await outcome(admin.patch(`/${name}/${other.id}`, { [title]: 'rosé étoile' }))).toBe('409 duplicate');
      await admin.update(name, first, { [title]: 'ROSÉ ÉTOILE' });
      await admin.remove(name, first);
      expect(await tried(name, { [title]: 'Rosé Étoile' })).toBe('201');
    },
  );

  test("Given two farms, when a block takes the name of the other's, then it is taken but cannot move there", async () => {
    const twin = await make(farm, 'blocks', { farm_id: (await make(farm, 'farms')).id, name: farm.block.name });

    expect(await outcome(admin.patch(`/blocks/${twin.id}`, { farm_id: farm.farm.id }))).toBe('409 duplicate');
  });

  test.each([
    [30, 35, '422 min_cm'],
    [42, 44, '422 min_cm'],
    [120, null, '422 min_cm'],
    [10, null, '422 min_cm'],
    [25, 20, '422 max_cm'],
    [30, 34, '201'],
  ])(
    'Given the starting grades, when a band of %d to %s cm is added, then the answer is %s',
    async (min_cm, max_cm, expected) => {
      expect(await tried('grades', { min_cm, max_cm, archived: false })).toBe(expected);
    },
  );

  test.each([
    ['farms', 'blocks', (id) => ({ farm_id: id })],
    ['blocks', 'applications', (id) => ({ block_ids: [id] })],
    ['varieties', 'plantings', (id) => ({ variety_id: id })],
    ['grades', 'orders', (id) => ({ lines: [{ ...farm.cell, grade_id: id, stems: 1, price: 1 }] })],
    ['reject-reasons', 'reject-counts', (id) => ({ reason_id: id })],
    ['customers', 'orders', (id) => ({ customer_id: id })],
    ['items', 'purchase-orders', (id) => ({ lines: [{ item_id: id, qty: 1, unit_price: 1 }] })],
    ['suppliers', 'expenses', (id) => ({ supplier_id: id })],
    ['employees', 'pay-runs', (id) => ({ lines: [{ employee_id: id, days: 1 }] })],
    ['plantings', 'harvests', (id) => ({ planting_id: id })],
  ])('Given archived %s, when %s name them, then they are taken and block the delete', async (name, user, naming) => {
    const { id } = await make(farm, name, { archived: true });
    const using = await make(farm, user, naming(id));
    expect(await outcome(admin.delete(`/${name}/${id}`))).toBe('409 in_use');

    await admin.remove(user, using);
    expect(await outcome(admin.delete(`/${name}/${id}`))).toBe('200');
    expect(await tried(user, naming(id))).toMatch(/^422 \S+$/);
  });
});

describe('Stages', () => {
  test('Given a stage on create, then it holds from its date, or else from the planting date', async () => {
    expect((await make(farm, 'plantings', { stage: 'budding' })).stages).toEqual([
      { stage: 'budding', date: daysAgo(100) },
    ]);
    expect((await make(farm, 'plantings', { stage: 'budding', stage_changed_on: daysAgo(9) })).stages).toEqual([
      { stage: 'planted', date: daysAgo(100) },
      { stage: 'budding', date: daysAgo(9) },
    ]);
    expect(await tried('plantings', { stage: 'budding', stage_changed_on: daysAgo(101) })).toBe('422 stage_changed_on');
    expect(await tried('plantings', { planted_on: daysAgo(-30) })).toBe('201');
  });

  test('Given a budding planting, when its stage is changed, then it only moves forward, except for the admin', async () => {
    const planting = await make(farm, 'plantings');
    await stage(manager, planting, 'budding', daysAgo(20));

    expect(await outcome(stage(manager, planting, 'vegetative'))).toBe('409 wrong_status');
    expect(await outcome(stage(manager, planting, 'budding'))).toBe('409 wrong_status');
    for (const days of [21, 101, -1])
      expect(await outcome(stage(manager, planting, 'harvesting', daysAgo(days)))).toBe('422 date');
    expect((await manager.update('plantings', planting, { stage: 'planted' })).stage).toBe('budding');
    expect((await stage(admin, planting, 'vegetative', daysAgo(20))).body).toMatchObject({
      stage: 'vegetative',
      stage_changed_on: daysAgo(20),
      stages: [{ stage: 'planted' }, { stage: 'vegetative' }],
    });
  });
});

describe('Harvest', () => {
  test.each([
    [{ stems: 1 }, '201'],
    [{ stems: 10_000_000 }, '201'],
    [{ stems: 10_000_001 }, '422 stems'],
    [{ stems: 0 }, '422 stems'],
    [{ stems: 1.5 }, '422 stems'],
    [{ date: daysAgo(400) }, '201'],
    [{ date: daysAgo(401) }, '422 date'],
    [{ date: '06/01/2027' }, '422 date'],
  ])('Given a planting of 400 days, when %j is harvested, then the answer is %s', async (more, expected) => {
    expect(await tried('harvests', more)).toBe(expected);
  });

  test.each(['1,200', '1200', ' 1200 ', ''])(
    'Typed numbers: given %j in JSON, when it is sent, then it is 422',
    async (stems) => {
      expect(await tried('harvests', { stems })).toBe('422 stems');
    },
  );

  test('Given an uprooted planting, when harvests arrive, then only one entered and dated before the uprooting is taken', async () => {
    const planting = await make(farm, 'plantings', { stage: 'harvesting', updated_at: minutesAgo(600) });
    await stage(manager, planting, 'uprooted', daysAgo(2), { updated_at: minutesAgo(60) });
    const entered = (minutes, days) => ({
      planting_id: planting.id,
      date: daysAgo(days),
      updated_at: minutesAgo(minutes),
    });

    expect(await tried('harvests', entered(30, 2))).toBe('409 planting_uprooted');
    expect(await tried('harvests', entered(90, 1))).toBe('409 planting_uprooted');
    const late = await make(farm, 'harvests', entered(90, 2));
    expect(await outcome(admin.patch(`/harvests/${late.id}`, { stems: 9 }))).toBe('200');
    expect(await outcome(admin.patch(`/harvests/${late.id}`, { date: today() }))).toBe('409 planting_uprooted');
    const moved = await make(farm, 'harvests', { date: daysAgo(3) });
    expect(await outcome(admin.patch(`/harvests/${moved.id}`, { planting_id: planting.id }))).toBe(
      '409 planting_uprooted',
    );
  });

  test('Given a harvest, when the planting or the uprooting would be dated so as to exclude it, then that is refused', async () => {
    const planting = await make(farm, 'plantings');
    await make(farm, 'harvests', { planting_id: planting.id, date: daysAgo(10) });

    expect(await outcome(admin.patch(`/plantings/${planting.id}`, { planted_on: daysAgo(9) }))).toBe('422 planted_on');
    expect(await outcome(stage(admin, planting, 'uprooted', daysAgo(11)))).toBe('422 date');
    expect(await outcome(stage(admin, planting, 'uprooted', daysAgo(10)))).toBe('200');
  });

  test('Given a planting entered as uprooted with a late harvest, when its date moves back, then the uprooting stays', async () => {
    const planting = await make(farm, 'plantings', { stage: 'uprooted' });
    await make(farm, 'harvests', { planting_id: planting.id, date: daysAgo(100), updated_at: minutesAgo(60) });

    expect(await admin.update('plantings', planting, { planted_on: daysAgo(200) })).toMatchObject({
      stage: 'uprooted',
      stage_changed_on: daysAgo(100),
    });
  });
});
