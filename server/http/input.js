import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { invalidInput } from './refusal.js';

const MAX_DEPTH = 8;

/** Refuses what JSON can carry but PostgreSQL cannot store, and nesting that no call needs. */
export function refuseUnstorable(value, path = []) {
  const refusal = (problem) => invalidInput({ [path.join('.') || 'request']: problem });
  if (path.length > MAX_DEPTH) throw refusal(`Nested deeper than ${MAX_DEPTH} levels`);
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw refusal('Holds a NUL or half a surrogate pair');
  }
  if (typeof value === 'object' && !Buffer.isBuffer(value)) {
    for (const key in value) refuseUnstorable(value[key], [...path, key]);
  }
}

/** Many clients send a JSON content type with every request, and Fastify's parser rejects an empty body. */
function allowEmptyJsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
}

export function checkInput(app) {
  allowEmptyJsonBody(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('preValidation', async ({ params, query, body }) => {
    for (const input of [params, query, body]) refuseUnstorable(input);
  });
}
