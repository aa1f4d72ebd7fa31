import { ACCESS_LEVELS } from './access.js';

const METHODS_WITH_BODY = ['POST', 'PUT', 'PATCH'];

function missingDeclaration({ method, url, config, schema }) {
  if (!(config?.access in ACCESS_LEVELS)) return 'config.access';
  if (!schema?.response) return 'schema.response';
  if (url.includes(':') && !schema.params) return 'schema.params';
  if (METHODS_WITH_BODY.includes(method) && !schema.body && !schema.consumes) return 'schema.body';
}

/** The server does not start with a route that leaves its access, input or output unsaid. */
export function requireDeclarations(app) {
  app.addHook('onRoute', (route) => {
    const missing = missingDeclaration(route);
    if (missing) throw new Error(`${route.method} ${route.url} does not declare ${missing}`);
  });
}
