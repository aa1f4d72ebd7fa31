import { button, checkbox, field, heading, slider, tab, textsInOrder } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillQuickReview, signInByCode } from './support/steps.js';

test('acceptance 1: First-time setup', async ({ kinbite, openApp }) => {
  const page = await openApp('/');
  await signInByCode(page, kinbite);

  await button(page, 'Show my matches').click();
  await expect(page.getByRole('alert')).toHaveText(['Pick at least 1.', 'Fill this in.']);

  await slider(page, 'Spicy and salty').fill('5');
  await checkbox(page, 'Korean').click();
  await field(page, 'Nickname').fill('chili_fan');
  const saved = page.waitForResponse('**/me/profile');
  await button(page, 'Show my matches').click();
  expect((await (await saved).json()).profile).toMatchObject({ spicySalty: 5, categories: ['korean'] });

  await expect(heading(page, 'For you')).toBeVisible();
  const cards = page.getByTestId('place-card');
  await expect(cards.first()).toContainText(/58% match.*You like Korean/);
  for (const text of await cards.allInnerTexts()) expect(text).toMatch(/\d+% match.*Not rated yet/s);
  await cards.first().click();
  await expect(page.getByText('No quick reviews yet')).toBeVisible();
});

test('acceptance 2: Quick review', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner({ categories: ['korean'] });
  const place = await kinbite.addPlace({ category: 'korean' });
  const koreanWeight = async () => (await diner.get('/me')).profile.categoryWeights.korean;
  expect(await koreanWeight()).toBe(0.7);

  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  await fillQuickReview(page, 'Fiery stew, huge portions');
  await button(page, 'Post review').click();
  await expect(page.getByTestId('review-card')).toContainText('Fiery stew, huge portions');

  await button(page, 'Back').click();
  await tab(page, 'Pedia').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page.getByTestId('visit-card')).toContainText(place.name);
  expect(await koreanWeight()).toBe(0.75);
});

test('acceptance 3: Long comment blocked', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}`, { as: diner });

  await fillQuickReview(page, 'a'.repeat(61));
  await button(page, 'Post review').click();
  await expect(page.getByText('61/60')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Use at most 60 characters.');
  expect(await diner.all('/me/visits')).toEqual([]);

  await field(page, 'In one line').fill(`${'a'.repeat(59)}👨‍👩‍👧`);
  await expect(page.getByText('60/60')).toBeVisible();
  await button(page, 'Post review').click();
  await expect(page.getByTestId('review-card')).toHaveCount(1);
});

test('acceptance 4: Similar-taste first', async ({ kinbite, openApp }) => {
  const taste = { sweetSalty: 1, spicySalty: 5, moist: 5 };
  const reader = await kinbite.newDiner(taste);
  const alike = await kinbite.newDiner(taste);
  const opposite = await kinbite.newDiner({ sweetSalty: 5, spicySalty: 1, moist: 1 });
  const place = await kinbite.addPlace();
  await alike.review(place, { line: 'Older' });
  await opposite.review(place, { line: 'Newer' });

  const page = await openApp(`/restaurants/${place.id}`, { as: reader });

  await expect
    .poll(() => textsInOrder(page.getByTestId('review-card')))
    .toEqual([expect.stringMatching(/100% like you.*Older/s), expect.stringMatching(/\b0% like you.*Newer/s)]);
});
