import { inputOf, isLateRow } from './attention.js';
import { heldIds } from './dependants.js';

/** What the footer and the banner show. */
export function syncState(user) {
  const entries = user?.store.entries ?? [];
  const refused = entries.filter(({ state }) => state === 'refused');
  return {
    online: user?.sync.online ?? true,
    ready: Boolean(user?.store.cache.cursor),
    pending: entries.length - refused.length,
    attention: refused.filter(({ write_id }) => !user.store.awaited.has(write_id)).length,
    unreadable: Boolean(user && (user.store.unread || user.store.queue.unreadable > 0)),
    progress: user?.sync.progress ?? null,
  };
}

/** A queued write as screens see it. */
const shown = (entry, held) => ({
  id: entry.id,
  resource: entry.resource,
  record_id: entry.record_id,
  action: entry.action,
  input: inputOf(entry),
  base: entry.base,
  at: entry.body.updated_at,
  error: entry.error,
  holds: entry.holds?.length ?? 0,
  held: held.has(entry.id),
  movable: isLateRow(entry),
});

export function listEntries(entries, wanted) {
  const held = heldIds(entries);
  return entries.filter(wanted).map((entry) => shown(entry, held));
}
