import { createAppContext } from '../browser/support/appContext.js';
import { test as base, expect } from '../browser/support/fixtures.js';
import { mockPosition } from '../browser/support/map.js';
import { startKinbite } from '../support/kinbite.js';
import { createSampleData } from './sampleData.js';
import { createTextPattern } from './translations.js';
import { waitForMaps } from './waitForMaps.js';

const ROUTE_HANDLERS = { pending: () => {}, failing: (route) => route.abort() };

/** Runs before each page load, so that no cached query or draft carries over from the previous state. */
function clearStorageExceptSession() {
  for (const key of Object.keys(localStorage)) {
    if (key !== 'kinbite.session') localStorage.removeItem(key);
  }
}

async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function waitForState(page, { expected, network }, language) {
  const pattern = createTextPattern(expected, language);
  await expect(page.getByText(pattern).or(page.getByLabel(pattern)).filter({ visible: true }).first()).toBeVisible();
  if (network !== 'pending') await expect(page.getByRole('progressbar', { includeHidden: true })).toHaveCount(0);
}

async function loadState(page, state, { apiUrl, ids, language }) {
  const { path, network, presses } = state;
  // NetInfo polls /health, and would report a failure there as being offline.
  const isApiRequest = (url) => url.origin === apiUrl && url.pathname !== '/health';
  await page.unrouteAll();
  await page.context().setOffline(false);
  if (network in ROUTE_HANDLERS) await page.route(isApiRequest, ROUTE_HANDLERS[network]);

  await page.goto(path.replace(/:(\w+)/g, (placeholder, idName) => ids[idName]));
  if (network !== 'pending') await waitUntilLoaded(page);
  if (network === 'offline') await page.context().setOffline(true);

  for (const [role, key] of presses.map((press) => press.split(' '))) {
    const controls = page.getByRole(role, { name: createTextPattern(key, language) });
    if (role === 'region') await waitForMaps(page);
    await controls.last().click();
  }

  await waitForState(page, state, language);
}

/** Changes the device's language while `page` shows `state`, which is cheaper than loading the state again. */
export async function switchLanguage(page, state, language) {
  const requests = [];
  const recordRequest = (request) => requests.push(request);
  page.on('request', recordRequest);
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag] });
    // The app reads the device's language whenever it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }, language);
  await waitForState(page, state, language);
  page.off('request', recordRequest);
  if (!state.network) await Promise.all(requests.map((request) => request.response()));
  return page;
}

export { expect };

export const test = base.extend({
  /**
   * `openState(state, { language, viewport })` returns a page that shows a row of SCREEN_STATES. A worker's tests
   * share one server, one sample database, and one page per account and language.
   */
  openState: [
    async ({ browser, appUrl }, provide) => {
      const kinbite = await startKinbite();
      const apiUrl = kinbite.url;
      const { accounts, ids } = await createSampleData(kinbite);
      const pages = {};

      async function createPage(account, language) {
        const context = await createAppContext(browser, {
          appUrl,
          apiUrl,
          diner: accounts[account],
          locale: language,
          // The newcomer has not granted location permission.
          ...(account !== 'newcomer' && mockPosition(kinbite.server.city.centre)),
        });
        await context.addInitScript(clearStorageExceptSession);
        return context.newPage();
      }

      await provide(async (state, { language, viewport }) => {
        const page = (pages[`${state.account} ${language}`] ??= await createPage(state.account, language));
        await page.setViewportSize(viewport);
        await loadState(page, state, { apiUrl, ids, language });
        return page;
      });

      await Promise.all(Object.values(pages).map((page) => page.context().close()));
      await kinbite.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
