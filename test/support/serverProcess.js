import { freePort } from '../../dev/server/ports.js';
import { localSettings } from '../../dev/server/settings.js';
import { startCommand } from './command.js';

/** Starts the production entry point in a child process, on the database and SMTP inbox of `kinbite`. */
export async function startServerProcess(kinbite, settingOverrides) {
  const { DATABASE_URL, SMTP_URL } = kinbite.server.settings;
  const env = localSettings({ DATABASE_URL, SMTP_URL, PORT: await freePort(), LOG_LEVEL: 'info', ...settingOverrides });
  const command = startCommand('server/index.js', { env });
  await command.printed(/listening/);
  return { ...command, url: env.PUBLIC_URL };
}
