import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { canWrite, formatDay, formatNumber, oldStems, sumOf } from '../../valueobjects/index.js';
import { leftOpenAmong } from './useGradingSession';
import { useInterruptedAt } from './useKeptTyping';
import { useRecords } from './useRecords';
import { useSession } from './useSession';
import { useSyncState } from './useSyncState';
import { useToday } from './useToday';

/**
 * What is wrong and where to put it right. Stock and grading alerts go to the roles that can act on them.
 * @returns {{ text: string, path: string }[]}
 */
export function useHomeAlerts() {
  const { t } = useTranslation();
  const { role, company } = useSession();
  const { attention } = useSyncState();
  const interruptedAt = useInterruptedAt();
  const today = useToday();
  const stock = useRecords('graded-stock');
  const leftOpen = leftOpenAmong(useRecords('grading-sessions'), today);

  const days = company.max_age_days;
  const { short, old } = useMemo(
    () => ({ short: sumOf(stock, (row) => row.short), old: sumOf(stock, (row) => oldStems(row, today, days)) }),
    [stock, today, days],
  );
  const keepsStock = canWrite(role, 'graded-adjustments');
  return [
    interruptedAt && {
      text: t('A form was not saved when you were signed out. Tap and open it again: your typing is kept.'),
      path: interruptedAt,
    },
    attention > 0 && {
      text: t('{{count}} entries were refused and need attention.', { count: attention }),
      path: '/sync',
    },
    keepsStock &&
      short > 0 && { text: t('Stock is short by {{stems}} stems.', { stems: formatNumber(short) }), path: '/stock' },
    keepsStock &&
      old > 0 && {
        text: t('{{stems}} stems in stock are over {{count}} days old.', { stems: formatNumber(old), count: days }),
        path: '/stock/discard-old',
      },
    (keepsStock || canWrite(role, 'harvests')) &&
      leftOpen.length > 0 && {
        text: t('{{count}} grading sessions are still open, from {{day}} on.', {
          count: leftOpen.length,
          day: formatDay(leftOpen[0].date),
        }),
        path: `/grading/${leftOpen[0].id}`,
      },
  ].filter(Boolean);
}
