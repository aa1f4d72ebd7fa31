import { duplicateSpotter } from './duplicates.js';
import { createRowParser } from './rowParser.js';
import { validateFile } from './validateFile.js';

// Rows skipped for any other reason are still yielded, because they can identify a stored place.
const DISCARDED_REASONS = ['otherTrade', 'duplicate'];

function getStatus(problem) {
  if (!problem) return 'open';
  return problem.reason === 'closed' ? 'closed' : 'unreadable';
}

/**
 * Yields the places of `tables` in the shape that `importPlaces` takes, and counts every row in `tally`.
 * Throws after the last row if the file as a whole is invalid, which rolls the import back.
 */
export async function* parsePlaces(tables, tally, options) {
  const isDuplicate = duplicateSpotter();
  for (const table of tables) {
    const parseRow = createRowParser(table, options);
    for await (const row of table.rows) {
      const { place, problem: rowProblem } = parseRow(row);
      const problem = rowProblem ?? (isDuplicate(place) ? { reason: 'duplicate' } : undefined);
      if (problem) tally.addSkippedRow(problem, row.label, place);
      else tally.addPlace(place);
      if (!DISCARDED_REASONS.includes(problem?.reason)) yield Object.assign(place, { status: getStatus(problem) });
    }
  }
  validateFile(tally, options);
}
