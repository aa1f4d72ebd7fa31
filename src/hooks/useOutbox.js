import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { keyOf } from '../services/cache.js';
import { showToast } from '../utils/toast.js';
import { useAccountData } from './useAccountData.js';

export const useQueuedWrites = () => useStore(useAccountData().outbox.store, (state) => state.writes);

/** Maps the uri of each photo that is being uploaded to its progress, from 0 to 1. */
export const useUploadProgress = () => useStore(useAccountData().outbox.progressStore);

/**
 * The counterpart of `useWrite` for writes that work offline. `buildWrite` maps the mutation's variables to a write of
 * services/writes.js, and the mutation resolves to `{ isQueued }`.
 */
export function useQueuedWrite(buildWrite, { invalidates = ['/'], quiet, onError, ...options } = {}) {
  const { outbox } = useAccountData();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(variables) {
      const result = await outbox.submit(buildWrite(variables));
      if (!result.isQueued) for (const path of invalidates) queryClient.invalidateQueries({ queryKey: keyOf(path) });
      return result;
    },
    onError(error, variables) {
      if (!quiet) showToast(error.message, 'error');
      onError?.(error, variables);
    },
    ...options,
  });
}

/** Returns the drafts of refused writes, each as `{ name, values?, refusal, discard }`. */
export function useRefusedDrafts() {
  const { drafts } = useAccountData();

  return Object.entries(useStore(drafts.store))
    .filter(([, draft]) => draft.refusal)
    .map(([name, draft]) => ({ ...draft, name, discard: () => drafts.deleteDraft(name) }));
}
