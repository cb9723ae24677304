import { formatDay, plusDays } from '../valueobjects/index.js';
import { plant } from './support/growing.js';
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

const box = (page, planting) => field(page, `Stems, ${planting}`);
const line = (page, variety) => byId(page, 'sheet-line').filter({ hasText: variety });
const stored = async (admin) => (await admin.list('harvests')).map(({ stems }) => stems).sort((a, b) => a - b);
const save = (page) => button(page, 'Save harvest').click();

async function scheduleSpray(admin, { block_id }, stock) {
  const item = await admin.create('items', {
    name: 'Miticide',
    unit: 'L',
    category: 'chemical',
    reorder_point: 0,
    phi_days: 3,
  });
  await admin.create('stock-moves', { item_id: item.id, kind: 'adjust', qty: stock, reason: 'Opening stock' });
  const lines = [{ item_id: item.id, dose_per_l: 1 }];
  return admin.create('applications', { type: 'spray', block_ids: [block_id], water_l: 1000, lines });
}

test('Given three plantings, when the column is typed down and Save is tapped twice, then each count is stored once', async ({
  page,
  admin,
}) => {
  await plant(admin, 'A1', 'Young', { stage: 'vegetative' });
  await plant(admin, 'B10', 'Athena');
  await plant(admin, 'B2', 'Rhodos', { stage: 'budding' });
  await plant(admin, 'B3', 'Gone', { stage: 'uprooted' });
  await signIn(page, await admin.invite('production'));
  await button(page, 'Harvest').click();
  await expect(byId(page, 'sheet-line')).toHaveText([/B2.*Rhodos/, /B10.*Athena/, /A1.*Young.*Vegetative/]);

  await box(page, 'B2 · Rhodos').click();
  await page.keyboard.type('1,200\n 80 \n0\n');
  await expect(line(page, 'Rhodos')).toContainText('more than the forecast for a whole week');
  await expect(byId(page, 'to-save')).toHaveText('1,280 stems2 lines to save');
  await button(page, 'Save harvest').dblclick();

  await expect(line(page, 'Rhodos')).toContainText('1,200 recorded');
  await expect(box(page, 'B2 · Rhodos')).toHaveValue('');
  await synced(page);
  expect(await stored(admin)).toEqual([80, 1200]);
  await box(page, 'B10 · Athena').fill('80');
  await expect(line(page, 'Athena')).toContainText('The same count is already recorded');
});

test('Given a mistyped and a refused line, when the sheet is saved, then they keep their input and the rest is stored', async ({
  page,
  admin,
}) => {
  await plant(admin, 'A', 'Athena');
  await plant(admin, 'B', 'Rhodos');
  await plant(admin, 'C', 'Fresh', { planted_on: admin.today });
  const uprooted = await plant(admin, 'D', 'Ageing');
  await signIn(page, admin, '/harvest');
  await fill(page, { 'Harvest date': plusDays(admin.today, -1) });
  await fill(page, {
    'Stems, A · Athena': '2,5',
    'Stems, B · Rhodos': 300,
    'Stems, C · Fresh': 40,
    'Stems, D · Ageing': 70,
  });
  // It is uprooted while the sheet is on its way. That is the only request here that is large enough to be compressed.
  let uprooting;
  await page.route('**/api/sync', async (route) => {
    if (route.request().headers()['content-encoding']) {
      await (uprooting ??= admin.act('plantings', uprooted.id, 'stage', {
        stage: 'uprooted',
        date: plusDays(admin.today, -2),
      }));
    }
    await route.continue();
  });
  await save(page);

  await expect(line(page, 'Ageing')).toContainText('This planting is uprooted');
  await expect(line(page, 'Athena')).toContainText('A comma can only mark thousands');
  await expect(line(page, 'Fresh')).toContainText('This cannot be before the planting date.');
  await expect(box(page, 'A · Athena')).toHaveValue('2,5');
  await expect(box(page, 'D · Ageing')).toHaveValue('70');
  await synced(page);
  expect(await stored(admin)).toEqual([300]);
});

test('Given a typed count, when the sheet is searched or left, then the count is not lost without a question', async ({
  page,
  admin,
}) => {
  await plant(admin, 'A', 'Athena');
  await plant(admin, 'B', 'Rosé');
  await signIn(page, admin);
  await button(page, 'Harvest').click();
  await box(page, 'A · Athena').fill('50');
  await field(page, 'Search').fill('rose');
  await expect(byId(page, 'sheet-line')).toHaveCount(1);
  await field(page, 'Search').press('Enter');
  await page.keyboard.type('60');
  await button(page, 'Home').click();
  await button(page, 'Keep editing').click();
  await save(page);
  await expect.poll(() => stored(admin)).toEqual([50, 60]);
});

test('Given harvests of last week, when that day is chosen, then they can be corrected, moved and deleted', async ({
  page,
  admin,
}) => {
  const date = plusDays(admin.today, -7);
  const athena = await plant(admin, 'A', 'Athena');
  const gone = await plant(admin, 'C', 'Gone');
  await plant(admin, 'B', 'Rhodos');
  await admin.create('harvests', { planting_id: athena.id, date, stems: 420 });
  await admin.create('harvests', { planting_id: gone.id, date, stems: 10 });
  await admin.act('plantings', gone.id, 'stage', { stage: 'uprooted', date });
  await signIn(page, admin, '/harvest');
  await fill(page, { 'Harvest date': date });
  await expect(text(page, 'Recorded: 430 stems')).toBeVisible();

  await row(page, 'Athena').click();
  await fill(dialog(page), { Stems: 240 });
  await pick(page, 'Planting', 'B · Rhodos');
  await button(dialog(page), 'Save').click();
  await expect(line(page, 'Rhodos')).toContainText('240 recorded');
  await row(page, 'Gone').click();
  await button(dialog(page), 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'Recorded: 240 stems')).toBeVisible();
  await expect.poll(() => stored(admin)).toEqual([240]);
});

test('Check 6: a harvest on a block sprayed today with a 3-day PHI shows the warning, offline too', async ({
  page,
  context,
  admin,
}) => {
  const planting = await plant(admin, 'A', 'Athena');
  await plant(admin, 'B', 'Rhodos');
  const spray = await scheduleSpray(admin, planting, 5);
  await admin.act('applications', spray.id, 'record', { operator: 'Operator' });
  await signIn(page, await admin.invite('production'), '/harvest');
  await synced(page);
  await context.setOffline(true);

  await expect(line(page, 'Athena')).toContainText(`No harvest through ${formatDay(plusDays(admin.today, 3))}`);
  await expect(line(page, 'Rhodos')).not.toContainText('No harvest');
  await box(page, 'A · Athena').fill('100');
  await expect(text(page, 'Inside a pre-harvest interval: A.')).toBeVisible();
  await save(page);
  await expect(text(page, 'Saved 100 stems. Cut inside a pre-harvest interval: A.')).toBeVisible();
  await expect(line(page, 'Athena')).toContainText('Pending');
  await button(page, 'Home').click();
  await expect(byId(page, 'figure:Harvested today')).toHaveText(/100.*Pending/);

  await context.setOffline(false);
  await synced(page);
  await page.goto('/reports/violations');
  await expect(row(page, 'Miticide')).toContainText('Cut inside pre-harvest interval');
});

test('Given a phone, when a count is saved, then it is under Recorded; and a scout only reads it', async ({
  page,
  admin,
  newTablet,
}) => {
  await plant(admin, 'A', 'Athena');
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, admin, '/harvest');
  await box(page, 'A · Athena').fill('75');
  await save(page);
  await tab(page, 'Recorded (1)').click();
  await expect(row(page, 'Athena')).toContainText('75');

  const scout = await newTablet();
  await signIn(scout, await admin.invite('scout'), '/harvest');
  await expect(row(scout, 'Athena')).toContainText('75');
  await expect(button(scout, 'Save harvest')).toHaveCount(0);
});

test('Given thirty lines, when they are typed without a pause, then no digit is lost', async ({ page, admin }) => {
  const counts = Array.from({ length: 30 }, (_, index) => 101 + index);
  for (const stems of counts) await plant(admin, `B${stems}`, 'Athena');
  await signIn(page, admin, '/harvest');
  await box(page, 'B101 · Athena').click();
  await page.keyboard.type(counts.join('\n'));
  await save(page);
  await expect.poll(() => stored(admin)).toEqual(counts);
});

test('Given a spray record that was refused for stock, when the sheet is opened, then it warns all the same', async ({
  page,
  admin,
}) => {
  const spray = await scheduleSpray(admin, await plant(admin, 'A', 'Athena'), 0.5);
  await signIn(page, admin, `/spraying/${spray.id}`);
  await button(page, 'Record application').click();
  await fill(dialog(page), { Operator: 'Team 1' });
  await button(dialog(page), 'Confirm').click();
  await expect(dialog(page)).toContainText('short by 0.5');
  await button(dialog(page), 'Cancel').click();
  await page.goto('/');
  await expect(text(page, '1 entry was refused and needs attention.')).toBeVisible();

  await button(page, 'Harvest').click();
  await box(page, 'A · Athena').fill('100');
  await expect(text(page, 'Inside a pre-harvest interval: A.')).toBeVisible();
});
