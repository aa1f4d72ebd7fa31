import { useMemo } from 'react';
import { withAdRows } from '../services/adSlot.js';
import { useParts } from '../utils/parts.js';
import { usePagedQuery } from './usePagedQuery.js';

/** The For you list. Its `rows` are the places and, in a build with an AdSlot, the ads between them. */
export function useRecommendations(filters) {
  const { AdSlot } = useParts();
  const query = usePagedQuery('/recommendations', { params: filters, persist: true });
  const rows = useMemo(() => (AdSlot ? withAdRows(query.items) : query.items), [AdSlot, query.items]);

  return { ...query, rows };
}
