import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { freePort } from '../../dev/server/ports.js';
import { queryOnce } from '../../dev/server/postgres.js';
import { apiClient } from '../support/client.js';
import { runCommand, startCommand } from '../support/command.js';
import { scratchDatabase } from '../support/database.js';

async function devSettings(t) {
  const database = await scratchDatabase();
  t.after(database.drop);
  const ports = { PORT: await freePort(), APP_PORT: await freePort(), INBOX_PORT: await freePort() };
  return { database, env: { ...ports, DATABASE_URL: database.url } };
}

async function assertRefusedInOneLine(env, pattern) {
  const { code, output } = await runCommand('dev/run.js', { env });
  assert.match(output, pattern);
  assert.deepEqual([code, output.split('\n').length], [1, 1]);
}

test('npm run dev makes its database, serves API, inbox and app, and Ctrl-C stops them all', async (t) => {
  const { database, env } = await devSettings(t);
  await database.drop();
  const dev = startCommand('dev/run.js', { env });
  t.after(() => dev.stop());

  const output = await dev.printed(/API +http/);
  const [app, inbox, api] = ['App', 'Inbox', 'API'].map((name) => output.match(`${name} +(http\\S+)`)[1]);
  await apiClient(api).post('/auth/magic', { email: 'newcomer@example.com' });
  assert.match(String(await apiClient(inbox).get('/')), /newcomer@example\.com/);
  assert.match(String(await apiClient(app).get('/?platform=web')), /<title>Kinbite/);

  await dev.stop('SIGINT');
  for (const url of [app, inbox, api]) await assert.rejects(fetch(url), url);
});

test('npm run dev refuses a database that it did not set up', async (t) => {
  const { env } = await devSettings(t);
  await queryOnce(env.DATABASE_URL, 'CREATE TABLE users ()');
  await assertRefusedInOneLine(env, /did not set it up/);
});

test('npm run dev says how to name a database when it reaches none', async (t) => {
  const { env } = await devSettings(t);
  const DATABASE_URL = `postgres://kinbite@127.0.0.1:${await freePort()}/kinbite`;
  await assertRefusedInOneLine({ ...env, DATABASE_URL }, /Cannot use PostgreSQL.*set DATABASE_URL/);
});

test('npm run dev names a taken port and the setting that moves it', async (t) => {
  const { env } = await devSettings(t);
  const squatter = createServer().listen(env.APP_PORT, '127.0.0.1');
  t.after(() => squatter.close());
  await once(squatter, 'listening');
  await assertRefusedInOneLine(env, /is taken\. Set APP_PORT/);
});
