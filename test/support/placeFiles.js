import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { readTables } from '../../city/places/files/readTables.js';
import { parsePlaces } from '../../city/places/parsePlaces.js';
import { Tally } from '../../city/places/Tally.js';
import { runCommand } from './command.js';

export const SEOUL = {
  name: 'Seoul',
  centre: { lat: 37.5665, lng: 126.978 },
  bounds: { west: 126.76, south: 37.41, east: 127.19, north: 37.72 },
  timeZone: 'Asia/Seoul',
  credit: '',
};

const tempDirectory = mkdtempSync(join(tmpdir(), 'kinbite-places-'));
process.on('exit', () => rmSync(tempDirectory, { recursive: true }));

/** Writes `content` (a string, a buffer or an array of lines) to a new file called `name`, and returns its path. */
export function writeTempFile(name, content) {
  const file = join(mkdtempSync(join(tempDirectory, 'file-')), name);
  writeFileSync(file, Array.isArray(content) ? content.join('\n') : content);
  return file;
}

/** Parses `file` without a database, and returns its open places and its tally. `options.city` defaults to Seoul. */
export async function readPlaces(file, options = {}) {
  const tally = new Tally();
  const rows = parsePlaces(await readTables(file, options), tally, { city: SEOUL, ...options });
  const places = await Readable.from(rows)
    .filter((place) => place.status === 'open')
    .toArray();
  return { places, tally };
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
