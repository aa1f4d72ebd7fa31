import { useRecentSearches } from './useRecentSearches.js';

/** `{ name, lat, lng }`, or null until the diner has searched for an area. */
export const useLastSearchedArea = () => useRecentSearches().data?.lastArea ?? null;
