import { findNeighbourRatings } from './affinityQueries.js';

// User-based collaborative filtering. A neighbour is another diner who reviewed some of the same places.

const REVIEWERS_PER_PLACE = 50;
const MAX_REVIEWER_ROWS = 600;
// A shared place counts less if it has many reviews, and a neighbour counts less if they have many ratings.
const REVIEW_COUNT_EXPONENT = -0.25;
const RATING_COUNT_EXPONENT = -0.75;
// A neutral review is still implicit feedback: a similar diner chose that place.
const SENTIMENTS = [
  { key: 'liked', sentiment: 1, vote: 1 },
  { key: 'neutral', sentiment: 0, vote: 1 },
  { key: 'disliked', sentiment: -1, vote: -0.25 },
];

/** The least reviewed of `places`, up to MAX_REVIEWER_ROWS reviews in total. They are the most informative. */
function selectSeedPlaces(places) {
  const seedPlaces = [];
  let rowCount = 0;
  for (const place of places.toSorted((a, b) => a.reviewCount - b.reviewCount)) {
    rowCount += Math.min(place.reviewCount, REVIEWERS_PER_PLACE);
    if (rowCount > MAX_REVIEWER_ROWS) break;
    seedPlaces.push(place);
  }
  return seedPlaces;
}

/** A neighbour's `similarity` to the diner, and `sharedLike`: the least reviewed place that both liked, if any. */
function compareRatings(ratings, ownPlaceByNumber) {
  let overlap = 0;
  let ratingCount = 0;
  let sharedLike;
  for (const { key, sentiment } of SENTIMENTS) {
    ratingCount += ratings[key].length;
    for (const number of ratings[key]) {
      const place = ownPlaceByNumber.get(number);
      if (!place || place.preference * sentiment < 0) continue;
      overlap += place.weight;
      const isLikedByBoth = place.sentiment > 0 && sentiment > 0;
      if (isLikedByBoth && (!sharedLike || place.reviewCount < sharedLike.reviewCount)) sharedLike = place;
    }
  }
  return { ratings, sharedLike, similarity: overlap ** 2 * ratingCount ** RATING_COUNT_EXPONENT };
}

function sumVotes(neighbours) {
  const totalSimilarity = neighbours.reduce((sum, { similarity }) => sum + similarity, 0);
  const votes = new Map();
  for (const { ratings, similarity } of neighbours) {
    for (const { key, vote } of SENTIMENTS) {
      const weightedVote = (vote * similarity) / totalSimilarity;
      for (const number of ratings[key]) votes.set(number, (votes.get(number) ?? 0) + weightedVote);
    }
  }
  return votes;
}

/** Returns up to `neighbourCount` `neighbours`, most similar first, and their weighted mean `votes` by place number. */
export async function loadNeighbours(db, userId, history, neighbourCount) {
  const ownPlaces = history
    .filter(({ sentiment, saved, reviewCount }) => (sentiment !== null || saved) && reviewCount > 0)
    .map((place) => ({ ...place, weight: place.reviewCount ** REVIEW_COUNT_EXPONENT }));
  if (ownPlaces.length === 0) return { neighbours: [], votes: new Map() };

  const limits = { reviewersPerPlace: REVIEWERS_PER_PLACE, neighbourCount };
  const ownPlaceByNumber = new Map(ownPlaces.map((place) => [place.number, place]));
  const neighbours = (await findNeighbourRatings(db, userId, selectSeedPlaces(ownPlaces), limits))
    .map((ratings) => compareRatings(ratings, ownPlaceByNumber))
    .filter(({ similarity }) => similarity > 0)
    .sort((a, b) => b.similarity - a.similarity);
  return { neighbours, votes: sumVotes(neighbours) };
}
