// How the graded stock and the orders that want it are put side by side on screen.
import {
  daysBetween,
  emptyStock,
  formatNumber,
  gradedStockId,
  isDueSoon,
  isUnshipped,
  oldStems,
  stemsByCell,
} from '../../valueobjects/index.js';
import i18n from './i18n';

/** A cell is one variety in one grade: `Rhodos 50 cm`. */
export const cellName = ({ variety_id, grade_id }, nameOf) =>
  `${nameOf('varieties', variety_id)} ${nameOf('grades', grade_id)}`;

export const stemsText = (count) => i18n.t('{{stems}} stems', { count, stems: formatNumber(count) });

export const ageText = (days) => (days === 0 ? i18n.t('Today') : i18n.t('{{days}} days old', { count: days, days }));

/** @returns {Map<string, number>} the stems of some lines or counts, by the id of their balance */
export const stemsByStockId = (rows) => new Map(stemsByCell(rows).map((cell) => [gradedStockId(cell), cell.stems]));

/**
 * Every balance, and every cell that is only on order, with `requested` (due within seven days and not confirmed),
 * `old` (stems past the company's limit) and `age` (days since its oldest stems were graded; null without any).
 */
export function stockCells({ balances, orders, today, maxAgeDays }) {
  const linesOf = (some) => some.flatMap(({ lines }) => lines);
  const requested = stemsByStockId(
    linesOf(orders.filter((order) => order.status === 'requested' && isDueSoon(order, today))),
  );
  const onOrder = stemsByCell(linesOf(orders.filter(isUnshipped)));
  const byId = new Map([...onOrder.map(emptyStock), ...balances].map((stock) => [stock.id, stock]));
  return [...byId.values()].map((stock) => ({
    ...stock,
    requested: requested.get(stock.id) ?? 0,
    old: oldStems(stock, today, maxAgeDays),
    age: stock.by_age.length ? daysBetween(stock.by_age.at(-1).date, today) : null,
  }));
}

export const STOCK_FILTERS = {
  current: (cell) => cell.on_hand !== 0 || cell.allocated > 0 || cell.requested > 0,
  available: (cell) => cell.available > 0,
  short: (cell) => cell.short > 0,
  old: (cell) => cell.old > 0,
  requested: (cell) => cell.requested > 0,
  all: () => true,
};

export const stockTotals = (cells) =>
  Object.fromEntries(
    ['on_hand', 'allocated', 'available', 'short', 'old', 'requested'].map((figure) => [
      figure,
      cells.reduce((sum, cell) => sum + cell[figure], 0),
    ]),
  );
