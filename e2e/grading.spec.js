import { plusDays } from '../valueobjects/index.js';
import { closeSession, enterLine } from './support/grading.js';
import {
  button,
  byId,
  choice,
  dialog,
  expect,
  fill,
  pick,
  row,
  signIn,
  synced,
  tab,
  test,
  text,
} from './support/index.js';

async function plant(admin, names = ['Rhodos', 'Athena']) {
  const block = await admin.create('blocks', { farm_id: admin.farm.id, name: 'A1' });
  const varieties = {};
  for (const name of names) varieties[name] = await admin.create('varieties', { name });
  const planting = await admin.create('plantings', {
    block_id: block.id,
    variety_id: varieties.Rhodos.id,
    plants: 1000,
    stems_per_plant_week: 1,
    stage: 'harvesting',
  });
  await admin.create('harvests', { planting_id: planting.id, stems: 1200 });
  return varieties;
}

test('Check 3: 900 graded and 100 rejected close at 90% and 10%, and the entries lock', async ({ page, admin }) => {
  await plant(admin);
  await signIn(page, await admin.invite('grader'), '/grading');
  await expect(page.getByRole('radiogroup', { name: 'Variety' }).getByRole('radio').first()).toHaveText(/Rhodos/);

  // Four taps: the variety, two digits, the length.
  await choice(page, 'Rhodos').click();
  await enterLine(page, 90, '50 cm');
  await tab(page, 'Rejects').click();
  await enterLine(page, 100, 'Botrytis');
  await expect(byId(page, 'day:left')).toHaveText('200');
  await closeSession(page);

  await expect(byId(page, 'figure:Grade-out')).toContainText('90%');
  await expect(byId(page, 'figure:Reject %')).toContainText('10%');
  await expect(byId(page, 'figure:Ungraded that day')).toContainText('200');
  await expect(button(page, '50 cm')).toHaveCount(0);
  await expect(button(page, 'Reopen')).toHaveCount(0);
  await synced(page);
  expect(await admin.list('graded-stock')).toMatchObject([{ on_hand: 900, available: 900 }]);

  await button(page, 'Open batch 2').click();
  await enterLine(page, 5, '50 cm');
  await expect(byId(page, 'tile:50 cm')).toHaveText('50');
  await expect(byId(page, 'day:graded')).toHaveText('950');
});

test('Given the mistakes that people make, when they are put right, then every figure follows', async ({
  page,
  admin,
}) => {
  await plant(admin);
  await signIn(page, await admin.invite('grader'), '/grading');
  await enterLine(page, 3, '60 cm');
  await expect(text(page, 'Choose the variety first.')).toBeVisible();
  await choice(page, 'Athena').click();
  await button(page, '60 cm').dblclick();
  await enterLine(page, 4, '60 cm');
  await enterLine(page, 5, '60 cm');
  await expect(byId(page, 'tile:60 cm')).toHaveText('120');
  await expect(byId(page, 'entry')).toHaveCount(3);

  await button(page, 'Undo').first().dblclick();
  await expect(byId(page, 'entry')).toHaveCount(2);
  await byId(page, 'entry').first().getByRole('button').first().click();
  await pick(page, 'Variety', 'Rhodos', dialog(page));
  await fill(dialog(page), { Stems: '1,200' });
  await button(dialog(page), 'Save').click();

  await tab(page, 'Grid').click();
  await expect(row(page, 'Athena')).toContainText('30');
  await expect(row(page, 'Rhodos')).toContainText('1,200');
  await synced(page);
  expect(await admin.list('grading-sessions')).toMatchObject([{ graded: 1230 }]);
});

test('Given another bunch size and an off-colour line, then the size is remembered and the line can be rejected', async ({
  page,
  admin,
}) => {
  await plant(admin, ['Rhodos']);
  await signIn(page, await admin.invite('grader'), '/grading');
  await button(page, 'Change bunch size').click();
  await fill(dialog(page), { 'Stems in a bunch': 25 });
  await button(dialog(page), 'Save').click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Bunches of 25' })).toBeChecked();
  await enterLine(page, 2, '40 cm');
  await page.getByRole('radio', { name: 'Loose stems' }).click();
  await page.getByRole('checkbox', { name: 'Off colour' }).click();
  await enterLine(page, 7, '40 cm');
  await tab(page, 'Grid').click();
  await text(page, '7 of the graded stems are off colour.').click();
  await button(page, 'Make it a reject').click();

  await expect(byId(page, 'day:graded')).toHaveText('50');
  await expect(byId(page, 'day:rejected')).toHaveText('7');
  await synced(page);
  expect(await admin.list('grade-counts')).toMatchObject([{ stems: 50, bunch_size: 25, colour_ok: true }]);
  expect(await admin.list('reject-counts')).toMatchObject([{ stems: 7, reason_id: admin.reasons['Off colour'].id }]);
});

test('Late entries: they wait in sight, and one tap moves them to the next batch', async ({ page, context, admin }) => {
  await plant(admin, ['Rhodos']);
  const session = await admin.create('grading-sessions', { farm_id: admin.farm.id });
  await signIn(page, await admin.invite('grader'), '/grading');
  await expect(button(page, '50 cm')).toBeVisible();
  await context.setOffline(true);
  for (const bunches of [1, 2, 3]) await enterLine(page, bunches, '50 cm');
  await admin.act('grading-sessions', session.id, 'close');
  await context.setOffline(false);

  await text(page, '3 entries arrived after their session was closed.').click();
  await expect(byId(page, 'tile:50 cm')).toHaveText('60');
  await synced(page);
  expect((await admin.list('grading-sessions')).find(({ batch }) => batch === 2)).toMatchObject({ graded: 60 });
});

test('Given a session of last month, when the admin reopens and recounts it, then stock changes at the close', async ({
  page,
  admin,
}) => {
  const { Rhodos } = await plant(admin, ['Rhodos']);
  const session = await admin.create('grading-sessions', { farm_id: admin.farm.id, date: plusDays(admin.today, -30) });
  const cell = { variety_id: Rhodos.id, grade_id: admin.grades['50 cm'].id };
  await admin.create('grade-counts', { session_id: session.id, ...cell, stems: 900 });
  await admin.act('grading-sessions', session.id, 'close');
  await signIn(page, admin, '/grading');
  await button(page, 'All sessions').click();
  await row(page, '900 stems').click();
  await expect(row(page, 'Rhodos')).toContainText('900');

  await button(page, 'Reopen').click();
  await button(dialog(page), 'Reopen').click();
  await button(page, 'Undo').click();
  await enterLine(page, 60, '50 cm');
  await synced(page);
  expect(await admin.list('graded-stock')).toMatchObject([{ on_hand: 900 }]);
  await closeSession(page);
  await expect.poll(() => admin.list('graded-stock')).toMatchObject([{ on_hand: 600 }]);
});

test("Given yesterday's paper sheet, when its session is opened and left, then today's screen says so", async ({
  page,
  admin,
}) => {
  await plant(admin, ['Rhodos']);
  await signIn(page, await admin.invite('grader'), '/grading/sessions');
  await button(page, 'Open a session').click();
  await fill(dialog(page), { Date: plusDays(admin.today, -1) });
  await button(dialog(page), 'Open session').click();
  await enterLine(page, 8, '70 cm');
  await expect(byId(page, 'tile:70 cm')).toHaveText('80');

  await page.goto('/grading');
  await expect(text(page, 'is still open, with 80 graded stems')).toBeVisible();
  await expect(byId(page, 'day:graded')).toHaveText('0');
});

test('Given a role that does not grade, then it sees the grid and no keypad', async ({ page, admin }) => {
  await plant(admin);
  await signIn(page, await admin.invite('sales'), '/grading');

  await expect(row(page, 'Rhodos')).toBeVisible();
  await expect(tab(page, 'Lengths')).toHaveCount(0);
  await expect(button(page, 'Close session')).toHaveCount(0);
});
