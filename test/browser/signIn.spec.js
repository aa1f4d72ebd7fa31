import sql from 'sql-template-tag';
import { banAccount } from '../support/accounts.js';
import { lastSignInMail } from '../support/diners.js';
import { button, field, heading, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { askForMail, enterCode, signInByCode } from './support/steps.js';

test('a mailed link outlives a scanner, signs in on a tap, and works once', async ({ kinbite, openApp }) => {
  const { email } = await kinbite.newDiner();
  const { link } = await askForMail(await openApp('/'), kinbite, email);

  async function followLink() {
    const page = await openApp(link);
    await page.getByRole('link', { name: 'Open Kinbite' }).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    return page;
  }
  const scanner = await followLink();
  const page = await followLink();

  await button(page, 'Sign in').click();
  await expect(heading(page, 'For you')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'For you')).toBeVisible();

  await button(scanner, 'Sign in').click();
  await expect(scanner.getByRole('alert')).toContainText('already used');
  await button(scanner, 'Get a new link').click();
  await expect(field(scanner, 'E-mail')).toBeVisible();
});

test('mistakes are explained, and the link that was opened is followed after signing in', async ({
  kinbite,
  openApp,
}) => {
  const { email } = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}`);

  await field(page, 'E-mail').fill('not an address');
  await button(page, 'Send me a sign-in link').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  const { code } = await askForMail(page, kinbite, email);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await button(page, 'Send it again').click();
  await expect(page.getByText('A new mail is on its way')).toBeVisible();
  await enterCode(page, lastSignInMail(kinbite.inbox, email).code);
  await expect(heading(page, place.name)).toBeVisible();
});

test('signing out ends the session and leaves the next diner nothing', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await diner.review(await kinbite.addPlace(), { line: 'My own words' });
  const page = await openApp('/pedia', { as: diner });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('My own words');

  await tab(page, 'Me').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
  expect((await diner.try.get('/me')).status).toBe(401);
  await expect.poll(stored).not.toContain('My own words');

  await signInByCode(page, kinbite);
  await expect(heading(page, 'What do you like?')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Finish my taste profile')).toBeVisible();
  await tab(page, 'Pedia').click();
  await expect(page.getByText('Your Pedia is empty')).toBeVisible();
});

test('a banned diner is signed out with a notice, in the phone’s language', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await kinbite.db.run(sql`UPDATE users SET banned = true WHERE id = ${diner.id}`);

  const page = await openApp('/', { as: diner, locale: 'ko-KR' });

  await expect(field(page, '이메일')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/[가-힣].*hello@kinbite\.example/);
});

test('a banned diner who signs in again gets the notice', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  await banAccount(await kinbite.newModerator(), diner);
  await kinbite.guest.post('/auth/magic', { email: diner.email });
  const page = await openApp(`/sign-in?token=${lastSignInMail(kinbite.inbox, diner.email).token}`);

  await button(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toContainText(/banned.*hello@kinbite\.example/);
});

test('Sign-in shows no provider button when the server has no provider', async ({ openApp }) => {
  const page = await openApp('/');

  await Promise.all([page.waitForResponse('**/auth/providers'), page.reload()]);

  await expect(page.getByRole('button')).toHaveText(['Send me a sign-in link', 'About and privacy']);
});

test('the privacy notice opens without a session', async ({ openApp }) => {
  const page = await openApp('/');

  await button(page, 'About and privacy').click();

  await expect(heading(page, 'What we keep')).toBeVisible();
  await expect(page.getByText('hello@kinbite.example')).toBeVisible();
});
