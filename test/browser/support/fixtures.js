import { test as base, expect } from '@playwright/test';
import { createNotifier } from '../../../dev/server/notifier.js';
import { startKinbite } from '../../support/kinbite.js';
import { serveApp } from './serveApp.js';

function storedSession(origin, { session: { userId, accessToken, refreshToken } }) {
  const value = JSON.stringify({ state: { userId, accessToken, refreshToken }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'kinbite.session', value }] }] };
}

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
      const context = await browser.newContext({ storageState: diner && storedSession(appUrl, diner), ...options });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
      await context.addInitScript((url) => (window.KINBITE_API_URL = url), kinbite.url);
      // The headless shell fires no `change` on navigator.connection. Without it, NetInfo listens to online and offline.
      await context.addInitScript('delete Navigator.prototype.connection');
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
