import { useQueryClient } from '@tanstack/react-query';
import { useWrite } from './useWrite.js';

/** Any cached answer with the place's bookmark changed, or undefined if it does not show that place. */
function withBookmark(data, { id, saved }) {
  if (data?.id === id && 'saved' in data) return { ...data, saved };

  const list = data?.pages ? 'pages' : 'items';
  const changed = data?.[list]?.map((entry) => withBookmark(entry, { id, saved }));
  if (changed?.some(Boolean)) return { ...data, [list]: changed.map((entry, index) => entry ?? data[list][index]) };
}

/** Gives `toggleSave(place)`. The bookmark changes at once wherever the place shows, and back if that fails. */
export function useToggleSave() {
  const queryClient = useQueryClient();

  function showEverywhere(bookmark) {
    for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
      // The rest of the answer is no fresher for it.
      const updatedAt = state.isInvalidated ? 1 : state.dataUpdatedAt;
      queryClient.setQueryData(queryKey, withBookmark(state.data, bookmark), { updatedAt });
    }
  }

  const { mutate } = useWrite(({ id, saved }) => ({ method: saved ? 'DELETE' : 'PUT', url: `/me/saved/${id}` }), {
    invalidates: ['/me/saved', '/restaurants/nearby'],
    // Quick taps reach the server in their order.
    scope: { id: 'saves' },
    onMutate: ({ id, saved }) => showEverywhere({ id, saved: !saved }),
    onError: (error, place) => showEverywhere(place),
  });
  return mutate;
}
