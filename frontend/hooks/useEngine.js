import { NavigationContext } from 'expo-router/react-navigation';
import { useCallback, useContext, useRef, useSyncExternalStore } from 'react';
import { engine } from './engine';

/** Screens under the one in front stay mounted. They hear of a sign-out, and catch up on the rest when they return. */
function subscribeFrom(screen, listener) {
  if (!screen) return engine.subscribe(listener);
  const stops = [
    engine.subscribe(() => (!engine.user || screen.isFocused()) && listener()),
    screen.addListener('focus', listener),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Renders again when `select(engine.user)` gives another value. `engine.user` is null while signed out. */
export function useEngine(select) {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback((listener) => subscribeFrom(screen, listener), [screen]);
  return useSyncExternalStore(subscribe, () => select(engine.user));
}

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
