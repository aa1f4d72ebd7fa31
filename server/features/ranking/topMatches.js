import { matchPercent } from '@kinbite/rules/match';
import { buildIndexedFilter } from './filters.js';
import { isFullScanCheaper, scanAllPlaces, scanBuckets } from './matchQueries.js';

// These heuristics affect how many rows are read, never the result. A window is a range of match points below the
// highest possible match. Taste has three axes, so the number of places in a window grows as its cube.
const getInitialWindow = (limit, isFiltered) => Math.round(Math.cbrt(limit) * (isFiltered ? 2.4 : 1.3));
const widenWindow = (window, rowCount, limit) => Math.ceil(window * Math.cbrt((2 * limit) / (rowCount + 0.1)));

/** Scans the buckets just below the highest possible match, and widens the window until it has `limit` places. */
export async function searchBuckets(db, viewer, filters, limit) {
  const { category, lastMatch, shownNumbers = [] } = filters;
  const weights = category ? { [category]: viewer.weights[category] } : viewer.weights;
  const maxWeight = Math.max(...Object.values(weights));
  const maxMatch = matchPercent({ taste: viewer.profile, tasteAvg: viewer.profile, weight: maxWeight });
  const maxUnratedMatch = matchPercent({ weight: maxWeight });

  const isFiltered = Boolean(buildIndexedFilter(viewer, filters));
  let minMatch =
    lastMatch === undefined ? maxMatch - getInitialWindow(limit, isFiltered) : Math.min(lastMatch, maxMatch);
  for (;;) {
    const includesUnrated = minMatch <= maxUnratedMatch;
    const { places, numbers } = await scanBuckets(db, viewer, filters, { weights, limit, minMatch, includesUnrated });
    const isPageFull = places[limit - 1]?.match >= minMatch;
    // Unrated buckets are read only in part, so `numbers` would miss some ties.
    if (isPageFull || minMatch <= 0) return { places, numbers: includesUnrated ? undefined : numbers };

    const shownCount = shownNumbers.length;
    const window = widenWindow(Math.max(1, maxMatch - minMatch), shownCount + places.length, shownCount + limit);
    // The best unrated bucket usually fills the page, so the search tries it before any lower match.
    minMatch = Math.max(maxMatch - window, includesUnrated ? 0 : maxUnratedMatch);
  }
}

/**
 * Returns the first `limit` `places` by match, with ties in index order. `numbers`, if defined, has the number of
 * every place that passes `filters` and matches at least as well as the last of `places`.
 */
export async function findTopMatches(db, viewer, filters, limit) {
  const search = (await isFullScanCheaper(db, viewer, filters, limit)) ? scanAllPlaces : searchBuckets;
  return search(db, viewer, filters, limit);
}
