// What the server's answer does to the queue and the cache. Everything here runs within `store.change`.
import { dependantsOf, heldIds, liveEntries, sameRecord } from './dependants.js';
import { noticesFor } from './notices.js';

/** Refusals that will not go away by themselves. Anything else is sent again. */
const isFinal = ({ status, error }) =>
  status >= 400 && status < 500 && status !== 401 && status !== 429 && error.code !== 'earlier_write_refused';

/** Sets refused writes aside, and gives the entries that were accepted. */
async function sortOut(store, results) {
  const { entries } = store;
  const waiting = new Map(entries.filter(({ state }) => state === 'waiting').map((entry) => [entry.write_id, entry]));
  const held = heldIds(entries);
  const [accepted, refused, notices] = [[], [], []];

  for (const result of results) {
    const entry = waiting.get(result.write_id);
    if (!entry) continue;
    if (result.status < 300) {
      accepted.push({ ...entry, state: 'accepted' });
    } else if (isFinal(result) && !held.has(entry.id)) {
      const holds = dependantsOf(entry, entries).map(({ id }) => id);
      holds.forEach((id) => held.add(id));
      refused.push({ ...entry, state: 'refused', error: { ...result.error, status: result.status }, holds });
    } else continue;
    if (store.awaited.has(entry.write_id)) store.awaited.set(entry.write_id, result);
    else notices.push(...noticesFor(entry, result));
  }
  await store.notices.add(notices);
  await store.queue.mark(refused);
  return accepted;
}

/** Refusals that leave nothing to do: a close that someone else got to first, or a new row that was undone since. */
function needless({ queue: { entries }, cache, awaited }) {
  return entries.flatMap((entry) => {
    const { state, action, resource, record_id, holds, write_id } = entry;
    if (state !== 'refused' || awaited.has(write_id)) return [];
    if (action === 'close') return cache.tables[resource]?.get(record_id)?.status === 'closed' ? entry : [];
    if (action !== 'create' || holds.length === 0) return [];
    const later = entries.filter((other) => sameRecord(other, entry) && holds.includes(other.id));
    return later.some((other) => other.action === 'delete') ? [entry, ...later] : [];
  });
}

/** Notes the results of writes that came without a pull. */
export const takeResults = async (store, results) => store.queue.mark(await sortOut(store, results));

/**
 * Notes a sync's results and, if it can, applies the pull and drops the accepted writes in one step. It cannot while
 * pages are missing, or while a write whose answer was lost is unaccounted for, since the pull may already count it.
 * @param {{ from: string|null, more: boolean }} pull everything received since the cursor `from`
 * @param {Set<string>} acceptedBefore writes known to be stored when the last page was asked for
 * @returns {Promise<'applied'|'unfinished'|'overtaken'>} overtaken by the pull of another tab
 */
export async function takeAnswer(store, results, pull, acceptedBefore) {
  const { queue, cache } = store;
  const accepted = await sortOut(store, results);
  const covered = new Set([...acceptedBefore, ...cache.settled, ...accepted.map(({ write_id }) => write_id)]);
  const inDoubt = ({ state, action, write_id }) =>
    state === 'waiting' && action !== 'photo' && !covered.has(write_id) && !store.unsent.has(write_id);
  const settled = queue.entries.filter(({ write_id }) => covered.has(write_id));

  let outcome = 'applied';
  if (cache.cursor !== pull.from) outcome = 'overtaken';
  else if (pull.more || liveEntries(queue.entries).some(inDoubt)) outcome = 'unfinished';
  else if (
    !(await cache.commit(
      pull,
      settled.map(({ write_id }) => write_id),
    ))
  )
    outcome = 'overtaken';

  if (outcome === 'applied') {
    store.refreshHistory(pull);
    await store.drop([...settled, ...needless(store)]);
  } else await queue.mark(accepted);
  return outcome;
}
