import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { clientOf, daysAgo, today } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { queued } from '../support/follower.js';
import { idsOf, minutesAgo, outcome } from '../support/outcome.js';
import { attempt, EVERY_WRITE, make, PHOTO, sampleWrite, send, upload } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const MB = 1024 * 1024;

const server = serverForFile();
let farm;
let admin;
async function newFarm() {
  farm = await createFarm(server.url);
  ({ admin } = farm);
}
beforeAll(newFarm);

const postBytes = (path, bytes) =>
  admin
    .post(path)
    .type('json')
    .serialize((body) => body)
    .send(bytes);

describe('Conventions', () => {
  test('Given no token, when the health is asked, then it answers', async () => {
    expect(await clientOf(server.url).read('/health')).toMatchObject({ status: 'ok' });
  });

  test('Given ids in capitals and a time with an offset, when they are sent, then they come back in lower case and UTC', async () => {
    const id = randomUUID();
    const given = { id: id.toUpperCase(), block_id: farm.block.id.toUpperCase() };
    await make(farm, 'scout-observations', { ...given, observed_at: '2024-05-02T00:30:00+03:00' });

    const stored = { id, block_id: farm.block.id, observed_at: '2024-05-01T21:30:00.000Z', date: '2024-05-02' };
    expect(await admin.read(`/scout-observations/${given.id}`)).toMatchObject(stored);
    expect(await admin.list(`/scout-observations?block_id=${given.block_id}`)).toMatchObject([stored]);
    expect(await outcome(attempt(farm, 'scout-observations', { id }))).toBe('200');
    expect(await admin.remove('scout-observations', given)).toMatchObject({ id, deleted: true });
  });

  const OWNED = Object.fromEntries(
    'company_id status stock low paid total number user_id graded rejected closed_stems photo_path revenue due_on ref_id invoice_id pay_run_id stages alert_open email deleted seq'
      .split(' ')
      .map((field) => [field, 'forged']),
  );
  test.each(EVERY_WRITE)(
    "Given %s, when a body to %s holds the server's fields, then they are ignored",
    async (name, verb) => {
      const write = await sampleWrite(farm, name, verb);
      const { status, text } = await send(admin, { ...write, body: { ...OWNED, ...write.body } });

      expect(status).toBeLessThan(300);
      expect(text).not.toContain('forged');
    },
  );

  test('Given an edit of one field, when it is stored, then the others stay and lines are replaced whole', async () => {
    const variety = await make(farm, 'varieties', { archived: true });
    expect(await admin.update('varieties', variety, { colour: null })).toEqual({
      ...variety,
      colour: null,
      updated_at: expect.any(String),
    });

    const order = await farm.order([10, 20]);
    expect(await admin.update('orders', order, { lines: [order.lines[1]] })).toMatchObject({
      lines: [{ stems: 20 }],
      total: 200,
    });
  });

  test.each(['grading-sessions', 'graded-adjustments', 'invoices', 'weather-readings', 'stock-moves'])(
    'Given one of the %s, when it is edited or deleted, then that is not allowed',
    async (name) => {
      const path = `/${name}/${(await make(farm, name)).id}`;

      expect([await outcome(admin.patch(path, {})), await outcome(admin.delete(path))]).toEqual([
        '405 not_allowed',
        '405 not_allowed',
      ]);
    },
  );

  test.each([
    ['post', '/graded-stock', '405 not_allowed'],
    ['post', '/users', '405 not_allowed'],
    ['delete', '/company', '405 not_allowed'],
    ['delete', '/harvests', '405 not_allowed'],
    ['get', '/nothing', '404 not_found'],
    ['post', '/nothing', '404 not_found'],
    ['get', '/reports/nothing', '404 not_found'],
    ['get', '/harvests/12', '404 not_found'],
    ['patch', `/harvests/${'0'.repeat(8)}-0000-4000-8000-${'0'.repeat(12)}`, '404 not_found'],
    ['post', '/orders/12/fly', '404 not_found'],
    ['get', '/harvests/%E0%A4%A', '400 bad_request'],
    ['post', '/harvests', '422 planting_id stems'],
  ])('Given %s %s, then the answer is %s with a message', async (method, path, expected) => {
    const response = await admin[method](path);

    expect(await outcome(response)).toBe(expected);
    expect(response.body.message).toMatch(/\w\.$/);
  });

  test('Given broken JSON or gzip, when it is sent, then it is a bad request', async () => {
    expect(await outcome(postBytes('/varieties', '{"name":'))).toBe('400 bad_request');
    expect(await outcome(postBytes('/varieties', '{}').set('Content-Encoding', 'gzip'))).toBe('400 bad_request');
  });

  test('Given gzip, when a request uses it or asks for it, then it works both ways', async () => {
    const zipped = postBytes('/varieties', gzipSync('{"name":"Zipped"}')).set('Content-Encoding', 'gzip');
    expect((await zipped).body.name).toBe('Zipped');

    const encodingFor = async (wanted) =>
      (await admin.get('/reject-reasons').set('Accept-Encoding', wanted)).headers['content-encoding'];
    expect([await encodingFor('gzip'), await encodingFor('identity')]).toEqual(['gzip', undefined]);
  });
});

describe('Limits', () => {
  const tooLarge = (limit) => ({ status: 413, body: { code: 'too_large', message: expect.stringContaining(limit) } });

  test('Given JSON of 2 MB and of a byte more, zipped or not, when it is sent, then the larger is refused', async () => {
    const padded = (bytes) => '{"limit":1}'.padEnd(bytes);

    expect(await outcome(postBytes('/sync', padded(2 * MB)))).toBe('200');
    expect(await postBytes('/sync', padded(2 * MB + 1))).toMatchObject(tooLarge('2 MB'));
    expect(await postBytes('/sync', gzipSync(padded(2 * MB + 1))).set('Content-Encoding', 'gzip')).toMatchObject(
      tooLarge('2 MB'),
    );
  });

  test('Given a photo of 10 MB and of a byte more, when it is sent, then the larger is refused', async () => {
    const seen = await make(farm, 'scout-observations');

    expect(await outcome(upload(admin, seen, Buffer.concat([PHOTO], 10 * MB)))).toBe('200');
    expect(await upload(admin, seen, Buffer.concat([PHOTO], 10 * MB + 1))).toMatchObject(tooLarge('10 MB'));
  });

  test('Given 1,001 and 1,000 writes, when they are synced, then only the 1,000 are stored, and listed 200 a page', async () => {
    await newFarm();
    const harvest = { planting_id: farm.planting.id, stems: 1 };
    const writes = Array.from({ length: 1001 }, () => queued('harvests', 'create', randomUUID(), harvest));

    expect(await admin.post('/sync', { writes })).toMatchObject(tooLarge('1,000'));
    await admin.sync({ writes: writes.slice(1), limit: 1 });
    expect(await admin.list('/harvests')).toHaveLength(200);
    const { data, next } = await admin.read('/harvests?limit=1000');
    expect([data.length, next]).toEqual([1000, null]);
  });

  test.each([
    ['/harvests?limit=1001', '422 limit'],
    ['/harvests?limit=0', '422 limit'],
    ['/harvests?after=nonsense', '422 after'],
    ['/harvests?from=2026-02-30', '422 from'],
    ['/harvests?updated_since=yesterday', '422 updated_since'],
    ['/orders?status=lost', '422 status'],
    ['/reports/production?from=2016-01-01&to=2025-12-31', '200'],
    ['/reports/production?from=2016-01-01&to=2026-01-02', '422 to'],
    ['/reports/grading?from=2026-01-02&to=2026-01-01', '422 to'],
    ['/reports/grading', '422 from to'],
  ])('Given %s, then the answer is %s', async (path, expected) => {
    expect(await outcome(admin.get(path))).toBe(expected);
  });
});

describe('Lists', () => {
  beforeEach(newFarm);
  const harvestsOn = (...days) => Promise.all(days.map((ago) => make(farm, 'harvests', { date: daysAgo(ago) })));
  const listed = async (path) => idsOf(await admin.list(path));

  test.each(['', '&updated_since=2000-01-01T00:00:00Z', '&order=newest'])(
    'Given pages of two%s, when rows are edited and deleted between pages, then none is skipped',
    async (query) => {
      const harvests = await harvestsOn(0, 0, 1, 1, 1, 2, 3);
      const seen = new Set();
      let page = { next: '' };
      for (let turn = 0; page.next !== null; turn++) {
        page = await admin.read(`/harvests?limit=2${query}&after=${page.next}`);
        for (const { id } of page.data) seen.add(id);
        if (turn > 1) continue;
        await admin.remove('harvests', page.data[1]);
        await admin.update('harvests', page.data[0], { stems: 5 });
        await admin.update(
          'harvests',
          harvests.find(({ id }) => !seen.has(id)),
          { stems: 6 },
        );
      }

      expect([...seen].sort()).toEqual(idsOf(harvests));
    },
  );

  test('Given rows of several days, parents and statuses, when a list is filtered, then both ends are included', async () => {
    const harvests = await harvestsOn(4, 3, 2, 1);
    const elsewhere = await make(farm, 'harvests', { planting_id: (await make(farm, 'plantings')).id });
    const [requested, cancelled] = [await farm.order(1), await farm.order(1, ['cancel'])];

    expect(await listed(`/harvests?from=${daysAgo(3)}&to=${daysAgo(2)}`)).toEqual(idsOf(harvests.slice(1, 3)));
    expect(await listed(`/harvests?planting_id=${elsewhere.planting_id}`)).toEqual([elsewhere.id]);
    expect(await listed('/orders?status=cancelled')).toEqual([cancelled.id]);
    expect(await listed(`/orders?status=requested,packed&to=${today()}`)).toEqual([requested.id]);
    expect((await admin.list('/harvests?order=newest')).map(({ date }) => date)).toEqual([0, 1, 2, 3, 4].map(daysAgo));
  });

  test('Given an earlier server time, when changes are asked, then old offline entries, figures and deletions come', async () => {
    const [, gone] = await harvestsOn(0, 0);
    const session = await farm.openSession();
    await farm.order(1);
    const { server_time } = await admin.read('/harvests');
    const late = await make(farm, 'harvests', { date: daysAgo(7), updated_at: minutesAgo(7 * 24 * 60) });
    await admin.remove('harvests', gone);
    await farm.count(session, 50);

    expect(await admin.list(`/harvests?updated_since=${server_time}`)).toEqual([late, { id: gone.id, deleted: true }]);
    expect(await admin.list(`/grading-sessions?updated_since=${server_time}`)).toMatchObject([{ graded: 50 }]);
  });
});
