import { formatDay, plusDays } from '../valueobjects/index.js';
import { plant } from './support/growing.js';
import { button, byId, choice, dialog, expect, fill, pick, row, signIn, synced, test, text } from './support/index.js';

test('Check 2: 1,000 plants at 0.5 stems a week in budding forecast 500 stems a week, offline too', async ({
  page,
  context,
  admin,
}) => {
  await admin.create('blocks', { farm_id: admin.farm.id, name: 'A1' });
  await admin.create('varieties', { name: 'Rhodos' });
  await signIn(page, await admin.invite('production'));
  await context.setOffline(true);
  await button(page, 'Plantings').click();
  await button(page, 'Add planting').click();
  await pick(page, 'Block', 'A1');
  await pick(page, 'Variety', 'Rhodos');
  await fill(page, { Plants: '1,000', 'Stems per plant per week': '0.5', 'Planted on': plusDays(admin.today, -30) });
  await choice(page, 'Budding').click();
  await button(page, 'Save').click();

  await expect(row(page, 'Rhodos')).toHaveText(/Pending.*500 stems\/week/);
  await row(page, 'Rhodos').click();
  await expect(byId(page, 'figure:Forecast')).toHaveText('Forecast500stems/week');
  await expect(byId(page, 'figure:Harvested')).toContainText('–');
  await expect(byId(page, 'chart')).toBeVisible();

  await context.setOffline(false);
  await synced(page);
  await expect(byId(page, 'figure:Harvested')).toHaveText(/^Harvested0/);
  const { totals } = await admin.get(`/reports/production?from=${admin.today}&to=${admin.today}`);
  expect(totals.forecast).toBe(500);
});

test('Given a planting, when a manager changes its stage, then it only moves forward, and the admin can correct it', async ({
  page,
  admin,
  newTablet,
}) => {
  const { id } = await plant(admin, 'A', 'Athena', { stage: 'budding' });
  await signIn(page, await admin.invite('production'), `/plantings/${id}`);
  await button(page, 'Change stage').click();
  await expect(dialog(page).getByRole('radio')).toHaveText(['Harvesting', 'Uprooted']);
  await choice(dialog(page), 'Uprooted').click();
  await button(dialog(page), 'Uproot').click();
  await expect(byId(page, 'stage:uprooted')).toContainText(formatDay(admin.today));
  await expect(button(page, 'Change stage')).toHaveCount(0);
  await expect(button(page, 'Add harvest')).toHaveCount(0);

  const office = await newTablet();
  await signIn(office, admin, `/plantings/${id}`);
  await button(office, 'Change stage').click();
  await choice(dialog(office), 'Harvesting').click();
  await button(dialog(office), 'Save').click();
  await expect(byId(office, 'figure:Forecast')).toContainText('500');
  await expect.poll(async () => (await admin.get(`/plantings/${id}`)).stage).toBe('harvesting');
});

test('Given sixty days of harvests, when one is added, corrected and deleted, then the figures follow', async ({
  page,
  admin,
}) => {
  const { id } = await plant(admin, 'A', 'Athena');
  for (let ago = 1; ago <= 60; ago += 1) {
    await admin.create('harvests', { planting_id: id, date: plusDays(admin.today, -ago), stems: 50 });
  }
  await signIn(page, await admin.invite('production'), `/plantings/${id}`);
  const today = row(page, formatDay(admin.today));
  await expect(byId(page, 'figure:Harvested')).toContainText('3,000');

  await button(page, 'Add harvest').click();
  await fill(dialog(page), { Stems: 420 });
  await button(dialog(page), 'Save').click();
  await today.click();
  await fill(dialog(page), { Stems: 250 });
  await button(dialog(page), 'Save').click();
  await expect(byId(page, 'figure:Stems per m²')).toContainText('6.5');

  await today.click();
  await button(dialog(page), 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(byId(page, 'figure:Harvested')).toContainText('3,000');
});

test('Given plantings, when they are listed, edited and deleted, then long-uprooted ones come on request', async ({
  page,
  admin,
}) => {
  await plant(admin, 'A', 'Athena');
  await plant(admin, 'B', 'Gone', { stage: 'uprooted' });
  await signIn(page, admin, '/plantings');
  await expect(byId(page, 'row')).toHaveText([/Athena/]);
  await row(page, 'Athena').click();
  await button(page, 'Edit planting').click();
  await fill(page, { Plants: 3000 });
  await button(page, 'Save').click();
  await expect(byId(page, 'figure:Forecast')).toContainText('1,500');

  await button(page, 'Edit planting').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'Add what grows in each block')).toBeVisible();
  await choice(page, 'Uprooted').click();
  await row(page, 'Gone').click();
  await expect(byId(page, 'figure:Forecast')).toContainText('None in this stage');
});
