import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPopulatedAccount, findTablesWithAccountData } from '../support/accountData.js';
import { banAccount, createAccount, createModerator } from '../support/accounts.js';
import { runCommand } from '../support/command.js';
import { startKinbiteWithProvider } from '../support/social.js';

const kinbite = await startKinbiteWithProvider();
after(kinbite.stop);

const runAdmin = (...args) =>
  runCommand('server/bin/admin.js', { args, env: { DATABASE_URL: kinbite.server.settings.DATABASE_URL } });

test('admin moderator grants the role, for an address in any letter case', async () => {
  const account = await createAccount(kinbite);

  const { code } = await runAdmin('moderator', account.email.toUpperCase());

  assert.equal(code, 0);
  assert.equal((await account.get('/me')).role, 'moderator');
});

test('admin diner revokes the role from an open session, given the account id', async () => {
  const moderator = await createModerator(kinbite);

  await runAdmin('diner', moderator.id);

  assert.equal((await moderator.try.get('/moderation/reports')).status, 403);
});

test('admin delete leaves nothing of a banned account but its queued confirmation mail', async () => {
  const { account } = await createPopulatedAccount(kinbite);
  await banAccount(await createModerator(kinbite), account);

  await runAdmin('delete', account.email);

  const tables = await findTablesWithAccountData(kinbite.db, account);
  assert.match(tables.join(), /^graphile_worker\.\w*jobs$/);
});

test('admin delete refuses an account that is not banned', async () => {
  const account = await createAccount(kinbite);

  const { code, output } = await runAdmin('delete', account.email);

  assert.equal(code, 1);
  assert.match(output, /not banned/);
  assert.equal((await account.try.get('/me')).status, 200);
});

test('admin names an unknown address', async () => {
  const { code, output } = await runAdmin('moderator', 'nobody@example.com');

  assert.equal(code, 1);
  assert.match(output, /^There is no account for nobody@example\.com/);
});

test('admin prints its usage for an unknown command', async () => {
  const { code, output } = await runAdmin('promote', 'nobody@example.com');

  assert.equal(code, 1);
  assert.match(output, /^Usage: npm run admin/);
});
