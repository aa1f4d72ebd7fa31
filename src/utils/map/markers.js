import { sizes } from '../../theme.js';
import { getPixelDistance, toPixel } from './geometry.js';

const MIN_PIN_SPACING = sizes.target;
const HIT_RADIUS = sizes.target / 2;

/**
 * Returns a marker for each place. Its `kind` is `pin`, or `dot` where it would overlap a pin of higher priority at
 * `zoom`. Priority goes to `selectedId`, then to the higher match, then to the earlier index in `places`.
 */
export function layOutMarkers(places, { zoom, selectedId }) {
  const getPriority = ({ id, match }) => (id === selectedId ? Infinity : (match ?? 0));
  const sortedPlaces = [...places].sort((a, b) => getPriority(b) - getPriority(a));
  const pinPixels = [];
  const markers = [];

  for (const place of sortedPlaces) {
    const pixel = toPixel(place, zoom);
    const overlapsPin = pinPixels.some((pinPixel) => getPixelDistance(pixel, pinPixel) < MIN_PIN_SPACING);
    if (!overlapsPin) pinPixels.push(pixel);
    markers.push({ place, pixel, kind: overlapsPin ? 'dot' : 'pin', selected: place.id === selectedId });
  }
  return markers;
}

/** Returns the place of the pin at `position`, else that of the nearest dot within HIT_RADIUS, else undefined. */
export function findTappedPlace(position, markers, zoom) {
  const tapPixel = toPixel(position, zoom);
  const getDistance = (marker) => getPixelDistance(marker.pixel, tapPixel);
  const hits = markers.filter((marker) => getDistance(marker) <= HIT_RADIUS);
  hits.sort((a, b) => getDistance(a) - getDistance(b));
  const tappedMarker = hits.find(({ kind }) => kind === 'pin') ?? hits[0];
  if (!tappedMarker?.selected) return tappedMarker?.place;

  // Places in one building overlap at every zoom, so repeated taps on the selected pin cycle through them.
  hits.sort((a, b) => a.place.id.localeCompare(b.place.id));
  return hits[(hits.indexOf(tappedMarker) + 1) % hits.length].place;
}
