import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SetupError } from '@kinbite/server/setupError.js';

const EXPO_CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));

const answers = (url) =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

/** Starts Expo's bundler on the dev project, which serves browsers and phones alike. */
export async function startMetro({ port, apiUrl, forPhone }) {
  const metro = spawn(process.execPath, [EXPO_CLI, 'start', '--port', port], {
    cwd: join(import.meta.dirname, '..'),
    stdio: ['ignore', forPhone ? 'inherit' : 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.on('exit', () => metro.kill());

  while (!(await answers(`http://localhost:${port}/status`))) {
    if (metro.exitCode !== null) throw new SetupError('Expo’s bundler did not start.');
    await sleep(200);
  }
  return metro;
}
