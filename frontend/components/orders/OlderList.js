import { useTranslation } from 'react-i18next';
import { AlertStrip, List } from '..';
import { failureText } from '../../utils/feedback';

/** A `List` of `history` (from `useHistory`), which says so when it is not the whole of it. */
export function OlderList({ history, ...list }) {
  const { offline, error } = history;
  const { t } = useTranslation();
  const note = error ? (
    <AlertStrip text={failureText(error)} />
  ) : (
    offline && <AlertStrip tone="muted" icon="cloud-offline-outline" text={t('Older ones need a connection.')} />
  );
  return <List {...list} {...history} filters={note} />;
}
