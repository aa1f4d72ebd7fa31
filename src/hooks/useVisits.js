import { cityClock, cityInstant } from '@kinbite/rules/cityTime';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { fetchPedia, PEDIA_PATH } from '../services/pedia.js';
import { buildCreateVisit, buildDeleteReview, buildDeleteVisit, buildEditVisit } from '../services/writes.js';
import { applyWrites } from '../utils/visits.js';
import { useAccountData } from './useAccountData.js';
import { useApiQuery } from './useApiQuery.js';
import { useCityDates } from './useCityDates.js';
import { useQueuedWrite, useQueuedWrites } from './useOutbox.js';
import { useServices } from './useServices.js';

export function usePediaQuery(options) {
  const { api } = useServices();
  const { queryClient, pediaRestored } = useAccountData();

  async function queryFn({ signal }) {
    await pediaRestored;
    return fetchPedia({ api, queryClient, signal });
  }

  return useApiQuery(PEDIA_PATH, { persist: true, queryFn, ...options });
}

/** Returns the Pedia's `query`, and its `visits` with the queued writes applied and marked `isQueued`. */
export function useVisits(options) {
  const query = usePediaQuery(options);
  const writes = useQueuedWrites();
  const visits = useMemo(() => applyWrites(query.data?.items ?? [], writes, { isQueued: true }), [query.data, writes]);

  return { query, visits };
}

/** Returns `getTodaysVisit(place)`: today's visit to `place` that has no review, or else a new, unsaved visit. */
export function useGetTodaysVisit() {
  const { visits } = useVisits();
  const { dayOf } = useCityDates();

  return ({ id, name, category, area }) => {
    const visitedAt = new Date().toISOString();
    const visitedOn = dayOf(visitedAt);
    const existingVisit = visits.find(
      (visit) => visit.restaurant.id === id && visit.visitedOn === visitedOn && !visit.review,
    );
    const restaurant = { id, name, category, area };
    return existingVisit ?? { id: randomUUID(), visitedAt, visitedOn, restaurant, review: null };
  };
}

/** `mutate(place)` logs a visit without a review. */
export function useLogVisit() {
  const getTodaysVisit = useGetTodaysVisit();

  return useQueuedWrite((place) => buildCreateVisit(getTodaysVisit(place)));
}

/** `mutate({ visit, visitedOn })` moves `visit` to the day `visitedOn` and keeps its time of day. */
export function useChangeVisitDate() {
  const { timeZone } = useCityDates();

  return useQueuedWrite(({ visit, visitedOn }) => {
    const time = cityClock(visit.visitedAt, timeZone).format('HH:mm:ss');
    const visitedAt = cityInstant(`${visitedOn} ${time}`, timeZone).toISOString();
    return buildEditVisit({ ...visit, visitedAt, visitedOn });
  });
}

export const useDeleteVisit = () => useQueuedWrite(buildDeleteVisit);

export const useDeleteReview = () => useQueuedWrite(buildDeleteReview);
