import { MAP_FONTS } from '@kinbite/rules/mapLetters';
import { colors } from '../../theme.js';
import { createTileLayer, hasClass, interpolateByZoom, MAJOR_ROAD_CLASSES } from './tileLayer.js';

const MEDIUM_ROAD_CLASSES = ['secondary', 'tertiary'];
const IS_MINOR_ROAD = ['!', hasClass([...MAJOR_ROAD_CLASSES, ...MEDIUM_ROAD_CLASSES])];
const TEXT_ANCHORS = [
  'center',
  'top',
  'bottom',
  'left',
  'right',
  'top-left',
  'top-right',
  'bottom-left',
  'bottom-right',
];
const IS_STATION = hasClass(['railway', 'station', 'bus']);

const createLabelLayer = (
  id,
  sourceLayer,
  { size, color = colors.muted, font = MAP_FONTS.regular, layout, ...options },
) =>
  createTileLayer(id, sourceLayer, {
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': [font], 'text-size': size, 'text-max-width': 8, ...layout },
    paint: { 'text-color': color, 'text-halo-color': colors.white, 'text-halo-width': 1.4 },
    ...options,
  });

const createRoadLabelLayer = (id, options) =>
  createLabelLayer(id, 'transportation_name', {
    size: interpolateByZoom({ 13: 10, 15: 11.5, 18: 14 }),
    layout: { 'symbol-placement': 'line', 'symbol-spacing': 110, 'text-padding': 3 },
    ...options,
  });

// In a label collision, the later layer has priority.
export const LABEL_LAYERS = [
  createLabelLayer('water-name', 'water_name', {
    size: 12,
    color: colors.navy,
    filter: ['==', ['geometry-type'], 'Point'],
  }),
  createRoadLabelLayer('minor-road-name', { filter: IS_MINOR_ROAD, minzoom: 13 }),
  createLabelLayer('landmark', 'poi', {
    size: 11,
    color: colors.deepTeal,
    filter: ['!', IS_STATION],
    layout: { 'text-padding': 10 },
    minzoom: 14,
  }),
  createRoadLabelLayer('medium-road-name', { filter: hasClass(MEDIUM_ROAD_CLASSES), minzoom: 13 }),
  createRoadLabelLayer('major-road-name', { filter: hasClass(MAJOR_ROAD_CLASSES), color: colors.text, minzoom: 12 }),
  createLabelLayer('neighbourhood', 'place', {
    size: 12,
    filter: hasClass(['neighbourhood', 'quarter', 'village', 'hamlet']),
    layout: { 'text-padding': 12 },
    minzoom: 10.5,
  }),
  createLabelLayer('station', 'poi', { size: 12, color: colors.deepTeal, font: MAP_FONTS.bold, filter: IS_STATION }),
  createLabelLayer('district', 'place', {
    size: interpolateByZoom({ 10: 10.5, 15: 14 }),
    color: colors.navy,
    font: MAP_FONTS.bold,
    filter: hasClass(['suburb', 'borough', 'district', 'town']),
    // The alternative anchors move the label aside when a pin covers its position.
    layout: {
      'text-variable-anchor': TEXT_ANCHORS,
      'text-radial-offset': interpolateByZoom({ 11: 0, 13: 2 }),
      'text-max-width': 5,
    },
    maxzoom: 16,
  }),
  createLabelLayer('city', 'place', {
    size: 16,
    color: colors.navy,
    font: MAP_FONTS.bold,
    filter: hasClass(['city']),
    maxzoom: 10.5,
  }),
];
