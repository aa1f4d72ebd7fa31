import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApiQuery } from './useApiQuery.js';

function findCard(queryClient, id) {
  return queryClient
    .getQueriesData({})
    .flatMap(([, data]) => data?.pages ?? data)
    .flatMap((page) => page?.items ?? [])
    .find((item) => item.id === id && 'match' in item);
}

/** One place. Until it is read, the card that a list showed of it stands in, and `isPlaceholderData` is true. */
export function usePlace(id, options) {
  const queryClient = useQueryClient();
  const placeholderData = useCallback(() => findCard(queryClient, id), [queryClient, id]);

  return useApiQuery(`/restaurants/${id}`, { persist: true, placeholderData, ...options });
}
