import { startJobs } from '@kinbite/server/jobs/start.js';
import { startServer } from '@kinbite/server/start.js';
import { claimDatabase } from './claimDatabase.js';
import { startIdentityProvider } from './identityProvider.js';
import { startInbox } from './inbox.js';
import { serveInboxPage } from './inboxPage.js';
import { startMetro } from './metro.js';
import { createNotifier } from './notifier.js';
import { portFromSetting } from './ports.js';
import { readLocalSettings } from './settings.js';
import { appointTestModerator } from './testLogins.js';

/** Runs the API, the app and every stand-in until Ctrl-C. `populate(server)` may add data before the app opens. */
export async function develop({ databaseUrl, populate }) {
  const apiPort = await portFromSetting('PORT', 4000);
  const appPort = await portFromSetting('APP_PORT', 8081);
  const inboxPort = await portFromSetting('INBOX_PORT', 4001);
  await claimDatabase(databaseUrl);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  // The API opens to the network only once it is given an address that a phone can reach.
  const { PUBLIC_URL } = process.env;
  const reach = PUBLIC_URL ? { PUBLIC_URL, HOST: '0.0.0.0' } : { APP_URL: `http://localhost:${appPort}/` };

  const inbox = await startInbox();
  await serveInboxPage(inbox, inboxPort);
  const provider = await startIdentityProvider({
    apiUrl: PUBLIC_URL || `http://localhost:${apiPort}`,
    host: reach.HOST,
  });
  const settings = readLocalSettings({
    DATABASE_URL: databaseUrl,
    PORT: apiPort,
    SMTP_URL: inbox.url,
    OIDC_PROVIDERS: provider.setting,
    ...reach,
  });
  const server = await startServer({ settings, notifier: createNotifier() });
  await populate?.(server);
  await appointTestModerator(server);
  await startJobs(server);
  const metro = await startMetro({ port: appPort, apiUrl: settings.PUBLIC_URL, forPhone: Boolean(PUBLIC_URL) });
  metro.on('exit', (code) => process.exit(code));

  console.log(`
Kinbite is running in ${server.city.name}. Ctrl-C stops it.

  App    http://localhost:${appPort}
  Inbox  http://127.0.0.1:${inboxPort}
  API    ${settings.PUBLIC_URL}
`);
}
