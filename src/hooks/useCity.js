import { useApiQuery } from './useApiQuery.js';

const HOUR_MS = 3_600_000;

export const useCity = () => useApiQuery('/city', { persist: true, staleTime: HOUR_MS });
