import { emailSchema } from '@kinbite/rules/signIn';
import { findOrCreateUser } from '../auth/queries.js';
import { findIdentityUser, insertIdentity, lockIdentity } from './queries.js';

// Some providers send the flag as a string.
const verifiedAddress = ({ email, email_verified: verified }) =>
  String(verified) === 'true' ? emailSchema.safeParse(email).data : undefined;

/** The account of a social identity. An address that the provider has not verified is neither joined nor kept. */
export async function accountFor(tx, claims, { language, now }) {
  await lockIdentity(tx, claims);
  const known = await findIdentityUser(tx, claims);
  if (known) return known;

  const user = await findOrCreateUser(tx, { email: verifiedAddress(claims), language, now });
  await insertIdentity(tx, claims, user.id, now);
  return user;
}
