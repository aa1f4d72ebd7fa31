import { expect } from '@playwright/test';
import { lastSignInMail, newAddress } from '../../support/diners.js';
import { button, field, radio } from './controls.js';

/** Asks for a sign-in mail on the Sign-in screen, and gives its `{ link, token, code }`. */
export async function askForMail(page, kinbite, email = newAddress()) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send me a sign-in link').click();
  await expect(field(page, '6-digit code')).toBeVisible();
  return lastSignInMail(kinbite.inbox, email);
}

export async function enterCode(page, code) {
  await field(page, '6-digit code').fill(code);
  await button(page, 'Sign in').click();
}

export async function signInByCode(page, kinbite, email) {
  const { code } = await askForMail(page, kinbite, email);
  await enterCode(page, code);
}

/** From Restaurant detail, fills in a five-star quick review without posting it. */
export async function fillQuickReview(page, line) {
  await button(page, 'Write quick review').click();
  await radio(page, 'Yes').click();
  await radio(page, '5 stars').click();
  await field(page, 'In one line').fill(line);
}
