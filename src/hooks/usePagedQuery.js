import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useOnline } from '../utils/useOnline.js';
import { useQueryOptions } from './useApiQuery.js';

/** A list that answers `{ items, nextCursor }`, in the shape that PagedList takes. Options are useApiQuery's. */
export function usePagedQuery(path, options) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);

  const paging = {
    ...useQueryOptions(path, options),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
  const query = useInfiniteQuery(paging);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  async function loadMore() {
    if (!query.hasNextPage) return;
    // The list says only once that its end is near, so a refetch in progress is waited for.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  /** Starts again from a new first page, where `refetch` would read every loaded page in turn. */
  async function refresh() {
    if (!online) return;
    setRefreshing(true);
    await queryClient.prefetchInfiniteQuery({ ...paging, pages: 1, staleTime: 0 });
    setRefreshing(false);
  }

  return { ...query, items, loadMore, refresh, isRefreshing };
}
