// Exports the web app to frontend/dist when it is missing or out of date.
// It imports only Node's own modules, so that it can be loaded before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync } from 'node:zlib';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const FRONTEND = join(ROOT, 'frontend');
const DIST = join(FRONTEND, 'dist');
const STAMP = join(DIST, '.inputs');
const NOT_INPUTS = ['node_modules', 'dist', '__tests__'];

function filesUnder(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_INPUTS.includes(name) && !name.startsWith('.'))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(`${folder}/${entry.name}`) : `${folder}/${entry.name}`));
}

/** By content, since a checkout or an unpacked archive gives files new times. */
function hashOfInputs() {
  const hash = createHash('sha256');
  const inputs = [
    ...filesUnder('frontend'),
    ...filesUnder('valueobjects'),
    'scripts/build-web.js',
    'scripts/service-worker.js',
    'package-lock.json',
  ];
  for (const path of inputs.sort()) hash.update(`${path}\0`).update(readFileSync(join(ROOT, path)));
  return hash.digest('hex');
}

/** Runs `expo export` with no call to Expo's servers. */
export function exportApp(...options) {
  const cli = createRequire(join(FRONTEND, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, 'export', ...options], {
    cwd: FRONTEND,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
  if (status !== 0) throw new Error('The app could not be built. The cause is printed above.');
}

function packBundles() {
  const folder = join(DIST, '_expo/static/js/web');
  for (const bundle of readdirSync(folder).map((name) => join(folder, name))) {
    writeFileSync(`${bundle}.br`, brotliCompressSync(readFileSync(bundle)));
  }
}

export async function buildWeb() {
  const inputs = hashOfInputs();
  const built = existsSync(STAMP);
  if (built && readFileSync(STAMP, 'utf8') === inputs) return console.log('The web app is up to date.');

  console.log(`${built ? 'Rebuilding' : 'Building'} the web app. This takes about a minute.`);
  exportApp('--platform', 'web', '--output-dir', DIST);
  packBundles();
  const { writeServiceWorker } = await import('./service-worker.js');
  await writeServiceWorker(DIST);
  writeFileSync(STAMP, inputs);
  console.log('The web app is built.');
}

if (process.argv[1] && realpathSync(process.argv[1]) === fileURLToPath(import.meta.url)) await buildWeb();
