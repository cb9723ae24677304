import path from 'node:path';
import { disconnect, isDatabaseFault, limitSilence, openDatabase, sequelize, withDump } from '../models/index.js';
import { makePrivateFolder } from '../utils/files.util.js';
import { BackupsService } from './backups.service.js';
import { TokensService } from './tokens.service.js';

export class SystemService {
  /** Opens the database, which is created or brought up to date as needed. */
  static async open(settings) {
    const ownNames = [settings.databaseFile, settings.backupsDir].map((file) => path.basename(file));
    await naming(settings, async () => {
      if (!settings.databaseUrl) {
        await makePrivateFolder(settings.dataDir, (name) => ownNames.some((own) => name.startsWith(own)));
      }
      await openDatabase(settings, { beforeUpgrade: () => BackupsService.makeRotating(settings, 'before-upgrade') });
      await TokensService.loadSecret();
    });
  }

  /** A command that is pointed at the wrong place must say so, and not report on a new, empty database. */
  static requireDatabase(settings) {
    return naming(settings, () => withDump(settings, () => {}));
  }

  /** Runs a command's work on a database that already exists. */
  static async using(settings, work) {
    await SystemService.requireDatabase(settings);
    await SystemService.open(settings);
    return work().finally(SystemService.close);
  }

  static refuseToWait() {
    limitSilence();
  }

  static close() {
    return disconnect();
  }

  /** Where the data is, in words that are safe to print. */
  static placeOf({ databaseUrl, databaseFile }) {
    if (!databaseUrl) return databaseFile;
    const { host, pathname } = new URL(databaseUrl);
    return `the database ${pathname.slice(1)} at ${host}`;
  }

  static async health() {
    await sequelize.authenticate();
    return { status: 'ok', server_time: new Date().toISOString() };
  }

  static isDatabaseFault(error) {
    return isDatabaseFault(error);
  }
}

async function naming(settings, work) {
  try {
    await work();
  } catch (error) {
    // A refused connection to a name with several addresses has a code and no message.
    const cause = error.message || (error.original ?? error).code;
    throw new Error(`Cannot use ${SystemService.placeOf(settings)}: ${cause}`);
  }
}
