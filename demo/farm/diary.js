import { dayIn, instantIn, LIMITS, plusDays, requestFor } from '../../valueobjects/index.js';

/**
 * Lives through the days up to today, and sends what happens as a tablet would: in order, through `/sync`.
 * `day` is the date being lived and `ago` its distance from today.
 */
export class Diary {
  #writes = [];
  #plans = new Map();
  #now = new Date().toISOString();

  /** @param {{ api: import('../api.js').Api, chance: object, timeZone: string, days: number }} setting */
  constructor({ api, chance, timeZone, days }) {
    Object.assign(this, { api, chance, timeZone });
    this.today = dayIn(timeZone, this.#now);
    this.turnTo(days - 1);
  }

  turnTo(ago) {
    this.ago = ago;
    this.day = this.dateAgo(ago);
    this.setTime('05:00');
  }

  dateAgo(ago) {
    return plusDays(this.today, -ago);
  }

  /** Today's hours that have not yet come count as now. */
  setTime(time) {
    this.#moveTo(instantIn(this.timeZone, this.day, time));
  }

  #moveTo(instant) {
    this.at = instant < this.#now ? instant : this.#now;
  }

  /** Plans a step for some days ago, or for the day in hand if that is later. One that lies after today never runs. */
  plan(ago, step) {
    const due = Math.min(ago, this.ago);
    this.#plans.set(due, [...(this.#plans.get(due) ?? []), step]);
  }

  after(days, step) {
    this.plan(this.ago - days, step);
  }

  runPlans() {
    while (this.#plans.has(this.ago)) {
      const steps = this.#plans.get(this.ago);
      this.#plans.delete(this.ago);
      steps.forEach((step) => step());
    }
  }

  /** @returns {object} the body with its id */
  create(name, body) {
    const record = { id: this.chance.idAt(this.at), ...body };
    this.act(name, record, 'create', record);
    return record;
  }

  act(name, { id }, verb, body) {
    const write_id = this.chance.idAt(this.at);
    this.#writes.push({ write_id, ...requestFor(name, verb, id), body: { ...body, updated_at: this.at } });
    this.#moveTo(new Date(Date.parse(this.at) + this.chance.whole(1, 2000)).toISOString());
  }

  /** A list as the server has it after everything so far. */
  async list(name) {
    await this.send();
    return (await this.api(`/${name}`)).data;
  }

  async send() {
    while (this.#writes.length) {
      const writes = this.#writes.splice(0, LIMITS.syncWrites);
      const { results } = await this.api('/sync', { writes, limit: 1 });
      const index = results.findIndex(({ error }) => error);
      if (index >= 0) throw new Error(`${writes[index].path} on ${this.day}: ${JSON.stringify(results[index].error)}`);
    }
  }
}
