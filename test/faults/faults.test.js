import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { BUNDLED_PLACES_FILE } from '@kinbite/server/features/catalogue/prepare.js';
import sql from 'sql-template-tag';
import { scratchDatabase } from '../support/database.js';
import { startCluster } from './support/cluster.js';
import { FAULTS } from './support/faults.js';
import { startWorkload } from './support/workload.js';

let database;
let cluster;

before(async () => {
  database = await scratchDatabase();
  cluster = await startCluster(database.url);
});

after(async () => {
  await cluster?.stop();
  await database.drop();
});

test('two servers that start concurrently on an empty database seed it once', async () => {
  const { places } = JSON.parse(await readFile(BUNDLED_PLACES_FILE));

  assert.equal(await cluster.db.value(sql`SELECT count(*)::int FROM restaurants`), places.length);
  for (const server of cluster.servers) assert.deepEqual(await server.guest.get('/health'), { ready: true });
});

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test(`acknowledged writes are stored exactly once after ${faultName}`, async () => {
    const workload = await startWorkload(cluster, { tableCount: 2 });

    await injectFault(cluster, workload, { outageMs: 500 });

    await workload.stopAndVerify();
  });
}
