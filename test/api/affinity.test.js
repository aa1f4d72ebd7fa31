import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { hideReview } from '../support/reviews.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const DISLIKE = { tasteScore: 1, revisit: false };

const getLikeYou = (diner) => diner.all('/recommendations/like-you?limit=1');
const createDiners = (count) => Promise.all(Array.from({ length: count }, () => kinbite.newDiner()));
const addNamedPlaces = (places) =>
  kinbite.addPlaces(Object.entries(places).map(([name, place]) => ({ name, ...place })));

/** The names of `places`, in the order in which the list at `path` has them. */
async function getOrder(diner, places, path = '/recommendations?category=korean&limit=100') {
  const items = await diner.all(path);
  return items.filter(({ id }) => places.some((place) => place.id === id)).map(({ name }) => name);
}

/** The diner and a neighbour both like Shared. The neighbour also likes Niche, and two other diners like Popular. */
async function createSharedLike() {
  const [shared, niche, popular] = await addNamedPlaces({ Shared: { category: 'pizza' }, Niche: {}, Popular: {} });
  const [diner, neighbour, ...otherDiners] = await createDiners(4);
  await Promise.all(otherDiners.map((otherDiner) => otherDiner.review(popular)));
  await neighbour.review(shared);
  const neighbourReview = await neighbour.review(niche);
  const ownReview = await diner.review(shared);
  return { diner, neighbour, places: [niche, popular], neighbourReview, ownReview };
}

test('without a history, equal matches are ordered by popularity', async () => {
  const { places } = await createSharedLike();

  assert.deepEqual(await getOrder(await kinbite.newDiner(), places), ['Popular', 'Niche']);
});

test('without a shared like, the like-you list is empty', async () => {
  await createSharedLike();
  const diner = await kinbite.newDiner();
  await diner.review(await kinbite.addPlace());

  assert.deepEqual(await getLikeYou(diner), []);
});

test('one shared like reorders equal matches in For you and nearby', async () => {
  const { diner, places } = await createSharedLike();
  const nearbyPath = `/restaurants/nearby?lat=${places[0].lat}&lng=${places[0].lng}&radiusKm=0.5`;

  assert.deepEqual(await getOrder(diner, places), ['Niche', 'Popular']);
  assert.deepEqual(await getOrder(diner, places, nearbyPath), ['Niche', 'Popular']);
});

test('the like-you list has a neighbour’s likes, not their dislikes, with the match and a reason', async () => {
  const { diner, neighbour } = await createSharedLike();
  await neighbour.review(await kinbite.addPlace(), DISLIKE);

  assert.deepEqual(
    (await getLikeYou(diner)).map(({ name, match, reason }) => [name, match, reason]),
    [['Niche', 58, 'Liked by diners who liked Shared']],
  );
});

const INVALIDATIONS = {
  'the neighbour’s review is hidden': ({ neighbourReview }) => hideReview(kinbite, neighbourReview),
  'the neighbour deletes their review': ({ neighbour, neighbourReview: { id } }) => neighbour.delete(`/reviews/${id}`),
  'the neighbour edits their review to a dislike': ({ neighbour, neighbourReview: { id } }) =>
    neighbour.patch(`/reviews/${id}`, DISLIKE),
  'the neighbour requests deletion': ({ neighbour }) => neighbour.post('/me/deletion', {}),
  'the neighbour is purged': ({ neighbour }) => kinbite.db.run(sql`DELETE FROM users WHERE id = ${neighbour.id}`),
  'the neighbour is blocked': ({ diner, neighbour }) => diner.put(`/me/blocks/${neighbour.id}`, {}),
  'the diner’s review is hidden': ({ ownReview }) => hideReview(kinbite, ownReview),
  'the diner deletes their review': ({ diner, ownReview: { id } }) => diner.delete(`/reviews/${id}`),
  'the diner edits their review to a dislike': ({ diner, ownReview: { id } }) => diner.patch(`/reviews/${id}`, DISLIKE),
  'the diner resets learned data': ({ diner }) => diner.post('/me/profile/reset', {}),
};

for (const [event, invalidate] of Object.entries(INVALIDATIONS)) {
  test(`a shared like stops counting as soon as ${event}`, async () => {
    const fixture = await createSharedLike();
    assert.equal((await getLikeYou(fixture.diner)).length, 1);

    await invalidate(fixture);

    assert.deepEqual(await getLikeYou(fixture.diner), []);
    assert.deepEqual(await getOrder(fixture.diner, fixture.places), ['Popular', 'Niche']);
  });
}

/** Asserts that `place` ranks above a place with one like for `diner`, and below it for a new diner. */
async function assertPromoted(diner, place) {
  const competitor = await kinbite.addPlace({ name: 'Competitor' });
  const [reviewer, newDiner] = await createDiners(2);
  await reviewer.review(competitor);

  assert.deepEqual(await getOrder(diner, [place, competitor]), [place.name, competitor.name]);
  assert.deepEqual(await getOrder(newDiner, [place, competitor]), [competitor.name, place.name]);
}

test('a liked dish promotes other places that serve it', async () => {
  const [visited, sameDish] = await addNamedPlaces({
    Visited: { menuKeywords: ['bibimbap'] },
    SameDish: { menuKeywords: ['비빔밥'] },
  });
  const diner = await kinbite.newDiner();
  await diner.review(visited);

  await assertPromoted(diner, sameDish);
});

test('a visit promotes other places in its area', async () => {
  const area = randomUUID();
  const [visited, sameArea] = await addNamedPlaces({ Visited: { area }, SameArea: { area } });
  const diner = await kinbite.newDiner();
  await diner.review(visited);

  await assertPromoted(diner, sameArea);
});

test('a save promotes the saved place', async () => {
  const place = await kinbite.addPlace({ name: 'Saved' });
  const diner = await kinbite.newDiner();
  await diner.put(`/me/saved/${place.id}`, {});

  await assertPromoted(diner, place);
});

test('candidates closer to a visit rank higher', async () => {
  const location = { area: randomUUID(), lat: -34.955 };
  const [visited, ...places] = await addNamedPlaces({
    Visited: { ...location, lng: -56 },
    Distant: { ...location, lng: -56.03 },
    Adjacent: { ...location, lng: -56.001 },
  });
  const diner = await kinbite.newDiner();
  await diner.review(visited);

  assert.deepEqual(await getOrder(diner, places), ['Adjacent', 'Distant']);
});

test('a candidate with a disliked dish ranks lower', async () => {
  const area = randomUUID();
  const [visited, ...places] = await addNamedPlaces({
    Visited: { area, menuKeywords: ['bulgogi'] },
    DislikedDish: { area, menuKeywords: ['bulgogi'] },
    OtherDish: { area },
  });
  const diner = await kinbite.newDiner();
  await diner.review(visited, DISLIKE);

  assert.deepEqual(await getOrder(diner, places), ['OtherDish', 'DislikedDish']);
});

test('the taste sliders order otherwise equal candidates', async () => {
  const area = randomUUID();
  const [visited, ...places] = await addNamedPlaces({
    Visited: { area },
    Mild: { area, menuKeywords: ['seolleongtang'] },
    Spicy: { area, menuKeywords: ['yukgaejang'] },
  });
  const diner = await kinbite.newDiner({ spicySalty: 5 });
  await diner.review(visited);

  assert.deepEqual(await getOrder(diner, places), ['Spicy', 'Mild']);
});

test('moving a place and moving it back restores the density grid', async () => {
  const getDensityGrid = () => kinbite.db.rows(sql`SELECT * FROM place_density WHERE density <> 0 ORDER BY x, y`);
  const place = await kinbite.addPlace();
  const expected = await getDensityGrid();

  await kinbite.addPlace({ ...place, lat: place.lat + 0.02 });
  assert.notDeepEqual(await getDensityGrid(), expected);

  await kinbite.addPlace(place);
  assert.deepEqual(await getDensityGrid(), expected);
});
