import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const newDiners = (count) => Promise.all(Array.from({ length: count }, () => kinbite.newDiner()));
const idsOf = (reviews) => reviews.map(({ id }) => id);

/** A place with a quick review by each of three diners, oldest first. */
async function reviewedPlace() {
  const [place, diners] = await Promise.all([kinbite.addPlace(), newDiners(3)]);
  const reviews = [];
  for (const diner of diners) reviews.push(await diner.review(place));
  return { place, diners, reviews, list: `/restaurants/${place.id}/reviews?kind=quick` };
}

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

test('other diners learn a review’s date and not its time, even from the cursor', async () => {
  const { diners, reviews, list } = await reviewedPlace();
  await diners[2].patch(`/reviews/${reviews[2].id}`, { line: 'On second thoughts' });

  const { items, nextCursor } = await diners[0].get(`${list}&limit=1`);

  assert.deepEqual([items[0].createdAt, items[0].edited], [reviews[2].writtenOn, true]);
  const position = Buffer.from(JSON.parse(Buffer.from(nextCursor, 'base64url')), 'base64url');
  assert.doesNotMatch(JSON.stringify(items) + position, /\d\d:\d\d/);
  const altered = Buffer.from(JSON.stringify(position.reverse().toString('base64url'))).toString('base64url');
  assert.equal((await diners[0].try.get(`${list}&cursor=${altered}`)).status, 422);
});

test('paging goes on from a review that was deleted meanwhile', async () => {
  const { diners, reviews, list } = await reviewedPlace();
  const { nextCursor } = await diners[0].get(`${list}&limit=2`);

  await diners[1].delete(`/reviews/${reviews[1].id}`);

  assert.deepEqual(idsOf(await diners[0].all(`${list}&cursor=${nextCursor}`)), [reviews[0].id]);
});

test('a like counts once, can be taken back, and leads only under “Most liked”', async () => {
  const { diners, reviews, list } = await reviewedPlace();
  const [oldest, middle, newest] = idsOf(reviews);
  const like = `/reviews/${oldest}/like`;

  await diners[1].put(like);
  assert.deepEqual(await diners[1].put(like), { id: oldest, likeCount: 1, liked: true });
  assert.equal((await diners[0].try.put(like)).body.code, 'own_review');

  assert.deepEqual(idsOf(await diners[2].all(list)), [newest, middle, oldest]);
  assert.deepEqual(idsOf(await diners[2].all(`${list}&sort=liked`)), [oldest, newest, middle]);
  assert.deepEqual(await diners[1].delete(like), { id: oldest, likeCount: 0, liked: false });
});

test('a blocked author leaves the blocker’s lists, and no count', async () => {
  const { place, diners, reviews, list } = await reviewedPlace();
  const [blocker, blocked] = diners;
  await kinbite.db.run(sql`INSERT INTO blocks VALUES (${blocker.id}, ${blocked.id}, ${kinbite.clock.now()})`);

  for (const sort of ['similar', 'liked']) {
    assert.deepEqual(idsOf(await blocker.all(`${list}&sort=${sort}&limit=1`)), [reviews[2].id, reviews[0].id]);
  }
  assert.equal((await blocked.all(list)).length, 3);
  assert.equal((await blocker.get(`/restaurants/${place.id}/compare`)).everyone.count, 3);
});

test('a place with no reviews has nothing to compare, and an unknown one is not found', async () => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const nothing = { count: 0, meanScore: null, revisitPercent: null, scores: [0, 0, 0, 0, 0] };

  assert.deepEqual(await diner.get(`/restaurants/${place.id}/compare`), { everyone: nothing, likeYou: nothing });
  for (const part of ['reviews', 'compare']) {
    assert.equal((await diner.try.get(`/restaurants/${randomUUID()}/${part}`)).status, 404);
  }
});
