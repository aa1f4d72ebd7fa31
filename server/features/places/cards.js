import { matchPercent } from '@kinbite/rules/match';
import { findCardRows } from './queries.js';
import { getReason } from './reason.js';

export function summarise({ reviewCount, scoreSum, revisitCount }) {
  return {
    count: reviewCount,
    meanScore: reviewCount ? scoreSum / reviewCount : null,
    revisitPercent: reviewCount ? Math.round((100 * revisitCount) / reviewCount) : null,
  };
}

/** Extends a row of `cardColumns` in place, which is far cheaper than a copy. The route's schema selects the fields. */
export function toPlaceCard(row, viewer) {
  const { category, menuKeywords, sweetSalty, spicySalty, moist } = row;
  const tasteAvg = moist === null ? null : { sweetSalty, spicySalty, moist };
  return Object.assign(row, {
    tasteAvg,
    match: matchPercent({ taste: viewer.profile, tasteAvg, weight: viewer.weights[category] }),
    reason: getReason({ category, menuKeywords, tasteAvg }, viewer),
    summary: summarise(row),
  });
}

/** The cards of the given places, in the given order. */
export async function placeCards(db, viewer, ids) {
  const rows = await findCardRows(db, viewer, ids);
  return rows.map((row) => toPlaceCard(row, viewer));
}
