import { useRef, useSyncExternalStore } from 'react';
import { engine } from './engine';

/** Renders again when `select(engine.user)` gives another value. `engine.user` is null while signed out. */
export const useEngine = (select) => useSyncExternalStore(engine.subscribe, () => select(engine.user));

function sameParts(a, b) {
  const keys = Object.keys(b);
  return keys.length === Object.keys(a).length && keys.every((key) => a[key] === b[key]);
}

/** The same for a `select` that builds a new object or array each time: only a change in its parts counts. */
export function useEngineParts(select) {
  const last = useRef(null);
  return useEngine((user) => {
    const parts = select(user);
    if (!last.current || !sameParts(last.current, parts)) last.current = parts;
    return last.current;
  });
}

/** Whether the server answered the last request. */
export const useOnline = () => useEngine((user) => user?.sync.online ?? true);
