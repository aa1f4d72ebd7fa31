import { useQuery } from '@tanstack/react-query';
import { keyOf } from '../services/cache.js';
import { useServices } from './useServices.js';

/** The react-query options of a GET. `persist` keeps its answer on the phone, to be read offline. */
export function useQueryOptions(path, { params, persist, ...options } = {}) {
  const { api } = useServices();

  return {
    queryKey: keyOf(path, params),
    queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    ...(persist && { meta: { persist }, gcTime: Infinity }),
    ...options,
  };
}

export const useApiQuery = (path, options) => useQuery(useQueryOptions(path, options));
