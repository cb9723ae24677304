import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatDay, formatNumber } from '../../../valueobjects/index.js';
import { toastFailure } from '../../utils/feedback';
import { AlertStrip } from '../AlertStrip';

/** Entries that are in no figure, and stems that are not in stock. Each strip leads to its cure. */
export function SessionAlerts({ refused: { late, others, moveLate }, leftOpen: [oldest] }) {
  const { t } = useTranslation();
  return (
    <>
      {late > 0 && (
        <AlertStrip
          text={t('{{count}} entries arrived after their session was closed. Tap to move them to the next batch.', {
            count: late,
          })}
          onPress={() => moveLate().catch(toastFailure)}
        />
      )}
      {others > 0 && (
        <AlertStrip
          text={t('{{count}} grading entries were refused. Tap to see why.', { count: others })}
          onPress={() => router.navigate('/sync')}
        />
      )}
      {oldest && (
        <AlertStrip
          tone="amber"
          text={t('The session of {{date}} is still open, with {{stems}} graded stems. Tap to close it.', {
            date: formatDay(oldest.date),
            stems: formatNumber(oldest.graded),
          })}
          onPress={() => router.push(`/grading/${oldest.id}`)}
        />
      )}
    </>
  );
}

export function OffColour({ stems, onPress }) {
  const { t } = useTranslation();
  if (!stems) return null;
  return (
    <AlertStrip
      tone="amber"
      text={t('{{stems}} of the graded stems are off colour.', { stems: formatNumber(stems) })}
      onPress={onPress}
    />
  );
}
