import { syncState } from '../offline/status.js';
import { engine } from './engine';
import { useEngineParts } from './useEngine';

const NONE = [];
const syncNow = async () => engine.user?.sync.now();
const dismissNotice = async (id) => engine.user?.store.change(() => engine.user.store.notices.dismiss(id));

/**
 * `pending` and `attention` count entries. `ready` is false until the first sync has finished, and `progress` is
 * `{ done, total }` in records while a long one runs. `lastSyncedAt` is an instant, to the minute. `unreadable` says
 * that entries on the tablet could not be read. A notice is `{ id, code, message, resource, record_id }`.
 */
export const useSyncState = () =>
  useEngineParts((user) => ({
    ...syncState(user),
    lastSyncedAt: user?.clock.lastHeard?.replace(/\d\d\.\d+Z$/, '00.000Z') ?? null,
    notices: user?.store.notices.all ?? NONE,
    dismissNotice,
    syncNow,
  }));

/** `{ online, progress }` until the first sync has finished, and null from then on, whatever is queued. */
export function useFirstSync() {
  const state = useEngineParts((user) =>
    !user || user.store.cache.cursor ? { ready: true } : { online: user.sync.online, progress: user.sync.progress },
  );
  return state.ready ? null : state;
}
