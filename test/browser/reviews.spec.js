import sharp from 'sharp';
import { plainPicture, uploadPhoto } from '../support/reviews.js';
import { button, checkbox, field, getVisibleCards, radio, slider, textsInOrder } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a detailed review is posted with shrunk photos, viewed and edited', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const page = await openApp(`/restaurants/${place.id}`, { as: diner });
  const storedReview = async () => (await diner.all('/me/visits'))[0].review;
  const png = async (width) => ({
    name: `${width}.png`,
    mimeType: 'image/png',
    buffer: await plainPicture(width, 100).png().toBuffer(),
  });

  await button(page, 'Write detailed review').click();
  await radio(page, 'Yes').click();
  await radio(page, '4 stars').click();
  await checkbox(page, 'Better with company').click();
  await slider(page, 'Spicy and salty').fill('5');
  await field(page, 'Tell the whole story').fill('Too short');
  await button(page, 'Post review').click();
  await expect(page.getByText('Use at least 20 characters.')).toBeVisible();
  await field(page, 'Tell the whole story').fill('One pot feeds three, and it is properly hot.');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles(await Promise.all([3200, 102, 103, 104, 105, 106].map(png)));
  await expect(page.getByText('A review takes 5 photos at most')).toBeVisible();
  const picked = await button(page, 'Photo 1 of 5').locator('img').getAttribute('src');
  expect(await sharp(Buffer.from(picked.split(',')[1], 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1600,
  });

  const heldUpload = new Promise((resolve) => page.route('**/photos', resolve, { times: 1 }));
  await button(page, 'Post review').click();
  await expect(page.getByRole('progressbar', { name: 'Sending photo 1' })).toBeVisible();
  await (await heldUpload).continue();

  await expect(getVisibleCards(page, 'review-card')).toContainText('One pot feeds three');
  await expect(page.getByText('Better with company', { exact: true })).toBeVisible();
  expect((await diner.get(`/restaurants/${place.id}`)).tasteAvg).toEqual({ sweetSalty: 3, spicySalty: 5, moist: 3 });

  await button(page, 'Photo 2 of 5').click();
  const viewer = page.getByRole('dialog');
  await button(viewer, 'Next photo').click();
  await expect(viewer.getByAltText('Photo 3 of 5')).toBeInViewport({ ratio: 0.9 });
  await expect(viewer.getByAltText('Photo 3 of 5')).toHaveJSProperty('naturalWidth', 103);
  await button(viewer, 'Close photos').click();

  const { photoUrls } = await storedReview();
  await button(page, 'Edit review').click();
  await button(page, 'Remove photo 1').click();
  await checkbox(page, 'Better with company').click();
  await field(page, 'In one line').fill('Bring friends');
  await button(page, 'Save changes').click();
  await expect(getVisibleCards(page, 'review-card')).toContainText(/Bring friends.*Edited/);
  expect(await storedReview()).toMatchObject({ tasteScore: 4, company: null, photoUrls: photoUrls.slice(1) });
});

test('a like leads “Most liked”, and Compare sets diners like you beside everyone', async ({ kinbite, openApp }) => {
  const [reader, alike, unlike] = await Promise.all([{}, {}, { sweetSalty: 5, moist: 1 }].map(kinbite.newDiner));
  const place = await kinbite.addPlace();
  await unlike.review(place, { line: 'Not my thing', tasteScore: 1, revisit: false });
  await alike.review(place, { line: 'Just right', tasteScore: 5 });
  await alike.reviewInDetail(place, { line: 'In more words', tasteScore: 4 });
  const page = await openApp(`/restaurants/${place.id}`, { as: reader });
  const expectOrder = (...lines) =>
    expect
      .poll(() => textsInOrder(getVisibleCards(page, 'review-card')))
      .toEqual(lines.map((line) => expect.stringContaining(line)));

  await expectOrder('Just right', 'Not my thing');
  const saved = page.waitForResponse('**/like');
  await checkbox(getVisibleCards(page, 'review-card').filter({ hasText: 'Not my thing' }), 'Like (0)').click();
  await saved;
  await radio(page, 'Most liked').click();
  await expectOrder('Not my thing', 'Just right');
  await expect(checkbox(page, 'Like (1)')).toBeChecked();

  await button(page, 'See all posts together').click();
  await expectOrder('In more words', 'Just right', 'Not my thing');
  const [likeYou, everyone] = ['Diners like you', 'Everyone'].map((name) => page.getByRole('group', { name }));
  await expect(likeYou).toHaveText(/4\.5mean score100%would return.*2 posts/);
  await expect(everyone).toHaveText(/3\.3mean score67%would return.*3 posts/);
  await expect(everyone.getByRole('img', { name: '1 star: 33%' })).toBeVisible();
});

test('a place’s card loads the thumbnail of a review photo', async ({ kinbite, openApp }) => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  await diner.reviewInDetail(place, { photoUrls: [await uploadPhoto(diner)] });
  await diner.put(`/me/saved/${place.id}`);

  const page = await openApp('/saved', { as: diner });

  const card = getVisibleCards(page, 'place-card');
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 360);
});
