import { gradingFigures, groupBy, sumStems } from '../../valueobjects/index.js';
import { compareNames } from './words';

export const TOP = 5;

/**
 * The rejects report's rows added up by `reason` or `variety`, largest first.
 * @returns {{ name: string, stems: number, share: number, rows: object[] }[]} `share` in per cent of all
 */
export function rankRejects(rows, by) {
  const all = sumStems(rows);
  return [...groupBy(rows, (row) => row[by])]
    .map(([name, own]) => {
      const stems = sumStems(own);
      return { name, stems, share: gradingFigures(all - stems, stems).reject_pct, rows: own };
    })
    .sort((a, b) => b.stems - a.stems || compareNames(a.name, b.name));
}

/** A chart's series: the top five of `ranked`, and the others as one, so that each week adds up to its total. */
export function weeklySeries(ranked, weeks, restLabel) {
  const others = ranked.slice(TOP).flatMap(({ rows }) => rows);
  return [...ranked.slice(0, TOP), ...(others.length ? [{ name: restLabel, rows: others }] : [])].map(
    ({ name, rows }) => {
      const byWeek = groupBy(rows, ({ week }) => week);
      return { label: name, values: weeks.map((week) => sumStems(byWeek.get(week) ?? [])) };
    },
  );
}
