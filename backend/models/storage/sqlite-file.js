// A SQLite database as files: the database itself, and beside it a log that may hold its last commits.
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import BetterSqlite from 'better-sqlite3';
import { renameDurably } from '../../utils/files.util.js';

const SUFFIXES = ['-wal', '-shm', ''];

/** In WAL mode every open connection holds a shared lock, which an exclusive one runs into. */
export function isSqliteInUse(file) {
  if (!existsSync(file)) return false;
  const database = new BetterSqlite(file, { timeout: 0 });
  try {
    database.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; ROLLBACK');
    return false;
  } catch (error) {
    // A damaged database is the very one to replace.
    return error.code.startsWith('SQLITE_BUSY');
  } finally {
    database.close();
  }
}

export async function moveSqlite(from, to) {
  for (const suffix of SUFFIXES) if (existsSync(from + suffix)) await renameDurably(from + suffix, to + suffix);
}

export async function removeSqlite(file) {
  for (const suffix of SUFFIXES) await rm(file + suffix, { force: true });
}
