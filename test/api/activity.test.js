import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startKinbite } from '../support/kinbite.js';
import { closeAllPlaces, searchPath } from '../support/search.js';

const kinbite = await startKinbite();
after(kinbite.stop);

await closeAllPlaces(kinbite);
const places = await kinbite.addPlaces([
  { name: 'Luna Sushi', category: 'japanese', menuKeywords: ['ramen'], area: 'Punta Gorda', lat: -34.9, lng: -56.08 },
  { name: 'Sol Ramen', category: 'japanese', area: 'Punta Carretas', lat: -34.92, lng: -56.16 },
  { name: 'Luna Ramen', category: 'asian', menuKeywords: ['ramen'], area: 'Prado', lat: -34.86, lng: -56.2 },
  { name: 'Japanese Garden', category: 'cafe', area: 'Capurro' },
]);

const logSearch = (diner, query) => diner.post('/activity', { type: 'search', query });
const recentQueries = async (diner) => (await diner.all('/me/searches')).map(({ query }) => query);
const UNBOOSTED_MATCH = 42;

async function boostedCategories(diner) {
  const cards = await Promise.all(places.map(({ id }) => diner.get(`/restaurants/${id}`)));
  return [...new Set(cards.filter(({ match }) => match > UNBOOSTED_MATCH).map(({ category }) => category))];
}

for (const [rule, query, boosted] of [
  ['the category that it names', 'Japanese', ['japanese']],
  ['the category that it names in Korean', '카페', ['cafe']],
  ['the category with over half of its name and menu hits', 'ramen', ['japanese']],
  ['the category of what a typo was taken for', 'gardin', ['cafe']],
  ['nothing when the best category holds only half', 'luna', []],
  ['nothing for an area', 'prado', []],
]) {
  test(`a search boosts ${rule}`, async () => {
    const diner = await kinbite.newDiner();
    await logSearch(diner, query);
    assert.deepEqual(await boostedCategories(diner), boosted);
  });
}

test('reading results logs nothing', async () => {
  const diner = await kinbite.newDiner();
  await diner.all(searchPath({ q: 'ramen', limit: 1 }));
  assert.deepEqual([await recentQueries(diner), await boostedCategories(diner)], [[], []]);
});

test('recent searches show once each, and only their diner can remove them', async () => {
  const [diner, other] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  for (const query of ['ramen', 'luna', 'prado']) await logSearch(diner, query);
  const { id } = await logSearch(diner, 'Ramen');

  await other.delete(`/me/searches/${id}`);
  await other.delete('/me/searches');
  assert.deepEqual(await recentQueries(diner), ['Ramen', 'prado', 'luna']);

  await diner.delete(`/me/searches/${id}`);
  assert.deepEqual([await recentQueries(diner), await boostedCategories(diner)], [['prado', 'luna'], []]);

  await diner.delete('/me/searches');
  assert.deepEqual(await recentQueries(diner), []);
});

test('a search without an area keeps the last searched area', async () => {
  const diner = await kinbite.newDiner();
  async function searchAndGetLastArea(query) {
    await logSearch(diner, query);
    return (await diner.get('/me/searches')).lastArea;
  }

  assert.equal(await searchAndGetLastArea('luna'), null);
  assert.deepEqual(await searchAndGetLastArea('prado'), { name: 'Prado', lat: -34.86, lng: -56.2 });
  assert.equal((await searchAndGetLastArea('ramen')).name, 'Prado');
  assert.equal((await searchAndGetLastArea('ramen punta gorda')).name, 'Punta Gorda');
});

test('areas are listed by name, or the closest to a query first', async () => {
  const diner = await kinbite.newDiner();
  const names = async (query) => (await diner.all(`/areas?limit=1&q=${query}`)).map(({ name }) => name);

  assert.deepEqual(await names(''), ['Capurro', 'Prado', 'Punta Carretas', 'Punta Gorda']);
  assert.deepEqual(await names('PÚ'), ['Punta Carretas', 'Punta Gorda', 'Capurro']);
  assert.deepEqual(await diner.all('/areas?q=prado'), [{ name: 'Prado', lat: -34.86, lng: -56.2 }]);
});

test('boosts stop at 0.1, and end after 14 days', async () => {
  const diner = await kinbite.newDiner();
  const match = async () => (await diner.get(`/restaurants/${places[0].id}`)).match;
  for (let searches = 0; searches < 7; searches++) await logSearch(diner, 'japanese');
  assert.equal(await match(), UNBOOSTED_MATCH + 4);

  kinbite.clock.advance(14 * 24, 'hour');
  await diner.refresh();
  assert.equal(await match(), UNBOOSTED_MATCH);
});

test('a search with cached hit counts boosts the same category again', async () => {
  await kinbite.addPlaces(Array.from({ length: 500 }, () => ({ name: 'Estrella', category: 'cafe' })));

  for (const diner of [await kinbite.newDiner(), await kinbite.newDiner()]) {
    await logSearch(diner, 'estrella');
    assert.deepEqual(await boostedCategories(diner), ['cafe']);
  }
});
