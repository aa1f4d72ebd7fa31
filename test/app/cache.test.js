import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { keyOf, openCache } from '../../src/services/cache.js';
import { memoryStorage } from '../support/memoryStorage.js';

const PEDIA = keyOf('/me/visits');

// The cache is written at most once a second.
const nextWrite = () => sleep(1500);

async function open(storage, userId) {
  const cache = openCache({ storage, userId });
  await cache.restored;
  const read = (queryKey, queryFn, persist = true) =>
    cache.queryClient.prefetchQuery({ queryKey, queryFn, meta: { persist }, staleTime: 0, retry: false });
  return { ...cache, read };
}

describe('the stored cache', { concurrency: true }, () => {
  test('keeps what asked to be kept, through a failed refresh, and never a position', async () => {
    const storage = memoryStorage();
    const cache = await open(storage, 'first');
    await cache.read(PEDIA, () => 'my visits');
    await cache.read(PEDIA, () => Promise.reject(new Error('no answer')));
    await cache.read(keyOf('/search'), () => 'unasked', false);
    await cache.read(keyOf('/recommendations', { lat: -34.9011, lng: -56.1645 }), () => 'near me');
    await nextWrite();

    assert.equal((await open(storage, 'first')).queryClient.getQueryData(PEDIA), 'my visits');
    assert.doesNotMatch(storage.contents(), /unasked|near me|34\.9011/);
  });

  test('is erased for the next account, with any write that was still waiting', async () => {
    const storage = memoryStorage();
    const cache = await open(storage, 'first');
    await cache.read(PEDIA, () => 'my visits');
    await nextWrite();
    await cache.read(PEDIA, () => 'my visits, and one more');
    cache.close();

    const next = await open(storage, 'second');
    await nextWrite();

    assert.equal(next.queryClient.getQueryData(PEDIA), undefined);
    assert.doesNotMatch(storage.contents(), /my visits/);
  });
});
