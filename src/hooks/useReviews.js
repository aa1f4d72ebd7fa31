import { useMemo } from 'react';
import { applyWrites } from '../utils/visits.js';
import { useApiQuery } from './useApiQuery.js';
import { useMe } from './useMe.js';
import { useQueuedWrites } from './useOutbox.js';
import { usePagedQuery } from './usePagedQuery.js';

export const reviewsPath = (restaurantId) => `/restaurants/${restaurantId}/reviews`;

/** Puts the reviews that `writes` post or edit first, and omits the server's version of each review that they change. */
function applyQueuedReviews(reviews, writes, author) {
  const changedReviews = writes.flatMap((write) => write.deletedReview ?? write.visit?.review ?? []);
  // A queued review has no id yet, but a diner has only one review of a place per kind and day.
  const isChanged = (review) =>
    review.author.id === author.id &&
    changedReviews.some(({ kind, writtenOn }) => kind === review.kind && writtenOn === review.writtenOn);

  const queuedReviews = applyWrites([], writes)
    .filter((visit) => visit.review)
    .map((visit) => ({ id: visit.id, ...visit.review, author, visitId: visit.id, isQueued: true }));
  return [...queuedReviews, ...reviews.filter((review) => !isChanged(review))];
}

/** A place's reviews, including the diner's queued ones. Without a `kind` it lists both kinds. */
export function useReviews(restaurantId, params) {
  const query = usePagedQuery(reviewsPath(restaurantId), { params, persist: true });
  const writes = useQueuedWrites();
  const me = useMe().data;
  const kind = params?.kind;

  const items = useMemo(() => {
    if (!me) return query.items;
    const placeWrites = writes.filter((write) => write.restaurant.id === restaurantId);
    return applyQueuedReviews(query.items, placeWrites, me).filter((review) => !kind || review.kind === kind);
  }, [query.items, writes, restaurantId, kind, me]);

  return { ...query, items };
}

export const useComparison = (restaurantId) => useApiQuery(`/restaurants/${restaurantId}/compare`, { persist: true });

/** Returns `countReviews(kind)` for `place`, including queued reviews. It returns undefined until `place` is fetched. */
export function useCountReviews(place) {
  const writes = useQueuedWrites().filter(
    ({ type, restaurant }) => type === 'createReview' && restaurant.id === place?.id,
  );

  return (kind) =>
    place.reviewCounts && place.reviewCounts[kind] + writes.filter(({ visit }) => visit.review.kind === kind).length;
}
