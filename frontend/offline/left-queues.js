// Entries that stayed on a tablet when the person who made them was removed from the company.
import { groupBy } from '../../valueobjects/index.js';
import { companyPrefix, userPrefix } from './keys.js';
import { Queue } from './queue.js';

async function queueOf({ signIn, device }, userId) {
  const queue = new Queue({ storage: device.storage, prefix: `${userPrefix(signIn, userId)}queue/` });
  await queue.load();
  return queue;
}

/** @returns {Promise<{ userId: string, email: string, count: number }[]>} for an admin; a member's queue is their own */
export async function leftQueues({ store }) {
  const members = store.cache.tables.users;
  if (store.signIn.role !== 'admin' || !members) return [];
  const prefix = companyPrefix(store.signIn);
  const keys = (await store.device.storage.keys(prefix)).filter((key) => key.includes('/queue/'));
  const owners = [...groupBy(keys, (key) => key.slice(prefix.length).split('/')[0]).keys()];
  const found = [];
  for (const userId of owners.filter((id) => !members.has(id) && id !== store.signIn.user.id)) {
    const { entries } = await queueOf(store, userId);
    if (entries.length > 0) found.push({ userId, email: entries[0].by, count: entries.length });
  }
  return found;
}

/** Moves such a queue to the end of the admin's own. The writes keep their ids, so none is stored twice. */
export async function adoptQueue(user, userId) {
  const { store, sync } = user;
  if (!(await leftQueues(user)).some((left) => left.userId === userId)) return;
  await store.change(async () => {
    const left = await queueOf(store, userId);
    const first = store.queue.nextSeq;
    await store.save(left.entries.map((entry, index) => ({ ...entry, seq: first + index })));
    await left.remove(left.entries);
  });
  sync.soon();
}
