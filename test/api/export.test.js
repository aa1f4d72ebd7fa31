import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EXPORT_SECTIONS } from '@kinbite/server/features/account/exportSections.js';
import { createPopulatedAccount, findTablesReferencingUsers } from '../support/accountData.js';
import { startKinbiteWithProvider } from '../support/social.js';

// These hold only ids or copies of exported records.
const DERIVED_TABLES = ['diner_ratings', 'idempotency_keys', 'reported_photos'];

const kinbite = await startKinbiteWithProvider();
after(kinbite.stop);
const { account, otherDiner, place } = await createPopulatedAccount(kinbite);
const exported = await account.get('/me/export');

test('every table that references users is exported or derived', async () => {
  const knownTables = [...Object.values(EXPORT_SECTIONS).map(({ table }) => table), ...DERIVED_TABLES];

  const missingTables = (await findTablesReferencingUsers(kinbite.db)).filter((table) => !knownTables.includes(table));

  assert.deepEqual(missingTables, []);
});

test('no section is empty for an account with a record of every kind', () => {
  const emptySections = Object.keys(EXPORT_SECTIONS).filter((name) => Object.keys(exported[name]).length === 0);

  assert.deepEqual(emptySections, []);
});

test('a review is exported with its photo and the name of its place', () => {
  const [review] = exported.reviews;

  assert.equal(review.line, account.marker);
  assert.match(exported.photos.find(({ reviewId }) => reviewId === review.id).image, /^data:image\/jpeg;base64,/);
  assert.equal(exported.restaurants.find(({ id }) => id === review.restaurantId).name, place.name);
});

test('the export reveals neither who reported nor who blocked the account', () => {
  assert.deepEqual(
    exported.reports.map(({ targetId }) => targetId),
    [otherDiner.id],
  );
  assert.deepEqual(
    exported.blocks.map(({ blockerId }) => blockerId),
    [account.id],
  );
});

test('the export holds no other diner’s e-mail address', () => {
  assert.ok(!JSON.stringify(exported).includes(otherDiner.email));
});
