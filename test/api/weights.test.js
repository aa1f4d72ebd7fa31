import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startKinbite } from '../support/kinbite.js';
import { replayQuickReviews } from '../support/recomputation.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const CATEGORIES = ['korean', 'pizza'];

test('reset removes the activity boost', async () => {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace();
  const getMatch = async () => (await diner.get(`/restaurants/${place.id}`)).match;
  await diner.post('/activity', { type: 'view', restaurantId: place.id });
  assert.equal(await getMatch(), 59);

  await diner.post('/me/profile/reset', {});

  assert.equal(await getMatch(), 58);
});

test('reset keeps the Pedia', async () => {
  const diner = await kinbite.newDiner();
  const review = await diner.review(await kinbite.addPlace());

  await diner.post('/me/profile/reset', {});

  assert.deepEqual((await diner.all('/me/visits'))[0].review, review);
});

test('an out-of-range weight or an unknown category is refused', async () => {
  const diner = await kinbite.newDiner();

  for (const categoryWeights of [{ korean: 1.01 }, { korean: -0.01 }, { korean: '0.5' }, { martian: 0.5 }]) {
    assert.equal((await diner.try.patch('/me/profile/weights', { categoryWeights })).status, 422);
  }
});

// Each command applies the same change to the server and to `model`.
const COMMANDS = {
  async postReview({ diner, model, category, verdict }) {
    const visitId = randomUUID();
    const { id } = await diner.review(await kinbite.addPlace({ category }), { ...verdict, visitId });
    model.reviews.push({ id, visitId, category, ...verdict, isCounted: true });
  },
  async editReview({ diner, review, verdict }) {
    if (!review) return;
    await diner.patch(`/reviews/${review.id}`, verdict);
    Object.assign(review, verdict);
  },
  async deleteReview({ diner, model, review }) {
    if (!review) return;
    await diner.delete(`/reviews/${review.id}`);
    model.reviews = model.reviews.filter((other) => other !== review);
  },
  async deleteVisit({ diner, model, review }) {
    if (!review) return;
    await diner.delete(`/me/visits/${review.visitId}`);
    model.reviews = model.reviews.filter((other) => other !== review);
  },
  async stateCategory({ diner, model, category }) {
    await diner.put('/me/profile', { ...diner.profile, categories: [category] });
    model.statedCategory = category;
  },
  async setWeight({ diner, model, category, hundredths }) {
    await diner.patch('/me/profile/weights', { categoryWeights: { [category]: hundredths / 100 } });
    model.chosenWeights[category] = hundredths;
    for (const review of model.reviews) if (review.category === category) review.isCounted = false;
  },
  async resetLearning({ diner, model }) {
    await diner.post('/me/profile/reset', {});
    model.chosenWeights = {};
    for (const review of model.reviews) review.isCounted = false;
  },
};

function computeExpectedWeight({ statedCategory, chosenWeights, reviews }, category) {
  const initialHundredths = chosenWeights[category] ?? (category === statedCategory ? 70 : 30);
  const countedReviews = reviews.filter((review) => review.isCounted && review.category === category);
  return replayQuickReviews(initialHundredths, countedReviews);
}

const stepArbitrary = fc.record({
  command: fc.constantFrom(...Array(5).fill('postReview'), 'editReview', 'setWeight', ...Object.keys(COMMANDS)),
  category: fc.constantFrom(...CATEGORIES),
  verdict: fc.record({ revisit: fc.boolean(), tasteScore: fc.integer({ min: 1, max: 5 }) }),
  // The values near 0 and 100 exercise clamping, and 0.29 and 0.57 are not exact in floating point.
  hundredths: fc.constantFrom(0, 3, 29, 57, 98, 100),
  reviewIndex: fc.nat(99),
});

test('weights equal the model after every post, edit, delete, set weight and reset', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }), async (steps) => {
    const diner = await kinbite.newDiner();
    const model = { statedCategory: 'korean', chosenWeights: {}, reviews: [] };

    for (const step of steps) {
      const review = model.reviews[step.reviewIndex % model.reviews.length];
      await COMMANDS[step.command]({ ...step, diner, model, review });

      const { categoryWeights } = (await diner.get('/me')).profile;
      for (const category of CATEGORIES) {
        assert.equal(categoryWeights[category], computeExpectedWeight(model, category));
      }
    }
  });

  await fc.assert(property, { seed: 4, numRuns: 5, endOnFailure: true });
});
