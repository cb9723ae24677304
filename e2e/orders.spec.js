import { plusDays } from '../valueobjects/index.js';
import { button, byId, dialog, expect, field, fill, pick, row, signIn, synced, test, text } from './support/index.js';
import { setUpSales, TO_SHIPPED } from './support/sales.js';

const heading = (page) => byId(page, 'order-heading');
const step = (page, status, state = 'done') => byId(page, `step:${status}:${state}`);
const linesOf = async (admin, { id }) => (await admin.get(`/orders/${id}`)).lines.map(({ stems }) => stems);

async function typeLine(page, index, grade, values) {
  const line = byId(page, `line:${index}`);
  await pick(page, 'Variety', 'Rhodos', line);
  await pick(page, 'Grade', grade, line);
  await fill(line, values);
  return line;
}

test('Check 7: an order for 600 stems when 500 are available is refused with its shortfall', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  await signIn(page, await admin.invite('sales'), '/orders');
  await button(page, 'Add order').click();
  await pick(page, 'Customer', 'Aalsmeer Flowers');
  const line = await typeLine(page, 0, '50 cm', { Stems: 600, 'Price (KES)': '12.5' });
  await expect(line).toContainText('500 available, short by 100');
  await expect(byId(page, 'order-total')).toHaveText('600 stemsKES 7,500.00');
  await button(page, 'Save').click();

  await button(page, 'Confirm and allocate').click();
  await expect(dialog(page)).toContainText('Rhodos 50 cm: 600 needed, 500 available, short by 100');
  await button(page, 'Leave it requested').click();
  await expect(heading(page)).toContainText('Requested');
  expect(await farm.stock()).toMatchObject({ available: 500, allocated: 0 });
});

test('Given shortfalls, when what there is is taken, then lines add up and an empty one is dropped', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500, '70 cm': 90 });
  const order = await farm.order([[300], [50, '60 cm'], [300], [80, '70 cm']]);
  await signIn(page, await admin.invite('sales'), `/orders/${order.id}`);
  await button(page, 'Confirm and allocate').click();
  await expect(dialog(page)).toContainText('Rhodos 50 cm: 600 needed, 500 available, short by 100');
  await expect(dialog(page)).toContainText('Rhodos 60 cm: 50 needed, 0 available, short by 50');
  await expect(dialog(page)).toContainText('580 of its 730 stems');
  await button(page, 'Take what there is').click();
  await expect(step(page, 'confirmed')).toBeVisible();
  expect(await linesOf(admin, order)).toEqual([300, 200, 80]);

  await button(page, 'Edit order').click();
  await expect(byId(page, 'line:2')).toContainText('90 available');
  await fill(byId(page, 'line:2'), { Stems: 120 });
  await button(page, 'Save').click();
  await button(page, 'Take what there is').click();
  await button(page, 'Save').click();
  await expect(byId(page, 'totals')).toContainText('590');
  await synced(page);
  expect(await linesOf(admin, order)).toEqual([300, 200, 90]);
});

test('Given no customer, when the first order is typed, then one is added and sets the currency', async ({
  page,
  admin,
}) => {
  await admin.create('varieties', { name: 'Rhodos' });
  await signIn(page, await admin.invite('sales'), '/orders');
  await expect(text(page, 'No orders are waiting to ship.')).toBeVisible();
  await button(page, 'Add order').click();
  await button(page, 'Add customer').click();
  await fill(dialog(page), { Name: 'Blumen Berlin', Currency: 'eur' });
  await button(dialog(page), 'Save').click();
  await typeLine(page, 0, '50 cm', { Stems: '1,001', 'Price (EUR)': '0.125' });
  await button(page, 'Add line').click();
  await typeLine(page, 1, '60 cm', { Stems: 1, 'Price (EUR)': '0,3' });
  await button(page, 'Save').click();
  await expect(text(page, 'The comma is unclear.')).toBeVisible();
  await fill(byId(page, 'line:1'), { 'Price (EUR)': '0.305' });
  await expect(byId(page, 'order-total')).toHaveText('1,002 stemsEUR 125.44');
  await button(page, 'Save').click();
  await expect(heading(page)).toContainText('Blumen Berlin');

  await button(page, 'Copy to a new date').click();
  await fill(page, { 'Ship date': plusDays(admin.today, 14) });
  await fill(byId(page, 'line:0'), { 'Price (EUR)': '' });
  await button(page, 'Use last price, EUR 0.125').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Delete')).toBeVisible();
  await synced(page);
  expect((await admin.list('orders')).map(({ total, currency }) => `${currency} ${total}`)).toEqual([
    'EUR 125.44',
    'EUR 125.44',
  ]);

  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect.poll(async () => (await admin.list('orders')).map(({ ship_date }) => ship_date)).toEqual([admin.today]);
});

test('Given an order, when it goes all the way, then it is shipped as it left or not at all', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500, '60 cm': 100 });
  const order = await farm.order([[400], [100, '60 cm']]);
  await signIn(page, await admin.invite('sales'), `/orders/${order.id}`);
  await button(page, 'Confirm and allocate').click();
  await button(page, 'Mark packed').click();
  await button(page, 'Ship order').click();

  await fill(dialog(page), { 'Rhodos 50 cm': 0, 'Rhodos 60 cm': 0, Carrier: 'KQ Cargo' });
  await button(page, 'Ship').click();
  await expect(dialog(page)).toContainText('Every line is 0.');
  await fill(dialog(page), { 'Rhodos 50 cm': 520 });
  await button(page, 'Ship').click();
  await expect(dialog(page)).toContainText('520 needed, 500 available');
  expect(await admin.get(`/orders/${order.id}`)).toMatchObject({ status: 'packed', total: 5000 });
  await fill(dialog(page), { 'Rhodos 50 cm': 380 });
  await button(page, 'Ship').click();

  await button(page, 'Airway bill and carrier').click();
  await fill(dialog(page), { 'Airway bill': '706-12345675' });
  await button(dialog(page), 'Save').click();
  await button(page, 'Mark delivered').click();
  await expect(step(page, 'delivered')).toBeVisible();
  await expect(button(page, 'Edit order')).toHaveCount(0);
  expect(await admin.get(`/orders/${order.id}`)).toMatchObject({
    lines: [{ stems: 380 }],
    total: 3800,
    awb: '706-12345675',
    carrier: 'KQ Cargo',
  });
  expect(await farm.stock('60 cm')).toMatchObject({ on_hand: 100, available: 100 });
  await button(page, 'Create invoice').click();
  await expect(byId(page, 'detail:Airway bill')).toContainText('706-12345675');
});

test('Given a confirmed order, when it is released and cancelled, then its stems are free', async ({ page, admin }) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  await farm.order([[300]], ['confirm']);
  await farm.order([[10]], TO_SHIPPED, { awb: '706-555' });
  await signIn(page, await admin.invite('sales'), '/orders');
  await page.getByRole('radio', { name: 'Confirmed (1)' }).click();
  await row(page, 'Due today').click();
  await button(page, 'Release stems').click();
  await button(dialog(page), 'Release stems').click();
  await expect.poll(farm.stock).toMatchObject({ available: 490 });
  await button(page, 'Cancel order').click();
  await button(dialog(page), 'Cancel order').click();
  await expect(text(page, 'This order is cancelled.')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await expect(row(page, '300 stems')).toBeVisible();
  await page.getByRole('radio', { name: 'Shipped' }).click();
  await fill(page, { Search: '706-555' });
  await expect(row(page, '10 stems')).toBeVisible();
});

test('Given a confirmation made offline, when the stems have gone, then it was never shown as promised', async ({
  page,
  admin,
  context,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  const order = await farm.order([[400]]);
  await signIn(page, await admin.invite('sales'), '/orders');
  await row(page, '400 stems').click();
  await context.setOffline(true);
  await button(page, 'Confirm and allocate').click();
  await expect(heading(page)).toContainText('Confirmation pending');
  await expect(heading(page)).not.toContainText('Confirmed');
  await expect(step(page, 'confirmed', 'pending')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Confirmed (0)' })).toBeVisible();

  await farm.order([[350]], ['confirm']);
  await context.setOffline(false);
  await row(page, 'Change refused').click();
  await expect(text(page, '400 needed, 150 available, short by 250')).toBeVisible();
  await expect(heading(page)).toContainText('Requested');
  await button(page, 'Confirm and allocate').click();
  await button(page, 'Take what there is').click();
  await expect(step(page, 'confirmed')).toBeVisible();
  await synced(page);
  await expect(text(page, 'was refused')).toHaveCount(0);
  expect(await linesOf(admin, order)).toEqual([150]);
});

test('Given no signal, when a double tap confirms and the order ships short, then all arrives once', async ({
  page,
  admin,
  context,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  const order = await farm.order([[400]]);
  await signIn(page, await admin.invite('sales'), `/orders/${order.id}`);
  await synced(page);
  await context.setOffline(true);
  await button(page, 'Confirm and allocate').dblclick({ delay: 80 });
  await button(page, 'Mark packed').click();
  await button(page, 'Ship order').click();
  await fill(dialog(page), { 'Rhodos 50 cm': 390 });
  await button(page, 'Ship').click();
  await expect(step(page, 'shipped', 'pending')).toBeVisible();
  await context.setOffline(false);
  await expect(step(page, 'shipped')).toBeVisible();
  expect(await farm.stock()).toMatchObject({ on_hand: 110, allocated: 0 });
});

test('Given a grader, when an order is opened, then it can be read and not changed', async ({ page, admin }) => {
  const farm = await setUpSales(admin);
  const order = await farm.order([[400]]);
  await signIn(page, await admin.invite('grader'), `/orders/${order.id}`);
  await expect(heading(page)).toContainText('Requested');
  await expect(page.getByRole('button', { name: /Confirm|Edit|Cancel|Delete|Copy/ })).toHaveCount(0);
  await page.goto(`/orders/${order.id}/edit`);
  await expect(field(page, 'Stems')).not.toBeEditable();
});

test('Given the customers, when one is added, edited and archived, then the list follows', async ({ page, admin }) => {
  await signIn(page, await admin.invite('sales'), '/customers');
  await expect(text(page, 'No customers yet.')).toBeVisible();
  await button(page, 'Add customer').click();
  await fill(page, { Name: 'Blumen Berlin', Country: 'Germany', 'Payment terms (days)': 30, Currency: 'EUR' });
  await button(page, 'Save').click();
  await row(page, 'Germany · EUR · 30-day terms').click();
  await fill(page, { 'Payment terms (days)': 0 });
  await button(page, 'Archive').click();
  await expect(row(page, 'Blumen Berlin')).toHaveText(/Archived.*Pays on invoice/);
});

test('Given typed prices, when the customer changes the currency, then the user is told to check them', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await admin.create('customers', { name: 'Blumen Berlin', currency: 'EUR' });
  const order = await farm.order([[400]], [], { ship_date: plusDays(admin.today, 30) });
  await signIn(page, await admin.invite('sales'), `/orders/${order.id}`);
  await row(page, 'Rhodos 50 cm').click();
  await expect(text(page, 'No stems are on hand.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Edit order').click();
  await pick(page, 'Customer', 'Blumen Berlin');
  await expect(byId(page, 'toast')).toContainText('The currency is now EUR. Check the prices.');
  await expect(field(page, 'Price (EUR)')).toHaveValue('10');
});
