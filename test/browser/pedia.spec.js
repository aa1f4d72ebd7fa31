import { readFile } from 'node:fs/promises';
import { button, checkbox, field, heading, slider } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

async function openPedia({ kinbite, openApp }) {
  const diner = await kinbite.newDiner();
  const [korean, cafe] = await kinbite.addPlaces([{ name: 'Gochu House' }, { name: 'Café Sol', category: 'cafe' }]);
  await diner.review(korean, { line: 'Fiery stew' });
  await diner.review(cafe, { line: 'Too sweet', tasteScore: 2, revisit: false });
  const page = await openApp('/pedia', { as: diner });
  return { diner, page, cards: page.getByTestId('visit-card') };
}

test('a review is found, edited and moved to another date in the Pedia', async ({ kinbite, openApp }) => {
  const { diner, page, cards } = await openPedia({ kinbite, openApp });

  await button(page, 'Search your Pedia').click();
  await field(page, 'Search your Pedia').fill('cafe');
  await expect(cards).toHaveText([/Too sweet/]);

  await button(page, 'Edit: Café Sol').click();
  await page.getByLabel('Date of visit').fill('2024-03-09');
  await button(page, 'Edit review').click();
  await field(page, 'In one line').fill('Grew on me');
  await button(page, 'Save changes').click();

  await expect(heading(page, '9 Mar 2024')).toBeVisible();
  await expect(cards).toHaveText([/Grew on me/]);
  expect((await diner.all('/me/visits'))[1]).toMatchObject({ visitedOn: '2024-03-09', review: { line: 'Grew on me' } });
});

test('deleting a review keeps its visit, and deleting a visit removes both', async ({ kinbite, openApp }) => {
  const { diner, page, cards } = await openPedia({ kinbite, openApp });

  await button(page, 'Delete: Gochu House').click();
  await button(page, 'Delete only the review').click();
  await button(page, 'Delete: Café Sol').click();
  await button(page, 'Delete visit').click();

  await expect(cards).toHaveText([/Gochu House.*No review yet/]);
  await expect.poll(() => diner.all('/me/visits')).toMatchObject([{ review: null }]);
});

test('the shared CSV file is byte for byte the server’s', async ({ kinbite, openApp }) => {
  const { diner, page } = await openPedia({ kinbite, openApp });

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);

  expect(await readFile(await download.path())).toEqual(await diner.get('/me/visits/export'));
});

test('a learned weight is set and reset on the Taste profile', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await diner.review(await kinbite.addPlace());
  const page = await openApp('/taste', { as: diner });

  await button(page, 'Korean, 0.75').click();
  await slider(page, 'Weight').fill('95');
  await button(page, 'Save').click();
  await expect(button(page, 'Korean, 0.95')).toBeVisible();

  await button(page, 'Reset learned data').click();
  await button(page, 'Reset').click();
  await expect(button(page, 'Korean, 0.70')).toBeVisible();
});

test('axes and categories are edited from the Taste profile', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const page = await openApp('/taste', { as: diner });

  await button(page, 'Edit my taste').click();
  await slider(page, 'Spicy and salty').fill('5');
  await checkbox(page, 'Pizza').click();
  await button(page, 'Save').click();

  await expect(button(page, 'Pizza, 0.70')).toBeVisible();
  expect((await diner.get('/me')).profile).toMatchObject({ spicySalty: 5, categories: ['korean', 'pizza'] });
});
