import assert from 'node:assert/strict';
import sql from 'sql-template-tag';
import { MIDDLE_TASTE, newDiner } from '../../support/diners.js';
import { computeExpectedWeight, expectedOfPlace, readRawReviews } from '../../support/recomputation.js';
import { tableForTwo } from '../../support/tables.js';
import { waitUntil } from '../../support/waitUntil.js';
import { startMessageWriter, startReviewWriter } from './writers.js';

const systemClock = { now: () => new Date() };

/** Creates a table whose host and guest use different server processes. */
async function createParticipants({ servers, inbox }, restaurant) {
  const diners = await Promise.all(servers.map(({ url }) => newDiner({ url, inbox })));
  const [host, guest] = diners;
  const { table } = await tableForTwo({ clock: systemClock }, { host, guest, place: restaurant });
  return diners.map((diner, index) => ({ diner, server: servers[index], table }));
}

const collectIds = (writers) => writers.flatMap((writer) => writer.acknowledgedIds).sort();

/** Starts diners who review the same restaurants and chat continuously, and records every acknowledged write. */
export async function startWorkload(cluster, { tableCount }) {
  const { db } = cluster;
  const restaurants = await db.rows(sql`SELECT id, category FROM restaurants WHERE listed ORDER BY id LIMIT 500`);
  const participants = (
    await Promise.all(Array.from({ length: tableCount }, () => createParticipants(cluster, restaurants[0])))
  ).flat();
  const diners = participants.map(({ diner }) => diner);
  const dinerIds = diners.map(({ id }) => id);
  // Uses the first server, and is not among the writers.
  const observer = await newDiner({ url: cluster.servers[0].url, inbox: cluster.inbox });

  const abortController = new AbortController();
  const { signal } = abortController;
  const reviewWriters = diners.map((diner, dinerIndex) =>
    startReviewWriter({ diner, dinerIndex, restaurants, signal }),
  );
  const messageWriters = participants.map((participant) => startMessageWriter({ ...participant, signal }));
  const writers = [...reviewWriters, ...messageWriters];

  /** Resolves once every writer has had one more write acknowledged. */
  async function waitForProgress() {
    const initialCounts = writers.map((writer) => writer.acknowledgedIds.length);
    await waitUntil(() => writers.every((writer, index) => writer.acknowledgedIds.length > initialCounts[index]));
  }

  async function assertStoredExactlyOnce() {
    const reviewIds = await db.values(sql`SELECT id FROM reviews WHERE user_id = ANY(${dinerIds})`);
    const messageIds = await db.values(sql`SELECT id FROM chat_messages WHERE sender_id = ANY(${dinerIds})`);
    const visitCount = await db.value(sql`SELECT count(*)::int FROM visits WHERE user_id = ANY(${dinerIds})`);
    assert.deepEqual(reviewIds.sort(), collectIds(reviewWriters));
    assert.deepEqual(messageIds.sort(), collectIds(messageWriters));
    assert.equal(visitCount, reviewIds.length);
  }

  async function assertAggregatesMatchRecomputation() {
    const reviewedCount = Math.max(...reviewWriters.map((writer) => writer.acknowledgedIds.length));
    const reviewedIds = restaurants.slice(0, reviewedCount).map(({ id }) => id);
    const rawReviews = await readRawReviews(db, reviewedIds);

    for (const id of reviewedIds) {
      const expected = expectedOfPlace(rawReviews, id, MIDDLE_TASTE);
      const { tasteAvg, summary } = await diners[0].get(`/restaurants/${id}`);
      assert.deepEqual({ tasteAvg, summary }, { tasteAvg: expected.tasteAvg, summary: expected.summary });
    }
    for (const diner of diners) {
      const { categoryWeights } = (await diner.get('/me')).profile;
      for (const [category, weight] of Object.entries(categoryWeights)) {
        assert.equal(weight, computeExpectedWeight(rawReviews, diner, category), category);
      }
    }
  }

  /** Waits for recovery, stops the writers, checks the stored data, and returns the acknowledged write counts. */
  async function stopAndVerify() {
    await waitForProgress();
    abortController.abort();
    await Promise.all(writers.map((writer) => writer.finished));
    await assertStoredExactlyOnce();
    await assertAggregatesMatchRecomputation();
    return { reviewCount: collectIds(reviewWriters).length, messageCount: collectIds(messageWriters).length };
  }

  await waitForProgress();
  return { diners, observer, restaurants, waitForProgress, stopAndVerify };
}
