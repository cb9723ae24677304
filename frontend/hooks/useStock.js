import { useMemo } from 'react';
import { gradedStockId, isUnshipped, sumStems } from '../../valueobjects/index.js';
import { byShipDate } from '../utils/orders';
import { cellName, stemsByStockId, stockCells } from '../utils/stock';
import { compareNames } from '../utils/words';
import { useNames } from './useNames';
import { useRecords } from './useRecords';
import { useSession } from './useSession';
import { useToday } from './useToday';

/** The `stockCells` with their `variety` and `name`, by variety and then by length. */
export function useStockCells() {
  const balances = useRecords('graded-stock');
  const orders = useRecords('orders');
  const today = useToday();
  const maxAgeDays = useSession().company.max_age_days;
  const { nameOf, find } = useNames();
  return useMemo(() => {
    const lengthOf = ({ grade_id }) => find('grades', grade_id)?.min_cm ?? 0;
    return stockCells({ balances, orders, today, maxAgeDays })
      .map((cell) => ({ ...cell, variety: nameOf('varieties', cell.variety_id), name: cellName(cell, nameOf) }))
      .sort((a, b) => compareNames(a.variety, b.variety) || lengthOf(a) - lengthOf(b));
  }, [balances, orders, today, maxAgeDays, nameOf, find]);
}

/** The stems that closing the open sessions would add to one balance, or without an id to all of them. */
export function useUnclosedStems(stockId) {
  const sessions = useRecords('grading-sessions');
  const counts = useRecords('grade-counts');
  return useMemo(() => {
    const open = sessions.filter(({ status }) => status === 'open');
    const openIds = new Set(open.map(({ id }) => id));
    const stemsOf = (rows) => sumStems(stockId ? rows.filter((row) => gradedStockId(row) === stockId) : rows);
    // A reopened session still has its last closed stems in stock.
    const inStock = stemsOf(open.flatMap(({ closed_stems }) => closed_stems));
    return Math.max(0, stemsOf(counts.filter(({ session_id }) => openIds.has(session_id))) - inStock);
  }, [sessions, counts, stockId]);
}

/** The unshipped orders that hold or request a balance, soonest first, each with its `stems` of it. */
export function useOrdersWanting(stockId) {
  const orders = useRecords('orders');
  return useMemo(
    () =>
      orders
        .filter(isUnshipped)
        .map((order) => ({ ...order, stems: stemsByStockId(order.lines).get(stockId) }))
        .filter(({ stems }) => stems)
        .sort(byShipDate),
    [orders, stockId],
  );
}
