// Sequelize speaks the callback API of the archived `sqlite3` package. This gives it that API on better-sqlite3.
import BetterSqlite from 'better-sqlite3';

const MAX_STATEMENTS = 500;
const MAX_IDLE = 8;

function open(file) {
  const database = new BetterSqlite(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  return { database, statements: new Map() };
}

function execute({ database }, sql, parameters) {
  // Sequelize asks for column types before each SELECT, to parse values for model instances. Our reads are raw.
  if (sql.startsWith('PRAGMA table_info(')) return { rows: [] };
  // SQLite has already rolled back after some failures, such as a full disk.
  if (sql === 'ROLLBACK;' && !database.inTransaction) return { rows: [] };

  const statement = database.prepare(sql);
  const values = Object.fromEntries(Object.entries(parameters).map(([name, value]) => [name.slice(1), value]));
  return statement.reader ? { rows: statement.all(values) } : { rows: [], ...statement.run(values) };
}

/** Sequelize opens a connection for each transaction, so closed ones are kept for the next, with their caches. */
export function createSqliteDriver() {
  const idle = [];

  class Database {
    constructor(file, _mode, done) {
      this.connection = idle.pop() ?? open(file);
      queueMicrotask(done);
    }

    serialize(work) {
      work();
    }

    all(sql, parameters, done = parameters) {
      let result;
      try {
        result = execute(this.connection, sql, done === parameters ? [] : parameters);
      } catch (error) {
        done.call({}, error);
        return;
      }
      done.call({ changes: result.changes, lastID: result.lastInsertRowid }, null, result.rows);
    }

    run(...query) {
      this.all(...query);
    }

    /** Not part of that API: see `runPrepared` in connection.js. */
    runPrepared(sql, values) {
      const { database, statements } = this.connection;
      if (!statements.has(sql)) {
        if (statements.size >= MAX_STATEMENTS) statements.clear();
        statements.set(sql, database.prepare(sql));
      }
      const statement = statements.get(sql);
      return statement.reader ? statement.all(values) : statement.run(values);
    }

    close(done) {
      const { database } = this.connection;
      if (database.inTransaction) database.exec('ROLLBACK');
      if (idle.length < MAX_IDLE) idle.push(this.connection);
      else database.close();
      done?.();
    }
  }

  const closeIdle = () => idle.splice(0).forEach(({ database }) => database.close());
  return { Database, OPEN_READWRITE: 2, OPEN_CREATE: 4, closeIdle };
}
