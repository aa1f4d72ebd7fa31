import { FULL_WEIGHT } from '@kinbite/rules/learning';
import { matchPercent } from '@kinbite/rules/match';
import { orNotFound } from '../../http/refusal.js';
import { toPlaceCard } from '../places/cards.js';
import { findDetailRow } from '../places/queries.js';
import { countTasteRaters } from './queries.js';

export async function explainMatch(db, viewer, id) {
  const { profile: taste, weights } = viewer;
  const row = orNotFound(await findDetailRow(db, viewer, id));
  const { match, category, tasteAvg, detailedCount } = toPlaceCard(row, viewer);
  const tastePoints = matchPercent({ taste, tasteAvg, weight: 0 });
  return {
    match,
    category,
    taste,
    tasteAvg,
    points: { taste: tastePoints, category: match - tastePoints },
    categoryWeight: taste.weights[category] / FULL_WEIGHT,
    activityBoost: (weights[category] - taste.weights[category]) / FULL_WEIGHT,
    basis: { reviews: detailedCount, diners: await countTasteRaters(db, id) },
  };
}
