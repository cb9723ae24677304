import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../utils/feedback';
import { wordFor } from '../utils/words';
import { useSession } from './useSession';

/** Says why buttons come and go when the user's role is changed in the middle of a shift. */
export function useRoleNotice() {
  const { t } = useTranslation();
  const { role } = useSession();
  const known = useRef(role);
  useEffect(() => {
    if (role === known.current) return;
    known.current = role;
    toast(t('Your role has changed. It is now: {{role}}.', { role: t(wordFor(role, 'role')) }), 'amber');
  }, [role, t]);
}
