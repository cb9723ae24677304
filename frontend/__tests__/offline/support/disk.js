/**
 * A tablet's storage in memory, with AsyncStorage's limits and its habit of being cut short between steps.
 * `beforeStep` may throw, to fail or to stop the app at that point.
 */
export class Disk {
  texts = new Map();
  secrets = new Map();
  photos = new Map();
  limits = { key: 2 * 1024 * 1024, all: 6 * 1024 * 1024 };
  beforeStep = () => {};
  bytesWritten = 0;

  size(part = '') {
    return [...this.texts].reduce((sum, [key, text]) => sum + (key.includes(part) ? key.length + text.length : 0), 0);
  }

  /** The parts of a Device that store things. They stop working for good once `isAlive` says no. */
  mount(isAlive = () => true) {
    const step = (kind) => {
      if (isAlive()) this.beforeStep(kind);
      if (!isAlive()) throw new Error('The app has stopped.');
    };
    return {
      storage: {
        keys: async (prefix) => (step('read'), [...this.texts.keys()].filter((key) => key.startsWith(prefix))),
        read: async (keys) => (step('read'), keys.map((key) => this.texts.get(key) ?? null)),
        write: async ({ set = [], seal, remove = [] }) => {
          if (seal && (this.texts.get(seal.key) ?? null) !== seal.was) return false;
          for (const pairs of [set, seal ? [[seal.key, seal.value]] : []].filter(({ length }) => length > 0)) {
            step('set');
            this.#set(pairs);
          }
          for (const key of remove) {
            step('remove');
            this.texts.delete(key);
          }
          return true;
        },
      },
      secrets: {
        get: async (key) => this.secrets.get(key) ?? null,
        set: async (key, value) => (step('secret'), this.secrets.set(key, value)),
        remove: async (key) => (step('secret'), this.secrets.delete(key)),
      },
      photos: {
        keep: async (id, blob) => this.photos.set(id, blob),
        part: async (id) => this.photos.get(id) ?? null,
        drop: async (id) => this.photos.delete(id),
      },
    };
  }

  #set(pairs) {
    const grows = pairs.reduce(
      (sum, [key, text]) => sum + text.length - (this.texts.get(key)?.length ?? -key.length),
      0,
    );
    if (
      pairs.some(([, text]) => Buffer.byteLength(text) > this.limits.key) ||
      (grows > 0 && this.size() + grows > this.limits.all)
    ) {
      throw new Error('database or disk is full');
    }
    for (const [key, text] of pairs) {
      this.texts.set(key, text);
      this.bytesWritten += text.length;
    }
  }
}
