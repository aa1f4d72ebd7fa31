import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

// Message history is excluded, because the socket delivers new messages.
const isTableQuery = ({ queryKey }) =>
  (queryKey.includes('mate-requests') || queryKey.includes('mate-news')) && !queryKey.includes('messages');

/** Returns a function that invalidates the board, My tables, every table and the tab badge. */
export function useInvalidateTables() {
  const queryClient = useQueryClient();

  return useCallback(() => {
    queryClient.invalidateQueries({ predicate: isTableQuery });
  }, [queryClient]);
}
