const FORMAT = 1;

/**
 * One write that a user made. Its `write_id` and `body` never change: a correction is a new write in the same place.
 * @typedef {object} Entry
 * @property {string} id its place in the queue, and its storage key
 * @property {number} seq the order of sending
 * @property {string} by the email of whoever made it
 * @property {string} write_id
 * @property {string} resource
 * @property {string} record_id
 * @property {string} action `create`, `update`, `delete`, `photo`, or an action of the resource
 * @property {object} body what the user gave, with `updated_at` and `seen_at`
 * @property {object} [base] the record as the user saw it
 * @property {boolean} [uncached] the record is outside the working set, so after a restart `base` is all there is
 * @property {string} [replaces] the entry of a delete that was saved together with this one, which stands in its place
 * @property {'waiting'|'accepted'|'refused'} state an accepted entry stays until a pull brings its effects
 * @property {{ status: number, code: string, message: string }} [error] why it was refused
 * @property {string[]} [holds] ids of the entries that were made on top of this refused one
 */

const inOrder = (a, b) => a.seq - b.seq || (a.id < b.id ? -1 : 1);

function parse(text) {
  try {
    const entry = JSON.parse(text);
    return entry.format === FORMAT ? entry : null;
  } catch {
    return null;
  }
}

/** One user's writes, a key each. Memory changes only after the disk has. */
export class Queue {
  /** @type {Entry[]} replaced, never changed */
  entries = [];
  /** How many keys hold something that this version cannot read. They are left as they are. */
  unreadable = 0;

  #storage;
  #prefix;
  #texts = new WeakMap();

  constructor({ storage, prefix }) {
    this.#storage = storage;
    this.#prefix = prefix;
  }

  /** The `seq` of an entry that goes after all the others. */
  get nextSeq() {
    return Math.floor(this.entries.at(-1)?.seq ?? 0) + 1;
  }

  /** Throws if the disk cannot be read, which is not the same as an empty queue. */
  async load() {
    const texts = await this.#storage.read(await this.#storage.keys(this.#prefix));
    const known = new Map(this.entries.map((entry) => [this.#texts.get(entry), entry]));
    const found = texts.filter((text) => text !== null).map((text) => known.get(text) ?? this.#read(text));
    this.entries = found.filter(Boolean).sort(inOrder);
    this.unreadable = found.length - this.entries.length;
  }

  /** Adds entries, or replaces those with the same `id`. */
  async put(entries) {
    const set = this.#toTexts(entries);
    await this.#storage.write({ set });
    this.#remember(set);
  }

  /** Notes the server's answers. If the disk does not take them, a restart sends those writes again and hears the same. */
  async mark(entries) {
    if (entries.length > 0) await this.put(entries).catch(() => this.#remember(this.#toTexts(entries)));
  }

  async remove(entries) {
    if (entries.length === 0) return;
    await this.#storage.write({ remove: entries.map(({ id }) => this.#prefix + id) });
    const ids = new Set(entries.map(({ id }) => id));
    this.entries = this.entries.filter(({ id }) => !ids.has(id));
  }

  #toTexts(entries) {
    return entries.map((entry) => [this.#prefix + entry.id, JSON.stringify({ ...entry, format: FORMAT })]);
  }

  #remember(texts) {
    const entries = texts.map(([, text]) => this.#read(text));
    const ids = new Set(entries.map(({ id }) => id));
    this.entries = [...this.entries.filter(({ id }) => !ids.has(id)), ...entries].sort(inOrder);
  }

  #read(text) {
    const entry = parse(text);
    if (entry) this.#texts.set(entry, text);
    return entry;
  }
}
