import { useMemo } from 'react';
import { compareText, sumStems } from '../../valueobjects/index.js';
import { useHistory } from './useHistory';
import { useRecords } from './useRecords';

/** Stems by variety, then by grade or reason. */
function tally(rows, column) {
  const byVariety = new Map();
  for (const row of rows) {
    if (!byVariety.has(row.variety_id)) byVariety.set(row.variety_id, {});
    const cells = byVariety.get(row.variety_id);
    cells[row[column]] = (cells[row[column]] ?? 0) + row.stems;
  }
  return byVariety;
}

// Ids made on tablets sort by the time of entry, and do not change when a row is corrected.
const lastEnteredFirst = (a, b) => compareText(b.id, a.id);

function useSummary(counts, rejects) {
  return useMemo(
    () => ({
      entries: [...counts, ...rejects].sort(lastEnteredFirst),
      graded: tally(counts, 'grade_id'),
      rejected: tally(rejects, 'reason_id'),
      offColour: sumStems(counts.filter(({ colour_ok }) => !colour_ok)),
    }),
    [counts, rejects],
  );
}

function useCachedRows(resource, id) {
  const all = useRecords(resource);
  return useMemo(() => all.filter(({ session_id }) => session_id === id), [all, id]);
}

/**
 * An open session's counts and rejects, which the tablet always holds.
 * @returns {{ entries: object[], graded: Map<string, object>, rejected: Map<string, object>, offColour: number }}
 */
export const useOpenSessionRows = ({ id }) =>
  useSummary(useCachedRows('grade-counts', id), useCachedRows('reject-counts', id));

function useAllRows(resource, id, stems) {
  const enabled = sumStems(useCachedRows(resource, id)) !== stems;
  const { records, loading } = useHistory(resource, { session_id: id }, { enabled, whole: true });
  return { records, loading, complete: sumStems(records) === stems };
}

/** The same for a closed session, whose rows may have to be fetched. Until they are `complete` they must not be shown. */
export function useClosedSessionRows({ id, graded, rejected }) {
  const counts = useAllRows('grade-counts', id, graded);
  const rejects = useAllRows('reject-counts', id, rejected);
  return {
    ...useSummary(counts.records, rejects.records),
    complete: counts.complete && rejects.complete,
    loading: counts.loading || rejects.loading,
  };
}
