import { randomBytes } from 'node:crypto';
import { apiClient } from './client.js';

export const MIDDLE_TASTE = { sweetSalty: 3, spicySalty: 3, moist: 3 };

export const newAddress = () => `diner-${randomBytes(4).toString('hex')}@example.com`;

export function lastSignInMail(inbox, email) {
  const { text } = inbox.mails.find((mail) => mail.to === email);
  const [link] = text.match(/http\S+/);
  return { link, token: new URL(link).searchParams.get('token'), code: text.match(/ (\d{6})$/m)[1] };
}

/** Signs in by mail, as a diner would, and returns their client. */
export async function signIn({ url, inbox }, email = newAddress()) {
  const guest = apiClient(url);
  await guest.post('/auth/magic', { email });
  const session = await guest.post('/auth/verify', { token: lastSignInMail(inbox, email).token });
  const client = apiClient(url, session);

  const review = (place, fields, headers) => client.post('/reviews', { ...quickReviewOf(place), ...fields }, headers);
  const reviewInDetail = (place, fields) =>
    review(place, { kind: 'detailed', axes: MIDDLE_TASTE, body: 'A long lunch, and worth every minute.', ...fields });

  return { ...client, id: session.userId, email, review, reviewInDetail };
}

export const quickReviewOf = (place) => ({ restaurantId: place.id, kind: 'quick', revisit: true, tasteScore: 5 });

/** A diner who has finished Onboarding. */
export async function newDiner(kinbite, { email, ...stated } = {}) {
  const diner = await signIn(kinbite, email);
  const profile = {
    nickname: diner.email.split('@')[0].slice(0, 16),
    ...MIDDLE_TASTE,
    categories: ['korean'],
    ...stated,
  };
  await diner.put('/me/profile', profile);
  return { ...diner, nickname: profile.nickname, profile };
}
