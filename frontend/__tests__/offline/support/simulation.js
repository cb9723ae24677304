// Eight tablets work a day on a bad link. Each choice comes from the seed.
import { createHash } from 'node:crypto';
import { firstOpenBatch, Refusal, RESOURCES } from '../../../../valueobjects/index.js';
import { fix, moveToOpenBatch, retry } from '../../../offline/attention.js';
import { createApi } from '../../../proxies/api.proxy.js';
import { unreachable } from '../../../proxies/http.js';
import { farmWithTablets, todayOn } from './farm.js';
import { LINKS, Tablet } from './tablet.js';

const ROLES_AT_WORK = ['grader', 'grader', 'grader', 'grader', 'sales', 'sales', 'production', 'admin'];
const CLOCK_ERRORS_MS = [0, 90_000, -90_000, 3 * 3_600_000, 365 * 86_400_000, -365 * 86_400_000];

function diceFor(seed) {
  let rolls = 0;
  const below = (limit) => createHash('sha256').update(`${seed}/${rolls++}`).digest().readUInt32BE() % limit;
  const pick = (items) => items[below(items.length || 1)];
  /** @param {Record<string, number>} weights */
  const weighted = (weights) => pick(Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));
  return { below, pick, weighted };
}

/** The next thing that a user of this role enters, as `[resource, action, id, input]`, going by what their tablet shows. */
function nextWrite(tablet, role, farm, dice) {
  const any = (resource, suits = () => true) => dice.pick(tablet.rows(resource).filter(suits));
  const on = (record, ...write) => record && [write[0], write[1], record.id, write[2]];
  const stems = 1 + dice.below(200);
  const cell = { variety_id: farm.variety.id, grade_id: dice.pick(farm.grades.slice(0, 2)).id };
  const lines = [{ ...cell, stems, price: 10 }];
  const date = todayOn(tablet);
  const session = any('grading-sessions', ({ status }) => status === 'open');
  const batch = firstOpenBatch(tablet.rows('grading-sessions').filter((other) => other.date === date));
  const inSession = (write) =>
    session ? write : ['grading-sessions', 'create', undefined, { farm_id: farm.farm.id, date, batch }];
  const order = any('orders', ({ status }) => status !== 'delivered' && status !== 'cancelled');
  const onward = { requested: 'confirm', confirmed: 'pack', packed: 'ship', shipped: 'deliver' }[order?.status];
  const reject = { session_id: session?.id, variety_id: farm.variety.id, reason_id: farm.reasons[0].id, stems };

  const writes = {
    count: inSession(['grade-counts', 'create', undefined, { session_id: session?.id, ...cell, stems: stems * 5 }]),
    reject: inSession(['reject-counts', 'create', undefined, reject]),
    recount: on(any('grade-counts'), 'grade-counts', 'update', { stems }),
    undo: on(any('grade-counts'), 'grade-counts', 'delete'),
    close: on(session, 'grading-sessions', 'close'),
    reopen: on(any('grading-sessions'), 'grading-sessions', 'reopen'),
    discard: ['graded-adjustments', 'create', undefined, { ...cell, kind: 'discard', stems: -stems, reason: 'Old' }],
    order: ['orders', 'create', undefined, { customer_id: farm.customer.id, ship_date: date, lines }],
    advance: on(order, 'orders', onward),
    amend: on(order, 'orders', 'update', { lines }),
    withdraw: on(order, 'orders', dice.pick(['release', 'cancel'])),
    harvest: ['harvests', 'create', undefined, { planting_id: farm.planting.id, stems }],
    correct: on(any('harvests'), 'harvests', 'update', { stems }),
  };
  const habits = {
    grader: { count: 10, reject: 2, recount: 2, undo: 2, close: 2, discard: 1 },
    sales: { order: 3, advance: 7, amend: 2, withdraw: 1, discard: 1 },
    production: { harvest: 2, correct: 1 },
    admin: { reopen: 2, close: 2, count: 2, amend: 2, advance: 2, correct: 1 },
  };
  return writes[dice.weighted(habits[role])];
}

export class Simulation {
  /** Entries for which a user was told "saved", by their place in a queue. */
  saved = new Map();
  /** The places of the entries that the server has said it stored, whether or not the answer arrived. */
  stored = new Set();
  /** All that anyone tried: the id of a new record, or an action and an id. */
  attempted = new Set();
  #delayed = [];

  static async start(serverUrl, seed) {
    const simulation = new Simulation();
    const farm = await farmWithTablets(serverUrl);
    const members = { admin: farm.admin };
    for (const role of new Set(ROLES_AT_WORK)) members[role] ??= await farm.admin.invite(role);
    Object.assign(simulation, { farm, dice: diceFor(seed) });
    simulation.tablets = ROLES_AT_WORK.map((role) => simulation.#tabletFor(members[role], serverUrl));
    for (const tablet of simulation.tablets) await tablet.signIn({});
    return simulation;
  }

  /** Signing in reuses the member's real token, since hashing passwords would take most of the run. */
  #tabletFor({ token, role, user, company }, serverUrl) {
    const [good, expired] = [token, `${token}x`].map((given) => createApi({ serverUrl, token: given }));
    const api = {
      login: async () => ((tablet.tokenExpired = false), { token, role, user, company }),
      get: good.get,
      list: good.list,
      sync: (body) => this.#prepare(tablet.tokenExpired ? expired : good, tablet, body)(),
    };
    const tablet = Object.assign(new Tablet({ connect: () => api, serverUrl }), { role, good });
    tablet.clockError = this.dice.pick(CLOCK_ERRORS_MS);
    return tablet;
  }

  #prepare(api, tablet, body) {
    const places = new Map(tablet.user?.store.entries.map(({ write_id, id }) => [write_id, id]));
    const limit = this.dice.pick([body.limit, body.limit, 9]);
    return async () => {
      const answer = await api.sync({ ...body, limit });
      for (const { write_id, status } of answer.results) if (status < 300) this.stored.add(places.get(write_id));
      return answer;
    };
  }

  #badLink(tablet) {
    return (send, call, body) => {
      const fate = call === 'sync' ? this.dice.weighted({ up: 8, down: 2, losesAnswers: 2, late: 1, dies: 1 }) : 'up';
      if (fate === 'dies') return send().finally(() => tablet.kill());
      if (fate !== 'late') return LINKS[fate](send);
      // It times out on the tablet, and reaches the server after later requests have.
      this.#delayed.push(this.#prepare(tablet.good, tablet, body));
      return Promise.reject(unreachable({ timedOut: true }));
    };
  }

  async #enter(tablet) {
    const write = nextWrite(tablet, tablet.role, this.farm, this.dice);
    if (!write) return;
    const [resource, action, givenId, input] = write;
    const id = givenId ?? RESOURCES[resource].idOf?.(input) ?? tablet.engine.newId();
    this.attempted.add(action === 'create' ? id : `${action} ${id}`);
    await tablet.write(resource, action, id, input);
    const entry = tablet.user.store.entries.at(-1);
    this.saved.set(entry.id, entry);
  }

  async #attend({ user, refused }) {
    const entry = this.dice.pick(refused);
    if (!entry) return;
    if (entry.movable)
      await moveToOpenBatch(
        user,
        refused.map(({ id }) => id),
      );
    else await (entry.error.code === 'stale' ? fix(user, entry.id) : retry(user, [entry.id]));
  }

  async #revive(tablet) {
    tablet.disk.beforeStep = () => {};
    tablet.link = LINKS.up;
    if (!tablet.life.alive) await tablet.restart();
    if (!tablet.user) await tablet.signIn({});
  }

  /** One thing happens on one tablet, which it gives. */
  async step() {
    const { dice } = this;
    const tablet = dice.pick(this.tablets);
    tablet.link = this.#badLink(tablet);
    if (dice.below(10) === 0) {
      let stepsLeft = 1 + dice.below(5);
      tablet.disk.beforeStep = () => --stepsLeft === 0 && tablet.kill();
    }
    const events = {
      enter: async () => {
        for (let left = 1 + dice.below(4); left > 0; left -= 1) await this.#enter(tablet);
      },
      sync: () => tablet.sync(),
      attend: () => this.#attend(tablet),
      restart: () => tablet.kill(),
      signOut: () => tablet.engine.signOut(),
      expire: () => (tablet.tokenExpired = true),
      setClock: () => (tablet.clockError = dice.pick(CLOCK_ERRORS_MS)),
      deliver: () => this.#delayed.splice(dice.below(this.#delayed.length || 1), 1)[0]?.(),
    };
    try {
      await events[
        dice.weighted({ enter: 18, sync: 14, attend: 5, restart: 2, signOut: 1, expire: 1, setClock: 1, deliver: 2 })
      ]();
    } catch (error) {
      if (!(error instanceof Refusal) && tablet.life.alive) throw error;
    }
    await this.#revive(tablet);
    return tablet;
  }

  /** The signal comes back for good. */
  async settle() {
    for (const deliver of this.#delayed) await deliver();
    for (const tablet of [...this.tablets, ...this.tablets]) {
      await tablet.sync();
      await this.#revive(tablet);
    }
  }
}
