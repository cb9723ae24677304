import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { engine } from './engine';
import { useEngine } from './useEngine';

/** The form that was open when a sign-in ended, with its `userId` and `place`. It never reaches the disk. */
let kept = null;
let place = '/';

/** Notes which page is in front, so that its form can be found again. */
export function useNotePlace() {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  useEffect(() => {
    place = `${pathname}?${new URLSearchParams(params)}`;
  }, [pathname, params]);
  // Whoever has been back to the page, and has left it again, does not want the typing.
  useEffect(
    () => () => {
      if (engine.user && kept?.place.startsWith(`${pathname}?`)) kept = null;
    },
    [pathname],
  );
}

/** The page on which this user was typing when they were signed out, until they have been back. */
export const useInterruptedAt = () =>
  useEngine((user) => (kept && kept.userId === user?.store.signIn.user.id ? kept.place : null));

/**
 * Keeps what is typed in a form when the sign-in ends under it, and gives it back when the same user reopens it.
 * @param {{ name: string, unsaved: () => object|null, restore: (typed: object) => void }} form `name` tells it from
 *   other forms
 */
export function useKeptTyping({ name, unsaved, restore }) {
  const open = useEffectEvent((userId) => {
    if (!kept || kept.userId !== userId || kept.name !== name) return;
    restore(kept.typed);
    kept = null;
  });
  const close = useEffectEvent((userId) => {
    const typed = userId && !engine.user && unsaved();
    if (typed) kept = { userId, place, name, typed };
  });
  useEffect(() => {
    const userId = engine.user?.store.signIn.user.id;
    open(userId);
    return () => close(userId);
  }, []);
}
