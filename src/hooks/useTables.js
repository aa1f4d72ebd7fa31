import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useParts } from '../utils/parts.js';
import { showToast } from '../utils/toast.js';
import { useApiQuery } from './useApiQuery.js';
import { useInvalidateTables } from './useInvalidateTables.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useWrite } from './useWrite.js';

// Other diners change tables and a build may have no Notifier, so these queries poll.
const TABLE_POLL_INTERVAL_MS = 15_000;
const BADGE_POLL_INTERVAL_MS = 60_000;

/** Query options that refetch whenever the screen gains focus, and never while it is unfocused. */
const useRefetchOnFocus = () => ({ enabled: useIsFocused(), staleTime: 0 });

export const useBoard = (params) => usePagedQuery('/mate-requests', { ...useRefetchOnFocus(), params });

export const useMyTables = () =>
  usePagedQuery('/me/mate-requests', {
    ...useRefetchOnFocus(),
    refetchInterval: TABLE_POLL_INTERVAL_MS,
    persist: true,
  });

/** `isUnavailable` is true when the table does not exist or is no longer visible to this diner. */
export function useTable(id) {
  const query = useApiQuery(`/mate-requests/${id}`, {
    ...useRefetchOnFocus(),
    refetchInterval: TABLE_POLL_INTERVAL_MS,
  });
  const isUnavailable = query.error?.status === 404;
  return { query, isUnavailable, table: isUnavailable ? undefined : query.data };
}

/** The number of unread messages plus pending applications. */
export function useMateBadgeCount() {
  const { data } = useApiQuery('/me/mate-news', { staleTime: 0, refetchInterval: BADGE_POLL_INTERVAL_MS });
  return data ? data.unread + data.waiting : 0;
}

// A rejected write usually means that the cached table is stale, so failure invalidates it too.
const useTableWrite = (buildRequest, options) =>
  useWrite(buildRequest, { invalidates: [], onSettled: useInvalidateTables(), ...options });

export function usePostTable() {
  const { notifier } = useParts();

  return useTableWrite((data) => ({ url: '/mate-requests', data }), {
    quiet: true,
    onSuccess() {
      notifier.register();
    },
  });
}

export function useApplyToTable() {
  const { t } = useTranslation();
  const { notifier } = useParts();

  return useTableWrite((tableId) => ({ url: `/mate-requests/${tableId}/applications`, data: {} }), {
    onSuccess() {
      showToast(t('mates:applied'));
      notifier.register();
    },
  });
}

export const useUpdateTable = (options) =>
  useTableWrite(({ id, status }) => ({ method: 'PATCH', url: `/mate-requests/${id}`, data: { status } }), options);

export const useUpdateApplication = (options) =>
  useTableWrite(({ id, status }) => ({ method: 'PATCH', url: `/mate-applications/${id}`, data: { status } }), options);
