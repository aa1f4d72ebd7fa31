import { distanceMetres } from '@kinbite/rules/geo';
import { findCandidates, findOwnPlaces } from './affinityQueries.js';
import { fellowVotes } from './fellows.js';

const CANDIDATES = { voted: 100, areas: 3, anArea: 20, dishes: 3, aDish: 8 };
const WALK_METRES = 400;
const RECENT_VISITS = 50;
// Two imagined meals elsewhere keep a first visit from looking like a habit.
const UNSEEN_MEALS = 2;

/** A sign multiplies affinity by `(1 + share / usual) ** power`, or divides it when its share is negative. */
const SIGNS = {
  fellows: { usual: 0.02, power: 0.75 },
  returners: { usual: 1, power: 0.75 },
  nearness: { usual: 0.02, power: 0.5 },
  area: { usual: 0.05, power: 0.5 },
  dish: { usual: 0.1, power: 0.75 },
};

const factor = ({ usual, power }, share = 0) => (1 + Math.abs(share) / usual) ** (Math.sign(share) * power);

function sharesOf(places, trait, worthOf) {
  const shares = new Map();
  for (const place of places) {
    const value = place[trait];
    if (value) shares.set(value, (shares.get(value) ?? 0) + worthOf(place) / (places.length + UNSEEN_MEALS));
  }
  return shares;
}

const largest = (shares, count) =>
  [...shares]
    .filter((entry) => entry[1] > 0)
    .sort((a, b) => b[1] - a[1])
    .slice(0, count)
    .map(([key]) => key);

/** All that affinity knows of a diner. Nothing is cached, so it is as fresh as the last review. */
export async function loadEvidence(db, userId) {
  const own = (await findOwnPlaces(db, userId)).map((place) => ({
    ...place,
    liking: place.verdict ?? Number(place.saved),
  }));
  const visited = own.filter((place) => place.visited);
  return {
    own,
    haunts: visited.slice(0, RECENT_VISITS),
    areas: sharesOf(visited, 'area', () => 1),
    dishes: sharesOf(own, 'dish', ({ liking }) => liking),
    votes: await fellowVotes(db, userId, own),
  };
}

function affinityOf(place, { votes, haunts, areas, dishes }) {
  const closeness = (haunt) => 1 / (1 + (distanceMetres(haunt, place) / WALK_METRES) ** 2);
  const nearness = haunts.reduce((sum, haunt) => sum + closeness(haunt) / haunts.length, 0);
  const wouldNotReturn = place.reviewCount - place.revisitCount;
  return (
    factor(SIGNS.fellows, votes.get(place.number)?.share) *
    factor(SIGNS.returners, place.revisitCount - wouldNotReturn * 0.5) *
    factor(SIGNS.nearness, nearness) *
    factor(SIGNS.area, areas.get(place.area)) *
    factor(SIGNS.dish, dishes.get(place.dish))
  );
}

/** The diner's candidates that pass the filters and match by `floor` or more, the highest affinity first. */
export async function byAffinity(db, viewer, evidence, filters, floor = 0) {
  const { own, votes, areas, dishes } = evidence;
  if (own.length === 0) return [];

  const been = new Set(own.filter(({ visited }) => visited).map(({ number }) => number));
  const isNew = ({ number }) => !been.has(number);
  const shares = [...votes.values()].filter(isNew).map(({ number, share }) => [number, share]);
  const candidates = await findCandidates(db, viewer, filters, floor, {
    ...CANDIDATES,
    numbers: [...largest(shares, CANDIDATES.voted), ...own.filter(isNew).map(({ number }) => number)],
    areas: largest(areas, CANDIDATES.areas),
    dishes: largest(dishes, CANDIDATES.dishes),
  });
  return candidates
    .filter(isNew)
    .map((place) => ({ ...place, affinity: affinityOf(place, evidence) }))
    .sort((a, b) => b.affinity - a.affinity || a.number - b.number);
}
