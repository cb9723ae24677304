import { Op } from 'sequelize';
import {
  GRADED_STOCK_SOURCES,
  gradedPostings,
  gradedStockId,
  splitByAge,
  stockFigures,
} from '../../../valueobjects/index.js';

const NOTHING = { on_hand: 0, allocated: 0, moves: 0 };

/** Each movement against its session, adjustment or order, and each balance against all of those. */
export async function auditGradedStock(books, compare) {
  const totals = new Map();
  for (const name of GRADED_STOCK_SOURCES) {
    for await (const { records } of books.pages(name)) {
      const moves = new Map();
      for (const record of records) {
        for (const posting of gradedPostings(name, record)) {
          const { kind, date, on_hand, allocated } = posting;
          const stock_id = gradedStockId(posting);
          const total = totals.get(stock_id) ?? NOTHING;
          totals.set(stock_id, {
            on_hand: total.on_hand + on_hand,
            allocated: total.allocated + allocated,
            moves: total.moves + (on_hand ? 1 : 0),
          });
          if (on_hand) moves.set(`${stock_id}/${record.id}`, { stock_id, kind, date, stems: on_hand });
        }
      }
      const stored = await books.byId('graded-moves', { where: { id: [...moves.keys()] } });
      for (const [id, move] of moves) compare('graded-moves', id, stored.get(id), move);
    }
  }

  const balances = await books.byId('graded-stock');
  for (const id of new Set([...balances.keys(), ...totals.keys()])) {
    const { on_hand, allocated, moves } = totals.get(id) ?? NOTHING;
    const intakes = await books.sums('graded-moves', {
      by: ['date'],
      of: ['stems'],
      where: { stock_id: id, stems: { [Op.gt]: 0 } },
    });
    // Counted, to find a movement that no record accounts for.
    const storedMoves = await books.find('graded-moves', { attributes: ['stems'], where: { stock_id: id } });
    const expected = { ...stockFigures(on_hand, allocated), by_age: splitByAge(intakes, on_hand), moves };
    compare('graded-stock', id, { ...balances.get(id), moves: storedMoves.length }, expected);
  }
}
