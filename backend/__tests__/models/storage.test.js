import { randomUUID } from 'node:crypto';
import { readSettings } from '../../config/settings.config.js';
import { disconnect, openDatabase, sequelize } from '../../models/index.js';
import { createFarm } from '../support/farm.js';
import { followerOf, queued } from '../support/follower.js';
import { EVERY_WRITE, make, sampleWrite, send } from '../support/samples.js';
import { serverForFile } from '../support/server.js';

const server = serverForFile();
let farm;
let admin;
beforeAll(async () => {
  farm = await createFarm(server.url);
  ({ admin } = farm);
});

describe('The schema', () => {
  beforeAll(() => openDatabase(readSettings(server.env)));
  afterAll(disconnect);

  const KINDS = { LONGTEXT: 'TEXT', LONGBLOB: 'BLOB', INT: 'INTEGER' };
  /** The databases spell some types differently, and show a width for numbers. */
  function kindOf(type) {
    const [, name, length] = /^(\w+)(\(\d+\))?/.exec(String(type).toUpperCase());
    return name === 'VARCHAR' ? name + length : (KINDS[name] ?? name);
  }

  async function columnsOf(table) {
    const sql =
      sequelize.getDialect() === 'sqlite'
        ? 'SELECT name, type FROM pragma_table_info(?)'
        : 'SELECT column_name AS name, column_type AS type FROM information_schema.columns WHERE table_schema = DATABASE() AND table_name = ?';
    const rows = await sequelize.query(sql, { replacements: [table], type: 'SELECT' });
    return Object.fromEntries(rows.map(({ name, type }) => [name, kindOf(type)]));
  }

  test('Given the migrated database, then it has exactly the tables, columns and types of the models', async () => {
    const tables = await sequelize.getQueryInterface().showAllTables();
    expect(tables.filter((name) => !name.startsWith('sqlite_')).sort()).toEqual(
      [...Object.keys(sequelize.models), 'schema_migrations'].sort(),
    );

    for (const [table, model] of Object.entries(sequelize.models)) {
      const declared = Object.entries(model.getAttributes()).map(([name, { type }]) => [name, kindOf(type)]);
      // An id may be stored narrower than the model's, which allows for the widest.
      const { id: _id, ...expected } = Object.fromEntries(declared);
      const { id: _stored, ...migrated } = await columnsOf(table);
      expect({ table, ...migrated }).toEqual({ table, ...expected });
    }
  });
});

describe('Records', () => {
  test.each(EVERY_WRITE.filter(([, verb]) => verb !== 'delete'))(
    'Given %s, when a %s is answered, then reading and syncing give the same record',
    async (name, verb) => {
      const write = await sampleWrite(farm, name, verb);
      const { cursor } = await admin.sync({});
      const { warnings: _warnings, ...answered } = (await send(admin, write)).body;

      expect(await admin.read(name === 'company' ? '/company' : `/${name}/${answered.id}`)).toStrictEqual(answered);
      const synced = (await admin.sync({ cursor })).changes[name]?.find(({ id }) => id === answered.id);
      expect(synced).toEqual(name === 'weather-readings' ? undefined : answered);
    },
  );

  test.each([
    ['expenses', { amount: 99_999_999_999.99 }],
    ['expenses', { amount: 1.15 }],
    ['items', { reorder_point: 999_999_999.999, max_per_season: 0 }],
    ['farms', { lat: -0.000001, lon: 179.99999999999997 }],
    ['scout-observations', { note: '🌹'.repeat(1000) }],
  ])('Given %s with values at their limits (%#), then they are read back exactly', async (name, values) => {
    expect(await admin.read(`/${name}/${(await make(farm, name, values)).id}`)).toMatchObject(values);
  });

  test('Given 1,000 workers, when one run pays them all, then every line and expense is kept', async () => {
    const ids = Array.from({ length: 1000 }, () => randomUUID());
    const worker = { name: 'Worker', rate_type: 'daily', rate: 500.05 };
    await admin.sync({ writes: ids.map((id) => queued('employees', 'create', id, worker)), limit: 1 });
    const lines = ids.map((employee_id) => ({ employee_id, days: 20 }));
    const run = await make(farm, 'pay-runs', { lines }, ['approve', 'pay']);

    const tablet = followerOf(admin);
    await tablet.pull();
    expect([run.total, tablet.tables['pay-runs'][run.id]]).toEqual([10_001_000, run]);
    expect(tablet.rows('expenses').filter(({ pay_run_id }) => pay_run_id === run.id)).toHaveLength(1000);
  });
});
