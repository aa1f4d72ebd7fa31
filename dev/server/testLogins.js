import { findOrCreateUser } from '@kinbite/server/features/auth/queries.js';
import { setRole } from '@kinbite/server/features/account/queries.js';

export const TEST_LOGINS = [
  { email: 'diner@kinbite.example', label: 'A diner', role: 'diner' },
  { email: 'mate@kinbite.example', label: 'Another diner', role: 'diner' },
  { email: 'moderator@kinbite.example', label: 'A moderator', role: 'moderator' },
];

/** A provider cannot hand out roles, so the moderator's account is there before its first sign-in. */
export async function appointTestModerator({ db, clock }) {
  const { email, role } = TEST_LOGINS.find((login) => login.role === 'moderator');
  const { id } = await findOrCreateUser(db, { email, language: 'en', now: clock.now() });
  await setRole(db, id, role);
}
