import { matchPercent } from '@kinbite/rules/match';
import { findCardRows } from './queries.js';
import { reasonFor } from './reason.js';

export function summarise({ reviewCount, scoreSum, revisitCount }) {
  return {
    count: reviewCount,
    meanScore: reviewCount ? scoreSum / reviewCount : null,
    revisitPercent: reviewCount ? Math.round((100 * revisitCount) / reviewCount) : null,
  };
}

/** Takes a row of `cardColumns`. Other columns pass through, and the route's schema picks what is sent. */
export function toPlaceCard(row, viewer) {
  const { category, menuKeywords, sweetSalty, spicySalty, moist } = row;
  const tasteAvg = moist === null ? null : { sweetSalty, spicySalty, moist };
  return {
    ...row,
    tasteAvg,
    match: matchPercent({ taste: viewer.profile, tasteAvg, weight: viewer.weights[category] }),
    reason: reasonFor({ category, menuKeywords, tasteAvg }, viewer),
    summary: summarise(row),
  };
}

/** The cards of the given places, in the given order. */
export async function placeCards(db, viewer, ids) {
  const rows = await findCardRows(db, viewer, ids);
  return rows.map((row) => toPlaceCard(row, viewer));
}
