function createStorageState(origin, { session: { userId, accessToken, refreshToken } }) {
  const value = JSON.stringify({ state: { userId, accessToken, refreshToken }, version: 0 });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'kinbite.session', value }] }] };
}

/** Returns a browser context in which the app at `appUrl` calls `apiUrl`, signed in as `diner` if one is given. */
export async function createAppContext(browser, { appUrl, apiUrl, diner, ...contextOptions }) {
  const storageState = diner && createStorageState(appUrl, diner);
  const context = await browser.newContext({ storageState, ...contextOptions });
  await context.addInitScript((url) => (window.KINBITE_API_URL = url), apiUrl);
  // The headless shell fires no `change` on navigator.connection. Without it, NetInfo listens to online and offline.
  await context.addInitScript('delete Navigator.prototype.connection');
  return context;
}
