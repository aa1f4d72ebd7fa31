import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

function getSocketOptions(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
}

/** Starts a loopback TCP proxy for `databaseUrl` that can simulate an outage without affecting PostgreSQL itself. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (chunk) => mode === 'forward' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (mode === 'forward') destination.end();
    });
  }

  const proxy = createServer({ noDelay: true }, (downstream) => {
    if (mode === 'reset') return downstream.resetAndDestroy();
    const upstream = connect(getSocketOptions(databaseUrl));
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}`, search: '' }).href,
    /** Simulates a stopped database: open and new connections fail at once. */
    resetConnections() {
      mode = 'reset';
      destroySockets();
    },
    /** Simulates a network partition: connections stay open and no data arrives. */
    dropPackets() {
      mode = 'drop';
    },
    resumeForwarding() {
      // A stream with dropped bytes cannot continue.
      destroySockets();
      mode = 'forward';
    },
    async close() {
      destroySockets();
      await once(proxy.close(), 'close');
    },
  };
}
