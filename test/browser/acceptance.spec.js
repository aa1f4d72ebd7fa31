import { colors } from '@kinbite/app/theme.js';
import { openTable } from '../support/tables.js';
import {
  button,
  checkbox,
  field,
  getVisibleCards,
  heading,
  radio,
  slider,
  tab,
  textsInOrder,
} from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMapColor, expectSearchCentre, PIN_PIXEL_COUNT } from './support/map.js';
import { expectMessages, getTableCards, sendMessage } from './support/mates.js';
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
  const getKoreanWeight = async () => (await diner.get('/me')).profile.categoryWeights.korean;
  expect(await getKoreanWeight()).toBe(0.7);

  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  await fillQuickReview(page, 'Fiery stew, huge portions');
  await button(page, 'Post review').click();
  await expect(page.getByTestId('review-card')).toContainText('Fiery stew, huge portions');

  await button(page, 'Back').click();
  await tab(page, 'Pedia').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page.getByTestId('visit-card')).toContainText(place.name);
  expect(await getKoreanWeight()).toBe(0.75);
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

test('acceptance 5: Tabs kept apart', async ({ kinbite, openApp }) => {
  const author = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  await author.review(place, { line: 'Said in a line' });
  await author.reviewInDetail(place, { body: 'Said at some length, and with care.' });

  const page = await openApp(`/restaurants/${place.id}`, { as: await kinbite.newDiner() });
  const cards = page.getByTestId('review-card');

  await expect(cards).toHaveText([/Said in a line/]);
  await tab(page, 'Detailed 1').click();
  await expect(cards).toHaveText([/Said at some length/]);
  await tab(page, 'Quick 1').click();
  await expect(cards).toHaveText([/Said in a line/]);
});

test('acceptance 6: Search', async ({ kinbite, openApp }) => {
  await kinbite.addPlace({ name: 'Gochu House', menuKeywords: ['bibimbap'] });
  const diner = await kinbite.newDiner();
  const page = await openApp('/', { as: diner });

  await button(page, 'Restaurant, dish or area').click();
  await field(page, 'Restaurant, dish or area').fill('bibimbap');
  await page.keyboard.press('Enter');

  await expect(tab(page, 'Menu')).toHaveAttribute('aria-selected', 'true');
  await expect(getVisibleCards(page, 'place-card')).toHaveText([/Gochu House.*On the menu: bibimbap/]);
  await expect.poll(() => diner.all('/me/searches')).toMatchObject([{ query: 'bibimbap' }]);
});

test('acceptance 7: Map without permission', async ({ kinbite, openApp }) => {
  const page = await openApp('/map', { as: await kinbite.newDiner(), permissions: [] });

  await expect(page.getByRole('alert')).toContainText('Location is off. Showing the city centre.');
  await expectSearchCentre(page, kinbite.server.city.centre);
  await expectMapColor(page, colors.grey, PIN_PIXEL_COUNT);
  await button(page, 'Open settings').click();
  await expect(page.getByText('Allow Location')).toBeVisible();
});

test('acceptance 8: Mate request fills', async ({ kinbite, openApp }) => {
  await kinbite.addPlace({ name: 'Gochu House' });
  const host = await kinbite.newDiner({ nickname: 'chili_fan', spicySalty: 5 });
  const guest = await kinbite.newDiner({ nickname: 'soup_season', spicySalty: 4 });

  const hostPage = await openApp('/mates', { as: host });
  await button(hostPage, 'Find a mate').click();
  await field(hostPage, 'Restaurant, dish or area').fill('gochu');
  await hostPage.getByRole('button', { name: 'Gochu House' }).click();
  await radio(hostPage, '1').click();
  await field(hostPage, 'Note').fill('The hot pot is for two.');
  await button(hostPage, 'Post request').click();
  await expect(heading(hostPage, 'Your table')).toBeVisible();

  const guestPage = await openApp('/mates', { as: guest });
  await expect(getTableCards(guestPage)).toContainText(/The hot pot is for two.*1 seat left.*Host 92% like you/);
  await button(guestPage, 'Apply').click();

  await expect(hostPage.getByRole('group', { name: 'soup_season' })).toContainText('92% like you');
  await button(hostPage, 'Accept').click();
  await expect(getTableCards(hostPage).last()).toContainText('Full');

  await button(hostPage, 'Chat').click();
  await sendMessage(hostPage, 'See you at the door');
  await tab(guestPage, 'My tables (1)').click();
  await expect(getTableCards(guestPage)).toContainText('Full');
  await button(guestPage, 'Chat · 1 new').click();
  await sendMessage(guestPage, '네, 좋아요');

  for (const page of [hostPage, guestPage]) {
    await expectMessages(page, ['See you at the door', '네, 좋아요']);
    await expect(page.getByText('58% match for the table')).toBeVisible();
  }
});

test('acceptance 9: Offline review', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const page = await openApp('/', { as: diner });
  await getVisibleCards(page, 'place-card').first().click();
  await expect(page.getByText('No quick reviews yet')).toBeVisible();
  await page.context().setOffline(true);

  await fillQuickReview(page, 'Fiery stew, huge portions');
  await button(page, 'Post review').click();
  await expect(getVisibleCards(page, 'review-card')).toHaveText([/Queued.*Fiery stew/]);
  await expect(tab(page, 'Quick 1')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Pedia').click();
  await expect(getVisibleCards(page, 'visit-card')).toHaveText([/Queued.*Fiery stew/]);
  await expect(page.getByText('Offline. 1 review will send later.')).toBeVisible();
  expect(await diner.all('/me/visits')).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('Queued')).toBeHidden();
  await expect(getVisibleCards(page, 'visit-card')).toHaveText([/Fiery stew/]);
  expect(await diner.all('/me/visits')).toMatchObject([{ review: { line: 'Fiery stew, huge portions' } }]);
});

test('acceptance 10: Data deletion', async ({ kinbite, openApp }) => {
  const [author, reader, place] = await Promise.all([kinbite.newDiner(), kinbite.newDiner(), kinbite.addPlace()]);
  await author.review(place, { line: 'Good dumplings' });
  const readerPageBefore = await openApp(`/restaurants/${place.id}`, { as: reader });
  await expect(readerPageBefore.getByText('Good dumplings')).toBeVisible();
  await readerPageBefore.close();

  const page = await openApp('/me', { as: author });
  await button(page, 'Settings').click();
  await button(page, 'Delete my data').click();
  await button(page.getByRole('dialog'), 'Delete my data').click();

  await expect(heading(page, 'Deletion pending')).toBeInViewport();
  const readerPageAfter = await openApp(`/restaurants/${place.id}`, { as: reader });
  await expect(tab(readerPageAfter, 'Quick 0')).toBeVisible();
  await expect(readerPageAfter.getByText('Good dumplings')).toBeHidden();
});

test('acceptance 11: Own request', async ({ kinbite, openApp }) => {
  const host = await kinbite.newDiner();
  const table = await openTable(kinbite, host);
  const otherPage = await openApp('/mates', { as: await kinbite.newDiner() });
  await expect(button(otherPage, 'Apply')).toBeVisible();

  const hostPage = await openApp('/mates', { as: host });
  await expect(getTableCards(hostPage)).toContainText('You host');
  await expect(button(hostPage, 'Apply')).toHaveCount(0);
  await hostPage.getByRole('button', { name: table.restaurant.name }).click();
  await expect(heading(hostPage, 'Your table')).toBeVisible();
  await expect(button(hostPage, 'Apply')).toHaveCount(0);

  const response = await host.try.post(`/mate-requests/${table.id}/applications`, {});
  expect(response).toMatchObject({ status: 422, body: { code: 'own_request' } });
});
