import { createSigner, createVerifier } from 'fast-jwt';

// Every request verifies a token. fast-jwt does so synchronously, where WebCrypto needs a trip to the thread pool.
const ALGORITHM = 'HS256';

/** `purpose` is stored as the audience, so a token of one kind is rejected as another. */
export function signToken({ SESSION_SECRET }, { purpose, claims, expiresAt }) {
  const sign = createSigner({ key: SESSION_SECRET, algorithm: ALGORITHM, aud: purpose, noTimestamp: true });
  return sign({ ...claims, exp: Math.floor(expiresAt.getTime() / 1000) });
}

/** Returns the claims of `token`, or null if it is missing, invalid, expired at `now` or for another `purpose`. */
export function readToken({ SESSION_SECRET }, { purpose, token, now }) {
  const verify = createVerifier({
    key: SESSION_SECRET,
    algorithms: [ALGORITHM],
    allowedAud: purpose,
    requiredClaims: ['aud', 'exp'],
    clockTimestamp: now.getTime(),
  });
  try {
    return verify(token);
  } catch {
    return null;
  }
}
