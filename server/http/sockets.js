import websocket from '@fastify/websocket';

const MAX_FRAME_BYTES = 32 * 1024;
const HEARTBEAT_MS = 30_000;
const BEARER_PROTOCOL = /^bearer, *(.+)/;

/** Phones vanish without closing their sockets, and proxies close quiet ones. */
function dropSilentSockets(app) {
  const awaitingPong = new WeakSet();
  const timer = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.once('pong', () => awaitingPong.delete(socket)).ping();
      awaitingPong.add(socket);
    }
  }, HEARTBEAT_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

export function acceptSockets(app) {
  app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler(error, socket, request) {
      request.log.info({ err: error }, 'socket_failed');
      socket.close();
    },
  });

  // A browser cannot set a socket's headers, so it offers the protocols ['bearer', token] instead.
  app.addHook('onRequest', async ({ headers }) => {
    const token = headers['sec-websocket-protocol']?.match(BEARER_PROTOCOL)?.[1];
    if (token) headers.authorization = `Bearer ${token}`;
  });

  dropSilentSockets(app);
}
