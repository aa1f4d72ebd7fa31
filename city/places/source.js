import path from 'node:path';
import { fold } from '@kinbite/rules/fold';

export const OSM_SOURCE = 'openstreetmap';

/** Files whose names differ only in digits, such as licences-2025.csv and licences-2026.csv.gz, share a source. */
export function defaultSource(file, tables) {
  if (tables.some(({ headings }) => headings.includes('amenity'))) return OSM_SOURCE;
  const { name } = path.parse(file.replace(/\.gz$/i, ''));
  return fold(name.replace(/\d/g, ' ')).replaceAll(' ', '-') || 'places';
}
