import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { quickReviewOf } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);

test('a quick review shows on the place and in the Pedia, and raises its category by 0.05', async () => {
  const diner = await kinbite.newDiner({ categories: ['korean'] });
  const place = await kinbite.addPlace({ category: 'korean' });

  await diner.review(place, { line: 'Fiery stew' });

  const [review] = await diner.all(`/restaurants/${place.id}/reviews?kind=quick`);
  const [visit] = await diner.all('/me/visits');
  assert.equal(review.line, 'Fiery stew');
  assert.equal(visit.review.id, review.id);
  assert.equal((await diner.get('/me')).profile.categoryWeights.korean, 0.75);
  assert.equal((await diner.get(`/restaurants/${place.id}`)).match, 60);
});

test('a like-minded review comes before a newer one from an opposite taste', async () => {
  const taste = { sweetSalty: 1, spicySalty: 5, moist: 1 };
  const [reader, alike] = await Promise.all([kinbite.newDiner(taste), kinbite.newDiner(taste)]);
  const opposite = await kinbite.newDiner({ sweetSalty: 5, spicySalty: 1, moist: 5 });
  const place = await kinbite.addPlace();
  await alike.review(place);
  await opposite.review(place);

  const reviews = await reader.all(`/restaurants/${place.id}/reviews?kind=quick&limit=1`);

  assert.deepEqual(
    reviews.map(({ author, similarity }) => [author.id, similarity]),
    [
      [alike.id, 100],
      [opposite.id, 0],
    ],
  );
});

test('a resent review is stored once, and a second one that day is refused', async () => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const key = { 'idempotency-key': randomUUID() };

  const [first, resent] = await Promise.all([diner.review(place, {}, key), diner.review(place, {}, key)]);
  const second = await diner.try.post('/reviews', quickReviewOf(place));

  assert.deepEqual(resent, first);
  assert.deepEqual([second.status, second.body.code], [422, 'already_reviewed_today']);
  assert.equal((await diner.all('/me/visits')).length, 1);
});
