import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceMetres } from '@kinbite/rules/geo';
import { weightChange } from '@kinbite/rules/learning';
import { AXES, matchPercent } from '@kinbite/rules/match';
import { findBestFrom, findBestOfAll } from '@kinbite/server/features/ranking/matchQueries.js';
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
const verdict = fc.record({ tasteScore: scale, revisit: fc.boolean() });
const circle = fc
  .tuple(place, fc.constantFrom(0.5, 1, 2.5, 4, 5))
  .map(([{ lat, lng }, radiusKm]) => ({ lat, lng, radiusKm }));
const history = fc.record({
  taste,
  categories: fc.uniqueArray(category, { minLength: 1 }),
  reviews: fc.uniqueArray(fc.tuple(place, verdict), { selector: ([{ id }]) => id, maxLength: 4 }),
  saves: fc.uniqueArray(place, { maxLength: 6 }),
});

const check = (numRuns, ...property) =>
  fc.assert(fc.asyncProperty(...property), { ...seeded(numRuns), endOnFailure: true });
const pathOf = (path, query) => `${path}?${new URLSearchParams(JSON.parse(JSON.stringify(query)))}`;
const idsOf = (places) => places.map(({ id }) => id);

async function dinerWith({ taste, categories, reviews, saves }) {
  const diner = await kinbite.newDiner({ ...taste, categories });
  for (const review of reviews) await diner.review(...review);
  for (const { id } of saves) await diner.put(`/me/saved/${id}`, {});
  return diner;
}

async function bruteForce(diner, { reviews, saves }, query) {
  const { profile } = await diner.get('/me');
  const reviewOf = ({ id }) => reviews.find(([reviewed]) => reviewed.id === id)?.[1];
  const passes = (row) =>
    (!query.radiusKm || distanceMetres(query, row) <= 1000 * query.radiusKm) &&
    (!query.category || row.category === query.category) &&
    (!query.area || row.area === query.area) &&
    (!query.company || row.betterWithCompany === (query.company === 'together')) &&
    (!query.saved || idsOf(saves).includes(row.id)) &&
    (!query.notBeen || !reviewOf(row)) &&
    (!query.hideWouldNotReturn || reviewOf(row)?.revisit !== false);
  const rows = await db.rows(sql`SELECT * FROM restaurants WHERE listed`);
  return rows.filter(passes).map((row) => {
    const weight = Math.round(100 * profile.categoryWeights[row.category]);
    return { id: row.id, match: matchPercent({ taste: profile, tasteAvg: row.moist && row, weight }) };
  });
}

async function assertAgrees(path, history, query, limits) {
  const diner = await dinerWith(history);
  const expected = await bruteForce(diner, history, query);
  const listed = await diner.all(pathOf(path, { ...query, limit: limits.large }));
  const firstPage = await diner.get(pathOf(path, { ...query, limit: limits.small }));

  assert.deepEqual(idsOf(listed).sort(), idsOf(expected).sort());
  assert.deepEqual(
    listed.map(({ match }) => match),
    expected.map(({ match }) => match).sort((a, b) => b - a),
  );
  assert.deepEqual(idsOf(firstPage.items), idsOf(listed.slice(0, limits.small)));
  assert.equal(firstPage.fallback, false);
}

test('SQL gives the same match and verdict as the rules', () =>
  check(400, taste, fc.array(taste, { maxLength: 12 }), fc.nat(100), verdict, async (own, rated, weight, review) => {
    const meanOf = (axis) => rated.reduce((sum, axes) => sum + axes[axis], 0) / rated.length;
    const tasteAvg = rated.length ? Object.fromEntries(AXES.map((axis) => [axis, meanOf(axis)])) : null;
    const gap = tasteAvg && AXES.reduce((sum, axis) => sum + Math.abs(own[axis] - tasteAvg[axis]), 0);
    assert.deepEqual(
      await db.row(sql`SELECT match_percent(${gap}, ${weight}), verdict(${review.tasteScore}, ${review.revisit})`),
      { matchPercent: matchPercent({ taste: own, tasteAvg, weight }), verdict: Math.sign(weightChange(review)) },
    );
  }));

test('reading down to a floor finds what reading everything does, ties included', () =>
  check(
    150,
    taste,
    fc.func(fc.nat(20)),
    fc.nat(100),
    fc.nat(300),
    maybe(circle),
    async (profile, stepsOf, floor, more, circle) => {
      const viewer = { profile, weights: byCategory((key) => 5 * stepsOf(key)) };
      const all = await findBestOfAll(db, viewer, { circle }, 1 + more);
      assert.deepEqual(
        await findBestFrom(db, viewer, { circle }, 1 + more, floor),
        all.filter(({ match }) => match >= floor),
      );
    },
  ));

test('For you agrees with brute force under any filters', () => {
  const filters = fc.record({
    category: maybe(category),
    area: maybe(fc.constantFrom(...DISTRICT.areas)),
    company: maybe(fc.constantFrom('alone', 'together')),
    notBeen: fc.boolean(),
    hideWouldNotReturn: fc.boolean(),
  });
  return check(15, history, filters, maybe(circle), fc.nat(30), (history, filters, circle, more) =>
    assertAgrees('/recommendations', history, { ...filters, ...circle }, { small: 1 + more, large: 100 }),
  );
});

test('nearby agrees with brute force', () =>
  check(15, history, circle, maybe(category), maybe(fc.boolean()), (history, circle, category, saved) =>
    assertAgrees('/restaurants/nearby', history, { ...circle, category, saved }, { small: 5, large: 200 }),
  ));

test('paging shows each place once, whatever is opened and reviewed between pages', () => {
  const meddling = fc.infiniteStream(fc.record({ place, verdict, axes: taste }), { noHistory: true });
  return check(2, history, meddling, async (history, steps) => {
    const [diner, other] = await Promise.all([dinerWith(history), kinbite.newDiner()]);
    const shown = [];
    let cursor;
    do {
      const page = await diner.get(pathOf('/recommendations', { cursor, limit: 100, hideWouldNotReturn: false }));
      shown.push(...idsOf(page.items));
      cursor = page.nextCursor;

      const { place, verdict, axes } = steps.next().value;
      await diner.post('/activity', { type: 'view', restaurantId: place.id });
      await diner.reviewInDetail(page.items[0], { ...verdict, axes });
      await other.reviewInDetail(page.items.at(-1), { ...verdict, axes });
      await diner.try.post('/reviews', { restaurantId: place.id, kind: 'quick', ...verdict });
    } while (cursor);

    assert.deepEqual(shown.sort(), idsOf(await bruteForce(diner, history, {})).sort());
  });
});
