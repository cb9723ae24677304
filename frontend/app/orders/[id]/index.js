import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, gradedStockId, holdsStock, isUnshipped } from '../../../../valueobjects/index.js';
import {
  Button,
  Card,
  Column,
  Details,
  FormDialog,
  Grid,
  NoRecordScreen,
  Row,
  Screen,
  space,
  Split,
  Text,
  useLayout,
} from '../../../components';
import { OrderLines } from '../../../components/orders/OrderLines';
import { OrderNotices } from '../../../components/orders/OrderNotices';
import { OrderTags } from '../../../components/orders/OrderTags';
import { ShipDialog } from '../../../components/orders/ShipDialog';
import { ShortageDialog } from '../../../components/orders/ShortageDialog';
import { StatusTrail } from '../../../components/orders/StatusTrail';
import { useCan } from '../../../hooks/useCan';
import { useNames } from '../../../hooks/useNames';
import { useOrderActions } from '../../../hooks/useOrderActions';
import { useOrder } from '../../../hooks/useOrders';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useShipment } from '../../../hooks/useShipment';
import { useToday } from '../../../hooks/useToday';
import { orderButtons } from '../../../utils/orderButtons';

function Shipment({ order, onClose }) {
  return <ShipDialog shipment={useShipment(order, onClose)} currency={order.currency} onClose={onClose} />;
}

function ShippingDetails({ order, onClose }) {
  const { t } = useTranslation();
  const form = useRecordForm('orders', { id: order.id, only: ['awb', 'carrier'], onSaved: onClose });
  return <FormDialog form={form} title={t('Airway bill and carrier')} onClose={onClose} />;
}

function Summary({ order, customer, today }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row testID="order-heading" gap={space.sm}>
        <Text variant="title">{customer}</Text>
        <OrderTags order={order} today={today} />
      </Row>
      <Details
        rows={[
          [t('Ship date'), formatDay(order.ship_date)],
          [t('Shipped on'), order.shipped_on && formatDay(order.shipped_on)],
          [t('Airway bill'), order.awb],
          [t('Carrier'), order.carrier],
        ]}
      />
    </Card>
  );
}

export default function OrderRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { order, lines, loading } = useOrder(id);
  const actions = useOrderActions(id);
  const { nameOf } = useNames();
  const today = useToday();
  const can = useCan();
  const { wide } = useLayout();
  const [dialog, setDialog] = useState(null);
  if (!order) return <NoRecordScreen title={t('Order')} loading={loading} />;

  const close = () => setDialog(null);
  const run = {
    ...actions,
    ship: () => setDialog('ship'),
    editShipping: () => setDialog('shipping'),
    edit: () => router.navigate(`/orders/${id}/edit`),
    copy: () => router.navigate(`/orders/new?copy=${id}`),
    invoice: () => router.navigate(`/invoices/new?order_id=${id}`),
    openInvoice: () => router.navigate(`/invoices/${order.invoice_id}`),
  };
  const { next, others } = orderButtons({ order, run, can, t });
  const openStock = (line) => router.navigate(`/stock/${gradedStockId(line)}`);
  const otherButtons = (
    <Grid min={wide ? 190 : 225}>
      {others.map((button) => (
        <Button key={button.title} kind="secondary" {...button} />
      ))}
    </Grid>
  );
  return (
    <Screen title={t('Order')} actions={next && <Button large loading={actions.moving} {...next} />}>
      <OrderNotices
        order={order}
        refused={actions.refused}
        nameOf={nameOf}
        onOpenSync={() => router.navigate('/sync')}
      />
      {order.status !== 'cancelled' && <StatusTrail order={order} />}
      <Split weights={[1, 2]}>
        <Column>
          <Summary order={order} customer={nameOf('customers', order.customer_id)} today={today} />
          {wide && otherButtons}
        </Column>
        <OrderLines
          lines={lines}
          currency={order.currency}
          total={order.total}
          promised={holdsStock(order)}
          nameOf={nameOf}
          onOpen={isUnshipped(order) ? openStock : undefined}
        />
      </Split>
      {!wide && otherButtons}
      {dialog === 'ship' && <Shipment order={order} onClose={close} />}
      {dialog === 'shipping' && <ShippingDetails order={order} onClose={close} />}
      {actions.shortage && (
        <ShortageDialog
          order={order}
          refusal={actions.shortage}
          nameOf={nameOf}
          onTake={actions.allocate}
          onInsist={actions.allocateAnyway}
          onClose={actions.dismissShortage}
        />
      )}
    </Screen>
  );
}
