import { useQueryClient } from '@tanstack/react-query';
import { keyOf } from '../services/cache.js';
import { useParts } from '../utils/parts.js';
import { useApiQuery } from './useApiQuery.js';
import { useWrite } from './useWrite.js';

const PATH = '/me/notifications';

/** `toggles` has a boolean for each of NOTICE_TOGGLES once `query` has loaded, and shows a change at once. */
export function useNoticeToggles() {
  const { notifier } = useParts();
  const queryClient = useQueryClient();
  const query = useApiQuery(PATH, { persist: true });
  const save = useWrite((data) => ({ method: 'PATCH', url: PATH, data }), {
    invalidates: [],
    scope: { id: PATH },
    onSuccess: (toggles) => queryClient.setQueryData(keyOf(PATH), toggles),
  });

  function setToggle(name, on) {
    save.mutate({ [name]: on });
    if (on) notifier.register();
  }

  return { query, toggles: query.data && { ...query.data, ...(save.isPending && save.variables) }, setToggle };
}
