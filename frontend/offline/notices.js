const MOST = 30;

/**
 * @typedef {object} Notice Something about a write that its maker was no longer waiting for.
 * @property {string} id
 * @property {'stale'|'forbidden'|'overwrote'|'phi'|'season_limit'|'weather'} code
 * @property {string} message an English sentence, to be translated
 * @property {string} resource
 * @property {string} record_id
 * @property {boolean} refused whether the write was refused, rather than stored with a warning
 */

/** @returns {Notice[]} */
export function noticesFor({ resource, record_id }, { warnings = [], error }) {
  const refusals = error?.code === 'forbidden' || error?.notice ? [error] : [];
  return [...warnings, ...refusals].map(({ code, message }) => ({
    id: code === 'forbidden' ? code : `${code}/${record_id}`,
    code,
    message,
    resource,
    record_id,
    refused: Boolean(error),
  }));
}

/** The notices that a user has not yet dismissed. They are advice, so a disk that fails only costs a restart's worth. */
export class Notices {
  all = [];
  #storage;
  #key;

  constructor({ storage, key }) {
    this.#storage = storage;
    this.#key = key;
  }

  async load() {
    const [text] = await this.#storage.read([this.#key]);
    if (text && text !== JSON.stringify(this.all)) this.all = JSON.parse(text);
  }

  async add(notices) {
    if (notices.length === 0) return;
    const byId = new Map([...this.all, ...notices].map((notice) => [notice.id, notice]));
    await this.#save([...byId.values()].slice(-MOST));
  }

  /** A notice of a refusal ends when the user has dealt with the refusal. */
  async keepCurrent(entries) {
    const open = new Set(entries.flatMap((entry) => noticesFor(entry, entry)).map(({ id }) => id));
    const current = this.all.filter(({ id, refused }) => !refused || open.has(id));
    if (current.length < this.all.length) await this.#save(current);
  }

  dismiss = (id) => this.#save(this.all.filter((notice) => notice.id !== id));

  async #save(notices) {
    this.all = notices;
    await this.#storage.write({ set: [[this.#key, JSON.stringify(notices)]] }).catch(() => {});
  }
}
