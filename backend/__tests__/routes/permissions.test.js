import { randomUUID } from 'node:crypto';
import { referencesIn, REPORTS, RESOURCES } from '../../../valueobjects/index.js';
import { WRITES } from '../../routes/writes.routes.js';
import { clientOf, newEmail, today } from '../support/client.js';
import { createFarm } from '../support/farm.js';
import { followerOf } from '../support/follower.js';
import { outcome, outcomesOf } from '../support/outcome.js';
import { make, sampleWrite, send, upload } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

// Who may do what besides the admin, written out apart from the rules that the server uses.
const ROLES = ['production', 'scout', 'spray', 'grader', 'store', 'sales', 'finance'];
const ALL = 'create update delete';
const WRITERS = [
  ['company', 'update', []],
  ['users', 'update delete', []],
  ['farms blocks varieties grades reject-reasons', ALL, []],
  ['plantings', `${ALL} stage`, ['production']],
  ['harvests', ALL, ['production']],
  ['grading-sessions', 'create close', ['grader']],
  ['grading-sessions', 'reopen', []],
  ['grade-counts reject-counts', ALL, ['grader']],
  ['graded-adjustments', 'create', ['grader', 'sales']],
  ['customers', ALL, ['sales']],
  ['orders', `${ALL} confirm release pack ship deliver cancel`, ['sales']],
  ['invoices', 'create void', ['sales', 'finance']],
  ['payments', ALL, ['sales', 'finance']],
  ['scout-observations', `${ALL} resolve`, ['scout']],
  ['applications', `${ALL} record cancel`, ['spray']],
  ['weather-readings', 'create', ['spray']],
  ['items suppliers', ALL, ['store']],
  ['stock-moves', 'create', ['store']],
  ['purchase-orders', `${ALL} send receive cancel`, ['store']],
  ['expenses budgets employees', ALL, ['finance']],
  ['pay-runs', `${ALL} approve pay`, ['finance']],
].flatMap(([names, verbs, roles]) =>
  names.split(' ').flatMap((name) => verbs.split(' ').map((verb) => [name, verb, roles])),
);
const READERS = {
  users: [],
  expenses: ['finance'],
  budgets: ['finance'],
  employees: ['finance'],
  'pay-runs': ['finance'],
  'reports/pnl': ['finance'],
  invoices: ['sales', 'finance'],
  payments: ['sales', 'finance'],
  'reports/sales': ['sales', 'finance'],
};
const mayRead = (role, name) => (READERS[name] ?? ROLES).includes(role);
const LISTS = Object.keys(RESOURCES).filter((name) => name !== 'company');

const server = serverForFile();
const staff = {};
const followers = {};
let farm;
let outsider;
let nobody;
beforeAll(async () => {
  [farm, outsider] = await Promise.all([createFarm(server.url), createFarm(server.url)]);
  nobody = clientOf(server.url);
  for (const role of ROLES) {
    staff[role] = await farm.admin.invite(role);
    followers[role] = followerOf(staff[role]);
    await followers[role].pull();
  }
});

const perRole = async (ask) =>
  Object.fromEntries(await Promise.all(ROLES.map(async (role) => [role, await ask(staff[role], role)])));
const only = (roles, answer = '200') => perRole((_client, role) => (roles.includes(role) ? answer : '403 forbidden'));

describe('Writes', () => {
  test('Given the table of writes, then it has exactly the rows that are tested here', () => {
    expect(WRITES.map(({ resource, verb }) => `${resource.name} ${verb}`).sort()).toEqual(
      WRITERS.map(([name, verb]) => `${name} ${verb}`).sort(),
    );
  });

  test.each(WRITERS)(
    'Given %s, when everyone tries to %s, then only the admin and %j can',
    async (name, verb, roles) => {
      const write = await sampleWrite(farm, name, verb);
      const accepted = verb === 'create' ? '201' : '200';
      const others = ROLES.filter((role) => !roles.includes(role)).map((role) => staff[role]);
      const refusals = await Promise.all(
        others.map(async (client) => [
          await outcome(send(client, write)),
          ...outcomesOf(await client.sync({ writes: [write], limit: 1 })),
        ]),
      );
      expect(refusals).toEqual(others.map(() => ['403 forbidden', '403 forbidden']));
      expect(await outcome(send(nobody, write))).toBe('401 unauthenticated');

      const references = referencesIn(RESOURCES[name].fields, write.body).map(({ path }) => path);
      const asOutsider = references.length ? `422 ${references.join(' ')}` : accepted;
      expect(await outcome(send(outsider.admin, write))).toBe(
        verb === 'create' || name === 'company' ? asOutsider : '404 not_found',
      );

      expect(await outcome(send(farm.admin, write))).toBe(accepted);
      for (const role of roles)
        expect(await outcome(send(staff[role], await sampleWrite(farm, name, verb)))).toBe(accepted);
    },
  );

  test('Given invitations and photos, when everyone tries, then only the admin invites and a scout uploads', async () => {
    const seen = await make(farm, 'scout-observations');
    const invite = (client) => outcome(client.post('/invites', { email: newEmail(), role: 'admin' }));

    expect(await perRole(invite)).toEqual(await only([]));
    expect(await perRole((client) => outcome(upload(client, seen)))).toEqual(await only(['scout']));
    expect(await outcome(upload(outsider.admin, seen))).toBe('404 not_found');
    for (const refused of [invite(nobody), outcome(upload(nobody, seen)), outcome(nobody.post('/sync', {}))])
      expect(await refused).toBe('401 unauthenticated');
  });
});

describe('Reads', () => {
  async function expectReaders(path, roles) {
    expect(await perRole((client) => outcome(client.get(path)))).toEqual(await only(roles));
    expect(await outcome(farm.admin.get(path))).toBe('200');
    expect(await outcome(nobody.get(path))).toBe('401 unauthenticated');
  }

  test.each(LISTS)('Given %s, when everyone reads, then only its readers in that company see it', async (name) => {
    if (name === 'graded-stock') await make(farm, 'graded-adjustments');
    else if (name !== 'users') await make(farm, name);
    const [{ id }] = await farm.admin.list(`/${name}`);

    await expectReaders(`/${name}`, READERS[name] ?? ROLES);
    await expectReaders(`/${name}/${id}`, READERS[name] ?? ROLES);
    expect(await outcome(outsider.admin.get(`/${name}/${id}`))).toBe('404 not_found');
    const seen = await outsider.admin.list(`/${name}?updated_since=2000-01-01T00:00:00Z`);
    expect(seen.filter(({ company_id }) => company_id !== outsider.admin.company.id)).toEqual([]);
  });

  test.each(Object.keys(REPORTS))(
    'Given the %s report, when everyone reads, then only its readers do',
    async (name) => {
      const path = `/reports/${name}?from=${today()}&to=${today()}`;
      for (const format of ['json', 'csv'])
        await expectReaders(`${path}&format=${format}`, READERS[`reports/${name}`] ?? ROLES);

      const { admin } = await createFarm(server.url);
      expect((await admin.read(path)).rows).toHaveLength(name === 'production' ? 1 : 0);
    },
  );

  test('Given the company, weather, movements and a photo, then all its staff and no others read them', async () => {
    const seen = await make(farm, 'scout-observations');
    await Promise.all([upload(farm.admin, seen), make(farm, 'weather-readings'), make(farm, 'graded-adjustments')]);

    await expectReaders('/company', ROLES);
    for (const path of [
      `/weather?farm_id=${farm.farm.id}`,
      `/graded-stock/${(await farm.stock()).id}/movements`,
      `/scout-observations/${seen.id}/photo`,
    ]) {
      await expectReaders(path, ROLES);
      expect(await outcome(outsider.admin.get(path))).toBe('404 not_found');
    }
  });
});

describe('Sync', () => {
  test('Given changes, deletions and side effects of every kind, when each role syncs, then it gets only what it reads', async () => {
    for (const [name, verb] of WRITERS.filter(([name, verb]) => READERS[name] && verb !== 'update'))
      await send(farm.admin, await sampleWrite(farm, name, verb));
    const namesIn = (pages) => [...new Set(pages.flatMap(({ changes }) => Object.keys(changes)))];

    for (const role of ROLES) {
      for (const names of [namesIn(await followers[role].pull()), namesIn(await followerOf(staff[role]).pull())]) {
        expect(names.filter((name) => READERS[name]).sort()).toEqual(
          LISTS.filter((name) => READERS[name] && mayRead(role, name)).sort(),
        );
      }
    }
  });

  test("Given someone else's write id, when a role that cannot read the record replays it, then it learns nothing", async () => {
    const write_id = randomUUID();
    const expense = await make(farm, 'expenses', { write_id });

    expect((await staff.scout.post('/expenses', { write_id })).body).toEqual({ id: expense.id });
    expect(await outcome(staff.scout.post('/expenses', { id: expense.id }))).toBe('403 forbidden');
  });

  test("Given another company's id and write id, when a create reuses them, then each keeps its own record", async () => {
    const ids = { id: randomUUID(), write_id: randomUUID() };
    const ours = await make(farm, 'varieties', ids);

    expect(await make(outsider, 'varieties', { ...ids, name: 'Theirs' })).toMatchObject({ name: 'Theirs' });
    await outsider.admin.remove('varieties', ids);
    expect(await farm.admin.read(`/varieties/${ids.id}`)).toEqual(ours);
  });
});
