import { json } from 'node:stream/consumers';
import { requestDeletion } from '../support/accounts.js';
import { button, field, heading, radio } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { fillQuickReview } from './support/steps.js';

test('a pending deletion can be cancelled', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await requestDeletion(diner);
  const page = await openApp('/settings', { as: diner });
  await expect(page.getByText(/^To be erased: .*\d/)).toBeVisible();

  await button(page, 'Keep my account').click();

  await expect(button(page, 'Delete my data')).toBeVisible();
  expect(await diner.get('/me')).toMatchObject({ deletionRequestedAt: null });
});

test('a pending deletion replaces the review form with a notice', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  await requestDeletion(diner);

  const page = await openApp(`/restaurants/${place.id}/quick-review`, { as: diner });

  await expect(page.getByText('Deletion pending')).toBeVisible();
  await expect(button(page, 'Post review')).toBeHidden();
});

test('Delete my data removes the drafts from the phone', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}`, { as: await kinbite.newDiner() });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await fillQuickReview(page, 'Never posted');
  await page.goto('/settings');
  expect(await readStorage()).toContain('Never posted');

  await button(page, 'Delete my data').click();
  await button(page.getByRole('dialog'), 'Delete my data').click();

  await expect.poll(readStorage).not.toContain('Never posted');
});

test.describe('Settings', () => {
  let diner;
  let page;

  test.beforeEach(async ({ kinbite, openApp }) => {
    diner = await kinbite.newDiner();
    page = await openApp('/settings', { as: diner });
  });

  test('saves a notification toggle', async () => {
    await page.getByRole('switch', { name: 'Chat messages' }).click();

    await expect.poll(() => diner.get('/me/notifications')).toMatchObject({ messages: false, decisions: true });
  });

  test('downloads the diner’s data as JSON', async () => {
    const downloadPromise = page.waitForEvent('download');
    await button(page, 'Download my data').click();
    const download = await downloadPromise;

    expect(await json(await download.createReadStream())).toMatchObject({ account: { email: diner.email } });
  });

  test('unblocks a diner', async ({ kinbite }) => {
    const blockedDiner = await kinbite.newDiner({ nickname: 'spammer' });
    await diner.put(`/me/blocks/${blockedDiner.id}`);

    await button(page, 'Blocked diners').click();
    await button(page, 'Unblock spammer').click();

    await expect(page.getByText('You have blocked nobody')).toBeVisible();
  });

  test('keeps the chosen language after a restart', async () => {
    await radio(page, '한국어').click();
    await expect(heading(page, '설정')).toBeVisible();

    await page.reload();

    await expect(heading(page, '설정')).toBeVisible();
  });

  test('signs out everywhere', async ({ kinbite }) => {
    const otherSession = await kinbite.signIn(diner.email);

    await button(page, 'Sign out everywhere').click();
    await button(page.getByRole('dialog'), 'Sign out').click();

    await expect(field(page, 'E-mail')).toBeVisible();
    expect((await otherSession.try.get('/me')).status).toBe(401);
  });
});
