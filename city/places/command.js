import { Command, InvalidArgumentError } from 'commander';
import iconv from 'iconv-lite';
import { FIELDS } from './columns.js';
import { importFile } from './importFile.js';

function addColumn(pair, columns) {
  const [, field, heading] = /^(\w+)=(.*)$/.exec(pair) ?? [];
  if (!FIELDS.includes(field)) throw new InvalidArgumentError(`Write FIELD=HEADING with one of: ${FIELDS.join(', ')}.`);
  return { ...columns, [field]: heading };
}

function knownEncoding(name) {
  if (!iconv.encodingExists(name)) throw new InvalidArgumentError('Try utf-8, cp949, utf-16le or windows-1252.');
  return name;
}

export const placesCommand = new Command('places')
  .description('import places into DATABASE_URL, all or nothing')
  .argument('<file>', 'CSV, TSV, xlsx, GeoJSON or Overpass JSON, gzipped or not')
  .option('--dry-run', 'read the file and show what it holds, without touching the database')
  .option('--column <field=heading>', `the column of a field; repeat it for more (${FIELDS.join(', ')})`, addColumn)
  .option('--crs <projection>', 'the projection of the positions: an EPSG code, or a PROJ or WKT definition')
  .option('--encoding <name>', 'the encoding of the text, such as cp949', knownEncoding)
  .option('--number-first', 'write house numbers before their streets')
  .option('--source <name>', 'whose list this is (default: openstreetmap, or the file’s name without digits)')
  .option('--whole-list', 'close the source’s places that this file no longer lists')
  .action(importFile);
