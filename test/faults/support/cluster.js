import { openDatabase } from '@kinbite/server/db/database.js';
import { startInbox } from '../../../dev/server/inbox.js';
import { freePort } from '../../../dev/server/ports.js';
import { localSettings } from '../../../dev/server/settings.js';
import { apiClient } from '../../support/client.js';
import { startCommand } from '../../support/command.js';
import { startDatabaseProxy } from './databaseProxy.js';

const SERVER_COUNT = 2;

/** A production server process that keeps its port across restarts. */
async function createServerProcess(settings) {
  const env = localSettings({ PORT: await freePort(), LOG_LEVEL: 'info', ...settings });
  let command;

  return {
    url: env.PUBLIC_URL,
    guest: apiClient(env.PUBLIC_URL),
    start() {
      command = startCommand('server/index.js', { env });
      return command.printed(/listening/);
    },
    stop: (signal) => command.stop(signal),
  };
}

/** Starts two server processes concurrently. Both reach `databaseUrl` through a proxy; `cluster.db` bypasses it. */
export async function startCluster(databaseUrl, settings) {
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const inbox = await startInbox();
  const servers = await Promise.all(
    Array.from({ length: SERVER_COUNT }, () =>
      createServerProcess({ ...settings, DATABASE_URL: databaseProxy.url, SMTP_URL: inbox.url }),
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
