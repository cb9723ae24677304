import { Refusal } from '../../valueobjects/index.js';
import { draftEntry } from './drafts.js';
import { noticesFor } from './notices.js';
import { atMost } from './waiting.js';

const FORM_WAIT_MS = 3000;

function toRefusal({ code, message, status, ...details }, index) {
  return Object.assign(new Refusal(code, message, details), { index });
}

/** Checks all the writes and queues all of them, or none. */
function enqueue({ store, clock }, writes, awaited) {
  return store.change(async () => {
    const draft = store.view.draft();
    const at = clock.instant();
    const first = store.queue.nextSeq;
    const entries = writes.map((write, index) => {
      try {
        return { ...draftEntry(store, draft, write, at), seq: first + index };
      } catch (error) {
        throw Object.assign(error, { index });
      }
    });
    // A row that is deleted and entered anew, such as a count turned into a reject, must not be stored as both.
    entries.forEach((entry, index) => {
      if (entry.action === 'create' && entries[index - 1]?.action === 'delete') entry.replaces = entries[index - 1].id;
    });
    await store.save(entries);
    for (const { write_id } of entries) {
      store.unsent.add(write_id);
      if (awaited) store.awaited.set(write_id, null);
    }
    return entries.map((entry) => ({ entry, record: draft.get(entry.resource, entry.record_id) }));
  });
}

/**
 * Ends a form's wait. A refusal goes back to the form, and out of the queue, unless saving the form again would repeat
 * something that was stored: then it stays under Needs attention.
 */
function collect(store, queued, isOpen) {
  return store.change(async () => {
    const results = queued.map(({ entry }) => store.awaited.get(entry.write_id) ?? {});
    for (const { entry } of queued) store.awaited.delete(entry.write_id);
    if (!isOpen()) {
      await store.notices.add(queued.flatMap(({ entry }, index) => noticesFor(entry, results[index])));
      return results;
    }
    const ids = new Set(queued.map(({ entry }) => entry.id));
    const refused = store.entries.filter(({ id, state }) => ids.has(id) && state === 'refused');
    const undone = new Set(refused.flatMap(({ id, holds }) => [id, ...holds]));
    const repeatable = queued.every(({ entry }) => undone.has(entry.id) || entry.action === 'update');
    if (refused.length === 0 || !repeatable) return results;
    await store.drop(store.entries.filter(({ id }) => ids.has(id) && undone.has(id)));
    throw toRefusal(refused[0].error, [...ids].indexOf(refused[0].id));
  });
}

/**
 * Saves writes on the tablet, in order, and sends them.
 * @param {import('./drafts.js').Write[]} writes
 * @param {{ wait?: boolean, isOpen?: () => boolean }} [options] `isOpen` says whether the form is still there to
 *   show a refusal
 * @returns {Promise<{ record: object|null, pending: boolean, warnings: object[], refusal?: Refusal,
 *   entryId?: string }[]>} `entryId` names a refused write under Needs attention
 * @throws {Refusal} with the `index` of the write at fault
 */
export async function saveWrites(user, writes, { wait = true, isOpen = () => true } = {}) {
  const { store, sync } = user;
  const waits = wait && sync.online;
  const queued = await enqueue(user, writes, waits);
  let results = [];
  if (waits) {
    await atMost(FORM_WAIT_MS, sync.now());
    results = await collect(store, queued, isOpen).catch((error) => {
      // The sign-in ended meanwhile. The writes are saved all the same, and go when this user is back.
      if (error.index === undefined) return [];
      throw error;
    });
  } else sync.soon();

  const states = new Map(store.entries.map(({ id, state }) => [id, state]));
  return queued.map(({ entry, record }, index) => ({
    record: store.view.get(entry.resource, entry.record_id) ?? record ?? null,
    pending: states.has(entry.id) && states.get(entry.id) !== 'accepted',
    warnings: results[index]?.warnings ?? [],
    ...(results[index]?.error && { refusal: toRefusal(results[index].error, index), entryId: entry.id }),
  }));
}

/** Keeps a photo on the tablet, to be uploaded once its observation is stored. */
export async function attachPhoto(user, observationId, uri) {
  const { photos } = user.store.device;
  const photo = user.store.newId();
  try {
    await photos.keep(photo, uri);
    const write = { resource: 'scout-observations', action: 'photo', id: observationId, input: { photo } };
    return (await saveWrites(user, [write], { wait: false }))[0];
  } catch (error) {
    await photos.drop(photo).catch(() => {});
    throw error instanceof Refusal ? error : new Refusal('unavailable', 'The photo could not be kept on this tablet.');
  }
}
