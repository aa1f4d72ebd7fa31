import { invalidInput, orNotFound } from '../../http/refusal.js';
import { relearn } from '../taste/relearn.js';
import { deleteOwnReview, findReview, updateReview } from './queries.js';
import { DETAILS } from './schemas.js';
import { settleReview } from './settle.js';

export async function findOwnReview(db, { diner, params }) {
  const review = await findReview(db, params.id);
  return orNotFound(review?.author.id === diner.id && review);
}

export async function editReview(tx, request) {
  const { diner, body: changes, now } = request;
  const review = await findOwnReview(tx, request);
  const detail = DETAILS.find((field) => field in changes);
  if (detail && review.kind === 'quick') throw invalidInput({ [detail]: 'Only a detailed review has this' });

  const edited = { ...review, ...changes, userId: diner.id, editedAt: now };
  await updateReview(tx, edited);
  await settleReview(tx, edited, now);
  return review.id;
}

/** Its visit stays in the Pedia. */
export async function deleteReview(tx, { diner, params }) {
  const id = orNotFound(await deleteOwnReview(tx, params.id, diner.id));
  await relearn(tx, diner.id);
  return id;
}
