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

export function readSettings(env = environment()) {
  const dataDir = path.resolve(env.DATA_DIR || DEFAULT_DATA_DIR);
  return {
    port: Number(env.PORT || 3000),
    host: env.HOST || '127.0.0.1',
    dataDir,
    databaseFile: path.join(dataDir, 'flower-farm.sqlite'),
    databaseUrl: env.DATABASE_URL || null,
    corsOrigins: env.CORS_ORIGINS?.split(/[\s,]+/).filter(Boolean) ?? [],
    webDir: path.join(PACKAGE_DIR, 'frontend', 'dist'),
  };
}
