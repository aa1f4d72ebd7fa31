import { rankByAffinity } from './affinity.js';
import { loadEvidence } from './evidence.js';
import { findTopMatches } from './topMatches.js';

// Affinity only breaks ties here, so this frequent request reads fewer neighbours than the like-you list.
const NEIGHBOUR_COUNT = 40;

/** The first `limit` places by match. Within equal matches, the diner's candidates come first, by affinity. */
export async function rankForYou(db, viewer, filters, limit) {
  const [topMatches, evidence] = await Promise.all([
    findTopMatches(db, viewer, filters, limit),
    loadEvidence(db, viewer.id, { neighbourCount: NEIGHBOUR_COUNT }),
  ]);
  const { candidateNumbers } = evidence;
  const numbers = topMatches.numbers?.filter((number) => candidateNumbers.has(number)) ?? [...candidateNumbers];
  const minMatch = topMatches.places[limit - 1]?.match;
  const candidates = await rankByAffinity(db, viewer, filters, { evidence, numbers, minMatch });

  const otherPlaces = topMatches.places.filter(({ number }) => !candidates.some((place) => place.number === number));
  // The sort is stable, so ties keep this order.
  return [...candidates, ...otherPlaces].sort((a, b) => b.match - a.match).slice(0, limit);
}
