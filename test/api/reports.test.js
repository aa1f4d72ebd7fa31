import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isOffensive } from '@kinbite/server/features/reports/wordFilter.js';
import { joinChat } from '../support/chat.js';
import { startKinbite } from '../support/kinbite.js';
import { targetOf } from '../support/reports.js';
import { uploadPhoto } from '../support/reviews.js';
import { openTable, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);
const [moderator, reporter, place] = await Promise.all([
  kinbite.newModerator(),
  kinbite.newDiner(),
  kinbite.addPlace(),
]);

const sendReport = (target) => reporter.try.post('/reports', { ...target, reason: 'Spam' });

async function findCase({ id }) {
  const cases = await moderator.all('/moderation/reports');
  return cases.find(({ targetId }) => targetId === id);
}

test('a report keeps the text and photos that an edit removes', async () => {
  const author = await kinbite.newDiner();
  const review = await author.reviewInDetail(place, { line: 'Cheap watches', photoUrls: [await uploadPhoto(author)] });
  await sendReport(targetOf('review', review));

  await author.patch(`/reviews/${review.id}`, { line: 'Good soup', photoUrls: [] });

  const { reports, photos } = await findCase(review);
  assert.match(reports[0].text, /^Cheap watches/);
  assert.equal(photos.length, 1);
});

test('a repeated report by one diner counts once', async () => {
  const author = await kinbite.newDiner();
  await sendReport(targetOf('user', author));

  await sendReport(targetOf('user', author));

  assert.equal((await findCase(author)).reportCount, 1);
});

test('a diner outside a chat cannot report its messages', async () => {
  const { table, host } = await tableForTwo(kinbite);
  const room = await joinChat(kinbite, host, table);
  const message = await room.say('Hello');

  assert.equal((await sendReport(targetOf('message', message))).status, 404);
});

test('editing a hidden review leaves it hidden', async () => {
  const author = await kinbite.newDiner();
  const review = await author.review(place);
  await moderator.post('/moderation/hides', targetOf('review', review));

  const editedReview = await author.patch(`/reviews/${review.id}`, { line: 'Edited', status: 'visible' });

  assert.equal(editedReview.status, 'hidden');
});

test('a profile edit cannot restore a hidden nickname until the action is undone', async () => {
  const diner = await kinbite.newDiner({ nickname: 'visit my shop' });
  const action = await moderator.post('/moderation/hides', targetOf('user', diner));
  assert.equal((await diner.try.put('/me/profile', diner.profile)).body.code, 'nickname_hidden');

  await moderator.post(`/moderation/actions/${action.id}/undo`);

  assert.equal((await diner.try.put('/me/profile', diner.profile)).status, 200);
});

const PUBLIC_TEXT_WRITERS = {
  nickname: (diner, nickname) => diner.put('/me/profile', { ...diner.profile, nickname }),
  review: (diner, line) => diner.review(place, { line }),
  'mate request note': (diner, note) => openTable(kinbite, diner, { note }),
};

for (const [name, writeText] of Object.entries(PUBLIC_TEXT_WRITERS)) {
  test(`the word filter accepts and reports an offensive ${name}`, async () => {
    const target = await writeText(await kinbite.newDiner(), 'sh1t food');

    const { content, reports } = await findCase(target);
    assert.equal(content.text, 'sh1t food');
    assert.equal(reports[0].reporter, null);
  });
}

test('the word filter matches English, Korean and Spanish', () => {
  assert.deepEqual(['fucking awful', '씨발 맛없어', 'una mierda'].map(isOffensive), [true, true, true]);
});

test('the word filter ignores food words that resemble listed words', () => {
  assert.deepEqual(['shiitake and cumin', 'rape a la plancha', 'arroz negro', '미친 맛'].filter(isOffensive), []);
});
