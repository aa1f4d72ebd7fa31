import { orNotFound, Refusal } from '../../http/refusal.js';
import { deleteLike, findLikes, insertLike, lockVisibleReview } from './queries.js';

export async function likeReview(tx, { diner, params }) {
  const authorId = orNotFound(await lockVisibleReview(tx, params.id));
  if (authorId === diner.id) throw new Refusal('reviews:own_review');
  await insertLike(tx, params.id, diner.id);
  return params.id;
}

export async function unlikeReview(tx, { diner, params }) {
  orNotFound(await lockVisibleReview(tx, params.id));
  await deleteLike(tx, params.id, diner.id);
  return params.id;
}

export const answerWithLikes = (tx, id, { diner }) => findLikes(tx, id, diner.id);
