import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

const FRESH_MS = 60_000;
const RETRIES = 2;

/** A query is keyed by the steps of its path, so that `/restaurants/7` also names that place's reviews. */
export const keyOf = (path, params) => [...path.split('/').filter(Boolean), ...(params ? [params] : [])];

const holdsCoordinates = (query) => query.queryKey.some((step) => step?.lat != null);

// Judged by its data, not its status: a failed refresh must not cost the diner what was readable before it.
const isKept = (query) => Boolean(query.meta?.persist) && query.state.data !== undefined && !holdsCoordinates(query);

/** One account's server state. `restored` resolves once what the phone had stored of it is back. */
export function openCache({ storage, userId }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: FRESH_MS, retry: (failures, error) => !error.isRefusal && failures < RETRIES },
      // A write fails at once when offline, rather than waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });

  let isOpen = true;
  // Writes are throttled, and one that is still waiting must not bring back what signing out erased.
  const setItem = async (key, value) => isOpen && storage.setItem(key, value);

  const [unsubscribe, restoring] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage: { ...storage, setItem }, key: 'kinbite.cache' }),
    // What another account stored is erased unread, and signing out counts as a change of account.
    buster: userId ?? '',
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isKept },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });

  function close() {
    isOpen = false;
    unsubscribe();
  }

  // A cache that cannot be read is discarded, and the app starts without it.
  return { userId, queryClient, restored: restoring.catch(() => {}), close };
}
