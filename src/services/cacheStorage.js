import { dehydrateQuery } from '@tanstack/react-query';

const CACHE_PREFIX = 'kinbite.cache.';
const MAX_STORED_PAGES = 5;

// On Android, AsyncStorage cannot read a row over 2 MB, and its 6 MB database also holds the drafts and the outbox.
// Each partition evicts only its own rows, so opening many places never evicts the Pedia or the recommendations.
export const MAX_PARTITION_BYTES = {
  pedia: 1_900_000,
  restaurants: 700_000,
  recommendations: 300_000,
  account: 200_000,
  other: 200_000,
};

const countBytes = (text) => new TextEncoder().encode(text).length;

function getPartitionName(queryKey) {
  const [resource] = queryKey;
  if (queryKey.join('/') === 'me/visits') return 'pedia';
  if (resource === 'me' || resource === 'city') return 'account';
  return resource in MAX_PARTITION_BYTES ? resource : 'other';
}

function serializeQuery(query, data) {
  const { state, ...identity } = dehydrateQuery(query);
  // Invalidations are not stored, so every restored query counts as stale.
  return JSON.stringify({ ...identity, state: { ...state, data, isInvalidated: true } });
}

/** Serializes the first pages of a paged list, the newest visits that fit of the Pedia, and all of anything else. */
function serializeTruncated(query, partitionName) {
  const { data } = query.state;
  if (data?.pages) {
    const [pages, pageParams] = [data.pages, data.pageParams].map((list) => list.slice(0, MAX_STORED_PAGES));
    return serializeQuery(query, { pages, pageParams });
  }

  let json = serializeQuery(query, data);
  if (partitionName !== 'pedia') return json;

  let itemCount = data.items.length;
  while (countBytes(json) > MAX_PARTITION_BYTES.pedia) {
    itemCount = Math.floor((itemCount * MAX_PARTITION_BYTES.pedia) / countBytes(json));
    json = serializeQuery(query, { items: data.items.slice(0, itemCount), isTruncated: true });
  }
  return json;
}

/** Stores the queries of `userId` in `storage`, one row per query. */
export function createCacheStorage({ storage, userId }) {
  const accountPrefix = `${CACHE_PREFIX}${userId}.`;
  // Each partition maps a storage key to `{ byteCount, data }`, least recently stored first.
  const partitions = Object.fromEntries(Object.keys(MAX_PARTITION_BYTES).map((name) => [name, new Map()]));

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  const deleteRows = (keys) => Promise.all(keys.map((key) => storage.removeItem(key)));

  async function deleteOtherAccounts() {
    await deleteRows((await listKeys(CACHE_PREFIX)).filter((key) => !key.startsWith(accountPrefix)));
  }

  /** Returns the partition's dehydrated queries. */
  async function readPartition(partitionName) {
    const keys = await listKeys(`${accountPrefix}${partitionName}.`);
    if (keys.length === 0) return [];

    const rows = (await storage.multiGet(keys)).map(([key, json]) => ({ key, json, query: JSON.parse(json) }));
    rows.sort((a, b) => a.query.dehydratedAt - b.query.dehydratedAt);
    for (const { key, json, query } of rows) {
      partitions[partitionName].set(key, { byteCount: countBytes(json), data: query.state.data });
    }
    return rows.map((row) => row.query);
  }

  function evictOldestRows(partitionName) {
    const rows = partitions[partitionName];
    const evictedKeys = [];
    let totalBytes = [...rows.values()].reduce((sum, row) => sum + row.byteCount, 0);
    for (const [key, { byteCount }] of rows) {
      if (totalBytes <= MAX_PARTITION_BYTES[partitionName]) break;
      totalBytes -= byteCount;
      rows.delete(key);
      evictedKeys.push(key);
    }
    return deleteRows(evictedKeys);
  }

  async function writeQuery(query) {
    const { data } = query.state;
    const partitionName = getPartitionName(query.queryKey);
    const rows = partitions[partitionName];
    const key = `${accountPrefix}${partitionName}.${query.queryHash}`;
    const previousRow = rows.get(key);

    // Reinserting a key moves it to the end of the eviction order.
    rows.delete(key);
    if (previousRow?.data === data) {
      rows.set(key, previousRow);
      return;
    }

    const json = serializeTruncated(query, partitionName);
    rows.set(key, { byteCount: countBytes(json), data });
    await Promise.all([storage.setItem(key, json), evictOldestRows(partitionName)]);
  }

  return { deleteOtherAccounts, readPartition, writeQuery };
}
