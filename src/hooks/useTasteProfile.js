import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '../services/cache.js';
import { useWrite } from './useWrite.js';

/** A write whose response is the new `/me`. */
function useProfileWrite(toRequest) {
  const queryClient = useQueryClient();

  return useWrite(toRequest, { quiet: true, onSuccess: (me) => queryClient.setQueryData(keyOf('/me'), me) });
}

export const useSaveWeights = () =>
  useProfileWrite((categoryWeights) => ({ method: 'PATCH', url: '/me/profile/weights', data: { categoryWeights } }));

export const useResetLearning = () => useProfileWrite(() => ({ url: '/me/profile/reset', data: {} }));
