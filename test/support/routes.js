import { subscribe } from 'node:diagnostics_channel';

/**
 * Returns a Map from `METHOD /path` to route options, which fills as servers register their routes.
 * Call it before the server starts. The HEAD and OPTIONS routes that Fastify and CORS generate are omitted.
 */
export function recordRoutes() {
  const routes = new Map();
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', (route) => {
      if (!['HEAD', 'OPTIONS'].includes(route.method)) routes.set(`${route.method} ${route.url}`, route);
    });
  });
  return routes;
}

/** Sends a request to the route named `METHOD /path`, and resolves to `{ status, headers, body }`. */
export function sendRequest(client, routeName, { params, query, body, headers }) {
  const [method, pattern] = routeName.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  return client.try[method.toLowerCase()](`${path}?${new URLSearchParams(query)}`, body, headers);
}
