import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { startInbox } from '../../dev/server/inbox.js';
import { freePort } from '../../dev/server/ports.js';
import { localSettings } from '../../dev/server/settings.js';
import { ROOT, startCommand } from '../support/command.js';
import { scratchDatabase } from '../support/database.js';
import { newDiner } from '../support/diners.js';

/** A tree with server/, rules/ and the installed libraries, but none of our other folders. */
async function copyServerAlone(folder) {
  await cp(join(ROOT, 'server'), join(folder, 'server'), { recursive: true });
  await mkdir(join(folder, 'node_modules'));
  for (const library of await readdir(join(ROOT, 'node_modules'))) {
    if (library !== '@kinbite')
      await symlink(join(ROOT, 'node_modules', library), join(folder, 'node_modules', library));
  }
  await cp(join(ROOT, 'rules'), join(folder, 'node_modules/@kinbite/rules'), { recursive: true });
}

test('the production server does its main job with dev/ deleted', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'kinbite-'));
  const [database, inbox] = await Promise.all([scratchDatabase(), startInbox(), copyServerAlone(folder)]);
  const env = localSettings({
    PORT: await freePort(),
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    LOG_LEVEL: 'info',
  });
  const server = startCommand(join(folder, 'server/index.js'), { env });
  t.after(async () => {
    await server.stop();
    await Promise.all([inbox.close(), database.drop(), rm(folder, { recursive: true })]);
  });
  await server.printed(/listening/);

  const diner = await newDiner({ url: env.PUBLIC_URL, inbox }, { categories: ['korean'] });
  const {
    items: [best],
  } = await diner.get('/recommendations');
  await diner.review(best);

  assert.deepEqual([best.category, best.match, best.summary.count], ['korean', 58, 0]);
  assert.equal((await diner.get(`/restaurants/${best.id}`)).match, 60);
  assert.equal((await server.stop('SIGTERM')).code, 0);
});
