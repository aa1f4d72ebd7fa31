import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const UNATTENDED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_DOTENV: '1' };

/** Runs Expo's command line in the project `src` or `dev`. */
export function runExpo(project, args, env) {
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd: join(import.meta.dirname, '../..', project),
    env: { ...process.env, ...UNATTENDED, ...env },
  });
}
