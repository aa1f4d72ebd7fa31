import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { fingerprint } from '../../fingerprint.js';
import { invalidInput } from '../../http/refusal.js';

// A position in a list holds a review's time of day, which other diners must not learn. So it travels encrypted.
const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (settings) => Buffer.from(fingerprint(settings, 'review cursors'), 'base64url');

export function sealPosition(settings, position) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(settings), iv);
  const parts = [iv, cipher.update(JSON.stringify(position)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

export function openPosition(settings, sealed) {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const iv = bytes.subarray(0, IV_BYTES);
    const cipher = createDecipheriv(CIPHER, keyOf(settings), iv, { authTagLength: TAG_BYTES });
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return JSON.parse(Buffer.concat([cipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), cipher.final()]));
  } catch {
    throw invalidInput({ cursor: 'Not a cursor of this list' });
  }
}
