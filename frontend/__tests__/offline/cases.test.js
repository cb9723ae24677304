import { once } from 'node:events';
import { createServer } from 'node:http';
import { daysAgo, today } from '../../../backend/__tests__/support/client.js';
import { createDatabase } from '../../../backend/__tests__/support/database.js';
import { serverForFile, startServer } from '../../../backend/__tests__/support/server.js';
import { formatDay } from '../../../valueobjects/index.js';
import { moveToOpenBatch } from '../../offline/attention.js';
import { createApi } from '../../proxies/api.proxy.js';
import { credentialsOf, farmWithTablets, stemsOf, todayOn, upTo } from './support/farm.js';
import { LINKS } from './support/tablet.js';

const YEAR_MS = 365 * 86_400_000;
const server = serverForFile();
let farm;
beforeEach(async () => (farm = await farmWithTablets(server.url)));

test('Two tablets: given both open the session offline, when they enter 400 and 250, then one session has 650', async () => {
  const tablets = [await farm.tablet(), await farm.tablet(await farm.admin.invite('grader'))];
  for (const [index, tablet] of tablets.entries())
    await farm.countOn(tablet, await farm.openOn(tablet), [400, 250][index]);

  for (const tablet of [...tablets, ...tablets]) await tablet.sync();

  const sessions = await farm.admin.list('/grading-sessions');
  expect(sessions).toMatchObject([{ graded: 650, status: 'open' }]);
  for (const tablet of tablets) expect(tablet.rows('grading-sessions')).toEqual(sessions);
});

test('Late entries: given a closed session, when 30 counts arrive, then all wait, and one tap moves them to batch 2', async () => {
  const { id } = await farm.openSession();
  const late = await farm.tablet(await farm.admin.invite('grader'));
  for (const stems of upTo(30)) await farm.countOn(late, { id }, stems);
  await late.write('grading-sessions', 'close', id);
  await farm.admin.act('grading-sessions', { id }, 'close');

  await late.sync();
  await late.restart();
  expect(late.refused.map(({ movable, error }) => [movable, error.code])).toEqual(
    Array(30).fill([true, 'session_closed']),
  );
  expect(late.get('grading-sessions', id).graded).toBe(0);

  const [target] = await moveToOpenBatch(
    late.user,
    late.refused.map((entry) => entry.id),
  );
  await late.sync();
  expect(await farm.admin.read(`/grading-sessions/${target}`)).toMatchObject({ batch: 2, status: 'open', graded: 465 });
  expect(stemsOf(await farm.admin.list('/grade-counts'))).toEqual(upTo(30));
  expect(late.state).toMatchObject({ pending: 0, attention: 0 });
});

test('Replay: given a lost answer and then an ended token, when the user signs in again, then it is closed at 600', async () => {
  const grader = await farm.admin.invite('grader');
  const tablet = await farm.tablet(grader);
  const session = await farm.openOn(tablet);
  for (const stems of [300, 200, 100]) await farm.countOn(tablet, session, stems);
  await tablet.write('grading-sessions', 'close', session.id);
  tablet.link = LINKS.losesAnswers;
  await tablet.sync();
  expect(farm.stockOn(tablet)).toMatchObject({ on_hand: 600, pending: true });

  await farm.admin.invite('grader', grader.user.email);
  tablet.link = LINKS.up;
  await tablet.sync();
  expect(tablet.engine).toMatchObject({ status: 'signedOut', expired: true });

  await tablet.signIn(credentialsOf(grader));
  expect(await farm.admin.list('/grading-sessions')).toMatchObject([{ status: 'closed', graded: 600 }]);
  expect(farm.stockOn(tablet)).toEqual(await farm.stock());
  expect(farm.stockOn(tablet).on_hand).toBe(600);
  expect(tablet.state).toMatchObject({ pending: 0, attention: 0 });
});

test('Replay: given a stored harvest of 420 whose answer timed out, when it is corrected, then there is one of 240', async () => {
  const tablet = await farm.tablet();
  const { id } = await farm.harvestOn(tablet, 420);
  tablet.link = LINKS.losesAnswers;
  await tablet.sync();
  await tablet.write('harvests', 'update', id, { stems: 240 });

  tablet.link = LINKS.up;
  await tablet.sync();
  expect(stemsOf(await farm.admin.list('/harvests'))).toEqual([240]);
  expect(stemsOf(tablet.rows('harvests'))).toEqual([240]);
  expect(tablet.state).toMatchObject({ pending: 0, attention: 0 });
});

test('Blocked queue: given a refused harvest, when 30 good ones follow, then they arrive and it stays with its reason', async () => {
  const { block_id, variety_id } = farm.planting;
  const bed = await farm.admin.create('plantings', {
    block_id,
    variety_id,
    plants: 1,
    stems_per_plant_week: 1,
    planted_on: daysAgo(90),
  });
  const tablet = await farm.tablet();
  await farm.admin.act('plantings', bed, 'stage', { stage: 'uprooted', date: daysAgo(1) });
  await farm.harvestOn(tablet, 999, { planting_id: bed.id });
  for (const stems of upTo(30)) await farm.harvestOn(tablet, stems);

  await tablet.sync();
  expect(stemsOf(await farm.admin.list('/harvests'))).toEqual(upTo(30));
  expect(stemsOf(tablet.rows('harvests'))).toEqual(upTo(30));
  expect(tablet.refused).toMatchObject([{ input: { stems: 999 }, error: { code: 'planting_uprooted' } }]);
});

test('False signal: given a hang and then a carrier’s page, when all is well again, then the entry is sent once', async () => {
  let behaviour = 'hang';
  const carrier = createServer((_request, response) => {
    if (behaviour === 'page') response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Buy a bundle</h1>');
  }).listen(0, '127.0.0.1');
  await once(carrier, 'listening');
  const tablet = await farm.tablet();
  const viaCarrier = createApi({ serverUrl: `http://127.0.0.1:${carrier.address().port}`, timeout: 200 });
  tablet.link = (send, call, body) => (behaviour === 'well' ? send() : viaCarrier[call](body));

  try {
    const [saved] = await tablet.submit([
      { resource: 'harvests', action: 'create', input: { planting_id: farm.planting.id, stems: 420 } },
    ]);
    expect(saved).toMatchObject({ pending: true, record: { stems: 420, pending: true } });
    behaviour = 'page';
    await tablet.sync();
    expect(tablet.state).toMatchObject({ online: false, pending: 1, attention: 0 });

    behaviour = 'well';
    const emptied = new Promise((resolve) => tablet.engine.subscribe(() => tablet.state.pending === 0 && resolve()));
    // Its timer, and no event from the radio, is all that it has to go by.
    tablet.link = (send) => ((tablet.link = LINKS.up), LINKS.down(send));
    tablet.engine.setForeground(true);
    await emptied;
  } finally {
    tablet.engine.setForeground(false);
    carrier.close().closeAllConnections();
  }
  expect(stemsOf(await farm.admin.list('/harvests'))).toEqual([420]);
});

test('Shared tablet: given A signs out with 3 counts queued, when B uses it, then nothing is sent, shown or lost', async () => {
  const [a, b] = [await farm.admin.invite('grader'), farm.admin];
  const session = await farm.openSession();
  const tablet = await farm.tablet(a);
  tablet.link = LINKS.down;
  for (const stems of upTo(3)) await farm.countOn(tablet, session, stems);
  await tablet.engine.signOut();
  expect(tablet.disk.size('/cache/')).toBe(0);

  tablet.link = LINKS.up;
  await tablet.signIn(credentialsOf(b));
  expect(tablet.rows('grade-counts')).toEqual([]);
  expect(tablet.state.pending).toBe(0);
  await tablet.engine.signOut();
  expect(await farm.admin.list('/grade-counts')).toEqual([]);

  await tablet.signIn(credentialsOf(a));
  expect(stemsOf(await farm.admin.list('/grade-counts'))).toEqual([1, 2, 3]);
});

test('Full storage: given 200 queued writes, when storage fills and the app restarts, then all 200 are there', async () => {
  const tablet = await farm.tablet();
  for (const stems of upTo(200)) await farm.harvestOn(tablet, stems);
  const { disk } = tablet;
  disk.texts.set('another part of the app', 'x'.repeat(disk.limits.all - disk.size()));

  let saved = 200;
  const failure = await (async () => {
    for (;;) saved = (await farm.harvestOn(tablet, saved + 1)).stems;
  })().catch((error) => error);
  expect(failure.message).toMatch(/^Not saved/);
  expect(disk.size('/cache/')).toBe(0);
  expect(stemsOf(tablet.rows('harvests'))).toEqual(upTo(saved));

  await tablet.restart();
  expect(stemsOf(tablet.rows('harvests'))).toEqual(upTo(saved));
  await tablet.sync();
  expect(stemsOf(await farm.admin.list('/harvests?limit=1000'))).toEqual(upTo(saved));
  expect(tablet.state.pending).toBe(0);
});

test.each([
  ['from the start', { now: () => Date.now() + YEAR_MS }, 0],
  ['since it last synced', {}, YEAR_MS],
])(
  'Clock: given a tablet a year fast %s, when another corrects its edit, then the correction stands',
  async (_, options, jump) => {
    const order = await farm.order(100);
    const [fast, right] = [await farm.tablet(farm.admin, options), await farm.tablet()];
    await fast.restart();
    fast.clockError = jump;
    await fast.write('orders', 'update', order.id, { carrier: 'Wrong' });
    await farm.harvestOn(fast, 50);
    await fast.sync();

    await right.sync();
    await right.write('orders', 'update', order.id, { carrier: 'Right' });
    await right.sync();
    await fast.sync();
    expect(fast.get('orders', order.id).carrier).toBe('Right');
    expect(await farm.admin.list('/harvests')).toMatchObject([{ date: today() }]);
    expect(todayOn(fast)).toBe(today());
  },
);

test('Midnight: given 00:30 on 1 March in Nairobi and a server in UTC, when 1 March is picked, then it is today', async () => {
  const shift = Date.parse(`${new Date().getFullYear() + 3}-03-01T00:30:00+03:00`) - Date.now();
  const day = `${new Date().getFullYear() + 3}-03-01`;
  const database = await createDatabase();
  const clock = new URL('support/shifted-clock.js', import.meta.url).href;
  const midnight = await startServer({ ...database.env, TZ: 'UTC', CLOCK_SHIFT_MS: shift }, ['--import', clock]);
  try {
    const night = await farmWithTablets(midnight.url);
    const tablet = await night.tablet();
    expect(todayOn(tablet)).toBe(day);
    await night.harvestOn(tablet, 100, { date: day });
    await night.harvestOn(tablet, 20);
    await tablet.sync();

    expect(tablet.rows('harvests').map(({ date, pending }) => [formatDay(date).slice(0, 5), pending])).toEqual(
      Array(2).fill(['01/03', undefined]),
    );
    expect((await night.admin.report('grading', day)).totals.harvested).toBe(120);
  } finally {
    await midnight.stop();
    await database.drop();
  }
});
