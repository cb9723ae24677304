import { gradedStockId, gradingFigures, groupBy, sumStems } from '../../../valueobjects/index.js';
import { DayTotalsService } from '../day-totals.service.js';

const stemsByStockId = (cells) => Object.fromEntries(cells.map((cell) => [gradedStockId(cell), cell.stems]));

export async function auditSessions(books, compare) {
  for await (const { records, ids } of books.pages('grading-sessions')) {
    const bySession = async (name, by) =>
      groupBy(
        await books.sums(name, { by: ['session_id', ...by], of: ['stems'], where: { session_id: ids } }),
        ({ session_id }) => session_id,
      );
    const graded = await bySession('grade-counts', ['variety_id', 'grade_id']);
    const rejected = await bySession('reject-counts', []);
    for (const session of records) {
      const cells = graded.get(session.id) ?? [];
      const expected = gradingFigures(sumStems(cells), sumStems(rejected.get(session.id) ?? []));
      // A reopened session keeps its stems as last closed, whatever its counts are now.
      if (session.status === 'closed') expected.closed_stems = stemsByStockId(cells);
      const stored = { ...session, closed_stems: stemsByStockId(session.closed_stems) };
      compare('grading-sessions', session.id, stored, expected);
    }
  }
}

const DAY_FACTS = [
  { figure: 'harvested', name: 'harvests', by: ['planting_id'] },
  { figure: 'graded', name: 'grade-counts', by: ['variety_id'] },
  { figure: 'rejected', name: 'reject-counts', by: ['variety_id', 'reason_id'] },
];

export async function auditDayTotals(books, compare) {
  const plantings = await books.byId('plantings', { attributes: ['id', 'variety_id'] });
  const dates = new Set((await books.byId('day-totals', { attributes: ['id'] })).keys());
  for (const { name } of DAY_FACTS) {
    for (const { date } of await books.sums(name, { by: ['date'], of: [] })) dates.add(date);
  }

  for (const date of dates) {
    let expected = DayTotalsService.empty(date);
    for (const { figure, name, by } of DAY_FACTS) {
      for (const row of await books.sums(name, { by, of: ['stems'], where: { date } })) {
        const variety_id = row.variety_id ?? plantings.get(row.planting_id)?.variety_id;
        expected = DayTotalsService.withRow(expected, figure, { ...row, variety_id });
      }
    }
    const [stored = DayTotalsService.empty(date)] = await books.find('day-totals', { where: { id: date } });
    compare('day-totals', date, stored, expected);
  }
}
