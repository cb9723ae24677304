import { Op } from 'sequelize';
import { FOR_EVER, groupBy, minus, sumOf } from '../../../valueobjects/index.js';
import { byColumns } from './ordering.js';

/** Works back from today's stock, so the cost does not grow with the history before the range. Moves are signed. */
export async function inventory(source, { to, inRange }) {
  const movesOf = async (date) =>
    groupBy(
      await source.sums('stock-moves', { by: ['item_id', 'kind'], of: ['qty'], where: { date } }),
      (row) => row.item_id,
    );
  const during = await movesOf(inRange);
  const since = await movesOf({ [Op.gt]: to, [Op.lte]: FOR_EVER });
  const net = (moves = []) => sumOf(moves, ({ qty }) => qty);

  const rows = (await source.find('items')).sort(byColumns('name')).flatMap(({ id, name, unit, stock, archived }) => {
    const moved = (kind) => during.get(id)?.find((move) => move.kind === kind)?.qty ?? 0;
    const closing = minus(stock, net(since.get(id)));
    if (archived && !closing && !during.has(id)) return [];
    return {
      item: name,
      unit,
      opening: minus(closing, net(during.get(id))),
      received: moved('receive'),
      issued: moved('issue'),
      applied: moved('application'),
      adjusted: moved('adjust'),
      closing,
    };
  });
  return { rows, totals: { items: rows.length } };
}
