import { chmod, mkdir, open, readdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';

/**
 * Makes a folder that only its owner can enter. One that exists is closed likewise, unless it belongs to another user
 * or holds something that `isOurs` disowns: a setting may name a shared folder.
 */
export async function makePrivateFolder(folder, isOurs = () => true) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const isOwner = (await stat(folder)).uid === process.getuid();
  if (isOwner && (await readdir(folder)).every(isOurs)) await chmod(folder, 0o700);
}

/** A rename that a power cut cannot undo. */
export async function renameDurably(from, to) {
  await rename(from, to);
  const folder = await open(path.dirname(to));
  await folder.sync().finally(() => folder.close());
}

/** Now in UTC, for a file name that sorts by time. */
export const timeStamp = () => new Date().toISOString().replace(/[-:.]/g, '');
