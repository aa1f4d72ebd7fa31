import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { freePort } from '../../dev/server/ports.js';
import { localSettings } from '../../dev/server/settings.js';
import { joinChat } from '../support/chat.js';
import { startCommand } from '../support/command.js';
import { startKinbite } from '../support/kinbite.js';
import { decide, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite({ settings: { LOG_LEVEL: 'error' } });
const { DATABASE_URL, SMTP_URL } = kinbite.server.settings;
const env = localSettings({ DATABASE_URL, SMTP_URL, PORT: await freePort(), LOG_LEVEL: 'info' });
const otherProcess = startCommand('server/index.js', { env });
await otherProcess.printed(/listening/);
after(() => otherProcess.stop().then(kinbite.stop));

/** Every call and the host's socket go to this process. The guest's socket goes to the other. */
async function chatAcrossProcesses() {
  const seated = await tableForTwo(kinbite);
  const hostRoom = await joinChat(kinbite, seated.host, seated.table);
  const guestRoom = await joinChat({ url: env.PUBLIC_URL }, seated.guest, seated.table);
  await guestRoom.say('Hello');
  await hostRoom.heard({ text: 'Hello' });
  return { ...seated, hostRoom, guestRoom };
}

const WAYS_OUT = {
  leaves: ['left', ({ guest, application }) => decide(guest, application, 'withdrawn')],
  'is removed': ['left', ({ host, application }) => decide(host, application, 'declined')],
  'is blocked': ['left', ({ host, guest }) => host.put(`/me/blocks/${guest.id}`)],
  'signs out': ['signed_out', ({ guest }) => guest.post('/auth/sign-out', {})],
  'asks for deletion': ['signed_out', ({ guest }) => guest.post('/me/deletion', {})],
  'is banned': [
    'signed_out',
    async ({ guest }) => (await kinbite.newModerator()).post('/moderation/bans', { userId: guest.id, reason: 'Spam' }),
  ],
};

for (const [way, [reason, leave]] of Object.entries(WAYS_OUT)) {
  test(`a guest on another process who ${way} receives nothing more`, async () => {
    const [quiet, busy] = await Promise.all([chatAcrossProcesses(), chatAcrossProcesses()]);

    await leave(quiet);
    await leave(busy);
    await busy.hostRoom.say('Now that they are gone');

    for (const { guestRoom } of [quiet, busy]) {
      await guestRoom.heard({ type: 'closed', reason });
      assert.equal(await guestRoom.closed, 1000);
      assert.deepEqual(guestRoom.texts(), ['Hello']);
    }
  });
}

test('cancelling closes the room for everyone, after the host’s last words', async () => {
  const { table, host, hostRoom, guestRoom } = await chatAcrossProcesses();

  await hostRoom.say('Sorry, I am ill');
  await host.patch(`/mate-requests/${table.id}`, { status: 'cancelled' });

  for (const room of [hostRoom, guestRoom]) {
    await room.heard({ type: 'closed', reason: 'cancelled' });
    assert.deepEqual(room.texts(), ['Hello', 'Sorry, I am ill']);
  }
});

test('what happens while no process is listening reaches the sockets once they listen again', async () => {
  const [staying, leaving] = await Promise.all([chatAcrossProcesses(), chatAcrossProcesses()]);

  const cut = await kinbite.db.values(sql`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'kinbite listening to chat'`);
  for (const text of ['One', 'Two']) staying.hostRoom.send(text);
  await decide(leaving.host, leaving.application, 'declined');
  leaving.hostRoom.send('Now that they are gone');

  await staying.guestRoom.heard({ text: 'Two' });
  await staying.guestRoom.say('Three');
  await leaving.guestRoom.heard({ type: 'closed' });
  assert.deepEqual(cut, [true, true]);
  assert.deepEqual(staying.guestRoom.texts(), ['Hello', 'One', 'Two', 'Three']);
  assert.deepEqual(leaving.guestRoom.texts(), ['Hello']);
});
