import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boostedWeight, learnWeights, weightChange } from '@kinbite/rules/learning';
import { AXES, matchPercent, similarityPercent } from '@kinbite/rules/match';
import fc from 'fast-check';
import { seeded } from '../support/seed.js';

const taste = (sweetSalty, spicySalty, moist) => ({ sweetSalty, spicySalty, moist });

test('the match is 60% taste and 40% category, with an unrated taste counting half', () => {
  assert.equal(matchPercent({ taste: taste(1, 5, 3), tasteAvg: taste(1, 5, 3), weight: 70 }), 88);
  assert.equal(matchPercent({ taste: taste(1, 1, 1), tasteAvg: taste(5, 5, 5), weight: 0 }), 0);
  assert.equal(matchPercent({ taste: taste(1, 5, 3), tasteAvg: null, weight: 70 }), 58);
  assert.equal(matchPercent({ taste: taste(1, 5, 3), tasteAvg: null, weight: 30 }), 42);
});

test('the match rounds as whole-number arithmetic would', () => {
  const anyTaste = fc.tuple(...AXES.map(() => fc.integer({ min: 1, max: 5 }))).map((axes) => taste(...axes));
  const anyRatings = fc.array(anyTaste, { minLength: 1, maxLength: 50, size: 'max' });
  const property = fc.property(anyTaste, anyRatings, fc.nat(100), (mine, ratings, weight) => {
    const count = ratings.length;
    const sums = AXES.map((axis) => ratings.reduce((sum, rating) => sum + rating[axis], 0));
    const gaps = AXES.reduce((sum, axis, index) => sum + Math.abs(mine[axis] * count - sums[index]), 0);
    const exact = Math.floor((605 * count - 50 * gaps + 4 * weight * count) / (10 * count));
    assert.equal(matchPercent({ taste: mine, tasteAvg: taste(...sums.map((sum) => sum / count)), weight }), exact);
  });
  fc.assert(property, seeded(3000));
});

test('similarity runs from 0 for opposite tastes to 100 for equal ones', () => {
  assert.equal(similarityPercent(taste(1, 5, 1), taste(5, 1, 5)), 0);
  assert.equal(similarityPercent(taste(3, 5, 4), taste(3, 5, 3)), 92);
  assert.equal(similarityPercent(taste(2, 2, 2), taste(2, 2, 2)), 100);
});

test('a quick review moves a weight by its score and whether the diner would return', () => {
  const changes = (revisit) => [1, 2, 3, 4, 5].map((tasteScore) => weightChange({ tasteScore, revisit }));
  assert.deepEqual(changes(true), [0, 0, 5, 5, 5]);
  assert.deepEqual(changes(false), [-5, -5, 0, 5, 5]);
});

test('weights are clamped at each step, not at the end', () => {
  const loved = { category: 'korean', tasteScore: 5, revisit: true };
  const hated = { category: 'korean', tasteScore: 1, revisit: false };
  const quickReviews = [...Array(10).fill(loved), hated];
  const { korean, pizza, cafe } = learnWeights({ categories: ['korean'], chosenWeights: { cafe: 0 }, quickReviews });
  assert.deepEqual({ korean, pizza, cafe }, { korean: 95, pizza: 30, cafe: 0 });
});

test('activity adds 0.02 a time, 0.1 at most, and never passes 1', () => {
  assert.deepEqual([boostedWeight(30, 1), boostedWeight(30, 9), boostedWeight(95, 5)], [32, 40, 100]);
});
