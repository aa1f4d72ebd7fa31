import { useApiQuery } from './useApiQuery.js';

export const useMatchExplanation = (id) =>
  useApiQuery(`/restaurants/${id}/match`, { persist: true, refetchOnMount: 'always' });
