import { useMemo } from 'react';
import { useCityDates } from './useCityDates.js';
import { usePagedQuery } from './usePagedQuery.js';

function withDayRows(visits, { dayOf, formatDay }) {
  const days = visits.map((visit) => dayOf(visit.visitedAt));
  return visits.flatMap((visit, index) => {
    const day = days[index];
    return day === days[index - 1] ? visit : [{ id: day, rowType: 'day', label: formatDay(day) }, visit];
  });
}

/** The diner's visits. Its `rows` have a heading before each day's. */
export function usePedia() {
  const dates = useCityDates();
  const query = usePagedQuery('/me/visits', { persist: true });
  const rows = useMemo(() => withDayRows(query.items, dates), [query.items, dates]);

  return { ...query, rows };
}
