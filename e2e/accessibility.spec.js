import AxeBuilder from '@axe-core/playwright';
import { createSampleFarm, SAMPLE_PASSWORD } from '../demo/sample-farm.js';
import { button, byId, expect, signIn, synced, tab, test as base } from './support/index.js';

const TARGET = 48;
const TAPPED = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=combobox], input, textarea';

const test = base.extend({
  sampleFarm: [
    async ({ server }, provide) => provide(await createSampleFarm(server.url, { days: 7 })),
    { scope: 'worker', timeout: 120_000 },
  ],
});

const firstRow = (page) => byId(page, 'row').first().click();
const press = (name) => (page) => button(page, name).click();
const turnTo = (name) => (page) => tab(page, name).click();

/** By address, the taps that lead on from it. The page is checked at the start and after each. */
const CORE = {
  '/': [],
  '/harvest': [],
  '/plantings': [firstRow, press('Change stage')],
  '/grading': [turnTo('Rejects'), turnTo('Grid'), turnTo('Entries'), firstRow],
  '/rejects': [],
  '/stock': [firstRow, press('Discard')],
  '/orders': [firstRow],
  '/orders/new': [press('Save')],
  '/sync': [],
};
const OTHERS = {
  '/setup/grades': [firstRow],
  '/scouting': [press('Add observation')],
  '/spraying': [press('Schedule application')],
  '/stores': [firstRow],
  '/invoices': [firstRow],
  '/finance': [turnTo('Profit and loss')],
  '/payroll': [firstRow],
};

async function expectAccessible(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  const tooSmall = await page
    .locator(TAPPED)
    .filter({ visible: true })
    .evaluateAll(
      (targets, least) =>
        targets
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ outerHTML }) => outerHTML),
      TARGET,
    );
  expect.soft({ serious, tooSmall }, page.url()).toEqual({ serious: [], tooSmall: [] });
}

for (const [name, screens, viewport] of [
  ['core screens on a tablet', CORE, { width: 1280, height: 800 }],
  ['core screens on a phone', CORE, { width: 390, height: 844 }],
  ['other modules', OTHERS, { width: 1280, height: 800 }],
]) {
  test(`Given the ${name}, when they are checked, then nothing serious is found and every target is 48 dp`, async ({
    page,
    sampleFarm,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await page.goto('/sign-in');
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await signIn(page, { email: sampleFarm.admin.user.email, password: SAMPLE_PASSWORD });
    for (const [path, taps] of Object.entries(screens)) {
      await page.goto(path);
      await synced(page);
      await expectAccessible(page);
      for (const tap of taps) {
        await tap(page);
        await expectAccessible(page);
      }
    }
  });
}
