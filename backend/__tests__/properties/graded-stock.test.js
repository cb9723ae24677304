import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { isoWeek, sessionId } from '../../../valueobjects/index.js';
import { daysAgo, today } from '../support/client.js';
import { EFFORT } from '../support/effort.js';
import { createFarm } from '../support/farm.js';
import { byId, followerOf, queued } from '../support/follower.js';
import { make, send } from '../support/samples.js';
import { serverForFile } from '../support/server.js';
import { figuresOf, StockModel } from '../support/stock-model.js';

const server = serverForFile();

const stems = fc.integer({ min: 1, max: 60 });
const pick = fc.nat(59);
const WEIGHTS = { count: 7, reject: 2, correct: 2, move: 2, undo: 1, close: 6, reopen: 3, adjust: 4 };
Object.assign(WEIGHTS, { order: 3, advance: 10, relist: 2, useUp: 3, anyAction: 4 });
const step = fc.record({
  kind: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
  a: pick,
  b: pick,
  stems,
  lines: fc.array(fc.tuple(pick, fc.integer({ min: 1, max: 25 })), { minLength: 1, maxLength: 3 }),
});
const batch = fc.record({
  overRest: fc.boolean(),
  steps: fc.array(step, { minLength: 1, maxLength: 14, size: 'max' }),
});

const NEXT_ACTION = { requested: 'confirm', confirmed: 'pack', packed: 'ship', shipped: 'deliver' };
const nth = (list, index) => list[index % list.length];

/** Raises a line of a confirmed order by all that is available, and by `beyond` more. */
function raisedToTheLimit(model, index, beyond) {
  const order = nth(
    model.all('orders').filter(({ status }) => status === 'confirmed' || status === 'packed'),
    index,
  );
  if (!order) return undefined;
  const [first, ...others] = order.lines;
  const lines = [{ ...first, stems: first.stems + model.stock(first).available + beyond }, ...others];
  return { name: 'orders', verb: 'update', id: order.id, body: { lines } };
}

/** Turns a random step into a write to records that exist, or into nothing when there are none yet. */
function writeFor({ kind, a, b, stems, lines: wanted }, { model, cells, farm }) {
  const session = nth(model.all('grading-sessions'), a);
  const cell = nth(cells, b);
  const rows = a % 4 ? 'grade-counts' : 'reject-counts';
  const lines = wanted.map(([index, stems]) => ({ ...nth(cells, index), stems, price: 1 }));
  const create = (name, body) => ({ name, verb: 'create', id: randomUUID(), body });
  const on = (name, record, verb, body = {}) => record && { name, verb, id: record.id, body };
  const [row, order] = [nth(model.all(rows), b), nth(model.all('orders'), a)];
  const unfinished = model.all('orders').filter(({ status }) => NEXT_ACTION[status]);
  const [next, held] = [nth(unfinished, a), unfinished.findLast(({ status }) => status === 'confirmed')];
  const adjustment = { kind: a % 3 ? 'correction' : 'discard', stems: a % 3 === 1 ? stems : -stems };
  return {
    count: create('grade-counts', { session_id: session.id, ...cell, stems }),
    reject: create('reject-counts', {
      session_id: session.id,
      ...cell,
      reason_id: nth(farm.reasons, stems % 2).id,
      stems,
    }),
    correct: on(rows, row, 'update', { ...nth(cells, a), stems }),
    move: on(rows, row, 'update', { session_id: session.id }),
    undo: on(rows, row, 'delete'),
    close: on('grading-sessions', session, 'close'),
    reopen: on('grading-sessions', session, 'reopen'),
    adjust: create('graded-adjustments', { ...cell, ...adjustment, date: daysAgo(stems % 12), reason: 'Count' }),
    order: create('orders', { customer_id: farm.customer.id, ship_date: today(), lines }),
    advance: on('orders', next, NEXT_ACTION[next?.status]),
    relist: on('orders', order, 'update', { lines }),
    useUp: raisedToTheLimit(model, a, b % 2),
    anyAction: on(
      'orders',
      b % 2 ? order : held,
      nth(['release', 'release', 'cancel', 'delete', 'ship', 'confirm'], stems),
    ),
  }[kind];
}

/** Applies steps to the model, holding back in a sync what depends on a refused write. */
function plan({ overRest, steps }, world) {
  const [records, sessions] = [new Set(), new Set()];
  return steps.flatMap((one) => {
    const write = writeFor(one, world);
    if (!write) return [];
    const { name, verb, id, body } = write;
    const isHeld = !overRest && (records.has(id) || (verb === 'close' && sessions.has(id)));
    const refusal = isHeld ? 'earlier_write_refused' : world.model.apply(write);
    if (refusal) {
      records.add(id);
      sessions.add(body.session_id).add(world.model.tables[name][id]?.session_id);
    }
    return { request: queued(name, verb, id, body), expected: `${name} ${verb} ${refusal ?? 'taken'}` };
  });
}

async function refusalsOf(admin, writes, overRest) {
  if (!overRest) return (await admin.sync({ writes, limit: 1 })).results.map(({ error }) => error?.code);
  const codes = [];
  for (const write of writes) codes.push((await send(admin, write)).body.code);
  return codes;
}

async function createWorld() {
  const farm = await createFarm(server.url);
  const varieties = [farm.variety, await make(farm, 'varieties')];
  const cells = [
    farm.cell,
    { ...farm.cell, grade_id: farm.grades[0].id },
    { ...farm.cell, variety_id: varieties[1].id },
  ];
  const model = new StockModel();
  for (const [days, batch] of [
    [0, 1],
    [0, 2],
    [1, 1],
    [9, 1],
  ]) {
    const body = { farm_id: farm.farm.id, date: daysAgo(days), batch };
    model.apply({ name: 'grading-sessions', verb: 'create', id: sessionId(body), body });
    await farm.admin.create('grading-sessions', body);
  }
  for (const cell of cells) {
    const body = { ...cell, kind: 'correction', stems: 40, date: daysAgo(2), reason: 'Opening count' };
    const { id } = await farm.admin.create('graded-adjustments', body);
    model.apply({ name: 'graded-adjustments', verb: 'create', id, body });
  }
  return { farm, varieties, cells, model };
}

async function expectStock({ farm, cells, model }) {
  const stored = await farm.admin.list('/graded-stock');
  for (const cell of cells) {
    const row = stored.find(({ variety_id, grade_id }) => variety_id === cell.variety_id && grade_id === cell.grade_id);
    expect(row ?? { on_hand: 0, allocated: 0, available: 0, short: 0, by_age: [] }).toMatchObject(model.stock(cell));
  }
}

async function expectFigures({ farm: { admin, reasons }, varieties, model }) {
  const figures = (belongs) => figuresOf(model.stems('grade-counts', belongs), model.stems('reject-counts', belongs));
  const dateOf = (row) => model.tables['grading-sessions'][row.session_id].date;
  const dates = [9, 1, 0].map(daysAgo);

  for (const { id, status, lastClosed } of model.all('grading-sessions')) {
    const session = await admin.read(`/grading-sessions/${id}`);
    expect(session).toMatchObject({ status, ...figures((row) => row.session_id === id) });
    const total = (rows) => rows.reduce((all, row) => all + row.stems, 0);
    expect(total(session.closed_stems)).toBe(total(lastClosed));
  }
  for (const { id, on_hand } of await admin.list('/graded-stock'))
    expect((await admin.list(`/graded-stock/${id}/movements`)).reduce((all, row) => all + row.stems, 0)).toBe(on_hand);

  const byDay = dates.flatMap((date) =>
    varieties.map(({ id, name }) => ({
      date,
      variety: name,
      ...figures((row) => dateOf(row) === date && row.variety_id === id),
    })),
  );
  expect(await admin.report('grading', dates[0], today())).toMatchObject({
    rows: byDay.filter(({ graded, rejected }) => graded + rejected),
    totals: figures(() => true),
  });
  const byWeek = [...new Set(dates.map(isoWeek))].flatMap((week) =>
    varieties.flatMap(({ id, name }) =>
      reasons.slice(0, 2).map((reason) => {
        const belongs = (row) => isoWeek(dateOf(row)) === week && row.variety_id === id && row.reason_id === reason.id;
        return { week, variety: name, reason: reason.label, stems: model.stems('reject-counts', belongs) };
      }),
    ),
  );
  expect((await admin.report('rejects', dates[0], today())).rows).toEqual(byWeek.filter((row) => row.stems));
}

test('Given any mix of grading, adjustments and orders, then answers, figures and a tablet agree with the rules', async () => {
  const seen = new Set();
  const days = fc.asyncProperty(fc.array(batch, { minLength: 14, maxLength: 14 }), async (batches) => {
    const world = await createWorld();
    const { admin } = world.farm;
    const tablet = followerOf(admin, 6);
    await tablet.pull();

    for (const one of batches) {
      const planned = plan(one, world);
      const codes = await refusalsOf(
        admin,
        planned.map(({ request }) => request),
        one.overRest,
      );
      expect(codes.map((code, index) => planned[index].expected.replace(/\S+$/, code ?? 'taken'))).toEqual(
        planned.map(({ expected }) => expected),
      );
      for (const { expected } of planned) seen.add(expected);
      await Promise.all([expectStock(world), tablet.pullPage()]);
    }

    await Promise.all([expectFigures(world), tablet.pull()]);
    for (const name of [...Object.keys(world.model.tables), 'graded-stock'])
      expect(tablet.tables[name] ?? {}).toEqual(byId(await admin.list(`/${name}`)));
  });
  await fc.assert(days, { seed: 2027, numRuns: 10 * EFFORT, endOnFailure: true });

  // The runs are only worth something while they reach these.
  const wanted = [
    'orders deliver taken',
    'orders release taken',
    'orders confirm insufficient_stock',
    'orders update insufficient_stock',
    'graded-adjustments create insufficient_stock',
    'grade-counts update session_closed',
    'grading-sessions reopen taken',
    'grading-sessions close earlier_write_refused',
  ];
  expect(wanted.filter((answer) => !seen.has(answer))).toEqual([]);
});
