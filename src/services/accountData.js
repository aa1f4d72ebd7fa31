import { openCache } from './cache.js';
import { openDrafts } from './drafts.js';

/** Everything that the phone stores for `userId`. `restored` resolves once the screens can render from it. */
export function openAccountData({ storage, userId }) {
  const cache = openCache({ storage, userId });
  const drafts = openDrafts({ storage, userId });

  return {
    userId,
    queryClient: cache.queryClient,
    drafts,
    restored: Promise.all([cache.restored, drafts.restored]),
    close: cache.close,
  };
}
