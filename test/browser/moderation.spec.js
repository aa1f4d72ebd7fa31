import { banAccount } from '../support/accounts.js';
import { targetOf } from '../support/reports.js';
import { button, field, radio, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a report goes from a diner to a moderator to a hidden review', async ({ kinbite, openApp }) => {
  const [author, reader, place] = await Promise.all([kinbite.newDiner(), kinbite.newDiner(), kinbite.addPlace()]);
  await author.review(place, { line: 'Cheap watches here' });

  const readerPage = await openApp(`/restaurants/${place.id}`, { as: reader });
  await readerPage.getByRole('button', { name: /^Report/ }).click();
  await radio(readerPage, 'Spam or advertising').click();
  await field(readerPage, 'Tell us more').fill('Not about food');
  await button(readerPage, 'Send report').click();
  await expect(readerPage.getByText('A moderator will look at it')).toBeVisible();
  await readerPage.close();

  const moderatorPage = await openApp('/me', { as: await kinbite.newModerator() });
  await button(moderatorPage, 'Moderation queue').click();
  await expect(moderatorPage.getByTestId('case')).toContainText(/Test Kitchen.*Cheap watches here.*Not about food/);
  await button(moderatorPage, 'Hide').click();

  await expect(moderatorPage.getByText('No open reports')).toBeVisible();
  expect(await reader.all(`/restaurants/${place.id}/reviews`)).toEqual([]);
});

test('a ban from the queue signs the diner out with the contact address', async ({ kinbite, openApp }) => {
  const [diner, moderator] = await Promise.all([kinbite.newDiner(), kinbite.newModerator()]);
  await moderator.post('/reports', { ...targetOf('user', diner), reason: 'Spam' });
  const moderatorPage = await openApp('/moderation', { as: moderator });

  await button(moderatorPage, 'Ban').click();
  await field(moderatorPage, 'Reason').fill('Sells watches');
  await button(moderatorPage.getByRole('dialog'), 'Ban').click();
  await expect(moderatorPage.getByText('No open reports')).toBeVisible();

  const dinerPage = await openApp('/', { as: diner });
  await expect(dinerPage.getByRole('alert')).toContainText(/data deleted, write to hello@kinbite\.example/);
});

test('an action is undone from the log', async ({ kinbite, openApp }) => {
  const [diner, moderator] = await Promise.all([kinbite.newDiner(), kinbite.newModerator()]);
  await banAccount(moderator, diner);
  const page = await openApp('/moderation', { as: moderator });

  await tab(page, 'Log').click();
  await button(page, 'Undo').click();

  await expect.poll(async () => (await diner.try.get('/me')).status).toBe(200);
});

test('a diner cannot open the Moderation queue by its link', async ({ kinbite, openApp }) => {
  const page = await openApp('/moderation', { as: await kinbite.newDiner() });

  await expect(page.getByText('Only moderators can open this')).toBeVisible();
});
