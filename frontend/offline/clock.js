const SAVE_EVERY_MS = 60_000;
const NOTICEABLE_MS = 2000;

/** The server's time, as well as this tablet can tell. It belongs to the tablet, so it outlives a sign-out. */
export class Clock {
  #deviceNow;
  #storage;
  #key;
  #known = { offset: 0, serverTime: 0 };
  #saved = this.#known;

  constructor({ deviceNow, storage, key }) {
    this.#deviceNow = deviceNow;
    this.#storage = storage;
    this.#key = key;
  }

  async load() {
    const [text] = await this.#storage.read([this.#key]);
    if (text) this.#known = this.#saved = JSON.parse(text);
  }

  /** Milliseconds. Never before the last word from the server, even if a flat battery has reset the device's clock. */
  now = () => Math.max(this.#deviceNow() + this.#known.offset, this.#known.serverTime);

  instant = () => new Date(this.now()).toISOString();

  /** When the server last answered, or null. */
  get lastHeard() {
    return this.#known.serverTime ? new Date(this.#known.serverTime).toISOString() : null;
  }

  /** The answer took time to arrive, so this errs early: a write is never stamped in the server's future. */
  async learn(instant) {
    const serverTime = Date.parse(instant);
    const known = (this.#known = { offset: serverTime - this.#deviceNow(), serverTime });
    const moved = (name) => Math.abs(known[name] - this.#saved[name]);
    if (moved('offset') < NOTICEABLE_MS && moved('serverTime') < SAVE_EVERY_MS) return;
    // A full disk must not stop the sync that will empty it.
    await this.#storage.write({ set: [[this.#key, JSON.stringify(known)]] }).then(
      () => (this.#saved = known),
      () => {},
    );
  }
}
