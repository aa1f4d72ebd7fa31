export const AXES = ['sweetSalty', 'spicySalty', 'moist'];
export const SCALE = { min: 1, max: 5 };

const WIDEST_GAP = AXES.length * (SCALE.max - SCALE.min);
const UNRATED_CLOSENESS = 0.5;
const TASTE_SHARE = 0.6;
const CATEGORY_SHARE = 0.4;

// An exact half must round up even when floating point lands just under it.
const roundPercent = (value) => Math.round(value + 1e-9);

const tasteGap = (taste, otherTaste) => AXES.reduce((sum, axis) => sum + Math.abs(taste[axis] - otherTaste[axis]), 0);

/** T of the match formula: 1 for equal tastes, 0 for opposite ones. */
const closeness = (gap) => 1 - gap / WIDEST_GAP;

/** `gap` is the sum of the three axis differences. */
export const similarityAtGap = (gap) => roundPercent(100 * closeness(gap));

export const similarityPercent = (taste, otherTaste) => similarityAtGap(tasteGap(taste, otherTaste));

/** `weight` is the diner's weight for the place's category, in hundredths, with any activity boost. */
export function matchPercent({ taste, tasteAvg, weight }) {
  const tasteFit = tasteAvg ? closeness(tasteGap(taste, tasteAvg)) : UNRATED_CLOSENESS;
  return roundPercent(100 * TASTE_SHARE * tasteFit + CATEGORY_SHARE * weight);
}
