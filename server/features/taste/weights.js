import { CATEGORIES } from '@kinbite/rules/categories';
import { FULL_WEIGHT } from '@kinbite/rules/learning';
import { clearChosenWeights, deleteActivity, excludeReviewsFromLearning, mergeChosenWeights } from './queries.js';
import { relearn } from './relearn.js';

/** Each weight in `body.categoryWeights` becomes its category's starting point, which only later reviews move. */
export async function chooseWeights(tx, { diner, body, now }) {
  const entries = Object.entries(body.categoryWeights);
  const chosenWeights = Object.fromEntries(
    entries.map(([category, weight]) => [category, Math.round(weight * FULL_WEIGHT)]),
  );
  await mergeChosenWeights(tx, diner.id, chosenWeights, now);
  await excludeReviewsFromLearning(tx, diner.id, Object.keys(chosenWeights));
  await relearn(tx, diner.id);
  return diner.id;
}

export async function resetLearning(tx, { diner, now }) {
  await clearChosenWeights(tx, diner.id, now);
  await excludeReviewsFromLearning(tx, diner.id, CATEGORIES);
  await deleteActivity(tx, diner.id);
  await relearn(tx, diner.id);
  return diner.id;
}
