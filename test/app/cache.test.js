import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keyOf, openCache } from '../../src/services/cache.js';
import { memoryStorage } from '../support/memoryStorage.js';

const PEDIA_KEY = keyOf('/me/visits');
const RECOMMENDATIONS_KEY = keyOf('/recommendations', {});
const PEDIA = { items: ['my visit'], checksum: '1' };
const ANDROID_MAX_ROW_BYTES = 2_000_000;

async function restoreCache(storage, userId = 'first') {
  const cache = openCache({ storage, userId });
  await cache.pediaRestored;
  const { queryClient } = cache;
  return {
    ...cache,
    getData: (queryKey) => queryClient.getQueryData(queryKey),
    fetchQuery: (queryKey, queryFn, persist = true) =>
      queryClient.prefetchQuery({ queryKey, queryFn, meta: { persist }, staleTime: 0, retry: false }),
  };
}

async function createCache() {
  const storage = memoryStorage();
  return { storage, cache: await restoreCache(storage) };
}

test('a persisted query survives a failed refetch and a restart', async () => {
  const { storage, cache } = await createCache();
  await cache.fetchQuery(PEDIA_KEY, () => PEDIA);

  await cache.fetchQuery(PEDIA_KEY, () => Promise.reject(new Error('Network error')));

  assert.deepEqual((await restoreCache(storage)).getData(PEDIA_KEY), PEDIA);
});

test('a query without meta.persist is not stored', async () => {
  const { storage, cache } = await createCache();

  await cache.fetchQuery(keyOf('/search'), () => 'results', false);

  assert.deepEqual(await storage.getAllKeys(), []);
});

test('a query with coordinates is not stored', async () => {
  const { storage, cache } = await createCache();

  await cache.fetchQuery(keyOf('/recommendations', { lat: -34.9011, lng: -56.1645 }), () => 'near me');

  assert.deepEqual(await storage.getAllKeys(), []);
});

test('opening another account deletes the stored cache, and a late response does not restore it', async () => {
  const { storage, cache } = await createCache();
  await cache.fetchQuery(PEDIA_KEY, () => PEDIA);
  cache.close();

  const nextCache = await restoreCache(storage, 'second');
  await cache.fetchQuery(RECOMMENDATIONS_KEY, () => 'late response');

  assert.equal(nextCache.getData(PEDIA_KEY), undefined);
  assert.deepEqual(await storage.getAllKeys(), []);
});

test('opening 1,000 places evicts only the oldest places', async () => {
  const { storage, cache } = await createCache();
  await cache.fetchQuery(PEDIA_KEY, () => PEDIA);
  await cache.fetchQuery(RECOMMENDATIONS_KEY, () => 'for you');

  for (let index = 0; index < 1000; index += 1) {
    await cache.fetchQuery(keyOf(`/restaurants/${index}`), () => '맛'.repeat(2000));
  }

  const { getData } = await restoreCache(storage);
  assert.equal(getData(keyOf('/restaurants/0')), undefined);
  assert.ok(getData(keyOf('/restaurants/999')));
  assert.deepEqual([getData(PEDIA_KEY), getData(RECOMMENDATIONS_KEY)], [PEDIA, 'for you']);
  assert.ok(Buffer.byteLength(storage.contents()) < 1_000_000);
});

test('a Pedia over Android’s row limit is stored as its newest visits, without a checksum', async () => {
  const { storage, cache } = await createCache();
  const visits = Array.from({ length: 2000 }, (_, index) => ({ index, body: '맛'.repeat(2000) }));

  await cache.fetchQuery(PEDIA_KEY, () => ({ items: visits, checksum: '1' }));

  const pedia = (await restoreCache(storage)).getData(PEDIA_KEY);
  assert.ok(Buffer.byteLength(storage.contents()) < ANDROID_MAX_ROW_BYTES);
  assert.ok(pedia.items.length > 300);
  assert.deepEqual(pedia, { items: visits.slice(0, pedia.items.length), isTruncated: true });
});

test('launch does not wait for the Pedia to be read', async () => {
  const { storage, cache } = await createCache();
  await cache.fetchQuery(PEDIA_KEY, () => PEDIA);
  await cache.fetchQuery(RECOMMENDATIONS_KEY, () => 'for you');
  const multiGet = (keys) => (keys[0].includes('visits') ? new Promise(() => {}) : storage.multiGet(keys));

  const { queryClient, restored } = openCache({ storage: { ...storage, multiGet }, userId: 'first' });
  await restored;

  assert.equal(queryClient.getQueryData(RECOMMENDATIONS_KEY), 'for you');
});
