import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import BetterSqlite from 'better-sqlite3';
import mysql from 'mysql2/promise';
import { createDatabase } from './database.js';
import { startServer } from './server.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Runs `flower-farm` to its end. @returns {Promise<{ code: number, output: string }>} */
export const runCommand = (env, ...args) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env }, timeout: 100_000 };
    execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });

/** An empty database with ways to serve it, run commands on it and reach into it. */
export async function createInstallation() {
  const { env, drop } = await createDatabase();
  const inFolder = (...names) => path.join(env.DATA_DIR, ...names);
  const servers = [];
  return {
    env,
    inFolder,
    databaseFile: inFolder('flower-farm.sqlite'),
    run: (...args) => runCommand(env, ...args),
    async start(moreEnv, nodeOptions) {
      servers.push(await startServer({ ...env, ...moreEnv }, nodeOptions));
      return servers.at(-1);
    },
    async sql(text) {
      if (env.DATABASE_URL) {
        const connection = await mysql.createConnection(env.DATABASE_URL);
        return (await connection.query(text).finally(() => connection.end()))[0];
      }
      const database = new BetterSqlite(inFolder('flower-farm.sqlite'));
      try {
        const statement = database.prepare(text);
        return statement.reader ? statement.all() : statement.run();
      } finally {
        database.close();
      }
    },
    async remove() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await drop();
    },
  };
}

/** An installation whose fields are set anew by each `before` hook. */
function installationFor(before, after) {
  const installation = {};
  before(async () => {
    Object.assign(installation, await createInstallation());
  });
  after(() => installation.remove());
  return installation;
}

export const installationForEach = () => installationFor(beforeEach, afterEach);
export const installationForFile = () => installationFor(beforeAll, afterAll);
