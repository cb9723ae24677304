import { applyChanges, pruned } from './tables.js';

const FORMAT = 1;
/** Android refuses 2 MB in one key, and a character takes up to three bytes. */
const SEGMENT_CHARS = 400_000;
const LOG_LIMIT = { segments: 200, chars: 500_000 };
const RETRY_WHEN_FULL_MS = 10 * 60_000;
const PRUNE_EVERY_MS = 60 * 60_000;

/** Packs `[resource, row]` pairs into JSON texts that each fit one key. */
function toSegments(changes) {
  const segments = [];
  let chars = Infinity;
  for (const change of changes) {
    const text = JSON.stringify(change);
    if (chars + text.length > SEGMENT_CHARS) {
      segments.push([]);
      chars = 0;
    }
    segments.at(-1).push(text);
    chars += text.length;
  }
  return segments.map((texts) => `[${texts.join(',')}]`);
}

const everyRow = (tables) =>
  Object.entries(tables).flatMap(([resource, rows]) => Array.from(rows.values(), (row) => [resource, row]));

/**
 * The server's rows as of `cursor`.
 *
 * On disk it is a log of segments that are never changed, and a head that names them, the cursor, and the queued writes
 * whose effects they hold (`settled`). Writing the head is the one step that commits a pull, so a restart finds all of
 * a pull or none of it.
 */
export class Cache {
  /** @type {Record<string, Map<string, object>>} a resource's Map is replaced, never changed */
  tables = {};
  cursor = null;
  settled = [];

  #storage;
  #prefix;
  #newId;
  #headKey;
  #headText = null;
  /** What the disk holds of `tables`; null when it holds nothing that can be added to. */
  #log = null;
  #prunedAt = 0;
  #fullAt = -Infinity;

  constructor({ storage, prefix, newId }) {
    this.#storage = storage;
    this.#prefix = prefix;
    this.#newId = newId;
    this.#headKey = `${prefix}head`;
  }

  /** Takes up what is on disk. A cache that cannot be read is fetched again, so that is no failure. */
  async load() {
    try {
      const [headText] = await this.#storage.read([this.#headKey]);
      if (headText === this.#headText) return;
      const known = this.#log?.segments ?? [];
      this.#headText = headText;
      this.#log = null;
      const head = JSON.parse(headText);
      if (head?.format !== FORMAT) return;

      const grew = known.length > 0 && known.every((id, index) => head.log.segments[index] === id);
      const unread = head.log.segments.slice(grew ? known.length : 0);
      const texts = await this.#storage.read(unread.map((id) => this.#prefix + id));
      if (texts.includes(null)) return;
      const tables = applyChanges(
        grew ? this.tables : {},
        texts.flatMap((text) => JSON.parse(text)),
      );
      this.tables = this.#pruneIfDue(tables, head.serverTime, !grew);
      this.cursor = head.cursor;
      this.settled = head.settled;
      this.#log = head.log;
    } catch {
      this.#log = null;
    }
  }

  /**
   * Applies a whole pull.
   * @param {{ changes: [string, object][], cursor: string, reset: boolean, serverTime: string }} pull
   * @param {string[]} settled `write_id`s whose effects the pull holds
   * @returns {Promise<boolean>} false if another tab had moved the cache on, which this one then takes up instead
   */
  async commit({ changes, cursor, reset, serverTime }, settled) {
    const log = this.#log;
    const idle = changes.length === 0 && settled.length === 0 && !reset && log;
    const afresh =
      reset || (!idle && log && (log.segments.length >= LOG_LIMIT.segments || log.chars >= LOG_LIMIT.chars));
    const tables = this.#pruneIfDue(applyChanges(reset ? {} : this.tables, changes), serverTime, afresh);
    if (!idle && !(await this.#save(tables, afresh ? null : changes, { cursor, serverTime, settled }))) {
      await this.load();
      return false;
    }
    Object.assign(this, { tables, cursor, settled });
    return true;
  }

  /** Frees the disk. The rows stay in memory, and are saved again when there is room. */
  async evict() {
    this.#log = null;
    await this.#storage.write({ remove: [this.#headKey] });
    this.#headText = null;
    await this.#storage.write({ remove: await this.#storage.keys(this.#prefix) });
  }

  /** Pruning goes by the server's time, so that a wrong clock cannot empty the cache. */
  #pruneIfDue(tables, serverTime, always) {
    const now = Date.parse(serverTime);
    if (!always && now - this.#prunedAt < PRUNE_EVERY_MS) return tables;
    this.#prunedAt = now;
    return pruned(tables, serverTime);
  }

  /** Adds `changes` to the log, or without them writes all of `tables` afresh. */
  async #save(tables, changes, head) {
    const now = Date.parse(head.serverTime);
    if (!this.#log && now - this.#fullAt < RETRY_WHEN_FULL_MS) return true;
    try {
      return await (changes && this.#log ? this.#write(changes, head, this.#log) : this.#write(everyRow(tables), head));
    } catch {
      // There may be room for one copy, though not for the old and the new together.
      await this.evict();
      return this.#write(everyRow(tables), head).catch(async () => {
        this.#fullAt = now;
        await this.evict();
        return true;
      });
    }
  }

  /** Adds `changes` to the log `onto`, or without one starts a new log from them. */
  async #write(changes, head, onto) {
    const segments = toSegments(changes).map((text) => ({ id: this.#newId().slice(-12), text }));
    const log = {
      segments: [...(onto?.segments ?? []), ...segments.map(({ id }) => id)],
      chars: onto ? segments.reduce((sum, { text }) => sum + text.length, onto.chars) : 0,
    };
    const headText = JSON.stringify({ format: FORMAT, ...head, log });
    const written = await this.#storage.write({
      set: segments.map(({ id, text }) => [this.#prefix + id, text]),
      seal: { key: this.#headKey, was: this.#headText, value: headText },
      remove: onto ? [] : (await this.#storage.keys(this.#prefix)).filter((key) => key !== this.#headKey),
    });
    if (written) {
      this.#headText = headText;
      this.#log = log;
    }
    return written;
  }
}
