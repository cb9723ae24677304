import { monthStart } from '../valueobjects/index.js';
import { button, byId, dialog, expect, field, fill, row, signIn, synced, tab, test, text } from './support/index.js';

test('Check 9: 20 days at 500 less 1,000 is 9,000 net, and paying adds that Payroll expense', async ({
  page,
  admin,
}) => {
  await signIn(page, await admin.invite('finance'), '/payroll');
  await button(page, 'Add employee').click();
  await fill(page, { Name: 'Rosé <b>Test</b>', Rate: '500' });
  await page.getByRole('radio', { name: 'Daily' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'KES 500.00 a day')).toBeVisible();

  await tab(page, 'Pay runs').click();
  await button(page, 'Add pay run').click();
  await fill(page, { 'Working days': 20, Deductions: '11,000' });
  await button(page, 'Fill empty days with the working days').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Deductions cannot be more than the gross pay.')).toBeVisible();
  await fill(page, { Deductions: '500' });
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await fill(page, { Deductions: '1,000/=' });
  await button(page, 'Save').click();
  await expect(byId(page, 'detail:Net pay')).toContainText('KES 9,000.00');

  await button(page, 'Approve').click();
  await button(dialog(page), 'Approve').click();
  await button(page, 'Mark as paid').click();
  await button(dialog(page), 'Mark as paid').click();
  await expect(byId(page, 'detail:Status')).toHaveText('StatusPaid');
  await button(page, 'Payslip for Rosé <b>Test</b>').click();
  await expect(page.frameLocator('#printout').locator('body')).toContainText(/Rosé <b>Test<\/b>.*Net payKES 9,000.00/s);

  await page.goto('/finance');
  await expect(row(page, 'Payroll')).toContainText('KES 9,000.00');
  await row(page, 'Payroll').click();
  await expect(byId(page, 'detail:Status')).toHaveText('StatusPaid');
  const expenses = await admin.list('expenses');
  expect(expenses).toMatchObject([{ category: 'Payroll', amount: 9000 }]);
  await page.goto(`/finance/expenses/${expenses[0].id}`);
  await expect(text(page, 'This expense comes from a paid pay run')).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
});

async function draftRun(admin, workers) {
  const lines = [];
  for (let number = 1; number <= workers; number += 1) {
    const { id } = await admin.create('employees', { name: `Worker ${number}`, rate_type: 'daily', rate: 500 });
    lines.push({ employee_id: id, days: 1 });
  }
  return admin.create('pay-runs', {
    farm_id: admin.farm.id,
    period_start: admin.today,
    period_end: admin.today,
    lines,
  });
}

test('Given a run of three workers, when it is paid offline, then Expenses has one Payroll row before and after the sync', async ({
  page,
  context,
  admin,
}) => {
  const run = await draftRun(admin, 3);
  await admin.act('pay-runs', run.id, 'approve');
  await signIn(page, await admin.invite('finance'), `/payroll/runs/${run.id}`);
  await button(page, 'Mark as paid').click();
  await context.setOffline(true);
  await button(dialog(page), 'Mark as paid').click();
  await expect(byId(page, 'detail:Status')).toContainText('Paid');
  await button(page, 'Home').click();
  await button(page, 'Finance').click();
  await expect(row(page, 'Payroll')).toContainText(/Pending.*3 employees.*KES 1,500.00/);
  await expect(text(page, 'Older ones need a connection.')).toBeVisible();

  await context.setOffline(false);
  await synced(page);
  await expect(row(page, 'Payroll')).toHaveCount(1);
  await expect(row(page, 'Payroll')).toContainText(/^Payroll\d.*3 employees.*KES 1,500.00/);
});

test('Given a long pay run, when a line far down is refused, then that line comes into sight', async ({
  page,
  admin,
}) => {
  const run = await draftRun(admin, 10);
  await signIn(page, await admin.invite('finance'), `/payroll/runs/${run.id}/edit`);
  await fill(byId(page, 'line:9'), { Deductions: 501 });
  await fill(byId(page, 'line:0'), { Deductions: 1 });
  await button(page, 'Save').click();

  await expect(text(page, 'Deductions cannot be more than the gross pay.')).toBeInViewport();
});

test('Given a budget seen online, when an expense waits offline, then the budget says what its figure leaves out', async ({
  page,
  context,
  admin,
}) => {
  await admin.create('budgets', { category: 'Fuel', month: monthStart(admin.today), amount: 1000 });
  await admin.create('expenses', { farm_id: admin.farm.id, category: 'Fuel', amount: 400 });
  await signIn(page, await admin.invite('finance'), '/finance');
  await tab(page, 'Budgets').click();
  await expect(row(page, 'Fuel')).toContainText('Spent KES 400.00');

  await context.setOffline(true);
  await tab(page, 'Expenses').click();
  await button(page, 'Add expense').click();
  await fill(page, { Category: 'Fuel', Amount: 700 });
  await button(page, 'Save').click();
  await tab(page, 'Budgets').click();
  await expect(text(page, /These figures are from .* still wait on this tablet are not counted/)).toBeVisible();

  await context.setOffline(false);
  await expect(row(page, 'Fuel')).toContainText(/Over budget.*Spent KES 1,100.00/, { timeout: 30_000 });
});

test('Given a draft run, when a second is made for the same worker, then it is refused until the first is deleted', async ({
  page,
  admin,
}) => {
  const { id: employee_id } = await admin.create('employees', { name: 'Test worker', rate_type: 'daily', rate: 500 });
  const period = { period_start: admin.today, period_end: admin.today };
  const run = await admin.create('pay-runs', { farm_id: admin.farm.id, ...period, lines: [{ employee_id, days: 1 }] });
  await signIn(page, await admin.invite('finance'), '/payroll/runs/new');
  await fill(page, { 'Days worked': 5 });
  await button(page, 'Save').click();
  await expect(text(page, 'An employee is already in a pay run')).toBeVisible();
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard changes').click();

  await row(page, '1 employee').click();
  await expect(page).toHaveURL(`/payroll/runs/${run.id}`);
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'No pay runs yet.')).toBeVisible();
});

test('Given a budget, when expenses pass it, then it shows as over and the profit falls', async ({ page, admin }) => {
  await signIn(page, await admin.invite('finance'), '/finance');
  await tab(page, 'Budgets').click();
  await button(page, 'Add budget').click();
  await fill(page, { Category: 'Fuel', Amount: '10,000' });
  await button(page, 'Save').click();
  await tab(page, 'Expenses').click();
  await button(page, 'Add expense').click();
  await page.getByRole('radio', { name: 'Fuel' }).click();
  await fill(page, { Amount: '12 500' });
  await button(page, 'Save').click();
  await expect(row(page, 'Fuel')).toContainText('KES 12,500.00');
  await synced(page);

  await tab(page, 'Budgets').click();
  await expect(row(page, 'Fuel')).toContainText(/Over budget.*Spent KES 12,500.00.*KES 10,000.00/);
  await tab(page, 'Profit and loss').click();
  await expect(byId(page, 'figure:Profit')).toContainText('KES -12,500.00');
});

test('Given a sent purchase order, when part of it is paid, then the rest is its balance', async ({ page, admin }) => {
  const supplier = await admin.create('suppliers', { name: 'Test Agrovet' });
  const item = await admin.create('items', { name: 'Sleeves', unit: 'box' });
  const order = await admin.create('purchase-orders', {
    supplier_id: supplier.id,
    lines: [{ item_id: item.id, qty: 10, unit_price: 300 }],
  });
  await admin.act('purchase-orders', order.id, 'send');
  await signIn(page, await admin.invite('finance'), '/finance');
  await tab(page, 'Supplier payments').click();
  await row(page, 'Test Agrovet').click();
  await expect(byId(page, 'detail:Balance')).toContainText('KES 3,000.00');
  await button(page, 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('3,000');
  await fill(page, { Category: 'Packing', Amount: '1,000' });
  await button(page, 'Save').click();

  await expect(byId(page, 'detail:Balance')).toContainText('KES 2,000.00');
  expect(await admin.list('expenses')).toMatchObject([{ po_id: order.id, supplier_id: supplier.id, amount: 1000 }]);

  await button(page, 'Record payment').click();
  await fill(page, { Category: 'Packing', Amount: '2,500' });
  await expect(text(page, 'This is KES 500.00 more than is left to pay')).toBeVisible();
  await button(page, 'Save').click();
  await expect(byId(page, 'detail:Overpaid by')).toContainText('KES 500.00');
});

test('Given more employees than fit a page, when a pay run lacks days on the next page, then Save turns to them', async ({
  page,
  admin,
}) => {
  for (let number = 1; number <= 12; number += 1)
    await admin.create('employees', { name: `Worker ${number}`, rate_type: 'daily', rate: 500 });
  await signIn(page, await admin.invite('finance'), '/payroll/runs/new');
  await fill(page, { 'Working days': 20 });
  await button(page, 'Fill empty days with the working days').click();
  await button(page, 'Next page').click();
  await fill(byId(page, 'line:10'), { 'Days worked': '' });
  await button(page, 'Previous page').click();
  await fill(byId(page, 'line:0'), { 'Days worked': 10 });
  await button(page, 'Save').click();
  await expect(byId(page, 'line:10').getByRole('alert')).toBeVisible();

  await fill(byId(page, 'line:10'), { 'Days worked': 2 });
  await button(page, 'Save').click();
  await expect(byId(page, 'detail:Net pay')).toContainText('KES 106,000.00');
});
