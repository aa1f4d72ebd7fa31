import { fold } from '@kinbite/rules/fold';

const compareNewestFirst = (a, b) => Date.parse(b.visitedAt) - Date.parse(a.visitedAt);

/** Returns `visits` as they are after `writes`, newest first. `flags` are added to each visit that a write changed. */
export function applyWrites(visits, writes, flags) {
  const visitWrites = writes.filter((write) => write.visit);
  if (visitWrites.length === 0) return visits;

  const visitsById = new Map(visits.map((visit) => [visit.id, visit]));
  for (const { type, visit } of visitWrites) {
    if (type === 'deleteVisit') visitsById.delete(visit.id);
    else visitsById.set(visit.id, { ...visit, ...flags });
  }
  return [...visitsById.values()].sort(compareNewestFirst);
}

export function computeTotals(visits) {
  const reviews = visits.flatMap((visit) => visit.review ?? []);
  const revisitCount = reviews.filter((review) => review.revisit).length;
  return {
    visitCount: visits.length,
    placeCount: new Set(visits.map((visit) => visit.restaurant.id)).size,
    revisitPercent: reviews.length > 0 ? Math.round((100 * revisitCount) / reviews.length) : null,
  };
}

/** Returns `search(query)`, which finds the visits whose place or review contains every word of `query`. */
export function createVisitSearch(visits, t) {
  let foldedTexts;

  function foldVisit({ restaurant: { name, area, category }, review }) {
    return fold([name, area, t(`categories:${category}`), review?.line, review?.body].join(' '));
  }

  return (query) => {
    if (!query) return visits;
    foldedTexts ??= visits.map(foldVisit);
    const words = fold(query).split(' ');
    return visits.filter((visit, index) => words.every((word) => foldedTexts[index].includes(word)));
  };
}

/** Inserts a `{ id: 'YYYY-MM-DD', rowType: 'day' }` row before each day's visits. */
export const insertDayRows = (visits) =>
  visits.flatMap((visit, index) =>
    visit.visitedOn === visits[index - 1]?.visitedOn ? visit : [{ id: visit.visitedOn, rowType: 'day' }, visit],
  );
