import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freePort } from '../../dev/server/ports.js';
import { localSettings } from '../../dev/server/settings.js';
import { runCommand } from '../support/command.js';

test('npm start names every missing setting', async () => {
  const { code, output } = await runCommand('server/index.js', { env: { PORT: '80a' } });
  assert.equal(code, 1);
  assert.match(output, /PORT must be a number/);
  for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'SESSION_SECRET', 'CONTACT_EMAIL']) {
    assert.ok(output.includes(`${name} is missing`), name);
  }
});

test('npm start says in one line that the database is unreachable', async () => {
  const closedPort = await freePort();
  const env = localSettings({
    PORT: await freePort(),
    DATABASE_URL: `postgres://kinbite@127.0.0.1:${closedPort}/kinbite`,
    SMTP_URL: `smtp://127.0.0.1:${closedPort}`,
  });
  const { code, output } = await runCommand('server/index.js', { env });
  assert.equal(code, 1);
  assert.match(output, /^PostgreSQL is not available: .*ECONNREFUSED.*$/);
});
