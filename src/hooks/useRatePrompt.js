import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery.js';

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
  const visits = useApiQuery('/me/visits', {
    params: { limit: VISIT_COUNT_THRESHOLD },
    persist: true,
    enabled: !isDismissed,
  });

  return {
    isVisible: !isDismissed && visits.data?.items.length < VISIT_COUNT_THRESHOLD,
    dismiss: () => queryClient.setQueryData(DISMISSED_QUERY.queryKey, true),
  };
}
