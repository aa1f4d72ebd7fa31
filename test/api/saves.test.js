import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const savedNames = async (diner) => (await diner.all('/me/saved?limit=2')).map(({ name }) => name);

test('saved places are listed newest first, and saving twice changes nothing', async () => {
  const diner = await kinbite.newDiner();
  const places = await kinbite.addPlaces([{ name: 'First' }, { name: 'Second' }, { name: 'Third' }]);

  for (const { id } of [...places, places[0]]) await diner.put(`/me/saved/${id}`);

  assert.deepEqual(await savedNames(diner), ['Third', 'Second', 'First']);
});

test('a bookmark shows to its diner alone, until they take it off', async () => {
  const [diner, other] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const { id } = await kinbite.addPlace();
  const isSavedBy = async (who) => (await who.get(`/restaurants/${id}`)).saved;

  assert.deepEqual(await diner.put(`/me/saved/${id}`), { id, saved: true });
  await other.delete(`/me/saved/${id}`);
  assert.deepEqual([await isSavedBy(diner), await isSavedBy(other)], [true, false]);

  assert.deepEqual(await diner.delete(`/me/saved/${id}`), { id, saved: false });
  assert.equal(await isSavedBy(diner), false);
  assert.deepEqual(await savedNames(diner), []);
});

test('a place that does not exist cannot be saved', async () => {
  const diner = await kinbite.newDiner();
  assert.equal((await diner.try.put(`/me/saved/${randomUUID()}`)).status, 404);
});
