import { formatDay, formatMoney, sumStems } from '../../../valueobjects/index.js';
import { stemsText } from '../../utils/stock';
import { OrderTags } from './OrderTags';

/** The `row` of a `List` of orders. It is found by customer, date, variety, airway bill or carrier. */
export const orderRow = (nameOf, today) => (order) => {
  const varieties = [...new Set(order.lines.map(({ variety_id }) => nameOf('varieties', variety_id)))];
  return {
    title: nameOf('customers', order.customer_id),
    subtitle: [formatDay(order.ship_date), stemsText(sumStems(order.lines)), varieties.join(', ')].join(' · '),
    keywords: [order.awb, order.carrier].join(' '),
    value: formatMoney(order.total, order.currency),
    tags: <OrderTags order={order} today={today} />,
    pending: false,
  };
};
