import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useVisits } from './useVisits.js';

const VISIT_COUNT_THRESHOLD = 5;
// The flag is stored in the query cache, which is persisted and scoped to the account.
const DISMISSED_QUERY = {
  queryKey: ['ratePromptDismissed'],
  queryFn: skipToken,
  gcTime: Infinity,
  meta: { persist: true },
};

/** "Rate places you know" is visible until the diner dismisses it or has VISIT_COUNT_THRESHOLD visits. */
export function useRatePrompt() {
  const queryClient = useQueryClient();
  const isDismissed = useQuery(DISMISSED_QUERY).data;
  const { query, visits } = useVisits();

  return {
    isVisible: !isDismissed && query.data !== undefined && visits.length < VISIT_COUNT_THRESHOLD,
    dismiss: () => queryClient.setQueryData(DISMISSED_QUERY.queryKey, true),
  };
}
