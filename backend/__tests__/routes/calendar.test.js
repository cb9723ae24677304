import { clientOf, newEmail, PASSWORD } from '../support/client.js';
import { createDatabase } from '../support/database.js';
import { createFarm, TO_SHIPPED } from '../support/farm.js';
import { outcome } from '../support/outcome.js';
import { attempt, make, sampleWrite, send } from '../support/samples.js';
import { startServer } from '../support/server.js';

const SHIFTED_CLOCK = new URL('../support/shifted-clock.js', import.meta.url).href;

let database;
let server;
let farm;
async function restartAt(instant, TZ) {
  await server?.stop();
  server = await startServer({ ...database.env, TZ, CLOCK_STARTS_AT: instant }, ['--import', SHIFTED_CLOCK]);
}
beforeAll(async () => {
  database = await createDatabase();
  // 00:30 on 1 March in Nairobi.
  await restartAt('2100-02-28T21:30:00Z', 'UTC');
  farm = await createFarm(server.url);
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

describe('Midnight', () => {
  test('Given 00:30 in Nairobi and a server in UTC, when 1 March is picked or left out, then it is today', async () => {
    for (const date of ['2100-03-01', undefined])
      expect((await make(farm, 'harvests', { date })).date).toBe('2100-03-01');

    expect((await farm.admin.report('grading', '2100-03-01')).totals.harvested).toBe(840);
  });

  test('Given the same moment in Kigali, when 1 March is picked, then it is still tomorrow', async () => {
    const rwandan = await createFarm(server.url, { country: 'RW' });

    expect(await outcome(attempt(rwandan, 'harvests', { date: '2100-03-01' }))).toBe('422 date');
  });

  const DAYS = ['2100-03-01', '2100-03-02'];
  const INSTANTS = ['2100-03-01T20:59:59Z', '2100-03-01T21:00:00Z'];
  test.each([
    ['harvests', 'create', 'date', DAYS],
    ['grading-sessions', 'create', 'date', DAYS],
    ['graded-adjustments', 'create', 'date', DAYS],
    ['invoices', 'create', 'issued_on', DAYS],
    ['payments', 'create', 'date', DAYS],
    ['expenses', 'update', 'date', DAYS],
    ['pay-runs', 'pay', 'date', DAYS],
    ['scout-observations', 'create', 'observed_at', INSTANTS],
    ['stock-moves', 'create', 'at', INSTANTS],
    ['applications', 'record', 'applied_at', INSTANTS],
  ])('Given %s to %s, when %s is after today, then it is refused', async (name, verb, field, [today, tomorrow]) => {
    const write = await sampleWrite(farm, name, verb);

    expect(await outcome(send(farm.admin, write, { [field]: tomorrow }))).toBe(`422 ${field}`);
    expect(await outcome(send(farm.admin, write, { [field]: today }))).toMatch(/^20/);
  });
});

test('Given an invoice, a code and a token, when 31 days pass untouched, then they are overdue and expired', async () => {
  await farm.grade(100);
  const invoice = await farm.admin.create('invoices', { order_id: (await farm.order(100, TO_SHIPPED)).id });
  const email = newEmail();
  const { code } = await farm.admin.create('invites', { email, role: 'scout' });
  const { cursor } = await farm.admin.sync({});
  expect(invoice).toMatchObject({ status: 'unpaid', due_on: '2100-03-31' });

  await restartAt('2100-03-31T21:00:00Z', 'America/Los_Angeles');
  const nobody = clientOf(server.url);
  expect(await outcome(clientOf(server.url, { token: farm.admin.token }).get('/farms'))).toBe('401 unauthenticated');
  expect(await outcome(nobody.post('/auth/accept', { email, code, password: PASSWORD }))).toBe('422 code');
  const admin = clientOf(
    server.url,
    await nobody.create('auth/login', { email: farm.admin.user.email, password: PASSWORD }),
  );
  expect((await admin.read(`/invoices/${invoice.id}`)).status).toBe('overdue');
  expect((await admin.sync({ cursor })).reset).toBe(false);
});
