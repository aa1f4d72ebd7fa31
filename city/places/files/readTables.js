import path from 'node:path';
import { SetupError } from '@kinbite/server/setupError.js';
import { readDelimited } from './delimited.js';
import { readFeatures } from './features.js';
import { readWorkbook } from './workbook.js';

const READERS = {
  '.csv': readDelimited,
  '.tsv': readDelimited,
  '.txt': readDelimited,
  '.xlsx': readWorkbook,
  '.geojson': readFeatures,
  '.json': readFeatures,
};

const REMEDIES = {
  '.pbf': 'Make GeoJSON of the extract with osmium first, as docs/launch-a-city.md shows.',
  '.xls': 'Save it as .xlsx or .csv first.',
  '.zip': 'Unpack it first.',
};

function readerOf(file) {
  const extension = path.extname(file.toLowerCase().replace(/\.gz$/, ''));
  if (extension in READERS) return READERS[extension];
  const remedy =
    REMEDIES[extension] ?? `Its name must end in ${Object.keys(READERS).join(', ')}, or one of them and .gz.`;
  throw new SetupError(`${path.basename(file)} is not a kind of file that can be imported. ${remedy}`);
}

/** A file's tables, each `{headings, rows}`. A row is `{label, cells}`, with a `point` where the file has geometry. */
export async function readTables(file, options) {
  function refuse(error) {
    throw new SetupError(`Cannot read ${path.basename(file)}: ${error.message}`);
  }
  async function* guarded(rows) {
    try {
      yield* rows;
    } catch (error) {
      refuse(error);
    }
  }

  const tables = await readerOf(file)(file, options).catch(refuse);
  return tables.map((table) => ({ ...table, rows: guarded(table.rows) }));
}
