import { isSame, Refusal } from '../../valueobjects/index.js';
import { layWrite } from './effects.js';
import { Layer } from './layer.js';

const NO_ROWS = new Map();

/** What screens show: the server's rows with the queued writes laid over them. */
export class Overlay {
  #tables = {};
  #history = {};
  #entries = [];
  #layer = this.#emptyLayer();
  #snapshots = {};

  /**
   * Catches up. New writes at the end of the queue are laid on their own; anything else starts afresh.
   * @param {{ tables: object, history: object, entries: import('./queue.js').Entry[] }} sources `history` holds rows
   *   from beyond the working set, which are found by id but not listed
   */
  follow({ tables, history, entries }, context) {
    const onlyGrew =
      tables === this.#tables &&
      history === this.#history &&
      this.#entries.every(({ write_id }, index) => entries[index]?.write_id === write_id);
    const unlaid = onlyGrew ? entries.slice(this.#entries.length) : entries;
    const previous = this.#layer;
    this.#tables = tables;
    this.#history = history;
    this.#entries = entries;
    if (!onlyGrew) this.#layer = this.#emptyLayer();

    for (const entry of unlaid) {
      try {
        layWrite(this.#layer, entry, context);
      } catch (error) {
        // The server's rows have moved on since it was made. It stays queued, and the server has the last word.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    if (!onlyGrew) this.#keepUnchanged(previous);
  }

  /** A layer on top, to try writes out. */
  draft = () => new Layer(this.#layer);

  get = (resource, id) => this.#layer.get(resource, id);

  /** The same Map, and below the same array, for as long as the resource has not changed. */
  lookup = (resource) => this.#snapshot(resource).lookup;

  rows(resource) {
    const snapshot = this.#snapshot(resource);
    return (snapshot.rows ??= [...snapshot.lookup.values()]);
  }

  #snapshot(resource) {
    const table = this.#tables[resource];
    const laid = this.#layer.laid[resource];
    const last = this.#snapshots[resource];
    if (last && last.table === table && last.laid === laid && last.version === laid?.version) return last;
    return (this.#snapshots[resource] = { table, laid, version: laid?.version, lookup: this.#layer.lookup(resource) });
  }

  /** Rows that came out the same as before stay the same objects, so that React skips them. */
  #keepUnchanged(previous) {
    for (const [resource, rows] of Object.entries(this.#layer.laid)) {
      const before = previous.laid[resource];
      if (!before) continue;
      let same = before.size === rows.size;
      for (const [id, row] of rows) {
        if (isSame(row, before.get(id))) rows.set(id, before.get(id));
        else same = false;
      }
      if (same) this.#layer.laid[resource] = before;
    }
  }

  #emptyLayer() {
    return new Layer({
      get: (resource, id) => this.#tables[resource]?.get(id) ?? this.#history[resource]?.get(id),
      lookup: (resource) => this.#tables[resource] ?? NO_ROWS,
    });
  }
}
