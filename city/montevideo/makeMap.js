// Makes the bundled map: node city/montevideo/makeMap.js FOLDER, with the folder that sourceFeatures.js describes.
import { readCity } from '@kinbite/server/features/city/city.js';
import { BUNDLED_CITY_FILE } from '@kinbite/server/settings.js';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { BUNDLED_MAP, bundleMap } from '../map/bundle.js';
import { ZOOMS } from '../map/tileGrid.js';
import { openMapTilesLayers } from './openMapTiles.js';
import { seaOf } from './sea.js';
import { sourceFeatures } from './sourceFeatures.js';

const city = await readCity(BUNDLED_CITY_FILE);
const land = sourceFeatures(process.argv[2]);
const layers = Object.entries(openMapTilesLayers([...land, seaOf(land, city.bounds)])).map(([name, features]) => ({
  name,
  tiles: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: ZOOMS.max }),
}));

function tileAt({ z, x, y }) {
  const shown = (tiles) => (tiles.getTile(z, x, y)?.features ?? []).filter(({ tags }) => z >= tags.firstZoom);
  const tile = Object.fromEntries(layers.map(({ name, tiles }) => [name, { features: shown(tiles) }]));
  return fromGeojsonVt(tile, { version: 2, extent: 4096 });
}

const { tileCount, megabytes } = await bundleMap({ tileAt, city, folder: BUNDLED_MAP });
console.log(`Wrote ${tileCount} tiles, ${megabytes} MB with glyphs`);
