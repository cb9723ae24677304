import { takeAnswer } from './answers.js';
import { liveEntries } from './dependants.js';
import { Pace } from './pace.js';
import { uploadPhotos } from './uploads.js';

const POLL_MS = 5000;
const LONGEST_PAUSE_MS = 20_000;
/** Long enough for the screen to show a new entry before its request is packed. */
const AFTER_WRITE_MS = 50;

/** Sends the queue and fetches what changed, one request at a time. */
export class Sync {
  /** Whether the last request was answered. The radio's own opinion does not count. */
  online = true;
  /** @type {{ done: number, total: number|null } | null} records received so far, while a pull takes several pages */
  progress = null;
  /** The photo uploads in hand, if any. They run beside the sync, so that a slow one holds up no count. */
  uploading = null;

  #store;
  #api;
  #clock;
  #events;
  #pace = new Pace();
  #pull = null;
  #failures = 0;
  #polling = false;
  #stopped = false;
  #timer;
  #running = null;
  #askedAgain = false;

  /** @param {{ onChange: Function, onSignedOut: Function, onRole: (role: string) => Promise<void> }} events */
  constructor({ store, api, clock }, events) {
    this.#store = store;
    this.#api = api;
    this.#clock = clock;
    this.#events = events;
  }

  /** Turns the timer on or off: it runs while the app is in the foreground. */
  poll(on) {
    this.#polling = on;
    clearTimeout(this.#timer);
    if (on) this.now();
  }

  stop() {
    this.#stopped = true;
    this.poll(false);
  }

  soon() {
    if (this.#running) this.#askedAgain = true;
    else this.#after(AFTER_WRITE_MS);
  }

  /** Syncs until nothing is left to send or fetch, or a request fails. Never rejects. */
  now() {
    this.#askedAgain = true;
    return (this.#running ??= this.#run());
  }

  #after(ms) {
    clearTimeout(this.#timer);
    if (this.#polling) this.#timer = setTimeout(() => this.now(), ms);
  }

  async #run() {
    clearTimeout(this.#timer);
    try {
      await (this.#store.unread && this.#store.load());
      while (this.#askedAgain && !this.#stopped && !this.#store.unread) {
        this.#askedAgain = false;
        if (await this.#exchange()) this.#askedAgain = true;
      }
      this.#failures = 0;
      this.#upload();
    } catch (error) {
      this.#failures += 1;
      if (error.status === 401 && !this.#stopped) await this.#events.onSignedOut();
      else this.online = false;
    }
    this.#running = null;
    this.#events.onChange();
    this.#after(Math.min(LONGEST_PAUSE_MS, POLL_MS * 2 ** Math.max(0, this.#failures - 2)));
  }

  #sendable() {
    return liveEntries(this.#store.entries).filter(({ state, action }) => state === 'waiting' && action !== 'photo');
  }

  /** One round trip. @returns {Promise<boolean>} whether another should follow at once */
  async #exchange() {
    const store = this.#store;
    const writes = this.#pace.take(this.#sendable(), this.online);
    const stored = new Set(store.entries.filter(({ state }) => state === 'accepted').map(({ write_id }) => write_id));
    const from = store.cache.cursor;
    const earlier = this.#pull?.from === from ? this.#pull : { from, cursor: from, reset: from === null, changes: [] };
    for (const { write_id } of writes) store.unsent.delete(write_id);

    const answer = await this.#request({ cursor: earlier.cursor, limit: this.#pace.page, writes });
    if (this.#stopped) return false;
    this.online = true;
    await this.#clock.learn(answer.server_time);
    if (answer.role) await this.#events.onRole(answer.role);

    const page = Object.entries(answer.changes).flatMap(([resource, rows]) => rows.map((row) => [resource, row]));
    const pull = {
      from,
      cursor: answer.cursor,
      more: answer.more,
      serverTime: answer.server_time,
      reset: earlier.reset || answer.reset,
      changes: answer.reset ? page : earlier.changes.concat(page),
    };
    const done = pull.changes.length;
    const total = answer.total ?? this.progress?.total;
    this.progress = pull.more ? { done, total: total >= done ? total : null } : null;
    const outcome = await store.change(() => takeAnswer(store, answer.results, pull, stored));
    this.#pull = outcome === 'unfinished' ? pull : null;

    const undecided = new Set(this.#sendable().map(({ write_id }) => write_id));
    if (writes.length > 0 && writes.every(({ write_id }) => undecided.has(write_id))) {
      throw new Error('The server could not store any of the writes just now.');
    }
    return outcome !== 'applied' || undecided.size > 0;
  }

  async #request(body) {
    const sent = body.writes.length;
    const started = this.#clock.now();
    try {
      const answer = await this.#api.sync(body);
      this.#pace.speedUp({ sent, more: answer.more, tookMs: this.#clock.now() - started });
      return answer;
    } catch (error) {
      if (error.timedOut || error.tooLarge) this.#pace.slowDown(sent);
      throw error;
    }
  }

  #upload() {
    if (this.#stopped || this.#store.unread) return;
    this.uploading ??= uploadPhotos(this.#store, this.#api)
      .then((any) => any && this.soon())
      // The photo stays pending, and the next sync tries again.
      .catch(() => {})
      .finally(() => (this.uploading = null));
  }
}
