import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/toast.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWrite } from './useWrite.js';

export const useSuggest = () =>
  useWrite((data) => ({ url: '/suggestions', data }), { invalidates: ['/moderation'], quiet: true });

export const useSuggestionQueue = () => usePagedQuery('/moderation/suggestions', { staleTime: 0 });

export function useDecideSuggestion({ onError }) {
  const { t } = useTranslation();

  return useWrite(({ id, status }) => ({ method: 'PATCH', url: `/moderation/suggestions/${id}`, data: { status } }), {
    onSuccess: ({ status }) => showToast(t(`suggestions:decided.${status}`)),
    onError,
  });
}
