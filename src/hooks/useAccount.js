import { useMutation, useQueryClient } from '@tanstack/react-query';
import { keyOf } from '../services/cache.js';
import { useParts } from '../utils/parts.js';
import { showToast } from '../utils/toast.js';
import { useServices } from './useServices.js';
import { useWrite } from './useWrite.js';

function useDeletionWrite(request, options) {
  const queryClient = useQueryClient();

  return useWrite(() => ({ url: '/me/deletion', ...request }), {
    onSuccess: (me) => queryClient.setQueryData(keyOf('/me'), me),
    ...options,
  });
}

export const useRequestDeletion = () => useDeletionWrite({ data: {} }, { quiet: true });

export const useCallDeletionOff = () => useDeletionWrite({ method: 'DELETE' });

/** Unlike signing out here, this has not happened until the server says so. */
export function useSignOutEverywhere() {
  const { session } = useServices();

  return useWrite(() => ({ url: '/auth/sign-out', data: { everywhere: true } }), {
    quiet: true,
    invalidates: [],
    onSuccess: () => session.getState().end(),
  });
}

export function useDownloadData() {
  const { api } = useServices();
  const { share } = useParts();

  return useMutation({
    async mutationFn() {
      const contents = JSON.stringify(await api.get('/me/export'), null, 2);
      await share.file({ name: 'kinbite-data.json', type: 'application/json', contents });
    },
    onError: (error) => showToast(error.message, 'error'),
  });
}
