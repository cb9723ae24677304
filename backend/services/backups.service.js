import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { withDump } from '../models/index.js';
import { writeBackupFile } from '../utils/backup-file.util.js';
import { makePrivateFolder, timeStamp } from '../utils/files.util.js';

const HOUR_MS = 60 * 60 * 1000;
const EXTENSION = '.backup.gz';
/** How many are kept of each kind that the server makes by itself. It never deletes any other. */
const KEPT = { daily: 7, 'before-upgrade': 3 };

export class BackupsService {
  /**
   * Safe while servers are running.
   * @param {{ kind?: string, file?: string, signal?: AbortSignal }} [options] without `file` it goes in the backups
   *   folder, named by its kind and time
   * @returns {Promise<string>} the file
   */
  static async make(settings, { kind = 'manual', file, signal } = {}) {
    if (!file) await makePrivateFolder(settings.backupsDir);
    const target = path.resolve(file ?? path.join(settings.backupsDir, `${kind}-${timeStamp()}${EXTENSION}`));
    if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
    await withDump(settings, (dump) => writeBackupFile(target, dump, { signal }));
    return target;
  }

  /** Older ones go only once the new one is on disk. */
  static async makeRotating(settings, kind, signal) {
    const made = await BackupsService.make(settings, { kind, signal });
    const others = (await filesOf(settings, kind)).filter((file) => file !== made);
    const kept = others.filter(isWhole).slice(0, KEPT[kind] - 1);
    for (const file of others) if (!kept.includes(file)) await rm(file, { force: true });
    console.log(`Backed up to ${made}`);
  }

  /**
   * Backs SQLite up whenever its last daily backup is a day old, so that a server that is off at night gets one too.
   * @returns {() => Promise<void>} stops it, abandoning a backup in progress
   */
  static keepDaily(settings) {
    const stop = new AbortController();
    const { signal } = stop;
    async function watch() {
      while (!signal.aborted) {
        try {
          if (await isDailyDue(settings)) await BackupsService.makeRotating(settings, 'daily', signal);
        } catch (error) {
          if (!signal.aborted) console.error(`The daily backup failed, and is tried again hourly: ${error.message}`);
        }
        await sleep(HOUR_MS, null, { signal }).catch(() => {});
      }
    }
    const watching = settings.databaseUrl ? null : watch();
    return async () => {
      stop.abort();
      await watching;
    };
  }
}

const isWhole = (file) => file.endsWith(EXTENSION);

/** Newest first, with any that a crash left half written. */
async function filesOf({ backupsDir }, kind) {
  const names = existsSync(backupsDir) ? await readdir(backupsDir) : [];
  const isOfKind = new RegExp(`^${kind}-\\d{8}T\\d{9}Z`);
  return names
    .filter((name) => isOfKind.test(name))
    .sort()
    .reverse()
    .map((name) => path.join(backupsDir, name));
}

/** By the age of each file, since a clock that was once wrong leaves a name that sorts first for years. */
async function isDailyDue(settings) {
  const files = await Promise.all((await filesOf(settings, 'daily')).filter(isWhole).map((file) => stat(file)));
  return !files.some(({ mtimeMs }) => Math.abs(Date.now() - mtimeMs) < 23.5 * HOUR_MS);
}
