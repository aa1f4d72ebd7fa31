import { plainPicture } from '../support/reviews.js';
import { button, field, getVisibleCards, heading, radio, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillQuickReview } from './support/steps.js';

/** Opens a place as a new diner, then disconnects. */
async function openPlaceOffline({ kinbite, openApp }) {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  await expect(page.getByText('No quick reviews yet')).toBeVisible();
  await page.context().setOffline(true);
  return { diner, place, page };
}

/** Cold-starts the app at `path` with the API unreachable. The browser is online only to load the bundle. */
async function restartOffline(page, kinbite, path) {
  await page.route(`${kinbite.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
}

test('a detailed review keeps its photo through restarts, as a draft and when queued', async ({ kinbite, openApp }) => {
  const { diner, page } = await openPlaceOffline({ kinbite, openApp });
  const photo = button(page, 'Photo 1 of 1').locator('img');
  await button(page, 'Write detailed review').click();
  await radio(page, 'Yes').click();
  await radio(page, '4 stars').click();
  await field(page, 'Tell the whole story').fill('One pot feeds three, and it is properly hot.');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles({ name: 'stew.png', mimeType: 'image/png', buffer: await plainPicture(80).png().toBuffer() });
  await expect(photo).toBeVisible();

  await restartOffline(page, kinbite, page.url());
  await button(page, 'Post review').click();
  await expect(getVisibleCards(page, 'review-card')).toContainText('Queued');
  await restartOffline(page, kinbite, '/pedia');
  await expect(photo).toHaveJSProperty('naturalWidth', 80);

  await page.context().setOffline(false);
  await expect(page.getByText('Queued')).toBeHidden();
  expect(await diner.all('/me/visits')).toMatchObject([{ review: { tasteScore: 4, photoUrls: [expect.any(String)] } }]);
});

test('a refused review shows its reason in the Pedia and reopens as a draft', async ({ kinbite, openApp }) => {
  const { diner, place, page } = await openPlaceOffline({ kinbite, openApp });
  await diner.review(place, { line: 'From another phone' });
  await fillQuickReview(page, 'Written offline');
  await button(page, 'Post review').click();
  await expect(getVisibleCards(page, 'review-card')).toContainText('Queued');
  await button(page, 'Back').click();
  await tab(page, 'Pedia').click();

  await page.context().setOffline(false);

  await expect(getVisibleCards(page, 'refused-draft-card')).toContainText('You already wrote this kind of review');
  await button(page, 'Open draft').click();
  await expect(field(page, 'In one line')).toHaveValue('Written offline');
});

test('a draft survives leaving the form, until it is discarded', async ({ kinbite, openApp }) => {
  const { page } = await openPlaceOffline({ kinbite, openApp });
  await fillQuickReview(page, 'Half a thou');
  await button(page, 'Back').click();
  await button(page, 'Write quick review').click();
  await expect(field(page, 'In one line')).toHaveValue('Half a thou');

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();

  await expect(field(page, 'In one line')).toHaveValue('');
  await expect(page.getByText('Draft saved')).toBeHidden();
});

test('recommendations, an opened place and the Pedia are readable after an offline cold start', async ({
  kinbite,
  openApp,
}) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace({ name: 'Gochu House' });
  await diner.review(place, { line: 'Posted yesterday' });
  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  await expect(getVisibleCards(page, 'review-card')).toContainText('Posted yesterday');
  await expect(page.getByText('1 visit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(getVisibleCards(page, 'place-card').first()).toBeVisible();
  await page.context().setOffline(true);

  await restartOffline(page, kinbite, '/');

  await expect(getVisibleCards(page, 'place-card').first()).toContainText('% match');
  await tab(page, 'Pedia').click();
  await page.getByRole('link', { name: /Gochu House/ }).click();
  await expect(heading(page, 'Gochu House')).toBeVisible();
  await expect(getVisibleCards(page, 'review-card')).toContainText('Posted yesterday');
});

test('signing out warns of queued writes', async ({ kinbite, openApp }) => {
  const { page } = await openPlaceOffline({ kinbite, openApp });
  await button(page, 'I ate here').click();
  await expect(page.getByText('1 visit')).toBeVisible();
  await restartOffline(page, kinbite, '/settings');

  await button(page, 'Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('1 change has not been sent yet');
});
