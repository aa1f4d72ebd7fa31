import { usePagedQuery } from './usePagedQuery.js';
import { useWrite } from './useWrite.js';

export function useReviews(restaurantId, params) {
  return usePagedQuery(`/restaurants/${restaurantId}/reviews`, { params });
}

export const usePostReview = () => useWrite((data) => ({ url: '/reviews', data }), { quiet: true });
