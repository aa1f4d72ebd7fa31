import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { computeExpectedWeight, expectedOfPlace, readRawReviews } from '../support/recomputation.js';
import { hideReview } from '../support/reviews.js';

const kinbite = await startKinbite();
const { db } = kinbite;
after(kinbite.stop);

const CATEGORIES = ['korean', 'korean', 'pizza'];
const DINERS = 4;
const DAYS = 4;

const scale = fc.integer({ min: 1, max: 5 });
const taste = fc.record({ sweetSalty: scale, spicySalty: scale, moist: scale });
const pick = (items, choice) => items[choice % items.length];
const ownReview = ({ diner, posted, choice }) =>
  pick(
    posted.filter(({ author }) => author.id === diner.id),
    choice,
  );

async function post({ diner, places, posted, choice, verdict }, details) {
  const reply = await diner.try.post('/reviews', { restaurantId: pick(places, choice).id, ...verdict, ...details });
  if (reply.status === 201) posted.push(reply.body);
  return reply;
}

const ACTIONS = {
  postQuick: (step) => post(step, { kind: 'quick' }),
  postDetailed: (step) => post(step, { kind: 'detailed', axes: step.axes, body: 'Twenty letters and then some.' }),
  edit(step, review = ownReview(step)) {
    const changes = { ...step.verdict, ...(review?.axes && { axes: step.axes }) };
    return review && step.diner.try.patch(`/reviews/${review.id}`, changes);
  },
  delete: (step, review = ownReview(step)) => review && step.diner.try.delete(`/reviews/${review.id}`),
  like: ({ diner, anyReview }) => anyReview && diner.try.put(`/reviews/${anyReview.id}/like`),
  unlike: ({ diner, anyReview }) => anyReview && diner.try.delete(`/reviews/${anyReview.id}/like`),
  changeTaste: ({ diner, axes }) => diner.try.put('/me/profile', { ...diner.profile, ...axes }),
  hide: ({ anyReview }) => anyReview && hideReview(kinbite, anyReview),
  async leaveOrReturn({ diner, choice }) {
    await db.run(
      sql`UPDATE users SET deletion_requested_at = ${choice % 3 ? null : new Date()} WHERE id = ${diner.id}`,
    );
  },
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('postQuick', 'postQuick', 'postDetailed', 'like', 'like', ...Object.keys(ACTIONS)),
    who: fc.nat(DINERS - 1),
    choice: fc.nat(999),
    axes: taste,
    verdict: fc.record({
      revisit: fc.boolean(),
      tasteScore: scale,
      company: fc.constantFrom('alone', 'together', null),
    }),
  }),
  { minLength: 20, maxLength: 30 },
);

async function assertExact({ reader, diners, places }) {
  const reviews = await readRawReviews(db);
  const summarised = ({ id, similarity, likeCount }) => ({ id, similarity, likeCount });

  for (const { id } of places) {
    const listed = async (query) => (await reader.all(`/restaurants/${id}/reviews?limit=4&${query}`)).map(summarised);
    const { tasteAvg, summary, reviewCounts, betterWithCompany } = await reader.get(`/restaurants/${id}`);
    const shown = {
      ...{ tasteAvg, summary, reviewCounts, betterWithCompany },
      comparison: await reader.get(`/restaurants/${id}/compare`),
      similarFirst: await listed('sort=similar'),
      quickOnly: await listed('kind=quick'),
      mostLiked: await listed('sort=liked'),
    };
    assert.deepEqual(shown, expectedOfPlace(reviews, id, reader.profile));
  }

  for (const diner of diners) {
    const { categoryWeights } = (await diner.get('/me')).profile;
    for (const category of CATEGORIES)
      assert.equal(categoryWeights[category], computeExpectedWeight(reviews, diner, category));
  }
}

test('tasteAvg, Compare, lists, likes and weights equal a recomputation after any concurrent writes', async () => {
  const history = fc.array(steps, { minLength: DAYS, maxLength: DAYS });

  const staysExact = fc.asyncProperty(taste, history, async (readerTaste, days) => {
    const [reader, ...diners] = await Promise.all([readerTaste, ...Array(DINERS).fill({})].map(kinbite.newDiner));
    const places = await kinbite.addPlaces(CATEGORIES.map((category) => ({ category })));
    const posted = [];
    const take = (step) =>
      ACTIONS[step.action]({ ...step, diner: diners[step.who], places, posted, anyReview: pick(posted, step.choice) });

    for (const day of days) {
      kinbite.clock.advance(1, 'day');
      await Promise.all([reader, ...diners].map((diner) => diner.refresh()));
      const replies = await Promise.all(day.map(take));
      assert.deepEqual(
        replies.filter((reply) => reply?.status >= 500),
        [],
      );
      await assertExact({ reader, diners, places });
    }
    assert.ok(posted.length > 0);

    await db.run(sql`DELETE FROM users WHERE id = ${diners.pop().id}`);
    await assertExact({ reader, diners, places });
  });

  await fc.assert(staysExact, { seed: 4, numRuns: 6, endOnFailure: true });
});
