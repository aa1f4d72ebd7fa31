import { usePagedQuery } from './usePagedQuery.js';

export const useSavedPlaces = () => usePagedQuery('/me/saved', { persist: true });
