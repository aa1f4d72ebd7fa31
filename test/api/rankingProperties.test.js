import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceMetres } from '@kinbite/rules/geo';
import { weightChange } from '@kinbite/rules/learning';
import { AXES, matchPercent } from '@kinbite/rules/match';
import { scanAllPlaces } from '@kinbite/server/features/ranking/matchQueries.js';
import { searchBuckets } from '@kinbite/server/features/ranking/topMatches.js';
import { byCategory } from '@kinbite/rules/categories';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { addCrowdedDistrict, DISTRICT } from '../support/crowdedDistrict.js';
import { startKinbite } from '../support/kinbite.js';
import { seeded } from '../support/seed.js';

const kinbite = await startKinbite();
const { db } = kinbite;
after(kinbite.stop);

const district = await addCrowdedDistrict(kinbite);

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const scale = fc.integer({ min: 1, max: 5 });
const taste = fc.record({ sweetSalty: scale, spicySalty: scale, moist: scale });
const category = fc.constantFrom(...DISTRICT.categories);
const place = fc.nat(district.length - 1).map((index) => district[index]);
const rating = fc.record({ tasteScore: scale, revisit: fc.boolean() });
const circle = fc
  .tuple(place, fc.constantFrom(0.5, 1, 2.5, 4, 5))
  .map(([{ lat, lng }, radiusKm]) => ({ lat, lng, radiusKm }));
const viewer = fc.record({ profile: taste, weights: fc.record(byCategory(() => fc.nat(20).map((step) => 5 * step))) });
const history = fc.record({
  taste,
  categories: fc.uniqueArray(category, { minLength: 1 }),
  reviews: fc.uniqueArray(fc.tuple(place, rating), { selector: ([{ id }]) => id, maxLength: 4 }),
  saves: fc.uniqueArray(place, { maxLength: 6 }),
});

const checkProperty = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { ...seeded(numRuns), endOnFailure: true });
const buildPath = (path, query) => `${path}?${new URLSearchParams(JSON.parse(JSON.stringify(query)))}`;
const getIds = (places) => places.map(({ id }) => id);

async function createDiner({ taste, categories, reviews, saves }) {
  const diner = await kinbite.newDiner({ ...taste, categories });
  for (const review of reviews) await diner.review(...review);
  for (const { id } of saves) await diner.put(`/me/saved/${id}`, {});
  return diner;
}

async function rankByBruteForce(diner, { reviews, saves }, query) {
  const { profile } = await diner.get('/me');
  const findReview = ({ id }) => reviews.find(([reviewed]) => reviewed.id === id)?.[1];
  const passesFilters = (row) =>
    (!query.radiusKm || distanceMetres(query, row) <= 1000 * query.radiusKm) &&
    (!query.category || row.category === query.category) &&
    (!query.area || row.area === query.area) &&
    (!query.company || row.betterWithCompany === (query.company === 'together')) &&
    (!query.saved || getIds(saves).includes(row.id)) &&
    (!query.notBeen || !findReview(row)) &&
    (!query.hideWouldNotReturn || findReview(row)?.revisit !== false);
  const rows = await db.rows(sql`SELECT * FROM restaurants WHERE listed`);
  return rows.filter(passesFilters).map((row) => {
    const weight = Math.round(100 * profile.categoryWeights[row.category]);
    return { id: row.id, match: matchPercent({ taste: profile, tasteAvg: row.moist && row, weight }) };
  });
}

async function assertAgrees(path, history, query, limits) {
  const diner = await createDiner(history);
  const expected = await rankByBruteForce(diner, history, query);
  const actual = await diner.all(buildPath(path, { ...query, limit: limits.large }));
  const firstPage = await diner.get(buildPath(path, { ...query, limit: limits.small }));

  assert.deepEqual(getIds(actual).sort(), getIds(expected).sort());
  assert.deepEqual(
    actual.map(({ match }) => match),
    expected.map(({ match }) => match).sort((a, b) => b - a),
  );
  assert.deepEqual(getIds(firstPage.items), getIds(actual.slice(0, limits.small)));
  assert.equal(firstPage.fallback, false);
}

test('SQL gives the same match and sentiment as the rules', () =>
  checkProperty(
    400,
    taste,
    fc.array(taste, { maxLength: 12 }),
    fc.nat(100),
    rating,
    async (own, rated, weight, review) => {
      const meanOf = (axis) => rated.reduce((sum, axes) => sum + axes[axis], 0) / rated.length;
      const tasteAvg = rated.length ? Object.fromEntries(AXES.map((axis) => [axis, meanOf(axis)])) : null;
      const gap = tasteAvg && AXES.reduce((sum, axis) => sum + Math.abs(own[axis] - tasteAvg[axis]), 0);
      assert.deepEqual(
        await db.row(
          sql`SELECT match_percent(${gap}, ${weight}), review_sentiment(${review.tasteScore}, ${review.revisit})`,
        ),
        {
          matchPercent: matchPercent({ taste: own, tasteAvg, weight }),
          reviewSentiment: Math.sign(weightChange(review)),
        },
      );
    },
  ));

test('the bucket search returns the same places as a full scan, in the same tie order', () =>
  checkProperty(150, viewer, maybe(circle), fc.integer({ min: 1, max: 300 }), async (viewer, circle, limit) => {
    const expected = await scanAllPlaces(db, viewer, { circle }, limit);

    const actual = await searchBuckets(db, viewer, { circle }, limit);

    assert.deepEqual(actual.places, expected.places);
    if (actual.numbers) assert.deepEqual(new Set(actual.numbers), new Set(expected.numbers));
  }));

test('For you agrees with brute force under any filters', () => {
  const filters = fc.record({
    category: maybe(category),
    area: maybe(fc.constantFrom(...DISTRICT.areas)),
    company: maybe(fc.constantFrom('alone', 'together')),
    notBeen: fc.boolean(),
    hideWouldNotReturn: fc.boolean(),
  });
  return checkProperty(15, history, filters, maybe(circle), fc.nat(30), (history, filters, circle, more) =>
    assertAgrees('/recommendations', history, { ...filters, ...circle }, { small: 1 + more, large: 100 }),
  );
});

test('nearby agrees with brute force', () =>
  checkProperty(15, history, circle, maybe(category), maybe(fc.boolean()), (history, circle, category, saved) =>
    assertAgrees('/restaurants/nearby', history, { ...circle, category, saved }, { small: 5, large: 200 }),
  ));

test('paging shows each place once, whatever is opened and reviewed between pages', () => {
  const interleavedWrites = fc.infiniteStream(fc.record({ place, rating, axes: taste }), { noHistory: true });
  return checkProperty(2, history, interleavedWrites, async (history, steps) => {
    const [diner, other] = await Promise.all([createDiner(history), kinbite.newDiner()]);
    const shown = [];
    let cursor;
    do {
      const page = await diner.get(buildPath('/recommendations', { cursor, limit: 100, hideWouldNotReturn: false }));
      shown.push(...getIds(page.items));
      cursor = page.nextCursor;

      const { place, rating, axes } = steps.next().value;
      await diner.post('/activity', { type: 'view', restaurantId: place.id });
      await diner.reviewInDetail(page.items[0], { ...rating, axes });
      await other.reviewInDetail(page.items.at(-1), { ...rating, axes });
      await diner.try.post('/reviews', { restaurantId: place.id, kind: 'quick', ...rating });
    } while (cursor);

    assert.deepEqual(shown.sort(), getIds(await rankByBruteForce(diner, history, {})).sort());
  });
});
