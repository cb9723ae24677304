import { totalOfLines, lineAmount } from '../../valueobjects/index.js';

const DAYS_IN_STOCK = 30;
const DAYS_AT_REORDER = 7;

const chemical = (name, letter, rei_hours, phi_days, price) => ({
  item: { name, unit: 'L', category: 'chemical', active_ingredient: `Sample active ${letter}`, rei_hours, phi_days },
  price,
  use: 0.03,
});
const fertilizer = (name, price) => ({ item: { name, unit: 'kg', category: 'fertilizer' }, price, use: 1.5 });
const packing = (name, unit, price, use) => ({ item: { name, unit, category: 'packing' }, price, use });

/** `price` is in shillings, and `use` is the most that a day takes for each 1,000 stems cut. */
const CATALOGUE = [
  chemical('Sample fungicide', 'A', 12, 0, 4200),
  chemical('Sample insecticide', 'B', 12, 0, 6800),
  chemical('Sample bio-miticide', 'C', 4, 0, 3100),
  chemical('Sample systemic drench', 'D', 48, 3, 9500),
  fertilizer('Calcium nitrate', 95),
  fertilizer('Potassium nitrate', 180),
  packing('Export cartons', 'pcs', 160, 3),
  packing('Bunch sleeves', 'pcs', 4.5, 95),
  packing('Rubber bands', 'kg', 650, 0.1),
];
const SUPPLIERS = { chemical: 'Sample Crop Care', fertilizer: 'Sample Fertilizers', packing: 'Sample Packaging' };

export function setUpStores(farm) {
  const { diary, size } = farm;
  farm.suppliers = Object.entries(SUPPLIERS).map(([category, name]) => ({
    ...diary.create('suppliers', { name, contact: `${category}@example.com` }),
    category,
  }));
  farm.items = CATALOGUE.map(({ item, price, use }) => {
    const daily = (use * size.stemsPerDay) / 1000;
    const full = Math.ceil(daily * DAYS_IN_STOCK) + 5;
    const max_per_season = item.category === 'chemical' ? Math.ceil(farm.blocks[0].area_m2 / 150) : null;
    const made = diary.create('items', { ...item, max_per_season, reorder_point: Math.ceil(daily * DAYS_AT_REORDER) });
    diary.create('stock-moves', { item_id: made.id, kind: 'adjust', qty: full, reason: 'Opening stock' });
    return { ...made, price, daily, full };
  });
}

function orderFrom({ diary, chance, items }, supplier, qtyOf) {
  const lines = items
    .filter((item) => item.category === supplier.category && qtyOf(item) > 0)
    .map((item) => ({ id: chance.idAt(diary.at), item_id: item.id, qty: qtyOf(item), unit_price: item.price }));
  return lines.length ? diary.create('purchase-orders', { supplier_id: supplier.id, lines }) : null;
}

function restock(farm, supplier, stockOf) {
  const { diary } = farm;
  const order = orderFrom(farm, supplier, (item) => Math.floor(item.full - stockOf(item)));
  if (!order) return;
  const amount = totalOfLines(
    order.lines.map(({ qty, unit_price }) => ({ amount: lineAmount(qty, unit_price, 'KES') })),
  );
  diary.act('purchase-orders', order, 'send');
  diary.after(2, () => diary.act('purchase-orders', order, 'receive', { lines: order.lines }));
  diary.after(9, () => diary.create('expenses', { farm_id: farm.id, category: 'Inputs', amount, po_id: order.id }));
}

/** A stock count finds two items low, and a purchase order stands at each unfinished step. */
function leaveWorkInHand(farm, stockOf) {
  const { diary, items, suppliers } = farm;
  for (const item of [items[1], items.at(-1)]) {
    const qty = -Math.floor(stockOf(item) - item.reorder_point / 2);
    diary.create('stock-moves', { item_id: item.id, kind: 'adjust', qty, reason: 'Stock count' });
  }
  const [sent, partly] = suppliers.map((supplier) => orderFrom(farm, supplier, (item) => 2 * item.reorder_point));
  for (const order of [sent, partly]) diary.act('purchase-orders', order, 'send');
  diary.act('purchase-orders', partly, 'receive', { lines: partly.lines.slice(0, 1) });
}

export async function keepStores(farm) {
  const { diary, chance, items, suppliers } = farm;
  diary.setTime('08:50');
  for (const { id: item_id, daily } of items.filter(({ category }) => category === 'packing')) {
    const qty = -Math.max(1, Math.round(daily * chance.between(0.8, 1)));
    diary.create('stock-moves', { item_id, kind: 'issue', qty, reason: 'Packhouse' });
  }
  if (diary.ago !== 0 && diary.ago % 7 !== 3) return;
  const stored = await diary.list('items');
  const stockOf = (item) => stored.find(({ id }) => id === item.id).stock;
  if (diary.ago === 0) leaveWorkInHand(farm, stockOf);
  else for (const supplier of suppliers) restock(farm, supplier, stockOf);
}
