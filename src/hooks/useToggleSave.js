import { useQueryClient } from '@tanstack/react-query';
import { buildSetSaved } from '../services/writes.js';
import { useQueuedWrite } from './useOutbox.js';

/** Any cached answer with the place's bookmark changed, or undefined if it does not show that place. */
function withBookmark(data, { id, saved }) {
  if (data?.id === id && 'saved' in data) return { ...data, saved };

  const list = data?.pages ? 'pages' : 'items';
  const changed = data?.[list]?.map((entry) => withBookmark(entry, { id, saved }));
  if (changed?.some(Boolean)) return { ...data, [list]: changed.map((entry, index) => entry ?? data[list][index]) };
}

/** Returns `toggleSave(place)`. It updates every cached query optimistically, and rolls back on a refusal. */
export function useToggleSave() {
  const queryClient = useQueryClient();

  function updateCachedBookmark(bookmark) {
    for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
      // Preserves the query's staleness, which `setQueryData` would reset.
      const updatedAt = state.isInvalidated ? 1 : state.dataUpdatedAt;
      queryClient.setQueryData(queryKey, withBookmark(state.data, bookmark), { updatedAt });
    }
  }

  const { mutate } = useQueuedWrite((place) => buildSetSaved(place, !place.saved), {
    invalidates: ['/me/saved', '/restaurants/nearby'],
    onMutate: ({ id, saved }) => updateCachedBookmark({ id, saved: !saved }),
    onError: (error, place) => updateCachedBookmark(place),
  });
  return mutate;
}
