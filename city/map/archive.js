import { mkdtempSync, openAsBlob, rmSync, symlinkSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { SetupError } from '@kinbite/server/setupError.js';
import sqlite from 'node-sqlite3-wasm';
import { FileSource, PMTiles, TileType } from 'pmtiles';

function openMbtiles(file) {
  // This SQLite takes its lock by making a folder beside the file, and the operator's folder may be read-only.
  const link = path.join(mkdtempSync(path.join(tmpdir(), 'kinbite-')), 'archive');
  process.once('exit', () => rmSync(path.dirname(link), { recursive: true }));
  symlinkSync(file, link);

  const db = new sqlite.Database(link, { readOnly: true });
  const metadata = Object.fromEntries(db.all('SELECT name, value FROM metadata').map((row) => [row.name, row.value]));
  return {
    metadata,
    edges: metadata.bounds?.split(',').map(Number),
    isVector: metadata.format === 'pbf',
    tileAt({ z, x, y }) {
      const rowFromSouth = 2 ** z - 1 - y;
      const query = 'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';
      const tile = db.get(query, [z, x, rowFromSouth]);
      return tile && gunzipSync(tile.tile_data);
    },
    close: () => db.close(),
  };
}

async function openPmtiles(file) {
  const archive = new PMTiles(new FileSource(new File([await openAsBlob(file)], file)));
  const { minLon, minLat, maxLon, maxLat, tileType } = await archive.getHeader();
  return {
    metadata: await archive.getMetadata(),
    edges: [minLon, minLat, maxLon, maxLat],
    isVector: tileType === TileType.Mvt,
    tileAt: async ({ z, x, y }) => (await archive.getZxy(z, x, y))?.data,
    close() {},
  };
}

const OPENERS = { '.mbtiles': openMbtiles, '.pmtiles': openPmtiles };

const boundsOf = ([west, south, east, north]) => ({ west, south, east, north });
// Planetiler and tilemaker name an archive after themselves or the schema unless told otherwise.
const cityNameIn = ({ name }) => (/openmaptiles|tilemaker/i.test(name) ? undefined : name);
const creditIn = ({ attribution = '' }) =>
  attribution
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©')
    .trim();

/** Opens an MBTiles or PMTiles file as `{tileAt, close}`, with the `name`, `bounds` and `credit` that it states. */
export async function openArchive(file) {
  const open = OPENERS[path.extname(file).toLowerCase()];
  if (!open) throw new SetupError(`${file} is not an .mbtiles or .pmtiles file. Planetiler or tilemaker makes one.`);

  const explained = (read) => async (argument) => {
    try {
      return await read(argument);
    } catch (error) {
      throw new SetupError(`Cannot read ${file}: ${error.message}`);
    }
  };
  const { metadata, edges, isVector, tileAt, close } = await explained(() => realpath(file).then(open))();
  if (!isVector) throw new SetupError(`${file} holds no vector tiles, and the map cannot use pictures.`);
  return {
    name: cityNameIn(metadata),
    bounds: edges && boundsOf(edges),
    credit: creditIn(metadata),
    tileAt: explained(tileAt),
    close,
  };
}
