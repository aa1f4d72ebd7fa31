import { SIGN_IN_MINUTES } from '@kinbite/rules/signIn';
import { errors, jwtVerify } from 'jose';
import { fingerprint } from '../../fingerprint.js';
import { refused, unreachable } from './providers.js';
import { markTokenSpent } from './queries.js';

// What jose calls it when the fault lies with the provider's key set.
const KEY_SET_FAULTS = [errors.JOSEError.code, errors.JWKSInvalid.code, errors.JWKSTimeout.code];

function blame(error) {
  throw error instanceof errors.JOSEError && !KEY_SET_FAULTS.includes(error.code) ? refused(error) : unreachable(error);
}

/** Gives the claims of a fresh ID token that the provider made for us, once. */
export async function redeemIdToken({ db, settings }, { keys, issuer, clientId }, { idToken, nonce }, now) {
  const { payload: claims } = await jwtVerify(idToken, keys, {
    issuer,
    audience: clientId,
    requiredClaims: ['sub', 'exp'],
    maxTokenAge: `${SIGN_IN_MINUTES} minutes`,
    clockTolerance: '5 seconds',
    currentDate: now,
  }).catch(blame);

  const isForUs = [claims.aud].flat().length === 1 || claims.azp === clientId;
  if (!claims.sub || !isForUs || (nonce && claims.nonce !== nonce)) throw refused();

  // The same signature can be written in several ways, so a token is known by what was signed.
  const signedPart = idToken.slice(0, idToken.lastIndexOf('.'));
  if (!(await markTokenSpent(db, fingerprint(settings, signedPart), now))) throw refused();
  return claims;
}
