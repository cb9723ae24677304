import { createStore, del, get, set } from 'idb-keyval';

const table = createStore('flower-farm-photos', 'blobs');

export const photos = {
  keep: async (id, uri) => set(id, await (await fetch(uri)).blob(), table),
  part: async (id) => (await get(id, table)) ?? null,
  uri: async (id) => URL.createObjectURL(await get(id, table)),
  drop: (id) => del(id, table),
};
