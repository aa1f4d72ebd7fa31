import { fork } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../../dev/server/ports.js';
import { localSettings } from '../../dev/server/settings.js';
import { apiClient } from './client.js';
import { waitUntil } from './waitUntil.js';

const PRODUCTION_ENTRY = new URL('../../server/index.js', import.meta.url);
const MEMORY_MONITOR = new URL('memoryMonitor.js', import.meta.url);

/**
 * The production server, or `entry`, in a child process that keeps its port across restarts.
 * `settings` are environment variables and must include DATABASE_URL and SMTP_URL. `stdout` receives the server's log.
 */
export async function createRestartableServer(settings, { entry = PRODUCTION_ENTRY, stdout = 'ignore' } = {}) {
  const { PATH, HOME, PGPASSWORD } = process.env;
  const env = localSettings({ PORT: await freePort(), LOG_LEVEL: 'info', ...settings });
  const guest = apiClient(env.PUBLIC_URL);
  let child;
  let exited;

  /** Resolves to null if the connection fails. */
  const getHealthStatus = () =>
    guest.try.get('/health').then(
      ({ status }) => status,
      () => null,
    );

  async function hasStarted() {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) throw new Error(`${entry} exited with ${exitStatus} before GET /health returned 200`);
    return (await getHealthStatus()) === 200;
  }

  return {
    url: env.PUBLIC_URL,
    settings: env,
    guest,
    getHealthStatus,
    start() {
      child = fork(entry, {
        env: { PATH, HOME, PGPASSWORD, ...env },
        execArgv: [`--import=${MEMORY_MONITOR}`],
        stdio: ['ignore', stdout, 'inherit', 'ipc'],
      });
      exited = once(child, 'exit').then(([code]) => ({ code }));
      return waitUntil(hasStarted);
    },
    stop(signal) {
      child.kill(signal);
      return exited;
    },
    async getPeakRssBytes() {
      child.send('getPeakRssBytes');
      const [bytes] = await once(child, 'message');
      return bytes;
    },
  };
}
