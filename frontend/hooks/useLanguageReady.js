import { useEffect, useState } from 'react';
import { restoreLanguage } from '../utils/i18n';

/** True once the tablet's language is back, so that no screen flashes in English first. */
export function useLanguageReady() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    restoreLanguage().finally(() => setReady(true));
  }, []);
  return ready;
}
