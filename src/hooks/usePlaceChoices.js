import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery.js';

/** The first search results for `searchText`, or the diner's top recommendations when it is empty. */
export const usePlaceChoices = (searchText) =>
  useApiQuery(searchText ? '/search' : '/recommendations', {
    params: searchText ? { q: searchText, limit: 8 } : { limit: 3 },
    placeholderData: keepPreviousData,
  });
