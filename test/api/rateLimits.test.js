import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { createAccount } from '../support/accounts.js';
import { apiClient } from '../support/client.js';
import { newAddress } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { startServerProcess } from '../support/serverProcess.js';

const REQUESTS_PER_BATCH = 100;

const kinbite = await startKinbite();
const proxiedServer = await startServerProcess(kinbite, { TRUSTED_PROXIES: 'loopback' });
after(() => proxiedServer.stop().then(kinbite.stop));
beforeEach(() => kinbite.db.run(sql`DELETE FROM rate_limits`));

/** Raises every existing counter above its limit for an hour, in place of thousands of requests. */
const exhaustCounters = () => kinbite.db.run(sql`UPDATE rate_limits SET points = 1000000, expire = expire + 3600000`);

async function getSignInStatus({ url }, forwardedFor) {
  const response = await apiClient(url).try.post(
    '/auth/verify',
    { token: 'invalid' },
    { 'x-forwarded-for': forwardedFor },
  );
  return response.status;
}

/** Two batches, so that one completes even if the server resets its in-memory counts in between. */
async function sendReadBatches({ url }, { session }) {
  const client = apiClient(url, session);
  const statuses = new Set();
  for (let index = 0; index < 2 * REQUESTS_PER_BATCH; index++) statuses.add((await client.try.get('/me')).status);
  return statuses;
}

const sendWrite = (account) => account.try.patch('/me/notifications', {});

test('two server processes share the limit of five mails to an address', async () => {
  const email = newAddress();
  const statuses = [];

  for (const { url } of [kinbite, proxiedServer, kinbite, proxiedServer, kinbite, proxiedServer]) {
    statuses.push((await apiClient(url).try.post('/auth/magic', { email })).status);
  }

  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429]);
});

test('two server processes share a diner’s limit on all requests', async () => {
  const account = await createAccount(kinbite);
  await sendReadBatches(kinbite, account);
  await exhaustCounters();

  assert.ok((await sendReadBatches(proxiedServer, account)).has(429));
});

test('a refused request carries Retry-After', async () => {
  const account = await createAccount(kinbite);
  await exhaustCounters();

  const { status, headers } = await sendWrite(account);

  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
});

test('a diner over the write limit does not affect another at the same IP address', async () => {
  const limitedAccount = await createAccount(kinbite);
  await exhaustCounters();
  const otherAccount = await createAccount(kinbite);

  assert.equal((await sendWrite(limitedAccount)).status, 429);
  assert.equal((await sendWrite(otherAccount)).status, 200);
});

test('X-Forwarded-For is ignored without TRUSTED_PROXIES', async () => {
  await getSignInStatus(kinbite, '192.0.2.1');
  await exhaustCounters();

  assert.equal(await getSignInStatus(kinbite, '192.0.2.2'), 429);
});

test('each client behind a trusted proxy has its own counter', async () => {
  await getSignInStatus(proxiedServer, '192.0.2.1');
  await exhaustCounters();

  assert.equal(await getSignInStatus(proxiedServer, '192.0.2.1'), 429);
  assert.equal(await getSignInStatus(proxiedServer, '192.0.2.2'), 401);
});

test('only the address that the trusted proxy appended identifies the client', async () => {
  await getSignInStatus(proxiedServer, '192.0.2.1');
  await exhaustCounters();

  assert.equal(await getSignInStatus(proxiedServer, '192.0.2.2, 192.0.2.1'), 429);
});
