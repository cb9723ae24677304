import { useTranslation } from 'react-i18next';
import { PendingMark, StatusTag, Tag } from '..';
import { daysBetween, isDueSoon } from '../../../valueobjects/index.js';
import { awaitsConfirmation } from '../../utils/orders';

/** An order's status with its pending mark. A confirmation that the server has not taken is never "Confirmed". */
export function OrderStatus({ order }) {
  const { t } = useTranslation();
  const unconfirmed = awaitsConfirmation(order);
  return (
    <>
      {!(unconfirmed && order.status === 'confirmed') && <StatusTag status={order.status} />}
      {unconfirmed ? (
        <Tag tone="amber" icon="time-outline" label={t('Confirmation pending')} />
      ) : (
        order.pending && <PendingMark />
      )}
    </>
  );
}

function Due({ days }) {
  const { t } = useTranslation();
  if (days < 0) return <Tag tone="red" icon="calendar-outline" label={t('Late')} />;
  const label = [t('Due today'), t('Due tomorrow')][days] ?? t('Due in {{days}} days', { days });
  return <Tag tone={days === 0 ? 'main' : 'muted'} icon="calendar-outline" label={label} />;
}

/** Every mark of an order, which may have been given `short` and `refused`. */
export function OrderTags({ order, today }) {
  const { t } = useTranslation();
  return (
    <>
      <OrderStatus order={order} />
      {order.short && <StatusTag status="short" />}
      {order.refused && <Tag tone="red" icon="alert-circle" label={t('Change refused')} />}
      {isDueSoon(order, today) && <Due days={daysBetween(today, order.ship_date)} />}
    </>
  );
}
