// SEEDS=1000 runs more of these, and FIRST_SEED says where they start.
import { serverForFile } from '../../../backend/__tests__/support/server.js';
import { groupBy, sumStems } from '../../../valueobjects/index.js';
import { heldIds } from '../../offline/dependants.js';
import { Simulation } from './support/simulation.js';

const STEPS = 150;
const seeds = Array.from(
  { length: Number(process.env.SEEDS ?? 5) },
  (_, index) => Number(process.env.FIRST_SEED ?? 1) + index,
);
const COMPARED = [
  'harvests',
  'grading-sessions',
  'grade-counts',
  'reject-counts',
  'graded-adjustments',
  'orders',
  'graded-stock',
];
const server = serverForFile();

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

/** Whatever is queued, the figures on a screen are the sums of the rows on it. */
function expectFiguresToAddUp(rows, grades) {
  for (const { id, graded, rejected } of rows('grading-sessions')) {
    const sum = (resource) => sumStems(rows(resource).filter(({ session_id }) => session_id === id));
    expect({ graded, rejected }).toEqual({ graded: sum('grade-counts'), rejected: sum('reject-counts') });
  }
  const linesOf = (...statuses) =>
    rows('orders').flatMap(({ status, lines }) => (statuses.includes(status) ? lines : []));
  for (const { id } of grades) {
    const ofGrade = (all) => all.filter(({ grade_id }) => grade_id === id);
    const cameIn = [
      ...rows('grading-sessions').flatMap(({ closed_stems }) => closed_stems),
      ...rows('graded-adjustments'),
    ];
    const [{ on_hand = 0, allocated = 0 } = {}] = ofGrade(rows('graded-stock'));
    expect({ on_hand, allocated }).toEqual({
      on_hand: sumStems(ofGrade(cameIn)) - sumStems(ofGrade(linesOf('shipped', 'delivered'))),
      allocated: sumStems(ofGrade(linesOf('confirmed', 'packed'))),
    });
  }
}

function expectEveryEntryOnce({ saved, stored, attempted, tablets }, onServer) {
  const queued = tablets.flatMap(({ user }) => user.store.entries);
  const held = heldIds(queued);
  expect(queued.filter(({ id, state }) => state !== 'refused' && !held.has(id))).toEqual([]);

  const inSight = new Set(queued.map(({ id }) => id));
  const writesTo = groupBy(saved.values(), ({ record_id }) => record_id);
  for (const entry of saved.values()) {
    const { id, resource, record_id, action } = entry;
    const record = onServer[resource][record_id];
    const undone = writesTo.get(record_id).some((other) => other.action === 'delete');
    // A close that another tablet got to first, and a refused row that its maker had undone, need no attention.
    const moot = action === 'close' || (undone && !record);
    expect({ entry, found: stored.has(id) || inSight.has(id) || moot }).toEqual({ entry, found: true });
    if (action === 'create' && stored.has(id) && !record) expect(attempted.has(`delete ${record_id}`)).toBe(true);
  }
  for (const resource of ['harvests', 'grade-counts', 'reject-counts', 'graded-adjustments', 'orders']) {
    expect(Object.keys(onServer[resource]).filter((id) => !attempted.has(id))).toEqual([]);
  }
}

test.each(seeds)(
  'Given eight tablets on a bad link (seed %i), then each entry is stored once or needs attention, and all agree',
  async (seed) => {
    const simulation = await Simulation.start(server.url, seed);
    const { admin, grades } = simulation.farm;
    for (let step = 0; step < STEPS; step += 1)
      expectFiguresToAddUp((await simulation.step()).rows, grades.slice(0, 2));
    await simulation.settle();

    const onServer = {};
    for (const resource of COMPARED) onServer[resource] = byId(await admin.list(`/${resource}?limit=1000`));
    expect(simulation.stored.size).toBeGreaterThan(20);
    expectEveryEntryOnce(simulation, onServer);
    expectFiguresToAddUp((resource) => Object.values(onServer[resource]), grades);
    for (const tablet of simulation.tablets) {
      await tablet.restart();
      for (const resource of COMPARED) expect(byId(tablet.rows(resource))).toEqual(onServer[resource]);
    }
  },
);
