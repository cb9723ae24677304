import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import mysql from 'mysql2/promise';

async function onMysql(sql) {
  const connection = await mysql.createConnection(process.env.TEST_MYSQL_URL);
  await connection.query(sql);
  await connection.end();
}

/**
 * An empty database: a SQLite folder, or a schema on the server at `TEST_MYSQL_URL` when that is set.
 * @returns {Promise<{ env: Record<string, string>, drop: () => Promise<void> }>} `env` points a server at it
 */
export async function createDatabase() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'flower-farm-'));
  const name = process.env.TEST_MYSQL_URL && `test_${randomUUID().replaceAll('-', '')}`;
  if (name) await onMysql(`CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: name ? new URL(name, process.env.TEST_MYSQL_URL).href : '' },
    async drop() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (name) await onMysql(`DROP DATABASE ${name}`);
    },
  };
}
