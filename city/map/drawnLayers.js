import { VectorTile } from '@mapbox/vector-tile';
import { fromVectorTileJs } from '@maplibre/vt-pbf';
import { PbfReader } from 'pbf';

const LANDMARKS = ['railway', 'station', 'park', 'attraction', 'castle', 'museum', 'theatre', 'stadium', 'college'];
const LANDMARK_SUBCLASSES = ['bus_station', 'mall'];
const GROUNDS = ['school', 'college', 'university', 'hospital', 'stadium', 'pitch', 'cemetery', 'zoo'];

const always = () => true;
const isNamed = ({ name }) => name !== undefined;
const isLandmark = (tags) => LANDMARKS.includes(tags.class) || LANDMARK_SUBCLASSES.includes(tags.subclass);

/** The layers of the OpenMapTiles schema that the app's style draws, and which of their features it needs. */
export const DRAWN_LAYERS = {
  landcover: always,
  landuse: (tags) => GROUNDS.includes(tags.class),
  water: always,
  waterway: always,
  aeroway: always,
  building: always,
  transportation: always,
  transportation_name: (tags) => isNamed(tags) && !['rail', 'transit', 'ferry'].includes(tags.class),
  water_name: isNamed,
  poi: (tags) => isNamed(tags) && isLandmark(tags),
  place: isNamed,
};
export const DRAWN_FIELDS = ['class', 'subclass', 'brunnel', 'name'];

// Some tilemaker profiles put the local name, whatever its script, in name:latin.
const localName = (tags) => (tags.name ?? tags['name:nonlatin'] ?? tags['name:latin'])?.toString().normalize();

function drawnFeatures(layer) {
  return Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index);
    const tags = { ...feature.properties, name: localName(feature.properties) };
    const properties = Object.fromEntries(DRAWN_FIELDS.filter((key) => tags[key]).map((key) => [key, tags[key]]));
    return Object.assign(feature, { id: undefined, properties });
  }).filter(({ properties }) => DRAWN_LAYERS[layer.name](properties));
}

/** Cuts a vector tile down to what the app draws. Its `bytes` are empty when nothing is left. */
export function drawnPart(tileBytes) {
  const layers = {};
  const labels = [];
  for (const layer of Object.values(new VectorTile(new PbfReader(tileBytes)).layers)) {
    const { name, version, extent } = layer;
    const features = Object.hasOwn(DRAWN_LAYERS, name) ? drawnFeatures(layer) : [];
    if (features.length === 0) continue;
    layers[name] = { name, version, extent, length: features.length, feature: (index) => features[index] };
    labels.push(...new Set(features.flatMap(({ properties }) => properties.name ?? [])));
  }
  return { bytes: fromVectorTileJs({ layers }), layerNames: Object.keys(layers), labels };
}
