import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlaces, writeTempFile } from '../support/placeFiles.js';

const BAR = { amenity: 'bar', name: 'Rex' };
const POINT = { type: 'Point', coordinates: [127, 37.5] };

const createNode = (id, lat, tags) => ({ type: 'node', id, lat, lon: 127, tags });
const readJsonPlaces = (content) => readPlaces(writeTempFile('export.json', JSON.stringify(content)));

test('Overpass nodes, way centres and way outlines all give a position', async () => {
  const outline = [
    { lat: 37.52, lon: 127 },
    { lat: 37.52, lon: 127.002 },
    { lat: 37.522, lon: 127.002 },
    { lat: 37.52, lon: 127 },
  ];
  const { places } = await readJsonPlaces({
    elements: [
      createNode(1, 37.5, BAR),
      { type: 'way', id: 2, center: { lat: 37.51, lon: 127 }, tags: BAR },
      { type: 'way', id: 3, geometry: outline, tags: BAR },
    ],
  });

  const latitudes = Object.fromEntries(places.map(({ providerId, lat }) => [providerId, lat]));
  assert.deepEqual(latitudes, { 'osm:node/1': 37.5, 'osm:way/2': 37.51, 'osm:way/3': 37.521 });
});

test('a place without a name tag takes a local name:* tag before name:en', async () => {
  const tags = { amenity: 'restaurant', 'name:en': 'Korean House', 'name:es': 'Casa Coreana' };
  const { places } = await readJsonPlaces({ elements: [createNode(1, 37.5, tags)] });
  assert.equal(places[0].name, 'Casa Coreana');
});

test('other amenities and disused places are skipped', async () => {
  const { tally } = await readJsonPlaces({
    elements: [
      createNode(1, 37.5, { shop: 'bakery', name: 'Doña Pola' }),
      createNode(2, 37.5, { amenity: 'pharmacy', name: 'Pizza Pills' }),
      createNode(3, 37.5, { 'disused:amenity': 'cafe', name: 'Café Viejo' }),
    ],
  });
  assert.deepEqual([tally.places, tally.countOf('otherTrade'), tally.countOf('closed')], [1, 1, 1]);
});

test('the area is the nearest neighbourhood', async () => {
  const { places } = await readJsonPlaces({
    elements: [
      createNode(1, 37.5, BAR),
      createNode(2, 37.494, { place: 'suburb', name: 'Southside' }),
      createNode(3, 37.505, { place: 'neighbourhood', name: 'Northside' }),
    ],
  });
  assert.equal(places[0].area, 'Northside');
});

test('a missing address comes only from an address point within 30 m', async () => {
  const { places } = await readJsonPlaces({
    elements: [
      createNode(1, 37.5002, { amenity: 'bar', name: 'At 22 m' }),
      createNode(2, 37.5004, { amenity: 'bar', name: 'At 44 m' }),
      createNode(3, 37.5, { 'addr:street': 'Long Lane', 'addr:housenumber': '7' }),
    ],
  });
  const addresses = places.map((place) => place.address);
  assert.deepEqual(addresses, ['Long Lane 7', null]);
});

test('a list of house numbers is shortened to its first', async () => {
  const tags = { ...BAR, 'addr:street': 'Long Lane', 'addr:housenumber': '7,9,9 BIS' };
  const { places } = await readJsonPlaces({ elements: [createNode(1, 37.5, tags)] });
  assert.equal(places[0].address, 'Long Lane 7');
});

test('area=yes is not an area, and a menu URL is not a dish', async () => {
  const tags = { ...BAR, area: 'yes', menu: 'https://rex.example/menu' };
  const { places } = await readJsonPlaces({ elements: [createNode(1, 37.5, tags)] });
  assert.deepEqual([places[0].area, places[0].menuKeywords], [null, []]);
});

test('osmium’s @type and @id give the same provider id as Overpass', async () => {
  const feature = { properties: { ...BAR, '@type': 'way', '@id': 9 }, geometry: POINT };
  const { places } = await readJsonPlaces({ features: [feature] });
  assert.equal(places[0].providerId, 'osm:way/9');
});

test('GeoJSON coordinates are converted from the file’s crs', async () => {
  const { places } = await readJsonPlaces({
    crs: { properties: { name: 'urn:ogc:def:crs:EPSG::5186' } },
    features: [{ properties: BAR, geometry: { type: 'Point', coordinates: [200_000, 550_000] } }],
  });
  assert.equal(places[0].lng, 127);
});

test('a null or malformed geometry skips only its feature', async () => {
  const geometries = [POINT, null, { type: 'Polygon', coordinates: [] }, { type: 'Point', coordinates: null }];
  const { tally } = await readJsonPlaces({ features: geometries.map((geometry) => ({ properties: BAR, geometry })) });
  assert.deepEqual(tally.skipped.noPosition.rows, ['2', '3', '4']);
});

test('an Overpass response that timed out is rejected', async () => {
  const response = { remark: 'runtime error: Query timed out', elements: [createNode(1, 37.5, BAR)] };
  await assert.rejects(readJsonPlaces(response), /Overpass did not finish/);
});
