import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useParts } from '../utils/parts.js';
import { showToast } from '../utils/toast.js';
import { useServices } from './useServices.js';
import { useWrite } from './useWrite.js';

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
  const { t } = useTranslation();
  const { api, refreshSession, session } = useServices();
  const { share } = useParts();

  return useMutation({
    async mutationFn() {
      // A native download bypasses the axios interceptor that would renew an expired token.
      await refreshSession();
      await share.download({
        name: 'kinbite-data.json',
        type: 'application/json',
        url: api.getUri({ url: '/me/export' }),
        headers: { Authorization: `Bearer ${session.getState().accessToken}` },
      });
    },
    onError: () => showToast(t('settings:download.failed'), 'error'),
  });
}
