import { compareText, gradedStockId, holdsStock, isDueSoon, isUnshipped } from '../../valueobjects/index.js';
import { stemsByStockId } from './stock';

/** The way of an order, and the action that leads to each step. */
export const ORDER_STEPS = [
  { status: 'requested', action: 'create' },
  { status: 'confirmed', action: 'confirm' },
  { status: 'packed', action: 'pack' },
  { status: 'shipped', action: 'ship' },
  { status: 'delivered', action: 'deliver' },
];

/** Confirmed on this tablet only, so the server may still find the stems gone. */
export const awaitsConfirmation = (order) => holdsStock(order) && Boolean(order.pending_actions?.includes('confirm'));

/** The status to list an order under: it is not called confirmed before the server has said so. */
const listedStatus = (order) =>
  order.status === 'confirmed' && awaitsConfirmation(order) ? 'requested' : order.status;

export const byShipDate = (a, b) => compareText(a.ship_date, b.ship_date) || compareText(a.id, b.id);

/**
 * For each of `lines`, what its cell has `available` to this order and by how much the order's lines of that cell,
 * added up, are `short` of it. What the order already holds counts as available to it.
 * @param {Map<string, object>} balances
 * @param {object} [order] as it is stored
 * @returns {({ available: number, short: number } | null)[]} null for a line without a variety or grade
 */
export function supplyOf(lines, balances, order) {
  const isChosen = (line) => line.variety_id && line.grade_id;
  const held = stemsByStockId(order && holdsStock(order) ? order.lines : []);
  const wanted = stemsByStockId(lines.filter(isChosen));
  return lines.map((line) => {
    if (!isChosen(line)) return null;
    const id = gradedStockId(line);
    const { on_hand = 0, allocated = 0 } = balances.get(id) ?? {};
    const available = Math.max(0, on_hand - allocated + (held.get(id) ?? 0));
    return { available, short: Math.max(0, wanted.get(id) - available) };
  });
}

/** Whether stems that the order holds are no longer all there. */
export const isShort = (order, balances) =>
  holdsStock(order) && order.lines.some((line) => balances.get(gradedStockId(line))?.short > 0);

/** The views of the unshipped orders, all of which a tablet holds. Each order has been given `short`. */
export const OPEN_ORDER_FILTERS = {
  open: isUnshipped,
  due: isDueSoon,
  short: ({ short }) => short,
  requested: (order) => listedStatus(order) === 'requested',
  confirmed: (order) => listedStatus(order) === 'confirmed',
  packed: ({ status }) => status === 'packed',
};

/** The lines cut down to a refusal's `shortfalls`. Earlier lines of a cell are served first; empty ones are dropped. */
export function linesWithin(lines, shortfalls) {
  const left = new Map(shortfalls.map((shortfall) => [gradedStockId(shortfall), shortfall.available]));
  return lines.flatMap((line) => {
    const id = gradedStockId(line);
    if (!left.has(id)) return line;
    const stems = Math.min(line.stems, left.get(id));
    left.set(id, left.get(id) - stems);
    return stems > 0 ? { ...line, stems } : [];
  });
}

/** @returns {Map<string, number>} by balance id, the price on the customer's latest other order in this currency */
export function lastPrices(orders, { id, customer_id, currency }) {
  const earlier = orders
    .filter((order) => order.customer_id === customer_id && order.currency === currency)
    .filter((order) => order.id !== id && order.status !== 'cancelled')
    .sort((a, b) => compareText(a.ship_date, b.ship_date) || compareText(a.updated_at, b.updated_at));
  return new Map(earlier.flatMap(({ lines }) => lines.map((line) => [gradedStockId(line), line.price])));
}
