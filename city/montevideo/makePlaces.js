// Makes the bundled places: node city/montevideo/makePlaces.js FOLDER, with the folder that sourceFeatures.js names.
import { writeFile } from 'node:fs/promises';
import { BUNDLED_PLACES_FILE } from '@kinbite/server/features/catalogue/prepare.js';
import { readCity } from '@kinbite/server/features/city/city.js';
import { BUNDLED_CITY_FILE } from '@kinbite/server/settings.js';
import { program } from 'commander';
import { tableFromFeatures } from '../places/files/features.js';
import { parsePlaces } from '../places/parsePlaces.js';
import { describeTally } from '../places/report.js';
import { OSM_SOURCE } from '../places/source.js';
import { Tally } from '../places/Tally.js';
import { sourceFeatures } from './sourceFeatures.js';

// Not the city's credit, which also names the schema of the map's tiles.
const CREDIT = '© OpenStreetMap contributors, ODbL, December 2017';

const [folder] = program.argument('<folder>', 'real-world/osm-qa-montevideo of @mapbox/mvt-fixtures').parse().args;
const city = await readCity(BUNDLED_CITY_FILE);
const table = tableFromFeatures({ features: sourceFeatures(folder) });
const tally = new Tally();

const lines = [];
for await (const { status, sourceId, keys, providerId, ...place } of parsePlaces([table], tally, { city })) {
  if (status === 'open') lines.push(JSON.stringify({ providerId, ...place }));
}

// One place to a line, so that a diff shows what a change to the lexicon did.
const head = `"source": "${OSM_SOURCE}", "credit": "${CREDIT}"`;
await writeFile(BUNDLED_PLACES_FILE, `{${head}, "places": [\n${lines.sort().join(',\n')}\n]}\n`);
console.log(describeTally(tally));
