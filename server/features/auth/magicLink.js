import { randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS, SIGN_IN_MINUTES } from '@kinbite/rules/signIn';
import dayjs from 'dayjs';
import { fingerprint } from '../../fingerprint.js';
import { Refusal } from '../../http/refusal.js';
import { signInMail } from './letters.js';
import { countWrongCode, insertSignInMail, lockMailsTo, takeMailByToken } from './queries.js';

const MAX_WRONG_CODES = 5;

const hashCode = (settings, { email, code }) => fingerprint(settings, `${email} ${code}`);

export async function sendMagicLink({ db, mailer, settings }, email, { t, now }) {
  const token = randomBytes(32).toString('base64url');
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await insertSignInMail(db, {
    tokenHash: fingerprint(settings, token),
    codeHash: hashCode(settings, { email, code }),
    email,
    expiresAt: dayjs(now).add(SIGN_IN_MINUTES, 'minute').toDate(),
  });

  const link = `${settings.PUBLIC_URL}/auth/link?token=${token}`;
  try {
    await mailer.send({ to: email, ...signInMail(t, { link, code }) });
  } catch (cause) {
    throw new Refusal('auth:mail_failed', { status: 503, cause });
  }
}

/** Spends a mail by its link, and returns the address that it proves. */
export async function redeemToken({ db, settings }, { token }, now) {
  const email = await takeMailByToken(db, fingerprint(settings, token), now);
  if (!email) throw new Refusal('auth:invalid_link', { status: 401 });
  return email;
}

/** Spends a mail by its code. Guesses take turns, so that a burst of them gets no more than five. */
export async function redeemCode({ db, settings }, guess, now) {
  const codeHash = hashCode(settings, guess);
  const email = await db.transaction(async (tx) => {
    const mails = await lockMailsTo(tx, guess.email, now);
    const mail = mails.find((candidate) => candidate.codeHash === codeHash);
    if (mail) return takeMailByToken(tx, mail.tokenHash, now);
    await countWrongCode(tx, guess.email, MAX_WRONG_CODES);
  });
  if (!email) throw new Refusal('auth:invalid_code', { status: 401 });
  return email;
}
