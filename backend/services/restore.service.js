import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  disconnect,
  isSqliteInUse,
  loadDump,
  migrate,
  moveSqlite,
  openDatabase,
  readCounter,
  removeSqlite,
  requireKnown,
  seqAt,
  TABLES,
  withDump,
} from '../models/index.js';
import { readBackupFile } from '../utils/backup-file.util.js';
import { makePrivateFolder, timeStamp } from '../utils/files.util.js';
import { BackupsService } from './backups.service.js';
import { SystemService } from './system.service.js';

export class RestoreService {
  /**
   * The backup is first loaded into a scratch SQLite file and upgraded there, so the real database is touched only
   * once all of it has proved good, and then in one step.
   * @returns {Promise<{ madeAt: string, kept: string | null }>} `kept` is the file that holds what was replaced
   */
  static async restore(settings, file) {
    requireStopped(settings);
    const backup = await readBackupFile(file);
    requireKnown(backup.migrations, 'backup');
    await makePrivateFolder(settings.backupsDir);
    const scratch = { ...settings, databaseUrl: null, databaseFile: `${settings.databaseFile}.restoring` };
    await removeSqlite(scratch.databaseFile);
    try {
      await unpack(backup, scratch);
      const kept = await (settings.databaseUrl ? replaceMysql : replaceSqlite)(settings, scratch);
      return { madeAt: backup.made_at, kept };
    } finally {
      await removeSqlite(scratch.databaseFile);
    }
  }
}

function requireStopped({ databaseUrl, databaseFile }) {
  if (!databaseUrl && isSqliteInUse(databaseFile)) {
    throw new Error('A server is using this database. Stop it, then restore.');
  }
}

async function unpack(backup, scratch) {
  try {
    await openDatabase(scratch, { only: backup.migrations });
    await loadDump(backup);
    await migrate();
    await forgetCursors();
  } catch (error) {
    throw new Error(`Nothing was restored. ${error.message}`);
  } finally {
    await disconnect();
  }
}

/** Starts each company's history anew, so that no tablet's cursor names a commit, and each fetches afresh. */
async function forgetCursors() {
  await TABLES.commits.model.destroy({ where: {} });
  for (const { id } of await TABLES.counters.model.findAll({ attributes: ['id'], raw: true })) {
    const counter = await readCounter(id);
    const last_seq = Math.max(counter.last_seq + 1, seqAt(Date.now()));
    await TABLES.counters.save(id, [{ ...counter, id, last_seq }], {});
    await TABLES.commits.save(id, [{ id: String(last_seq) }], {});
  }
}

/** The old file is kept as it is, since it may be too damaged to back up. */
async function replaceSqlite(settings, scratch) {
  const { databaseFile, backupsDir } = settings;
  requireStopped(settings);
  const kept = existsSync(databaseFile) ? path.join(backupsDir, `before-restore-${timeStamp()}.sqlite`) : null;
  // A log without its database would be replayed into the new one.
  await (kept ? moveSqlite(databaseFile, kept) : removeSqlite(databaseFile));
  await moveSqlite(scratch.databaseFile, databaseFile);
  return kept;
}

async function replaceMysql(settings, scratch) {
  await SystemService.open(settings);
  try {
    const kept = await BackupsService.make(settings, { kind: 'before-restore' });
    await withDump(scratch, loadDump);
    return kept;
  } finally {
    await SystemService.close();
  }
}
