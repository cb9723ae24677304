import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createDatabase } from './database.js';

const SERVER = fileURLToPath(new URL('../../server.js', import.meta.url));

/** Starts the real server as a process of its own, on a free loopback port unless `env` names one. */
export async function startServer(env, nodeOptions = []) {
  const child = spawn(process.execPath, [...nodeOptions, SERVER], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const exited = once(child, 'exit');
  let log = '';
  const url = await new Promise((resolve, reject) => {
    const read = (text) => {
      log += text;
      const address = /running at (\S+)/.exec(text);
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('close', () => reject(new Error(`The server stopped: ${log}`)));
  });
  return {
    url,
    pid: child.pid,
    log: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** A server on an empty database for the tests of one file. Its fields are set before the first test. */
export function serverForFile() {
  const server = {};
  let database;
  beforeAll(async () => {
    database = await createDatabase();
    Object.assign(server, await startServer(database.env), { env: database.env });
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
