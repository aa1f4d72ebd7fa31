import { randomBytes, randomUUID } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { createAccount, createModerator } from './accounts.js';
import { joinChat } from './chat.js';
import { MIDDLE_TASTE, quickReviewOf } from './diners.js';
import { targetOf } from './reports.js';
import { uploadPhoto } from './reviews.js';
import { signIdToken } from './social.js';
import { tableForTwo } from './tables.js';

async function addSignInRecords({ guest, provider }, { email, marker }) {
  await guest.post('/auth/magic', { email });
  const idToken = await signIdToken(provider, { sub: marker, email, email_verified: true });
  await guest.post('/auth/social', { provider: provider.entry.id, idToken });
}

async function addPrivateRecords(account, place) {
  await account.post('/activity', { type: 'search', query: account.marker }, { 'idempotency-key': randomUUID() });
  await account.put(`/me/saved/${place.id}`);
  await account.patch('/me/notifications', { messages: false });
  await account.post('/suggestions', { kind: 'closed', restaurantId: place.id, note: account.marker });
}

async function addReviewRecords(account, otherDiner, place) {
  const review = await account.post('/reviews', {
    ...quickReviewOf(place),
    kind: 'detailed',
    axes: MIDDLE_TASTE,
    line: account.marker,
    body: `A review body with ${account.marker}`,
    photoUrls: [await uploadPhoto(account)],
  });
  const otherReview = await otherDiner.post('/reviews', quickReviewOf(place));
  await account.put(`/reviews/${otherReview.id}/like`);
  await otherDiner.put(`/reviews/${review.id}/like`);
  return review;
}

async function addMateRecords(kinbite, account, otherDiner) {
  const hosted = await tableForTwo(kinbite, { host: account, guest: otherDiner, note: account.marker });
  const joined = await tableForTwo(kinbite, { host: otherDiner, guest: account });
  for (const { table } of [hosted, joined]) {
    const room = await joinChat(kinbite, account, table);
    await room.say(account.marker);
    room.socket.close();
  }
}

async function addModerationRecords(kinbite, account, otherDiner, review) {
  const moderator = await createModerator(kinbite);
  const target = targetOf('review', review);
  await account.post('/reports', { ...targetOf('user', otherDiner), reason: account.marker });
  await otherDiner.post('/reports', { ...target, reason: `Posted by ${account.nickname}` });
  await moderator.post('/moderation/dismissals', { ...target, reason: `No fault of ${account.nickname}` });
  await account.put(`/me/blocks/${otherDiner.id}`);
  await otherDiner.put(`/me/blocks/${account.id}`, {}, { 'idempotency-key': randomUUID() });
}

/** Creates an account with a record of every kind. Each text that it writes contains its unique `marker`. */
export async function createPopulatedAccount(kinbite) {
  const account = { ...(await createAccount(kinbite)), marker: `marker${randomBytes(6).toString('hex')}` };
  const otherDiner = await createAccount(kinbite);
  const place = await kinbite.addPlace();

  await addSignInRecords(kinbite, account);
  await addPrivateRecords(account, place);
  const review = await addReviewRecords(account, otherDiner, place);
  await addMateRecords(kinbite, account, otherDiner);
  await addModerationRecords(kinbite, account, otherDiner, review);
  return { account, otherDiner, place };
}

/** Returns the names of the tables, in every schema, with a row that contains one of `values`. */
export async function findTablesContaining(db, values) {
  const patterns = values.map((value) => `%${value}%`);
  const matches = [];
  for (const table of await db.values(sql`SELECT relid::regclass::text FROM pg_stat_user_tables ORDER BY 1`)) {
    const query = sql`SELECT EXISTS (SELECT FROM ${raw(table)} t WHERE t::text ILIKE ANY (${patterns}))`;
    if (await db.value(query)) matches.push(table);
  }
  return matches;
}

export const findTablesWithAccountData = (db, { id, email, nickname, marker }) =>
  findTablesContaining(db, [id, email, nickname, marker]);

export const findTablesReferencingUsers = (db) =>
  db.values(sql`SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass`);
