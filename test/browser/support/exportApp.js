import { runExpo } from '../../support/expo.js';

/** Exports the dev project for the browser, once per run. SKIP_EXPORT=1 reuses the last export. */
export default async function exportApp() {
  if (!process.env.SKIP_EXPORT) await runExpo('dev', ['export', '--platform', 'web']);
}
