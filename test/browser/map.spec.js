import { colors, mapColors } from '@kinbite/app/theme.js';
import sql from 'sql-template-tag';
import { button, checkbox, radio, slider, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  expectMapColor,
  expectSearchCentre,
  getMap,
  getNearbyParams,
  mockPosition,
  PIN_PIXEL_COUNT,
} from './support/map.js';

const CIUDAD_VIEJA = { lat: -34.9075, lng: -56.2035 };
const CARRASCO = { lat: -34.888, lng: -56.058 };
const SEOUL = { lat: 37.57, lng: 126.98 };

test('without permission, the centre is the last searched area', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await diner.post('/activity', { type: 'search', query: 'pocitos' });
  const page = await openApp('/map?view=list', { as: diner, permissions: [] });

  await expect(page.getByRole('alert')).toContainText('Location is off. Showing Pocitos.');
  await expectSearchCentre(page, (await diner.get('/me/searches')).lastArea);
});

test('a permission granted in settings applies on return to the app', async ({ kinbite, openApp }) => {
  const page = await openApp('/map?view=list', {
    as: await kinbite.newDiner(),
    ...mockPosition(CARRASCO),
    permissions: [],
  });
  await expect(page.getByRole('alert')).toContainText('Location is off.');

  await page.context().grantPermissions(['geolocation']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expectSearchCentre(page, CARRASCO);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a position outside the city falls back to the city centre', async ({ kinbite, openApp }) => {
  const page = await openApp('/map?view=list', { as: await kinbite.newDiner(), ...mockPosition(SEOUL) });

  await expect(page.getByRole('alert')).toContainText("You're outside Montevideo. Showing the city centre.");
  await expectSearchCentre(page, kinbite.server.city.centre);
});

test('a position timeout falls back to the city centre', async ({ kinbite, openApp }) => {
  const page = await openApp('about:blank', { as: await kinbite.newDiner(), ...mockPosition(CARRASCO) });
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/map?view=list');

  await expect(page.getByRole('alert')).toContainText("We couldn't find your position. Showing the city centre.");
  await expectSearchCentre(page, kinbite.server.city.centre);
});

test('a pin opens its card, which leads to Restaurant detail', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace({ name: 'Gochu House', category: 'korean', ...CIUDAD_VIEJA });
  const page = await openApp('/map', { as: await kinbite.newDiner(), ...mockPosition(CIUDAD_VIEJA) });
  await expectMapColor(page, colors.yellow, PIN_PIXEL_COUNT);

  await getMap(page).click();
  await expect(page.getByTestId('place-card')).toContainText(/Gochu House.*58% match/);
  await page.getByTestId('place-card').click();
  await expect(page).toHaveURL(`/restaurants/${place.id}`);
});

test('the mini map shows the place and opens the full map', async ({ kinbite, openApp }) => {
  test.slow();
  const place = await kinbite.addPlace({ name: 'Gochu House', category: 'korean', ...CIUDAD_VIEJA });
  const page = await openApp(`/restaurants/${place.id}`, { as: await kinbite.newDiner() });
  const miniMap = button(page, 'Open the map around Gochu House');

  await expect(page.getByText('No quick reviews yet')).toBeVisible();
  await miniMap.scrollIntoViewIfNeeded();
  await expectMapColor(page, colors.yellow, PIN_PIXEL_COUNT);
  await miniMap.click();
  await expect(page).toHaveURL(`/restaurants/${place.id}/map`);
  await expect(page.getByRole('region', { name: 'Gochu House' })).toBeVisible();
});

test('Search here moves the search centre until the map is recentred', async ({ kinbite, openApp }) => {
  const page = await openApp('/map', { as: await kinbite.newDiner(), ...mockPosition(CIUDAD_VIEJA) });
  await expectMapColor(page, colors.grey, PIN_PIXEL_COUNT);
  const initialStatus = await page.getByRole('status').textContent();

  await getMap(page).dragTo(getMap(page), { targetPosition: { x: 40, y: 250 }, steps: 3 });
  await button(page, 'Search here').click();
  await expect.poll(async () => Number((await getNearbyParams(page)).lng)).toBeGreaterThan(CIUDAD_VIEJA.lng + 0.005);
  await expect(page.getByRole('status')).not.toHaveText(initialStatus);

  await button(page, 'Recentre the map').click();
  await expect(page.getByRole('status')).toHaveText(initialStatus);
});

test('a radius with more than 200 places says that only the best are shown', async ({ kinbite, openApp }) => {
  const page = await openApp('/map?view=list', { as: await kinbite.newDiner(), ...mockPosition(CIUDAD_VIEJA) });
  await expect(page.getByRole('status')).toHaveText(/^\d+ places$/);

  await slider(page, 'Radius').fill('5');
  await expect(page.getByRole('status')).toContainText('Best 200 only');
});

test('the list alternative has the places of the selected category', async ({ kinbite, openApp }) => {
  await kinbite.addPlace({ name: 'Gochu House', category: 'korean', ...CARRASCO });
  await kinbite.addPlace({ name: 'La Esquina', category: 'pizza', ...CARRASCO });
  const page = await openApp('/map', { as: await kinbite.newDiner(), ...mockPosition(CARRASCO) });

  await radio(page, 'Korean').click();
  await button(page, 'Show as list').click();
  await expect(page.getByTestId('place-card')).toHaveText([/Gochu House/]);
});

test('Want to go opens the saved places on the map, at any distance', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace({ category: 'korean', ...CARRASCO });
  await diner.put(`/me/saved/${place.id}`);
  const page = await openApp('/saved', { as: diner, ...mockPosition(CIUDAD_VIEJA) });

  await button(page, 'Show as map').click();
  await expect(checkbox(page, 'Only places I want to go')).toBeChecked();
  await expect(page.getByRole('status')).toHaveText('1 place');
  await expectMapColor(page, colors.yellow, PIN_PIXEL_COUNT);
});

test('"Showing saved places" appears when the nearby index fails', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await kinbite.db.run(sql`ALTER TABLE ranked_places RENAME TO unavailable_index`);
  const page = await openApp('/map', { as: diner, ...mockPosition(CIUDAD_VIEJA) });

  await expect(page.getByRole('status')).toHaveText(/^Showing saved places · \d+ places$/);
});

test('the map renders with its attribution and ad, and makes no third-party request', async ({
  kinbite,
  openApp,
  appUrl,
}) => {
  const page = await openApp('about:blank', { as: await kinbite.newDiner(), ...mockPosition(CIUDAD_VIEJA) });
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto('/map');

  await expectMapColor(page, mapColors.water, 10_000);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await expect(page.getByTestId('ad')).toBeVisible();
  expect(origins).toEqual(new Set([appUrl, kinbite.url]));
});

test('the map renders when it is first opened offline', async ({ kinbite, openApp }) => {
  const page = await openApp('/pedia', { as: await kinbite.newDiner(), ...mockPosition(CIUDAD_VIEJA) });
  await page.waitForFunction(() => performance.getEntriesByName('map prefetched').length > 0);
  await page.context().setOffline(true);

  await tab(page, 'Map').click();
  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(page.getByRole('status')).toHaveText('Places will load when you reconnect');
  await expectMapColor(page, mapColors.water, 10_000);
});
