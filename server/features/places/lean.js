import { dishesIn } from '@kinbite/rules/dishes';
import { AXES, SCALE } from '@kinbite/rules/match';

const MIDDLE = (SCALE.min + SCALE.max) / 2;
const CLEAR_OF_MIDDLE = 0.5;
const WAYS = [0, 1, -1];

/** Every way in which a menu can lean: down, up or neither on each axis. A lean is known by its index here. */
const LEANS = WAYS.flatMap((sweetSalty) =>
  WAYS.flatMap((spicySalty) => WAYS.map((moist) => ({ sweetSalty, spicySalty, moist }))),
);

export const dishesOf = ({ menuKeywords }) => menuKeywords.flatMap(dishesIn);

function wayOf(dishes, axis) {
  const offsets = dishes.filter(({ hints }) => hints[axis]).map(({ hints }) => hints[axis] - MIDDLE);
  const mean = offsets.reduce((sum, offset) => sum + offset, 0) / offsets.length;
  return Math.abs(mean) >= CLEAR_OF_MIDDLE ? Math.sign(mean) : 0;
}

export function leanOf(dishes) {
  const ways = AXES.map((axis) => wayOf(dishes, axis));
  return LEANS.findIndex((lean) => AXES.every((axis, index) => lean[axis] === ways[index]));
}

const appeal = (lean, taste, axis) => LEANS[lean][axis] * (taste[axis] - MIDDLE);

/** All leans, from the one that suits a taste most. */
export function leansByAppeal(taste) {
  const appeals = LEANS.map((_, lean) => AXES.reduce((sum, axis) => sum + appeal(lean, taste, axis), 0));
  return [...LEANS.keys()].sort((a, b) => appeals[b] - appeals[a]);
}

/** The `{axis, way}` on which a lean suits a taste most, if any. What a menu has comes before what it lacks. */
export function bestSideOf(lean, taste) {
  const sides = AXES.map((axis) => ({ axis, way: LEANS[lean][axis], appeal: appeal(lean, taste, axis) }));
  return sides.filter((side) => side.appeal > 0).sort((a, b) => b.appeal - a.appeal || b.way - a.way)[0];
}
