import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toastFailure } from '../utils/feedback';
import { useSession } from './useSession';
import { useSyncState } from './useSyncState';

/** Signs out after a question, which says what that costs while offline or with entries unsent. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { online, pending, attention } = useSyncState();
  const unsent = attention > 0 || (!online && pending > 0);

  return useCallback(async () => {
    const message = [
      online
        ? t('The next person can then sign in on this tablet.')
        : t('There is no connection. Nobody can sign in on this tablet until the signal is back.'),
      unsent && t('Your unsent entries stay on this tablet until you sign in again.'),
    ];
    const question = { title: t('Sign out?'), message: message.filter(Boolean).join(' '), action: t('Sign out') };
    if (await confirm({ ...question, danger: !online })) await signOut().catch(toastFailure);
  }, [t, signOut, online, unsent]);
}
