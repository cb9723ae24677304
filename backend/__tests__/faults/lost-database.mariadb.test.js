import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { createDatabaseLink } from '../support/database-link.js';
import { createFarm } from '../support/farm.js';
import { installationForFile, runCommand } from '../support/installation.js';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
// As long as a tablet waits.
const PATIENCE_MS = 15_000;
// The server looks it up just after it has locked the company.
const WRITE_ID = randomUUID();

const site = installationForFile();
let link;
let server;

beforeAll(async () => {
  link = await createDatabaseLink(site.env.DATABASE_URL);
  server = await site.start({ DATABASE_URL: link.url });
});
afterAll(() => link.close());

describe.each(['cut', 'hang'])('a link to the database that fails (%s)', (failure) => {
  test.each([
    ['while the company is locked', WRITE_ID],
    ['as a commit is sent', 'COMMIT;'],
  ])('Given it fails %s, when it is back, then the refused entry is stored once', async (_, statement) => {
    const farm = await createFarm(server.url);
    await farm.grade(100);
    const body = { ...farm.cell, kind: 'discard', stems: -10, reason: 'Wilted', write_id: WRITE_ID };
    const discard = () => farm.admin.post('/graded-adjustments', body).timeout(PATIENCE_MS);

    link.failAfter(statement, link[failure]);
    expect(await discard()).toMatchObject(UNAVAILABLE);
    link.mend();

    // The database may hold the lost connection's lock for a few seconds more.
    let answer = await discard();
    for (let retry = 0; answer.status === 503 && retry < 3; retry += 1) answer = await discard();
    expect(answer.body).toMatchObject({ stems: -10 });
    expect(await farm.stock()).toMatchObject({ on_hand: 90 });
  });

  test('Given more requests than connections, when it fails, then each gets 503 in time, and all work afterwards', async () => {
    const { admin } = await createFarm(server.url);
    const calls = [() => admin.get('/health'), () => admin.get('/graded-stock'), () => admin.post('/sync', {})];
    const statuses = () =>
      Promise.all(Array.from({ length: 42 }, async (_, n) => (await calls[n % 3]().timeout(PATIENCE_MS)).status));
    expect(await statuses()).toEqual(Array(42).fill(200));

    link[failure]();
    expect(await statuses()).toEqual(Array(42).fill(503));
    link.mend();

    // Connections that were begun during the failure must fail too, and take a request each with them.
    await statuses();
    expect(await statuses()).toEqual(Array(42).fill(200));
  });
});

test('Given a backup in progress, when the link is cut, then it fails and leaves no file', async () => {
  link.failAfter('SELECT * FROM `harvests`', link.cut);
  const result = await runCommand({ ...site.env, DATABASE_URL: link.url }, 'backup');
  link.mend();

  expect(result).toEqual({ code: 1, output: expect.not.stringMatching(/^\s+at /m) });
  expect(readdirSync(site.inFolder('backups'))).toEqual([]);
});

test('Given those failures, when the books and the log are read, then both are clean', async () => {
  expect(await site.run('check')).toMatchObject({ code: 0 });
  expect(server.log()).not.toMatch(/^\s+at /m);
});
