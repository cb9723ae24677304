import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText, fields as f, invalid, minus, stillToReceive, sumOf } from '../../valueobjects/index.js';
import { useHistory } from './useHistory';
import { allows } from './usePurchase';
import { useRecordState } from './useRecord';
import { useRecordForm } from './useRecordForm';
import { useRecords } from './useRecords';
import { useFormInput } from './useTypedForm';

/** The purchase orders on which some of an item is still to come. */
export function useAwaitedPurchases(itemId) {
  const toCome = ({ lines }) =>
    sumOf(
      lines.filter(({ item_id }) => item_id === itemId),
      stillToReceive,
    );
  const purchases = useRecords('purchase-orders').filter((order) => allows(order, 'receive') && toCome(order) > 0);
  return { purchases, onOrder: sumOf(purchases, toCome) };
}

/** An item with its movements, newest first. */
export function useItem(id) {
  const { record: item, loading } = useRecordState('items', id);
  const history = useHistory('stock-moves', { item_id: id });
  const records = [...history.records].sort((a, b) => compareText(b.at, a.at) || compareText(b.id, a.id));
  return { item, loading, moves: { ...history, records } };
}

/** The user types how much went out; the move is its negative. */
export const useIssueForm = (item, onSaved) =>
  useRecordForm('stock-moves', {
    only: ['qty', 'reason', 'at'],
    fields: { qty: f.nonZero(f.quantity()) },
    prepare: (input) => ({ ...input, item_id: item.id, kind: 'issue', qty: -input.qty }),
    onSaved,
  });

/** The user types what is on the shelf; the move is the `change` that makes the stock agree. */
export function useAdjustForm(item, { opening, onSaved }) {
  const { t } = useTranslation();
  const [initial] = useState(opening ? { reason: t('Opening stock') } : {});
  const form = useRecordForm('stock-moves', {
    only: ['qty', 'reason'],
    fields: { qty: f.quantity(), reason: f.text(200) },
    initial,
    prepare({ qty: counted, reason }) {
      if (counted === item.stock) throw invalid({ qty: 'The stock already stands at this.' });
      return { item_id: item.id, kind: 'adjust', qty: minus(counted, item.stock), reason };
    },
    onSaved,
  });
  const { qty: counted } = useFormInput(form);
  return { form, change: counted === null ? 0 : minus(counted, item.stock) };
}
