import { colors } from '../../theme.js';
import { BASE_LAYERS } from './baseLayers.js';
import { LABEL_LAYERS } from './labelLayers.js';

export const FIRST_ROAD_LAYER_ID = BASE_LAYERS.find((layer) => layer['source-layer'] === 'transportation').id;
export const FIRST_LABEL_LAYER_ID = LABEL_LAYERS[0].id;

const WORLD_BOUNDS = { west: -180, south: -85, east: 180, north: 85 };

const toRing = ({ west, south, east, north }) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** Returns the MapLibre style for an OpenMapTiles archive at `tilesUrl`, masked outside `bounds`. */
export function createStreetStyle({ tilesUrl, glyphsBaseUrl, bounds }) {
  const mask = { type: 'Polygon', coordinates: [toRing(WORLD_BOUNDS), toRing(bounds).reverse()] };
  return {
    version: 8,
    glyphs: `${glyphsBaseUrl}{fontstack}-{range}.pbf`,
    sources: {
      city: { type: 'vector', url: `pmtiles://${tilesUrl}` },
      mask: { type: 'geojson', data: mask },
    },
    layers: [
      ...BASE_LAYERS,
      ...LABEL_LAYERS,
      { id: 'mask', type: 'fill', source: 'mask', paint: { 'fill-color': colors.line } },
    ],
  };
}
