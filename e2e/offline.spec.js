import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { webRoutes } from '../backend/routes/web.routes.js';
import { writeServiceWorker } from '../scripts/service-worker.js';
import { button, byId, dialog, expect, field, fill, row, signIn, synced, test, text } from './support/index.js';

const footer = (page) => page.getByTestId('sync-state');
const namesOn = async (account) => (await account.list('varieties')).map(({ name }) => name).sort();
const keptOnDevice = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function addVariety(page, name) {
  await page.goto('/setup/varieties/new');
  await fill(page, { Name: name });
  await button(page, 'Save').click();
  await expect(row(page, name)).toBeVisible();
}

test('Given no network, when the page is reloaded, then the app opens with its queue, and sends it later', async ({
  page,
  context,
  admin,
}) => {
  await admin.create('varieties', { name: 'Athena' });
  await signIn(page, admin);
  await keptOnDevice(page);
  await context.setOffline(true);
  await addVariety(page, 'Rhodos');

  await page.reload();
  await expect(row(page, 'Athena')).toBeVisible();
  await expect(row(page, 'Rhodos')).toContainText('Pending');
  expect(await page.evaluate(async () => (await document.fonts.load('16px ionicons')).length)).toBeGreaterThan(0);
  await footer(page).click();
  await expect(row(page, 'Rhodos')).toContainText('Variety');

  await context.setOffline(false);
  await synced(page);
  expect(await namesOn(admin)).toEqual(['Athena', 'Rhodos']);
});

test('Given two tabs offline, when both make entries, then each shows all, and each is stored once', async ({
  page,
  context,
  admin,
}) => {
  await signIn(page, admin);
  await keptOnDevice(page);
  const other = await context.newPage();
  await context.setOffline(true);
  await Promise.all([addVariety(page, 'A1'), addVariety(other, 'B1')]);
  await Promise.all([addVariety(page, 'A2'), addVariety(other, 'B2')]);
  for (const tab of [page, other]) await expect(footer(tab)).toContainText('4 pending');

  await context.setOffline(false);
  for (const tab of [page, other]) {
    await synced(tab);
    await expect(byId(tab, 'row')).toHaveCount(4);
  }
  expect(await namesOn(admin)).toEqual(['A1', 'A2', 'B1', 'B2']);

  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(button(other, 'Sign in')).toBeVisible();
});

test('Given another tablet, when an entry is saved, then it shows there by its next poll, five seconds on', async ({
  page,
  admin,
  newTablet,
}) => {
  const other = await newTablet();
  await other.clock.install();
  await signIn(page, admin);
  await signIn(other, admin, '/setup/varieties');
  await synced(other);
  await other.clock.pauseAt((await other.evaluate(() => Date.now())) + 1000);
  await addVariety(page, 'Rhodos');
  await synced(page);

  await other.clock.runFor(5000);
  await expect(row(other, 'Rhodos')).toBeVisible();
});

test('Given refused entries, when they are fixed, applied again or discarded, then the server has what the user chose', async ({
  page,
  context,
  admin,
}) => {
  const athena = await admin.create('varieties', { name: 'Athena' });
  await signIn(page, admin);
  await keptOnDevice(page);
  await context.setOffline(true);
  for (const name of ['Rhodos', 'Fuchsiana']) await addVariety(page, name);
  await row(page, 'Athena').click();
  await fill(page, { Colour: 'White' });
  await button(page, 'Save').click();
  await expect(footer(page)).toContainText('3 pending');
  for (const name of ['Rhodos', 'Fuchsiana']) await admin.create('varieties', { name });
  await admin.update('varieties', athena.id, { colour: 'Cream' });
  await context.setOffline(false);

  await expect(footer(page)).toContainText('3 to fix');
  await footer(page).click();
  const refused = (words) => byId(page, 'refused').filter({ hasText: words });
  await expect(refused('Athena')).toContainText(/yours.*White.*stored now.*Cream/);
  await button(refused('Athena'), 'Apply mine again').click();
  await button(refused('Fuchsiana'), 'Discard').click();
  await button(dialog(page), 'Discard').click();
  await expect(refused('Rhodos')).toContainText('This name is already taken');
  await button(refused('Rhodos'), 'Fix').click();
  await expect(field(page, 'Name')).toHaveValue('Rhodos');
  await fill(page, { Name: 'Rhodos II' });
  await button(page, 'Save').click();

  await synced(page);
  await expect(text(page, 'Everything that you entered is on the server.')).toBeVisible();
  expect(await namesOn(admin)).toEqual(['Athena', 'Fuchsiana', 'Rhodos', 'Rhodos II']);
  expect((await admin.get(`/varieties/${athena.id}`)).colour).toBe('White');
});

test('Given the built app, when it is fetched with and without brotli, then both give the same script', async ({
  server,
}) => {
  const [path] = /\/_expo[^"]+\.js/.exec(await (await fetch(server.url)).text());
  const get = (encoding) => fetch(server.url + path, { headers: { 'Accept-Encoding': encoding } });
  const [packed, plain] = [await get('br'), await get('identity')];
  // Only what the build has packed has a known length. The limit catches a library that slips in whole.
  expect(Number(packed.headers.get('Content-Length') ?? Infinity)).toBeLessThan(750_000);
  expect((await packed.text()) === (await plain.text())).toBe(true);
});

test('Given a queue, when a new version is published, then the app takes it up and still sends the queue', async ({
  browser,
  server,
  admin,
}) => {
  const web = await mkdtemp(join(tmpdir(), 'flower-farm-update-'));
  await cp(new URL('../frontend/dist', import.meta.url), web, { recursive: true });
  let apiIsUp = true;
  // A copy of the app that this test may change, in front of the real API.
  const site = express()
    .use('/api', (req, res) => {
      if (!apiIsUp) return res.sendStatus(502);
      const pass = (answer) => answer.pipe(res.writeHead(answer.statusCode, answer.headers));
      return req.pipe(request(server.url + req.originalUrl, { method: req.method, headers: req.headers }, pass));
    })
    .use(webRoutes(web))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');
  const context = await browser.newContext({ baseURL: `http://127.0.0.1:${site.address().port}` });
  try {
    const page = await context.newPage();
    await signIn(page, admin);
    await keptOnDevice(page);
    apiIsUp = false;
    await addVariety(page, 'Rhodos');

    const index = join(web, 'index.html');
    await writeFile(index, (await readFile(index, 'utf8')).replace('<html', '<html data-version="new"'));
    await rm(join(web, 'service-worker.js'));
    await writeServiceWorker(web);
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-version', 'new');
    await expect(row(page, 'Rhodos')).toContainText('Pending');

    apiIsUp = true;
    await footer(page).click();
    await button(page, 'Sync now').click();
    await synced(page);
    expect(await namesOn(admin)).toEqual(['Rhodos']);
  } finally {
    await context.close();
    site.close().closeAllConnections();
    await rm(web, { recursive: true });
  }
});

test('Given a slow first sync, when it is under way, then a progress bar stands in for the empty screens', async ({
  page,
  context,
  admin,
}) => {
  const pages = [];
  await context.route('**/api/sync', (route) => pages.push(route));
  await page.goto('/');
  await fill(page, { Email: admin.email, Password: admin.password });
  await button(page, 'Sign in').click();
  await expect.poll(() => pages.length).toBe(1);
  await pages[0].continue({ postData: { ...pages[0].request().postDataJSON(), limit: 10 } });

  await expect(page.getByRole('progressbar', { name: '10 of 25 records fetched' })).toBeVisible();
  await context.unroute('**/api/sync');
  await synced(page);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});
