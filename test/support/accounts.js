import { setRole } from '@kinbite/server/features/account/queries.js';
import { findOrCreateUser } from '@kinbite/server/features/auth/queries.js';
import { openSession } from '@kinbite/server/features/auth/sessions.js';
import { apiClient } from './client.js';
import { MIDDLE_TASTE, newAddress } from './diners.js';

/** Creates an onboarded diner without the sign-in mail, for tests that need more accounts than its rate limit allows. */
export async function createAccount({ server, db, clock, url }, profileOverrides) {
  const email = newAddress();
  const user = await findOrCreateUser(db, { email, language: 'en', now: clock.now() });
  const client = apiClient(url, await openSession(server, user, clock.now()));
  const profile = { nickname: email.split('@')[0], ...MIDDLE_TASTE, categories: ['korean'], ...profileOverrides };
  await client.put('/me/profile', profile);
  return { ...client, id: user.id, email, nickname: profile.nickname, profile };
}

export async function createModerator(kinbite) {
  const account = await createAccount(kinbite);
  await setRole(kinbite.db, account.id, 'moderator');
  return account;
}

export const banAccount = (moderator, { id }) => moderator.post('/moderation/bans', { userId: id, reason: 'Spam' });

export const requestDeletion = (account) => account.post('/me/deletion', {});
