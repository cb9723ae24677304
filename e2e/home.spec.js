import { formatDay, plusDays } from '../valueobjects/index.js';
import { grade, plant } from './support/growing.js';
import {
  button,
  byId,
  expect,
  field,
  fill,
  newEmail,
  PASSWORD,
  pick,
  row,
  signIn,
  synced,
  test,
  text,
} from './support/index.js';

async function expectCards(page, cards) {
  for (const [label, value] of Object.entries(cards)) {
    await expect(byId(page, `figure:${label}`).getByText(value, { exact: true })).toBeVisible();
  }
}

test('Check 1: a new company with its farm shows zeros and no set-up prompt', async ({ page }) => {
  await page.goto('/register');
  await fill(page, {
    'Company name': 'New Roses',
    'First farm': 'Hill farm',
    Email: newEmail('admin'),
    Password: PASSWORD,
  });
  await button(page, 'Create company').click();
  await synced(page);
  await expectCards(page, {
    'Harvested today': '0',
    'Graded today': '0',
    'Rejects today': '0%',
    'Scouting alerts': '0',
    'Low-stock items': '0',
    'Orders due in 7 days': '0',
    'Month profit': 'KES 0.00',
  });
  await expect(text(page, 'Set up your first farm')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Given no farm, when the first steps are followed, then the prompt and at last the checklist go', async ({
  page,
  admin,
}) => {
  await admin.call('DELETE', `/farms/${admin.farm.id}`);
  await signIn(page, admin);
  await expect(text(page, 'Set up your first farm')).toBeVisible();
  await button(page, 'Add farm').click();
  await fill(page, { Name: 'Hill farm' });
  await button(page, 'Save').click();

  for (const [step, Name] of Object.entries({ 'Add a block': 'A1', 'Add a variety': 'Rhodos' })) {
    await expect(row(page, step)).toContainText('Next');
    await row(page, step).click();
    await fill(page, { Name });
    await button(page, 'Save').click();
    await expect(row(page, step)).toContainText('Done');
  }
  await expect(text(page, 'Set up your first farm')).toHaveCount(0);
  await row(page, 'Add a planting').click();
  await pick(page, 'Block', 'A1');
  await pick(page, 'Variety', 'Rhodos');
  await fill(page, { Plants: 1000, 'Stems per plant per week': 0.5 });
  await button(page, 'Save').click();
  await row(page, 'Record a harvest').click();
  await field(page, 'Stems, A1 · Rhodos').fill('100');
  await button(page, 'Save harvest').click();
  await expect(field(page, 'Stems, A1 · Rhodos')).toHaveValue('');
  await button(page, 'Home').click();
  await expect(row(page, 'Grade and close a session')).toContainText('Next');

  const [[farm], [variety]] = await Promise.all(['farms', 'varieties'].map(admin.list));
  const session = await grade({ ...admin, farm }, variety.id, { graded: 90 });
  await admin.act('grading-sessions', session.id, 'close');
  await expect(text(page, 'First steps')).toHaveCount(0, { timeout: 15_000 });
});

test('Given a farm that sold out and then rested, when home opens, then the checklist stays away', async ({
  page,
  admin,
}) => {
  const { variety_id } = await plant(admin, 'A', 'Athena');
  const date = plusDays(admin.today, -20);
  await admin.act('grading-sessions', (await grade(admin, variety_id, { date, graded: 90 })).id, 'close');
  const grade_id = admin.grades['50 cm'].id;
  await admin.create('graded-adjustments', { variety_id, grade_id, date, kind: 'discard', stems: -90, reason: 'Old' });
  await signIn(page, admin);
  await expectCards(page, { 'Graded today': '0' });
  await expect(text(page, 'First steps')).toHaveCount(0);
});

test('Given a working day, when home opens, then each card and alert has its figure and leads to its module', async ({
  page,
  admin,
  newTablet,
}) => {
  const { id, variety_id, block_id } = await plant(admin, 'A', 'Athena');
  const ago = (days) => plusDays(admin.today, -days);
  await admin.create('harvests', { planting_id: id, stems: 1200 });
  await admin.create('harvests', { planting_id: id, stems: 999, date: ago(1) });
  await grade(admin, variety_id, { graded: 900, rejects: { Botrytis: 100 } });
  const leftOpen = await grade(admin, variety_id, { date: ago(1), graded: 50 });
  await admin.act('grading-sessions', (await grade(admin, variety_id, { date: ago(6), graded: 500 })).id, 'close');
  const cell = { variety_id, grade_id: admin.grades['50 cm'].id };
  const customer_id = (await admin.create('customers', { name: 'Buyer', terms_days: 30 })).id;
  const order = (days) =>
    admin.create('orders', { customer_id, ship_date: ago(-days), lines: [{ ...cell, stems: 500, price: 20 }] });
  await admin.act('orders', (await order(7)).id, 'confirm');
  await order(8);
  await admin.create('graded-adjustments', { ...cell, kind: 'discard', stems: -200, reason: 'Wilted' });
  await admin.create('scout-observations', { block_id, pest: 'Thrips', severity: 3 });
  await admin.create('items', { name: 'Sleeves', unit: 'pcs', category: 'packing', reorder_point: 12 });
  await admin.create('expenses', { farm_id: admin.farm.id, category: 'Fuel', amount: 12500 });

  await signIn(page, admin);
  await expectCards(page, {
    'Harvested today': '1,200',
    'Graded today': '900',
    'Rejects today': '10%',
    'Scouting alerts': '1',
    'Low-stock items': '1',
    'Orders due in 7 days': '1',
    'Month profit': 'KES -12,500.00',
  });
  const leads = {
    '/harvest': byId(page, 'figure:Harvested today'),
    '/grading': byId(page, 'figure:Graded today'),
    '/rejects': byId(page, 'figure:Rejects today'),
    '/scouting': byId(page, 'figure:Scouting alerts'),
    '/stores': byId(page, 'figure:Low-stock items'),
    '/orders': byId(page, 'figure:Orders due in 7 days'),
    '/finance': byId(page, 'figure:Month profit'),
    '/stock': text(page, 'Stock is short by 200 stems.'),
    '/stock/discard-old': text(page, '300 stems in stock are over 4 days old.'),
    [`/grading/${leftOpen.id}`]: text(page, `The grading session of ${formatDay(ago(1))} is still open.`),
  };
  for (const [path, link] of Object.entries(leads)) {
    await link.click();
    await expect(page).toHaveURL(new RegExp(path));
    await button(page, 'Home').click();
  }

  const scout = await newTablet();
  await signIn(scout, await admin.invite('scout'));
  await expectCards(scout, { 'Scouting alerts': '1' });
  await expect(byId(scout, 'figure:Month profit')).toHaveCount(0);
});
