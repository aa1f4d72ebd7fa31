import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sweepPhotos } from '@kinbite/server/features/photos/sweep.js';
import dayjs from 'dayjs';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { hideReview, photoForm, plainPicture, uploadPhoto } from '../support/reviews.js';

const kinbite = await startKinbite();
const { guest } = kinbite;
after(kinbite.stop);

const TEN_MEGABYTES = 10 * 1024 * 1024;

const photosOf = (diner) => kinbite.db.value(sql`SELECT count(*)::int FROM photos WHERE user_id = ${diner.id}`);

async function reviewWithPhotos(count) {
  const [diner, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace()]);
  const photoUrls = await Promise.all(Array.from({ length: count }, () => uploadPhoto(diner)));
  return { diner, place, photoUrls, review: await diner.reviewInDetail(place, { photoUrls }) };
}

test('a photo is turned upright, shrunk and stripped of its metadata, and gets a thumbnail', async () => {
  const diner = await kinbite.newDiner();
  const sideways = await plainPicture(3200, 2400)
    .withExif({ IFD0: { Make: 'TellTalePhone' }, IFD3: { GPSLatitude: '34/1 54/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok(sideways.includes('TellTalePhone'));

  const { url } = await diner.post('/photos', photoForm(sideways));
  await diner.reviewInDetail(await kinbite.addPlace(), { photoUrls: [url] });

  for (const [path, size] of Object.entries({ [url]: [1200, 1600], [`${url}/thumbnail`]: [360, 360] })) {
    const { format, width, height, exif, icc, xmp, iptc } = await sharp(await guest.get(path)).metadata();
    assert.deepEqual([format, width, height], ['jpeg', ...size]);
    assert.equal(exif ?? icc ?? xmp ?? iptc, undefined);
  }
});

test('what is not a photo, or is over 10 MB or 50 megapixels, is refused with the reason', async () => {
  const diner = await kinbite.newDiner();
  const jpeg = await plainPicture(800, 600).jpeg().toBuffer();
  const cases = [
    [await plainPicture().png().toBuffer(), undefined],
    [await plainPicture().webp().toBuffer(), undefined],
    [Buffer.concat([jpeg], TEN_MEGABYTES), undefined],
    [Buffer.concat([jpeg], TEN_MEGABYTES + 1), 'photo_too_large'],
    [Buffer.concat([jpeg], 2 * TEN_MEGABYTES), 'photo_too_large'],
    [await plainPicture(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(), 'too_many_pixels'],
    [jpeg.subarray(0, jpeg.length / 2), 'not_a_photo'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'not_a_photo'],
    ['A shopping list', 'not_a_photo'],
    ['', 'invalid_input'],
  ];

  for (const [bytes, code] of cases) {
    const { status, body } = await diner.try.post('/photos', photoForm(bytes));
    assert.deepEqual([status, body.code], [code ? 422 : 201, code]);
  }
  for (const body of [undefined, { photo: 'lunch.jpg' }, new FormData()]) {
    assert.equal((await diner.try.post('/photos', body)).status, 422);
  }
  assert.equal(await photosOf(diner), 3);
});

test('a resent upload is stored once', async () => {
  const diner = await kinbite.newDiner();
  const form = photoForm(await plainPicture().jpeg().toBuffer());
  const key = { 'idempotency-key': randomUUID() };

  const [first, resent] = await Promise.all([diner.post('/photos', form, key), diner.post('/photos', form, key)]);

  assert.deepEqual(resent, first);
  assert.equal(await photosOf(diner), 1);
});

test('a review takes five photos at most: its author’s own, each once, and on no other review', async () => {
  const { diner, review, photoUrls } = await reviewWithPhotos(5);
  const spare = await uploadPhoto(diner);
  const borrowed = await uploadPhoto(await kinbite.newDiner());
  const place = await kinbite.addPlace();

  await assert.rejects(diner.patch(`/reviews/${review.id}`, { photoUrls: [...photoUrls, spare] }), /invalid_input/);
  await assert.rejects(diner.reviewInDetail(place, { photoUrls: ['lunch.jpg'] }), /invalid_input/);
  for (const refused of [[borrowed], [photoUrls[0]], [spare, spare]]) {
    await assert.rejects(diner.reviewInDetail(place, { photoUrls: refused }), /photo_missing/);
  }
});

test('editing reorders and removes photos, and the place’s card follows', async () => {
  const { diner, place, review, photoUrls } = await reviewWithPhotos(2);
  const cover = async () => (await diner.get(`/restaurants/${place.id}`)).photoUrl;
  assert.equal(await cover(), photoUrls[0]);

  const kept = [await uploadPhoto(diner), photoUrls[1]];
  assert.deepEqual((await diner.patch(`/reviews/${review.id}`, { photoUrls: kept })).photoUrls, kept);
  assert.equal(await cover(), kept[0]);
  assert.equal((await guest.try.get(photoUrls[0])).status, 404);

  await diner.delete(`/reviews/${review.id}`);
  assert.deepEqual([await cover(), await photosOf(diner)], [null, 0]);
});

test('a cached photo must be asked for again, and is gone once its review is hidden', async () => {
  const { diner, place, review, photoUrls } = await reviewWithPhotos(1);
  const { headers } = await guest.try.get(photoUrls[0]);
  const askAgain = async (path) =>
    (await guest.try.get(path, undefined, { 'if-none-match': headers.get('etag') })).status;
  assert.equal(headers.get('cache-control'), 'private, no-cache');
  assert.equal(await askAgain(photoUrls[0]), 304);

  await hideReview(kinbite, review);

  assert.deepEqual([await askAgain(photoUrls[0]), await askAgain(`${photoUrls[0]}/thumbnail`)], [404, 404]);
  assert.equal((await diner.get(`/restaurants/${place.id}`)).photoUrl, null);
});

test('a photo that no review takes is never served, and is swept after a week', async () => {
  const { diner, photoUrls } = await reviewWithPhotos(1);
  const sweepIn = (days) => sweepPhotos(kinbite.db, dayjs(kinbite.clock.now()).add(days, 'day').toDate());
  assert.equal((await guest.try.get(await uploadPhoto(diner))).status, 404);

  await sweepIn(6);
  assert.equal(await photosOf(diner), 2);
  await sweepIn(8);
  assert.equal(await photosOf(diner), 1);
  assert.equal((await guest.try.get(photoUrls[0])).status, 200);
});
