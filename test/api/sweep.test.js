import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sweep } from '@kinbite/server/jobs/sweep.js';
import dayjs from 'dayjs';
import sql, { raw } from 'sql-template-tag';
import { createPopulatedAccount } from '../support/accountData.js';
import { startKinbiteWithProvider } from '../support/social.js';

const DAY_HOURS = 24;
const RETENTION_HOURS = {
  sign_in_mails: { kept: 0, deleted: 1 },
  rate_limits: { kept: 23, deleted: 25 },
  spent_id_tokens: { kept: 23, deleted: 25 },
  activity_events: { kept: 13 * DAY_HOURS, deleted: 15 * DAY_HOURS },
  idempotency_keys: { kept: 89 * DAY_HOURS, deleted: 91 * DAY_HOURS },
  sessions: { kept: 89 * DAY_HOURS, deleted: 91 * DAY_HOURS },
};

const kinbite = await startKinbiteWithProvider();
after(kinbite.stop);

async function countRowsAfterSweep(table, elapsedHours) {
  await sweep(kinbite.db, dayjs(kinbite.clock.now()).add(elapsedHours, 'hour').toDate());
  return kinbite.db.value(sql`SELECT count(*)::int FROM ${raw(table)}`);
}

for (const [table, { kept, deleted }] of Object.entries(RETENTION_HOURS)) {
  test(`the sweep keeps ${table} at ${kept} hours and deletes them at ${deleted}`, async () => {
    await createPopulatedAccount(kinbite);

    assert.notEqual(await countRowsAfterSweep(table, kept), 0);
    assert.equal(await countRowsAfterSweep(table, deleted), 0);
  });
}
