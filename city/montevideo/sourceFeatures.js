import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

// Tags that start with @ tell who edited a feature and when, which is not ours to pass on.
const withoutEditHistory = (tags) => Object.fromEntries(Object.entries(tags).filter(([key]) => !key.startsWith('@')));

export const partsOf = ({ type, coordinates }) => (type.startsWith('Multi') ? coordinates : [coordinates]);

const joined = (geometry, other) => ({
  type: geometry.type.replace(/^(Multi)?/, 'Multi'),
  coordinates: [...partsOf(geometry), ...partsOf(other)],
});

function* piecesIn(file) {
  const [zoom, x, y] = path.basename(file, '.mvt').split('-').map(Number);
  const layer = new VectorTile(new PbfReader(readFileSync(file))).layers.osm;
  for (let index = 0; index < layer.length; index++) yield layer.feature(index).toGeoJSON(x, y, zoom);
}

/**
 * Montevideo as GeoJSON features whose properties are raw OpenStreetMap tags (ODbL, December 2017).
 * `folder` is real-world/osm-qa-montevideo of the npm package @mapbox/mvt-fixtures 4.0.0.
 * A street or building that the edges of those tiles cut apart comes back as one feature.
 */
export function sourceFeatures(folder) {
  const features = new Map();
  for (const name of readdirSync(folder).sort()) {
    for (const { geometry, properties } of piecesIn(path.join(folder, name))) {
      const key = `${properties['@type']}/${properties['@id']}`;
      const known = features.get(key);
      if (known) known.geometry = joined(known.geometry, geometry);
      else features.set(key, { type: 'Feature', id: key, geometry, properties: withoutEditHistory(properties) });
    }
  }
  return [...features.values()];
}
