import { createHmac } from 'node:crypto';

/** A keyed hash: without the secret, a copy of the database does not give away even a six-digit code. */
export const fingerprint = ({ SESSION_SECRET }, text) =>
  createHmac('sha256', SESSION_SECRET).update(`fingerprint:${text}`).digest('base64url');
