import { tableForTwo } from '../support/tables.js';
import { button, field, getVisibleCards, heading } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a failed submit names the missing fields that are off screen', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}/detailed-review`, { as: await kinbite.newDiner() });
  await field(page, 'Tell the whole story').fill('One pot feeds three, and it is properly hot.');

  await button(page, 'Post review').click();

  await expect(page.getByText('Still needed: Would you go again? · How did it taste?')).toBeInViewport();
});

test('a second review on one day offers to edit the first', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  await diner.review(place, { line: 'Written at lunch' });
  const page = await openApp(`/restaurants/${place.id}/quick-review`, { as: diner });
  await expect(page.getByText('You already wrote a quick review here today.')).toBeVisible();

  await button(page, 'Edit review').click();

  await expect(field(page, 'In one line')).toHaveValue('Written at lunch');
});

test('editing a review offline keeps the queued change of its date', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await diner.review(await kinbite.addPlace({ name: 'Gochu House' }));
  const page = await openApp('/pedia', { as: diner });
  await button(page, 'Edit: Gochu House').click();
  await page.context().setOffline(true);
  await page.getByLabel('Date of visit').fill('2024-03-09');

  await button(page, 'Edit review').click();
  await field(page, 'In one line').fill('Edited offline');
  await button(page, 'Save changes').click();

  await expect(getVisibleCards(page, 'visit-card')).toContainText('Edited offline');
  await expect(heading(page, '9 Mar 2024')).toBeVisible();
});

test('an unsent chat message survives a restart', async ({ kinbite, openApp }) => {
  const { table, guest } = await tableForTwo(kinbite);
  const page = await openApp(`/tables/${table.id}/chat`, { as: guest });
  await field(page, 'Message').fill('Half written');

  await page.reload();

  await expect(field(page, 'Message')).toHaveValue('Half written');
});

test('a diner without a profile is asked for one before a form opens', async ({ kinbite, openApp }) => {
  const page = await openApp('/suggest', { as: await kinbite.signIn() });

  await expect(button(page, 'Finish my taste profile')).toBeVisible();
  await expect(button(page, 'Send suggestion')).toBeHidden();
});
