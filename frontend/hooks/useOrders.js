import { useMemo } from 'react';
import { isUnshipped, pricedLines } from '../../valueobjects/index.js';
import { byShipDate, isShort, supplyOf } from '../utils/orders';
import { useAttention } from './useAttention';
import { useLookup } from './useLookup';
import { useRecordState } from './useRecord';
import { useRecords } from './useRecords';

/** The unshipped orders, soonest first, marked `short`, and `refused` when the server turned down a change to one. */
export function useOpenOrders() {
  const orders = useRecords('orders');
  const balances = useLookup('graded-stock');
  const { entries } = useAttention('orders');
  return useMemo(() => {
    const refusedIds = new Set(entries.map(({ record_id }) => record_id));
    return orders
      .filter(isUnshipped)
      .map((order) => ({ ...order, short: isShort(order, balances), refused: refusedIds.has(order.id) }))
      .sort(byShipDate);
  }, [orders, balances, entries]);
}

/** One order. Its `lines` have their `amount` and, until it is shipped, their `available` and `short`. */
export function useOrder(id) {
  const { record, loading } = useRecordState('orders', id);
  const balances = useLookup('graded-stock');
  if (!record) return { loading };
  const supply = isUnshipped(record) ? supplyOf(record.lines, balances, record) : [];
  return {
    order: { ...record, short: isShort(record, balances) },
    lines: pricedLines(record).map((line, index) => ({ ...line, ...supply[index] })),
  };
}
