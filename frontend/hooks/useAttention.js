import { useMemo } from 'react';
import { discard, fix, moveToOpenBatch, retry, setAside } from '../offline/attention.js';
import { listEntries } from '../offline/status.js';
import { engine } from './engine';
import { useEngineParts } from './useEngine';

const actions = {
  retry: (ids) => retry(engine.user, ids),
  setAside: (write, refusal) => setAside(engine.user, write, refusal),
  discard: (ids) => discard(engine.user, ids),
  fix: (id, changes) => fix(engine.user, id, changes),
  applyAgain: (id) => fix(engine.user, id),
  moveToOpenBatch: (ids) => moveToOpenBatch(engine.user, ids),
};

/**
 * The entries that the server refused, oldest first, of one resource or of all. They count in no figure.
 * An entry is `{ id, resource, record_id, action, input, base, at, error: { code, message, … }, holds, movable }`:
 * `base` is the record as the user saw it, `holds` counts the entries that wait behind it, and `movable` marks a late
 * count or reject. `moveToOpenBatch(ids)` resolves the ids of the sessions that took them. Actions throw a Refusal.
 */
export function useAttention(resource) {
  const refused = useEngineParts((user) =>
    (user?.store.entries ?? []).filter(
      (entry) =>
        entry.state === 'refused' &&
        (!resource || entry.resource === resource) &&
        !user.store.awaited.has(entry.write_id),
    ),
  );
  return useMemo(() => ({ entries: listEntries(refused, () => true), ...actions }), [refused]);
}
