import { byAffinity, loadEvidence } from './affinity.js';
import { findNames } from './queries.js';

function reasonOf({ sharedLike, area }, { areas }, names, t) {
  if (sharedLike) return t('reasons:likedWith', { place: names[sharedLike.id] });
  return areas.has(area) ? t('reasons:likedIn', { area }) : t('reasons:wouldReturn');
}

/** New places that others liked, by affinity alone. There are none until another diner shares a like with this one. */
export async function rankLikeYou(db, viewer, filters, count) {
  const evidence = await loadEvidence(db, viewer.id);
  if (![...evidence.votes.values()].some(({ sharedLike }) => sharedLike)) return [];

  const loved = (await byAffinity(db, viewer, evidence, { ...filters, notBeen: true }))
    .map((place) => ({ ...place, sharedLike: evidence.votes.get(place.number)?.sharedLike }))
    .filter(({ sharedLike, revisitCount }) => sharedLike || revisitCount > 0)
    .slice(0, count);
  const names = await findNames(db, [...new Set(loved.flatMap(({ sharedLike }) => sharedLike?.id ?? []))]);
  return loved.map((place) => ({ ...place, reason: reasonOf(place, evidence, names, viewer.t) }));
}
