import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent, useState } from 'react';
import { engine } from './engine';
import { useSession } from './useSession';

// The copy is a second chance. When storage fails the sheet still works, and saving it says what is wrong.
const carryOn = () => {};

/**
 * Keeps a copy of a half-typed harvest sheet on the tablet, since it can be an hour's walk. It comes back through
 * `restore` after a reload, a flat battery or a new sign-in, and goes when the user leaves the sheet.
 * @param {object|null} typed null when there is nothing to keep
 */
export function useKeptSheet(typed, restore) {
  const key = `harvest-sheet/${useSession().user.id}`;
  const [read, setRead] = useState(false);
  const onFound = useEffectEvent(restore);

  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((saved) => saved && onFound(JSON.parse(saved)))
      .catch(carryOn)
      .finally(() => setRead(true));
    return () => {
      if (engine.user) AsyncStorage.removeItem(key).catch(carryOn);
    };
  }, [key]);

  useEffect(() => {
    if (read) (typed ? AsyncStorage.setItem(key, JSON.stringify(typed)) : AsyncStorage.removeItem(key)).catch(carryOn);
  }, [key, read, typed]);
}
