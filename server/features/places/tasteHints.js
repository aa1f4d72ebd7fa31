import { dishesIn } from '@kinbite/rules/dishes';
import { AXES, SCALE } from '@kinbite/rules/match';

const MIDPOINT = (SCALE.min + SCALE.max) / 2;
const MIN_MEAN_OFFSET = 0.5;
const SIGNS = [0, 1, -1];

/** A menu's taste hint has a sign for each axis. A hint code is an index into this list of all 27. */
const HINTS = SIGNS.flatMap((sweetSalty) =>
  SIGNS.flatMap((spicySalty) => SIGNS.map((moist) => ({ sweetSalty, spicySalty, moist }))),
);

export const getDishes = ({ menuKeywords }) => menuKeywords.flatMap(dishesIn);

function getAxisSign(dishes, axis) {
  const offsets = dishes.filter(({ hints }) => hints[axis]).map(({ hints }) => hints[axis] - MIDPOINT);
  const meanOffset = offsets.reduce((sum, offset) => sum + offset, 0) / offsets.length;
  return Math.abs(meanOffset) >= MIN_MEAN_OFFSET ? Math.sign(meanOffset) : 0;
}

export function getHintCode(dishes) {
  const signs = AXES.map((axis) => getAxisSign(dishes, axis));
  return HINTS.findIndex((hint) => AXES.every((axis, index) => hint[axis] === signs[index]));
}

const scoreAxis = (hintCode, taste, axis) => HINTS[hintCode][axis] * (taste[axis] - MIDPOINT);

/** The dot product of a hint and the centred `taste`, from -6 to 6. */
export const scoreHint = (hintCode, taste) => AXES.reduce((sum, axis) => sum + scoreAxis(hintCode, taste, axis), 0);

/** All hint codes, by descending score for `taste`. */
export function rankHintCodes(taste) {
  const scores = HINTS.map((_, hintCode) => scoreHint(hintCode, taste));
  return [...HINTS.keys()].sort((a, b) => scores[b] - scores[a]);
}

/** The hint's `{ axis, sign }` with the highest positive score for `taste`, if any. A positive sign wins a tie. */
export function findBestHintAxis(hintCode, taste) {
  const axes = AXES.map((axis) => ({ axis, sign: HINTS[hintCode][axis], score: scoreAxis(hintCode, taste, axis) }));
  return axes.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score || b.sign - a.sign)[0];
}
