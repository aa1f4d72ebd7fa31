import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MIDDLE_TASTE, quickReviewOf } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { hideReview } from '../support/reviews.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const koreanWeight = async (diner) => (await diner.get('/me')).profile.categoryWeights.korean;

async function travelTo(instant, diner) {
  kinbite.clock.set(instant);
  await diner.refresh();
}

test('a quick review shows on the place and in the Pedia, and raises its category by 0.05', async () => {
  const diner = await kinbite.newDiner({ categories: ['korean'] });
  const place = await kinbite.addPlace({ category: 'korean' });

  await diner.review(place, { line: 'Fiery stew' });

  const [review] = await diner.all(`/restaurants/${place.id}/reviews?kind=quick`);
  const [visit] = await diner.all('/me/visits');
  assert.equal(review.line, 'Fiery stew');
  assert.equal(visit.review.id, review.id);
  assert.equal(await koreanWeight(diner), 0.75);
  assert.equal((await diner.get(`/restaurants/${place.id}`)).match, 60);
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

test('limits count characters as a reader sees them', async () => {
  const diner = await kinbite.newDiner();
  const detailed = (body) => ({ kind: 'detailed', axes: MIDDLE_TASTE, body });
  const cases = [
    [{ line: `  ${'a'.repeat(60)}  ` }, []],
    [{ line: '한'.normalize('NFD').repeat(60) }, []],
    [{ line: '👨‍👩‍👧'.repeat(60) }, []],
    [{ line: 'é'.repeat(61) }, ['line']],
    [{ line: `a${'\u0301'.repeat(2000)}` }, ['line']],
    [{ tasteScore: 0, revisit: 'yes' }, ['revisit', 'tasteScore']],
    [{ tasteScore: 4.5, company: 'crowd' }, ['tasteScore', 'company']],
    [detailed(`${'맛'.repeat(19)}   `), ['body']],
    [detailed('맛'.repeat(20)), []],
    [detailed('👨‍👩‍👧'.repeat(2000)), []],
    [detailed('a'.repeat(2001)), ['body']],
    [{ kind: 'detailed' }, ['axes', 'body']],
  ];

  for (const [fields, faults] of cases) {
    const { status, body } = await diner.try.post('/reviews', {
      ...quickReviewOf(await kinbite.addPlace()),
      ...fields,
    });
    assert.deepEqual([status, Object.keys(body.fields ?? {})], [faults.length ? 422 : 201, faults]);
    if (status === 201) assert.equal(body.line, fields.line?.trim().normalize('NFC') ?? '');
  }
});

test('an edit changes only what it names, and fixing a typo moves no weight', async () => {
  const diner = await kinbite.newDiner();
  const posted = await diner.review(await kinbite.addPlace(), { line: 'Firey stew', company: 'alone' });

  const fixed = await diner.patch(`/reviews/${posted.id}`, { line: 'Fiery stew' });
  assert.deepEqual(fixed, { ...posted, line: 'Fiery stew', editedAt: fixed.editedAt });
  assert.ok(fixed.editedAt > posted.createdAt);
  assert.equal(await koreanWeight(diner), 0.75);

  await diner.patch(`/reviews/${posted.id}`, { tasteScore: 1, revisit: false, company: null });
  assert.equal((await diner.get(`/reviews/${posted.id}`)).company, null);
  assert.equal(await koreanWeight(diner), 0.65);

  const misfit = await diner.try.patch(`/reviews/${posted.id}`, { axes: MIDDLE_TASTE });
  assert.deepEqual([misfit.status, Object.keys(misfit.body.fields)], [422, ['axes']]);
});

test('only its author can open, edit or delete a review', async () => {
  const [author, other] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const review = await author.review(await kinbite.addPlace());
  const path = `/reviews/${review.id}`;

  const replies = await Promise.all([
    other.try.get(path),
    other.try.patch(path, { line: 'No' }),
    other.try.delete(path),
  ]);

  assert.deepEqual(
    replies.map(({ status }) => status),
    [404, 404, 404],
  );
  assert.deepEqual(await author.get(path), review);
});

test('deleting keeps the visit and frees the day’s slot, and a replay does not bring the review back', async () => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const key = { 'idempotency-key': randomUUID() };
  const { id } = await diner.review(place, {}, key);

  await diner.delete(`/reviews/${id}`);

  assert.equal((await diner.try.post('/reviews', quickReviewOf(place), key)).status, 410);
  assert.deepEqual(
    (await diner.all('/me/visits')).map(({ review }) => review),
    [null],
  );
  assert.equal(await koreanWeight(diner), 0.7);
  await diner.review(place);
  assert.equal(await koreanWeight(diner), 0.75);
});

test('a hidden review keeps the day’s slot, and editing does not unhide it', async () => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const review = await diner.review(place);
  await hideReview(kinbite, review);

  assert.equal((await diner.try.post('/reviews', quickReviewOf(place))).body.code, 'already_reviewed_today');
  assert.equal((await diner.patch(`/reviews/${review.id}`, { line: 'Nicer', status: 'visible' })).status, 'hidden');
  assert.deepEqual(await diner.all(`/restaurants/${place.id}/reviews`), []);
});

test('a detailed review has a slot of its own, records a visit and moves no weight', async () => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  await diner.review(place);

  await diner.reviewInDetail(place);

  await assert.rejects(diner.reviewInDetail(place), /already_reviewed_today/);
  assert.equal((await diner.all('/me/visits')).length, 2);
  assert.equal(await koreanWeight(diner), 0.75);
});

test('the day turns at the city’s midnight, three hours after UTC’s', async () => {
  kinbite.clock.set('2030-03-01T23:50:00Z');
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  await diner.review(place);

  await travelTo('2030-03-02T02:55:00Z', diner);
  await assert.rejects(diner.review(place), /already_reviewed_today/);

  await travelTo('2030-03-02T03:00:00Z', diner);
  assert.equal((await diner.review(place)).writtenOn, '2030-03-02');
});

test('writtenAt is believed within the past 7 days and the life of the account', async () => {
  kinbite.clock.set('2030-04-01T15:00:00Z');
  const diner = await kinbite.newDiner();
  const dayOf = async (writtenAt) => (await diner.review(await kinbite.addPlace(), { writtenAt })).writtenOn;
  assert.equal(await dayOf('2030-03-31T15:00:00Z'), '2030-04-01');

  await travelTo('2030-04-20T15:00:00Z', diner);
  assert.equal(await dayOf('2030-04-13T15:30:00Z'), '2030-04-13');
  assert.equal(await dayOf('2030-04-13T14:30:00Z'), '2030-04-20');
  assert.equal(await dayOf('2030-04-21T15:00:00Z'), '2030-04-20');
  assert.equal(await dayOf('2030-04-19T10:00:00+09:00'), '2030-04-18');
});
