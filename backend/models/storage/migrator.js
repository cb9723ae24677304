import { DataTypes } from 'sequelize';
import { MIGRATIONS } from '../../migrations/index.js';
import { isSqlite, select, sequelize } from './connection.js';

export const APPLIED = 'schema_migrations';

/** @param {'database' | 'backup'} what has had these migrations */
export function requireKnown(migrations, what) {
  if (migrations.some((name) => !Object.hasOwn(MIGRATIONS, name))) {
    throw new Error(`This ${what} was written by a newer Flower Farm. Upgrade the program; nothing was changed.`);
  }
}

/** The names of the migrations that this database has had. It only reads. */
async function appliedMigrations() {
  if (!(await sequelize.getQueryInterface().tableExists(APPLIED))) return [];
  return (await select(`SELECT name FROM ${APPLIED}`)).map(({ name }) => name);
}

/** Processes that start together on one MySQL database take turns. The transaction only pins one connection. */
function oneAtATime(work) {
  if (isSqlite()) return work();
  return sequelize.transaction(async (transaction) => {
    const [{ locked }] = await select('SELECT GET_LOCK(MD5(DATABASE()), 600) AS locked', { transaction });
    if (!locked) throw new Error('Another process is still migrating this database.');
    try {
      return await work();
    } finally {
      await select('SELECT RELEASE_LOCK(MD5(DATABASE()))', { transaction });
    }
  });
}

/**
 * Left to guess, SQLite takes `company_id` to pick out ten rows, and so reads a company's whole history rather than
 * sort. These fixed statistics say that it picks out very many, and each further column of an index few.
 * Unlike measured ones, they give a new farm and an old one the same query plans.
 */
async function describeIndexes(transaction) {
  const statements = [
    'ANALYZE sqlite_schema',
    'DELETE FROM sqlite_stat1',
    `INSERT INTO sqlite_stat1
       SELECT tbl_name, name, '1000000 100000 ' || IIF(sql IS NULL, '1', '100 10 1') || ' noskipscan'
       FROM sqlite_schema AS entry
       WHERE type = 'index' AND (SELECT name FROM pragma_index_info(entry.name) WHERE seqno = 0) = 'company_id'`,
    'ANALYZE sqlite_schema',
  ];
  for (const sql of statements) await sequelize.query(sql, { transaction });
}

/**
 * @param {object} [options]
 * @param {() => Promise<void>} [options.beforeUpgrade] called before a database that holds data is changed
 * @param {string[]} [options.only] the migrations to run, to build the schema of an earlier release
 */
export function migrate({ beforeUpgrade, only = Object.keys(MIGRATIONS) } = {}) {
  return oneAtATime(async () => {
    const applied = await appliedMigrations();
    requireKnown(applied, 'database');
    const pending = Object.entries(MIGRATIONS).filter(([name]) => only.includes(name) && !applied.includes(name));
    if (!pending.length) return;
    if (applied.length) await beforeUpgrade?.();

    const queryInterface = sequelize.getQueryInterface();
    await queryInterface.createTable(APPLIED, { name: { type: DataTypes.STRING(100), primaryKey: true } });
    for (const [name, up] of pending) {
      await sequelize.transaction(async (transaction) => {
        await up(queryInterface, transaction);
        if (isSqlite()) await describeIndexes(transaction);
        await queryInterface.bulkInsert(APPLIED, [{ name }], { transaction });
      });
    }
  });
}
