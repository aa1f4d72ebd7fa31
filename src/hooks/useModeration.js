import { usePagedQuery } from './usePagedQuery.js';
import { useWrite } from './useWrite.js';

// Diners and other moderators change these lists.
const ALWAYS_FRESH = { staleTime: 0 };

export const useReportQueue = () => usePagedQuery('/moderation/reports', ALWAYS_FRESH);

export const useModerationLog = (action) =>
  usePagedQuery('/moderation/actions', { ...ALWAYS_FRESH, params: { action } });

/** Takes the `path` of an action under /moderation, with its fields. */
export const useModerate = (options) =>
  useWrite(({ path, ...data }) => ({ url: `/moderation/${path}`, data }), options);
