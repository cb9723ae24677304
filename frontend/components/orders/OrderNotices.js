import { useTranslation } from 'react-i18next';
import { AlertStrip, Button, RefusalStrip, Text } from '..';
import { awaitsConfirmation } from '../../utils/orders';

/** What someone opening an order must know first. `refused` are its entries under Needs attention. */
export function OrderNotices({ order, refused, nameOf, onOpenSync }) {
  const { t } = useTranslation();
  return (
    <>
      {refused.map(({ id, action, error }) => (
        <RefusalStrip key={id} refusal={error} nameOf={nameOf}>
          <Text tone="red">
            {action === 'confirm'
              ? t('The confirmation made on this tablet was refused, so these stems are not promised.')
              : t('A change made on this tablet was refused, and is not part of this order.')}
          </Text>
          <Button
            kind="danger"
            title={t('See it under Sync')}
            onPress={onOpenSync}
            style={{ alignSelf: 'flex-start' }}
          />
        </RefusalStrip>
      ))}
      {awaitsConfirmation(order) && (
        <AlertStrip
          tone="amber"
          icon="time"
          text={t('Do not promise these stems yet. The server has still to check the stock.')}
        />
      )}
      {order.short && (
        <AlertStrip
          text={t('Stock has fallen below what is allocated. Lower a line, release an order, or grade more.')}
        />
      )}
      {order.status === 'cancelled' && (
        <AlertStrip tone="muted" icon="close-circle" text={t('This order is cancelled.')} />
      )}
    </>
  );
}
