import { similarityPercent } from '@kinbite/rules/match';
import { toPage } from '../../http/paging.js';
import { orNotFound } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { findReviewsByLikeness } from './queries.js';

export async function listReviews(db, { diner, params, query }) {
  const place = orNotFound(await findPlace(db, params.id));
  const rows = await findReviewsByLikeness(db, { ...query, restaurantId: place.id, taste: diner.profile });
  const reviews = rows.map((row) => ({ ...row, similarity: similarityPercent(diner.profile, row) }));
  return toPage(reviews, query.limit, ({ gap, createdAt, id }) => ({ gap, createdAt, id }));
}
