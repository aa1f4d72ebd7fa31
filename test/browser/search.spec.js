import sql from 'sql-template-tag';
import { withBrokenSearchIndex } from '../support/search.js';
import { button, checkbox, field, getVisibleCards, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const SEARCH_FIELD = 'Restaurant, dish or area';

async function submitSearch(page, query) {
  await field(page, SEARCH_FIELD).fill(query);
  await field(page, SEARCH_FIELD).press('Enter');
}

let diner;

test.beforeEach(async ({ kinbite }) => {
  await kinbite.addPlace({ name: 'Gochu House', menuKeywords: ['bibimbap'], area: 'Cordón' });
  diner = await kinbite.newDiner();
});

test('changing the tab or reloading does not log a search again', async ({ kinbite, openApp }) => {
  const page = await openApp('/search', { as: diner });
  const getLoggedQueries = () => kinbite.db.values(sql`SELECT query FROM activity_events ORDER BY at`);
  await submitSearch(page, 'pizza');
  await expect.poll(getLoggedQueries).toEqual(['pizza']);

  await tab(page, 'Name').click();
  await page.reload();
  await expect(tab(page, 'Name')).toHaveAttribute('aria-selected', 'true');
  await submitSearch(page, 'pocitos');

  await expect.poll(getLoggedQueries).toEqual(['pizza', 'pocitos']);
});

test('tapping a recent search repeats it', async ({ openApp }) => {
  await diner.post('/activity', { type: 'search', query: 'pocitos' });
  const page = await openApp('/search', { as: diner });

  await button(page, 'pocitos').click();

  await expect(field(page, SEARCH_FIELD)).toHaveValue('pocitos');
  await expect(getVisibleCards(page, 'place-card').first()).toContainText('In Pocitos');
});

test('recent searches can be removed one by one or all at once', async ({ openApp }) => {
  for (const query of ['pizza', 'pocitos']) await diner.post('/activity', { type: 'search', query });
  const page = await openApp('/search', { as: diner });

  await button(page, 'Remove pizza').click();
  await expect(button(page, 'pizza')).toBeHidden();
  await expect(button(page, 'pocitos')).toBeVisible();

  await button(page, 'Clear all').click();
  await expect(page.getByText('What are you hungry for?')).toBeVisible();
});

test('a query with a typo shows the corrected query and its results', async ({ openApp }) => {
  const page = await openApp('/search?q=gochu+huose', { as: diner });

  await expect(page.getByText('Showing results for “gochu house”')).toBeVisible();
  await expect(getVisibleCards(page, 'place-card')).toHaveText([/Gochu House/]);
});

test('a query without results offers the map', async ({ openApp }) => {
  const page = await openApp('/search?q=Zzyzx+Diner', { as: diner });
  await expect(page.getByText('No places found')).toBeVisible();

  await button(page, 'Try the map').click();

  await expect(tab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
});

test('search says "Showing saved places" while its index fails', async ({ kinbite, openApp }) => {
  const page = await openApp('/search', { as: diner });

  await withBrokenSearchIndex(kinbite, async () => {
    await submitSearch(page, 'gochu');
    await expect(page.getByText('Showing saved places')).toBeVisible();
    await expect(getVisibleCards(page, 'place-card')).toHaveText([/Gochu House/]);
  });

  await submitSearch(page, 'bibimbap');
  await expect(getVisibleCards(page, 'place-card')).toHaveText([/On the menu/]);
  await expect(page.getByText('Showing saved places')).toBeHidden();
});

test('a place bookmarked in the results is listed under "Want to go"', async ({ openApp }) => {
  const page = await openApp('/saved', { as: diner });
  await button(page, 'Find a place').click();
  await submitSearch(page, 'gochu');

  await checkbox(page, 'Want to go: Gochu House').click();
  await button(page, 'Back').click();

  await expect(field(page, SEARCH_FIELD)).toBeHidden();
  await expect(getVisibleCards(page, 'place-card')).toHaveText([/Gochu House/]);
});

test('a bookmark is set optimistically and rolled back when the server rejects it', async ({ openApp }) => {
  const page = await openApp('/search?q=gochu', { as: diner });
  const bookmark = checkbox(page, 'Want to go: Gochu House');
  const interceptedRoute = new Promise((resolve) => page.route('**/me/saved/*', resolve, { times: 1 }));

  await bookmark.click();
  await expect(bookmark).toBeChecked();

  const route = await interceptedRoute;
  const headers = { 'access-control-allow-origin': '*' };
  await route.fulfill({ status: 422, headers, json: { code: 'invalid_input', message: 'Rejected.' } });
  await expect(page.getByText('Rejected.')).toBeVisible();
  await expect(bookmark).not.toBeChecked();
});
