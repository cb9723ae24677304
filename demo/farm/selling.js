import { minus, plusDays, pricedLines, product, totalOfLines } from '../../valueobjects/index.js';
import { discard, wholeBunches } from './packhouse.js';

/** `price` is for a 50 cm stem, and `rate` is shillings per unit. */
const MARKETS = {
  EUR: { price: 0.22, rate: 148.5, carrier: 'Sample Air Cargo' },
  USD: { price: 0.25, rate: 129.25, carrier: 'Sample Air Cargo' },
  KES: { price: 18, carrier: 'Farm truck' },
};

const CUSTOMERS = [
  { name: 'Sample Auction Agents', country: 'Netherlands', currency: 'EUR', terms_days: 14 },
  { name: 'Sample Gulf Florists', country: 'United Arab Emirates', currency: 'USD', terms_days: 7 },
  { name: 'Sample Nairobi Bouquets', country: 'Kenya', currency: 'KES', terms_days: 7 },
  { name: 'Sample Blumen Import', country: 'Germany', currency: 'EUR', terms_days: 30 },
  { name: 'Sample Pacific Stems', country: 'Japan', currency: 'USD', terms_days: 21 },
  { name: 'Sample Nordic Markets', country: 'Norway', currency: 'EUR', terms_days: 14 },
  { name: 'Sample Coast Hotels', country: 'Kenya', currency: 'KES', terms_days: 14 },
];

const TO_SHIPPED = ['confirm', 'pack', 'ship'];
/** How far today's orders have got, in turn. */
const TODAYS_STEPS = [['confirm'], ['confirm', 'pack'], TO_SHIPPED, [], ['confirm', 'cancel']];

export function setUpSelling(farm) {
  farm.customers = CUSTOMERS.map((customer) => farm.diary.create('customers', customer));
}

function placeOrder({ diary, chance, customers, grades }, cells, ship_date) {
  const { id: customer_id, currency, terms_days } = chance.pick(customers);
  const lines = cells.map(({ variety_id, grade_id, available }) => ({
    variety_id,
    grade_id,
    stems: wholeBunches(available * chance.between(0.75, 1)),
    price: product(MARKETS[currency].price, grades.find(({ id }) => id === grade_id).min_cm, 3, 50),
  }));
  return { ...diary.create('orders', { customer_id, ship_date, lines }), currency, terms_days };
}

function shipping({ chance }, { currency }) {
  const awb = currency === 'KES' ? null : `000-${chance.whole(10_000_000, 99_999_999)}`;
  return { awb, carrier: MARKETS[currency].carrier };
}

/** Most customers pay near the due date. Some pay half early and the rest late, and some are simply late. */
function bill({ diary, chance }, order) {
  const issue = () => diary.create('invoices', { order_id: order.id, rate: MARKETS[order.currency].rate });
  if (chance.oneIn(60)) diary.act('invoices', issue(), 'void');
  const { id: invoice_id } = issue();
  const total = totalOfLines(pricedLines(order));
  const pay = (days, amount) =>
    diary.after(days, () =>
      diary.create('payments', { invoice_id, amount, reference: `TT ${chance.whole(1e5, 1e6)}` }),
    );
  const late = order.terms_days + chance.whole(4, 12);
  if (chance.oneIn(8)) {
    const half = product(total, 0.5, 2);
    pay(3, half);
    pay(late, minus(total, half));
  } else {
    pay(chance.oneIn(8) ? late : order.terms_days - chance.whole(0, 4), total);
  }
}

/** Shares most of the stock among the day's orders. */
export function sell(farm, stock) {
  const { diary, chance, size } = farm;
  const count = Math.min(size.ordersPerDay, stock.length);
  diary.setTime(diary.ago ? '16:00' : '08:45');
  for (let index = 0; index < count; index += 1) {
    const cells = stock.filter((_, position) => position % count === index);
    const order = placeOrder(farm, cells, diary.day);
    const pastSteps = chance.oneIn(50) ? ['cancel'] : TO_SHIPPED;
    const steps = diary.ago ? pastSteps : TODAYS_STEPS[index % TODAYS_STEPS.length];
    for (const step of steps) diary.act('orders', order, step, step === 'ship' ? shipping(farm, order) : {});
    if (steps.includes('ship')) {
      diary.after(chance.whole(1, 2), () => bill(farm, order));
      diary.after(2, () => diary.act('orders', order, 'deliver'));
    }
    if (diary.ago) continue;
    if (index < 3) placeOrder(farm, cells.slice(0, 3), plusDays(diary.day, 1 + 4 * index));
    if (index === 0) leaveShort(farm, cells[0], order.lines[0]);
  }
}

/** A discard that cuts into what an order was promised. */
function leaveShort(farm, cell, line) {
  discard(farm, cell, cell.available - line.stems + Math.ceil(line.stems / 4), 'Botrytis found in the cold room');
}
