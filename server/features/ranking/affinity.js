import { distanceMetres } from '@kinbite/rules/geo';
import { scoreHint } from '../places/tasteHints.js';
import { findCandidates } from './affinityQueries.js';

const KERNEL_BANDWIDTH_METRES = 500;
const NO_REVISIT_WEIGHT = 0.5;

/**
 * A signal multiplies affinity by `(1 + value / scale) ** exponent`, and a negative value divides it likewise.
 * Tune these with `npm run bench:ranking -- DIR --validation`.
 */
const SIGNALS = {
  neighbourVote: { scale: 0.008, exponent: 0.9 },
  netRevisits: { scale: 2, exponent: 0.8 },
  proximity: { scale: 0.04, exponent: 1.4 },
  categoryShare: { scale: 0.06, exponent: 0.4 },
  dishShare: { scale: 0.1, exponent: 0.3 },
  tasteHint: { scale: 2, exponent: 0.5 },
};

const getFactor = ({ scale, exponent }, value = 0) => (1 + Math.abs(value) / scale) ** (Math.sign(value) * exponent);

/**
 * A kernel density estimate of the diner's visits at `place`, relative to the density of all places there.
 * Without that ratio, the city centre would be close to every diner.
 */
function computeProximity(place, visits) {
  if (visits.length === 0) return 0;
  let kernelSum = 0;
  let densitySum = 0;
  for (const visit of visits) {
    kernelSum += 1 / (1 + (distanceMetres(visit, place) / KERNEL_BANDWIDTH_METRES) ** 2);
    densitySum += visit.density;
  }
  const meanVisitDensity = densitySum / visits.length;
  return (kernelSum / visits.length) * (meanVisitDensity / place.density);
}

function computeAffinity(place, { profile }, { votes, recentVisits, categoryShares, dishShares }) {
  const noRevisitCount = place.reviewCount - place.revisitCount;
  return (
    getFactor(SIGNALS.neighbourVote, votes.get(place.number)) *
    getFactor(SIGNALS.netRevisits, place.revisitCount - NO_REVISIT_WEIGHT * noRevisitCount) *
    getFactor(SIGNALS.proximity, computeProximity(place, recentVisits)) *
    getFactor(SIGNALS.categoryShare, categoryShares.get(place.category)) *
    getFactor(SIGNALS.dishShare, dishShares.get(place.dish)) *
    getFactor(SIGNALS.tasteHint, scoreHint(place.hintCode, profile))
  );
}

/** The places in `numbers` that pass `filters` and have a match of `minMatch` or more, by descending affinity. */
export async function rankByAffinity(db, viewer, filters, { evidence, numbers, minMatch = 0 }) {
  if (numbers.length === 0) return [];
  const candidates = await findCandidates(db, viewer, filters, { numbers, minMatch });
  return candidates
    .map((place) => ({ place, affinity: computeAffinity(place, viewer, evidence) }))
    .sort((a, b) => b.affinity - a.affinity || a.place.number - b.place.number)
    .map(({ place }) => place);
}
