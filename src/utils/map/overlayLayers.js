import { MAP_FONTS } from '@kinbite/rules/mapLetters';
import { colors } from '../../theme.js';
import { FIRST_LABEL_LAYER_ID, FIRST_ROAD_LAYER_ID } from './streetStyle.js';

const IS_SELECTED = ['==', ['get', 'selected'], true];
const IS_SAVED = ['==', ['get', 'saved'], true];
// The native Layer component parses any array of strings as an expression, so array values need 'literal'.
const BOLD_FONT = ['literal', [MAP_FONTS.bold]];
const TEXT_HALO = { 'text-halo-color': colors.white, 'text-halo-width': 1.5 };

const hasKind = (kind) => ['==', ['get', 'kind'], kind];

/** Styles the features of `createOverlay`, bottom layer first. */
export const OVERLAY_LAYERS = [
  {
    id: 'radius-fill',
    type: 'fill',
    filter: hasKind('circle'),
    beforeId: FIRST_ROAD_LAYER_ID,
    paint: { 'fill-color': colors.navy, 'fill-opacity': 0.06 },
  },
  {
    id: 'radius-outline',
    type: 'line',
    filter: hasKind('circle'),
    beforeId: FIRST_LABEL_LAYER_ID,
    paint: { 'line-color': colors.navy, 'line-opacity': 0.55, 'line-width': 1.5 },
  },
  {
    id: 'dot',
    type: 'circle',
    filter: hasKind('dot'),
    beforeId: FIRST_LABEL_LAYER_ID,
    paint: {
      'circle-radius': 3,
      'circle-color': ['get', 'color'],
      'circle-stroke-color': ['case', IS_SAVED, colors.coral, colors.outline],
      'circle-stroke-width': ['case', IS_SAVED, 2, 1],
    },
  },
  {
    id: 'position-halo',
    type: 'circle',
    filter: hasKind('position'),
    paint: { 'circle-radius': 26, 'circle-color': colors.navy, 'circle-opacity': 0.2 },
  },
  {
    id: 'position',
    type: 'circle',
    filter: hasKind('position'),
    paint: {
      'circle-radius': 7,
      'circle-color': colors.navy,
      'circle-stroke-color': colors.white,
      'circle-stroke-width': 3,
    },
  },
  {
    id: 'pin-name',
    type: 'symbol',
    filter: hasKind('pin'),
    minzoom: 15,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': BOLD_FONT,
      'text-size': 12,
      'text-variable-anchor': ['literal', ['top', 'left', 'right', 'bottom']],
      'text-radial-offset': ['case', IS_SELECTED, 2.2, 1.7],
      'text-justify': 'auto',
      'text-max-width': 8,
      'symbol-sort-key': ['get', 'rank'],
    },
    paint: { 'text-color': colors.text, ...TEXT_HALO },
  },
  {
    id: 'pin',
    type: 'circle',
    filter: hasKind('pin'),
    paint: {
      'circle-radius': ['case', IS_SELECTED, 20, 14],
      'circle-color': ['get', 'color'],
      'circle-stroke-color': ['case', IS_SELECTED, colors.navy, IS_SAVED, colors.coral, colors.white],
      'circle-stroke-width': ['case', IS_SELECTED, 3, 2],
    },
  },
  {
    id: 'pin-number',
    type: 'symbol',
    filter: hasKind('pin'),
    layout: {
      'text-field': ['get', 'number'],
      'text-font': BOLD_FONT,
      'text-size': ['case', IS_SELECTED, 16, 13],
      'text-allow-overlap': true,
      // Grows the collision box to the pin's size, so that no street label is placed under a pin.
      'text-padding': 7,
    },
    paint: { 'text-color': colors.text },
  },
  {
    id: 'pin-saved',
    type: 'symbol',
    filter: ['all', hasKind('pin'), IS_SAVED],
    layout: {
      'text-field': '♥',
      'text-font': BOLD_FONT,
      'text-size': 14,
      'text-allow-overlap': true,
      'text-offset': [1, -1],
    },
    paint: { 'text-color': colors.deepCoral, ...TEXT_HALO },
  },
];
