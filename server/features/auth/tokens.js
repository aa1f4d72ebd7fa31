import { subtle } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';

const keys = new Map();

// Importing a key costs more than checking a signature with it.
function keyOf({ SESSION_SECRET }) {
  if (!keys.has(SESSION_SECRET)) {
    const hmac = { name: 'HMAC', hash: 'SHA-256' };
    keys.set(SESSION_SECRET, subtle.importKey('raw', Buffer.from(SESSION_SECRET), hmac, false, ['sign', 'verify']));
  }
  return keys.get(SESSION_SECRET);
}

/** `purpose` keeps a token of one kind from passing as another. */
export async function signToken(settings, { purpose, claims, expiresAt }) {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(purpose)
    .setExpirationTime(expiresAt)
    .sign(await keyOf(settings));
}

/** The token's claims, or null when it is forged, expired or made for another purpose. */
export async function readToken(settings, { purpose, token, now }) {
  const options = { algorithms: ['HS256'], audience: purpose, currentDate: now };
  return jwtVerify(token, await keyOf(settings), options).then(
    ({ payload }) => payload,
    () => null,
  );
}
