// Installs the packed package outside the checkout, and takes a cut through grading to a shipped order with it.
// Given an argument, such as a git URL, it installs that instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { today } from '../backend/__tests__/support/client.js';
import { createFarm, TO_SHIPPED } from '../backend/__tests__/support/farm.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'flower-farm-package-'));
const inModules = (...names) => join(folder, 'node_modules', ...names);
const command = inModules('.bin', 'flower-farm');
const asNewUser = {
  cwd: folder,
  env: { PATH: process.env.PATH, HOME: folder, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
};

const npm = (cwd, ...args) => execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

function pack() {
  npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

function install(source) {
  const allowScripts = { 'better-sqlite3': true, bcrypt: true };
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  for (const tool of ['expo', 'react-native', 'jest']) assert(!existsSync(inModules(tool)), `${tool} was installed`);
}

async function addressOf(server) {
  for await (const line of createInterface({ input: server.stdout })) {
    const address = /running at (\S+)/.exec(line);
    if (address) return address[1];
  }
  throw new Error('The installed server stopped.');
}

async function checkWebApp(url) {
  const page = await (await fetch(`${url}/sign-in`)).text();
  const named = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, path]) => path);
  assert(
    named.some((path) => path.endsWith('.js')),
    'The page names no script',
  );
  // npm leaves some paths out of a package by their names alone.
  const built = readdirSync(join(ROOT, 'frontend', 'dist'), { recursive: true });
  const assets = built.filter((path) => /\.(ttf|png)$/.test(path)).map((path) => `/${path}`);
  for (const path of [...named, ...assets]) assert.equal((await fetch(url + path)).status, 200, path);
}

async function checkCoreJob(url) {
  const farm = await createFarm(url);
  await farm.admin.create('harvests', { planting_id: farm.planting.id, date: today(), stems: 600 });
  await farm.grade(500);
  await farm.order(200, TO_SHIPPED);
  assert.equal((await farm.stock()).available, 300);
}

let server;
try {
  install(process.argv[2] ?? pack());
  server = spawn(command, asNewUser);
  const url = await addressOf(server);
  await checkWebApp(url);
  await checkCoreJob(url);
  for (const name of ['backup', 'check']) process.stdout.write(execFileSync(command, [name], asNewUser));
  assert(existsSync(join(folder, '.flower-farm', 'flower-farm.sqlite')), 'The data is not in the home folder');
  server.kill();
  assert.deepEqual(await once(server, 'exit'), [0, null]);
  console.log('The installed package serves the app and runs the core job.');
} finally {
  server?.kill();
  rmSync(folder, { recursive: true, force: true });
}
