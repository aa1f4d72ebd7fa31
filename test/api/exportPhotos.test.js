import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { jpegDataUrl } from '@kinbite/server/http/dataUrl.js';
import { requestDeletion } from '../support/accounts.js';
import { startKinbite } from '../support/kinbite.js';
import { photoForm, plainPicture } from '../support/reviews.js';

const kinbite = await startKinbite();
after(kinbite.stop);

test('the export holds every photo in full size, also while deletion is pending', async () => {
  const diner = await kinbite.newDiner();
  const photoUrls = [];
  for (const colour of ['tomato', 'teal']) {
    const { url } = await diner.post('/photos', photoForm(await plainPicture(800, 600, colour).jpeg().toBuffer()));
    photoUrls.push(url);
  }
  await diner.reviewInDetail(await kinbite.addPlace(), { photoUrls });
  const expectedImages = await Promise.all(photoUrls.map(async (url) => jpegDataUrl(await diner.get(url))));
  await requestDeletion(diner);

  const { photos } = await diner.get('/me/export');

  assert.deepEqual(new Set(photos.map(({ image }) => image)), new Set(expectedImages));
});

test('the export of a diner without photos has an empty list', async () => {
  const diner = await kinbite.newDiner();

  assert.deepEqual((await diner.get('/me/export')).photos, []);
});
