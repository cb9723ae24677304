import { enterLine } from './support/grading.js';
import { button, byId, choice, dialog, expect, row, signIn, synced, test } from './support/index.js';

const LINES = 200;

test('Given no network, when 200 lines are graded, reloaded and closed, then a second user sees the right stock', async ({
  page,
  context,
  admin,
  newTablet,
}) => {
  test.slow();
  await admin.create('varieties', { name: 'Rhodos' });
  await signIn(page, await admin.invite('grader'), '/grading');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  // 1 to 5 bunches of ten, forty times over: 6,000 stems, of which the even lines make 2,400 of 60 cm.
  await choice(page, 'Rhodos').click();
  for (let line = 0; line < LINES; line += 1) {
    const bunches = (line % 5) + 1;
    await enterLine(page, bunches, bunches % 2 ? '50 cm' : '60 cm');
  }
  await expect(byId(page, 'day:graded')).toHaveText('6,000');

  await page.reload();
  await expect(byId(page, 'day:graded')).toHaveText('6,000');
  await button(page, 'Close session').click();
  await button(dialog(page), 'Close session').click();
  await expect(page.getByTestId('sync-state')).toContainText(`${LINES + 2} pending`);
  expect(await admin.list('grade-counts')).toEqual([]);

  const sales = await newTablet();
  await signIn(sales, await admin.invite('sales'), '/stock');
  await context.setOffline(false);
  await synced(page);
  await expect(row(sales, 'Rhodos').first()).toContainText('3,600');
  await expect(row(sales, 'Rhodos').last()).toContainText('2,400');
  expect(await admin.list('grade-counts')).toHaveLength(LINES);
  const stock = (await admin.list('graded-stock')).map(({ grade_id, available }) => [grade_id, available]);
  expect(Object.fromEntries(stock)).toEqual({ [admin.grades['50 cm'].id]: 3600, [admin.grades['60 cm'].id]: 2400 });
});
