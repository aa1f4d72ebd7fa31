import { button } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('Home loads only its first page while a linked screen covers it', async ({ kinbite, openApp }) => {
  const page = await openApp('about:blank', { as: await kinbite.newDiner() });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto('/settings');
  await expect(page.getByTestId('place-card').first()).toBeAttached();
  await button(page, 'Blocked diners').click();
  await expect(page.getByText('You have blocked nobody')).toBeVisible();

  expect(requestUrls.filter((url) => url.includes('cursor='))).toEqual([]);
});
