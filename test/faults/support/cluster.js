import { openDatabase } from '@kinbite/server/db/database.js';
import { startInbox } from '../../../dev/server/inbox.js';
import { createRestartableServer } from '../../support/restartableServer.js';
import { startDatabaseProxy } from './databaseProxy.js';

const SERVER_COUNT = 2;

/** Starts two server processes concurrently. Both reach `databaseUrl` through a proxy; `cluster.db` bypasses it. */
export async function startCluster(databaseUrl, settings) {
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const inbox = await startInbox();
  const servers = await Promise.all(
    Array.from({ length: SERVER_COUNT }, () =>
      createRestartableServer({ ...settings, DATABASE_URL: databaseProxy.url, SMTP_URL: inbox.url }),
    ),
  );

  const cluster = {
    db: openDatabase(databaseUrl, { max: 2 }),
    databaseProxy,
    inbox,
    servers,
    async restartInbox() {
      cluster.inbox = await startInbox({ port: Number(new URL(inbox.url).port) });
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([cluster.db.close(), cluster.inbox.close(), databaseProxy.close()]);
    },
  };

  try {
    await Promise.all(servers.map((server) => server.start()));
  } catch (error) {
    await cluster.stop();
    throw error;
  }
  return cluster;
}
