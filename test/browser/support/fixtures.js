import { test as base, expect } from '@playwright/test';
import { createNotifier } from '../../../dev/server/notifier.js';
import { startKinbite } from '../../support/kinbite.js';
import { createAppContext } from './appContext.js';
import { serveApp } from './serveApp.js';

export { expect };

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const host = await serveApp();
      await provide(host.url);
      await host.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  /** What `startKinbite` is handed. Set it with `test.use`. */
  serverParts: [{}, { option: true }],

  async kinbite({ appUrl, serverParts }, provide) {
    const kinbite = await startKinbite({
      notifier: createNotifier(),
      ...serverParts,
      settings: { APP_URL: `${appUrl}/`, ...serverParts.settings },
    });
    await provide(kinbite);
    await kinbite.stop();
  },

  /** `openApp(path, { as: diner, ...contextOptions })` returns a page in a new browser context, signed out without `as`. */
  async openApp({ browser, appUrl, kinbite }, provide) {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (path, { as: diner, ...options } = {}) => {
      const context = await createAppContext(browser, { appUrl, apiUrl: kinbite.url, diner, ...options });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
