import { formatDay, plusDays } from '../valueobjects/index.js';
import { closeSession, enterLine } from './support/grading.js';
import { grade, plant } from './support/growing.js';
import {
  button,
  byId,
  dialog,
  expect,
  field,
  fill,
  PASSWORD,
  pick,
  row,
  signIn,
  synced,
  tab,
  test,
  text,
} from './support/index.js';
import { expectFigures, setUpSales } from './support/sales.js';

/** Slow enough for the first half to have changed the screen. */
const doubleTap = (control) => control.dblclick({ delay: 60 });

test('Given double taps, then none opens and shuts a dialog, adds twice or takes the next step', async ({
  page,
  context,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 }, { daysAgo: 1 });
  await signIn(page, admin, '/grading');
  await doubleTap(button(page, '1'));
  await doubleTap(button(page, '50 cm'));
  await expect(byId(page, 'tile:50 cm')).toHaveText('110');
  await expect(text(page, 'Type the number first.')).toHaveCount(0);
  await doubleTap(button(page, 'Close session'));
  await button(dialog(page), 'Close session').click();

  await button(page, 'Home').click();
  await doubleTap(button(page, 'Orders'));
  await doubleTap(button(page, 'Add order'));
  await pick(page, 'Customer', 'Aalsmeer Flowers');
  await expect(text(page, 'Some fields need correcting.')).toHaveCount(0);
  await doubleTap(button(page, 'Add line'));
  await expect(button(page, 'Remove line')).toHaveCount(2);
  await button(page, 'Remove line').last().click();
  await pick(page, 'Variety', 'Rhodos');
  await pick(page, 'Grade', '50 cm');
  await fill(page, { Stems: 100, 'Price (KES)': 10 });
  await context.setOffline(true);
  await doubleTap(button(page, 'Save'));
  await context.setOffline(false);
  await expect(byId(page, 'step:requested:done')).toBeVisible();
  await doubleTap(button(page, 'Back'));
  await expect(row(page, 'Aalsmeer Flowers')).toContainText('Requested');
  expect(await admin.list('orders')).toMatchObject([{ status: 'requested' }]);
});

test('Given a half-typed order, when the password is reset, then the typing is back after signing in', async ({
  page,
  admin,
}) => {
  await setUpSales(admin);
  const { email } = await admin.invite('sales');
  await signIn(page, { email, password: PASSWORD }, '/orders/new');
  await pick(page, 'Variety', 'Rhodos');
  await button(page, 'Add line').click();
  await fill(byId(page, 'line:1'), { Stems: 640 });
  const { code } = await admin.call('POST', '/invites', { email });
  await admin.call('POST', '/auth/accept', { email, code, password: 'another long password' });

  await expect(text(page, 'Sign in again to carry on.')).toBeVisible();
  await fill(page, { Email: email, Password: 'another long password' });
  await button(page, 'Sign in').click();
  await text(page, 'your typing is kept').click();
  await expect(byId(page, 'line:0')).toContainText('Rhodos');
  await expect(field(byId(page, 'line:1'), 'Stems')).toHaveValue('640');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(text(page, 'your typing is kept')).toHaveCount(0);
});

test("Given yesterday's half-typed sheet, when the app restarts, then it is back until it is saved or left", async ({
  page,
  admin,
}) => {
  await plant(admin, 'A', 'Rhodos');
  const box = field(page, 'Stems, A · Rhodos');
  const date = plusDays(admin.today, -1);
  page.on('dialog', (question) => question.accept());
  await signIn(page, await admin.invite('production'), '/harvest');
  await box.fill('120');
  await fill(page, { 'Harvest date': date });
  await page.reload();
  await expect(box).toHaveValue('120');
  await expect(text(page, `This sheet is for ${formatDay(date)}.`)).toBeVisible();
  await button(page, 'Save harvest').click();
  await expect.poll(() => admin.list('harvests')).toMatchObject([{ stems: 120, date }]);
  await page.reload();
  await expect(box).toHaveValue('');

  await box.fill('70');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await button(page, 'Harvest').click();
  await expect(box).toHaveValue('');
});

test('Given a count made offline, when another count got there first, then the two are not added up', async ({
  page,
  context,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  await signIn(page, await admin.invite('grader'), farm.stockPath());
  await button(page, 'Correct stock').click();
  await context.setOffline(true);
  await fill(dialog(page), { 'Stems counted': 470, Reason: 'Count' });
  await button(dialog(page), 'Correct stock').click();
  await expectFigures(page, { 'On hand': '470' });
  const first = { ...farm.cell(), kind: 'correction', stems: -20, counted: 480, reason: 'Count' };
  expect(await admin.create('graded-adjustments', first)).not.toHaveProperty('counted');
  await context.setOffline(false);

  await expectFigures(page, { 'On hand': '480' });
  await byId(page, 'sync-state').click();
  await expect(byId(page, 'refused')).toContainText('On hand: yours470On hand: stored now480');
  await button(page, 'Apply mine again').click();
  await synced(page);
  expect((await farm.stock()).on_hand).toBe(470);
});

test('Given stock that an offline tablet has not heard of, when it is discarded, then the discard can be saved', async ({
  page,
  context,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 100 }, { daysAgo: 1 });
  await signIn(page, await admin.invite('grader'), farm.stockPath());
  await button(page, 'Discard').click();
  await context.setOffline(true);
  await expect(byId(page, 'offline')).toBeVisible();
  await farm.grade({ '50 cm': 400 });
  await fill(dialog(page), { 'Stems to discard': 300, Reason: 'Dropped' });
  await button(dialog(page), 'Discard').click();
  await button(page, 'The number is right: save it').click();
  await context.setOffline(false);
  await synced(page);
  await expectFigures(page, { 'On hand': '200' });
});

test('Given more finished orders than a page, when an old one is searched for, then it is found', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  const customer_id = (await admin.create('customers', { name: 'Zanzibar Blooms' })).id;
  await farm.grade({ '50 cm': 500 });
  const old = await farm.order([[10]], [], { customer_id, updated_at: `${plusDays(admin.today, -30)}T06:00:00Z` });
  await admin.update('orders', old.id, { ship_date: plusDays(admin.today, -30), updated_at: old.updated_at });
  await admin.act('orders', old.id, 'cancel', { updated_at: old.updated_at });
  for (let count = 0; count < 55; count += 1) await farm.order([[10]], ['cancel']);
  await signIn(page, admin, '/orders?show=cancelled');
  await fill(page, { Search: 'zanz' });
  await expect(row(page, 'Zanzibar Blooms')).toBeVisible();
});

test('Given an archived variety with stock, then it can be sold; given a second editor, then the first is told', async ({
  page,
  admin,
}) => {
  const farm = await setUpSales(admin);
  await farm.grade({ '50 cm': 500 });
  await admin.update('varieties', farm.cell().variety_id, { archived: true });
  await signIn(page, await admin.invite('sales'), '/orders/new');
  await pick(page, 'Customer', 'Aalsmeer Flowers');
  await pick(page, 'Variety', 'Rhodos');
  await pick(page, 'Grade', '50 cm');
  await fill(page, { Stems: 100, 'Price (KES)': 10 });
  await button(page, 'Save').click();

  await button(page, 'Edit order').click();
  await fill(page, { Stems: 200 });
  await synced(page);
  const [{ id }] = await admin.list('orders');
  await admin.update('orders', id, { carrier: 'Air freight' });
  await expect(text(page, 'Someone else has just changed this.')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => admin.list('orders')).toMatchObject([{ carrier: 'Air freight', lines: [{ stems: 200 }] }]);
});

test('Given a shift of grading, when a farm is added and the role is changed, then nothing switches unseen', async ({
  page,
  admin,
}) => {
  await plant(admin, 'A', 'Rhodos');
  const grader = await admin.invite('grader');
  await signIn(page, grader, '/grading');
  await page.getByRole('radio', { name: 'Loose stems' }).click();
  await admin.create('farms', { name: 'Athi farm' });
  await expect(page.getByRole('radio', { name: 'Lake farm' })).toBeChecked();
  await tab(page, 'Grid').click();
  await tab(page, 'Lengths').click();
  await enterLine(page, 35, '50 cm');
  await expect.poll(() => admin.list('grading-sessions')).toMatchObject([{ farm_id: admin.farm.id, graded: 35 }]);

  const { id } = (await admin.list('users')).find(({ email }) => email === grader.email);
  await admin.update('users', id, { role: 'scout' });
  await expect(text(page, 'Your role has changed. It is now: Scout.')).toBeVisible();
  await expect(row(page, 'Rhodos')).toContainText('35');
  await expect(button(page, '50 cm')).toHaveCount(0);
});

test('Given a refused line, when its session is about to be closed, then the question says that it is left out', async ({
  page,
  context,
  admin,
}) => {
  await plant(admin, 'A', 'Rhodos');
  await signIn(page, await admin.invite('grader'), '/grading');
  await enterLine(page, 5, '50 cm');
  await expect.poll(() => admin.list('grade-counts')).toHaveLength(1);
  await context.setOffline(true);
  await enterLine(page, 3, '35 cm');
  await admin.call('DELETE', `/grades/${admin.grades['35 cm'].id}`);
  await context.setOffline(false);
  await expect(text(page, '1 grading entry was refused.')).toBeVisible();
  await button(page, 'Close session').click();
  await expect(dialog(page)).toContainText('1 refused entry is not in these figures.');
});

test('Given a slow link, when a screen is left just after Save, then nobody is told that it was not saved', async ({
  page,
  admin,
}) => {
  await plant(admin, 'A', 'Rhodos');
  await signIn(page, admin, '/harvest');
  await field(page, 'Stems, A · Rhodos').fill('120');
  await page.route('**/api/sync', () => {});
  await button(page, 'Save harvest').click();
  await button(page, 'Home').click();
  await expect(byId(page, 'figure:Harvested today')).toContainText('120');

  await button(page, 'Customers').click();
  await button(page, 'Add customer').click();
  await fill(page, { Name: 'Buyer' });
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(byId(page, 'toast')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Given a queue that a wrong role had refused, when the role is put back, then one tap sends it all', async ({
  page,
  context,
  admin,
}) => {
  await plant(admin, 'A', 'Rhodos');
  await admin.create('grading-sessions', { farm_id: admin.farm.id });
  await signIn(page, await admin.invite('grader'), '/grading');
  await expect(button(page, '50 cm')).toBeVisible();
  await context.setOffline(true);
  for (const bunches of [1, 2, 3]) await enterLine(page, bunches, '50 cm');
  const { id } = (await admin.list('users')).find(({ role }) => role === 'grader');
  await admin.update('users', id, { role: 'scout' });
  await context.setOffline(false);
  await text(page, '3 grading entries were refused.').click();
  await admin.update('users', id, { role: 'grader' });
  await button(page, 'Try again').click();
  await expect.poll(() => admin.list('grading-sessions')).toMatchObject([{ graded: 60 }]);
});

test("Given two graders, when one taps Undo just after the other's line, then it takes their own", async ({
  page,
  admin,
}) => {
  const { variety_id } = await plant(admin, 'A', 'Rhodos');
  await signIn(page, await admin.invite('grader'), '/grading');
  await enterLine(page, 5, '50 cm');
  await grade(admin, variety_id, { graded: 200 });
  await expect(byId(page, 'day:graded')).toHaveText('250');
  await button(page, 'Undo').click();
  await expect(byId(page, 'day:graded')).toHaveText('200');
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test('Given stems that an offline tablet has not heard of, when the truck must leave, then the order can go on', async ({
  page,
  context,
  admin,
}) => {
  const farm = await setUpSales(admin);
  const order = await farm.order([[300]]);
  await signIn(page, await admin.invite('sales'), `/orders/${order.id}`);
  await expect(button(page, 'Confirm and allocate')).toBeVisible();
  await context.setOffline(true);
  await expect(byId(page, 'offline')).toBeVisible();
  await farm.grade({ '50 cm': 500 });
  await button(page, 'Confirm and allocate').click();
  await button(page, 'The stems are there: let the server check').click();
  await expect(text(page, 'Do not promise these stems yet.')).toBeVisible();
  await button(page, 'Mark packed').click();
  await context.setOffline(false);
  await expect(byId(page, 'step:packed:done')).toBeVisible();
  expect(await farm.stock()).toMatchObject({ allocated: 300, available: 200 });
});

test("Given a session left open overnight, when it is closed, then the way on is to today's grading", async ({
  page,
  admin,
}) => {
  const { variety_id } = await plant(admin, 'A', 'Rhodos');
  await grade(admin, variety_id, { date: plusDays(admin.today, -1), graded: 200 });
  await signIn(page, await admin.invite('grader'));
  await text(page, 'is still open').click();
  await closeSession(page);
  await button(page, "Today's grading").click();
  await expect(page.getByRole('heading', { level: 1 })).toContainText(formatDay(admin.today));
});
