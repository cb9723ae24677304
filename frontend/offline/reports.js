const MOST_KEPT = 12;
/** Android holds 2 MB in a key, and 6 MB in all. */
const MOST_CHARS = { each: 600_000, all: 1_200_000 };

/** The last answer of the reports that were looked at most recently, for when there is no connection. */
export class Reports {
  #store;
  #api;
  #clock;
  #prefix;

  constructor({ store, api, clock }) {
    this.#store = store;
    this.#api = api;
    this.#clock = clock;
    this.#prefix = `${store.prefix}reports/`;
  }

  /** @returns {Promise<{ rows: object[], totals: object, at: string } | undefined>} */
  async last(name, params) {
    const texts = await this.#store.device.storage.read([this.#keyOf(name, params)]).catch(() => []);
    return JSON.parse(texts[0] ?? null) ?? undefined;
  }

  async fetch(name, params) {
    const answer = { ...(await this.#api.get(`/reports/${name}`, params)), at: this.#clock.instant() };
    // Keeping it is a convenience, for which the answer does not wait.
    this.#store.change(() => this.#keep(this.#keyOf(name, params), answer)).catch(() => {});
    return answer;
  }

  #keyOf(name, params) {
    const given = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
    return `${this.#prefix}${name}?${given
      .map((pair) => pair.join('='))
      .sort()
      .join('&')}`;
  }

  async #keep(key, answer) {
    const { storage } = this.#store.device;
    const text = JSON.stringify(answer);
    if (text.length > MOST_CHARS.each) return storage.write({ remove: [key] });
    const indexKey = `${this.#prefix}index`;
    const [indexText] = await storage.read([indexKey]);
    const older = JSON.parse(indexText ?? '[]').filter((one) => one.key !== key);
    const newestFirst = [{ key, chars: text.length }, ...older];
    let total = 0;
    const kept = newestFirst.slice(0, MOST_KEPT).filter(({ chars }) => (total += chars) <= MOST_CHARS.all);
    await storage.write({
      set: [
        [indexKey, JSON.stringify(kept)],
        [key, text],
      ],
      remove: newestFirst.slice(kept.length).map((one) => one.key),
    });
  }
}
