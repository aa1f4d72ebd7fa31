import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { lockDiner } from '@kinbite/server/http/write.js';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import sql from 'sql-template-tag';
import { deleteUnsentData, deleteUnusedPhotos } from '../../src/services/accountData.js';
import {
  buildCreateReview,
  buildCreateVisit,
  buildDeleteVisit,
  buildEditReview,
  buildSetSaved,
} from '../../src/services/writes.js';
import { launchAppServices, sendOverHttp } from '../support/appServices.js';
import { MIDDLE_TASTE } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { waitUntil } from '../support/waitUntil.js';

const kinbite = await startKinbite();
after(kinbite.stop);
beforeEach(() => onlineManager.setOnline(false));

const places = await kinbite.addPlaces([{}, {}, {}]);
const [place] = places;

const DETAILS = {
  axes: MIDDLE_TASTE,
  body: 'A long lunch, and worth every minute.',
  photos: [{ uri: 'file:///first.jpg' }, { uri: 'file:///second.jpg' }],
};

const createVisit = (restaurant) => ({ id: randomUUID(), visitedAt: kinbite.clock.now().toISOString(), restaurant });

function buildReview(restaurant, fields = {}) {
  const visit = createVisit(restaurant);
  return buildCreateReview(visit, {
    kind: fields.body ? 'detailed' : 'quick',
    values: { revisit: true, tasteScore: 5, line: 'Queued', ...fields },
    writtenAt: visit.visitedAt,
    draftName: 'review',
  });
}

async function launchApp(context, options) {
  const diner = await kinbite.newDiner();
  return { diner, app: await launchAppServices(context, kinbite, diner, options) };
}

function restartApp(context, app, diner) {
  app.close();
  return launchAppServices(context, kinbite, diner, { storage: app.storage });
}

function reconnectApp(app) {
  onlineManager.setOnline(true);
  return app.outbox.flush();
}

/** An axios adapter that passes the request to `url` with index `requestIndex` to `fault`, and sends the others. */
function injectFault(url, fault, requestIndex = 0) {
  let requestCount = 0;
  return (config) => (config.url === url && requestCount++ === requestIndex ? fault(config) : sendOverHttp(config));
}

const dropRequest = (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
const dropResponse = (config) => sendOverHttp(config).then(() => dropRequest(config));

const listReviews = async (diner) => (await diner.all('/me/visits')).map((visit) => visit.review);
const listLines = async (diner) => (await listReviews(diner)).map((review) => review.line);
const countQueued = (app) => app.outbox.store.getState().writes.length;
const listDrafts = (app) => Object.values(app.drafts.store.getState());

async function assertSentOnce(app, diner) {
  assert.deepEqual(await listLines(diner), ['Queued']);
  assert.equal(countQueued(app), 0);
  assert.deepEqual(listDrafts(app), []);
}

test('offline writes are sent in order on reconnect', async (context) => {
  const { app } = await launchApp(context);
  const writes = [
    buildSetSaved(place, true),
    buildReview(place),
    buildSetSaved(place, false),
    buildCreateVisit(createVisit(place)),
  ];
  for (const write of writes) assert.deepEqual(await app.outbox.submit(write), { isQueued: true });

  await reconnectApp(app);

  assert.deepEqual(
    app.requestLog,
    writes.map(({ request }) => `${request.method} ${request.url}`),
  );
  assert.deepEqual([countQueued(app), listDrafts(app)], [0, []]);
});

test('a queued review survives a restart with its photos', async (context) => {
  const { app, diner } = await launchApp(context);
  await app.outbox.submit(buildReview(place, DETAILS));

  await reconnectApp(await restartApp(context, app, diner));

  const [review] = await listReviews(diner);
  assert.deepEqual([review.body, review.photoUrls.length], [DETAILS.body, 2]);
});

test('a review sent two days later keeps its writtenAt', async (context) => {
  const { app } = await launchApp(context);
  const write = buildReview(place);
  await app.outbox.submit(write);
  kinbite.clock.advance(2, 'day');

  await reconnectApp(app);

  const { items } = await app.api.get('/me/visits');
  assert.equal(items[0].review.createdAt, write.request.data.writtenAt);
});

test('an access token that expired offline is refreshed', async (context) => {
  const { app, diner } = await launchApp(context);
  await app.outbox.submit(buildReview(place));
  kinbite.clock.advance(1, 'hour');

  await reconnectApp(app);

  assert.deepEqual(app.requestLog, ['POST /reviews', 'POST /auth/refresh', 'POST /reviews']);
  await assertSentOnce(app, await kinbite.signIn(diner.email));
});

test('a review whose response is lost after the commit is stored once', async (context) => {
  const { app, diner } = await launchApp(context, { adapter: injectFault('/reviews', dropResponse) });
  await app.outbox.submit(buildReview(place));
  await reconnectApp(app);
  assert.equal(countQueued(app), 1);

  await app.outbox.flush();

  await assertSentOnce(app, diner);
});

test('a resend while the first request is still running stores one review', { timeout: 30_000 }, async (context) => {
  let firstResponse;
  function abandonRequest(config) {
    firstResponse = sendOverHttp(config);
    return dropRequest(config);
  }
  const countBlockedQueries = () =>
    kinbite.db.value(sql`
      SELECT count(*)::int FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  const { app, diner } = await launchApp(context, { adapter: injectFault('/reviews', abandonRequest) });
  await app.outbox.submit(buildReview(place));

  await kinbite.db.transaction(async (tx) => {
    await lockDiner(tx, diner.id);
    await reconnectApp(app);
    app.outbox.flush();
    await waitUntil(async () => (await countBlockedQueries()) === 2);
  });
  await Promise.all([firstResponse, app.outbox.flush()]);

  await assertSentOnce(app, diner);
});

test('a replay does not restore a review that was deleted meanwhile', async (context) => {
  const { app, diner } = await launchApp(context, { adapter: injectFault('/reviews', dropResponse) });
  const write = buildReview(place);
  await app.outbox.submit(write);
  await reconnectApp(app);
  onlineManager.setOnline(false);
  await diner.delete(`/me/visits/${write.visit.id}`);

  await reconnectApp(app);

  assert.deepEqual([await listReviews(diner), countQueued(app), listDrafts(app)], [[], 0, []]);
});

test('a retry resumes at the photo whose upload failed', async (context) => {
  const { app, diner } = await launchApp(context, { adapter: injectFault('/photos', dropResponse, 1) });
  await app.outbox.submit(buildReview(place, DETAILS));
  await reconnectApp(app);

  await app.outbox.flush();

  assert.deepEqual(app.requestLog, ['POST /photos', 'POST /photos', 'POST /photos', 'POST /reviews']);
  assert.equal(await kinbite.db.value(sql`SELECT count(*)::int FROM photos WHERE user_id = ${diner.id}`), 2);
});

const TRANSIENT_RESPONSES = {
  'a 503': { status: 503, data: { code: 'unavailable' } },
  'a 429': { status: 429, data: { code: 'rate_limited' } },
  'a captive portal’s 403': { status: 403, data: '<html>' },
};

for (const [name, response] of Object.entries(TRANSIENT_RESPONSES)) {
  test(`${name} leaves the write queued`, async (context) => {
    const adapter = (config) =>
      Promise.reject(new AxiosError(name, AxiosError.ERR_BAD_RESPONSE, config, null, response));
    const { app } = await launchApp(context, { adapter });
    await reconnectApp(app);

    assert.deepEqual(await app.outbox.submit(buildReview(place)), { isQueued: true });
  });
}

test('a failed write is retried without a change of connectivity', { timeout: 30_000 }, async (context) => {
  const { app, diner } = await launchApp(context, { adapter: injectFault('/reviews', dropRequest) });
  await reconnectApp(app);

  await app.outbox.submit(buildReview(place));
  await waitUntil(() => countQueued(app) === 0);

  await assertSentOnce(app, diner);
});

test('a refused write becomes a draft with the reason, and the queue continues', async (context) => {
  const { app, diner } = await launchApp(context);
  await diner.review(places[1], { line: 'From another phone' });
  for (const [index, restaurant] of places.entries())
    await app.outbox.submit(buildReview(restaurant, { line: `Review ${index}` }));

  await reconnectApp(app);

  assert.deepEqual(await listLines(diner), ['Review 2', 'Review 0', 'From another phone']);
  const [draft] = listDrafts(await restartApp(context, app, diner));
  assert.equal(draft.values.line, 'Review 1');
  assert.match(draft.refusal.message, /already wrote this kind of review/);
});

test('a refused write does not overwrite a newer draft of the same name', async (context) => {
  const { app } = await launchApp(context);
  await app.outbox.submit(buildReview({ id: randomUUID() }, { line: 'Refused' }));
  await app.drafts.saveDraft('review', { values: { line: 'Newer' } });

  await reconnectApp(app);

  assert.deepEqual(
    listDrafts(app).map((draft) => draft.values.line),
    ['Newer', 'Refused'],
  );
});

test('a queued review can be edited before it is sent', async (context) => {
  const { app, diner } = await launchApp(context);
  const write = buildReview(place);
  await app.outbox.submit(write);
  await app.outbox.submit(buildEditReview(write.visit, { values: { line: 'Edited' }, draftName: 'edit' }));

  await reconnectApp(app);

  assert.deepEqual(await listLines(diner), ['Edited']);
});

test('a review whose visit is deleted offline is never posted', async (context) => {
  const { app } = await launchApp(context);
  const write = buildReview(place);
  await app.outbox.submit(write);
  await app.outbox.submit(buildDeleteVisit(write.visit));

  await reconnectApp(app);

  assert.deepEqual(app.requestLog, [`DELETE /me/visits/${write.visit.id}`]);
  assert.deepEqual(listDrafts(app), []);
});

test('another account sees and sends none of the first account’s data', async (context) => {
  const { app } = await launchApp(context);
  await app.outbox.submit(buildReview(place));
  await app.drafts.saveDraft('review', { values: { line: 'Private' } });

  const nextApp = await restartApp(context, app, await kinbite.newDiner());
  await reconnectApp(nextApp);

  assert.deepEqual([nextApp.requestLog, countQueued(nextApp), listDrafts(nextApp)], [[], 0, []]);
});

test('sending stops when another account signs in during a flush', async (context) => {
  const nextDiner = await kinbite.newDiner();
  async function switchAccount(config) {
    const response = await sendOverHttp(config);
    await app.session.getState().begin(nextDiner.session);
    return response;
  }
  const { app } = await launchApp(context, { adapter: injectFault('/reviews', switchAccount) });
  for (const restaurant of places) await app.outbox.submit(buildReview(restaurant));

  await reconnectApp(app);

  assert.deepEqual(app.requestLog, ['POST /reviews']);
  assert.deepEqual(await listReviews(nextDiner), []);
});

test('queued writes survive a forced sign-out and are sent when the account returns', async (context) => {
  const { app, diner } = await launchApp(context);
  await app.outbox.submit(buildReview(place));
  await diner.post('/auth/sign-out', { everywhere: true });
  await reconnectApp(app);
  assert.equal(app.session.getState().userId, null);

  const returningDiner = await kinbite.signIn(diner.email);
  const nextApp = await restartApp(context, app, returningDiner);
  await nextApp.outbox.flush();

  await assertSentOnce(nextApp, returningDiner);
});

test('submit rejects if storage cannot hold the write', async (context) => {
  const storage = memoryStorage();
  const { app } = await launchApp(context, { storage });
  storage.setItem = () => Promise.reject(new Error('Disk is full'));

  await assert.rejects(app.outbox.submit(buildReview(place)), /Disk is full/);

  assert.equal(countQueued(app), 0);
});

test('deleteUnusedPhotos keeps the photos of drafts and queued reviews', async (context) => {
  const { app } = await launchApp(context);
  await app.outbox.submit(buildReview(place, DETAILS));
  await app.drafts.saveDraft('review', { values: { photos: [{ uri: 'file:///draft.jpg' }] } });
  let deletedNames;
  const deleteWhere = (predicate) => (deletedNames = ['first.jpg', 'draft.jpg', 'unused.jpg'].filter(predicate));

  await deleteUnusedPhotos({ storage: app.storage, photoFiles: { deleteWhere } });

  assert.deepEqual(deletedNames, ['unused.jpg']);
});

test('deleteUnsentData deletes the stored drafts, queued writes and their photos', async (context) => {
  const { diner, app } = await launchApp(context);
  await app.outbox.submit(buildReview(place, DETAILS));
  await app.drafts.saveDraft('review', { values: { photos: [{ uri: 'file:///draft.jpg' }] } });
  let deletedNames;
  const deleteWhere = (predicate) => (deletedNames = ['first.jpg', 'draft.jpg'].filter(predicate));

  await deleteUnsentData({ ...app, photoFiles: { deleteWhere } });

  const nextApp = await restartApp(context, app, diner);
  assert.equal(countQueued(nextApp), 0);
  assert.deepEqual(listDrafts(nextApp), []);
  assert.deepEqual(deletedNames, ['first.jpg', 'draft.jpg']);
});

test('a write that is cleared in flight and then refused leaves no draft', async (context) => {
  const clearAndSend = (config) => app.outbox.clear().then(() => sendOverHttp(config));
  const { diner, app } = await launchApp(context, { adapter: injectFault('/reviews', clearAndSend) });
  await app.outbox.submit(buildReview(place));
  await diner.post('/me/deletion', {});

  await reconnectApp(app);

  assert.deepEqual(listDrafts(app), []);
});
