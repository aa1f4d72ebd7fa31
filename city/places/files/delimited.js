import { parse } from 'csv-parse';
import { bestOf, HEADER_DEPTH, headerScore, tableFromGrid } from './grid.js';
import { chain, openText } from './text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LONGEST_ROW = 1_000_000;

/** The delimiter is the one under which some line reads best as a header. */
async function delimiterOf(file, { encoding, column }) {
  const [start = ''] = await openText(file, encoding).take(1).toArray();
  const lines = start.split(/[\r\n]+/, HEADER_DEPTH);
  return bestOf(DELIMITERS, (mark) => Math.max(...lines.map((line) => headerScore(line.split(mark), column))));
}

export async function readDelimited(file, options) {
  const parser = parse({
    delimiter: await delimiterOf(file, options),
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: LONGEST_ROW,
    relax_column_count: true,
    relax_quotes: true,
  });
  const grid = chain(openText(file, options.encoding), parser).iterator();
  return [await tableFromGrid(grid, options.column)];
}
