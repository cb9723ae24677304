import { button, byId, dialog, expect, field, fill, row, signIn, synced, test, text } from './support/index.js';

const AREA = 'Area (m²)';

test('Given a new block, when its area is typed with a decimal comma, then the cause is named and nothing is lost', async ({
  page,
  admin,
}) => {
  await signIn(page, admin, '/setup/blocks');
  await expect(text(page, 'Add a block for each bed')).toBeVisible();
  await button(page, 'Add block').click();
  await field(page, 'Name').pressSequentially('Greenhouse 12', { delay: 40 });
  await fill(page, { [AREA]: '2,5' });
  await button(page, 'Save').click();
  await expect(text(page, 'The comma is unclear.')).toBeVisible();

  await fill(page, { [AREA]: '1 200.5' });
  await button(page, 'Save').dblclick();
  await expect(row(page, 'Greenhouse 12')).toContainText('Lake farm · 1,200.5 m²');
  expect(await admin.list('blocks')).toMatchObject([
    { name: 'Greenhouse 12', area_m2: 1200.5, farm_id: admin.farm.id },
  ]);
});

test('Given two farms and an archived one, when a block is added, then the two are offered and none is assumed', async ({
  page,
  admin,
}) => {
  const hill = await admin.create('farms', { name: 'Hill farm' });
  await admin.create('farms', { name: 'Old farm', archived: true });
  await signIn(page, admin, '/setup/blocks/new');
  await fill(page, { Name: 'A1' });
  await button(page, 'Save').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();

  await page.getByRole('combobox', { name: 'Farm' }).click();
  await expect(page.getByRole('radio')).toHaveText([/Hill farm/, /Lake farm/]);
  await page.getByRole('radio', { name: 'Hill farm' }).click();
  await button(page, 'Save').click();
  await expect(row(page, 'A1')).toBeVisible();
  expect(await admin.list('blocks')).toMatchObject([{ farm_id: hill.id }]);
});

test('Given a farm with a block, when it is deleted, then that is refused in the form, and it can be archived', async ({
  page,
  admin,
}) => {
  await admin.create('blocks', { farm_id: admin.farm.id, name: 'A1' });
  await signIn(page, admin, `/setup/farms/${admin.farm.id}`);
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(page.getByRole('alert')).toContainText('cannot be deleted');
  await expect(text(page, 'Archive it instead')).toBeVisible();

  await button(page, 'Archive').click();
  await expect(row(page, 'Lake farm')).toContainText('Archived');
});

test('Given a grade that overlaps another, when it is saved, then the refusal stands beside its field', async ({
  page,
  admin,
}) => {
  await signIn(page, admin, '/setup/grades/new');
  await fill(page, { Name: '45 cm', 'Shortest (cm)': 45, 'Longest (cm)': 49 });
  await button(page, 'Save').click();

  await expect(text(page, 'These lengths overlap another grade.')).toBeVisible();
  await expect(field(page, 'Shortest (cm)')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Name')).toHaveValue('45 cm');
});

test('Given unsaved typing, when the form is left by any way, then it asks first', async ({ page, admin }) => {
  await signIn(page, admin, '/setup/varieties');
  await button(page, 'Add variety').click();
  await fill(page, { Name: 'Rhodos' });

  // The browser's Back is cancelled, so Playwright waits in vain for it to arrive.
  const browserBack = () => page.goBack({ timeout: 1000 }).catch(() => {});
  for (const leave of [() => button(page, 'Back').click(), () => button(page, 'Home').click(), browserBack]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Name')).toHaveValue('Rhodos');
    await expect(page).toHaveURL('/setup/varieties/new');
  }
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(page).toHaveURL('/setup/varieties');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/setup');
});

test('Given someone else changes the breeder during an edit, when the colour is saved, then both changes stand', async ({
  page,
  admin,
}) => {
  const { id } = await admin.create('varieties', { name: 'Rhodos', colour: 'Red' });
  await signIn(page, admin, `/setup/varieties/${id}`);
  await fill(page, { Colour: 'Dark red' });
  await admin.update('varieties', id, { breeder: 'Own' });
  await button(page, 'Save').click();

  await expect(row(page, 'Rhodos')).toContainText('Dark red · Own');
});

test('Given no connection, when a variety is added, then it shows as pending until the signal is back', async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin, '/setup/varieties');
  await button(page, 'Add variety').click();
  await context.setOffline(true);
  await fill(page, { Name: 'Rosé' });
  await button(page, 'Save').click();
  await fill(page, { Search: 'rose' });
  await expect(row(page, 'Rosé')).toContainText('Pending');
  await expect(byId(page, 'sync-state')).toContainText('1 pending');

  await context.setOffline(false);
  await synced(page);
  expect(await admin.list('varieties')).toMatchObject([{ name: 'Rosé' }]);
});

test('Given a grader, when they open set-up, then they can read it and change nothing', async ({ page, admin }) => {
  await signIn(page, await admin.invite('grader'), '/setup/grades');
  await expect(row(page, '50 cm')).toBeVisible();
  await expect(button(page, 'Add grade')).toHaveCount(0);
  await row(page, '50 cm').click();

  await expect(field(page, 'Name')).not.toBeEditable();
  for (const name of ['Save', 'Archive', 'Delete']) await expect(button(page, name)).toHaveCount(0);
});
