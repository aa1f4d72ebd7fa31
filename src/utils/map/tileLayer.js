// Source layers and classes follow the OpenMapTiles schema.
export const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary'];

export const hasClass = (classes) => ['match', ['get', 'class'], classes, true, false];

/** `stops` maps integer zoom levels to values. */
export const interpolateByZoom = (stops) => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

export const createTileLayer = (id, sourceLayer, options) => ({
  id,
  source: 'city',
  'source-layer': sourceLayer,
  ...options,
});
