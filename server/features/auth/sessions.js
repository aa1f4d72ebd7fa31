import dayjs from 'dayjs';
import { refuseBanned, signedOut } from '../../http/access.js';
import { advanceSession, deleteSession, findSessionDiner, insertSession, setLanguage } from './queries.js';
import { readToken, signToken } from './tokens.js';

const ACCESS_MINUTES = 15;
const IDLE_SESSION_DAYS = 90;

const sessionEnd = (now) => dayjs(now).add(IDLE_SESSION_DAYS, 'day').toDate();

function issueTokens(settings, sessionId, generation, now) {
  const accessEnd = dayjs(now).add(ACCESS_MINUTES, 'minute').toDate();
  const claims = { sessionId, generation };
  return {
    accessToken: signToken(settings, { purpose: 'access', claims, expiresAt: accessEnd }),
    refreshToken: signToken(settings, { purpose: 'refresh', claims, expiresAt: sessionEnd(now) }),
  };
}

export async function openSession({ db, settings }, user, now) {
  refuseBanned(user, settings);
  const sessionId = await insertSession(db, user.id, sessionEnd(now));
  return issueTokens(settings, sessionId, 0, now);
}

/** The diner behind an access token, if it and its session are still good. */
export async function identifyDiner({ db, settings }, token, now) {
  const claims = readToken(settings, { purpose: 'access', token, now });
  return claims && findSessionDiner(db, claims.sessionId);
}

/**
 * A refresh token stays good until its successor is used, so a lost reply or a parallel refresh signs nobody out.
 * One that turns up after that has been copied, and the session ends for both holders.
 */
export async function refreshSession({ db, settings }, token, { now, language }) {
  const claims = readToken(settings, { purpose: 'refresh', token, now });
  const diner = claims && (await findSessionDiner(db, claims.sessionId));
  if (!diner) throw signedOut();
  refuseBanned(diner, settings);

  const { sessionId, generation } = claims;
  if (!(await advanceSession(db, { sessionId, generation, expiresAt: sessionEnd(now) }))) {
    await deleteSession(db, sessionId);
    throw signedOut();
  }
  if (language !== diner.language) await setLanguage(db, diner.id, language);
  return issueTokens(settings, sessionId, generation + 1, now);
}
