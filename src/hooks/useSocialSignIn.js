import { useMutation } from '@tanstack/react-query';
import { requestAuthorizationCode } from '../services/socialSignIn.js';
import { useParts } from '../utils/parts.js';
import { useApiQuery } from './useApiQuery.js';
import { useSignIn } from './useSignIn.js';

export const useProviders = () => useApiQuery('/auth/providers').data?.items ?? [];

/** A mutation whose variable is a provider id. */
export function useSocialSignIn() {
  const { apiUrl } = useParts();
  const signIn = useSignIn('/auth/social');

  return useMutation({
    async mutationFn(providerId) {
      const credentials = await requestAuthorizationCode(apiUrl, providerId);
      if (credentials) await signIn.mutateAsync(credentials);
    },
  });
}
