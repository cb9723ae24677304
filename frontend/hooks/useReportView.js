import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatInstant } from '../../valueobjects/index.js';
import { cellText } from '../utils/columns';
import { failureText } from '../utils/feedback';
import { htmlDocument } from '../utils/html';
import { RANGES } from '../utils/ranges';
import { presentColumns, REPORT_PRESENTATIONS } from '../utils/reportPresentations';
import { shareCsv, sharePdf } from '../utils/share';
import { useReport } from './useReport';
import { useSession } from './useSession';
import { useSyncState } from './useSyncState';
import { useToday } from './useToday';

/**
 * All that a `ReportView` shows and does, for one of valueobjects' `REPORTS`.
 * @param {object} [options]
 * @param {string} [options.period] the one of `RANGES` that it opens with
 * @param {{ from: string, to: string }} [options.range] with `onRange`, for reports that share one period
 * @param {object} [options.filters] such as `variety_id`
 */
export function useReportView(name, options = {}) {
  const { t } = useTranslation();
  const { company } = useSession();
  const { pending } = useSyncState();
  const today = useToday();
  const look = REPORT_PRESENTATIONS[name];
  const [chosen, setChosen] = useState(null);
  const range = options.range ?? chosen ?? RANGES[options.period ?? look.period].of(today);
  const { rows, totals, at, loading, offline, error, csv } = useReport(name, { ...range, ...options.filters });

  const context = { t, currency: company.currency };
  const title = t(look.title);
  const columns = presentColumns(look.columns, context);
  const figures = (totals ? presentColumns(look.figures, context) : []).map((figure) => ({
    label: figure.title,
    value: cellText(figure, totals),
    tone: figure.tone?.(totals),
  }));
  const sums = totals && (look.totalsRow?.(totals) ?? totals);
  const totalsRow = sums && columns.some(({ key }) => key in sums) ? sums : undefined;
  const answeredAt = at && formatInstant(at, company.time_zone);
  const note = look.note && t(look.note);
  const empty = t(look.empty ?? 'Nothing was recorded in this period.');
  const fileName = `${name}-${range.from}-to-${range.to}`;

  function exportPdf() {
    const details = [
      [t('Period'), `${formatDay(range.from)} – ${formatDay(range.to)}`],
      [t('As of'), answeredAt],
      ...figures.map(({ label, value }) => [label, value]),
    ];
    const table = rows.length ? { columns, rows, totals: totalsRow, note } : { note: empty };
    return sharePdf(fileName, htmlDocument({ title, company: company.name, sections: [{ details }, table] }));
  }

  return {
    title,
    today,
    range,
    figures,
    columns,
    rows,
    totals,
    totalsRow,
    note,
    empty,
    loading,
    offline,
    answeredAt,
    exportPdf,
    setRange: options.onRange ?? setChosen,
    problem: error && failureText(error),
    hasUnsent: pending > 0,
    exportCsv: async () => shareCsv(fileName, await csv()),
  };
}
