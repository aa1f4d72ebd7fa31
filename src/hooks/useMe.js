import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '../services/cache.js';
import { useApiQuery } from './useApiQuery.js';
import { useWrite } from './useWrite.js';

export const useMe = () => useApiQuery('/me', { persist: true });

/** A `useWrite` whose response is the new `/me`. */
export function useMeWrite(buildRequest, options) {
  const queryClient = useQueryClient();

  return useWrite(buildRequest, { onSuccess: (me) => queryClient.setQueryData(keyOf('/me'), me), ...options });
}
