import { chmodSync, closeSync, mkdirSync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import { Mutex } from 'async-mutex';
import { BaseError, DatabaseError, QueryTypes, Sequelize, Transaction } from 'sequelize';
import { createSqliteDriver } from './sqlite-driver.js';

const COMMON = { logging: false, define: { timestamps: false, freezeTableName: true } };

/** @type {Sequelize} */
export let sequelize;
let sqliteDriver;
const sqliteWriter = new Mutex();

export const isSqlite = () => sequelize.getDialect() === 'sqlite';

/** Whether an error came from the database: down, full, locked or cut off. */
export const isDatabaseFault = (error) => error instanceof BaseError || Boolean(error?.code?.startsWith?.('SQLITE_'));

function connectSqlite({ dataDir, databaseFile }) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite gives its journal files the mode of this one.
  closeSync(openSync(databaseFile, 'a', 0o600));
  chmodSync(databaseFile, 0o600);
  sqliteDriver = createSqliteDriver();
  const connected = new Sequelize({
    ...COMMON,
    dialect: 'sqlite',
    dialectModule: sqliteDriver,
    storage: databaseFile,
    foreignKeys: false,
    retry: { max: 1 },
  });
  // After a failed commit Sequelize destroys the connection through a pool, which its SQLite dialect lacks.
  const manager = connected.connectionManager;
  manager.destroyConnection = manager.releaseConnection;
  return connected;
}

const connectMysql = ({ databaseUrl }) =>
  new Sequelize(databaseUrl.replace(/^mariadb:/, 'mysql:'), {
    ...COMMON,
    pool: { max: 16, acquire: 10_000 },
    // The server's limit on prepared statements is shared by all connections of all processes.
    dialectOptions: { charset: 'utf8mb4', maxPreparedStatements: 100, connectTimeout: 5000 },
  });

export function connect(settings) {
  sequelize = settings.databaseUrl ? connectMysql(settings) : connectSqlite(settings);
}

export async function disconnect() {
  await sequelize.close();
  sqliteDriver?.closeIdle();
}

/** SQLite has one writer, and waiting for its lock would block the process, so writers take turns here instead. */
export const inWritersTurn = (work) => (isSqlite() ? sqliteWriter.runExclusive(work) : work());

const { READ_COMMITTED, REPEATABLE_READ } = Transaction.ISOLATION_LEVELS;

export const writeTransaction = (work) =>
  inWritersTurn(() =>
    sequelize.transaction(
      isSqlite() ? { type: Transaction.TYPES.IMMEDIATE } : { isolationLevel: READ_COMMITTED },
      work,
    ),
  );

/** Every read inside sees the database as of one moment. */
export const readSnapshot = (work) =>
  sequelize.transaction(isSqlite() ? {} : { isolationLevel: REPEATABLE_READ }, work);

export const select = (sql, options) => sequelize.query(sql, { type: QueryTypes.SELECT, raw: true, ...options });

/**
 * Runs SQL with `?` values as a cached statement on one of Sequelize's connections. It is for the reads by id and the
 * saves that every request makes, where building a Sequelize query costs several times what running it does.
 * @returns {Promise<object[]>} the rows, if it is a SELECT
 */
export async function runPrepared(sql, values, { transaction } = {}) {
  const pool = sequelize.connectionManager;
  const connection = transaction?.connection ?? (await pool.getConnection());
  try {
    if (isSqlite()) return connection.runPrepared(sql, values);
    return await promisify(connection.execute.bind(connection))(sql, values);
  } catch (error) {
    throw new DatabaseError(error);
  } finally {
    if (!transaction) pool.releaseConnection(connection);
  }
}
