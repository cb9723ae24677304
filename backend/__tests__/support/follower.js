import { randomUUID } from 'node:crypto';
import { requestFor } from '../../../valueobjects/index.js';

/** One entry of a sync's `writes`. */
export const queued = (name, verb, id, body = {}) => ({
  write_id: randomUUID(),
  ...requestFor(name, verb, id),
  body: verb === 'create' ? { id, ...body } : body,
});

/** The least that a tablet does: it keeps a cursor, and the last version of each record that it was sent. */
export function followerOf(client, limit) {
  const follower = {
    cursor: null,
    tables: {},
    rows: (name) => Object.values(follower.tables[name] ?? {}),
    async pullPage() {
      const page = await client.sync({ cursor: follower.cursor, limit });
      if (page.reset) follower.tables = {};
      for (const [name, records] of Object.entries(page.changes)) {
        const table = (follower.tables[name] ??= {});
        for (const record of records) {
          if (record.deleted) delete table[record.id];
          else table[record.id] = record;
        }
      }
      follower.cursor = page.cursor;
      return page;
    },
    /** @returns {Promise<object[]>} the pages that it took to catch up */
    async pull() {
      const pages = [await follower.pullPage()];
      while (pages.at(-1).more) pages.push(await follower.pullPage());
      return pages;
    },
  };
  return follower;
}

export const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
