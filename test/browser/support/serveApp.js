import { join } from 'node:path';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';

/** Serves the exported app on a free port. Any screen's link gets the app's one page. */
export async function serveApp() {
  const host = Fastify({ forceCloseConnections: true });
  host.register(serveStatic, { root: join(import.meta.dirname, '../../../dev/dist') });
  host.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  return { url: await host.listen({ host: '127.0.0.1', port: 0 }), close: () => host.close() };
}
