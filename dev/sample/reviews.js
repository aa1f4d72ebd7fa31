import { randomUUID } from 'node:crypto';
import { AXES, similarityPercent } from '@kinbite/rules/match';
import dayjs from 'dayjs';
import { onScale } from './chance.js';
import { bodyFor, lineFor } from './words.js';

export const HISTORY_DAYS = 150;

function detailsOf(chance, { diner, kitchen, tasteScore }) {
  const axes = Object.fromEntries(AXES.map((axis) => [axis, onScale(kitchen.taste[axis] + 0.4 * chance.noise())]));
  return { kind: 'detailed', ...axes, body: bodyFor(chance, { diner, kitchen, axes, tasteScore }) };
}

/** The closer a kitchen is to the diner's taste, the better they score it. */
function inventReview(chance, diner, kitchen, now) {
  const fit = (similarityPercent(diner.taste, kitchen.taste) - 70) / 14;
  const tasteScore = onScale(3.6 + fit + kitchen.quality + 0.4 * chance.noise());
  const company = kitchen.isShared ? 'together' : 'alone';
  const meal = { diner, kitchen, tasteScore };

  return {
    id: randomUUID(),
    visitId: randomUUID(),
    userId: diner.id,
    restaurantId: kitchen.id,
    category: kitchen.category,
    tasteScore,
    revisit: tasteScore > 3 || (tasteScore === 3 && chance.happens(0.5)),
    line: lineFor(chance, meal),
    company: chance.happens(0.4) ? company : null,
    createdAt: dayjs(now)
      .subtract(1 + chance.below(HISTORY_DAYS), 'day')
      .subtract(chance.below(240), 'minute')
      .toDate(),
    ...(chance.happens(0.3) ? detailsOf(chance, meal) : { kind: 'quick', taughtCategory: kitchen.category }),
  };
}

/** Diners go mostly to well-known places, of the categories that they like and in their own area. */
export function inventReviews(chance, { diners, kitchens, now }) {
  return diners.flatMap((diner) => {
    const pull = ({ fame, category, area }) =>
      fame * (diner.categories.includes(category) ? 5 : 1) * (area === diner.area ? 3 : 1);
    return chance
      .draw(kitchens, 14 + chance.below(20), pull)
      .map((kitchen) => inventReview(chance, diner, kitchen, now));
  });
}

export function inventLikes(chance, { diners, reviews }) {
  return reviews.flatMap(({ id, userId, kind }) => {
    const others = diners.filter((diner) => diner.id !== userId);
    const count = Math.floor(chance.fraction() ** 3 * (kind === 'detailed' ? 14 : 5));
    return chance.draw(others, count).map((diner) => ({ userId: diner.id, reviewId: id }));
  });
}
