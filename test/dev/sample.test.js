import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { REGULAR_EMAIL } from '../../dev/sample/diners.js';
import { populateSample } from '../../dev/sample/populate.js';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);

test('the sample community is marked, made once, and shows taste matching at work', async () => {
  await populateSample(kinbite.server);
  assert.equal((await kinbite.guest.get('/city')).name, 'Montevideo (sample)');
  const regular = await kinbite.signIn(REGULAR_EMAIL);
  const { items: places } = await regular.get('/recommendations?limit=30');
  const compareAll = () => Promise.all(places.map(({ id }) => regular.get(`/restaurants/${id}/compare`)));

  const comparisons = await compareAll();

  const leads = comparisons
    .filter(({ likeYou }) => likeYou.count)
    .map(({ likeYou, everyone }) => likeYou.meanScore - everyone.meanScore);
  assert.ok(leads.filter((lead) => lead > 0).length > 2 * leads.filter((lead) => lead < 0).length);
  assert.equal((await kinbite.guest.try.get(places.find(({ photoUrl }) => photoUrl).photoUrl)).status, 200);

  await populateSample(kinbite.server);
  assert.deepEqual(await compareAll(), comparisons);
});

test('each sample host has one open table, however often the sample is populated', async () => {
  await populateSample(kinbite.server);
  await populateSample(kinbite.server);
  const regular = await kinbite.signIn(REGULAR_EMAIL);

  const tables = await regular.all('/mate-requests');

  assert.equal(tables.length, 24);
  assert.equal(new Set(tables.map(({ hostId }) => hostId)).size, 24);
});
