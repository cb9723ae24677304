import { TABLES } from '../tables.js';

/** The values of a map of maps, made on first use. */
const inner = (maps, name) => maps.get(name) ?? maps.set(name, new Map()).get(name);

export const deletionId = (resource, id) => `${resource}/${id}`;

/**
 * One company's reads and writes inside one locked transaction, shared by all the writes that commit together.
 *
 * A record is read once. A write changes a draft, which is then kept or discarded whole, so a refusal costs no
 * rollback. What is kept is stored in bulk. Records are never changed in place.
 */
export class UnitOfWork {
  /** Table name → id → record, or null for one that is known not to exist. */
  #known = new Map();
  #draft = new Map();
  #unsaved = new Map();
  #answers = new Map();
  #lastSteps = new Map();

  /** @param {{ seq: number, heads: Record<string, number> }} counter the locked counter, advanced as rows are stored */
  constructor(companyId, counter, transaction) {
    Object.assign(this, { companyId, counter, transaction });
  }

  /** Reads many records in one query, for `peek` or `get` to find. */
  async load(name, ids) {
    const known = inner(this.#known, name);
    const missing = [...new Set(ids)].filter((id) => !known.has(id));
    if (!missing.length) return;
    const found = await TABLES[name].getAll(this.companyId, missing, { transaction: this.transaction });
    for (const id of missing) known.set(id, null);
    for (const record of found) known.set(record.id, record);
  }

  /** A record that has been loaded, as the write in hand has left it. */
  peek(name, id) {
    const draft = this.#draft.get(name);
    return (draft?.has(id) ? draft.get(id) : this.#known.get(name)?.get(id)) ?? undefined;
  }

  async get(name, id) {
    if (!this.#known.get(name)?.has(id)) await this.load(name, [id]);
    return this.peek(name, id);
  }

  /** Queries a table as the earlier writes left it. It does not see the draft of the write in hand. */
  async find(name, options) {
    await this.#save(name);
    return TABLES[name].find(this.companyId, { ...options, transaction: this.transaction });
  }

  /** `find`, asked once per `key` for as long as the table is unchanged. */
  async findOnce(name, key, options) {
    const answers = inner(this.#answers, name);
    if (!answers.has(key)) answers.set(key, await this.find(name, options));
    return answers.get(key);
  }

  async exists(name, where) {
    return (await this.find(name, { where, attributes: ['id'], limit: 1 })).length > 0;
  }

  /** Stores a record, and so sends it to the tablets, whether or not it differs. */
  put(name, record) {
    inner(this.#draft, name).set(record.id, record);
    return record;
  }

  remove(name, id) {
    inner(this.#draft, name).set(id, null);
    if (TABLES[name].columns.seq) this.put('deletions', { id: deletionId(name, id), resource: name, record_id: id });
  }

  /** Runs `step` once per `key` after the last write, for figures that are worked out afresh from stored rows. */
  atEnd(key, step) {
    this.#lastSteps.set(key, step);
  }

  keep() {
    for (const [name, records] of this.#draft) {
      const known = inner(this.#known, name);
      const unsaved = inner(this.#unsaved, name);
      for (const [id, record] of records) {
        known.set(id, record);
        unsaved.set(id, record);
      }
      this.#answers.delete(name);
    }
    this.#draft.clear();
  }

  discard() {
    this.#draft.clear();
  }

  async finish() {
    for (const step of this.#lastSteps.values()) await step();
    this.keep();
    for (const name of [...this.#unsaved.keys()]) await this.#save(name);
  }

  async #save(name) {
    const unsaved = this.#unsaved.get(name);
    if (!unsaved) return;
    this.#unsaved.delete(name);
    const { companyId, counter, transaction } = this;
    const removed = [...unsaved.keys()].filter((id) => !unsaved.get(id));
    if (removed.length) await TABLES[name].remove(companyId, removed, { transaction });
    const nextSeq = () => (counter.heads[name] = ++counter.seq);
    await TABLES[name].save(companyId, [...unsaved.values()].filter(Boolean), { transaction, nextSeq });
  }
}
