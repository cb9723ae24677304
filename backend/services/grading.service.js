import { gradingFigures, stemsByCell } from '../../valueobjects/index.js';
import { DayTotalsService } from './day-totals.service.js';
import { GradedStockService } from './graded-stock.service.js';
import { RecordsService } from './records.service.js';

const FIGURE_BY_ROWS = { 'grade-counts': 'graded', 'reject-counts': 'rejected' };

export class GradingService {
  /** A grade count or a reject count, with the figures of its session and its day. */
  static async saveRow(write) {
    const { work, resource, current } = write;
    const figure = FIGURE_BY_ROWS[resource.name];
    const row = await RecordsService.save(write);
    if (current) addToSession(work, current.session_id, figure, -current.stems);
    if (row) addToSession(work, row.session_id, figure, row.stems);
    await DayTotalsService.move(work, figure, current, row);
    return row;
  }

  /** Stock holds a session's stems as last closed, so closing it again applies the difference. */
  static async close(write) {
    const { work, id } = write;
    const session = await RecordsService.save(write);
    const counts = await work.find('grade-counts', {
      where: { session_id: id },
      attributes: ['variety_id', 'grade_id', 'stems'],
    });
    const closed = work.put('grading-sessions', { ...session, closed_stems: stemsByCell(counts) });
    await GradedStockService.post(write, closed);
    return closed;
  }

  /** Tablets drop an old session's rows, so they are sent again. */
  static async reopen(write) {
    const { work, id } = write;
    const session = await RecordsService.save(write);
    for (const name of Object.keys(FIGURE_BY_ROWS)) {
      for (const row of await work.find(name, { where: { session_id: id } })) work.put(name, row);
    }
    return session;
  }
}

function addToSession(work, id, figure, stems) {
  const session = work.peek('grading-sessions', id);
  const { graded, rejected } = { ...session, [figure]: session[figure] + stems };
  work.put('grading-sessions', { ...session, ...gradingFigures(graded, rejected) });
}
