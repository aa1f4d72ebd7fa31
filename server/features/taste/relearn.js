import { learnWeights } from '@kinbite/rules/learning';
import { findStartingPoints, findTeachingReviews, setWeights } from './queries.js';

/** Works a diner's weights out from scratch. Call it, holding their lock, whenever their quick reviews change. */
export async function relearn(tx, userId) {
  const startingPoints = await findStartingPoints(tx, userId);
  const quickReviews = await findTeachingReviews(tx, userId);
  await setWeights(tx, userId, learnWeights({ ...startingPoints, quickReviews }));
}
