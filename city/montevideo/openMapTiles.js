import { joinLines } from './joinLines.js';
import { LAYERS } from './layerTags.js';
import { partsOf } from './sourceFeatures.js';

const LABELLED = ['transportation_name', 'place', 'poi'];
// Left out of wider views, where they would only be a blur. A class goes before its layer.
const FIRST_ZOOM = { minor: 12, service: 14, track: 14, path: 14, transportation_name: 12, building: 14, poi: 14 };

// Shorter labels collide less often.
const ABBREVIATIONS = {
  Avenida: 'Av.',
  Bulevar: 'Bv.',
  Camino: 'Cno.',
  Doctor: 'Dr.',
  General: 'Gral.',
  Ingeniero: 'Ing.',
};
const abbreviateName = (name) => name?.replace(/\S+(?= )/g, (word) => ABBREVIATIONS[word] ?? word);

function classify(tags, classes) {
  for (const [className, wanted] of Object.entries(classes)) {
    const key = Object.keys(wanted).find((each) => wanted[each].includes(tags[each]));
    if (key) return { class: className, subclass: tags[key] };
  }
}

function middleOf(area) {
  const corners = partsOf(area).flatMap(([outline]) => outline);
  const midway = (values) => (Math.min(...values) + Math.max(...values)) / 2;
  return { type: 'Point', coordinates: [0, 1].map((axis) => midway(corners.map((corner) => corner[axis]))) };
}

function shaped(geometry, shape) {
  if (geometry.type.endsWith(shape)) return geometry;
  if (shape === 'Point' && geometry.type.endsWith('Polygon')) return middleOf(geometry);
}

const featureIn = (layer, geometry, properties) => ({
  type: 'Feature',
  geometry,
  properties: { ...properties, firstZoom: FIRST_ZOOM[properties.class] ?? FIRST_ZOOM[layer] ?? 0 },
});

function createLayer(layer, features) {
  const { shape, classes } = LAYERS[layer];
  return features.flatMap(({ geometry, properties: tags }) => {
    const properties = classify(tags, classes);
    const layerGeometry = properties && shaped(geometry, shape);
    if (!layerGeometry) return [];
    if (LABELLED.includes(layer)) properties.name = abbreviateName(tags.name);
    return featureIn(layer, layerGeometry, properties);
  });
}

/** A street is mapped block by block, and a block is too short to carry its name. */
function wholeStreets(blocks) {
  const streets = {};
  for (const { geometry, properties } of blocks.filter((block) => block.properties.name)) {
    (streets[`${properties.class} ${properties.name}`] ??= { properties, lines: [] }).lines.push(...partsOf(geometry));
  }
  return Object.values(streets).map(({ properties, lines }) =>
    featureIn('transportation_name', { type: 'MultiLineString', coordinates: joinLines(lines) }, properties),
  );
}

/** Sorts features with raw OpenStreetMap tags into the layers of the OpenMapTiles schema. */
export function openMapTilesLayers(features) {
  const layers = Object.fromEntries(Object.keys(LAYERS).map((layer) => [layer, createLayer(layer, features)]));
  const buildings = features.filter(({ geometry, properties }) => properties.building && shaped(geometry, 'Polygon'));
  return {
    ...layers,
    transportation_name: wholeStreets(layers.transportation_name),
    building: buildings.map(({ geometry }) => featureIn('building', geometry, {})),
  };
}
