import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { daysAgo } from '../../../backend/__tests__/support/client.js';
import { serverForFile } from '../../../backend/__tests__/support/server.js';
import { userPrefix } from '../../offline/keys.js';
import { unreachable } from '../../proxies/http.js';
import { credentialsOf, farmWithTablets, stemsOf, upTo } from './support/farm.js';
import { LINKS } from './support/tablet.js';

const server = serverForFile();
let farm;
beforeEach(async () => (farm = await farmWithTablets(server.url)));

const harvests = (count) =>
  upTo(count).map((stems) => ({
    resource: 'harvests',
    action: 'create',
    input: { planting_id: farm.planting.id, stems },
  }));
const timeOut = () => Promise.reject(unreachable({ timedOut: true }));

/** Runs `work` on a tablet whose bytes to and from the server are counted, headers included. */
async function metered(work) {
  const bytes = { count: 0 };
  const sockets = [];
  const meter = createServer((near) => {
    const far = connect(new URL(server.url).port, '127.0.0.1');
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('data', ({ length }) => (bytes.count += length));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(meter, 'listening');
  try {
    const tablet = await farm.tablet(farm.admin, { serverUrl: `http://127.0.0.1:${meter.address().port}` });
    bytes.count = 0;
    await work(tablet);
    return bytes.count;
  } finally {
    meter.close();
    sockets.forEach((socket) => socket.destroy());
  }
}

test('Given nothing new, when a tablet polls, then request and answer together are under 1 KB', async () => {
  expect(await metered((tablet) => tablet.sync())).toBeLessThan(1024);
});

test('Given 1,000 entries, when they are sent and come back, then each costs under 100 bytes', async () => {
  const bytes = await metered(async (tablet) => {
    await tablet.submit(harvests(1000), { wait: false });
    await tablet.sync();
    expect(tablet.state.pending).toBe(0);
  });
  expect(bytes).toBeLessThan(100_000);
});

test('Given a link that carries 40 writes at most, when 300 are queued, then batches shrink until all arrive, and regrow', async () => {
  const tablet = await farm.tablet();
  await tablet.submit(harvests(300), { wait: false });
  tablet.link = (send, _call, { writes }) => (writes.length > 40 ? timeOut() : send());
  for (let attempt = 0; attempt < 20 && tablet.state.pending > 0; attempt += 1) await tablet.sync();
  expect(stemsOf(await farm.admin.list('/harvests?limit=1000'))).toEqual(upTo(300));

  tablet.link = LINKS.up;
  await tablet.submit(harvests(1500), { wait: false });
  await tablet.sync();
  expect(Math.max(...tablet.requests.slice(-4).map(({ writes }) => writes.length))).toBeGreaterThan(300);
});

test('Given a link that carries 50 rows at most, when a tablet first syncs, then it shows progress and gets them all at once', async () => {
  const tablet = await farm.tablet();
  await tablet.submit(harvests(200), { wait: false });
  await tablet.engine.signOut();
  const seen = [];
  tablet.engine.subscribe(
    () => tablet.user && seen.push({ ...tablet.state.progress, rows: tablet.rows('harvests').length }),
  );
  tablet.link = (send, call, { limit }) => (call === 'sync' && limit > 50 ? timeOut() : send());

  await tablet.signIn(credentialsOf(farm.admin));
  for (let attempt = 0; attempt < 20 && !tablet.state.ready; attempt += 1) await tablet.sync();
  const total = Object.values(tablet.user.store.cache.tables).reduce((sum, { size }) => sum + size, 0);
  expect(seen).toContainEqual({ done: 40, total, rows: 0 });
  expect(new Set(seen.map(({ rows }) => rows))).toEqual(new Set([0, 200]));
});

test('Given writes of more than 2 MB in all, when they are sent, then they go in several requests', async () => {
  const tablet = await farm.tablet();
  const input = { block_id: farm.block.id, pest: 'Mites', severity: 1, note: '语'.repeat(2000) };
  await tablet.submit(Array(400).fill({ resource: 'scout-observations', action: 'create', input }), { wait: false });
  await tablet.sync();
  expect(tablet.state).toMatchObject({ pending: 0, attention: 0, online: true });
  expect(await farm.admin.list('/scout-observations?limit=1000')).toHaveLength(400);
});

test('Given a cursor that the server cannot continue, when the tablet syncs, then its cache is replaced and its queue sent', async () => {
  const tablet = await farm.tablet();
  const { cache } = tablet.user.store;
  cache.tables = { ...cache.tables, customers: new Map([['gone', { id: 'gone' }]]) };
  cache.cursor = 'from-before-a-restore';
  await farm.harvestOn(tablet, 7);
  await tablet.sync();
  await tablet.restart();
  expect(tablet.rows('customers')).toEqual([farm.customer]);
  expect(stemsOf(tablet.rows('harvests'))).toEqual([7]);
});

test('Given days that pass, when the tablet syncs, then finished records leave the cache and open ones stay', async () => {
  await farm.grade(100);
  await farm.count(await farm.openSession(daysAgo(1)), 5);
  const tablet = await farm.tablet();
  await farm.harvestOn(tablet, 7);
  await tablet.sync();
  tablet.link = async (send) => ({
    ...(await send()),
    server_time: new Date(Date.now() + 3 * 86_400_000).toISOString(),
  });

  await tablet.sync();
  expect(['harvests', 'grade-counts'].map((resource) => stemsOf(tablet.rows(resource)))).toEqual([[], [5]]);
  expect(farm.stockOn(tablet).on_hand).toBe(100);
});

test('Given a queue saved by the first release, when it is opened and sent, then every entry ends where it should', async () => {
  const tablet = await farm.tablet();
  const prefix = userPrefix(tablet.user.store.signIn);
  const saved = JSON.parse(readFileSync(new URL('fixtures/queue-format-1.json', import.meta.url), 'utf8'));
  for (const [key, entry] of Object.entries(saved)) tablet.disk.texts.set(prefix + key, JSON.stringify(entry));

  await tablet.restart();
  expect(tablet.state).toMatchObject({ unreadable: false, attention: 1 });
  await tablet.sync();
  expect(tablet.state).toMatchObject({ pending: 1, attention: 1 });
  expect(tablet.refused).toMatchObject([{ input: { name: 'Red Dawn' }, error: { code: 'duplicate' }, holds: 1 }]);
  expect(stemsOf(await farm.admin.list('/harvests'))).toEqual([240]);
  expect(await farm.admin.list('/grading-sessions')).toMatchObject([{ status: 'closed', graded: 900, rejected: 100 }]);
  expect(await farm.admin.list('/graded-stock')).toMatchObject([{ on_hand: 900, allocated: 500 }]);
});
