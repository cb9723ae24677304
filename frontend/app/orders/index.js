import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chips, List, Screen } from '../../components';
import { orderRow } from '../../components/orders/orderRow';
import { useCan } from '../../hooks/useCan';
import { useHistory } from '../../hooks/useHistory';
import { useNames } from '../../hooks/useNames';
import { useOpenOrders } from '../../hooks/useOrders';
import { useToday } from '../../hooks/useToday';
import { OPEN_ORDER_FILTERS } from '../../utils/orders';
import { wordFor } from '../../utils/words';

const FINISHED = ['shipped', 'delivered', 'cancelled'];

export default function OrdersRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { nameOf } = useNames();
  const today = useToday();
  const open = useOpenOrders();
  const can = useCan();

  const openIn = (view) => open.filter((order) => OPEN_ORDER_FILTERS[view](order, today));
  const labels = { open: t('To ship'), due: t('Due in 7 days') };
  const views = [...Object.keys(OPEN_ORDER_FILTERS), ...FINISHED].map((value) => ({
    value,
    label: labels[value] ?? t(wordFor(value)),
    count: FINISHED.includes(value) ? undefined : openIn(value).length,
  }));
  const show = views.some(({ value }) => value === params.show) ? params.show : 'open';
  const finished = FINISHED.includes(show);
  const history = useHistory('orders', { status: show }, { enabled: finished });
  const list = {
    filters: (
      <Chips label={t('Show')} options={views} value={show} onChange={(value) => router.setParams({ show: value })} />
    ),
    icon: 'airplane',
    row: orderRow(nameOf, today),
    empty:
      show === 'open'
        ? t('No orders are waiting to ship. Add one when a customer asks.')
        : t('There are no such orders.'),
    addTitle: t('Add order'),
    onAdd: can('orders', 'create') ? () => router.navigate('/orders/new') : undefined,
    onOpen: ({ id }) => router.navigate(`/orders/${id}`),
  };
  return (
    <Screen title={t('Orders')} scroll={false}>
      <List {...(finished ? history : { records: openIn(show) })} {...list} />
    </Screen>
  );
}
