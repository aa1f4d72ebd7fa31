import { useApiQuery } from './useApiQuery.js';
import { usePagedQuery } from './usePagedQuery.js';

export const reviewsPath = (restaurantId) => `/restaurants/${restaurantId}/reviews`;

export const useReviews = (restaurantId, params) => usePagedQuery(reviewsPath(restaurantId), { params, persist: true });

export const useComparison = (restaurantId) => useApiQuery(`/restaurants/${restaurantId}/compare`, { persist: true });

export const useOwnReview = (id) => useApiQuery(`/reviews/${id}`, { enabled: Boolean(id) });
