import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, confirmDelete, toastSaved } from '../utils/feedback';
import { useGoBack } from '../utils/navigation';
import { useAttention } from './useAttention';
import { useOnline } from './useEngine';
import { useWrites } from './useWrites';

/** The next step's button stands where the last one's did, so a double tap would take two steps. */
const DOUBLE_TAP_MS = 600;

/**
 * What can be done to an order. `shortage` is the refusal of a confirmation that has just been tried, and `refused`
 * holds the changes that the server turned down later, after they had waited on the tablet.
 */
export function useOrderActions(id) {
  const { t } = useTranslation();
  const writes = useWrites();
  const goBack = useGoBack();
  const attention = useAttention('orders');
  const online = useOnline();
  const [shortage, setShortage] = useState(null);
  const [moving, setMoving] = useState(false);
  const refused = attention.entries.filter(({ record_id }) => record_id === id);

  /** Keeps `moving` set until the write is answered, and a moment longer. */
  function move(write) {
    setMoving(true);
    return write.finally(() => setTimeout(() => setMoving(false), DOUBLE_TAP_MS));
  }

  /** With `lines`, the order is first cut down to them. */
  async function allocate(lines, checkStock) {
    const write = (action, input) => ({ resource: 'orders', id, action, input, checkStock });
    try {
      const results = await move(writes.several([...(lines ? [write('update', { lines })] : []), write('confirm')]));
      setShortage(null);
      toastSaved(results.at(-1), t('Order confirmed. Its stems are allocated.'));
    } catch (error) {
      if (!error.shortfalls) throw error;
      setShortage(error);
      return;
    }
    const overtaken = refused.filter(({ action, holds }) => action === 'confirm' && !holds);
    if (overtaken.length) await attention.discard(overtaken.map((entry) => entry.id));
  }

  async function act(action, done, question) {
    if (question && !(await confirm({ ...question, cancel: t('Keep it') }))) return;
    toastSaved(await move(writes.act('orders', id, action)), done);
  }

  async function remove() {
    if (!(await confirmDelete({ title: t('Delete this order?') }))) return;
    toastSaved(await writes.remove('orders', id), t('Deleted.'));
    goBack();
  }

  return {
    refused,
    shortage,
    moving,
    allocate,
    // The stems may have been graded since this tablet last heard, and the truck does not wait for a signal.
    allocateAnyway: online ? undefined : () => allocate(undefined, false),
    remove,
    dismissShortage: () => setShortage(null),
    pack: () => act('pack', t('Order packed.')),
    deliver: () => act('deliver', t('Order delivered.')),
    release: () =>
      act('release', t('Stems released.'), {
        title: t('Release the stems?'),
        message: t('The order goes back to requested, and its stems can be sold to others.'),
        action: t('Release stems'),
      }),
    cancel: () =>
      act('cancel', t('Order cancelled.'), {
        title: t('Cancel this order?'),
        message: t('Any stems that it holds are freed. A cancelled order cannot be reopened.'),
        action: t('Cancel order'),
        danger: true,
      }),
  };
}
