import { startKinbiteWithProvider } from '../support/social.js';
import { button, heading, tab } from './support/controls.js';
import { test as base, expect } from './support/fixtures.js';

const test = base.extend({
  async kinbite({ appUrl }, provide) {
    const kinbite = await startKinbiteWithProvider({ APP_URL: `${appUrl}/` });
    await provide(kinbite);
    await kinbite.stop();
  },
});

async function openProviderPopup(page) {
  const popupPromise = page.waitForEvent('popup');
  await button(page, 'Continue with Test logins').click();
  const popup = await popupPromise;
  await expect(heading(popup, 'Test logins')).toBeVisible();
  return popup;
}

async function signInWithProvider(page, loginName) {
  const popup = await openProviderPopup(page);
  await popup.getByRole('button', { name: loginName }).click();
}

test('a first social sign-in leads to Onboarding', async ({ openApp }) => {
  const page = await openApp('/');

  await signInWithProvider(page, 'Another diner');

  await expect(heading(page, 'What do you like?')).toBeVisible();
});

test('the moderator test login is offered the Moderation queue', async ({ openApp }) => {
  const page = await openApp('/');

  await signInWithProvider(page, 'A moderator');
  await tab(page, 'Me').click();

  await expect(button(page, 'Moderation queue')).toBeVisible();
});

test('cancelling at the provider shows no error', async ({ openApp }) => {
  const page = await openApp('/');

  await button(await openProviderPopup(page), 'Cancel').click();

  await expect(button(page, 'Continue with Test logins')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a redirect with a mismatched state shows an error', async ({ kinbite, openApp }) => {
  const page = await openApp('/');
  const popup = await openProviderPopup(page);

  await popup.evaluate((url) => location.assign(url), `${kinbite.url}/auth/social/local/return?code=code&state=wrong`);

  await expect(page.getByRole('alert')).toContainText('did not go through');
});
