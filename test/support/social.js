import { SignJWT } from 'jose';
import { startIdentityProvider } from '../../dev/server/identityProvider.js';
import { freePort } from '../../dev/server/ports.js';
import { appointTestModerator } from '../../dev/server/testLogins.js';
import { startKinbite } from './kinbite.js';

/** The server as development runs it, with the local identity provider and its test logins. */
export async function startKinbiteWithProvider(settings) {
  const PORT = await freePort();
  const provider = await startIdentityProvider({ apiUrl: `http://localhost:${PORT}` });
  const kinbite = await startKinbite({ settings: { PORT, OIDC_PROVIDERS: provider.setting, ...settings } });
  await appointTestModerator(kinbite.server);
  return { ...kinbite, provider, stop: () => Promise.all([kinbite.stop(), provider.close()]) };
}

/** Returns a valid ID token of the local identity provider, with the given claims. */
export const signIdToken = ({ entry, signingKey }, claims) =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256' })
    .setIssuer(entry.issuer)
    .setAudience(entry.clientId)
    .setIssuedAt()
    .setExpirationTime('1 hour')
    .sign(signingKey);
