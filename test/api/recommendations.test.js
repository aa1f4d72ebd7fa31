import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite({ settings: { LOG_LEVEL: 'silent' } });
after(kinbite.stop);

/** Places in an area of their own, and a function that gives a diner's For you there. */
async function areaWith(places) {
  const area = randomUUID();
  const added = await kinbite.addPlaces(places.map((place) => ({ ...place, area })));
  return [(diner, query = '') => diner.all(`/recommendations?area=${area}&${query}`), ...added];
}

const namesOf = (places) => places.map(({ name }) => name);

test('with no reviews, each slider changes the order and leaves the match alone', async () => {
  const [forYou] = await areaWith(
    ['yukgaejang', 'seolleongtang', 'churros'].map((dish) => ({ name: dish, menuKeywords: [dish] })),
  );
  const firstFor = async (taste) => {
    const [{ name, reason, match, tasteAvg }] = await forYou(await kinbite.newDiner(taste));
    assert.deepEqual([match, tasteAvg], [58, null]);
    return [name, reason];
  };

  assert.deepEqual(await firstFor({ spicySalty: 5 }), ['yukgaejang', 'Menu leans spicy']);
  assert.deepEqual(await firstFor({ spicySalty: 1, moist: 4 }), ['seolleongtang', 'Menu leans mild']);
  assert.deepEqual(await firstFor({ sweetSalty: 5 }), ['churros', 'Menu leans sweet']);
  assert.deepEqual(await firstFor({ moist: 1 }), ['churros', 'Menu leans crisp']);
});

test('every name has its turn before a chain has a second', async () => {
  const branches = ['강남', '역삼', '마포', '홍대'].flatMap((branch, index) => [
    `교촌치킨${index % 2 ? ' ' : ''}${branch}점`,
    [`La Pasiva`, `La Pasiva - Centro`, `LA PASIVA (Pocitos)`, `Pasiva 2`][index],
  ]);
  const [forYou] = await areaWith([...branches, 'La Perdiz', '진미식당'].map((name) => ({ name })));

  const firstFour = namesOf(await forYou(await kinbite.newDiner())).slice(0, 4);

  assert.deepEqual(firstFour.sort(), ['La Pasiva', 'La Perdiz', '교촌치킨강남점', '진미식당']);
});

test('a place that the diner would not return to is hidden until they change their mind', async () => {
  const [forYou, place] = await areaWith([{ name: 'Once' }]);
  const diner = await kinbite.newDiner();

  await diner.review(place, { revisit: false, tasteScore: 3 });
  assert.deepEqual(await forYou(diner), []);
  assert.deepEqual(namesOf(await forYou(diner, 'hideWouldNotReturn=false')), ['Once']);

  await diner.reviewInDetail(place, { revisit: true });
  assert.deepEqual(namesOf(await forYou(diner)), ['Once']);
  assert.deepEqual(await forYou(diner, 'notBeen=true'), []);
});

test('nearby shows saved places while its index is gone, and recovers', async () => {
  const { lat, lng } = kinbite.server.city.centre;
  const diner = await kinbite.newDiner();
  await kinbite.addPlace();
  const nearby = async () => {
    const { items, fallback } = await diner.get(`/restaurants/nearby?lat=${lat}&lng=${lng}&radiusKm=0.5`);
    return { fallback, matches: items.map(({ match }) => match), ids: items.map(({ id }) => id).sort() };
  };
  const indexed = await nearby();

  await kinbite.db.run(sql`ALTER TABLE ranked_places RENAME TO lost`);
  const plain = await nearby();
  await kinbite.db.run(sql`ALTER TABLE lost RENAME TO ranked_places`);

  assert.deepEqual(plain, { ...indexed, fallback: true });
  assert.deepEqual(await nearby(), { ...indexed, fallback: false });
});

test('Why this match adds up, and counts reviews and diners apart', async () => {
  const place = await kinbite.addPlace();
  const [regular, guest, reader] = await Promise.all([{}, {}, { spicySalty: 5 }].map(kinbite.newDiner));
  const axes = { sweetSalty: 3, spicySalty: 4, moist: 3 };
  await regular.reviewInDetail(place, { axes });
  await guest.reviewInDetail(place, { axes });
  await reader.post('/activity', { type: 'view', restaurantId: place.id });
  kinbite.clock.advance(1, 'day');
  await Promise.all([regular.refresh(), reader.refresh()]);
  await regular.reviewInDetail(place, { axes });

  assert.deepEqual(await reader.get(`/restaurants/${place.id}/match`), {
    match: 84,
    category: 'korean',
    taste: { ...axes, spicySalty: 5 },
    tasteAvg: axes,
    points: { taste: 55, category: 29 },
    categoryWeight: 0.7,
    activityBoost: 0.02,
    basis: { reviews: 3, diners: 2 },
  });
});

test('places to rate start with the most reviewed, and leave out those already reviewed', async () => {
  const famous = await kinbite.addPlace();
  const [newcomer, ...fans] = await Promise.all(Array.from({ length: 6 }, () => kinbite.newDiner()));
  await Promise.all(fans.map((fan) => fan.review(famous)));
  const firstToRate = async (diner) => (await diner.get('/recommendations/to-rate')).items[0].id;

  assert.equal(await firstToRate(newcomer), famous.id);
  assert.notEqual(await firstToRate(fans[0]), famous.id);
});

async function assertInvalidField(diner, path, expectedField) {
  const { status, body } = await diner.try.get(path);
  assert.deepEqual([status, Object.keys(body.fields)], [422, [expectedField]]);
}

test('an incomplete, empty or out-of-range circle is rejected', async () => {
  const diner = await kinbite.newDiner();

  await assertInvalidField(diner, '/recommendations?lat=1', 'lng');
  await assertInvalidField(diner, '/restaurants/nearby?lat=&lng=1&radiusKm=5', 'lat');
  await assertInvalidField(diner, '/restaurants/nearby?lat=1&lng=1&radiusKm=5.1', 'radiusKm');
});

test('a malformed cursor is rejected', async () => {
  const diner = await kinbite.newDiner();
  const { nextCursor } = await diner.get('/recommendations?limit=1');
  const position = { ...JSON.parse(Buffer.from(nextCursor, 'base64url')), shown: 'AAAA' };
  const cursor = Buffer.from(JSON.stringify(position)).toString('base64url');

  await assertInvalidField(diner, `/recommendations?cursor=${cursor}`, 'cursor.shown');
});

test('nearby at a pole returns an empty list', async () => {
  const diner = await kinbite.newDiner();

  const page = await diner.get('/restaurants/nearby?lat=90&lng=180&radiusKm=5');

  assert.deepEqual(page, { items: [], nextCursor: null, fallback: false });
});
