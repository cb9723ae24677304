import { closeSession, enterLine } from './support/grading.js';
import {
  button,
  byId,
  choice,
  dialog,
  expect,
  field,
  fill,
  newEmail,
  PASSWORD,
  pick,
  row,
  synced,
  tab,
  test,
  text,
} from './support/index.js';

async function expectShown(page, figures) {
  for (const [label, value] of Object.entries(figures))
    await expect(byId(page, `figure:${label}`).getByText(value, { exact: true })).toBeVisible();
}

async function openFromHome(page, module) {
  await button(page, 'Home').click();
  await button(page, module).click();
}

async function followFirstSteps(page) {
  await row(page, 'Add a block').click();
  await fill(page, { Name: 'A1', 'Area (m²)': 500 });
  await button(page, 'Save').click();

  await row(page, 'Add a variety').click();
  await fill(page, { Name: 'Rhodos' });
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await fill(page, { Name: 'Athena' });
  await button(page, 'Save').click();

  await row(page, 'Add a planting').click();
  for (const [name, Plants, save] of [
    ['Rhodos', '6,000', 'Save and add another'],
    ['Athena', '4,000', 'Save'],
  ]) {
    await expect(field(page, 'Plants')).toHaveValue('');
    await pick(page, 'Block', 'A1');
    await pick(page, 'Variety', name);
    await fill(page, { Plants, 'Stems per plant per week': 0.5 });
    await page.getByRole('radio', { name: 'Harvesting' }).click();
    await button(page, save).click();
  }

  await row(page, 'Record a harvest').click();
  await fill(page, { 'Stems, A1 · Rhodos': '1,200', 'Stems, A1 · Athena': 850 });
  await button(page, 'Save harvest').click();
  await expect(text(page, 'Recorded: 2,050 stems')).toBeVisible();
  await button(page, 'Home').click();
  await row(page, 'Grade and close a session').click();
}

async function gradeAndClose(page) {
  await choice(page, 'Rhodos').click();
  await enterLine(page, 70, '50 cm');
  await enterLine(page, 35, '60 cm');
  await choice(page, 'Athena').click();
  await enterLine(page, 75, '40 cm');
  await tab(page, 'Rejects').click();
  await enterLine(page, 80, 'Bent neck');
  await choice(page, 'Rhodos').click();
  await enterLine(page, 120, 'Botrytis');
  await expect(byId(page, 'day:left')).toHaveText('50');
  await closeSession(page);
  await expectShown(page, { Graded: '1,800', Rejected: '200', 'Grade-out': '90%', 'Reject %': '10%' });
}

async function takeOrder(page) {
  await openFromHome(page, 'Orders');
  await button(page, 'Add order').click();
  await button(page, 'Add customer').click();
  await fill(dialog(page), { Name: 'Nairobi Florists' });
  await button(dialog(page), 'Save').click();
  await button(page, 'Add line').click();
  const lines = [
    ['Rhodos', '50 cm', 600, '22.50'],
    ['Athena', '40 cm', 500, 15],
  ];
  for (const [index, [name, grade, Stems, price]] of lines.entries()) {
    const line = byId(page, `line:${index}`);
    await pick(page, 'Variety', name, line);
    await pick(page, 'Grade', grade, line);
    await fill(line, { Stems, 'Price (KES)': price });
  }
  await expect(byId(page, 'order-total')).toHaveText('1,100 stemsKES 21,000.00');
  await button(page, 'Save').click();
  await button(page, 'Confirm and allocate').click();
  await expect(byId(page, 'step:confirmed:done')).toBeVisible();
}

async function shipShortAndInvoice(page) {
  await button(page, 'Mark packed').click();
  await button(page, 'Ship order').click();
  await fill(dialog(page), { 'Airway bill': '706-12345675', 'Rhodos 50 cm': 560 });
  await button(dialog(page), 'Ship').click();
  await expect(byId(page, 'step:shipped:done')).toBeVisible();
  await expect(byId(page, 'totals')).toContainText('1,060');
  await button(page, 'Create invoice').click();
  await expect(page).toHaveURL(/invoices\/new/);
  await button(page, 'Create invoice').click();
  await expect(page).not.toHaveURL(/invoices\/new/);
}

test('Given a new company, when a day goes from bed to invoice on the screens alone, then every figure agrees', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  await button(page, 'New company').click();
  await fill(page, {
    'Company name': 'Rift Roses',
    'First farm': 'Hill',
    Email: newEmail('admin'),
    Password: PASSWORD,
  });
  await button(page, 'Create company').click();
  await followFirstSteps(page);
  await gradeAndClose(page);
  await takeOrder(page);

  await openFromHome(page, 'Stock');
  await expectShown(page, { 'On hand': '1,800', Allocated: '1,100', Available: '700', Short: '0' });
  await button(page, 'Home').click();
  await expectShown(page, { 'Orders due in 7 days': '1' });
  await byId(page, 'figure:Orders due in 7 days').click();
  await row(page, 'Nairobi Florists').click();
  await shipShortAndInvoice(page);
  await synced(page);

  await button(page, 'Home').click();
  await expect(text(page, 'First steps')).toHaveCount(0);
  await expectShown(page, {
    'Harvested today': '2,050',
    'Graded today': '1,800',
    'Rejects today': '10%',
    'Orders due in 7 days': '0',
    'Month profit': 'KES 20,100.00',
  });
  await button(page, 'Stock').click();
  await expectShown(page, { 'On hand': '740', Allocated: '0', Available: '740', Short: '0' });
  await row(page, 'Rhodos 50 cm').click();
  await expectShown(page, { 'On hand': '140' });
  await expect(row(page, '−560')).toContainText('Nairobi Florists');

  await openFromHome(page, 'Plantings');
  await row(page, 'Rhodos').click();
  await expectShown(page, { Forecast: '3,000', Harvested: '1,200', 'Stems per m²': '4' });

  await openFromHome(page, 'Reports');
  const reports = {
    'Forecast and harvested': { Forecast: '5,000', Harvested: '2,050' },
    'Harvested, graded and rejected': { Graded: '1,800', Rejected: '200', Ungraded: '50', 'Grade-out': '90%' },
    'Rejected stems, by week': { Rejected: '200' },
    'Invoices, payments': { Invoices: '1', Stems: '1,060', Revenue: 'KES 20,100.00' },
    'Profit and loss': { Revenue: 'KES 20,100.00', Expenses: 'KES 0.00', Profit: 'KES 20,100.00' },
  };
  for (const [report, figures] of Object.entries(reports)) {
    await row(page, report).click();
    await expectShown(page, figures);
    await button(page, 'Back').click();
  }
});
