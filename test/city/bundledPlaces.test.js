import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { BUNDLED_PLACES_FILE, prepareCatalogue } from '@kinbite/server/features/catalogue/prepare.js';
import { startKinbite } from '../support/kinbite.js';
import { SEOUL, writeTempFile } from '../support/placeFiles.js';

const bundle = JSON.parse(await readFile(BUNDLED_PLACES_FILE));

test('the bundled file credits OpenStreetMap with its date', () => {
  assert.match(bundle.credit, /OpenStreetMap contributors.*2017/);
});

test('the bundled file has no ratings and no editor metadata', () => {
  const keys = new Set(bundle.places.flatMap(Object.keys));
  assert.deepEqual([...keys], ['providerId', 'name', 'category', 'menuKeywords', 'address', 'area', 'lat', 'lng']);
});

test('a new server for Montevideo serves every bundled place', async (t) => {
  const kinbite = await startKinbite();
  t.after(kinbite.stop);
  const diner = await kinbite.newDiner();

  const places = await diner.all('/recommendations?limit=100');

  assert.equal(places.length, bundle.places.length);
});

test('a new server for Seoul seeds no place from Montevideo', async (t) => {
  const kinbite = await startKinbite({ settings: { CITY_FILE: writeTempFile('city.json', JSON.stringify(SEOUL)) } });
  t.after(kinbite.stop);
  const diner = await kinbite.newDiner();

  assert.deepEqual(await diner.all('/recommendations'), []);
});

test('stored places are no longer served after the city changes', async (t) => {
  const kinbite = await startKinbite();
  t.after(kinbite.stop);
  const [diner, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace()]);

  await prepareCatalogue(kinbite.db, SEOUL);

  assert.deepEqual(await diner.all('/recommendations'), []);
  assert.equal((await diner.try.get(`/restaurants/${place.id}`)).status, 404);
});
