import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '../services/cache.js';
import { useCityDates } from './useCityDates.js';
import { reviewsPath } from './useReviews.js';
import { useUserId } from './useSession.js';
import { useWrite } from './useWrite.js';

const toggled = (review) => ({
  ...review,
  liked: !review.liked,
  likeCount: review.likeCount + (review.liked ? -1 : 1),
});

/** A like shows at once and in place. The lists take their new order the next time that they are opened. */
function useToggleLike() {
  const queryClient = useQueryClient();

  function show(review) {
    const queryKey = keyOf(reviewsPath(review.restaurantId));
    const mend = (page) => ({ ...page, items: page.items.map((item) => (item.id === review.id ? review : item)) });
    queryClient.setQueriesData({ queryKey }, (list) => list && { ...list, pages: list.pages.map(mend) });
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  return useWrite(({ id, liked }) => ({ method: liked ? 'DELETE' : 'PUT', url: `/reviews/${id}/like`, data: {} }), {
    invalidates: [],
    // Quick taps must reach the server in order.
    scope: { id: 'likes' },
    onMutate: (review) => show(toggled(review)),
    onError: (error, review) => show(review),
  }).mutate;
}

/** Gives a function from a listed review to the props of its ReviewCard. */
export function useReviewCardProps() {
  const userId = useUserId();
  const { formatDay } = useCityDates();
  const onToggleLike = useToggleLike();

  return (review) => ({ review, day: formatDay(review.writtenOn), isOwn: review.author.id === userId, onToggleLike });
}
