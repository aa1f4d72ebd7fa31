import { distanceMetres } from '@kinbite/rules/geo';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createCircle } from '../utils/map/geometry.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSavedPlaces } from './useSavedPlaces.js';

const MAX_SAVED_PLACES = 200;

/** Returns the `places` within `radiusKm` of `centre`, or the saved ones if `showsSaved`, and the camera's `fitPoints`. */
export function useMapPlaces({ centre: { lat, lng }, radiusKm, category, showsSaved }) {
  const nearbyQuery = usePagedQuery('/restaurants/nearby', {
    params: { lat, lng, radiusKm, category },
    placeholderData: keepPreviousData,
    enabled: !showsSaved,
  });
  const savedQuery = useSavedPlaces();
  const query = showsSaved ? savedQuery : nearbyQuery;
  const { items, isPlaceholderData, fetchNextPage } = query;

  // A map has no scroll event to trigger paging, so saved places are fetched eagerly.
  const canFetchMore = showsSaved && query.hasNextPage && query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (canFetchMore && items.length < MAX_SAVED_PLACES) fetchNextPage();
  }, [canFetchMore, items.length, fetchNextPage]);

  const places = useMemo(() => {
    // Placeholder data is the previous search's result, which can extend beyond the current circle.
    const isInRange = (place) => !isPlaceholderData || distanceMetres({ lat, lng }, place) <= radiusKm * 1000;
    return items.filter((place) => isInRange(place) && (!category || place.category === category));
  }, [items, isPlaceholderData, lat, lng, radiusKm, category]);
  const circle = useMemo(() => createCircle({ lat, lng }, radiusKm), [lat, lng, radiusKm]);

  return {
    query,
    places,
    circle: showsSaved ? null : circle,
    fitPoints: showsSaved && places.length > 0 ? places : circle,
  };
}
