import { button, heading, radio } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const RECOMMENDATIONS = /\/recommendations(\?|$)/;

test('a list recovers from an error, filters, pages on, and is readable when the server is not', async ({
  kinbite,
  openApp,
}) => {
  await kinbite.addPlaces(Array.from({ length: 45 }, (_, index) => ({ name: `Oven ${index}`, category: 'pizza' })));
  const page = await openApp('/', { as: await kinbite.newDiner({ categories: ['korean', 'pizza'] }) });
  const cards = page.getByTestId('place-card');
  await expect(cards.first()).toBeVisible();

  await page.route(RECOMMENDATIONS, (route) => route.abort());
  await radio(page, 'Pizza').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText("Kinbite can't be reached")).toBeVisible();
  await page.unroute(RECOMMENDATIONS);
  await button(page, 'Retry').click();
  await expect(cards.first()).toContainText('Pizza');

  const secondPage = page.waitForResponse(/\/recommendations\?.*cursor=/);
  await cards.first().hover();
  await page.mouse.wheel(0, 3000);
  await secondPage;
  await expect(page.getByTestId('ad').first()).toBeVisible();

  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toMatch(/"pageParams":\[null,"/);
  await page.route(`${kinbite.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('alert').first()).toContainText('Offline');
  await expect(radio(page, 'Pizza')).toBeChecked();
  await expect(cards.first()).toContainText('Pizza');

  await page.unrouteAll();
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' })).toBeHidden();
});

test('a tapped card gives its place a header at once, and the view is logged after the detail is read', async ({
  kinbite,
  openApp,
}) => {
  const place = await kinbite.addPlace({ name: 'Gochu House' });
  await (await kinbite.newDiner()).reviewInDetail(place);
  const page = await openApp('/', { as: await kinbite.newDiner() });
  const views = [];
  page.on('request', (request) => request.url().endsWith('/activity') && views.push(request.postDataJSON()));
  const heldDetail = new Promise((hold) => page.route(`${kinbite.url}/restaurants/${place.id}`, hold));

  await page.getByTestId('place-card').getByText(place.name).click();
  await expect(heading(page, place.name)).toBeVisible();
  expect(views).toEqual([]);

  await (await heldDetail).continue();
  await expect.poll(() => views).toEqual([{ type: 'view', restaurantId: place.id }]);
});
