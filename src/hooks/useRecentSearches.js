import { useApiQuery } from './useApiQuery.js';
import { useWrite } from './useWrite.js';

const SEARCHES = '/me/searches';
const invalidates = [SEARCHES];

export const useRecentSearches = () => useApiQuery(SEARCHES, { persist: true });

export const useLogSearch = () =>
  useWrite((query) => ({ url: '/activity', data: { type: 'search', query } }), { quiet: true, invalidates }).mutate;

export const useForgetSearch = () =>
  useWrite(({ id }) => ({ method: 'DELETE', url: `${SEARCHES}/${id}` }), { invalidates }).mutate;

export const useForgetSearches = () => useWrite(() => ({ method: 'DELETE', url: SEARCHES }), { invalidates }).mutate;
