import { byCategory, CATEGORIES } from '@kinbite/rules/categories';
import { FULL_WEIGHT } from '@kinbite/rules/learning';
import { axesSchema } from '@kinbite/rules/profile';
import { z } from 'zod';

// Opening a place changes a diner's weights. A cursor carries the scoring of the first page, so that the next pages
// neither repeat nor skip a place.

export const scoringSchema = axesSchema.extend({
  weights: z.array(z.int().min(0).max(FULL_WEIGHT)).length(CATEGORIES.length),
});

export function scoringOf({ profile: { sweetSalty, spicySalty, moist }, weights }) {
  return { sweetSalty, spicySalty, moist, weights: CATEGORIES.map((category) => weights[category]) };
}

export function scoredAs(viewer, scoring) {
  if (!scoring) return viewer;
  const { weights, ...axes } = scoring;
  return {
    ...viewer,
    profile: { ...viewer.profile, ...axes },
    weights: byCategory((category) => weights[CATEGORIES.indexOf(category)]),
  };
}
