import { isDrawnByPhone } from '@kinbite/rules/mapLetters';
import { matchColor } from '../../theme.js';
import { toLngLat } from './geometry.js';

const MAX_LABEL_LENGTH = 28;

const createFeature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

function formatLabel(name, bundledCharacters) {
  const characters = [...name.normalize()];
  // MapLibre Native does not render a tile while a glyph range is missing, so one such name would hide other pins.
  const hasGlyphs = characters.every((character) => bundledCharacters.includes(character) || isDrawnByPhone(character));
  if (!hasGlyphs) return '';
  if (characters.length <= MAX_LABEL_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}

/** Returns the GeoJSON that OVERLAY_LAYERS styles: `markers`, the radius `circle` and the diner's `position`. */
export function createOverlay({ markers, circle, position, bundledCharacters }) {
  const features = markers.map(({ place, kind, selected }, rank) =>
    createFeature('Point', toLngLat(place), {
      kind,
      rank,
      selected,
      saved: Boolean(place.saved),
      color: matchColor(place.match),
      number: String(place.match ?? ''),
      label: formatLabel(place.name, bundledCharacters),
    }),
  );
  if (circle) features.push(createFeature('Polygon', [circle.map(toLngLat)], { kind: 'circle' }));
  if (position) features.push(createFeature('Point', toLngLat(position), { kind: 'position' }));
  return { type: 'FeatureCollection', features };
}
