import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import WebSocket from 'ws';
import { banAccount, createAccount, createModerator, requestDeletion } from '../support/accounts.js';
import { recordRoutes, sendRequest } from '../support/routes.js';
import { ROUTE_TABLE } from '../support/routeTable.js';
import { startKinbiteWithProvider } from '../support/social.js';

const routes = recordRoutes();
const kinbite = await startKinbiteWithProvider();
after(kinbite.stop);
const place = await kinbite.addPlace();

/** Each function returns the client that sends the request. */
const CALLERS = {
  anonymous: () => kinbite.guest,
  otherDiner: () => createAccount(kinbite),
  owner: ({ owner }) => owner,
  moderator: () => createModerator(kinbite),
  async banned({ owner, moderator }) {
    await banAccount(moderator, owner);
    return owner;
  },
  async deleting({ owner }) {
    await requestDeletion(owner);
    return owner;
  },
};

function getHandshakeStatus({ session: { accessToken } }, path, query) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  const socket = new WebSocket(`${kinbite.url}${path}?${new URLSearchParams(query)}`, { headers });
  return new Promise((resolve, reject) => {
    socket.on('open', () => resolve(101));
    socket.on('unexpected-response', (request, response) => resolve(response.statusCode));
    socket.on('error', reject);
  }).finally(() => socket.terminate());
}

async function getStatus(client, routeName, request) {
  const { websocket, url } = routes.get(routeName);
  if (websocket) return getHandshakeStatus(client, url, request.query);
  return (await sendRequest(client, routeName, request)).status;
}

test('ROUTE_TABLE in test/support/routeTable.js lists every route of the server', () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), [...routes.keys()].sort());
});

for (const [routeName, [policy, buildRequest]] of Object.entries(ROUTE_TABLE)) {
  test(`${routeName} follows its access policy`, async () => {
    const moderator = await createModerator(kinbite);
    const refusals = {};

    for (const [callerName, getClient] of Object.entries(CALLERS)) {
      const context = { kinbite, place, moderator, owner: await createAccount(kinbite) };
      const request = await buildRequest(context);
      const status = await getStatus(await getClient(context), routeName, request);
      if (status >= 400) refusals[callerName] = status;
    }

    assert.deepEqual(refusals, policy);
  });
}

test('a moderator whose deletion is pending cannot moderate', async () => {
  const moderator = await createModerator(kinbite);
  await requestDeletion(moderator);

  assert.equal((await moderator.try.get('/moderation/reports')).status, 403);
});
