import { test as base, expect } from '@playwright/test';
import { createDatabase } from '../../backend/__tests__/support/database.js';
import { startServer } from '../../backend/__tests__/support/server.js';
import { registerCompany } from './api.js';

export { expect };
export * from './api.js';
export * from './ui.js';

/** Notes every uncaught error and every request that leaves the app's own server. */
function watch(context, origin, faults) {
  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  // React reports a screen that threw to the console instead, once the error boundary has caught it.
  context.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error: /.test(message.text())) faults.push(message.text());
  });
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`Request to another origin: ${url}`);
  });
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const database = await createDatabase();
      const server = await startServer(database.env);
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  faults: [
    async ({ context, server }, provide) => {
      const faults = [];
      watch(context, server.url, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** The admin of a new company. */
  admin: async ({ server }, provide) => provide(await registerCompany(server.url)),

  /** Opens a page with storage of its own, as another tablet has. */
  newTablet: async ({ browser, server, viewport, faults }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, viewport, ...options });
      contexts.push(context);
      watch(context, server.url, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
