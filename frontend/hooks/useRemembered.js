import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSession } from './useSession';

const choices = new Map();
const listeners = new Set();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function show(key, value) {
  choices.set(key, value);
  listeners.forEach((listener) => listener());
}

// A choice is a convenience. When storage fails it simply lasts until the app is closed.
const carryOn = () => {};

/** Like `useState`, for a choice that this tablet keeps for the company across screens and restarts. */
export function useRemembered(name, initial) {
  const key = `choice/${useSession().company.id}/${name}`;
  const value = useSyncExternalStore(subscribe, () => choices.get(key));

  useEffect(() => {
    if (choices.has(key)) return;
    AsyncStorage.getItem(key).then((saved) => saved && !choices.has(key) && show(key, JSON.parse(saved)), carryOn);
  }, [key]);

  const remember = useCallback(
    (change, { redraw = true } = {}) => {
      const next = typeof change === 'function' ? change(choices.get(key)) : change;
      if (redraw) show(key, next);
      else choices.set(key, next);
      AsyncStorage.setItem(key, JSON.stringify(next)).catch(carryOn);
    },
    [key],
  );
  return [value ?? initial, remember];
}
