// What a queued write does to its own record and to the figures that the server keeps for others.
import {
  applyWrite,
  emptyStock,
  GRADED_STOCK_SOURCES,
  gradedChanges,
  gradingFigures,
  INPUT_STOCK_SOURCES,
  inputChanges,
  movedStock,
  newestObservationFirst,
  notFound,
  openAlerts,
  plus,
  requireGradedStock,
  requireInputStock,
  RESOURCES,
  stemsByCell,
  sumStems,
  withPayment,
  withStock,
  writeContext,
} from '../../valueobjects/index.js';

function adjust(layer, resource, id, change) {
  const row = layer.get(resource, id);
  if (row) layer.put(resource, id, change(row));
}

/** Takes out what a row contributed before, and puts in what it contributes now. */
const posting = (post) => (layer, before, after) => {
  if (before) post(layer, before, -1);
  if (after) post(layer, after, 1);
};

const sessionFigure = (figure) =>
  posting((layer, { session_id, stems }, sign) =>
    adjust(layer, 'grading-sessions', session_id, (session) => {
      const { graded, rejected } = { ...session, [figure]: session[figure] + sign * stems };
      return { ...session, ...gradingFigures(graded, rejected) };
    }),
  );

function bedAlerts(layer, before, after) {
  for (const blockId of new Set([before?.block_id, after?.block_id])) {
    const seen = layer.rows('scout-observations').filter(({ block_id }) => block_id === blockId);
    const open = openAlerts(seen);
    seen.sort(newestObservationFirst).forEach((row, index) => {
      const flags = { alert_open: open.has(row.id), latest: index === 0 };
      if (flags.alert_open !== row.alert_open || flags.latest !== row.latest) {
        // An observation that the server has is not pending just because a newer one is.
        layer.put('scout-observations', row.id, { ...row, ...flags }, Boolean(row.pending));
      }
    });
  }
}

const FOLLOW_UPS = {
  'grade-counts': sessionFigure('graded'),
  'reject-counts': sessionFigure('rejected'),
  'scout-observations': bedAlerts,
  payments: posting((layer, { invoice_id, amount, date }, sign) =>
    adjust(layer, 'invoices', invoice_id, (invoice) => withPayment(invoice, sign * amount, date)),
  ),
  invoices: (layer, _before, { id, order_id, status }) =>
    adjust(layer, 'orders', order_id, (order) => ({ ...order, invoice_id: status === 'void' ? null : id })),
};

const MOVE_KINDS = { 'purchase-orders': 'receive', applications: 'application' };

/** Stands in for the stock moves that the server makes when it takes a delivery or an application. */
function layMoves(layer, { resource, write_id, body }, record, inputs) {
  for (const { item_id, qty } of inputs) {
    const id = `${write_id}/${item_id}`;
    const at = record.applied_at ?? body.updated_at;
    layer.put('stock-moves', id, { id, item_id, qty, at, kind: MOVE_KINDS[resource], ref_id: record.id });
  }
}

/** An old session that was reopened offline lacks its rows here, and keeps its last closed stems until it syncs. */
function withClosedStems(layer, session) {
  const counts = layer.rows('grade-counts').filter(({ session_id }) => session_id === session.id);
  return sumStems(counts) === session.graded ? { ...session, closed_stems: stemsByCell(counts) } : session;
}

function recordAfter(layer, { resource, record_id: id, action, body }, current, { company, user }) {
  if (action === 'photo') return { ...current, pending_photo: body.photo };
  const context = writeContext({ company, user, get: layer.get, now: body.updated_at });
  const record = applyWrite(RESOURCES[resource], { verb: action, id, body, current }, context);
  return action === 'close' ? withClosedStems(layer, record) : record;
}

/**
 * Lays one queued write over `layer`, or throws a Refusal and lays nothing. Balances move by the difference between
 * the record before and after, so a write that the server's rows already hold moves nothing.
 * @param {import('./queue.js').Entry} entry
 * @param {{ company: object, user: { id: string, role: string }, checkStock?: boolean }} context
 */
export function layWrite(layer, entry, context) {
  const { resource, record_id: id, action } = entry;
  const known = layer.get(resource, id);
  if (action === 'create' && known) return;
  // Any other record that is missing has been deleted, and must not come back.
  const standIn = entry.uncached && layer.laid[resource]?.get(id) !== null ? entry.base : undefined;
  const before = known ?? standIn;
  if (action !== 'create' && !before) throw notFound();
  const after = recordAfter(layer, entry, before, context);

  const graded = GRADED_STOCK_SOURCES.includes(resource) ? gradedChanges(resource, before, after) : [];
  const inputs = INPUT_STOCK_SOURCES.includes(resource) ? inputChanges(resource, before, after) : [];
  if (context.checkStock) {
    requireGradedStock(graded, (stockId) => layer.get('graded-stock', stockId));
    requireInputStock(inputs, (itemId) => layer.get('items', itemId));
  }

  layer.put(resource, id, after && { ...after, pending_actions: [...(known?.pending_actions ?? []), action] });
  for (const change of graded) {
    layer.put(
      'graded-stock',
      change.id,
      movedStock(layer.get('graded-stock', change.id) ?? emptyStock(change), change),
    );
  }
  for (const { item_id, qty } of inputs)
    adjust(layer, 'items', item_id, (item) => withStock(item, plus(item.stock, qty)));
  if (resource in MOVE_KINDS) layMoves(layer, entry, after, inputs);
  FOLLOW_UPS[resource]?.(layer, before, after);
}
