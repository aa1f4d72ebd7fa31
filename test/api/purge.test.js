import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { purgeTime } from '@kinbite/rules/deletion';
import { purgeDueAccounts } from '@kinbite/server/features/account/purge.js';
import { prepareJobQueue, startJobs } from '@kinbite/server/jobs/start.js';
import sql from 'sql-template-tag';
import {
  createPopulatedAccount,
  findTablesContaining,
  findTablesReferencingUsers,
  findTablesWithAccountData,
} from '../support/accountData.js';
import { createAccount, createModerator, requestDeletion } from '../support/accounts.js';
import { targetOf } from '../support/reports.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startKinbiteWithProvider } from '../support/social.js';
import { waitUntil } from '../support/waitUntil.js';

const kinbite = await startKinbiteWithProvider();
after(kinbite.stop);
const { db, clock, inbox } = kinbite;
await prepareJobQueue(db);

const hasAccount = ({ id }) => db.value(sql`SELECT EXISTS (SELECT FROM users WHERE id = ${id})`);

const countSentConfirmations = ({ email }) =>
  inbox.mails.filter(({ to, subject }) => to === email && subject.includes('has been deleted')).length;

const countQueuedConfirmations = () =>
  db.value(sql`SELECT count(*)::int FROM graphile_worker.jobs WHERE task_identifier = 'sendLastMail'`);

const countBlockedQueries = () =>
  db.value(
    sql`SELECT count(*)::int FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );

/** Backdates the request in the database, because a server in another process does not share the test clock. */
async function requestOverdueDeletion(account) {
  await requestDeletion(account);
  await db.run(sql`UPDATE users SET deletion_requested_at = now() - interval '15 days' WHERE id = ${account.id}`);
}

async function runJobsUntilPurged(account) {
  const jobs = await startJobs(kinbite.server);
  try {
    await waitUntil(async () => !(await hasAccount(account)) && (await countQueuedConfirmations()) === 0);
  } finally {
    await jobs.stop();
  }
}

/** Runs `callback` while a row lock holds any purge of `account` in the middle of its transaction. */
const runWhilePurgeBlocked = (account, callback) =>
  db.transaction(async (tx) => {
    await tx.run(sql`SELECT FROM taste_profiles WHERE user_id = ${account.id} FOR UPDATE`);
    await callback();
  });

test('createPopulatedAccount fills every table that references users', async () => {
  const { account } = await createPopulatedAccount(kinbite);
  const filledTables = await findTablesContaining(db, [account.id]);

  const emptyTables = (await findTablesReferencingUsers(db)).filter((table) => !filledTables.includes(table));

  assert.deepEqual(emptyTables, []);
});

test('the purge job leaves no id, address, nickname or text of the account in any table', async () => {
  const { account } = await createPopulatedAccount(kinbite);
  await requestOverdueDeletion(account);

  await runJobsUntilPurged(account);

  assert.deepEqual(await findTablesWithAccountData(db, account), []);
});

test('a purge keeps other diners’ reviews and the totals of their place', async () => {
  const { account, otherDiner, place } = await createPopulatedAccount(kinbite);
  await requestOverdueDeletion(account);

  await purgeDueAccounts(db, clock.now());

  const reviews = await otherDiner.all(`/restaurants/${place.id}/reviews`);
  assert.deepEqual(
    reviews.map(({ author, likeCount }) => ({ authorId: author.id, likeCount })),
    [{ authorId: otherDiner.id, likeCount: 0 }],
  );
  assert.equal((await otherDiner.get(`/restaurants/${place.id}`)).summary.count, 1);
});

test('a purged moderator’s actions stay in the log without their name or reason', async () => {
  const moderator = await createModerator(kinbite);
  const target = targetOf('user', await createAccount(kinbite));
  const { id } = await moderator.post('/moderation/hides', { ...target, reason: 'Advertising' });
  await requestOverdueDeletion(moderator);

  await purgeDueAccounts(db, clock.now());

  const otherModerator = await createModerator(kinbite);
  const action = (await otherModerator.all('/moderation/actions')).find((entry) => entry.id === id);
  assert.equal(action.moderator, null);
  assert.equal(action.reason, null);
});

test('an account is purged at its purge time and not earlier', async () => {
  const account = await createAccount(kinbite);
  const dueAt = purgeTime((await requestDeletion(account)).deletionRequestedAt);

  await purgeDueAccounts(db, new Date(dueAt - 1));
  assert.equal(await hasAccount(account), true);

  await purgeDueAccounts(db, dueAt);
  assert.equal(await hasAccount(account), false);
});

test('a cancelled deletion is not purged', async () => {
  const account = await createAccount(kinbite);
  await requestOverdueDeletion(account);
  await account.delete('/me/deletion');

  await purgeDueAccounts(db, clock.now());

  assert.equal(await hasAccount(account), true);
});

test('two servers that purge one account concurrently send one confirmation', async (t) => {
  const account = await createAccount(kinbite);
  await requestOverdueDeletion(account);

  await runWhilePurgeBlocked(account, async () => {
    for (const serverCount of [1, 2]) {
      const jobs = await startJobs(kinbite.server);
      t.after(jobs.stop);
      await waitUntil(async () => (await countBlockedQueries()) >= serverCount);
    }
  });
  await waitUntil(() => db.value(sql`SELECT NOT EXISTS (SELECT FROM graphile_worker.jobs)`));

  assert.equal(countSentConfirmations(account), 1);
});

test('a purge that a server crash interrupted completes after a restart', async (t) => {
  const { account } = await createPopulatedAccount(kinbite);
  await requestOverdueDeletion(account);
  await runWhilePurgeBlocked(account, async () => {
    const server = await startServerProcess(kinbite);
    t.after(() => server.stop());
    await waitUntil(countBlockedQueries);
    await server.stop('SIGKILL');
  });
  assert.equal(await hasAccount(account), true);

  await runJobsUntilPurged(account);

  assert.deepEqual(await findTablesWithAccountData(db, account), []);
  assert.equal(countSentConfirmations(account), 1);
});
