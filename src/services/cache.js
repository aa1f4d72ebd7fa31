import { hydrate, QueryClient } from '@tanstack/react-query';
import { createCacheStorage, MAX_PARTITION_BYTES } from './cacheStorage.js';

const STALE_TIME_MS = 60_000;
const MAX_RETRIES = 2;
const LAUNCH_PARTITIONS = Object.keys(MAX_PARTITION_BYTES).filter((name) => name !== 'pedia');

/** A query is keyed by the steps of its path, so that `/restaurants/7` also names that place's reviews. */
export const keyOf = (path, params) => [...path.split('/').filter(Boolean), ...(params ? [params] : [])];

const hasCoordinates = (query) => query.queryKey.some((segment) => segment?.lat != null);

/**
 * One account's server state. Queries with `meta.persist` are stored whenever their data changes. `restored` resolves
 * when all but the Pedia are back in memory. The Pedia is the largest, so it follows, with `pediaRestored`.
 */
export function openCache({ storage, userId }) {
  const cacheStorage = createCacheStorage({ storage, userId });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => !error.isRefusal && failureCount < MAX_RETRIES,
      },
      // A write fails at once when offline, rather than waiting unseen.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });

  const unsubscribe = queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== 'success' || !query.meta?.persist || hasCoordinates(query)) return;
    cacheStorage.writeQuery(query).catch((error) => console.warn(`Failed to store query ${query.queryHash}`, error));
  });

  async function restorePartition(partitionName) {
    hydrate(queryClient, { queries: await cacheStorage.readPartition(partitionName) });
  }

  // The app starts without a partition that it cannot read.
  const restored = Promise.allSettled([cacheStorage.deleteOtherAccounts(), ...LAUNCH_PARTITIONS.map(restorePartition)]);
  const pediaRestored = restored.then(() => Promise.allSettled([restorePartition('pedia')]));

  return { queryClient, restored, pediaRestored, close: unsubscribe };
}
