import { isDeepStrictEqual } from 'node:util';
import { invalidInput, orNotFound } from '../../http/refusal.js';
import { relearn } from '../taste/relearn.js';
import { deleteOwnReview, findReview, findReviewsOfVisits, updateReview } from './queries.js';
import { DETAILS } from './schemas.js';
import { settleReview } from './settle.js';

const requireOwnReview = (review, diner) => orNotFound(review?.author.id === diner.id && review);

export async function findOwnReview(db, { diner, params }) {
  return requireOwnReview(await findReview(db, params.id), diner);
}

export async function editReview(tx, request) {
  return applyChanges(tx, await findOwnReview(tx, request), request);
}

/** `request.params.id` is the id of the review's visit. */
export async function editVisitReview(tx, request) {
  const [review] = await findReviewsOfVisits(tx, [request.params.id]);
  return applyChanges(tx, requireOwnReview(review, request.diner), request);
}

function validateDetails(review, edited) {
  for (const field of DETAILS) {
    if (isDeepStrictEqual(edited[field], review[field])) continue;
    if (review.kind === 'quick') throw invalidInput({ [field]: 'Only a detailed review has this' });
    if (edited[field] === null) throw invalidInput({ [field]: 'A detailed review requires this' });
  }
}

async function applyChanges(tx, review, { body: changes, now }) {
  const edited = { ...review, ...changes, editedAt: now };
  validateDetails(review, edited);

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
