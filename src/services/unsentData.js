import { deleteUnusedPhotos } from './accountData.js';

/** Deletes one account's queued writes and drafts, and their photo files. */
export async function deleteUnsentData({ outbox, drafts, storage, photoFiles }) {
  await outbox.clear();
  await drafts.clear();
  await deleteUnusedPhotos({ storage, photoFiles });
}
