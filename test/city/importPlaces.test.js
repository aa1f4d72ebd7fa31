import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { runImport, tryImport, writeTempFile } from '../support/placeFiles.js';

const kinbite = await startKinbite();
after(kinbite.stop);
const diner = await kinbite.newDiner();

const importLines = (fileName, lines, ...options) => runImport(kinbite, writeTempFile(fileName, lines), ...options);

// xmin changes on every write, even one that stores the same values.
const snapshotPlaces = () => kinbite.db.rows(sql`SELECT xmin::text, * FROM restaurants ORDER BY id`);

async function getPlaceByName(name) {
  const ids = await kinbite.db.values(sql`SELECT id FROM restaurants WHERE name = ${name}`);
  assert.equal(ids.length, 1, `expected one place with name=${name}`);
  return diner.get(`/restaurants/${ids[0]}`);
}

async function searchNames(query) {
  const places = await diner.all(`/search?tab=name&q=${query}`);
  return places.map((place) => place.name);
}

test('--dry-run prints the bad rows and the first places, and writes nothing', async () => {
  const before = await snapshotPlaces();

  const output = await importLines('dry.csv', ['name,lat,lng', 'Sushi Uno,-34.85,-56.1', 'Sushi Dos,,'], '--dry-run');

  assert.match(output, /1 {2}no position: row 3\n/);
  assert.match(output, /Sushi Uno \| japanese/);
  assert.deepEqual(await snapshotPlaces(), before);
});

test('an error in the last row rolls back the whole import', async () => {
  const validRows = Array.from({ length: 3000 }, (_, index) => `Stall ${index},-34.85,-56.1`);
  const before = await snapshotPlaces();

  const { code } = await tryImport(kinbite, writeTempFile('truncated.csv', ['name,lat,lng', ...validRows, '"Stall']));

  assert.equal(code, 1);
  assert.deepEqual(await snapshotPlaces(), before);
});

test('importing the same file again writes nothing', async () => {
  const lines = ['name,status,lat,lng', 'Sushi Tres,closed,-34.85,-56.1', 'Sushi Tres,open,-34.85,-56.1'];
  assert.match(await importLines('repeated.csv', lines), /1 added, 0 updated, 0 closed/);
  const before = await snapshotPlaces();

  assert.match(await importLines('repeated.csv', lines, '--whole-list'), /0 added, 0 updated, 0 closed/);

  assert.deepEqual(await snapshotPlaces(), before);
});

test('a place renamed by a newer file keeps its id and reviews', async () => {
  await importLines('guide.csv', ['id,name,lat,lng', '7,Taberna Vieja,-34.86,-56.1']);
  const { id } = await getPlaceByName('Taberna Vieja');
  await diner.review({ id });

  await importLines('guide.csv', ['id,name,lat,lng', '7,Pizzería Nueva,-34.8601,-56.1']);

  const renamed = await getPlaceByName('Pizzería Nueva');
  assert.equal(renamed.id, id);
  assert.equal(renamed.summary.count, 1);
});

test('a running server finds a renamed place by its new name only', async () => {
  await importLines('renamed.csv', ['id,name,lat,lng', '8,Taberna Xilofón,-34.865,-56.1']);

  await importLines('renamed.csv', ['id,name,lat,lng', '8,Pizzería Zigurat,-34.865,-56.1']);

  assert.deepEqual(await searchNames('zigurat'), ['Pizzería Zigurat']);
  assert.deepEqual(await searchNames('xilofon'), []);
});

test('places keep their ids when the file’s id column is only a row number', async () => {
  const header = 'id,name,address,lat,lng';
  await importLines('court.csv', [header, '1,Bravo Wok,Rambla 1,-34.83,-56.1', '2,Casa Wok,,-34.83,-56.1']);
  const bravo = await getPlaceByName('Bravo Wok');
  const casa = await getPlaceByName('Casa Wok');

  await importLines('court.csv', [
    header,
    '1,Alfa Wok,Rambla 1,-34.83,-56.1',
    '2,Bravo Wok,Rambla 1,-34.835,-56.1',
    '3,CASA WOK,,-34.8302,-56.1',
  ]);

  assert.equal((await getPlaceByName('Bravo Wok')).id, bravo.id);
  assert.equal((await getPlaceByName('CASA WOK')).id, casa.id);
});

test('without --whole-list, only a row marked closed closes a place', async () => {
  const header = 'name,address,closed on,lat,lng';
  await importLines('permits.csv', [header, 'Marked,Rambla 2,,-34.84,-56.1', 'Unmarked,Rambla 2,,-34.84,-56.1']);

  await importLines('permits.csv', [header, 'Marked,Rambla 2,2026-01-05,,']);

  assert.equal((await getPlaceByName('Marked')).closed, true);
  assert.equal((await getPlaceByName('Unmarked')).closed, false);
});

test('--whole-list closes only the source’s places that have no row', async () => {
  const header = 'name,address,lat,lng';
  const rows = ['Valid Row', 'Invalid Row', 'Omitted Row'].map((name) => `${name},Rambla 4,-34.845,-56.1`);
  await importLines('register-2025.csv', [header, ...rows]);

  const output = await importLines('register-2026.csv', [header, rows[0], 'Invalid Row,Rambla 4,,'], '--whole-list');

  assert.match(output, /0 added, 0 updated, 1 closed/);
  assert.equal((await getPlaceByName('Omitted Row')).closed, true);
});

test('empty values in one source do not overwrite another source’s values', async () => {
  const licences = ['name,address,lat,lng', 'Lo de Quique,Rambla 3,-34.82,-56.1'];
  await importLines('licences.csv', licences);
  await importLines('tourism.csv', ['name,menu,lat,lng', 'Lo de Quique,asado,-34.82,-56.1']);

  assert.match(await importLines('licences.csv', licences), /0 added, 0 updated, 0 closed/);

  const { category, menuKeywords, address } = await getPlaceByName('Lo de Quique');
  assert.deepEqual([category, menuKeywords, address], ['grill', ['asado'], 'Rambla 3']);
});

test('an import takes no row lock on unchanged places', async () => {
  const lines = ['name,lat,lng', 'Locked Bar,-34.825,-56.1'];
  await importLines('locked.csv', lines);

  await kinbite.db.transaction(async (tx) => {
    await tx.run(sql`SELECT FROM restaurants FOR NO KEY UPDATE`);
    assert.match(await importLines('locked.csv', [...lines, 'New Bar,-34.825,-56.1']), /1 added, 0 updated/);
  });
});
