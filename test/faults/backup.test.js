import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { prepareJobQueue } from '@kinbite/server/jobs/start.js';
import { joinChat } from '../support/chat.js';
import { apiClient } from '../support/client.js';
import { scratchDatabase } from '../support/database.js';
import { startKinbite } from '../support/kinbite.js';
import { tableForTwo } from '../support/tables.js';

let original;
let restored;
let restoredDatabase;
let restaurant;
let table;
let host;

/** Runs the commands that docs/production.md gives. */
function copyDatabase(sourceUrl, targetUrl) {
  const dump = execFileSync('pg_dump', ['--format=custom', sourceUrl], { maxBuffer: Infinity });
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${targetUrl}`], { input: dump });
}

before(async () => {
  [original, restoredDatabase] = await Promise.all([startKinbite(), scratchDatabase()]);
  await prepareJobQueue(original.db);
  restaurant = await original.addPlace({ name: '평양냉면' });
  ({ table, host } = await tableForTwo(original, { place: restaurant }));
  await host.review(restaurant, { line: 'Cold and clean' });
  await host.reviewInDetail(restaurant);
  const chat = await joinChat(original, host, table);
  await chat.say('See you at seven');

  copyDatabase(original.server.settings.DATABASE_URL, restoredDatabase.url);
  restored = await startKinbite({ settings: { DATABASE_URL: restoredDatabase.url } });
});

after(async () => {
  await Promise.all([original.stop(), restored?.stop()]);
  await restoredDatabase.drop();
});

test('a restored database gives an existing session the same responses', async () => {
  const restoredHost = apiClient(restored.url, host.session);
  const paths = [
    '/me',
    '/me/visits',
    '/recommendations',
    '/search?q=냉면&tab=name',
    `/restaurants/${restaurant.id}`,
    `/restaurants/${restaurant.id}/reviews`,
    `/mate-requests/${table.id}/messages`,
  ];

  for (const path of paths) assert.deepEqual(await restoredHost.get(path), await host.get(path), path);
});

test('a restored database updates its aggregates on a new review', async () => {
  const diner = await restored.newDiner();

  await diner.review(restaurant, { tasteScore: 2, revisit: false });

  const { summary } = await diner.get(`/restaurants/${restaurant.id}`);
  assert.deepEqual(summary, { count: 3, meanScore: 4, revisitPercent: 67 });
});
