import { createStore, getMany, promisifyRequest } from 'idb-keyval';

const table = createStore('flower-farm', 'text');

/** Text by key, in IndexedDB. Each `write` is one transaction, which is what keeps two tabs apart. */
export const storage = {
  keys: (prefix) =>
    table('readonly', (store) => promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))),

  read: async (keys) => (await getMany(keys, table)).map((value) => value ?? null),

  write: ({ set = [], seal, remove = [] }) =>
    table('readonly', async ({ name, transaction: { db } }) => {
      // Browsers otherwise report success before the disk has the data, and tablets do run flat.
      const store = db.transaction(name, 'readwrite', { durability: 'strict' }).objectStore(name);
      let written = false;
      const change = () => {
        for (const [key, value] of set) store.put(value, key);
        if (seal) store.put(seal.value, seal.key);
        for (const key of remove) store.delete(key);
        written = true;
        // Left to itself it would not start until the page has drawn the tap and heard of each `put`.
        store.transaction.commit();
      };
      if (seal) store.get(seal.key).onsuccess = ({ target }) => (target.result ?? null) === seal.was && change();
      else change();
      await promisifyRequest(store.transaction);
      return written;
    }),
};
