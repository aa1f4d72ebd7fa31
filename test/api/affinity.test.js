import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { hideReview } from '../support/reviews.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const DISLIKE = { tasteScore: 1, revisit: false };

const shelfOf = (diner) => diner.all('/recommendations/like-you?limit=1');
const named = (places) => kinbite.addPlaces(Object.entries(places).map(([name, place]) => ({ name, ...place })));

async function orderOf(diner, places, path = '/recommendations?category=korean&limit=100') {
  const listed = await diner.all(path);
  return listed.filter(({ id }) => places.some((place) => place.id === id)).map(({ name }) => name);
}

/** A diner and their kin both liked Shared. The kin also liked Gem, and two strangers liked Famous. */
async function kinship() {
  const [shared, gem, famous] = await named({ Shared: { category: 'pizza' }, Gem: {}, Famous: {} });
  const [diner, kin, ...strangers] = await Promise.all(Array.from({ length: 4 }, () => kinbite.newDiner()));
  await Promise.all(strangers.map((stranger) => stranger.review(famous)));
  await kin.review(shared);
  const praise = await kin.review(gem);
  assert.deepEqual(await orderOf(diner, [gem, famous]), ['Famous', 'Gem']);
  assert.deepEqual(await shelfOf(diner), []);
  const ownReview = await diner.review(shared);
  return { diner, kin, gem, famous, praise, ownReview };
}

test('one shared like reorders equal matches on Home and the map, and fills the shelf', async () => {
  const { diner, kin, gem, famous } = await kinship();
  await kin.review(await kinbite.addPlace({ name: 'Letdown' }), DISLIKE);
  const nearby = `/restaurants/nearby?lat=${gem.lat}&lng=${gem.lng}&radiusKm=0.5`;

  assert.deepEqual(await orderOf(diner, [gem, famous]), ['Gem', 'Famous']);
  assert.deepEqual(await orderOf(diner, [gem, famous], nearby), ['Gem', 'Famous']);
  assert.deepEqual(
    (await shelfOf(diner)).map(({ name, match, reason }) => [name, match, reason]),
    [['Gem', 58, 'Liked by diners who liked Shared']],
  );
});

const ENDINGS = {
  'the other’s review is hidden': ({ praise }) => hideReview(kinbite, praise),
  'the other deletes their review': ({ kin, praise }) => kin.delete(`/reviews/${praise.id}`),
  'the other changes their mind': ({ kin, praise }) => kin.patch(`/reviews/${praise.id}`, DISLIKE),
  'the other asks for deletion': ({ kin }) => kin.post('/me/deletion', {}),
  'the other is purged': ({ kin }) => kinbite.db.run(sql`DELETE FROM users WHERE id = ${kin.id}`),
  'the other is blocked': ({ diner, kin }) => diner.put(`/me/blocks/${kin.id}`, {}),
  'the diner’s review is hidden': ({ ownReview }) => hideReview(kinbite, ownReview),
  'the diner deletes their review': ({ diner, ownReview }) => diner.delete(`/reviews/${ownReview.id}`),
  'the diner changes their mind': ({ diner, ownReview }) => diner.patch(`/reviews/${ownReview.id}`, DISLIKE),
  'the diner resets': ({ diner }) =>
    kinbite.db.run(sql`UPDATE taste_profiles SET reset_at = ${kinbite.clock.now()} WHERE user_id = ${diner.id}`),
};

for (const [ending, happen] of Object.entries(ENDINGS)) {
  test(`the shared like is forgotten at once when ${ending}`, async () => {
    const story = await kinship();
    assert.equal((await shelfOf(story.diner)).length, 1);

    await happen(story);

    assert.deepEqual(await shelfOf(story.diner), []);
    assert.deepEqual(await orderOf(story.diner, [story.gem, story.famous]), ['Famous', 'Gem']);
  });
}

test('a liked dish, a usual neighbourhood and a save each beat a stranger’s praise', async () => {
  const area = randomUUID();
  const menuKeywords = ['bibimbap'];
  const [eaten, praised, ...favoured] = await named({
    Eaten: { area, menuKeywords },
    Praised: {},
    SameDish: { menuKeywords: ['비빔밥'] },
    SameArea: { area },
    Saved: {},
  });
  const [diner, stranger] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  await stranger.review(praised);
  await diner.review(eaten);
  await diner.put(`/me/saved/${favoured[2].id}`, {});

  assert.equal((await orderOf(diner, [praised, ...favoured])).at(-1), 'Praised');
  assert.equal((await orderOf(await kinbite.newDiner(), [praised, ...favoured]))[0], 'Praised');
});
