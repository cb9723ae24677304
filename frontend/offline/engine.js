import { Mutex } from 'async-mutex';
import { v7 as uuidV7 } from 'uuid';
import { invalid } from '../../valueobjects/index.js';
import { Clock } from './clock.js';
import { clearCaches, clockKey, SERVER_URL_KEY, SIGN_IN_KEY, userPrefix } from './keys.js';
import { Reports } from './reports.js';
import { Store } from './store.js';
import { Sync } from './sync.js';
import { atMost } from './waiting.js';

const FIRST_SYNC_WAIT_MS = 3000;
const CLOCK_JITTER_MS = 60_000;
const SIGN_OUT_WAIT_MS = 15_000;

const noServerAddress = () =>
  invalid({ serverUrl: 'Enter the address of your server, such as https://farm.example.com.' });

/**
 * @typedef {object} Device All that the engine knows of its platform; see `platform/` for each part.
 * @property {object} storage
 * @property {object} secrets
 * @property {object} photos
 * @property {object} tabs
 * @property {() => number} now the device's own clock, in milliseconds
 * @property {(count: number) => Uint8Array} randomBytes
 * @property {string|null} defaultServerUrl
 */

/** Who is signed in on this tablet, and their data. */
export class Engine {
  /** @type {'loading'|'signedOut'|'signedIn'} */
  status = 'loading';
  /** Whether the server ended the last sign-in, rather than the user. */
  expired = false;
  /** @type {{ store: Store, sync: Sync, clock: Clock, api: object, reports: Reports } | null} */
  user = null;
  /** Counts the changes to anything in here. */
  version = 0;

  #device;
  #connect;
  #listeners = new Set();
  #turns = new Mutex();
  #foreground = false;
  #lastIdAt = 0;
  /** Set before `user` is, so that what another tab saves while this one is opening is not missed. */
  #store = null;

  /** @param {(server: { serverUrl: string, token?: string }) => object} connect makes the API module */
  constructor(device, connect) {
    this.#device = device;
    this.#connect = connect;
    this.serverUrl = device.defaultServerUrl;
    device.tabs.listen((topic) => (topic === 'store' ? this.#store?.load() : this.start()));
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  /** Ids sort in the order in which they were made, even when a sync has just set the clock back a little. */
  newId = () => {
    const now = (this.user?.clock ?? this.#device).now();
    const behind = this.#lastIdAt - now;
    this.#lastIdAt = behind >= 0 && behind < CLOCK_JITTER_MS ? this.#lastIdAt + 1 : now;
    return uuidV7({ msecs: this.#lastIdAt, random: this.#device.randomBytes(16) });
  };

  /** Takes up the sign-in that the device holds, if any. */
  start = () =>
    this.#turns.runExclusive(async () => {
      const { storage, secrets } = this.#device;
      const [savedUrl] = await storage.read([SERVER_URL_KEY]).catch(() => []);
      this.serverUrl = savedUrl ?? this.#device.defaultServerUrl;
      const signIn = JSON.parse(await secrets.get(SIGN_IN_KEY).catch(() => null));
      if (signIn?.token !== this.user?.store.signIn.token) {
        await this.#close();
        if (signIn) await this.#open(signIn);
      }
      this.#announce();
    });

  setForeground(foreground) {
    this.#foreground = foreground;
    this.user?.sync.poll(foreground);
  }

  signIn = (credentials) => this.#enter('login', credentials);
  register = (registration) => this.#enter('register', registration);
  accept = (acceptance) => this.#enter('accept', acceptance);

  /** Sends what it can, then clears the cache. What is unsent stays on the tablet for this user's return. */
  signOut = () =>
    this.#turns.runExclusive(async () => {
      const { sync, store } = this.user ?? {};
      if (store?.entries.length > 0) {
        const sent = sync.now().then(() => sync.uploading);
        await atMost(sync.online ? SIGN_OUT_WAIT_MS : FIRST_SYNC_WAIT_MS, sent);
      }
      await this.#forget({ expired: false });
      await clearCaches(this.#device.storage);
    });

  /** Points the native app at a server, while nobody is signed in. */
  setServerUrl = async (typed) => {
    const address = typed.trim().replace(/(\/api)?\/*$/i, '');
    const url = address.includes('://') ? address : `https://${address}`;
    if (!/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i.test(url)) {
      throw noServerAddress();
    }
    this.serverUrl = url.replace(/^\w+:\/\/[^/]+/, (origin) => origin.toLowerCase());
    await this.#device.storage.write({ set: [[SERVER_URL_KEY, this.serverUrl]] });
    this.#changed();
  };

  #enter(call, body) {
    return this.#turns.runExclusive(async () => {
      const { serverUrl } = this;
      if (!serverUrl) throw noServerAddress();
      const signIn = { ...(await this.#connect({ serverUrl })[call](body)), serverUrl };
      await this.#close();
      // The same user keeps their cache after an expired token, which saves fetching it all again.
      await clearCaches(this.#device.storage, userPrefix(signIn));
      await this.#device.secrets.set(SIGN_IN_KEY, JSON.stringify(signIn));
      await this.#open(signIn);
      // Long enough, on most links, for the first screen not to open empty.
      await atMost(FIRST_SYNC_WAIT_MS, this.user.sync.now());
      this.expired = false;
      this.#announce();
      this.#device.tabs.tell('sign-in');
    });
  }

  async #open(signIn) {
    const device = this.#device;
    const api = this.#connect(signIn);
    const clock = new Clock({ deviceNow: device.now, storage: device.storage, key: clockKey(signIn.serverUrl) });
    const store = new Store({ signIn, device, newId: this.newId, onChange: this.#changed });
    const sync = new Sync(
      { store, api, clock },
      {
        onChange: this.#changed,
        onSignedOut: () => this.user?.store === store && this.#forget({ expired: true }).catch(() => {}),
        onRole: async (role) => {
          if (role === store.signIn.role) return;
          store.signIn = { ...store.signIn, role };
          await device.secrets.set(SIGN_IN_KEY, JSON.stringify(store.signIn));
        },
      },
    );
    this.#store = store;
    await Promise.all([clock.load().catch(() => {}), store.load()]);
    this.user = { store, sync, clock, api, reports: new Reports({ store, api, clock }) };
    sync.poll(this.#foreground);
  }

  async #close() {
    const { user } = this;
    if (!user) return;
    user.sync.stop();
    this.user = null;
    this.#store = null;
    this.#announce();
    await user.store.close();
  }

  async #forget({ expired }) {
    await this.#device.secrets.remove(SIGN_IN_KEY);
    this.expired = expired;
    await this.#close();
    this.#device.tabs.tell('sign-in');
  }

  #announce() {
    this.status = this.user ? 'signedIn' : 'signedOut';
    this.#changed();
  }

  #changed = () => {
    this.version += 1;
    for (const listener of this.#listeners) listener();
  };
}
