import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery.js';

export const AREA_SUGGESTION_LIMIT = 5;

export const useAreas = (searchText) =>
  useApiQuery('/areas', {
    params: { q: searchText.trim() || undefined, limit: AREA_SUGGESTION_LIMIT },
    placeholderData: keepPreviousData,
  });
