import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createAccount, requestDeletion } from '../support/accounts.js';
import { quickReviewOf } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);

test('a diner whose deletion is pending can sign in and read the request time', async () => {
  const account = await createAccount(kinbite);
  const { deletionRequestedAt } = await requestDeletion(account);

  const newSession = await kinbite.signIn(account.email);

  assert.ok(deletionRequestedAt);
  assert.equal((await newSession.get('/me')).deletionRequestedAt, deletionRequestedAt);
});

test('a repeated request keeps the first request time', async () => {
  const account = await createAccount(kinbite);
  const first = await requestDeletion(account);

  const second = await requestDeletion(account);

  assert.equal(second.deletionRequestedAt, first.deletionRequestedAt);
});

test('cancelling a deletion allows posting again', async () => {
  const account = await createAccount(kinbite);
  const review = quickReviewOf(await kinbite.addPlace());
  await requestDeletion(account);
  assert.equal((await account.try.post('/reviews', review)).body.code, 'deletion_pending');

  await account.delete('/me/deletion');

  assert.equal((await account.try.post('/reviews', review)).status, 201);
});

test('a hosted mate request stays cancelled after the deletion is cancelled', async () => {
  const { table, host, guest } = await tableForTwo(kinbite);
  await requestDeletion(host);

  await host.delete('/me/deletion');

  assert.equal((await guest.get(`/mate-requests/${table.id}`)).status, 'cancelled');
});
