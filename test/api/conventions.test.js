import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startKinbite } from '../support/kinbite.js';
import { photoForm, plainPicture } from '../support/reviews.js';

const JSON_HEADERS = { 'content-type': 'application/json' };

const kinbite = await startKinbite();
after(kinbite.stop);
const diner = await kinbite.newDiner();

const postQuickReview = async () => diner.review(await kinbite.addPlace());

test('a DELETE without a body may have a JSON content type', async () => {
  const { id } = await postQuickReview();

  assert.deepEqual(await diner.delete(`/reviews/${id}`, undefined, JSON_HEADERS), { id });
});

test('an empty body is invalid where a route requires one', async () => {
  assert.equal((await diner.try.post('/reviews', undefined, JSON_HEADERS)).status, 422);
});

test('an HTTP cache may not store a response, whose URL can hold coordinates', async () => {
  const { headers } = await diner.try.get('/restaurants/nearby?lat=-34.9&lng=-56.19&radiusKm=1');

  assert.equal(headers.get('cache-control'), 'no-store');
});

test('a review has the userId of the data model', async () => {
  const review = await postQuickReview();
  const [listedReview] = await diner.all(`/restaurants/${review.restaurantId}/reviews`);

  assert.deepEqual([review.userId, listedReview.userId], [diner.id, diner.id]);
});

test('a quick review can be sent back as it was read, with one field changed', async () => {
  const review = await postQuickReview();

  const editedReview = await diner.patch(`/reviews/${review.id}`, { ...review, line: 'Edited' });

  assert.equal(editedReview.line, 'Edited');
});

test('the body of a detailed review cannot be set to null', async () => {
  const { id } = await diner.reviewInDetail(await kinbite.addPlace());

  assert.equal((await diner.try.patch(`/reviews/${id}`, { body: null })).status, 422);
});

test('a replayed upload returns the first result without decoding its body', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const firstResult = await diner.post('/photos', photoForm(await plainPicture().jpeg().toBuffer()), headers);

  assert.deepEqual(await diner.post('/photos', photoForm('Not an image'), headers), firstResult);
});
