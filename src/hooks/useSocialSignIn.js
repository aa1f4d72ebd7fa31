import { useMutation } from '@tanstack/react-query';
import { askProvider } from '../services/socialSignIn.js';
import { useParts } from '../utils/parts.js';
import { useApiQuery } from './useApiQuery.js';
import { useSignIn } from './useSignIn.js';

export const useProviders = () => useApiQuery('/auth/providers').data?.items ?? [];

/** Takes a provider's id. */
export function useSocialSignIn() {
  const { apiUrl } = useParts();
  const signIn = useSignIn('/auth/social');

  return useMutation({
    async mutationFn(providerId) {
      const proof = await askProvider(apiUrl, providerId);
      if (proof) await signIn.mutateAsync(proof);
    },
  });
}
