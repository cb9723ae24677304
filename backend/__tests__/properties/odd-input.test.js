import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { parseEnvelope, parseWrite, REPORTS, RESOURCES } from '../../../valueobjects/index.js';
import { clientOf, newEmail, PASSWORD, today } from '../support/client.js';
import { EFFORT } from '../support/effort.js';
import { createFarm } from '../support/farm.js';
import { byId, followerOf } from '../support/follower.js';
import { outcome } from '../support/outcome.js';
import { attempt, EVERY_WRITE, make, sampleWrite } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const sample = (arbitrary, count, seed = 0) => fc.sample(arbitrary, { seed: 2027 + seed, numRuns: count * EFFORT });

const GOOD_TEXT = [
  ...['$1', '$$ $2 $name', '? :id', "'); DROP TABLE farms; --", '\\', 'a\\\'b\\"', '%_', '`"', 'a\r\n\tb'],
  ...['__proto__', 'constructor', 'toString', 'null', '007', '1e3', '2027-01-06', '{"a":1}'],
  ...['🌹'.repeat(50), 'İ'.repeat(100), 'ጽጌረዳ', 'وردة'],
];
const BAD_TEXT = ['a\0b', '\ud83c', 'a\udf39', 'a\x1ab', 'x'.repeat(101), '🌹'.repeat(101), ' \t'];
const MOMENTS = ['0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31', '2025-02-29', '2025-13'].flatMap((day) => [
  day,
  `${day}T00:00:00+23:59`,
  `${day}T00:00:00Z`,
  `${day}T23:59:59.999999999-23:59`,
]);
const NUMBERS = [0, -1, 1, 0.001, 0.1 + 0.2, 5e-324, 365, 1000, 1e7, -1e7, 1e9, 1e11, 2 ** 53, 1e21, 1.7e308, -1.7e308];
const IDS = ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];
// JSON.stringify cannot write these, so they are put in afterwards.
const RAW = { '<deep>': '['.repeat(5000) + ']'.repeat(5000), '<infinite>': '1e999', '<minus zero>': '-0' };
const SHAPES = [null, true, [], {}, [null], [[]], [{}], { toString: 1, length: 1 }, { $gt: '' }, ...Object.keys(RAW)];
SHAPES.push(JSON.parse('{"__proto__":{"role":"admin"},"constructor":null}'));
const ODD_TEXT = [...GOOD_TEXT, ...BAD_TEXT, ...MOMENTS, ...IDS, '', 'CLF', 'XXX', 'Etc/GMT+12', 'EST5EDT'];
const oddValue = fc.oneof(...[ODD_TEXT, NUMBERS, SHAPES].map((values) => fc.constantFrom(...values)));

const server = serverForFile();
let farm;
let admin;
let tablet;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
  tablet = followerOf(admin);
  await tablet.pull();
});

const asJson = (body) => JSON.stringify(body).replace(/"(<[a-z ]+>)"/g, (quoted, name) => RAW[name] ?? quoted);
const sendRaw = (client, method, path, body) => client[method.toLowerCase()](path).type('json').send(asJson(body));

/** Every place in a body, the body itself included. */
const placesIn = (value) => [
  [],
  ...Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) =>
    placesIn(inner).map((place) => [key, ...place]),
  ),
];
const valueAt = (body, place) => place.reduce((inner, key) => inner[key], body);
function withValue(body, [key, ...deeper], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(body) ? [...body] : { ...body }, { [key]: withValue(body[key], deeper, value) });
}

/** For each place, some odd values of any type, and the extremes of its own, which get past the first checks. */
const spoilings = (body, count) =>
  placesIn(body).flatMap((place, index) => {
    const was = valueAt(body, place);
    const extremes = typeof was === 'number' ? NUMBERS : /^\d{4}-\d\d-/.test(was) ? MOMENTS : [];
    const values = new Set([...sample(oddValue, count, index + asJson(Object.keys(body)).length), ...extremes]);
    return [...values].map((value) => (valid) => withValue(valid, place, value));
  });
const spoilt = (body, count) => spoilings(body, count).map((spoil) => spoil(body));

function isWellFormed(name, verb, body) {
  try {
    return Boolean(parseEnvelope(body) && parseWrite(RESOURCES[name], verb, body));
  } catch {
    return false;
  }
}

/** The requests that were answered with a server fault or with no JSON refusal. */
async function faultsAmong(requests) {
  const faults = [];
  for (let start = 0; start < requests.length; start += 25) {
    for (const { status, body, request } of await Promise.all(
      requests.slice(start, start + 25).map((send) => send()),
    )) {
      const isFault =
        status >= 500 ? !(status === 503 && request.url.includes('/weather?')) : status >= 400 && !body.code;
      if (isFault) faults.push(`${status} ${request.method} ${request.url} ${server.log().slice(-300)}`);
    }
  }
  return faults;
}

describe('Writes', () => {
  test.each(EVERY_WRITE)(
    'Given %s, when each part of a %s is spoilt in turn, then nothing fails',
    async (name, verb) => {
      async function nextWrite() {
        const write = await sampleWrite(farm, name, verb);
        const envelope = { id: null, write_id: null, updated_at: new Date().toISOString(), seen_at: null };
        return { ...write, body: { ...envelope, ...write.body } };
      }
      let write = await nextWrite();
      const all = spoilings(write.body, 4);
      const wellFormed = all.filter((spoil) => isWellFormed(name, verb, spoil(write.body)));
      const { method, path, body } = write;
      const writes = all
        .filter((spoil) => !wellFormed.includes(spoil))
        .map((spoil) => ({ method, path, body: spoil(body) }));
      while (writes.length)
        expect(await outcome(sendRaw(admin, 'POST', '/sync', { writes: writes.splice(0, 500), limit: 1 }))).toBe('200');

      // These reach the rules and the database, so each needs a record that is still as it was.
      for (const spoil of new Set(sample(fc.constantFrom(...wellFormed), name === 'users' ? 1 : 4, all.length))) {
        const sent = spoil(write.body);
        const { status, body: answer } = await sendRaw(admin, write.method, write.path, sent);
        expect(status < 500 ? null : [sent, server.log()]).toBeNull();
        const stored =
          status < 300 && !answer.deleted && name !== 'company' ? await admin.read(`/${name}/${answer.id}`) : {};
        expect(answer).toMatchObject(stored);
        if (status < 300 && verb !== 'update') write = await nextWrite();
      }
    },
  );

  test('Given accounts, invitations and syncs, when each part is spoilt in turn, then nothing fails', async () => {
    const account = { email: newEmail(), password: PASSWORD };
    const company = { name: 'A', country: 'KE', currency: 'KES', time_zone: 'UTC' };
    const write = { write_id: randomUUID(), method: 'POST', path: '/varieties', body: { name: 'A' } };
    const calls = {
      '/auth/register': { ...account, company, farm: { name: 'B', lat: null } },
      '/auth/login': account,
      '/auth/accept': { ...account, code: 'A' },
      '/invites': { email: newEmail(), role: 'scout' },
      '/sync': { cursor: tablet.cursor, limit: 1, writes: [write] },
    };

    const requests = Object.entries(calls).flatMap(([path, valid]) =>
      spoilt(valid, 5).map((body) => () => sendRaw(admin, 'POST', path, body)),
    );
    expect(await faultsAmong(requests)).toEqual([]);
  });

  test('Given odd names, ids, actions and methods in a path, when they are called or synced, then nothing fails', async () => {
    const { id } = await farm.order(1);
    const words = ['__proto__', 'constructor', 'toString', 'create', 'update', '%00', '%', '%ED%A0%BC', '*', ':id', ''];
    const paths = words.flatMap((word) => [`/${word}`, `/orders/${word}`, `/orders/${id}/${word}`, `/reports/${word}`]);
    const writes = paths.flatMap((path) => ['POST', 'PATCH', 'constructor'].map((method) => ({ method, path })));

    const requests = paths.flatMap((path) => ['get', 'post', 'delete'].map((method) => () => admin[method](path)));
    expect(await faultsAmong(requests)).toEqual([]);
    expect((await admin.sync({ writes, limit: 1 })).results.filter(({ status }) => status < 400)).toEqual([]);
  });

  test('Given a cursor that is spoilt inside, when it is sent, then nothing fails', async () => {
    const inside = (cursor) => JSON.parse(Buffer.from(cursor, 'base64url'));
    const spoiltCursors = (cursor) =>
      spoilt(inside(cursor), 4).map((one) => Buffer.from(asJson(one)).toString('base64url'));
    const cursors = [tablet.cursor, (await admin.sync({ limit: 9 })).cursor].flatMap(spoiltCursors);
    const lists = [
      '/grades?limit=1',
      '/harvests?limit=1&order=newest',
      '/grades?limit=1&updated_since=2000-01-01T00:00:00Z',
    ];
    await Promise.all([make(farm, 'harvests'), make(farm, 'harvests')]);

    const requests = cursors.map((cursor) => () => admin.post('/sync', { cursor, limit: 3 }));
    for (const path of lists)
      for (const after of spoiltCursors((await admin.read(path)).next))
        requests.push(() => admin.get(`${path}&after=${after}`));
    expect(await faultsAmong(requests)).toEqual([]);
  });
});

describe('Reads', () => {
  const KEYS =
    'limit after order updated_since from to status format farm_id planting_id variety_id __proto__ limit[a]';
  const text = fc.constantFrom(...ODD_TEXT, ...NUMBERS.map(String), 'newest', 'csv', 'open,');
  const query = fc.array(fc.tuple(fc.constantFrom(...KEYS.split(' ')), text), { minLength: 1, maxLength: 2 });

  test('Given odd and repeated query keys, when any list or report is asked, then nothing fails', async () => {
    await make(farm, 'graded-adjustments');
    const others = ['weather', `graded-stock/${(await farm.stock()).id}/movements`];
    const paths = [...Object.keys(RESOURCES), ...others, ...Object.keys(REPORTS).map((name) => `reports/${name}`)];

    const requests = paths.flatMap((path, index) =>
      sample(query, 8, index).map((pairs, turn) => {
        const given = Object.entries({ from: today(), to: today(), ...Object.fromEntries(pairs) });
        return () => admin.get(`/${path}?${new URLSearchParams(turn % 4 ? given : [...given, ...pairs])}`);
      }),
    );
    expect(await faultsAmong(requests)).toEqual([]);
  });

  test('Given whatever the odd writes stored, when every report and sync reads it, then nothing fails', async () => {
    const ranges = ['1970-01-01&to=1979-12-31', `${today()}&to=${today()}`, '2190-01-01&to=2199-12-31'];
    const requests = Object.keys(REPORTS).flatMap((name) =>
      ranges.map((range) => () => admin.get(`/reports/${name}?from=${range}&format=csv`)),
    );

    expect(await faultsAmong(requests)).toEqual([]);
    await Promise.all([tablet.pull(), followerOf(admin, 97).pull()]);
    expect(tablet.tables.items).toMatchObject(byId(await admin.list('/items')));
  });
});

describe('Text', () => {
  beforeAll(async () => {
    farm = await createFarm(server.url);
  });

  test.each(GOOD_TEXT)(
    'Given the text %j, when it is stored, searched by and reported, then it is intact',
    async (text) => {
      const { admin } = farm;
      const variety = await make(farm, 'varieties', { name: text });
      const seen = await make(farm, 'scout-observations', { pest: text, observed_at: '2025-01-01T00:00:00Z' });
      await make(farm, 'scout-observations', { pest: text, severity: 0 });
      await make(farm, 'expenses', { category: text });

      expect((await admin.read(`/varieties/${variety.id}`)).name).toBe(text);
      expect(await outcome(attempt(farm, 'varieties', { name: text }))).toBe('409 duplicate');
      expect(await admin.read(`/scout-observations/${seen.id}`)).toMatchObject({ pest: text, alert_open: false });
      expect((await admin.report('pnl', today())).rows).toContainEqual({ category: text, amount: 1999.99, budget: 0 });
    },
  );

  test.each(BAD_TEXT)('Given the text %j, when it is stored, then its field is refused', async (name) => {
    expect(await outcome(attempt(farm, 'varieties', { name }))).toBe('422 name');
  });

  test('Given a password with a NUL and emoji, when only its start is typed, then it is wrong', async () => {
    const [nobody, email, password] = [clientOf(server.url), newEmail(), 'eight 🌹 long\0and more'];
    await nobody.create('auth/register', { email, password, company: { name: 'A' }, farm: { name: 'B' } });
    const login = (password) => outcome(nobody.post('/auth/login', { email, password }));

    expect([await login(password), await login(password.split('\0')[0])]).toEqual(['200', '401 unauthenticated']);
  });
});
