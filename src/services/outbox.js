import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ApiError } from './apiError.js';
import { createPersistentStore } from './persistentStore.js';
import { uploadPhoto } from './uploadPhoto.js';

export const OUTBOX_PREFIX = 'kinbite.outbox.';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function isRetryable(error) {
  if (!(error instanceof ApiError)) return false;
  const isSessionError = error.status === 401 || error.code === 'banned';
  // A 4xx response without a `code` comes from a proxy or a captive portal, not from the API.
  return !error.isRefusal || !error.code || isSessionError;
}

/** 410 answers a replay whose result has since been deleted. */
const isAlreadyApplied = ({ method }, { code }) => code === 'gone' || (method === 'DELETE' && code === 'not_found');

/**
 * The persistent queue of `userId`'s writes (see writes.js). It sends them one at a time, in order, each under an
 * idempotency key from `createKey`. `onSent(write, response)` runs before an accepted write is dequeued, and
 * `onBackgroundResult(write, error?)` after a write that `submit` had reported as queued is accepted or refused.
 */
export function openOutbox({
  storage,
  userId,
  session,
  api,
  photoFiles,
  drafts,
  createKey,
  onSent,
  onBackgroundResult,
}) {
  const store = createPersistentStore(storage, `${OUTBOX_PREFIX}${userId}`, { writes: [] });
  // Maps the uri of each photo of the write in flight to its upload progress, from 0 to 1.
  const progressStore = createStore(() => ({}));
  // Maps the key of each write that `submit` is waiting for to `{ error? }`.
  const submissions = new Map();
  const abortController = new AbortController();
  const { signal } = abortController;
  const restored = Promise.all([store.persist.rehydrate(), drafts.restored]);
  let activeFlush = null;
  let retryTimer;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  const getWrites = () => store.getState().writes;
  const setWrites = (writes) => store.setState({ writes });
  const isQueued = (key) => getWrites().some((write) => write.key === key);
  const dequeueWrite = (key) => setWrites(getWrites().filter((write) => write.key !== key));

  /** Records each uploaded photo's url in the queued write, so that a retry resumes at the next photo. */
  async function uploadPhotos({ key, visit, photoUrls = [] }) {
    for (const { url, uri } of visit.review.photos.slice(photoUrls.length)) {
      const onProgress = (progress) => progressStore.setState({ [uri]: progress });
      const options = { key: `${key}:${photoUrls.length}`, signal, onProgress };
      photoUrls = [...photoUrls, url ?? (await uploadPhoto({ api, photoFiles }, uri, options))];
      await setWrites(getWrites().map((write) => (write.key === key ? { ...write, photoUrls } : write)));
    }
    return photoUrls;
  }

  async function sendWrite(write) {
    const { key, request, draftName, visit } = write;
    const hasPhotos = draftName && visit.review.photos;
    const data = hasPhotos ? { ...request.data, photoUrls: await uploadPhotos(write) } : request.data;
    try {
      await onSent(write, await api.request({ ...request, data, headers: { 'Idempotency-Key': key }, signal }));
    } catch (error) {
      if (!isAlreadyApplied(request, error)) throw error;
    }
  }

  function saveRefusedDraft({ key, type, restaurant, visit, draftName }, { message }) {
    const refusal = { message, type, restaurant };
    if (!draftName) return drafts.saveDraft(key, { refusal });

    // The diner may have started another review under `draftName` since this one was queued.
    const name = drafts.getDraft(draftName) ? key : draftName;
    const { review } = visit;
    return drafts.saveDraft(name, { values: review, refusal: { ...refusal, kind: review.kind, visitId: visit.id } });
  }

  /** Dequeues a write that the server accepted, or refused with `error`. */
  async function settleWrite(write, error) {
    const submission = submissions.get(write.key);
    // `submit` throws the error to its caller, so only a form's values need a draft then.
    const needsDraft = error && (write.draftName || !submission);
    // A write that was cancelled while in flight is no longer queued, and must not return as a draft.
    if (needsDraft && isQueued(write.key)) await saveRefusedDraft(write, error);
    await dequeueWrite(write.key);
    if (submission) submission.error = error;
    else onBackgroundResult(write, error);
  }

  function scheduleRetry() {
    retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function sendQueuedWrites() {
    clearTimeout(retryTimer);
    await restored;
    while (getWrites().length > 0 && onlineManager.isOnline()) {
      const [write] = getWrites();
      const error = await sendWrite(write).catch((sendError) => sendError);
      progressStore.setState({}, true);
      if (signal.aborted) return;
      if (error && isRetryable(error)) return scheduleRetry();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      await settleWrite(write, error);
    }
  }

  /** Resolves when the queue is empty or its first write must be retried. Concurrent calls share one run. */
  function flush() {
    activeFlush ??= sendQueuedWrites().finally(() => (activeFlush = null));
    return activeFlush;
  }

  async function enqueueWrite(write) {
    // Deleting a visit cancels its unsent writes, so that a review deleted offline is never published.
    const isCancelled = ({ visit }) => write.type === 'deleteVisit' && visit?.id === write.visit.id;
    try {
      await setWrites([...getWrites().filter((queuedWrite) => !isCancelled(queuedWrite)), write]);
    } catch (storageError) {
      await dequeueWrite(write.key);
      throw storageError;
    }
    if (write.draftName) await drafts.deleteDraft(write.draftName);
  }

  /** Stores `write`, then tries to send it. Resolves to `{ isQueued }`, or rejects if it is refused or not stored. */
  async function submit(write) {
    const key = createKey();
    const submission = {};
    submissions.set(key, submission);
    try {
      await enqueueWrite({ ...write, key });
      await flush();
    } finally {
      submissions.delete(key);
    }
    if (submission.error) throw submission.error;
    return { isQueued: isQueued(key) };
  }

  const unsubscribers = [
    onlineManager.subscribe(flush),
    focusManager.subscribe(flush),
    // `api` sends as the current session, so sending must stop synchronously when the account changes.
    session.subscribe((state) => state.userId !== userId && close()),
  ];

  function close() {
    abortController.abort();
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  }

  flush();
  return { store, progressStore, restored, submit, flush, clear: () => setWrites([]), close };
}
