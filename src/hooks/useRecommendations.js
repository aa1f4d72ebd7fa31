import { useMemo } from 'react';
import { withAdRows } from '../services/adSlot.js';
import { useParts } from '../utils/parts.js';
import { usePagedQuery } from './usePagedQuery.js';

const CAROUSEL_ROW_INDEX = 2;
const CAROUSEL_CARD_COUNT = 8;

export const useLikeYou = () => usePagedQuery('/recommendations/like-you', { persist: true });

export const usePlacesToRate = (q) => usePagedQuery(q ? '/search' : '/recommendations/to-rate', { params: { q } });

/** Returns the For you query (`places`) and the list's `rows`: the places, the ads and the like-you carousel. */
export function useRecommendations(filters, { position, status }) {
  const { nearMe, area, category, company, notBeen, hideWouldNotReturn } = filters;
  const { AdSlot } = useParts();
  const isLocating = Boolean(nearMe) && status === 'locating';
  // `lat: null` gives the pending query its own cache key, so cached whole-city results are not shown as "near me".
  const centre = isLocating ? { lat: null } : position;
  const places = usePagedQuery('/recommendations', {
    params: { area, category, company, notBeen, hideWouldNotReturn, ...(nearMe && centre) },
    enabled: !isLocating,
    persist: true,
  });
  const likeYouPlaces = useLikeYou().items;
  // The like-you list is unfiltered, so it is hidden under the filters that it could contradict.
  const hasCarousel = likeYouPlaces.length > 0 && !nearMe && !area && !category && !company;

  const rows = useMemo(() => {
    const listRows = AdSlot ? withAdRows(places.items) : [...places.items];
    const carouselRow = { id: 'carousel', rowType: 'carousel', places: likeYouPlaces.slice(0, CAROUSEL_CARD_COUNT) };
    if (hasCarousel && listRows.length > 0) listRows.splice(CAROUSEL_ROW_INDEX, 0, carouselRow);
    return listRows;
  }, [AdSlot, places.items, likeYouPlaces, hasCarousel]);

  return { places, rows };
}
