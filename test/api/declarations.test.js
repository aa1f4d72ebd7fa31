import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requireDeclarations } from '@kinbite/server/http/declarations.js';
import Fastify from 'fastify';

const config = { access: 'public' };
const response = {};

for (const [missing, route] of Object.entries({
  'config.access': { schema: { response } },
  'schema.response': { config },
  'schema.params': { config, schema: { response } },
  'schema.body': { config, schema: { response, params: {} } },
})) {
  test(`the server refuses a route without ${missing}`, () => {
    const app = Fastify();
    requireDeclarations(app);
    assert.throws(() => app.post('/things/:id', route, () => {}), {
      message: `POST /things/:id does not declare ${missing}`,
    });
  });
}
