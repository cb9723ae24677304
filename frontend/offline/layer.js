/** Rows laid over other rows by id. What lies below is never changed. */
export class Layer {
  /** @type {Record<string, Map<string, object|null>>} null hides a row that lies below */
  laid = {};
  #below;

  /** @param {{ get: Function, lookup: Function }} below */
  constructor(below) {
    this.#below = below;
  }

  get = (resource, id) => {
    const row = this.laid[resource]?.get(id);
    return row === undefined ? this.#below.get(resource, id) : (row ?? undefined);
  };

  /** @returns {Map<string, object>} */
  lookup(resource) {
    if (!this.laid[resource]) return this.#below.lookup(resource);
    const rows = new Map(this.#below.lookup(resource));
    for (const [id, row] of this.laid[resource]) {
      if (row) rows.set(id, row);
      else rows.delete(id);
    }
    return rows;
  }

  rows = (resource) => [...this.lookup(resource).values()];

  /** Whatever a queued write has touched is marked `pending`, unless told otherwise. */
  put(resource, id, row, pending = true) {
    // A new Map would cost too much on every tap, so readers tell a change by `version`.
    const rows = (this.laid[resource] ??= Object.assign(new Map(), { version: 0 }));
    rows.set(id, row && { ...row, pending });
    rows.version += 1;
  }
}
