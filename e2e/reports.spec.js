import { readFile } from 'node:fs/promises';
import { isoWeek, plusDays } from '../valueobjects/index.js';
import { grade, plant } from './support/growing.js';
import { button, byId, choice, expect, pick, row, signIn, test, text } from './support/index.js';

async function downloadCsv(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  return readFile(await download.path(), 'utf8');
}

async function expectDrawnChart(page) {
  await expect(byId(page, 'chart').locator('svg').first()).toBeVisible();
  expect(await byId(page, 'chart').innerHTML()).not.toMatch(/NaN|Infinity/);
}

test('Hidden loss: 10,000 cut, 8,100 graded and 900 rejected show 90% grade-out and 1,000 ungraded, offline too', async ({
  page,
  context,
  admin,
}) => {
  const { id, variety_id } = await plant(admin, 'A', 'Athena');
  await admin.create('harvests', { planting_id: id, stems: 10_000 });
  await grade(admin, variety_id, { graded: 8100, rejects: { Botrytis: 900 } });
  await signIn(page, await admin.invite('production'), '/reports');
  await row(page, 'Harvested, graded and rejected').click();
  await expect(byId(page, 'figure:Grade-out')).toContainText('90%');
  await expect(byId(page, 'figure:Ungraded')).toHaveText('Ungraded1,000');
  await expect(byId(page, 'totals')).toHaveText('Total10,0008,10090090%10%');

  await button(page, 'Back').click();
  await context.setOffline(true);
  await row(page, 'Harvested, graded and rejected').click();
  await expect(text(page, /These figures are from \d\d\/\d\d\/\d{4} \d\d:\d\d/)).toBeVisible();
  await expect(byId(page, 'figure:Ungraded')).toHaveText('Ungraded1,000');
  await choice(page, 'Last month').click();
  await expect(text(page, 'This report needs a connection.')).toBeVisible();
});

test('Export: odd variety names stay intact text in the CSV and the PDF', async ({ page, admin }) => {
  const names = ['Rosé, "Mũthoni"', '=1+1', '<b>Dawn</b>'];
  for (const name of names) await plant(admin, 'A', name);
  await signIn(page, admin, '/reports/production');
  await choice(page, 'Today').click();
  await expect(byId(page, 'figure:Forecast')).toHaveText('Forecast1,500');

  const csv = await downloadCsv(page);
  expect(csv[0]).toBe('\ufeff');
  for (const cell of ['"Rosé, ""Mũthoni"""', '"\t=1+1"', '"<b>Dawn</b>"']) expect(csv).toContain(`,${cell},500,0`);

  await button(page, 'Export PDF').click();
  const printed = page.frameLocator('#printout').locator('tbody tr:not(.totals) td:nth-child(2)');
  await expect(printed).toHaveCount(3);
  expect((await printed.allTextContents()).sort()).toEqual([...names].sort());
});

test('Given each role, when reports are opened, then it gets those that it may read', async ({
  page,
  admin,
  newTablet,
}) => {
  await admin.create('expenses', { farm_id: admin.farm.id, category: 'Fuel', amount: 12500 });
  await signIn(page, await admin.invite('finance'), '/reports');
  await expect(byId(page, 'row')).toHaveCount(8);
  for (let index = 0; index < 8; index += 1) {
    if (index) await button(page, 'Back').click();
    await byId(page, 'row').nth(index).click();
    await expect(button(page, 'Export PDF')).toBeVisible();
  }
  await expect(byId(page, 'totals')).toHaveText('TotalKES 12,500.00');

  const scout = await newTablet();
  await signIn(scout, await admin.invite('scout'), '/reports/pnl');
  await expect(scout).toHaveURL(/\/reports$/);
  await expect(byId(scout, 'row')).toHaveCount(6);
});

test('Given rejects of two weeks, when they are analysed, then reasons, varieties and weeks add up', async ({
  page,
  admin,
}) => {
  const [athena, rhodos] = [await plant(admin, 'A', 'Athena'), await plant(admin, 'A', 'Rhodos')];
  const date = plusDays(admin.today, -7);
  const rejects = { Botrytis: 300, 'Too open': 200, 'Bent neck': 50, 'Too tight': 25, 'Short stem': 20, Other: 5 };
  await grade(admin, athena.variety_id, { rejects });
  await grade(admin, rhodos.variety_id, { date, rejects: { 'Too open': 400 } });
  await signIn(page, await admin.invite('grader'), '/rejects');

  await expect(byId(page, 'top-reason')).toHaveText([
    'Too open600 · 60%',
    'Botrytis300 · 30%',
    'Bent neck50 · 5%',
    'Too tight25 · 2.5%',
    'Short stem20 · 2%',
  ]);
  await expect(byId(page, 'chart')).toContainText('All the rest');
  await expect(row(page, isoWeek(date))).toContainText('400');
  await choice(page, 'By variety').click();
  await expect(row(page, 'Athena')).toHaveText('Athena60060%');
  await pick(page, 'Variety', 'Rhodos');
  await expect(byId(page, 'top-reason')).toHaveText(['Too open400 · 100%']);
  expect((await downloadCsv(page)).split('\r\n').slice(1)).toEqual([`"${isoWeek(date)}","Rhodos","Too open",400`]);
});

test('Charts: no data gives a hint, and weeks of zeros or a single week give a chart without NaN', async ({
  page,
  admin,
}) => {
  const idle = await plant(admin, 'A', 'Athena', { stage: 'planted', planted_on: plusDays(admin.today, -14) });
  await signIn(page, admin, '/rejects');
  await expect(text(page, 'No rejects in this period.')).toBeVisible();

  await page.goto(`/plantings/${idle.id}`);
  await expect(byId(page, 'chart')).toContainText('Harvested');
  await expectDrawnChart(page);

  await grade(admin, idle.variety_id, { rejects: { Botrytis: 1 } });
  await page.goto('/rejects');
  await choice(page, 'This week').click();
  await expect(byId(page, 'top-reason')).toHaveCount(1);
  await expectDrawnChart(page);
});

test('Given a phone, when a wide report is scrolled sideways, then each row keeps its name in sight', async ({
  page,
  admin,
}) => {
  await admin.create('items', { name: 'Urea', unit: 'kg' });
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn(page, admin, '/reports/inventory');
  await expect(text(page, 'Swipe sideways for more columns')).toBeVisible();
  await text(page, /^Closing stock$/).scrollIntoViewIfNeeded();

  await expect(text(page, /^Closing stock$/)).toBeInViewport();
  await expect(text(page, 'Urea')).toBeInViewport({ ratio: 1 });
});
