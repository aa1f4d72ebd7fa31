import { duplicateSpotter } from './duplicates.js';
import { rowReader } from './rowReader.js';
import { requireSoundFile } from './verdict.js';

const DROPPED = ['otherTrade', 'duplicate'];

function statusOf(skip) {
  if (!skip) return 'open';
  return skip === 'closed' ? 'closed' : 'unreadable';
}

/**
 * Yields the tables' places as the catalogue takes them, and counts every row in `tally`.
 * After the last row it throws if the file as a whole is unsound, which undoes an import.
 */
export async function* siftPlaces(tables, tally, options) {
  const isDuplicate = duplicateSpotter();
  for (const table of tables) {
    const read = rowReader(table, options);
    for await (const row of table.rows) {
      const { place, skip = isDuplicate(place) ? 'duplicate' : undefined } = read(row);
      if (skip) tally.skip(skip, row.label, place);
      else tally.keep(place);
      if (!DROPPED.includes(skip)) yield Object.assign(place, { status: statusOf(skip) });
    }
  }
  requireSoundFile(tally, options);
}
