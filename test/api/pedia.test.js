import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { quickReviewOf } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { hideReview } from '../support/reviews.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const place = await kinbite.addPlace({ name: '고추 "Café", Pocitos' });

const logVisit = (diner, fields) => diner.post('/me/visits', { restaurantId: place.id, ...fields });
const getChecksum = async (diner) => (await diner.get('/me/visits/checksum')).checksum;
const exportRecords = async (diner, headers) =>
  parse(await diner.get('/me/visits/export', undefined, headers), { bom: true, columns: true });

test('a visit without a review is listed and moves no weight', async () => {
  const diner = await kinbite.newDiner();

  const visit = await logVisit(diner);

  assert.deepEqual(await diner.all('/me/visits'), [{ ...visit, review: null }]);
  assert.equal((await diner.get('/me')).profile.categoryWeights.korean, 0.7);
});

test('a visitedAt ahead of the server clock is clamped to now', async () => {
  const visit = await logVisit(await kinbite.newDiner(), { visitedAt: '2099-01-01T00:00:00Z' });

  assert.ok(new Date(visit.visitedAt) <= kinbite.clock.now());
});

test('changing a visit’s date reorders the Pedia across pages', async () => {
  const diner = await kinbite.newDiner();
  const [first, second, third] = [await logVisit(diner), await logVisit(diner), await logVisit(diner)];

  await diner.patch(`/me/visits/${third.id}`, { visitedAt: '2020-05-05T15:00:00Z' });

  const visitIds = (await diner.all('/me/visits?limit=2')).map((visit) => visit.id);
  assert.deepEqual(visitIds, [second.id, first.id, third.id]);
});

test('a visit cannot be moved to a future day', async () => {
  const diner = await kinbite.newDiner();
  const { id } = await logVisit(diner);

  const { status, body } = await diner.try.patch(`/me/visits/${id}`, { visitedAt: '2099-01-01T00:00:00Z' });

  assert.deepEqual([status, body.code], [422, 'visit_in_future']);
});

test('deleting a visit removes its review from the place’s totals', async () => {
  const diner = await kinbite.newDiner();
  const reviewedPlace = await kinbite.addPlace();
  const visitId = randomUUID();
  await diner.review(reviewedPlace, { visitId });

  await diner.delete(`/me/visits/${visitId}`);

  assert.deepEqual(await diner.all('/me/visits'), []);
  assert.equal((await diner.get(`/restaurants/${reviewedPlace.id}`)).summary.count, 0);
});

test('a review with the visitId of an unreviewed visit adds no second visit', async () => {
  const diner = await kinbite.newDiner();
  const visit = await logVisit(diner);

  const review = await diner.review(place, { visitId: visit.id });

  assert.deepEqual(await diner.all('/me/visits'), [{ ...visit, review }]);
});

test('another diner cannot change, delete, reuse or review a visit', async () => {
  const [owner, other] = [await kinbite.newDiner(), await kinbite.newDiner()];
  const reviewedId = randomUUID();
  await owner.review(place, { visitId: reviewedId });
  const { id, visitedAt } = await logVisit(owner);
  const expectedVisits = await owner.all('/me/visits');

  const responses = await Promise.all([
    other.try.patch(`/me/visits/${id}`, { visitedAt }),
    other.try.patch(`/me/visits/${reviewedId}/review`, { line: 'Not mine' }),
    other.try.delete(`/me/visits/${id}`),
    other.try.post('/me/visits', { id, restaurantId: place.id }),
    other.try.post('/reviews', { ...quickReviewOf(place), visitId: id }),
  ]);

  const statuses = responses.map((response) => response.status);
  assert.deepEqual(statuses, [404, 404, 404, 422, 422]);
  assert.deepEqual(await owner.all('/me/visits'), expectedVisits);
});

test('the checksum changes with every change to the Pedia', async () => {
  const diner = await kinbite.newDiner();
  const visitId = randomUUID();
  const review = await diner.review(place, { visitId });
  const changes = [
    () => diner.patch(`/me/visits/${visitId}/review`, { line: 'Edited' }),
    () => diner.patch(`/me/visits/${visitId}`, { visitedAt: '2020-05-05T15:00:00Z' }),
    () => hideReview(kinbite, review),
    () => diner.delete(`/reviews/${review.id}`),
    () => logVisit(diner),
    () => diner.delete(`/me/visits/${visitId}`),
  ];

  const checksums = new Set([await getChecksum(diner)]);
  for (const applyChange of changes) {
    await applyChange();
    checksums.add(await getChecksum(diner));
  }

  assert.equal(checksums.size, changes.length + 1);
});

test('the checksum ignores other diners’ writes', async () => {
  const [diner, other] = [await kinbite.newDiner(), await kinbite.newDiner()];
  await diner.review(place);
  const expectedChecksum = await getChecksum(diner);

  await other.review(place);

  assert.equal(await getChecksum(diner), expectedChecksum);
});

test('the CSV round-trips quotes, commas, line breaks and Hangul', async () => {
  const diner = await kinbite.newDiner();
  const body = 'First line, "quoted".\n둘째 줄; the end.';
  const review = await diner.reviewInDetail(place, { body, axes: { sweetSalty: 1, spicySalty: 5, moist: 2 } });

  assert.deepEqual(await exportRecords(diner), [
    {
      Date: review.writtenOn,
      Place: place.name,
      Category: 'Korean',
      Area: '',
      Address: '',
      Review: 'Detailed',
      'Taste score': '5',
      'Would return': 'Yes',
      'Alone or together': '',
      'One line': '',
      'Sweet and salty': '1',
      'Spicy and salty': '5',
      'Moist texture': '2',
      'Full review': body,
    },
  ]);
});

test('the CSV starts with a UTF-8 byte order mark', async () => {
  const csv = await (await kinbite.newDiner()).get('/me/visits/export');

  assert.deepEqual([...csv.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
});

for (const line of ['=1+1', '+1 for the soup', '-ish', '@home']) {
  test(`the CSV escapes "${line}" so that a spreadsheet does not evaluate it`, async () => {
    const diner = await kinbite.newDiner();
    await diner.review(place, { line });

    const [record] = await exportRecords(diner);

    assert.equal(record['One line'], `'${line}`);
  });
}

test('the CSV dates a visit in the city’s time zone', async () => {
  const diner = await kinbite.newDiner();
  await logVisit(diner, { visitedAt: '2020-05-06T01:00:00Z' });

  const [record] = await exportRecords(diner);

  assert.equal(record.Date, '2020-05-05');
});

test('the CSV follows Accept-Language', async () => {
  const diner = await kinbite.newDiner();
  await logVisit(diner);

  const [record] = await exportRecords(diner, { 'accept-language': 'ko' });

  assert.equal(record['카테고리'], '한식');
});

test('the 21st CSV export in an hour is refused', async () => {
  const diner = await kinbite.newDiner();
  for (let exportCount = 0; exportCount < 20; exportCount++) await diner.get('/me/visits/export');

  const { status } = await diner.try.get('/me/visits/export');

  assert.equal(status, 429);
});
