import { Mutex } from 'async-mutex';
import { Refusal } from '../../valueobjects/index.js';
import { Cache } from './cache.js';
import { liveEntries } from './dependants.js';
import { clearCaches, userPrefix } from './keys.js';
import { Notices } from './notices.js';
import { Overlay } from './overlay.js';
import { Queue } from './queue.js';
import { applyChanges, companyIn } from './tables.js';

const notSaved = () =>
  new Refusal(
    'unavailable',
    'Not saved: the storage on this tablet is full or not working. Free some space and try again.',
  );

/** One user's data on this tablet: the server's rows, the queue, and the two together in `view`. */
export class Store {
  view = new Overlay();
  /** @type {import('./queue.js').Entry[]} the queue, less what the cache already holds */
  entries = [];
  /** Whether the last attempt to read the queue failed. */
  unread = true;
  /** `write_id`s made here that have never been sent. Any other waiting write may already be on the server. */
  unsent = new Set();
  /** @type {Map<string, object|null>} the results that open forms are waiting for, by `write_id` */
  awaited = new Map();

  #history = {};
  #gone = new Set();
  #mutex = new Mutex();
  #closed = false;
  #onChange;

  constructor({ signIn, device, newId, onChange }) {
    const { storage } = device;
    const prefix = userPrefix(signIn);
    Object.assign(this, { signIn, device, newId, prefix });
    this.queue = new Queue({ storage, prefix: `${prefix}queue/` });
    this.cache = new Cache({ storage, prefix: `${prefix}cache/`, newId });
    this.notices = new Notices({ storage, key: `${prefix}notices` });
    this.#onChange = onChange;
  }

  /** Who is writing, for the shared rules. */
  get context() {
    const { user, role, company } = this.signIn;
    return { user: { ...user, role }, company: companyIn(this.cache.tables) ?? company };
  }

  /** Reads the disk: at the start, and whenever another tab has written to it. */
  load() {
    return this.#mutex.runExclusive(async () => {
      try {
        await this.queue.load();
        this.unread = false;
      } catch {
        this.unread = true;
      }
      await this.cache.load();
      await this.notices.load().catch(() => {});
      this.publish();
    });
  }

  /** Runs one change of the queue or the cache at a time, and shows its result in one step. */
  change(work) {
    return this.#mutex.runExclusive(async () => {
      if (this.#closed) throw new Refusal('unauthenticated', 'Sign in again to carry on.');
      if (this.unread) throw notSaved();
      const onDisk = () => [this.queue.entries, this.cache.tables, this.notices.all];
      const before = onDisk();
      try {
        return await work();
      } finally {
        this.publish();
        if (onDisk().some((part, index) => part !== before[index])) this.device.tabs.tell('store');
      }
    });
  }

  /** Lets the change in hand finish, and refuses any more. */
  close() {
    return this.#mutex.runExclusive(() => (this.#closed = true));
  }

  /** Within a `change`: puts entries on disk, at the cost of the cache if need be, or throws. */
  async save(entries) {
    try {
      await this.queue.put(entries).catch(async () => {
        await this.cache.evict();
        await clearCaches(this.device.storage);
        await this.queue.put(entries);
      });
    } catch {
      // Some of them may have been written, and would be sent after a restart although the user was told otherwise.
      const queued = new Set(this.queue.entries.map(({ id }) => id));
      await this.queue.remove(entries.filter(({ id }) => !queued.has(id))).catch(() => {});
      throw notSaved();
    }
  }

  /** Within a `change`: takes entries out of the queue, with their photos. */
  async drop(entries) {
    await this.queue.remove(entries);
    for (const { action, body } of entries) if (action === 'photo') await this.device.photos.drop(body.photo);
  }

  /** Keeps rows from beyond the working set in memory, where they can be shown and edited. */
  remember(resource, rows) {
    // A row with a queued write may hold that write already, while the cached balances do not.
    const queued = new Set(liveEntries(this.entries).map(({ record_id }) => record_id));
    const fresh = rows
      .filter(({ id }) => !this.#gone.has(resource + id) && !queued.has(id))
      .map((row) => [resource, row]);
    this.#history = applyChanges(this.#history, fresh);
    this.publish();
  }

  /** Brings the remembered rows up to date with a pull. */
  refreshHistory({ changes, reset }) {
    if (reset) this.#gone.clear();
    for (const [resource, row] of changes) if (row.deleted) this.#gone.add(resource + row.id);
    const relevant = changes.filter(([resource, { id }]) => this.#history[resource]?.has(id));
    this.#history = applyChanges(reset ? {} : this.#history, relevant);
  }

  publish() {
    const settled = new Set(this.cache.settled);
    const { entries } = this.queue;
    this.entries = entries.some(({ write_id }) => settled.has(write_id))
      ? entries.filter(({ write_id }) => !settled.has(write_id))
      : entries;
    const sources = { tables: this.cache.tables, history: this.#history, entries: liveEntries(this.entries) };
    this.view.follow(sources, this.context);
    this.#onChange();
  }
}
