// A backup is gzipped lines of JSON, the same for both databases: a header, then for each table a line that names its
// columns and a line for each row. Gzip's checksum and length are what reveal a damaged or cut file.
import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { renameDurably } from './files.util.js';

/**
 * @typedef {object} Dump The whole of a database.
 * @property {string[]} migrations those that it has had
 * @property {AsyncIterable<{ table: string, columns: string[] } | unknown[]>} entries each table, then its rows
 */

const FORMAT = 'flower-farm-backup';
// Each piece is compressed on another thread, so requests are served between pieces.
const PIECE_LENGTH = 64 * 1024;

const encode = (value) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value);
const decode = (value) => (value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64'));
const mapRow = (entry, convert) => (Array.isArray(entry) ? entry.map(convert) : entry);

async function* piecesOf({ migrations, entries }) {
  let piece = `${JSON.stringify({ format: FORMAT, made_at: new Date().toISOString(), migrations })}\n`;
  for await (const entry of entries) {
    piece += `${JSON.stringify(mapRow(entry, encode))}\n`;
    if (piece.length < PIECE_LENGTH) continue;
    yield piece;
    piece = '';
  }
  yield piece;
}

/** The file appears under its name only once it is whole and on disk. */
export async function writeBackupFile(file, dump, { signal } = {}) {
  const partial = `${file}.partial`;
  try {
    await pipeline(piecesOf(dump), createGzip(), createWriteStream(partial, { mode: 0o600, flush: true }), { signal });
    await renameDurably(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

const damaged = (file) => new Error(`${file} is damaged, or is not a Flower Farm backup.`);

async function* entriesOf(file) {
  // An error in either stream reaches the loop below through the last.
  const input = connect(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield mapRow(JSON.parse(line), decode);
  } catch (error) {
    throw error.syscall ? new Error(`${file} cannot be read (${error.code}).`) : damaged(file);
  } finally {
    input.destroy();
  }
}

/** @returns {Promise<Dump & { made_at: string }>} damage may show only when the last entry is read */
export async function readBackupFile(file) {
  const entries = entriesOf(file);
  const { value: header } = await entries.next();
  if (header?.format !== FORMAT) throw damaged(file);
  return { ...header, entries };
}
