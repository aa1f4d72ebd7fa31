import { findHistory, findPopularNumbers } from './affinityQueries.js';
import { loadNeighbours } from './neighbours.js';

const VOTED_PLACE_COUNT = 100;
const AREA_COUNT = 4;
const PLACES_PER_AREA = 20;
const DISH_COUNT = 3;
const PLACES_PER_DISH = 8;
const RECENT_VISIT_COUNT = 50;
// Additive smoothing, so that a single visit does not give a share of 1.
const PSEUDO_COUNT = 2;

/** Maps each value of `feature` to its share of `places`, where a place counts as `getWeight(place)`. */
function computeShares(places, feature, getWeight = () => 1) {
  const shares = new Map();
  for (const place of places) {
    const value = place[feature];
    if (value) shares.set(value, (shares.get(value) ?? 0) + getWeight(place) / (places.length + PSEUDO_COUNT));
  }
  return shares;
}

/** The keys of the `count` highest positive values in the map `scores`. */
function selectTopKeys(scores, count) {
  // A typed array sorts without a comparator, which is several times faster for thousands of votes.
  const threshold = new Float64Array([...scores.values()]).sort().at(-count) ?? 0;
  const keys = [];
  scores.forEach((score, key) => {
    if (score > 0 && score >= threshold) keys.push(key);
  });
  return keys.sort((a, b) => scores.get(b) - scores.get(a)).slice(0, count);
}

function loadPopularNumbers(db, areaShares, dishShares) {
  const areas = selectTopKeys(areaShares, AREA_COUNT);
  const dishes = selectTopKeys(dishShares, DISH_COUNT);
  if (areas.length === 0 && dishes.length === 0) return [];
  return findPopularNumbers(db, { areas, placesPerArea: PLACES_PER_AREA, dishes, placesPerDish: PLACES_PER_DISH });
}

/**
 * Loads the inputs of the affinity score for one diner, and `candidateNumbers`: a bounded set of unvisited places to
 * score. Nothing is cached, so a review, a deletion or a reset applies to the next request.
 */
export async function loadEvidence(db, userId, { neighbourCount }) {
  const rows = await findHistory(db, userId);
  const history = rows.map((place) => ({ ...place, preference: place.sentiment ?? Number(place.saved) }));
  const visits = history.filter(({ visited }) => visited);
  const areaShares = computeShares(visits, 'area');
  const dishShares = computeShares(history, 'dish', ({ preference }) => preference);

  const [{ neighbours, votes }, popularNumbers] = await Promise.all([
    loadNeighbours(db, userId, history, neighbourCount),
    loadPopularNumbers(db, areaShares, dishShares),
  ]);
  const savedNumbers = history.filter(({ saved }) => saved).map(({ number }) => number);
  const votedNumbers = selectTopKeys(votes, VOTED_PLACE_COUNT + visits.length);
  const candidateNumbers = new Set([...votedNumbers, ...popularNumbers, ...savedNumbers]);
  for (const { number } of visits) candidateNumbers.delete(number);

  return {
    candidateNumbers,
    neighbours,
    votes,
    areaShares,
    dishShares,
    categoryShares: computeShares(visits, 'category'),
    recentVisits: visits.slice(0, RECENT_VISIT_COUNT),
  };
}
