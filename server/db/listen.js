import { setInterval, setTimeout } from 'node:timers/promises';
import pg from 'pg';

const PROBE_MS = 5000;
const RETRY_MS = 500;

/**
 * Hears a NOTIFY channel on a connection of its own, and returns a function that stops. Whatever is sent while the
 * connection is down is lost, so `onListening` is called each time that it is up again.
 */
export function listen(url, channel, { onListening, onPayload, onLost }) {
  let stopped = false;
  let connection;

  async function listenUntilLost() {
    const lifetime = (connection = new AbortController());
    const client = new pg.Client({
      connectionString: url,
      application_name: `kinbite listening to ${channel}`,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client.on('error', (error) => lifetime.abort(error));
    client.on('notification', ({ payload }) => onPayload(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
      onListening();
      // A connection that only listens would never notice a cut cable.
      for await (const probe of setInterval(PROBE_MS, 'SELECT', { signal: lifetime.signal })) await client.query(probe);
    } finally {
      await client.end();
    }
  }

  async function keepListening() {
    while (!stopped) {
      const error = await listenUntilLost().catch((error) => error);
      if (stopped) return;
      onLost(error);
      await setTimeout(RETRY_MS);
    }
  }

  const listening = keepListening();
  return () => {
    stopped = true;
    connection.abort();
    return listening;
  };
}
