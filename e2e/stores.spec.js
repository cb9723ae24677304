import {
  button,
  byId,
  dialog,
  expect,
  field,
  fill,
  pick,
  row,
  signIn,
  synced,
  tab,
  test,
  text,
} from './support/index.js';

const inStore = (page) => byId(page, 'figure:In store');
const status = (page) => byId(page, 'detail:Status');

async function inDialog(page, title, values = {}, confirmation = title) {
  await button(page, title).click();
  await fill(dialog(page), values);
  await button(dialog(page), confirmation).click();
}

test('Check 4: Given 10 L and a reorder point of 12, then the item is low on the Dashboard and in Stores', async ({
  page,
  admin,
}) => {
  const sleeves = await admin.create('items', { name: 'Sleeves', unit: 'pieces', reorder_point: 100 });
  await admin.create('stock-moves', { item_id: sleeves.id, kind: 'adjust', qty: 500, reason: 'Count' });
  await signIn(page, await admin.invite('store'), '/stores');
  await button(page, 'Add item').click();
  await fill(page, { Name: 'Abamectin', Unit: 'litres', 'Reorder point': '12' });
  await button(page, 'Save').click();
  await inDialog(page, 'Adjust', { 'Counted quantity': '10' });
  await expect(row(page, 'Opening stock')).toContainText('+10 L');

  await button(page, 'Home').click();
  await expect(byId(page, 'figure:Low-stock items')).toContainText('1');
  await byId(page, 'figure:Low-stock items').click();
  await expect(row(page, 'Abamectin')).toContainText(/Low.*Reorder at 12 L10 L/);
  await expect(row(page, 'Sleeves')).toHaveCount(0);
  await page.getByRole('radio', { name: 'All (2)' }).click();
  await expect(row(page, 'Sleeves')).not.toContainText('Low');
});

test('Given 10 kg, when some is issued and the rest is counted, then the movements add up and stock never goes negative', async ({
  page,
  context,
  admin,
}) => {
  const item = await admin.create('items', { name: 'Urea', unit: 'kg' });
  await admin.create('stock-moves', { item_id: item.id, kind: 'adjust', qty: 10, reason: 'Count' });
  await signIn(page, await admin.invite('store'), '/stores');
  await row(page, 'Urea').click();
  await expect(row(page, 'Count')).toBeVisible();

  await context.setOffline(true);
  await inDialog(page, 'Issue', { Quantity: '10.5' });
  await expect(dialog(page)).toContainText('Urea: 10.5 needed, 10 available, short by 0.5');
  await fill(dialog(page), { Quantity: '2.3' });
  await button(dialog(page), 'Issue').click();
  await expect(row(page, 'Issued')).toContainText(/Pending.*−2.3 kg/);
  await expect(inStore(page)).toContainText('7.7 kg');

  await inDialog(page, 'Adjust', { 'Counted quantity': '7.5' });
  await expect(dialog(page)).toContainText(/Fill this in.*The stock changes by −0.2 kg/);
  await fill(dialog(page), { Reason: 'Spilt' });
  await button(dialog(page), 'Adjust').click();
  await expect(inStore(page)).toContainText('7.5 kg');
  await context.setOffline(false);
  await synced(page);
  expect(await admin.get(`/items/${item.id}`)).toMatchObject({ stock: 7.5 });

  await button(page, 'Edit').click();
  await button(page, 'Archive').click();
  await expect(text(page, /^Archived$/)).toBeVisible();
});

test('Given no purchase order, when one is raised, sent and received in two parts, then status and stock follow', async ({
  page,
  admin,
}) => {
  const item = await admin.create('items', { name: 'Urea', unit: 'kg' });
  await admin.create('items', { name: 'Boxes', unit: 'pieces' });
  await signIn(page, await admin.invite('store'), `/stores/${item.id}`);
  await button(page, 'Receive').click();
  await expect(text(page, 'this item is on none')).toBeVisible();
  await button(page, 'Add purchase order').click();
  await button(page, 'Add supplier').click();
  await fill(page, { Name: 'Lake Agro', Contact: '0700 000 000' });
  await button(page, 'Save').click();
  await pick(page, 'Supplier', 'Lake Agro');
  await fill(page, { Quantity: '50', 'Unit price': '120.50' });
  await expect(byId(page, 'purchase-total')).toContainText('KES 6,025.00');
  await button(page, 'Save').click();
  await expect(status(page)).toHaveText('StatusDraft');

  await button(page, 'Edit').click();
  await button(page, 'Add line').click();
  await pick(page, 'Item', 'Boxes', byId(page, 'line:1'));
  await fill(byId(page, 'line:1'), { Quantity: '1,000', 'Unit price': '2' });
  await button(page, 'Save').click();
  await expect(byId(page, 'detail:Total')).toContainText('KES 8,025.00');
  await inDialog(page, 'Mark as sent');
  await expect(status(page)).toHaveText('StatusSent');
  await expect(button(page, 'Edit')).toHaveCount(0);

  await button(page, 'Receive delivery').click();
  await fill(byId(page, 'line:0'), { Quantity: '60' });
  await button(dialog(page), 'Receive').click();
  await expect(byId(page, 'line:0')).toContainText('This is more than is still to come.');
  await fill(byId(page, 'line:0'), { Quantity: '20' });
  await button(dialog(page), 'Receive').click();
  await expect(status(page)).toHaveText('StatusPartly received');

  await row(page, 'Urea').click();
  await expect(inStore(page)).toContainText('20 kg');
  await expect(byId(page, 'figure:On order')).toContainText('30 kg');
  await button(page, 'Receive').click();
  await button(page, 'Receive delivery').click();
  await expect(field(dialog(page), 'Quantity')).toHaveValue('30');
  await button(dialog(page), 'Receive').click();
  await expect(status(page)).toHaveText('StatusReceived');
  await page.goto(`/stores/${item.id}`);
  await expect(inStore(page)).toContainText('50 kg');
  await row(page, '+20 kg').click();
  await expect(byId(page, 'detail:Supplier')).toContainText('Lake Agro');
});

test('Given two drafts, when one is cancelled and one deleted, then the list shows it, and another role only reads', async ({
  page,
  admin,
  newTablet,
}) => {
  const item = await admin.create('items', { name: 'Urea', unit: 'kg' });
  const supplier = await admin.create('suppliers', { name: 'Lake Agro' });
  for (const qty of [1, 2]) {
    await admin.create('purchase-orders', {
      supplier_id: supplier.id,
      lines: [{ item_id: item.id, qty, unit_price: 100 }],
    });
  }
  await signIn(page, await admin.invite('store'), '/stores');
  await tab(page, 'Suppliers').click();
  await row(page, 'Lake Agro').click();
  await fill(page, { Contact: 'Front desk' });
  await button(page, 'Save').click();
  await expect(row(page, 'Lake Agro')).toContainText('Front desk');

  await tab(page, 'Purchase orders').click();
  await row(page, 'KES 100.00').click();
  await inDialog(page, 'Cancel purchase order');
  await expect(status(page)).toHaveText('StatusCancelled');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(row(page, 'Lake Agro')).toHaveCount(1);
  await row(page, 'KES 200.00').click();
  await button(page, 'Edit').click();
  await inDialog(page, 'Delete');
  await expect(text(page, 'No purchase order has this status.')).toBeVisible();

  const other = await newTablet();
  await signIn(other, await admin.invite('grader'), `/stores/${item.id}`);
  await expect(inStore(other)).toContainText('0 kg');
  await expect(button(other, 'Issue')).toHaveCount(0);
});

test('Given no connection, when a delivery is received, then it is among the movements as pending, and once when synced', async ({
  page,
  context,
  admin,
}) => {
  const item = await admin.create('items', { name: 'Urea', unit: 'kg' });
  const supplier = await admin.create('suppliers', { name: 'Lake Agro' });
  const order = await admin.create('purchase-orders', {
    supplier_id: supplier.id,
    lines: [{ item_id: item.id, qty: 50, unit_price: 100 }],
  });
  await admin.act('purchase-orders', order.id, 'send');
  await signIn(page, await admin.invite('store'), `/stores/${item.id}`);
  await expect(text(page, 'No movements yet.')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Receive').click();
  await inDialog(page, 'Receive delivery', { Quantity: '20' }, 'Receive');
  await expect(status(page)).toContainText('Partly received');
  await button(page, 'Back').click();
  await expect(row(page, 'Received')).toContainText(/Pending.*\+20 kg/);

  await context.setOffline(false);
  await synced(page);
  await expect(row(page, 'Received')).toHaveCount(1);
  await expect(row(page, 'Received')).not.toContainText('Pending');
  await expect(inStore(page)).toContainText('20 kg');
});
