import { STATED_WEIGHT, UNSTATED_WEIGHT } from '@kinbite/rules/learning';
import { AXES } from '@kinbite/rules/match';
import { findBestHintAxis, getDishes, getHintCode } from './tasteHints.js';

const MAX_MATCHING_GAP = 0.75;
const MIN_LIKED_WEIGHT = (STATED_WEIGHT + UNSTATED_WEIGHT) / 2;

// A page has up to 200 cards, and an i18next lookup costs more than the rest of a card. The set of keys is finite.
const translationCache = new Map();

/** The axis with the smallest gap, up to MAX_MATCHING_GAP. The diner's higher value wins a tie. */
function findMatchingAxis(profile, tasteAvg) {
  const getGap = (axis) => Math.abs(profile[axis] - tasteAvg[axis]);
  const matchingAxes = AXES.filter((axis) => getGap(axis) <= MAX_MATCHING_GAP);
  return matchingAxes.sort((a, b) => getGap(a) - getGap(b) || profile[b] - profile[a])[0];
}

function selectReasonKey(place, { profile, weights }) {
  const { category, tasteAvg } = place;
  const axis = tasteAvg && findMatchingAxis(profile, tasteAvg);
  if (axis) return `reasons:axis.${axis}`;
  // A hint is an estimate, so it applies only while there is no tasteAvg.
  const hint = !tasteAvg && findBestHintAxis(getHintCode(getDishes(place)), profile);
  if (hint) return hint.sign > 0 ? `reasons:leansTo.${hint.axis}` : `reasons:leansFrom.${hint.axis}`;
  if (profile.weights[category] >= MIN_LIKED_WEIGHT) return 'reasons:liked';
  if (weights[category] > profile.weights[category]) return 'reasons:browsed';
  return tasteAvg ? 'reasons:different' : 'reasons:unrated';
}

/** The text of the reason chip: the most specific statement that is true of `place` for `viewer`. */
export function getReason(place, viewer) {
  const { t } = viewer;
  const reasonKey = selectReasonKey(place, viewer);
  const cacheKey = `${t.lng} ${reasonKey} ${place.category}`;
  if (!translationCache.has(cacheKey)) {
    translationCache.set(cacheKey, t(reasonKey, { category: t(`categories:${place.category}`) }));
  }
  return translationCache.get(cacheKey);
}
