import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { LIMITS, MAX_PHOTO_BYTES } from '../../../valueobjects/index.js';
import { createFarm } from '../support/farm.js';
import { photoOf, sendPhoto } from '../support/full-farm.js';
import { installationForFile } from '../support/installation.js';

const MB = 1024 * 1024;

const site = installationForFile();
let server;
let admin;
let observation;

beforeAll(async () => {
  server = await site.start({}, ['--max-old-space-size=128']);
  const farm = await createFarm(server.url);
  admin = farm.admin;
  observation = await admin.create('scout-observations', { block_id: farm.block.id, pest: 'Thrips', severity: 1 });
});

// The heap's cap does not cover buffers, so the peak of the whole process is read as well.
afterEach(() => {
  const peakKb = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1];
  expect(peakKb / 1024).toBeLessThan(400);
});

const tooLarge = (limit) => ({ status: 413, body: { code: 'too_large', message: expect.stringContaining(limit) } });
const outcomeOf = async (request) => request.then(({ status, body }) => ({ status, body }));
const post = (path, body) => outcomeOf(admin.post(path).type('json').send(body));

test('Given 2 MB of JSON, when it is sent, then it is read, and one byte more is refused', async () => {
  expect(await post('/sync', '{}'.padEnd(LIMITS.jsonBytes))).toMatchObject({ status: 200 });
  expect(await post('/sync', '{}'.padEnd(LIMITS.jsonBytes + 1))).toEqual(tooLarge('2 MB'));
});

test.each(['/sync', '/auth/login'])(
  'Given a small gzip that holds a gigabyte, when many are sent to %s, then each is refused',
  async (path) => {
    const bomb = Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(MB, ' '))));
    const send = () => outcomeOf(admin.post(path).set('Content-Encoding', 'gzip').type('bin').send(bomb));

    expect(await Promise.all(Array.from({ length: 10 }, send))).toEqual(Array(10).fill(tooLarge('2 MB')));
  },
);

test('Given JSON that is nested very deep, when it is sent, then it is refused', async () => {
  const deep = `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`;
  expect(await post('/varieties', deep)).toMatchObject({ status: 422 });
});

test('Given 1,000 writes, when they are synced, then all are taken, and with one more none is', async () => {
  const writes = Array.from({ length: LIMITS.syncWrites + 1 }, (_, n) => ({
    write_id: randomUUID(),
    method: 'POST',
    path: '/suppliers',
    body: { name: `Supplier ${n}` },
  }));

  expect(await post('/sync', { writes })).toEqual(tooLarge('1,000'));
  expect(await admin.list('/suppliers')).toEqual([]);
  const { results } = await admin.sync({ writes: writes.slice(1) });
  expect(results.map(({ status }) => status)).toEqual(Array(LIMITS.syncWrites).fill(201));
});

test('Given 2 MB of the smallest possible entries, when they are sent as writes or as lines, then they are refused', async () => {
  const entries = Array(600_000).fill({});
  expect(await post('/sync', { writes: entries })).toEqual(tooLarge('1,000'));
  expect(await post('/orders', { lines: entries })).toMatchObject({ status: 422 });
});

test('Given a photo of 10 MB, when it is sent, then it comes back whole, and a larger one does not replace it', async () => {
  const photo = photoOf(MAX_PHOTO_BYTES);

  expect(await outcomeOf(sendPhoto(admin, observation, photo))).toMatchObject({ status: 200 });
  for (const bytes of [MAX_PHOTO_BYTES + 1, 300 * MB]) {
    expect(await outcomeOf(sendPhoto(admin, observation, photoOf(bytes)))).toEqual(tooLarge('10 MB'));
  }

  expect((await admin.get(`/scout-observations/${observation.id}/photo`)).body.equals(photo)).toBe(true);
});

test('Given a report over ten years, when it is asked for, then it is given, and one day more is refused', async () => {
  expect((await admin.get('/reports/production?from=2020-01-01&to=2030-01-01')).status).toBe(200);
  expect(await outcomeOf(admin.get('/reports/production?from=2020-01-01&to=2030-01-02'))).toMatchObject({
    status: 422,
    body: { fields: { to: expect.stringContaining('ten years') } },
  });
});

test('Given a page size over its limit, when it is asked for, then it is refused', async () => {
  expect((await admin.get(`/suppliers?limit=${LIMITS.listPage + 1}`)).status).toBe(422);
  expect(await post('/sync', { limit: LIMITS.syncPage + 1 })).toMatchObject({ status: 422 });
});
