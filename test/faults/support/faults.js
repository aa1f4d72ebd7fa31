import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { newAddress, quickReviewOf, signIn } from '../../support/diners.js';
import { waitUntil } from '../../support/waitUntil.js';

/** Posts a review that the workload does not track, and runs `callback` while its transaction is half done. */
async function postReviewWithPause({ db }, { diner, restaurant }, callback) {
  const { response } = await db.transaction(async (tx) => {
    // An uncommitted row with the same idempotency key blocks the write after its review is inserted.
    const key = randomUUID();
    await tx.run(
      sql`INSERT INTO idempotency_keys VALUES (${diner.id}, 'POST /reviews', ${key}, ${randomUUID()}, now())`,
    );
    const backendPid = await tx.value(sql`SELECT pg_backend_pid()`);
    const response = diner.try
      .post('/reviews', quickReviewOf(restaurant), { 'idempotency-key': key })
      .catch(() => null);
    await waitUntil(() =>
      db.value(sql`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE ${backendPid} = ANY(pg_blocking_pids(pid)))`),
    );

    await callback();
    await tx.run(sql`DELETE FROM idempotency_keys WHERE user_id = ${diner.id} AND key = ${key}`);
    return { response };
  });
  return response;
}

async function killServerDuringWrite(cluster, { observer, restaurants }) {
  const [server] = cluster.servers;
  const write = { diner: observer, restaurant: restaurants.at(-1) };

  const response = await postReviewWithPause(cluster, write, () => server.stop('SIGKILL'));
  await server.start();

  assert.equal(response, null);
  assert.deepEqual(await observer.all('/me/visits'), []);
}

async function terminateServerDuringWrite(cluster, { observer, restaurants }) {
  const [server] = cluster.servers;
  const write = { diner: observer, restaurant: restaurants.at(-1) };
  let exited;

  const response = await postReviewWithPause(cluster, write, async () => {
    exited = server.stop('SIGTERM');
    await waitUntil(async () => (await server.getHealthStatus()) !== 200);
  });

  assert.equal(response?.status, 201);
  assert.equal((await exited).code, 0);
  await server.start();
}

/** Expects a 503 from reads and writes, ends the outage after `outageMs`, and returns the slowest response's time. */
async function probeDatabaseOutage({ databaseProxy }, { diners, restaurants }, { outageMs }) {
  const outageEnded = setTimeout(outageMs);

  const startTime = performance.now();
  const responses = await Promise.all(
    diners.flatMap((diner) => [
      diner.try.get('/health'),
      diner.try.get('/recommendations'),
      diner.try.get('/search?q=pizza&tab=name'),
      diner.try.post('/reviews', quickReviewOf(restaurants.at(-1))),
    ]),
  );
  const slowestResponseMs = performance.now() - startTime;

  await outageEnded;
  databaseProxy.resumeForwarding();
  for (const { status, body } of responses) assert.deepEqual([status, body.code], [503, 'unavailable']);
  return { slowestResponseMs };
}

function stopDatabase(cluster, workload, options) {
  cluster.databaseProxy.resetConnections();
  return probeDatabaseOutage(cluster, workload, options);
}

function partitionDatabase(cluster, workload, options) {
  cluster.databaseProxy.dropPackets();
  return probeDatabaseOutage(cluster, workload, options);
}

async function stopSmtp(cluster, workload) {
  const [server] = cluster.servers;

  await cluster.inbox.close();
  const { status, body } = await server.guest.try.post('/auth/magic', { email: newAddress() });
  await workload.waitForProgress();
  await cluster.restartInbox();

  assert.deepEqual([status, body.code], [503, 'mail_failed']);
  await signIn({ url: server.url, inbox: cluster.inbox });
}

/** Each function injects one fault into a cluster under a workload, and asserts what clients see meanwhile. */
export const FAULTS = {
  'SIGKILL during a write': killServerDuringWrite,
  'SIGTERM during a write': terminateServerDuringWrite,
  'a database outage that resets connections': stopDatabase,
  'a database outage that drops packets': partitionDatabase,
  'an SMTP outage': stopSmtp,
};
