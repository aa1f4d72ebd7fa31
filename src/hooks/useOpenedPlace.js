import { useEffect, useRef } from 'react';
import { usePlace } from './usePlace.js';
import { useWrite } from './useWrite.js';

/** Reads a place and then logs the view, in that order so that the view's own boost is not in the match shown. */
export function useOpenedPlace(id) {
  const place = usePlace(id, { refetchOnMount: 'always' });
  const { mutate: logView } = useWrite((restaurantId) => ({ url: '/activity', data: { type: 'view', restaurantId } }), {
    quiet: true,
    invalidates: [],
  });
  const logged = useRef(null);
  const isRead = place.isSuccess && place.isFetchedAfterMount;

  useEffect(() => {
    if (!isRead || logged.current === id) return;
    logged.current = id;
    logView(id);
  }, [id, isRead, logView]);

  return place;
}
