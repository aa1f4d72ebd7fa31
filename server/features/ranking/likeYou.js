import { rankByAffinity } from './affinity.js';
import { loadEvidence } from './evidence.js';
import { findNames } from './queries.js';

const NEIGHBOUR_COUNT = 150;

const isLikedByMajority = ({ revisitCount, reviewCount }) => 2 * revisitCount > reviewCount;

/** A place that the diner and the most similar neighbour who liked `place` both liked, if there is one. */
const findSharedLike = (place, { neighbours }) =>
  neighbours.find(({ sharedLike, ratings }) => sharedLike && ratings.liked.includes(place.number))?.sharedLike;

function formatReason({ sharedLike, area }, { areaShares }, nameById, t) {
  if (sharedLike) return t('reasons:likedWith', { place: nameById[sharedLike.id] });
  return areaShares.has(area) ? t('reasons:likedIn', { area }) : t('reasons:wouldReturn');
}

/** Unvisited places that other diners liked, by affinity alone. It is empty until a neighbour shares a like. */
export async function rankLikeYou(db, viewer, filters, limit) {
  const evidence = await loadEvidence(db, viewer.id, { neighbourCount: NEIGHBOUR_COUNT });
  if (!evidence.neighbours.some(({ sharedLike }) => sharedLike)) return [];

  const numbers = [...evidence.candidateNumbers];
  const candidates = await rankByAffinity(db, viewer, { ...filters, notBeen: true }, { evidence, numbers });
  const places = [];
  for (const place of candidates) {
    const sharedLike = findSharedLike(place, evidence);
    if (sharedLike || isLikedByMajority(place)) places.push({ ...place, sharedLike });
    if (places.length === limit) break;
  }

  const sharedLikeIds = places.flatMap(({ sharedLike }) => sharedLike?.id ?? []);
  const nameById = await findNames(db, sharedLikeIds);
  return places.map((place) => ({ ...place, reason: formatReason(place, evidence, nameById, viewer.t) }));
}
