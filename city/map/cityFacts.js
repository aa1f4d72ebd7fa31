import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { distanceMetres, isWithin } from '@kinbite/rules/geo';
import { SetupError } from '@kinbite/server/setupError.js';
import timeZoneAt from '@photostructure/tz-lookup';
import { tilesCovering } from './tileGrid.js';

// About 100 km square at Seoul's latitude. The app carries every tile, and the archive lists them in one directory.
const MOST_TILES = 4000;

const midway = (one, other) => Number(((one + other) / 2).toFixed(5));

function checkBounds(bounds) {
  const { west, south, east, north } = bounds;
  if (!(west >= -180 && west < east && east <= 180 && south >= -85 && south < north && north <= 85)) {
    throw new SetupError('The bounds must be WEST,SOUTH,EAST,NORTH in degrees, such as 126.76,37.42,127.19,37.71.');
  }
  const tiles = tilesCovering(bounds);
  for (let count = 0; count <= MOST_TILES; count++) if (tiles.next().done) return;
  const km = Math.round(distanceMetres({ lat: south, lng: west }, { lat: north, lng: east }) / 1000);
  throw new SetupError(`An area ${km} km from corner to corner is too large for one city. Cut it with --bounds.`);
}

function checkTimeZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new SetupError(`"${timeZone}" is not a time zone. Give one such as Asia/Seoul.`);
  }
}

/** A whole city from what is known of it: its centre and time zone follow from its bounds. */
export function completeCity({ name, bounds, centre, timeZone, credit = '' }) {
  if (!name?.trim()) throw new SetupError('Name the city with --name.');
  if (!bounds) throw new SetupError('Say where the city is with --bounds=WEST,SOUTH,EAST,NORTH.');
  checkBounds(bounds);
  centre ??= { lat: midway(bounds.south, bounds.north), lng: midway(bounds.west, bounds.east) };
  if (!isWithin(bounds, centre)) throw new SetupError('The centre must be LAT,LNG, and within the bounds.');
  timeZone = timeZone ? checkTimeZone(timeZone) : timeZoneAt(centre.lat, centre.lng);
  return { name: name.trim(), centre, bounds, timeZone, credit };
}

export async function writeCity(file, city) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, `${JSON.stringify(city, null, 2)}\n`);
}
