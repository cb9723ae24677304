// Reads and writes a whole database as stored values. It uses no model's columns, since a backup is also made before a
// migration, of a schema that the models no longer describe.
import { existsSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import mysql from 'mysql2/promise';
import { serverModels } from '../accounts.model.js';
import { TABLES } from '../tables.js';
import { runPrepared, sequelize, writeTransaction } from './connection.js';
import { APPLIED, requireKnown } from './migrator.js';

const ROWS_PER_STATEMENT = 50;

// A table that a migration renames or drops must stay listed, for backups of the schema before it.
const DATA_TABLES = [...Object.values(TABLES).map(({ tableName }) => tableName), ...Object.keys(serverModels)];

const quoted = (name) => sequelize.getQueryInterface().quoteIdentifier(name);

// Sequelize cannot stream, so each reader is a connection of its own in one read transaction.
function sqliteReader({ databaseFile }) {
  const database = new BetterSqlite(databaseFile, { fileMustExist: true });
  database.exec('BEGIN');
  return {
    tables: () => database.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all(),
    columns: (table) => database.pragma(`table_info(${table})`).map(({ name }) => name),
    rows: (table) => database.prepare(`SELECT * FROM \`${table}\``).raw().iterate(),
    close: () => database.close(),
  };
}

async function mysqlReader({ databaseUrl }) {
  const client = await mysql.createConnection({ uri: databaseUrl, charset: 'utf8mb4', rowsAsArray: true });
  let streaming;
  // A streamed query is not told when its connection is lost.
  client.on('error', (error) => streaming?.destroy(error));
  const firstColumn = async (sql) => (await client.query(sql))[0].map(([name]) => name);
  await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
  await client.query('START TRANSACTION WITH CONSISTENT SNAPSHOT');
  return {
    tables: () => firstColumn('SHOW TABLES'),
    columns: (table) => firstColumn(`SHOW COLUMNS FROM \`${table}\``),
    rows: (table) => (streaming = client.connection.query(`SELECT * FROM \`${table}\``).stream({ highWaterMark: 1 })),
    close: () => client.destroy(),
  };
}

/**
 * Gives `read` the database as of one moment, without holding writers up. It creates and changes nothing.
 * @param {(dump: import('../../utils/backup-file.util.js').Dump) => Promise<T>} read
 * @returns {Promise<T>}
 * @template T
 */
export async function withDump(settings, read) {
  const missing = new Error('There is no Flower Farm database here. Check DATA_DIR and DATABASE_URL.');
  if (!settings.databaseUrl && !existsSync(settings.databaseFile)) throw missing;
  const reader = await (settings.databaseUrl ? mysqlReader : sqliteReader)(settings);
  let entries;
  try {
    const tables = await reader.tables();
    if (!tables.includes(APPLIED)) throw missing;
    const migrations = [];
    for await (const [name] of reader.rows(APPLIED)) migrations.push(name);
    requireKnown(migrations, 'database');
    entries = entriesOf(reader, tables);
    return await read({ migrations, entries });
  } finally {
    await entries?.return();
    reader.close();
  }
}

async function* entriesOf(reader, tables) {
  for (const table of DATA_TABLES.filter((name) => tables.includes(name))) {
    yield { table, columns: await reader.columns(table) };
    yield* reader.rows(table);
  }
}

/** Replaces the rows of every table that the entries name, in one transaction on the open database. */
export function loadDump({ entries }) {
  return writeTransaction(async (transaction) => {
    const run = (sql, values = []) => runPrepared(sql, values, { transaction });
    let into;
    let rows = [];
    async function insertRows() {
      if (!rows.length) return;
      await run(`INSERT INTO ${into} VALUES ${rows.map((row) => `(${row.map(() => '?')})`)}`, rows.flat());
      rows = [];
    }

    for await (const entry of entries) {
      if (Array.isArray(entry)) {
        rows.push(entry);
        // Two photos in one statement could pass MySQL's packet limit.
        if (rows.length === ROWS_PER_STATEMENT || entry.some(Buffer.isBuffer)) await insertRows();
      } else {
        await insertRows();
        into = `${quoted(entry.table)} (${entry.columns.map(quoted)})`;
        await run(`DELETE FROM ${quoted(entry.table)}`);
      }
    }
    await insertRows();
  });
}
