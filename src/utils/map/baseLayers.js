import { colors, mapColors } from '../../theme.js';
import { createTileLayer, hasClass, interpolateByZoom, MAJOR_ROAD_CLASSES } from './tileLayer.js';

const IS_NOT_TUNNEL = ['!=', ['get', 'brunnel'], 'tunnel'];
const IS_LANE = [
  'any',
  hasClass(['service', 'track', 'pedestrian', 'pier']),
  ['==', ['get', 'subclass'], 'pedestrian'],
];
const IS_RAIL = hasClass(['rail', 'transit', 'subway', 'light_rail']);

const ROADS = [
  { id: 'lane', filter: IS_LANE, minzoom: 13, widths: { 13: 0.6, 18: 9 } },
  { id: 'minor', filter: hasClass(['minor']), minzoom: 12, widths: { 12: 0.6, 14: 3, 18: 22 } },
  { id: 'tertiary', filter: hasClass(['tertiary']), widths: { 10: 0.6, 14: 4.5, 18: 26 } },
  { id: 'secondary', filter: hasClass(['secondary']), widths: { 10: 0.5, 14: 5, 18: 28 }, isArterial: true },
  { id: 'major', filter: hasClass(MAJOR_ROAD_CLASSES), widths: { 9: 1, 14: 7, 18: 34 }, isArterial: true },
];

const createFillLayer = (id, sourceLayer, { color, ...options }) =>
  createTileLayer(id, sourceLayer, { type: 'fill', paint: { 'fill-color': color }, ...options });

const createLineLayer = (id, sourceLayer, { color, widths, ...options }) =>
  createTileLayer(id, sourceLayer, {
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateByZoom(widths) },
    ...options,
  });

const createRoadCasing = ({ id, widths, isArterial, filter }) =>
  createTileLayer(`${id}-casing`, 'transportation', {
    type: 'line',
    filter,
    minzoom: isArterial ? 0 : 13,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': isArterial ? mapColors.avenueEdge : mapColors.streetEdge,
      'line-gap-width': interpolateByZoom(widths),
      'line-width': interpolateByZoom({ 12: 0.5, 17: 1 }),
    },
  });

const createRoadSurface = ({ id, isArterial, ...options }) =>
  createLineLayer(id, 'transportation', { color: isArterial ? mapColors.avenue : colors.white, ...options });

export const BASE_LAYERS = [
  { id: 'land', type: 'background', paint: { 'background-color': mapColors.land } },
  createFillLayer('landuse', 'landuse', { color: mapColors.grounds }),
  createFillLayer('park', 'landcover', { color: mapColors.park, filter: hasClass(['grass', 'wood', 'wetland']) }),
  createFillLayer('sand', 'landcover', { color: mapColors.sand, filter: hasClass(['sand']) }),
  createLineLayer('waterway', 'waterway', {
    color: mapColors.water,
    widths: { 10: 0.6, 18: 10 },
    filter: IS_NOT_TUNNEL,
  }),
  createFillLayer('water', 'water', { color: mapColors.water }),
  createLineLayer('runway', 'aeroway', {
    color: colors.white,
    widths: { 10: 2, 16: 50 },
    filter: hasClass(['runway']),
  }),
  createFillLayer('building', 'building', { color: mapColors.building, minzoom: 14 }),
  createLineLayer('path', 'transportation', {
    color: colors.white,
    widths: { 14: 0.8, 18: 3 },
    filter: ['all', hasClass(['path']), IS_NOT_TUNNEL],
    minzoom: 14,
  }),
  ...ROADS.map(createRoadCasing),
  ...ROADS.map(createRoadSurface),
  createLineLayer('rail', 'transportation', {
    color: colors.grey,
    widths: { 11: 0.8, 18: 3 },
    filter: ['all', IS_RAIL, IS_NOT_TUNNEL],
  }),
];
