import { STATED_WEIGHT, UNSTATED_WEIGHT } from '@kinbite/rules/learning';
import { AXES } from '@kinbite/rules/match';
import { bestSideOf, dishesOf, leanOf } from './lean.js';

const MATCHING_GAP = 0.75;
const LIKED_WEIGHT = (STATED_WEIGHT + UNSTATED_WEIGHT) / 2;

/** The closest axis. Between equals it is the one that the diner wants most of. */
function matchingAxis(profile, tasteAvg) {
  const gap = (axis) => Math.abs(profile[axis] - tasteAvg[axis]);
  const matching = AXES.filter((axis) => gap(axis) <= MATCHING_GAP);
  return matching.sort((a, b) => gap(a) - gap(b) || profile[b] - profile[a])[0];
}

const hintOf = (place, profile) => bestSideOf(leanOf(dishesOf(place)), profile);

/** The strongest thing that is true of this place for this diner. */
export function reasonFor(place, { profile, weights, t }) {
  const { category, tasteAvg } = place;
  const axis = tasteAvg && matchingAxis(profile, tasteAvg);
  if (axis) return t(`reasons:axis.${axis}`);
  // A hint is a guess, so it gives way as soon as diners have rated the taste.
  const hint = !tasteAvg && hintOf(place, profile);
  if (hint) return hint.way > 0 ? t(`reasons:leansTo.${hint.axis}`) : t(`reasons:leansFrom.${hint.axis}`);
  if (profile.weights[category] >= LIKED_WEIGHT) return t('reasons:liked', { category: t(`categories:${category}`) });
  if (weights[category] > profile.weights[category]) return t('reasons:browsed');
  return tasteAvg ? t('reasons:different') : t('reasons:unrated');
}
