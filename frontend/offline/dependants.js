const sessionsOf = ({ body, base }) => [body.session_id, base?.session_id];

const mentions = (value, id) =>
  value === id ||
  (typeof value === 'object' && value !== null && Object.values(value).some((part) => mentions(part, id)));

/** An id is unique only within its resource: a count that is turned into a reject keeps its id. */
export const sameRecord = (a, b) => a.record_id === b.record_id && a.resource === b.resource;

/** Whether `later` would mean something else, or nothing, if it were sent without `earlier`. */
function dependsOn(later, earlier) {
  if (earlier.action === 'photo') return false;
  if (sameRecord(later, earlier) || later.replaces === earlier.id) return true;
  if (later.action === 'close') return sessionsOf(earlier).includes(later.record_id);
  // A row made after a reopen, or stock made after a close, is left for the server to judge.
  return earlier.action === 'create' && mentions(later.body, earlier.record_id);
}

/** The waiting entries behind `entry` that depend on it, or on one another. */
export function dependantsOf(entry, entries) {
  const chain = [entry];
  for (const later of entries.slice(entries.findIndex(({ id }) => id === entry.id) + 1)) {
    if (later.state === 'waiting' && chain.some((earlier) => dependsOn(later, earlier))) chain.push(later);
  }
  return chain.slice(1);
}

/** Ids of the entries that wait for a refused one to be settled. */
export const heldIds = (entries) => new Set(entries.flatMap(({ state, holds }) => (state === 'refused' ? holds : [])));

/** The entries that are on their way: neither refused nor held. */
export function liveEntries(entries) {
  const held = heldIds(entries);
  return entries.filter(({ id, state }) => state === 'accepted' || (state === 'waiting' && !held.has(id)));
}
