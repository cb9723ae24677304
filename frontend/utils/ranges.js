import { monthStart, plusDays, weekStart } from '../../valueobjects/index.js';

const upToToday = (label, start) => ({ label, of: (today) => ({ from: start(today), to: today }) });

/** The periods that a date range offers. `of(today)` gives `{ from, to }`. */
export const RANGES = {
  today: upToToday('Today', (today) => today),
  week: upToToday('This week', weekStart),
  month: upToToday('This month', monthStart),
  lastMonth: {
    label: 'Last month',
    of(today) {
      const to = plusDays(monthStart(today), -1);
      return { from: monthStart(to), to };
    },
  },
  weeks4: upToToday('4 weeks', (today) => plusDays(weekStart(today), -21)),
  weeks12: upToToday('12 weeks', (today) => plusDays(weekStart(today), -77)),
  year: upToToday('This year', (today) => `${today.slice(0, 4)}-01-01`),
};

/** An ISO week on a chart's axis of `weeks` weeks: `W07`, with its year once a number could come twice. */
export const weekLabel = (week, weeks) => (weeks > 52 ? week : week.slice(5));
