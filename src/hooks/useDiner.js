import { useApiQuery } from './useApiQuery.js';
import { useUserId } from './useSession.js';

export const useDiner = (id) => useApiQuery(`/diners/${id}`);

export const useIsFirstMeal = () => useDiner(useUserId()).data?.sharedMealCount === 0;
