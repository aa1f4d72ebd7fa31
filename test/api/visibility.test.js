import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { banAccount, createModerator, requestDeletion } from '../support/accounts.js';
import { joinChat } from '../support/chat.js';
import { MIDDLE_TASTE } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { targetOf } from '../support/reports.js';
import { uploadPhoto } from '../support/reviews.js';
import { applyTo, openTable, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);
const moderator = await createModerator(kinbite);

/** Only `author` reviews `place`, and those reviews rank it above `rivalPlace` for `reader`. */
async function createReviewFixture(author, reader, area) {
  const [place, rivalPlace, sharedPlace] = await kinbite.addPlaces([{ area }, { area }, {}]);
  const photoUrl = await uploadPhoto(author);
  const reviews = [
    await author.review(place, { company: 'together' }),
    await author.reviewInDetail(place, { photoUrls: [photoUrl] }),
  ];
  const thirdParty = await kinbite.newDiner();
  await thirdParty.reviewInDetail(rivalPlace, { axes: { ...MIDDLE_TASTE, moist: 5 } });
  await author.review(sharedPlace);
  const likedReview = await reader.review(sharedPlace);
  await author.put(`/reviews/${likedReview.id}/like`);
  await reader.put(`/me/saved/${place.id}`);
  return { area, place, rivalPlace, photoUrl, reviews, likedReview };
}

/** `author` hosts `openRequest`. Of the two that `reader` hosts, they fill one and have applied to the other. */
async function createMateFixture(author, reader) {
  const openRequest = await openTable(kinbite, author);
  const { table: fullRequest } = await tableForTwo(kinbite, { host: reader, guest: author });
  await applyTo(await openTable(kinbite, reader), author);
  const room = await joinChat(kinbite, author, fullRequest);
  const message = await room.say('Hello');
  room.socket.close();
  return { openRequest, fullRequest, message };
}

async function createFixture(area) {
  const [author, reader] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const reviewFixture = await createReviewFixture(author, reader, area);
  const suggestion = await author.post('/suggestions', { kind: 'closed', restaurantId: reviewFixture.place.id });
  return { author, reader, suggestion, ...reviewFixture, ...(await createMateFixture(author, reader)) };
}

const CAUSES = {
  async hidden({ reviews, openRequest, message }) {
    const reviewTargets = reviews.map((review) => targetOf('review', review));
    for (const target of [...reviewTargets, targetOf('request', openRequest), targetOf('message', message)]) {
      await moderator.post('/moderation/hides', target);
    }
  },
  banned: ({ author }) => banAccount(moderator, author),
  deleting: ({ author }) => requestDeletion(author),
  blocked: ({ author, reader }) => reader.put(`/me/blocks/${author.id}`),
  blocking: ({ author, reader }) => author.put(`/me/blocks/${reader.id}`),
};

const INACTIVE = ['banned', 'deleting'];
// A block changes no count, average or match %, since those are the same for every diner.
const INACTIVE_OR_HIDDEN = [...INACTIVE, 'hidden'];
const ALL_BUT_BLOCKING = [...INACTIVE_OR_HIDDEN, 'blocked'];
const ALL_BUT_HIDDEN = [...INACTIVE, 'blocked', 'blocking'];
const ALL = Object.keys(CAUSES);

/** Returns rows of `[name, causes that remove the author's content, function that tells whether it shows]`. */
function listOutputs({ author, reader, area, place, rivalPlace, photoUrl, likedReview, ...fixture }) {
  const placePath = `/restaurants/${place.id}`;
  const openPath = `/mate-requests/${fixture.openRequest.id}`;
  const fullPath = `/mate-requests/${fixture.fullRequest.id}`;
  const nearbyPath = `/restaurants/nearby?lat=${place.lat}&lng=${place.lng}&radiusKm=0.5`;

  const checkFound = (path) => async () => (await reader.try.get(path)).status === 200;
  const checkBody = (path, predicate) => async () => predicate((await reader.try.get(path)).body);
  const checkItems = (path, predicate) => async () => predicate((await reader.get(path)).items);

  const isNotEmpty = (items) => items.length > 0;
  const includesId = (id) => (items) => items.some((item) => item.id === id);
  const ranksPlaceFirst = (items) => items.find(({ id }) => [place.id, rivalPlace.id].includes(id)).id === place.id;

  return [
    ['quick reviews', ALL_BUT_BLOCKING, checkItems(`${placePath}/reviews?kind=quick`, isNotEmpty)],
    ['detailed reviews', ALL_BUT_BLOCKING, checkItems(`${placePath}/reviews?kind=detailed`, isNotEmpty)],
    ['most liked reviews', ALL_BUT_BLOCKING, checkItems(`${placePath}/reviews?sort=liked`, isNotEmpty)],
    ['cover photo', ALL_BUT_BLOCKING, checkBody(placePath, (body) => body.photoUrl !== null)],
    ['photo', INACTIVE_OR_HIDDEN, checkFound(photoUrl)],
    ['thumbnail', INACTIVE_OR_HIDDEN, checkFound(`${photoUrl}/thumbnail`)],

    ['review count', INACTIVE_OR_HIDDEN, checkBody(placePath, (body) => body.summary.count > 0)],
    ['tab count', INACTIVE_OR_HIDDEN, checkBody(placePath, (body) => body.reviewCounts.detailed > 0)],
    ['mean score', INACTIVE_OR_HIDDEN, checkBody(placePath, (body) => body.summary.meanScore !== null)],
    ['revisit %', INACTIVE_OR_HIDDEN, checkBody(placePath, (body) => body.summary.revisitPercent !== null)],
    ['tasteAvg', INACTIVE_OR_HIDDEN, checkBody(placePath, (body) => body.tasteAvg !== null)],
    ['better with company', INACTIVE_OR_HIDDEN, checkBody(placePath, (body) => body.betterWithCompany)],
    ['compare: everyone', INACTIVE_OR_HIDDEN, checkBody(`${placePath}/compare`, (body) => body.everyone.count > 0)],
    ['compare: like you', INACTIVE_OR_HIDDEN, checkBody(`${placePath}/compare`, (body) => body.likeYou.count > 0)],
    ['match basis', INACTIVE_OR_HIDDEN, checkBody(`${placePath}/match`, (body) => body.basis.diners > 0)],
    ['saved place', INACTIVE_OR_HIDDEN, checkItems('/me/saved', ([card]) => card.summary.count > 0)],
    ['like count', INACTIVE, checkBody(`/reviews/${likedReview.id}`, (body) => body.likeCount > 0)],

    ['For you order', INACTIVE_OR_HIDDEN, checkItems(`/recommendations?area=${area}`, ranksPlaceFirst)],
    ['nearby order', INACTIVE_OR_HIDDEN, checkItems(nearbyPath, ranksPlaceFirst)],
    ['search order', INACTIVE_OR_HIDDEN, checkItems(`/search?tab=area&q=${area}`, ranksPlaceFirst)],
    ['to-rate order', INACTIVE_OR_HIDDEN, checkItems('/recommendations/to-rate?limit=100', ranksPlaceFirst)],
    ['diners like you', ALL, checkItems('/recommendations/like-you', includesId(place.id))],

    ['diner card', INACTIVE, checkFound(`/diners/${author.id}`)],
    ['diner review count', INACTIVE_OR_HIDDEN, checkBody(`/diners/${author.id}`, (body) => body.reviewCount > 1)],
    ['mate board', ALL, checkItems('/mate-requests?limit=100', includesId(fixture.openRequest.id))],
    ['mate request', ALL, checkFound(openPath)],
    ['calendar file', ALL, checkFound(`${openPath}/calendar`)],
    // Messages stay after a block, so that the blocker can still report them.
    ['chat history', INACTIVE_OR_HIDDEN, checkItems(`${fullPath}/messages`, isNotEmpty)],
    ['unread count', INACTIVE_OR_HIDDEN, checkBody('/me/mate-news', (body) => body.unread > 0)],
    ['waiting count', ALL_BUT_HIDDEN, checkBody('/me/mate-news', (body) => body.waiting > 0)],
    ['guest list', ALL_BUT_HIDDEN, checkBody(fullPath, (body) => isNotEmpty(body.applications))],
    ['taken seat', ALL_BUT_HIDDEN, checkBody(fullPath, (body) => body.status === 'full')],

    [
      'suggestion queue',
      INACTIVE,
      () => moderator.all('/moderation/suggestions').then(includesId(fixture.suggestion.id)),
    ],
  ];
}

async function findRemovedNames(outputs) {
  const removedNames = [];
  for (const [name, , isShown] of outputs) {
    if (!(await isShown())) removedNames.push(name);
  }
  return removedNames;
}

for (const [cause, applyCause] of Object.entries(CAUSES)) {
  test(`${cause}: the author’s content leaves exactly the outputs that list this cause`, async () => {
    const fixture = await createFixture(cause);
    const outputs = listOutputs(fixture);
    assert.deepEqual(await findRemovedNames(outputs), []);

    await applyCause(fixture);

    const expectedNames = outputs.filter(([, causes]) => causes.includes(cause)).map(([name]) => name);
    assert.deepEqual(await findRemovedNames(outputs), expectedNames);
  });
}
