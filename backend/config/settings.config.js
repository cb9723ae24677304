import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

const PACKAGE_DIR = fileURLToPath(new URL('../..', import.meta.url));

// An installed package is replaced whole by an upgrade, so its data must live elsewhere.
const isInstalled = PACKAGE_DIR.split(path.sep).includes('node_modules');
const DEFAULT_DATA_DIR = isInstalled ? path.join(homedir(), '.flower-farm') : path.join(PACKAGE_DIR, 'data');

/** The environment, with a `.env` file in the working folder filling in what it lacks. */
function environment() {
  dotenv.config({ quiet: true });
  return process.env;
}

function portOf(text) {
  if (/^\s*\d+\s*$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new Error(`PORT is "${text}". It must be a whole number up to 65535.`);
}

/** The message never repeats the URL, which holds a password. */
function databaseUrlOf(text) {
  const url = URL.parse(text.trim().replace(/^mariadb:/, 'mysql:'));
  const isWhole = url?.protocol === 'mysql:' && url.hostname && /^\/[\w$-]+$/.test(url.pathname) && !url.hash;
  if (isWhole && !/%(?![\da-f]{2})/i.test(url.password)) return url.href;
  throw new Error(
    'DATABASE_URL must look like mysql://user:password@host:3306/database. ' +
      'In a password, write # as %23, / as %2F, ? as %3F and % as %25.',
  );
}

/** A browser names its origin without a path, so `https://farm.example/` would never match as it stands. */
function originOf(text) {
  const origin = URL.parse(text)?.origin;
  if (origin?.startsWith('http')) return origin;
  throw new Error(`CORS_ORIGINS holds "${text}". Each must be an address such as https://farm.example.`);
}

export function readSettings(env = environment()) {
  const dataDir = path.resolve(env.DATA_DIR || DEFAULT_DATA_DIR);
  return {
    port: portOf(env.PORT || '3000'),
    host: env.HOST || '127.0.0.1',
    dataDir,
    databaseFile: path.join(dataDir, 'flower-farm.sqlite'),
    backupsDir: path.join(dataDir, 'backups'),
    databaseUrl: env.DATABASE_URL ? databaseUrlOf(env.DATABASE_URL) : null,
    corsOrigins:
      env.CORS_ORIGINS?.split(/[\s,]+/)
        .filter(Boolean)
        .map(originOf) ?? [],
    webDir: path.join(PACKAGE_DIR, 'frontend', 'dist'),
  };
}
