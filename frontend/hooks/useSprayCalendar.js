import { useState } from 'react';
import { compareText, groupBy, monthEnd, monthStart } from '../../valueobjects/index.js';
import { useHistory } from './useHistory';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** An application's status, with `overdue` for one that is still scheduled after its day. */
export const standingOf = ({ status, planned_on }, today) =>
  status === 'scheduled' && planned_on < today ? 'overdue' : status;

/** The chosen day, its month's applications by day, and the overdue ones of any month. Each has its `standing`. */
export function useSprayCalendar() {
  const today = useToday();
  const [chosen, setDay] = useState(null);
  const day = chosen ?? today;
  const month = monthStart(day);
  const cached = useRecords('applications');
  const history = useHistory('applications', { from: month, to: monthEnd(month) }, { whole: true });

  const withStanding = (application) => ({ ...application, standing: standingOf(application, today) });
  return {
    today,
    day,
    setDay,
    month,
    setMonth: (first) => setDay(first === monthStart(today) ? today : first),
    byDay: groupBy(history.records.map(withStanding), ({ date }) => date),
    overdue: cached
      .map(withStanding)
      .filter(({ standing }) => standing === 'overdue')
      .sort((a, b) => compareText(a.date, b.date)),
    incomplete: history.offline && month <= today,
  };
}
