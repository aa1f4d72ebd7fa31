import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from './command.js';

const folder = mkdtempSync(join(tmpdir(), 'kinbite-places-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

/** Writes text, bytes or a list of lines to a file of this name, and gives its path. */
export function fileOf(name, content) {
  const file = join(mkdtempSync(join(folder, 'file-')), name);
  writeFileSync(file, Array.isArray(content) ? content.join('\n') : content);
  return file;
}

/** Runs `npm run city -- places` on a running server's database, and gives `{ code, output }`. */
export const tryImport = ({ server }, file, ...options) =>
  runCommand('city/cli.js', {
    args: ['places', file, ...options],
    env: { DATABASE_URL: server.settings.DATABASE_URL },
  });

/** The same for an import that must succeed: gives what it printed. */
export async function runImport(...request) {
  const { code, output } = await tryImport(...request);
  assert.equal(code, 0, output);
  return output;
}
