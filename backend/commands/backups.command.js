import { BackupsService } from '../services/backups.service.js';
import { RestoreService } from '../services/restore.service.js';
import { SystemService } from '../services/system.service.js';

export async function backup(settings, file) {
  await SystemService.requireDatabase(settings);
  console.log(`Backed up to ${await BackupsService.make(settings, { file })}`);
}

export async function restore(settings, file) {
  const { madeAt, kept } = await RestoreService.restore(settings, file);
  console.log(`Restored the backup of ${madeAt} to ${SystemService.placeOf(settings)}. Tablets will fetch afresh.`);
  if (kept) console.log(`What it replaced is kept in ${kept}`);
}
