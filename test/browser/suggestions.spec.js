import { button, checkbox, field, radio, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

/** Sends the form and closes `page`, whose software-rendered map would slow down the moderator's page. */
async function sendSuggestion(page) {
  await button(page, 'Send suggestion').click();
  await expect(page.getByText('It will show once a moderator has checked it.')).toBeVisible();
  await page.close();
}

/** Approves the only queued suggestion on the Moderation screen, after checking that it shows `expectedText`. */
async function approveSuggestion({ kinbite, openApp }, expectedText) {
  const page = await openApp('/moderation', { as: await kinbite.newModerator() });
  await tab(page, 'Places').click();
  await expect(page.getByTestId('suggestion-card')).toContainText(expectedText);
  await button(page, 'Approve').click();
  await expect(page.getByText('No suggestions waiting')).toBeVisible();
}

test('a missing place added from Search is found after approval', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const page = await openApp('/search?q=Jangteo', { as: diner });
  await button(page, 'Add a missing place').click();
  await radio(page, 'Korean').click();
  await checkbox(page, 'The pin is on the door').click();
  await sendSuggestion(page);

  await approveSuggestion({ kinbite, openApp }, 'Jangteo');

  expect(await diner.all('/search?tab=name&q=Jangteo')).toMatchObject([{ name: 'Jangteo', category: 'korean' }]);
});

test('a missing place added from Me needs a position', async ({ kinbite, openApp }) => {
  const page = await openApp('/me', { as: await kinbite.newDiner() });
  await button(page, 'Add a missing place').click();
  await field(page, 'Name').fill('Jangteo');
  await radio(page, 'Korean').click();

  await button(page, 'Send suggestion').click();

  await expect(page.getByText('Still needed: Position')).toBeInViewport();
});

test('a name corrected from Restaurant detail changes after approval', async ({ kinbite, openApp }) => {
  const [diner, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace({ name: 'El Fogom' })]);
  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  await button(page, 'Closed or wrong details').click();
  await field(page, 'Name').fill('El Fogón Sur');
  await sendSuggestion(page);

  await approveSuggestion({ kinbite, openApp }, 'Now: El Fogom');

  expect((await diner.get(`/restaurants/${place.id}`)).name).toBe('El Fogón Sur');
});

test('a place reported closed from Restaurant detail closes after approval', async ({ kinbite, openApp }) => {
  const [diner, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace()]);
  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  await button(page, 'Closed or wrong details').click();
  await radio(page, 'Closed').click();
  await sendSuggestion(page);

  await approveSuggestion({ kinbite, openApp }, 'Closed');

  expect((await diner.get(`/restaurants/${place.id}`)).closed).toBe(true);
});
