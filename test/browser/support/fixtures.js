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

  /** `openApp(path, { as: diner, ...contextOptions })` gives a page on a phone of its own, signed out without `as`. */
  async openApp({ browser, appUrl, kinbite }, provide) {
    const phones = [];
    const crashes = [];

    await provide(async (path, { as: diner, ...options } = {}) => {
      const phone = await browser.newContext({ storageState: diner && storedSession(appUrl, diner), ...options });
      phones.push(phone);
      phone.on('weberror', (crash) => crashes.push(crash.error().stack));
      await phone.addInitScript((url) => (window.KINBITE_API_URL = url), kinbite.url);
      const page = await phone.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(phones.map((phone) => phone.close()));
    expect(crashes).toEqual([]);
  },
});
