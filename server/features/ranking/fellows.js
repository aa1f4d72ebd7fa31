import { findFellowDiners } from './affinityQueries.js';

const BOUNDS = { reviewersAPlace: 50, fellows: 40 };
const REVIEWERS_IN_ALL = 600;
// Going at all says something, so a so-so review is a small vote in favour.
const VOTES = { liked: 1, soSo: 0.5, disliked: -0.5 };
const VERDICTS = { liked: 1, soSo: 0, disliked: -1 };

/** Little-known places tell most about a diner, and are the quickest to look up. */
function mostTelling(places) {
  let reviewers = 0;
  return places
    .toSorted((a, b) => b.rarity - a.rarity)
    .filter((place) => (reviewers += Math.min(place.reviewCount, BOUNDS.reviewersAPlace)) <= REVIEWERS_IN_ALL);
}

/** How much a fellow diner's word counts, and the least known place that both liked. */
function likeness(fellow, ownPlaces) {
  let overlap = 0;
  let reviewed = 0;
  let sharedLike;
  for (const [kind, verdict] of Object.entries(VERDICTS)) {
    reviewed += fellow[kind].length;
    for (const number of fellow[kind]) {
      const own = ownPlaces.get(number);
      if (!own) continue;
      if (own.liking * verdict >= 0) overlap += own.rarity;
      if (own.verdict > 0 && verdict > 0 && !(sharedLike?.rarity >= own.rarity)) sharedLike = own;
    }
  }
  return { fellow, sharedLike, weight: overlap && overlap ** 2 / reviewed ** 0.5 };
}

/**
 * What diners who went to the same places say of others: by place number, its `share` of their vote and any
 * `sharedLike`, a place that this diner liked along with someone who liked that one.
 */
export async function fellowVotes(db, userId, ownPlaces) {
  const judged = ownPlaces
    .filter(({ verdict, saved, reviewCount }) => (verdict !== null || saved) && reviewCount > 0)
    .map((place) => ({ ...place, rarity: 1 / Math.sqrt(place.reviewCount) }));
  const votes = new Map();
  if (judged.length === 0) return votes;

  const byNumber = new Map(judged.map((place) => [place.number, place]));
  const voters = (await findFellowDiners(db, userId, mostTelling(judged), BOUNDS))
    .map((fellow) => likeness(fellow, byNumber))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight);
  const allWeight = voters.reduce((sum, { weight }) => sum + weight, 0);

  for (const { fellow, weight, sharedLike } of voters) {
    for (const [kind, worth] of Object.entries(VOTES)) {
      for (const number of fellow[kind]) {
        let vote = votes.get(number);
        if (!vote) votes.set(number, (vote = { number, share: 0, sharedLike: undefined }));
        vote.share += (worth * weight) / allWeight;
        if (kind === 'liked') vote.sharedLike ??= sharedLike;
      }
    }
  }
  return votes;
}
