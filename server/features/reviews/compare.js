import { LIKE_MINDED_GAP, SCORES } from '@kinbite/rules/reviews';
import { orNotFound } from '../../http/refusal.js';
import { summarise } from '../places/cards.js';
import { findPlace } from '../places/queries.js';
import { findTotalsByLikeness } from './listQueries.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function verdictOf(groups) {
  const scores = SCORES.map((score, index) => sum(groups.map((group) => group.scores[index])));
  const summary = summarise({
    reviewCount: sum(scores),
    scoreSum: sum(SCORES.map((score, index) => score * scores[index])),
    revisitCount: sum(groups.map((group) => group.revisits)),
  });
  return { ...summary, scores };
}

export async function comparePosts(db, { diner, params }) {
  const restaurantId = params.id;
  const groups = await findTotalsByLikeness(db, { restaurantId, taste: diner.profile, nearGap: LIKE_MINDED_GAP });
  if (!groups.length) orNotFound(await findPlace(db, restaurantId));
  return { everyone: verdictOf(groups), likeYou: verdictOf(groups.filter((group) => group.alike)) };
}
