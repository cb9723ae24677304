import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy, sumStems, weeksIn } from '../../valueobjects/index.js';
import { weekLabel } from '../utils/ranges';
import { rankRejects, TOP, weeklySeries } from '../utils/rejectTrends';
import { useNames } from './useNames';
import { useReportView } from './useReportView';

/** The rejects report as a weekly trend, split `by` reason or variety, for all varieties or one. */
export function useRejectsAnalysis() {
  const { t } = useTranslation();
  const { optionsOf } = useNames();
  const [by, setBy] = useState('reason');
  const [varietyId, setVarietyId] = useState('');
  const report = useReportView('rejects', { period: 'weeks12', filters: { variety_id: varietyId || undefined } });
  const { rows } = report;
  const { from, to } = report.range;

  const analysis = useMemo(() => {
    const weeks = weeksIn(from, to).map(({ week }) => week);
    const ranked = { reason: rankRejects(rows, 'reason'), variety: rankRejects(rows, 'variety') };
    const byWeek = groupBy(rows, ({ week }) => week);
    return {
      labels: weeks.map((week) => weekLabel(week, weeks.length)),
      series: weeklySeries(ranked[by], weeks, t('All the rest')),
      topReasons: ranked.reason.slice(0, TOP),
      ranked: ranked[by],
      weeks: weeks.map((week) => ({ week, stems: sumStems(byWeek.get(week) ?? []) })).reverse(),
    };
  }, [rows, from, to, by, t]);

  return { ...analysis, report, by, setBy, varietyId, setVarietyId, varieties: optionsOf('varieties', [varietyId]) };
}
