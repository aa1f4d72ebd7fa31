import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { runImport, writeTempFile } from '../support/placeFiles.js';

const kinbite = await startKinbite();
after(kinbite.stop);
const moderator = await kinbite.newModerator();

const IN_POCITOS = { lat: -34.9105, lng: -56.1505 };
const missing = (name, fields) => ({ kind: 'missing', name, category: 'korean', position: IN_POCITOS, ...fields });
const decide = ({ id }, status) => moderator.patch(`/moderation/suggestions/${id}`, { status });
const approved = async (diner, suggestion) => decide(await diner.post('/suggestions', suggestion), 'approved');
const idsNamed = (name) => kinbite.db.values(sql`SELECT id FROM restaurants WHERE lower(name) = lower(${name})`);

async function queuedBy(diner) {
  const queue = await moderator.all('/moderation/suggestions?limit=3');
  return queue.filter(({ author }) => author.id === diner.id);
}

test('a missing place waits in the queue, and is listed once approved', async () => {
  const diner = await kinbite.newDiner();
  await diner.post('/suggestions', missing('Kimchi Corner', { menu: 'bibimbap, 냉면', note: 'Opened in May' }));
  const [waiting] = await queuedBy(diner);
  assert.equal(waiting.note, 'Opened in May');
  assert.deepEqual(await idsNamed('Kimchi Corner'), []);

  const { restaurantId } = await decide(waiting, 'approved');

  const { name, area, menuKeywords } = await diner.get(`/restaurants/${restaurantId}`);
  assert.deepEqual([name, area, menuKeywords], ['Kimchi Corner', 'Pocitos', ['bibimbap', '냉면', 'kimchi']]);
  assert.deepEqual(await queuedBy(diner), []);
});

test('a place that two diners miss, and that a file then lists, is there once', async () => {
  const diners = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const suggestions = await Promise.all(diners.map((diner) => diner.post('/suggestions', missing('Mandu Bar'))));
  const [{ restaurantId }] = await Promise.all(suggestions.map((suggestion) => decide(suggestion, 'approved')));

  const rows = ['name,address,lat,lng', 'MANDU BAR,Gabriel Pereira 10,-34.9106,-56.1504'];
  await runImport(kinbite, writeTempFile('guide.csv', rows), '--whole-list');

  assert.deepEqual(await idsNamed('Mandu Bar'), [restaurantId]);
  const { name, category, address } = await diners[0].get(`/restaurants/${restaurantId}`);
  assert.deepEqual([name, category, address], ['Mandu Bar', 'korean', 'Gabriel Pereira 10']);
});

test('a later import undoes neither a correction nor a closure, and still updates the rest', async () => {
  const diner = await kinbite.newDiner();
  const licences = (menu) =>
    writeTempFile('licences.csv', ['name,menu,lat,lng', `El Fogom,${menu},-34.88,-56.1`, `Ya No,${menu},-34.87,-56.1`]);
  await runImport(kinbite, licences('asado'));
  const [[misspelt], [gone]] = await Promise.all([idsNamed('El Fogom'), idsNamed('Ya No')]);
  await approved(diner, {
    kind: 'wrong',
    restaurantId: misspelt,
    name: 'El Fogón',
    menu: 'asado',
    position: IN_POCITOS,
  });
  await approved(diner, { kind: 'closed', restaurantId: gone });

  assert.match(await runImport(kinbite, licences('asado')), /0 added, 0 updated, 0 closed/);
  assert.match(await runImport(kinbite, licences('chivito')), /0 added, 2 updated, 0 closed/);

  const { name, lat, area, menuKeywords } = await diner.get(`/restaurants/${misspelt}`);
  assert.deepEqual([name, lat, area, menuKeywords], ['El Fogón', IN_POCITOS.lat, 'Pocitos', ['chivito']]);
  assert.equal((await diner.get(`/restaurants/${gone}`)).closed, true);

  await approved(diner, { kind: 'reopened', restaurantId: gone });
  assert.equal((await diner.get(`/restaurants/${gone}`)).closed, false);
});

test('a declined suggestion changes nothing, and cannot be decided again', async () => {
  const [diner, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace()]);
  const suggestion = await diner.post('/suggestions', { kind: 'closed', restaurantId: place.id });
  const approveAs = (someone) => someone.try.patch(`/moderation/suggestions/${suggestion.id}`, { status: 'approved' });

  assert.equal((await approveAs(diner)).status, 403);
  await decide(suggestion, 'declined');

  assert.equal((await approveAs(moderator)).body.code, 'already_decided');
  assert.equal((await diner.get(`/restaurants/${place.id}`)).closed, false);
});

test('a suggestion that could not help is refused with its reason', async () => {
  const [diner, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace({ name: 'Café Sol', ...IN_POCITOS })]);
  const refusalOf = async (suggestion) => (await diner.try.post('/suggestions', suggestion)).body.code;

  assert.equal(await refusalOf(missing('cafe sol')), 'already_listed');
  assert.equal(await refusalOf(missing('Far Away', { position: { lat: 37.5, lng: 127 } })), 'outside_city');
  assert.equal(await refusalOf(missing('  ')), 'invalid_input');
  assert.equal(await refusalOf({ kind: 'wrong', restaurantId: place.id, name: place.name }), 'nothing_changed');
  assert.equal(await refusalOf({ kind: 'reopened', restaurantId: place.id }), 'nothing_changed');

  const refusals = await Promise.all(Array.from({ length: 11 }, (_, index) => refusalOf(missing(`Stall ${index}`))));
  assert.deepEqual(refusals.filter(Boolean), ['too_many_suggestions']);
  const [first] = await queuedBy(diner);
  assert.equal(await refusalOf(missing(first.changes.name)), 'already_suggested');
});

test('a banned diner’s suggestions leave the queue', async () => {
  const diner = await kinbite.newDiner();
  await diner.post('/suggestions', missing('Spam Palace'));

  await moderator.post('/moderation/bans', { userId: diner.id, reason: 'Spam' });

  assert.deepEqual(await queuedBy(diner), []);
});
