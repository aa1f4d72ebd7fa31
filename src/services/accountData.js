import i18next from 'i18next';
import { showToast } from '../utils/toast.js';
import { openCache } from './cache.js';
import { DRAFTS_PREFIX, openDrafts } from './drafts.js';
import { openOutbox, OUTBOX_PREFIX } from './outbox.js';
import { cacheSentWrite } from './pedia.js';

/**
 * Everything that the phone stores for `userId`. `restored` resolves once the screens can render from it.
 * `outboxOptions` are the `session`, `api`, `photoFiles` and `createKey` of `openOutbox`.
 */
export function openAccountData({ storage, userId, ...outboxOptions }) {
  const cache = openCache({ storage, userId });
  const { queryClient, pediaRestored } = cache;
  const drafts = openDrafts({ storage, userId });
  const outbox = openOutbox({
    ...outboxOptions,
    storage,
    userId,
    drafts,
    async onSent(write, response) {
      if (!write.visit) return;
      await pediaRestored;
      await cacheSentWrite(queryClient, write, response);
    },
    onBackgroundResult({ restaurant }, error) {
      queryClient.invalidateQueries();
      if (error) showToast(i18next.t('pedia:refused.toast', { name: restaurant.name }), 'error');
    },
  });

  function close() {
    outbox.close();
    cache.close();
  }

  const restored = Promise.all([cache.restored, drafts.restored, outbox.restored]);
  return { userId, queryClient, drafts, outbox, restored, pediaRestored, close };
}

/** Deletes the photo files that no account's drafts or outbox reference. Call it before any form is open. */
export async function deleteUnusedPhotos({ storage, photoFiles }) {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(DRAFTS_PREFIX) || key.startsWith(OUTBOX_PREFIX),
  );
  const storedValues = await Promise.all(keys.map((key) => storage.getItem(key)));
  photoFiles.deleteWhere((fileName) => !storedValues.some((json) => json.includes(fileName)));
}

/** Deletes one account's queued writes and drafts, and their photo files. */
export async function deleteUnsentData({ outbox, drafts, storage, photoFiles }) {
  await outbox.clear();
  await drafts.clear();
  await deleteUnusedPhotos({ storage, photoFiles });
}
