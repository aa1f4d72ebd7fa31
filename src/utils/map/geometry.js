import { EARTH_RADIUS_METRES } from '@kinbite/rules/geo';

export const ZOOM = { min: 9, max: 18.5, street: 15.5 };

// The width of MapLibre's world at zoom 0.
const WORLD_SIZE_PIXELS = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;
const CIRCLE_SEGMENT_COUNT = 96;
const FIT_PADDING_PIXELS = 24;

export const toLngLat = ({ lat, lng }) => [lng, lat];
export const fromLngLat = ([lng, lat]) => ({ lat, lng });

/** Projects a position to Web Mercator pixels at `zoom`. */
export function toPixel({ lat, lng }, zoom) {
  const worldSize = WORLD_SIZE_PIXELS * 2 ** zoom;
  return {
    x: (worldSize * lng) / 360,
    y: (-worldSize * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE))) / (2 * Math.PI),
  };
}

function fromPixel({ x, y }, zoom) {
  const worldSize = WORLD_SIZE_PIXELS * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((-2 * Math.PI * y) / worldSize)) / RADIANS_PER_DEGREE,
    lng: (360 * x) / worldSize,
  };
}

export const getPixelDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Returns a closed ring of `{ lat, lng }` vertices. */
export function createCircle({ lat, lng }, radiusKm) {
  const radiusDegrees = (radiusKm * 1000) / EARTH_RADIUS_METRES / RADIANS_PER_DEGREE;
  const vertices = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return {
      lat: lat + radiusDegrees * Math.sin(angle),
      lng: lng + (radiusDegrees * Math.cos(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  });
  return [...vertices, vertices[0]];
}

/** Fits `coordinates` (pixels at zoom 0, along one axis) into `viewportSize` pixels. */
function fitAxis(coordinates, viewportSize) {
  const min = Math.min(...coordinates);
  const max = Math.max(...coordinates);
  const availableSize = Math.max(1, viewportSize - 2 * FIT_PADDING_PIXELS);
  return { midpoint: (min + max) / 2, zoom: Math.log2(availableSize / (max - min)) };
}

/** Returns the `{ centre, zoom }` that shows all `points` in the viewport, at ZOOM.street or less. */
export function fitView(points, { width, height }) {
  const pixels = points.map((point) => toPixel(point, 0));
  const xValues = pixels.map(({ x }) => x);
  const yValues = pixels.map(({ y }) => y);
  const horizontal = fitAxis(xValues, width);
  const vertical = fitAxis(yValues, height);
  return {
    centre: fromPixel({ x: horizontal.midpoint, y: vertical.midpoint }, 0),
    zoom: Math.max(ZOOM.min, Math.min(horizontal.zoom, vertical.zoom, ZOOM.street)),
  };
}

/** Returns the view panned just enough to put `point` above `bottomInset`, or null if it is already above it. */
export function panAboveInset(point, { centre, zoom }, { height, bottomInset }) {
  const centrePixel = toPixel(centre, zoom);
  const overflow = toPixel(point, zoom).y - (centrePixel.y + height / 2 - bottomInset);
  if (overflow <= 0) return null;
  return { centre: fromPixel({ x: centrePixel.x, y: centrePixel.y + overflow }, zoom), zoom };
}
