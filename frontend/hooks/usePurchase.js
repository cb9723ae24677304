import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchaseOrders, stillToReceive } from '../../valueobjects/index.js';
import { confirm, toastSaved } from '../utils/feedback';
import { useCan } from './useCan';
import { useRecordState } from './useRecord';
import { useRecordForm } from './useRecordForm';
import { useWrites } from './useWrites';

const PURCHASES = 'purchase-orders';

/** Whether a purchase order's status lets `send`, `receive` or `cancel` happen. */
export const allows = ({ status }, action) => purchaseOrders.actions[action].from.includes(status);

/** One purchase order. `may(action)` goes by its status and the user's role. */
export function usePurchase(id) {
  const { t } = useTranslation();
  const { record: order, loading } = useRecordState(PURCHASES, id);
  const writes = useWrites();
  const can = useCan();

  const askThen = (action, question, done) => async () => {
    if (await confirm(question)) toastSaved(await writes.act(PURCHASES, id, action), done);
  };
  const sending = {
    title: t('Mark this order as sent?'),
    message: t('Its lines can then no longer be changed.'),
    action: t('Mark as sent'),
  };
  const cancelling = {
    title: t('Cancel this purchase order?'),
    message: t('Nothing more can be received against it. What has arrived stays in stock.'),
    action: t('Cancel purchase order'),
    cancel: t('Keep it'),
    danger: true,
  };
  return {
    order,
    loading,
    may: (action) => can(PURCHASES, action) && allows(order, action),
    send: askThen('send', sending, t('Marked as sent.')),
    cancel: askThen('cancel', cancelling, t('Purchase order cancelled.')),
  };
}

/** The form for a delivery, filled in with all that is still to come. `awaited` are the order's lines in it. */
export function useReceiveForm(order, onSaved) {
  const [awaited] = useState(() => order.lines.filter(stillToReceive));
  const initial = { lines: awaited.map((line) => ({ id: line.id, qty: stillToReceive(line) })) };
  return { awaited, form: useRecordForm(PURCHASES, { id: order.id, action: 'receive', initial, onSaved }) };
}
