import { clientOf } from '../support/client.js';
import { createDatabase } from '../support/database.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { byId, followerOf } from '../support/follower.js';
import { outcome } from '../support/outcome.js';
import { make, stockedItem } from '../support/samples.js';
import { startServer } from '../support/server.js';

let database;
let servers;
let farm;
let clients;
// MySQL serves several processes, which here start together on an empty database. SQLite serves one.
beforeAll(async () => {
  database = await createDatabase();
  servers = await Promise.all(
    Array.from({ length: database.env.DATABASE_URL ? 2 : 1 }, () => startServer(database.env)),
  );
});
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});
beforeEach(async () => {
  farm = await createFarm(servers[0].url);
  clients = servers.map(({ url }) => clientOf(url, { token: farm.admin.token }));
});

const atOnce = (count, step) =>
  Promise.all(Array.from({ length: count }, (_, index) => step(clients[index % clients.length], index)));

/** How many of the requests got each answer. */
async function tally(count, request) {
  const counts = {};
  for (const answer of await atOnce(count, (client, index) => outcome(request(client, index))))
    counts[answer] = (counts[answer] ?? 0) + 1;
  return counts;
}

test('Given 500 stems, when 50 orders of 100 are confirmed at once, then exactly 5 are', async () => {
  await farm.grade(500);
  const orders = await atOnce(50, () => farm.order(100));

  expect(await tally(50, (client, index) => client.post(`/orders/${orders[index].id}/confirm`))).toEqual({
    200: 5,
    '409 insufficient_stock': 45,
  });
  expect(await farm.stock()).toMatchObject({ allocated: 500, available: 0, short: 0 });
});

test.each([
  [
    'stock-moves',
    '409 insufficient_stock',
    5,
    async () => ({ item_id: (await stockedItem(farm, 5)).id, kind: 'issue', qty: -1 }),
  ],
  ['payments', '409 overpayment', 5, async () => ({ invoice_id: (await make(farm, 'invoices')).id, amount: 200 })],
  ['invoices', '409 duplicate', 1, async () => ({ order_id: (await make(farm, 'orders', {}, TO_SHIPPED)).id })],
  ['varieties', '409 duplicate', 1, () => ({ name: 'Twin' })],
  ['grading-sessions', '200', 1, () => ({ farm_id: farm.farm.id })],
])('Given 20 %s at once, then the rest get %s once %d are stored', async (name, refusal, taken, given) => {
  const body = await given();

  expect(await tally(20, (client) => client.post(`/${name}`, body))).toEqual({ 201: taken, [refusal]: 20 - taken });
});

test('Given ten shipped orders, when they are invoiced at once, then the numbers have no gap or repeat', async () => {
  const orders = await atOnce(10, () => make(farm, 'orders', {}, TO_SHIPPED));
  const invoices = await atOnce(10, (client, index) => client.create('invoices', { order_id: orders[index].id }));

  expect(invoices.map(({ number }) => Number(number.slice(4))).sort((a, b) => a - b)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});

test('Given counts racing a close, when a tablet and a poller follow, then stock and both have just the accepted ones', async () => {
  const session = await farm.openSession();
  await farm.count(session, 10);
  const tablet = followerOf(clients.at(-1), 3);
  const polled = {};
  let since = '2000-01-01T00:00:00Z';
  async function follow() {
    const [{ data, server_time }] = await Promise.all([
      clients[0].read(`/grade-counts?updated_since=${since}`),
      tablet.pull(),
    ]);
    Object.assign(polled, byId(data));
    since = server_time;
  }
  let isWriting = true;
  const writing = tally(40, (client, index) =>
    index === 30
      ? client.post(`/grading-sessions/${session.id}/close`)
      : client.post('/grade-counts', { session_id: session.id, ...farm.cell, stems: 10 }),
  ).finally(() => (isWriting = false));
  while (isWriting) await follow();
  const answers = await writing;
  await follow();

  const stored = await farm.admin.list('/grade-counts');
  expect([stored.length, (await farm.stock()).on_hand]).toEqual([1 + answers[201], 10 * stored.length]);
  expect([tablet.tables['grade-counts'], polled]).toEqual([byId(stored), byId(stored)]);
});
