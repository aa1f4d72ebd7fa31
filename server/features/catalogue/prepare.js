import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isWithin } from '@kinbite/rules/geo';
import sql from 'sql-template-tag';
import { importPlaces } from './import.js';

export const BUNDLED_PLACES_FILE = join(import.meta.dirname, '../../data/places.json');

/** Takes places outside the city out of service, and seeds an empty catalogue with the bundled ones inside it. */
export async function prepareCatalogue(db, { bounds }) {
  const { west, south, east, north } = bounds;
  await db.run(sql`
    UPDATE restaurants SET in_city = NOT in_city
    WHERE in_city <> (lat BETWEEN ${south} AND ${north} AND lng BETWEEN ${west} AND ${east})`);
  if (await db.value(sql`SELECT EXISTS (SELECT FROM restaurants WHERE in_city)`)) return;

  const { source, places } = JSON.parse(await readFile(BUNDLED_PLACES_FILE));
  const inside = places.filter((place) => isWithin(bounds, place));
  if (inside.length > 0) await importPlaces(db, inside, { source });
}
