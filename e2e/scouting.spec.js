import {
  button,
  byId,
  choice,
  dialog,
  expect,
  field,
  fill,
  pick,
  row,
  signIn,
  synced,
  test,
  text,
} from './support/index.js';

// Playwright cannot make an upload fail once it has passed through a service worker.
test.use({ serviceWorkers: 'block' });

const addBlock = (admin, name) => admin.create('blocks', { farm_id: admin.farm.id, name });
const photoOf = (page) => page.getByRole('img', { name: 'Photo', exact: true });

async function pickFile(page, title, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, title).click()]);
  await chooser.setFiles(file);
}

async function largePicture(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    canvas.getContext('2d').fillRect(0, 0, 1200, 900);
    return canvas.toDataURL().split(',')[1];
  });
  return { name: 'leaf.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

test('Check 10: Given airplane mode, when an observation is added, then it is pending until it reaches another user', async ({
  page,
  context,
  admin,
  newTablet,
}) => {
  await addBlock(admin, 'A1');
  await signIn(page, await admin.invite('scout'), '/scouting');
  const other = await newTablet();
  await signIn(other, await admin.invite('production'), '/scouting');
  await expect(byId(page, 'bed:A1')).toContainText('Not scouted yet');

  await context.setOffline(true);
  await button(page, 'Add observation').click();
  await pick(page, 'Block', 'A1');
  await fill(page, { 'Pest or disease': 'Thrips', Count: '1,200' });
  await choice(page, '3 Heavy').click();
  await button(page, 'Save').click();
  await expect(byId(page, 'bed:A1')).toContainText(/A13Thrips.*Open alert.*Pending/);
  expect(await admin.list('scout-observations')).toEqual([]);

  await context.setOffline(false);
  await expect(byId(page, 'bed:A1')).not.toContainText('Pending');
  await expect(byId(other, 'bed:A1')).toContainText('A13Thrips');
  await expect(button(other, 'Resolve')).toHaveCount(0);
  await expect(button(other, 'Add observation')).toHaveCount(0);
  expect(await admin.list('scout-observations')).toMatchObject([{ pest: 'Thrips', severity: 3, count: 1200 }]);
});

test('Given two alerts, when one is resolved and the other pest is seen milder, then both close', async ({
  page,
  admin,
}) => {
  const [a1, a2] = [await addBlock(admin, 'A1'), await addBlock(admin, 'A2')];
  await admin.create('scout-observations', { block_id: a1.id, pest: 'Botrytis', severity: 4 });
  await admin.create('scout-observations', { block_id: a2.id, pest: 'Spider mite', severity: 3 });
  await signIn(page, await admin.invite('scout'), '/scouting');

  await button(row(page, 'Botrytis'), 'Resolve').click();
  await expect(text(page, 'Open alerts (1)')).toBeVisible();

  await byId(page, 'bed:A2').click();
  await button(page, 'Add observation').click();
  await choice(page, 'Spider mite').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await choice(page, '0 Clean').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Spider mite')).toHaveText([/Severity 0/, /Severity 3/]);
  await expect(row(page, 'Open alert')).toHaveCount(0);

  await row(page, 'Severity 0').click();
  await fill(page, { Note: 'Wrong bed' });
  await button(page, 'Save').click();
  await row(page, 'Wrong bed').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await row(page, 'Open alert').click();
  await button(page, 'Resolve').click();
  await expect(text(page, /^Resolved \d/)).toBeVisible();
});

test('Given a failing upload, when a photo is saved, then it stays pending and later arrives shrunk', async ({
  page,
  admin,
  newTablet,
}) => {
  const block = await addBlock(admin, 'A1');
  await signIn(page, await admin.invite('scout'), `/scouting/bed?block_id=${block.id}`);
  await page.route('**/photo', (route) => route.abort());

  await button(page, 'Add observation').click();
  await fill(page, { 'Pest or disease': 'Downy mildew' });
  await choice(page, '2 Moderate').click();
  await pickFile(page, 'Take photo', await largePicture(page));
  await expect(photoOf(page)).toBeVisible();
  await button(page, 'Save').click();
  await row(page, 'Downy mildew').click();
  await expect(text(page, 'Photo pending')).toBeVisible();
  const [stored] = await admin.list('scout-observations');
  expect(stored).toMatchObject({ pest: 'Downy mildew', photo_path: null });

  await page.unroute('**/photo');
  await page.reload();
  await synced(page);
  await expect(text(page, 'Photo pending')).toHaveCount(0);
  const other = await newTablet();
  await signIn(other, admin, `/scouting/${stored.id}`);
  await expect(photoOf(other)).toHaveJSProperty('naturalWidth', 1280);
  await expect(photoOf(other)).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('Given a file that is no image, when it is chosen, then it is refused and the observation still saves', async ({
  page,
  admin,
}) => {
  const block = await addBlock(admin, 'A1');
  await signIn(page, await admin.invite('scout'), `/scouting/bed?block_id=${block.id}`);
  await button(page, 'Add observation').click();
  await fill(page, { 'Pest or disease': 'Aphids' });
  await choice(page, '1 Trace').click();

  await pickFile(page, 'Choose photo', await largePicture(page));
  await button(page, 'Remove photo').click();
  await pickFile(page, 'Choose photo', { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Notes') });
  await expect(text(page, 'That gave no photo.')).toBeVisible();
  await expect(field(page, 'Pest or disease')).toHaveValue('Aphids');
  await button(page, 'Save').click();
  await expect(row(page, 'Aphids')).not.toContainText('Photo');

  await row(page, 'Aphids').click();
  await pickFile(page, 'Choose photo', await largePicture(page));
  await expect(photoOf(page)).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => admin.list('scout-observations')).toMatchObject([{ photo_path: expect.any(String) }]);
});

test('Given a synced observation, when a newer one waits offline, then only the newer is pending', async ({
  page,
  context,
  admin,
}) => {
  const block = await addBlock(admin, 'A1');
  await admin.create('scout-observations', { block_id: block.id, pest: 'Aphids', severity: 1 });
  await signIn(page, await admin.invite('scout'), `/scouting/bed?block_id=${block.id}`);
  await button(page, 'Add observation').click();
  await context.setOffline(true);
  await fill(page, { 'Pest or disease': 'Thrips' });
  await page.getByRole('radio', { name: '2 Moderate' }).click();
  await button(page, 'Save').click();

  await expect(row(page, 'Thrips')).toContainText('Pending');
  await expect(row(page, 'Aphids')).not.toContainText('Pending');
});
