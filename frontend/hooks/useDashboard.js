import { useTranslation } from 'react-i18next';
import {
  canReadReport,
  formatInstant,
  formatMoney,
  formatPercent,
  gradingFigures,
  isDueSoon,
  monthEnd,
  monthStart,
  needsReorder,
  sumOf,
  sumStems,
} from '../../valueobjects/index.js';
import { useRecords } from './useRecords';
import { useReport } from './useReport';
import { useSession } from './useSession';
import { useToday } from './useToday';

const anyPending = (rows) => rows.some(({ pending }) => pending);

/** Asked for the whole month, so that yesterday's answer still serves offline today. Nothing is dated ahead. */
function useProfitCard(today) {
  const { t } = useTranslation();
  const { role, company } = useSession();
  const allowed = canReadReport(role, 'pnl');
  const { totals, at, offline } = useReport('pnl', allowed ? { from: monthStart(today), to: monthEnd(today) } : null);
  if (!allowed) return [];
  const caveat = at ? t('As of {{time}}', { time: formatInstant(at, company.time_zone) }) : t('Needs a connection');
  return {
    label: t('Month profit'),
    value: totals && formatMoney(totals.profit, company.currency),
    tone: totals?.profit < 0 ? 'red' : undefined,
    note: offline ? caveat : undefined,
    path: '/finance',
  };
}

/**
 * The home screen's cards, from the tablet's own rows, so that queued entries count at once.
 * @returns {{ label: string, value: number|string|null, path: string, tone?: string, note?: string,
 *   pending?: boolean }[][]} the core job, and the rest of the farm
 */
export function useDashboard() {
  const { t } = useTranslation();
  const today = useToday();
  const ofToday = ({ date }) => date === today;
  const harvests = useRecords('harvests').filter(ofToday);
  const sessions = useRecords('grading-sessions').filter(ofToday);
  const alerts = useRecords('scout-observations').filter(({ alert_open }) => alert_open);
  const low = useRecords('items').filter(needsReorder);
  const due = useRecords('orders').filter((order) => isDueSoon(order, today));
  const profit = useProfitCard(today);

  const total = (figure) => sumOf(sessions, (session) => session[figure]);
  const { graded, reject_pct } = gradingFigures(total('graded'), total('rejected'));
  const card = (label, path, rows, value) => ({ label, path, value, pending: anyPending(rows) });
  const count = (label, path, rows, tone) => ({
    ...card(label, path, rows, rows.length),
    ...(rows.length && { tone }),
  });
  return [
    [
      card(t('Harvested today'), '/harvest', harvests, sumStems(harvests)),
      card(t('Graded today'), '/grading', sessions, graded),
      card(t('Rejects today'), '/rejects', sessions, formatPercent(reject_pct)),
      count(t('Orders due in 7 days'), '/orders?show=due', due),
    ],
    [
      count(t('Scouting alerts'), '/scouting', alerts, 'red'),
      count(t('Low-stock items'), low.length ? '/stores?filter=low' : '/stores', low, 'amber'),
    ].concat(profit),
  ];
}
