import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { adoptQueue, leftQueues } from '../offline/left-queues.js';
import { updates } from '../offline/platform/updates';
import { listEntries } from '../offline/status.js';
import { engine } from './engine';
import { useEngine } from './useEngine';
import { useRecords } from './useRecords';

const NONE = [];

/** The entries that have yet to reach the server, newest first, shaped as in `useAttention`. `held` ones wait for a refused one. */
export function usePendingEntries() {
  const entries = useEngine((user) => user?.store.entries ?? NONE);
  return useMemo(() => listEntries(entries, ({ state }) => state !== 'refused').reverse(), [entries]);
}

/** For an admin: what removed users left unsent on this tablet, as `{ userId, email, count }`, and `send(userId)`. */
export function useLeftQueues() {
  const members = useRecords('users');
  const [queues, setQueues] = useState(NONE);
  useEffect(() => {
    if (engine.user) leftQueues(engine.user).then(setQueues, () => setQueues(NONE));
  }, [members]);

  async function send(userId) {
    await adoptQueue(engine.user, userId);
    setQueues(await leftQueues(engine.user));
  }
  return { queues, send };
}

/** `ready` when a new version of the web app waits, which `apply` loads. */
export const useAppUpdate = () => ({
  ready: useSyncExternalStore(updates.subscribe, updates.isReady),
  apply: updates.apply,
});
