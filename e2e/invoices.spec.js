import { plusDays } from '../valueobjects/index.js';
import { button, byId, chip, dialog, expect, field, fill, row, signIn, synced, test, text } from './support/index.js';
import { expectFigures, setUpSales, TO_SHIPPED } from './support/sales.js';

const heading = (page) => byId(page, 'invoice-heading');

test('Check 8: an invoice of 1,000 on 30-day terms is overdue when unpaid after 31 days', async ({ page, admin }) => {
  const farm = await setUpSales(admin, { customer: { name: 'Nairobi Blooms', terms_days: 30 } });
  await farm.grade({ '50 cm': 500 });
  await farm.order([[100]], TO_SHIPPED);
  const other = await farm.order([[50]], TO_SHIPPED);
  await admin.create('invoices', { order_id: other.id, issued_on: plusDays(admin.today, -30) });
  await signIn(page, await admin.invite('finance'), '/invoices');

  await button(page, 'Add invoice').click();
  await expect(row(page, 'Nairobi Blooms')).toHaveText([/100 stems/]);
  await row(page, '100 stems').click();
  await fill(page, { 'Issued on': plusDays(admin.today, -31) });
  await expect(text(page, 'Exchange rate')).toHaveCount(0);
  await button(page, 'Create invoice').click();
  await expect(heading(page)).toContainText('Overdue');
  await button(page, 'Back').click();
  await expect(text(page, 'No shipped order is waiting')).toBeVisible();
  await chip(page, 'To be paid (2)').click();
  await expect(row(page, 'Nairobi Blooms')).toHaveText([/Overdue.*KES 1,000\.00/, /Unpaid.*KES 500\.00/]);
});

test('Given an invoice, when payments are added, corrected and deleted, then it can be voided', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  const order = await farm.order([[100]], TO_SHIPPED);
  await admin.create('invoices', { order_id: order.id });
  await signIn(page, await admin.invite('sales'), `/orders/${order.id}`);
  await button(page, 'Open invoice').click();

  await button(page, 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('1,000');
  await fill(page, { Amount: '1,000.01', Reference: 'MPESA QX1' });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('This is more than is left to pay.');
  await fill(page, { Amount: '400/=' });
  await button(page, 'Save').click();
  await expectFigures(page, { Paid: 'KES 400.00', 'Balance due': 'KES 600.00' });
  await expect(button(page, 'Void invoice')).toHaveCount(0);

  await row(page, 'MPESA QX1').click();
  await fill(page, { Amount: 1000 });
  await button(page, 'Save').click();
  await expectFigures(page, { 'Balance due': 'KES 0.00' });
  await row(page, 'MPESA QX1').click();
  await button(page, 'Delete payment').click();
  await button(page, 'Delete').click();
  await button(page, 'Void invoice').click();
  await button(dialog(page), 'Void invoice').click();
  await expect(heading(page)).toContainText('Void');
  await button(page, 'Open order').click();
  await expect(button(page, 'Create invoice')).toBeVisible();
  await synced(page);
  await page.goto('/invoices?show=void');
  await expect(row(page, 'INV-000001')).toContainText('Void');
});

test('Given an order in euros invoiced offline, then it needs a rate, and its PDF waits for the number', async ({
  page,
  admin,
  context,
}) => {
  const customer = { name: 'Rosé, "Mũthoni"', country: 'Netherlands', currency: 'EUR', terms_days: 14 };
  const farm = await setUpSales(admin, { variety: '<b>Dawn</b>', customer });
  await farm.grade({ '50 cm': 2000, '60 cm': 10 });
  const order = await farm.order(
    [
      [1001, '50 cm', 0.125],
      [1, '60 cm', 0.305],
    ],
    TO_SHIPPED,
    { awb: '706-12345675' },
  );
  await signIn(page, await admin.invite('sales'), `/invoices/new?order_id=${order.id}`);
  await synced(page);
  await context.setOffline(true);

  await expect(field(page, 'Exchange rate (KES per EUR)')).toHaveValue('');
  await button(page, 'Create invoice').click();
  await expect(text(page, 'Enter the exchange rate')).toBeVisible();
  await fill(page, { 'Exchange rate (KES per EUR)': '140.5' });
  await expect(byId(page, 'detail:Counts as revenue')).toContainText('KES 17,624.32');
  await button(page, 'Create invoice').click();
  await expect(heading(page)).toContainText('Pending');
  await expect(text(page, 'INV-')).toHaveCount(0);
  await expect(button(page, 'Share PDF')).toBeDisabled();
  await button(page, 'Record payment').click();
  await fill(page, { Amount: 25 });
  await button(page, 'Save').click();

  await context.setOffline(false);
  await expect(text(page, 'INV-000001')).toBeVisible();
  await button(page, 'Share PDF').click();
  const printout = page.frameLocator('#printout').locator('body');
  for (const words of [
    'Commercial invoice',
    'Test Roses',
    'INV-000001',
    customer.name,
    '<b>Dawn</b> 50 cm',
    '706-12345675',
  ])
    await expect(printout).toContainText(words);
  await expect(printout).toContainText('TotalEUR 125.44PaidEUR 25.00Balance dueEUR 100.44');
  await expect(printout.locator('b')).toHaveCount(0);
});

test('Given an order shipped two months ago, then it is still offered for invoicing', async ({ page, admin }) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  const day = plusDays(admin.today, -60);
  const updated_at = `${day}T09:00:00Z`;
  const order = await farm.order([[70]], [], { ship_date: day, updated_at });
  for (const action of [...TO_SHIPPED, 'deliver']) await admin.act('orders', order.id, action, { updated_at });
  await signIn(page, await admin.invite('finance'), '/invoices/new');
  await row(page, '70 stems').click();
  await button(page, 'Create invoice').click();
  await expect(text(page, 'INV-000001')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No shipped order is waiting')).toBeVisible();
});
