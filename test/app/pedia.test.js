import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { cityDay } from '@kinbite/rules/cityTime';
import sql from 'sql-template-tag';
import { keyOf } from '../../src/services/cache.js';
import { fetchPedia, PEDIA_PATH } from '../../src/services/pedia.js';
import {
  buildCreateReview,
  buildCreateVisit,
  buildDeleteReview,
  buildDeleteVisit,
  buildEditReview,
  buildEditVisit,
} from '../../src/services/writes.js';
import { computeTotals, createVisitSearch } from '../../src/utils/visits.js';
import { launchAppServices } from '../support/appServices.js';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const VISIT_COUNT = 2000;

/** One visit a day, each with a 40-character line. Every tenth review is detailed, with a 500-character body. */
async function createDinerWithLargePedia() {
  const diner = await kinbite.newDiner();
  const place = await kinbite.addPlace({ name: 'Parrillada del Puerto', area: 'Ciudad Vieja' });
  await kinbite.db.run(sql`
    WITH inserted AS (
      INSERT INTO visits (user_id, restaurant_id, visited_at)
      SELECT ${diner.id}, ${place.id}, now() - day_count * interval '1 day'
      FROM generate_series(1, ${VISIT_COUNT}::int) day_count
      RETURNING *, (current_date - visited_at::date) % 10 = 0 AS is_detailed)
    INSERT INTO reviews (user_id, restaurant_id, visit_id, kind, revisit, taste_score, line,
                         sweet_salty, spicy_salty, moist, body, written_on, created_at)
    SELECT user_id, restaurant_id, id, coalesce(kind, 'quick'), true, 4, repeat('x', 40),
           axis, axis, axis, body, visited_at, visited_at
    FROM inserted LEFT JOIN (VALUES ('detailed', 3, repeat('x', 500))) details (kind, axis, body) ON is_detailed`);
  return diner;
}

const syncPedia = ({ api, queryClient }) =>
  queryClient.fetchQuery({
    queryKey: keyOf(PEDIA_PATH),
    queryFn: () => fetchPedia({ api, queryClient }),
    meta: { persist: true },
    staleTime: 0,
  });

test('a 2,000-entry Pedia is restored whole after a restart, without a second download', async (context) => {
  const diner = await createDinerWithLargePedia();
  const app = await launchAppServices(context, kinbite, diner);
  await syncPedia(app);
  context.diagnostic(`Stored size: ${Buffer.byteLength(app.storage.contents())} bytes`);

  const restartedApp = await launchAppServices(context, kinbite, diner, { storage: app.storage });
  const { items } = await syncPedia(restartedApp);

  assert.equal(new Set(items.map((visit) => visit.id)).size, VISIT_COUNT);
  assert.deepEqual(restartedApp.requestLog, ['GET /me/visits/checksum']);
});

async function launchWithOneReview(context) {
  const diner = await kinbite.newDiner();
  await diner.reviewInDetail(await kinbite.addPlace({ name: '고추집' }));
  const app = await launchAppServices(context, kinbite, diner);
  const { items } = await syncPedia(app);
  return { diner, app, visit: items[0] };
}

function createUnsavedVisit({ restaurant }) {
  const now = kinbite.clock.now();
  const visitedOn = cityDay(now, kinbite.server.city.timeZone);
  return { id: randomUUID(), visitedAt: now.toISOString(), visitedOn, restaurant, review: null };
}

const WRITE_BUILDERS = {
  createVisit: (visit) => buildCreateVisit(createUnsavedVisit(visit)),
  editVisit: (visit) => buildEditVisit({ ...visit, visitedAt: '2024-03-09T01:00:00.000Z' }),
  deleteVisit: buildDeleteVisit,
  createReview: (visit) =>
    buildCreateReview(createUnsavedVisit(visit), { kind: 'quick', values: { revisit: true, tasteScore: 5 } }),
  editReview: (visit) => buildEditReview(visit, { values: { line: 'Edited' } }),
  deleteReview: buildDeleteReview,
};

for (const [type, buildWrite] of Object.entries(WRITE_BUILDERS)) {
  test(`the Pedia is not downloaded again after this phone’s ${type}`, async (context) => {
    const { app, visit } = await launchWithOneReview(context);

    await app.outbox.submit(buildWrite(visit));
    const requestCount = app.requestLog.length;
    await syncPedia(app);

    assert.deepEqual(app.requestLog.slice(requestCount), ['GET /me/visits/checksum']);
  });
}

test('another device’s review is downloaded even if this phone writes before it syncs', async (context) => {
  const { diner, app, visit } = await launchWithOneReview(context);
  await diner.review(await kinbite.addPlace(), { line: 'From the tablet' });

  await app.outbox.submit(buildDeleteVisit(visit));
  const { items } = await syncPedia(app);

  assert.deepEqual(
    items.map(({ review }) => review.line),
    ['From the tablet'],
  );
});

const CAFE = { id: 'cafe', name: 'Café Brasilero', area: 'Cordón', category: 'cafe' };
const KOREAN = { id: 'korean', name: '고추집', area: null, category: 'korean' };
const VISITS = [
  { restaurant: CAFE, review: { revisit: true, line: 'Best cortado', body: null } },
  { restaurant: CAFE, review: null },
  { restaurant: KOREAN, review: { revisit: false, line: '', body: '김치찌개가 너무 짰어요' } },
];

test('totals count distinct places, and take the revisit percentage over reviews only', () => {
  assert.deepEqual(computeTotals(VISITS), { visitCount: 3, placeCount: 2, revisitPercent: 50 });
});

const EXPECTED_INDEXES_BY_QUERY = { 'CAFE cordon': [0, 1], 'cortado brasil': [0], 찌개: [2], null: [] };

for (const [query, expectedIndexes] of Object.entries(EXPECTED_INDEXES_BY_QUERY)) {
  test(`searching "${query}" finds visits [${expectedIndexes}]`, () => {
    const searchVisits = createVisitSearch(VISITS, () => '');

    assert.deepEqual(
      searchVisits(query),
      expectedIndexes.map((index) => VISITS[index]),
    );
  });
}
