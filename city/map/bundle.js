import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '@kinbite/server/setupError.js';
import { DRAWN_FIELDS, DRAWN_LAYERS, drawnPart } from './drawnLayers.js';
import { glyphsFor } from './glyphs.js';
import { pmtilesOf } from './pmtilesWriter.js';
import { tilesCovering, ZOOMS } from './tileGrid.js';

export const BUNDLED_MAP = path.join(import.meta.dirname, '../../src/assets/map');
const TILES_FILE = 'tiles.pmtiles';
const GLYPH_FILE = /^Pretendard-\w+-\d+-\d+\.pbf$/;

async function drawnTiles(tileAt, city) {
  const tiles = [];
  let found = 0;
  for (const address of tilesCovering(city.bounds)) {
    const bytes = await tileAt(address);
    if (!bytes) continue;
    if (address.z === ZOOMS.max) found++;
    const part = drawnPart(bytes);
    if (part.bytes.length > 0) tiles.push({ ...address, ...part });
  }
  if (found === 0) {
    throw new SetupError(`The archive has no tiles of ${city.name} at zoom ${ZOOMS.max}. Check its area and zooms.`);
  }
  if (!tiles.some(({ layerNames }) => layerNames.includes('transportation'))) {
    throw new SetupError('The archive has no "transportation" layer. Make it with the OpenMapTiles schema.');
  }
  return tiles;
}

function metadataOf({ name, credit }) {
  const fields = Object.fromEntries(DRAWN_FIELDS.map((field) => [field, 'String']));
  return { name, attribution: credit, vector_layers: Object.keys(DRAWN_LAYERS).map((id) => ({ id, fields })) };
}

// Metro bundles only the files that code names outright, and each city needs its own set of glyph files.
const indexModule = (city, { files, letters }) => `// Written by \`npm run city -- map\`.
export default {
  city: ${JSON.stringify(city)},
  letters: ${JSON.stringify(letters)},
  tiles: require('./${TILES_FILE}'),
  glyphs: {
${Object.keys(files)
  .map((name) => `    '${name}': require('./${name}'),`)
  .join('\n')}
  },
};
`;

/**
 * Writes the map that the app ships into `folder`: tiles, glyphs and the module that names them.
 * `tileAt({z, x, y})` gives the bytes of an OpenMapTiles tile, or nothing. No file changes until all are made.
 */
export async function bundleMap({ tileAt, city, folder, extraFont }) {
  const tiles = await drawnTiles(tileAt, city);
  const archive = pmtilesOf(tiles, city, metadataOf(city));
  const labels = tiles.flatMap((tile) => tile.labels);
  const glyphs = glyphsFor(labels, extraFont);
  const files = { [TILES_FILE]: archive, ...glyphs.files, 'index.js': indexModule(city, glyphs) };

  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) if (GLYPH_FILE.test(name)) await rm(path.join(folder, name));
  for (const [name, content] of Object.entries(files)) await writeFile(path.join(folder, name), content);

  const bytes = Object.values(files).reduce((sum, { length }) => sum + length, 0);
  return { tileCount: tiles.length, megabytes: (bytes / 1e6).toFixed(1), missingLetters: glyphs.missing };
}
