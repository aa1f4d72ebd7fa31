import { computePediaChecksum, PEDIA_PAGE_SIZE } from '@kinbite/rules/pedia';
import { applyWrites } from '../utils/visits.js';
import { keyOf } from './cache.js';

export const PEDIA_PATH = '/me/visits';

const PEDIA_KEY = keyOf(PEDIA_PATH);

/** Returns the whole Pedia as `{ items, checksum }`. It downloads the visits only if the cached checksum differs. */
export async function fetchPedia({ api, queryClient, signal }) {
  const { checksum } = await api.get(`${PEDIA_PATH}/checksum`, { signal });
  const cached = queryClient.getQueryData(PEDIA_KEY);
  if (cached?.checksum === checksum) return cached;

  const items = [];
  let cursor;
  do {
    const page = await api.get(PEDIA_PATH, { params: { limit: PEDIA_PAGE_SIZE, cursor }, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items, checksum };
}

function getSentVisit({ type, visit }, response) {
  if (type === 'createVisit' || type === 'editVisit') return response;
  if (type === 'createReview' || type === 'editReview') return { ...visit, review: response };
  return visit;
}

/** Applies an accepted write to the cached Pedia, so that it shows at once and the next fetch downloads no visits. */
export async function cacheSentWrite(queryClient, write, response) {
  await queryClient.cancelQueries({ queryKey: PEDIA_KEY });
  const pedia = queryClient.getQueryData(PEDIA_KEY);
  if (!pedia) return;

  const items = applyWrites(pedia.items, [{ ...write, visit: getSentVisit(write, response) }]);
  queryClient.setQueryData(PEDIA_KEY, { ...pedia, items, checksum: computePediaChecksum(items) });
}
