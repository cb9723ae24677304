import { hasLeft, holdsStock, isUnshipped } from '../../valueobjects/index.js';

/**
 * An order's one `next` action and the `others`, as props of buttons.
 * @param {Record<string, Function>} run a handler for each action
 * @param {(resource: string) => boolean} can
 */
export function orderButtons({ order, run, can, t }) {
  const sells = can('orders');
  const step = {
    requested: { title: t('Confirm and allocate'), icon: 'checkmark-circle', onPress: () => run.allocate() },
    confirmed: { title: t('Mark packed'), icon: 'cube', onPress: run.pack },
    packed: { title: t('Ship order'), icon: 'airplane', onPress: run.ship },
    shipped: { title: t('Mark delivered'), icon: 'flag', onPress: run.deliver },
  }[order.status];
  const invoice = order.invoice_id
    ? { title: t('Open invoice'), icon: 'receipt-outline', onPress: run.openInvoice }
    : { title: t('Create invoice'), icon: 'receipt-outline', onPress: run.invoice };
  const [next, ...later] = [sells && step, hasLeft(order) && can('invoices') && invoice].filter(Boolean);
  const changes = [
    isUnshipped(order) && { title: t('Edit order'), icon: 'create-outline', onPress: run.edit },
    order.status !== 'cancelled' && {
      title: t('Airway bill and carrier'),
      icon: 'document-text-outline',
      onPress: run.editShipping,
    },
    { title: t('Copy to a new date'), icon: 'copy-outline', onPress: run.copy },
    holdsStock(order) && { title: t('Release stems'), icon: 'arrow-undo-outline', onPress: run.release },
    isUnshipped(order) && {
      title: t('Cancel order'),
      icon: 'close-circle-outline',
      kind: 'danger',
      onPress: run.cancel,
    },
    order.status === 'requested' && { title: t('Delete'), icon: 'trash-outline', kind: 'danger', onPress: run.remove },
  ];
  return { next, others: [...later, ...(sells ? changes.filter(Boolean) : [])] };
}
