import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { startKinbite } from '../support/kinbite.js';
import { closeAllPlaces, searchPath } from '../support/search.js';

const kinbite = await startKinbite();
after(kinbite.stop);
beforeEach(() => closeAllPlaces(kinbite));

const namesFound = async (diner, params) => (await diner.all(searchPath(params))).map(({ name }) => name);

/** Texts that match "bar", closest first. */
const TIERS = [['Bar'], ['Baro', 'Ebar'], ['Bar Tabaré', 'Wine Bar'], ['Barbacoa'], ['Malabares'], ['Club Armenio']];
const TEXTS = TIERS.map(([text]) => text);
const closenessOf = (texts) => TIERS.findIndex((tier) => tier.some((text) => texts.includes(text)));

test('closer text comes first, then the better match', async () => {
  const diner = await kinbite.newDiner({ categories: ['korean'] });
  await kinbite.addPlaces([...TEXTS.map((name) => ({ name, category: 'pizza' })), { name: 'Soju Bar' }]);

  assert.deepEqual(await namesFound(diner, { q: 'bar', tab: 'name' }), TEXTS.toSpliced(2, 0, 'Soju Bar'));
});

test('every tab pages through its results in the order of a brute-force sort', async () => {
  const level = fc.integer({ min: 1, max: 5 });
  const taste = fc.record({ sweetSalty: level, spicySalty: level, moist: level });
  const text = fc.constantFrom(...TIERS.flat(), 'Elsewhere');
  const category = fc.constantFrom('korean', 'pizza', 'grill');
  const menuKeywords = fc.array(text, { maxLength: 3 });
  const ratings = fc.array(taste, { maxLength: 2 });
  const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 3, numRuns, unbiased: true });

  const places = await kinbite.addPlaces(
    sample(fc.record({ name: text, area: text, menuKeywords, category, ratings }), 90),
  );
  const reviewers = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  for (const place of places) {
    await Promise.all(place.ratings.map((axes, index) => reviewers[index].reviewInDetail(place, { axes })));
  }

  for (const [stated, liked, limit] of sample(fc.tuple(taste, category, fc.integer({ min: 2, max: 9 })), 3)) {
    const diner = await kinbite.newDiner({ ...stated, categories: [liked] });
    const matches = new Map((await diner.all('/recommendations?limit=100')).map(({ id, match }) => [id, match]));

    for (const [tab, field] of Object.entries({ name: 'name', menu: 'menuKeywords', area: 'area' })) {
      const expected = places
        .map(({ id, [field]: texts }) => ({ id, match: matches.get(id), closeness: closenessOf([texts].flat()) }))
        .filter(({ closeness }) => closeness >= 0)
        .sort((a, b) => a.closeness - b.closeness || b.match - a.match || (a.id < b.id ? -1 : 1));
      const found = await diner.all(searchPath({ q: 'bar', tab, limit }));
      assert.deepEqual(...[found, expected].map((hits) => hits.map(({ id, match }) => [id, match])), tab);
    }
  }
});

test('a boost between two pages neither repeats nor skips a place', async () => {
  const diner = await kinbite.newDiner();
  await kinbite.addPlaces(
    ['pizza', 'grill', 'cafe', 'bar'].map((category) => ({ category, name: category, area: 'Prado' })),
  );
  const query = { q: 'prado', tab: 'area' };
  const whole = await diner.all(searchPath(query));

  const first = await diner.get(searchPath({ ...query, limit: 2 }));
  await diner.post('/activity', { type: 'view', restaurantId: whole.at(-1).id });
  const rest = await diner.all(searchPath({ ...query, cursor: first.nextCursor }));

  assert.deepEqual([...first.items, ...rest], whole);
  assert.equal((await namesFound(diner, query))[0], whole.at(-1).name);
});

test('search follows a place that changes or closes', async () => {
  const diner = await kinbite.newDiner();
  const { id, ...place } = await kinbite.addPlace({ name: 'Old Mill', menuKeywords: ['waffle'], area: 'Buceo' });
  await diner.reviewInDetail({ id });

  const changed = { ...place, name: 'New Harbour', menuKeywords: ['paella'], area: 'Malvín' };
  await kinbite.addPlace(changed);
  for (const q of ['old mill', 'waffle', 'buceo']) assert.deepEqual(await namesFound(diner, { q }), [], q);
  for (const q of ['harbour', 'paella', 'malvin']) assert.deepEqual(await namesFound(diner, { q }), ['New Harbour'], q);

  await kinbite.addPlace({ ...changed, closed: true });
  for (const q of ['harbour', 'paella', 'malvin']) assert.deepEqual(await namesFound(diner, { q }), [], q);
});
