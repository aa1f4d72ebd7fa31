import sql from 'sql-template-tag';
import { findChangedPlaces } from './changes.js';
import { addIncoming, openIncoming, recogniseIncoming, recordListings } from './incoming.js';
import { storePlaces } from './store.js';

const BATCH_SIZE = 250;

async function* inBatches(items) {
  let batch = [];
  for await (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

/** PostgreSQL takes in one batch while the next is being read. */
async function receive(tx, places) {
  let sending;
  for await (const batch of inBatches(places)) {
    await sending;
    sending = addIncoming(tx, batch);
    // A failure is heard at the next await, which is too late to keep Node from calling it unhandled.
    sending.catch(() => {});
  }
  await sending;
}

/**
 * Brings the catalogue up to date with a source's places, all or nothing, and counts what changed. A place's `status`
 * is 'open' unless it says 'closed' or 'unreadable'; the last leaves a known place as it is. With `wholeList`, the
 * source's other places close.
 */
export function importPlaces(db, places, { source, wholeList = false, onStored }) {
  return db.transaction(async (tx) => {
    await tx.run(sql`SELECT pg_advisory_xact_lock(hashtext('import places'))`);
    await openIncoming(tx);
    await receive(tx, places);
    await recogniseIncoming(tx);
    await recordListings(tx, source);

    const counts = { added: 0, updated: 0, closed: 0 };
    for await (const batch of findChangedPlaces(tx, { source, wholeList })) {
      await storePlaces(tx, batch);
      for (const { outcome } of batch) counts[outcome] += 1;
      onStored?.(counts.added + counts.updated + counts.closed);
    }
    return counts;
  });
}

/** After a big import, lists and search are slow until PostgreSQL has surveyed the new rows. */
export const refreshStatistics = (db) => db.run(sql`VACUUM (ANALYZE, SKIP_LOCKED, TRUNCATE false)`);
