// Makes the bundled map: node city/montevideo/makeMap.js FOLDER, with the folder that sourceFeatures.js describes.
import { readCity } from '@kinbite/server/features/city/city.js';
import { BUNDLED_CITY_FILE } from '@kinbite/server/settings.js';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { union } from 'polyclip-ts';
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

/** Clipping makes the ocean polygon self-intersect at a tile's edge, and MapLibre triangulates that into slivers. */
function repairOceanPolygon(feature) {
  if (feature.tags.class !== 'ocean') return feature;
  const rings = union(feature.geometry).flat();
  return { ...feature, geometry: rings.map((ring) => ring.map((vertex) => vertex.map(Math.round))) };
}

function encodeTile({ z, x, y }) {
  const tile = {};
  for (const { name, tiles } of layers) {
    const features = tiles.getTile(z, x, y)?.features ?? [];
    tile[name] = { features: features.filter(({ tags }) => z >= tags.firstZoom).map(repairOceanPolygon) };
  }
  return fromGeojsonVt(tile, { version: 2, extent: 4096 });
}

const { tileCount, megabytes } = await bundleMap({ tileAt: encodeTile, city, folder: BUNDLED_MAP });
console.log(`Wrote ${tileCount} tiles, ${megabytes} MB with glyphs`);
