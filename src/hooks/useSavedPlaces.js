import { useMemo } from 'react';
import { useQueuedWrites } from './useOutbox.js';
import { usePagedQuery } from './usePagedQuery.js';

function applySave(places, { restaurant }) {
  const otherPlaces = places.filter((place) => place.id !== restaurant.id);
  return restaurant.saved ? [restaurant, ...otherPlaces] : otherPlaces;
}

/** The Want to go list, with queued bookmark changes applied. */
export function useSavedPlaces() {
  const query = usePagedQuery('/me/saved', { persist: true });
  const writes = useQueuedWrites();
  const items = useMemo(
    () => writes.filter((write) => write.type === 'setSaved').reduce(applySave, query.items),
    [writes, query.items],
  );

  return { ...query, items };
}
