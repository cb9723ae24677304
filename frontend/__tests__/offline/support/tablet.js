import { randomBytes } from 'node:crypto';
import { Engine } from '../../../offline/engine.js';
import { listEntries, syncState } from '../../../offline/status.js';
import { saveWrites } from '../../../offline/writes.js';
import { unreachable } from '../../../proxies/http.js';
import { Disk } from './disk.js';

/** What can happen to a request: each takes the function that really sends it. */
export const LINKS = {
  up: (send) => send(),
  down: () => Promise.reject(unreachable()),
  losesAnswers: (send) => send().finally(() => Promise.reject(unreachable({ timedOut: true }))),
};

/** The real engine on a disk in memory, with a link and a clock that the test controls. It syncs only when told to. */
export class Tablet {
  link = LINKS.up;
  clockError = 0;
  /** The bodies of the syncs that it has tried. */
  requests = [];
  /** Other tabs of the same browser. */
  siblings = [];

  constructor({ connect, serverUrl = 'https://farm.test', disk = new Disk(), now = Date.now, random = randomBytes }) {
    Object.assign(this, { connect, serverUrl, disk, now, random });
  }

  /** Starts the app. One that was running stops dead, as if the battery had been pulled. */
  async restart() {
    this.kill();
    const life = (this.life = { alive: true });
    const device = {
      ...this.disk.mount(() => life.alive),
      tabs: {
        tell: (topic) => this.siblings.forEach((tab) => tab.hear(topic)),
        listen: (listener) => (this.hear = listener),
      },
      now: () => this.now() + this.clockError,
      randomBytes: this.random,
      defaultServerUrl: this.serverUrl,
    };
    const overLink = ([name, call]) => [
      name,
      (...args) => {
        if (name === 'sync') this.requests.push(args[0]);
        return (life.alive ? this.link : LINKS.down)(() => call(...args), name, ...args);
      },
    ];
    this.engine = new Engine(device, (server) =>
      Object.fromEntries(Object.entries(this.connect(server)).map(overLink)),
    );
    await this.engine.start();
    return this;
  }

  kill() {
    if (this.life) this.life.alive = false;
  }

  async signIn(credentials) {
    if (!this.engine) await this.restart();
    await this.engine.signIn(credentials);
    await this.sync();
    return this;
  }

  get user() {
    return this.engine.user;
  }

  get state() {
    return syncState(this.user);
  }

  get refused() {
    return listEntries(this.user.store.entries, ({ state }) => state === 'refused');
  }

  get notices() {
    return this.user.store.notices.all;
  }

  async sync() {
    const sync = this.user?.sync;
    await sync?.now();
    await sync?.uploading;
  }

  rows = (resource) => this.user.store.view.rows(resource);
  get = (resource, id) => this.user.store.view.get(resource, id);

  /** Queues one write without waiting for the server, and gives its record. */
  async write(resource, action, id, input) {
    return (await saveWrites(this.user, [{ resource, action, id, input }], { wait: false }))[0].record;
  }

  create = (resource, input) => this.write(resource, 'create', undefined, input);

  /** Saves as an open form does. */
  submit = (writes, options) => saveWrites(this.user, writes, options);
}
