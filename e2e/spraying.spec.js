import { readFile } from 'node:fs/promises';
import { formatDay, plusDays } from '../valueobjects/index.js';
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

/** Block A1 and a product with `stock` litres in store. `schedule()` plans 2 ml/L in 1,000 L of it. */
async function sprayFarm(admin, stock, product = {}) {
  const block = await admin.create('blocks', { farm_id: admin.farm.id, name: 'A1' });
  const item = await admin.create('items', { name: 'Abamectin', unit: 'L', rei_hours: 12, phi_days: 3, ...product });
  const addStock = (qty) => admin.create('stock-moves', { item_id: item.id, kind: 'adjust', qty, reason: 'Count' });
  await addStock(stock);
  const plan = { type: 'spray', block_ids: [block.id], water_l: 1000, lines: [{ item_id: item.id, dose_per_l: 2 }] };
  return {
    block,
    addStock,
    schedule: (changes) => admin.create('applications', { ...plan, ...changes }),
    stock: async () => (await admin.get(`/items/${item.id}`)).stock,
  };
}

async function startRecording(page) {
  await button(page, 'Record application').click();
  await fill(dialog(page), { Operator: 'Team 1' });
}
const confirm = (page) => button(dialog(page), 'Confirm').click();
const expectDone = (page) => expect(byId(page, 'detail:Status')).toHaveText('StatusDone');

test('Check 5: Given 2 L, when 2 ml/L in 1,000 L is recorded twice, then stock falls to 0 and the second is blocked', async ({
  page,
  admin,
}) => {
  const farm = await sprayFarm(admin, 2);
  const [first, second] = [await farm.schedule(), await farm.schedule()];
  await signIn(page, await admin.invite('spray'), `/spraying/${first.id}`);
  await startRecording(page);
  await confirm(page);
  await expectDone(page);
  expect(await farm.stock()).toBe(0);

  await page.goto(`/spraying/${second.id}`);
  await startRecording(page);
  await confirm(page);
  await expect(dialog(page)).toContainText('Abamectin: 2 needed, 0 available, short by 2');
  expect(await farm.stock()).toBe(0);
  expect(await admin.get(`/applications/${second.id}`)).toMatchObject({ status: 'scheduled' });
});

test('Check 5: Given 1 L, when the first record is blocked, then the bed is closed until it is discarded or taken', async ({
  page,
  admin,
}) => {
  const farm = await sprayFarm(admin, 1);
  const { id } = await farm.schedule();
  async function expectBed(words) {
    await page.goto('/scouting');
    await expect(byId(page, 'bed:A1')).toContainText(words);
    await page.goto(`/spraying/${id}`);
  }
  async function recordInVain() {
    await startRecording(page);
    await confirm(page);
    await expect(dialog(page)).toContainText('Abamectin: 2 needed, 1 available, short by 1');
    await button(dialog(page), 'Cancel').click();
  }
  await signIn(page, await admin.invite('spray'), `/spraying/${id}`);

  await recordInVain();
  await expectBed(new RegExp(`No entry until.*No harvest through ${formatDay(plusDays(admin.today, 3))}`));
  await button(page, 'Nothing was applied').click();
  await button(dialog(page), 'Discard record').click();
  await expect(button(page, 'Nothing was applied')).toHaveCount(0);
  await expectBed('Spray due');

  await recordInVain();
  await recordInVain();
  await farm.addStock(1);
  await expect(row(page, 'Abamectin')).toContainText('2 L2 L');
  await button(page, 'Record application').click();
  await expect(field(page, 'Operator')).toHaveValue('Team 1');
  await confirm(page);
  await expectDone(page);
  await synced(page);
  expect(await farm.stock()).toBe(0);
});

const WEATHER_FAULTS = { hangs: () => {}, refuses: (route) => route.fulfill({ status: 500, body: 'Out of order' }) };
for (const [fault, answer] of Object.entries(WEATHER_FAULTS)) {
  test(`Check 12: Given a weather call that ${fault}, when a spray is recorded, then it saves with "weather unavailable"`, async ({
    page,
    admin,
  }) => {
    const { id } = await (await sprayFarm(admin, 5)).schedule();
    await admin.create('weather-readings', { farm_id: admin.farm.id, wind_ms: 1, rain: false });
    await page.route('**/api/weather?*', answer);
    await signIn(page, await admin.invite('spray'), `/spraying/${id}`);

    await startRecording(page);
    await expect(dialog(page)).toContainText('Weather unavailable');
    await confirm(page);
    await expectDone(page);
    await expect(text(page, 'Weather unavailable')).toBeVisible();
    expect(await admin.get(`/applications/${id}`)).toMatchObject({ status: 'done', weather: 'unavailable' });
  });
}

test('Given a windy reading and a season limit, when a spray is scheduled and recorded, then it warns and takes the real quantity', async ({
  page,
  admin,
}) => {
  const farm = await sprayFarm(admin, 10, { max_per_season: 4 });
  await admin.act('applications', (await farm.schedule()).id, 'record', { operator: 'Team 2' });
  await signIn(page, await admin.invite('spray'), '/spraying');
  await button(page, 'Weather reading').click();
  await fill(dialog(page), { 'Wind (m/s)': '4.5' });
  await button(dialog(page), 'Save').click();

  await button(page, 'Schedule application').click();
  await page.getByRole('combobox', { name: 'Blocks' }).click();
  await page.getByRole('checkbox', { name: 'A1' }).click();
  await button(page, 'Done').click();
  await pick(page, 'Product', 'Abamectin');
  await fill(page, { 'Water (L)': '800', 'Dose (ml or g per L)': '2,5' });
  await button(page, 'Save').click();
  await expect(text(page, 'The comma is unclear. Use a point for decimals, as in 2.5.')).toBeVisible();
  await fill(page, { 'Dose (ml or g per L)': '2.5' });
  await expect(text(page, 'Needs 2 L. In store: 8 L.')).toBeVisible();
  await button(page, 'Save').click();

  await startRecording(page);
  await expect(dialog(page)).toContainText(/Wind 4.5 m\/s · No rain.*Caution/);
  await expect(dialog(page)).not.toContainText('season limit');
  await fill(dialog(page), { 'Water (L)': '1,000' });
  await expect(row(dialog(page), 'Abamectin')).toContainText('2.5 L8 L');
  await expect(dialog(page)).toContainText('This takes Abamectin over its season limit of 4 L on A1.');
  await confirm(page);
  await expectDone(page);
  await expect(text(page, /^Wind 4.5 m\/s/)).toBeVisible();
  expect(await farm.stock()).toBe(5.5);
});

test('Given no connection, when a spray is recorded with typed weather, then its bed closes at once and it is sent later', async ({
  page,
  context,
  admin,
}) => {
  const { id } = await (await sprayFarm(admin, 5)).schedule();
  await signIn(page, await admin.invite('spray'));
  await button(page, 'Spraying').click();
  await context.setOffline(true);
  await row(page, 'Abamectin').click();
  await startRecording(page);
  await page.getByRole('checkbox', { name: 'Rain' }).click();
  await confirm(page);
  await expect(dialog(page)).toContainText('Give the wind as well as the rain.');
  await fill(dialog(page), { 'Wind (m/s)': '2' });
  await confirm(page);
  await expect(byId(page, 'detail:Status')).toContainText(/Done.*Pending/);

  await button(page, 'Home').click();
  await button(page, 'Scouting').click();
  await expect(byId(page, 'bed:A1')).toContainText(/No entry until.*No harvest through/);
  await context.setOffline(false);
  await synced(page);
  expect(await admin.get(`/applications/${id}`)).toMatchObject({ weather: { wind_ms: 2, rain: true } });
});

test('Given one overdue from an earlier month, when it is moved and then cancelled, then the calendar follows', async ({
  page,
  admin,
}) => {
  const farm = await sprayFarm(admin, 5);
  await farm.schedule({ type: 'fertigation', planned_on: plusDays(admin.today, -40) });
  await signIn(page, await admin.invite('spray'), '/spraying');
  await row(page, 'Overdue').click();
  await button(page, 'Edit').click();
  const later = plusDays(`${admin.today.slice(0, 7)}-15`, 31);
  await fill(page, { 'Planned on': later });
  await button(page, 'Save').click();
  await expect(byId(page, 'detail:Planned on')).toContainText(formatDay(later));

  await button(page, 'Back').click();
  await expect(text(page, 'No applications on this day.')).toBeVisible();
  await button(page, 'Next month').click();
  await page.getByRole('radio', { name: `${formatDay(later)}, Scheduled 1` }).click();
  await row(page, 'Fertigation').click();
  await button(page, 'Cancel application').click();
  await button(dialog(page), 'Cancel application').click();
  await expect(byId(page, 'detail:Status')).toHaveText('StatusCancelled');
  await expect(button(page, 'Record application')).toHaveCount(0);
  expect(await farm.stock()).toBe(5);
});

test('Given a harvest inside a pre-harvest interval, when Compliance is opened, then it lists use, interval and violation', async ({
  page,
  admin,
}) => {
  const farm = await sprayFarm(admin, 5, { active_ingredient: 'abamectin 18 g/L' });
  await admin.act('applications', (await farm.schedule()).id, 'record', { operator: 'Team 1' });
  const variety = await admin.create('varieties', { name: 'Rhodos' });
  const planting = await admin.create('plantings', {
    block_id: farm.block.id,
    variety_id: variety.id,
    plants: 100,
    planted_on: admin.today,
    stems_per_plant_week: 0.5,
  });
  await admin.create('harvests', { planting_id: planting.id, stems: 420 });
  await signIn(page, await admin.invite('spray'), '/compliance');

  await expect(row(page, 'Abamectin')).toContainText('A12L1abamectin 18 g/L123Lake farm');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/Abamectin.*A1"?,1,2,/);
  await tab(page, 'Violations (1)').click();
  await expect(row(page, 'Abamectin')).toContainText('420');
  await tab(page, 'Running intervals (1)').click();
  await row(page, /A1.*No entry until.*No harvest through/).click();
  await expect(text(page, 'Nobody has scouted this block yet.')).toBeVisible();
});

test('Given a reading from now, when a spray of yesterday is recorded, then it does not take that weather', async ({
  page,
  admin,
}) => {
  const { id } = await (await sprayFarm(admin, 5)).schedule();
  await admin.create('weather-readings', { farm_id: admin.farm.id, wind_ms: 1, rain: false });
  await signIn(page, await admin.invite('spray'), `/spraying/${id}`);
  await startRecording(page);
  await expect(dialog(page)).toContainText('Wind 1 m/s');

  const yesterday = plusDays(admin.today, -1);
  await fill(dialog(page), { 'Applied at': yesterday, Time: '06:30' });
  await expect(dialog(page)).toContainText('Weather unavailable');
  await confirm(page);
  await expect(byId(page, 'detail:No entry until')).toContainText(`${formatDay(yesterday)} 18:30`);
  await synced(page);
  expect(await admin.get(`/applications/${id}`)).toMatchObject({ date: yesterday, weather: 'unavailable' });
});

test('Given a record made offline, when the stock has gone by the time it is sent, then its bed stays closed', async ({
  page,
  context,
  admin,
}) => {
  const farm = await sprayFarm(admin, 2);
  const { id } = await farm.schedule();
  await signIn(page, await admin.invite('spray'), `/spraying/${id}`);
  await synced(page);
  await context.setOffline(true);
  await startRecording(page);
  await confirm(page);
  await expect(byId(page, 'detail:Status')).toContainText('Pending');

  await farm.addStock(-0.5);
  await context.setOffline(false);
  await expect(text(page, 'Abamectin: 2 needed, 1.5 available, short by 0.5')).toBeVisible();
  await page.goto('/scouting');
  await expect(byId(page, 'bed:A1')).toContainText(/No entry until.*No harvest through/);
});
