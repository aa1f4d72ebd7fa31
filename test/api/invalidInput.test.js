import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { encodeCursor } from '@kinbite/server/http/paging.js';
import fc from 'fast-check';
import { createAccount, createModerator } from '../support/accounts.js';
import { recordRoutes, sendRequest } from '../support/routes.js';
import { ROUTE_TABLE } from '../support/routeTable.js';
import { createArbitrary, getVariants, MALFORMED_VALUES, toJsonSchema } from '../support/schemaValues.js';
import { seeded } from '../support/seed.js';
import { startKinbiteWithProvider } from '../support/social.js';

const SAMPLES_PER_FIELD = 8;
const SCHEMA_KEYS = { params: 'params', query: 'querystring', body: 'body' };

const routes = recordRoutes();
const kinbite = await startKinbiteWithProvider({ LOG_LEVEL: 'error' });
after(kinbite.stop);
const place = await kinbite.addPlace();

function generateValues(jsonSchema) {
  return [...new Set([...MALFORMED_VALUES, ...fc.sample(createArbitrary(jsonSchema), seeded(SAMPLES_PER_FIELD))])];
}

/** Returns well-encoded cursors, which reach the checks on the position that they hold. */
function generateCursors(querySchema) {
  const positionSchema = toJsonSchema(querySchema.shape.cursor.unwrap().out);
  const [validPosition] = fc.sample(createArbitrary(positionSchema), seeded(1));
  const changedPositions = listFields(positionSchema).flatMap(([name, fieldSchema]) =>
    generateValues(fieldSchema).map((value) => ({ ...validPosition, [name]: value })),
  );
  return [...generateValues(positionSchema), ...changedPositions].map(encodeCursor);
}

function listFields(jsonSchema) {
  const variants = getVariants(jsonSchema) ?? [jsonSchema];
  return Object.entries(Object.assign({}, ...variants.map(({ properties }) => properties)));
}

/** Yields `{ part, name, value }`: one field of the route's params, query or body, with a generated value. */
function* generateMutations({ schema }) {
  for (const [part, schemaKey] of Object.entries(SCHEMA_KEYS)) {
    if (!schema[schemaKey]) continue;
    for (const [name, fieldSchema] of listFields(toJsonSchema(schema[schemaKey]))) {
      const cursors = name === 'cursor' ? generateCursors(schema[schemaKey]) : [];
      for (const value of [...generateValues(fieldSchema), ...cursors]) yield { part, name, value };
    }
  }
}

/** Returns a valid request, and a client that the route's policy allows to send it. */
async function prepareRequest(routeName, moderator) {
  const [policy, buildRequest] = ROUTE_TABLE[routeName];
  const owner = await createAccount(kinbite);
  const request = await buildRequest({ kinbite, place, owner, moderator });
  return { client: 'owner' in policy ? moderator : owner, request };
}

for (const [routeName, route] of routes) {
  const mutations = [...generateMutations(route)];
  if (mutations.length === 0) continue;

  test(`${routeName} answers generated input without a server error`, async () => {
    const moderator = await createModerator(kinbite);
    let { client, request } = await prepareRequest(routeName, moderator);

    for (const { part, name, value } of mutations) {
      const mutatedRequest = { ...request, [part]: { ...request[part], [name]: value } };
      const { status, body } = await sendRequest(client, routeName, mutatedRequest);

      const description = `${part}.${name} = ${inspect(value)}`;
      assert.ok(status < 500, `${description} returned status ${status}`);
      assert.ok(!body.fallback, `${description} made the indexed query fail`);
      // A successful write can consume its resource, which would keep later requests out of the handler.
      if (route.method !== 'GET' && status < 300) ({ client, request } = await prepareRequest(routeName, moderator));
    }
  });
}

const MALFORMED_BODIES = {
  'truncated JSON': { text: '{"line":', expectedStatus: 422 },
  'JSON nested 50,000 levels deep': { text: '['.repeat(50_000) + ']'.repeat(50_000), expectedStatus: 422 },
  'a __proto__ key': { text: '{"__proto__":{}}', expectedStatus: 422 },
  'a number in place of an object': { text: '1e999', expectedStatus: 422 },
  'a 300 kB body': { text: JSON.stringify({ line: 'a'.repeat(300_000) }), expectedStatus: 413 },
};

for (const [description, { text, expectedStatus }] of Object.entries(MALFORMED_BODIES)) {
  test(`every JSON route answers ${description} with ${expectedStatus}`, async () => {
    const moderator = await createModerator(kinbite);
    const request = {
      params: { id: place.id, provider: 'local' },
      body: Buffer.from(text),
      headers: { 'content-type': 'application/json' },
    };

    for (const [routeName, { schema }] of routes) {
      if (schema.body)
        assert.equal((await sendRequest(moderator, routeName, request)).status, expectedStatus, routeName);
    }
  });
}

test('a path with invalid percent-encoding is refused with 422', async () => {
  assert.equal((await kinbite.guest.try.get('/photos/%ED%A0%80')).status, 422);
});
