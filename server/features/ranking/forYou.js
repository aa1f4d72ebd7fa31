import { byAffinity, loadEvidence } from './affinity.js';
import { bestMatches } from './bestMatches.js';

/** The first `count` places by match %, as `{id, number, match}`. Between equals, the diner's candidates go first. */
export async function rankForYou(db, viewer, filters, count) {
  const [best, evidence] = await Promise.all([bestMatches(db, viewer, filters, count), loadEvidence(db, viewer.id)]);
  const favoured = await byAffinity(db, viewer, evidence, filters, best[count - 1]?.match);
  const ids = new Set(favoured.map(({ id }) => id));
  return [...favoured, ...best.filter(({ id }) => !ids.has(id))].sort((a, b) => b.match - a.match).slice(0, count);
}
