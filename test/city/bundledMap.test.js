import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { fromLngLat } from '@kinbite/app/utils/map/geometry.js';
import { partsOf } from '@kinbite/city/montevideo/sourceFeatures.js';
import { ROOT } from '../support/command.js';
import { readPmtilesFeatures } from '../support/tileArchives.js';

const TILES_FILE = join(ROOT, 'src/assets/map/tiles.pmtiles');
const readBundledJson = (fileName) => JSON.parse(readFileSync(join(ROOT, 'server/data', fileName)));
const city = readBundledJson('city.json');
const features = await readPmtilesFeatures(TILES_FILE, city.bounds);

const findFeatures = (layerName, classPattern) =>
  features.filter(({ layer, properties }) => layer === layerName && classPattern.test(properties.class));
const findNames = (layerName, classPattern) =>
  findFeatures(layerName, classPattern).map(({ properties }) => properties.name);

const oceanRings = findFeatures('water', /ocean/).flatMap(({ geometry }) => partsOf(geometry).flat());
const oceanEdges = oceanRings.flatMap((ring) =>
  ring.slice(1).map((vertex, index) => ({ start: fromLngLat(ring[index]), end: fromLngLat(vertex) })),
);

/** Point-in-polygon by the winding number, which stays correct where the buffers of adjacent tiles overlap. */
function isInOcean([lng, lat]) {
  let windingNumber = 0;
  for (const { start, end } of oceanEdges) {
    if (start.lat > lat === end.lat > lat) continue;
    const crossingLng = start.lng + ((end.lng - start.lng) * (lat - start.lat)) / (end.lat - start.lat);
    if (lng < crossingLng) windingNumber += Math.sign(end.lat - start.lat);
  }
  return windingNumber !== 0;
}

describe('the bundled map of Montevideo', { skip: city.name !== 'Montevideo' }, () => {
  test('is at most 8 MB', () => {
    assert.ok(statSync(TILES_FILE).size <= 8e6);
  });

  test('has street names', () => {
    assert.ok(findNames('transportation_name', /primary|secondary/).includes('Av. 18 de Julio'));
  });

  test('has neighbourhood names', () => {
    assert.ok(findNames('place', /suburb/).includes('Pocitos'));
  });

  test('has the bay and the open water as ocean', () => {
    assert.ok(isInOcean([-56.22, -34.885]));
    assert.ok(isInOcean([-56.1, -34.95]));
  });

  test('has no place in the ocean', () => {
    const positions = readBundledJson('places.json').places.map(({ lng, lat }) => [lng, lat]);
    assert.ok(positions.length > 500);
    assert.deepEqual(positions.filter(isInOcean), []);
  });

  test('has no street in the ocean', () => {
    const streets = findFeatures('transportation', /trunk|primary|secondary|tertiary|minor/);
    const vertices = streets.flatMap(({ geometry }) => partsOf(geometry).flat());
    assert.ok(vertices.length > 10_000);
    assert.deepEqual(vertices.filter(isInOcean), []);
  });
});
