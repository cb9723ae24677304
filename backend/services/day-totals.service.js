/** `totals` with `stems` added at a path of keys. What comes to nothing is left out. */
function added(totals, [key, ...deeper], stems) {
  const value = deeper.length ? added(totals?.[key], deeper, stems) : (totals?.[key] ?? 0) + stems;
  const next = { ...totals, [key]: value };
  if (deeper.length ? !Object.keys(value).length : !value) delete next[key];
  return next;
}

/** Keeps each date's stems per variety, in the same transaction as the facts, for the reports to read. */
export class DayTotalsService {
  static empty(date) {
    return { id: date, harvested: {}, graded: {}, rejected: {} };
  }

  /**
   * @param {'harvested' | 'graded' | 'rejected'} figure
   * @param {{ date: string, stems: number, variety_id: string, reason_id?: string }} row
   */
  static withRow(totals, figure, { stems, variety_id, reason_id }, sign = 1) {
    const path = figure === 'rejected' ? [variety_id, reason_id] : [variety_id];
    return { ...totals, [figure]: added(totals[figure], path, sign * stems) };
  }

  /** Takes a row out as it was, and adds it as it is. Either may be missing. */
  static async move(work, figure, before, after) {
    for (const [row, sign] of [
      [before, -1],
      [after, 1],
    ]) {
      if (!row) continue;
      const totals = (await work.get('day-totals', row.date)) ?? DayTotalsService.empty(row.date);
      work.put('day-totals', DayTotalsService.withRow(totals, figure, row, sign));
    }
  }
}
