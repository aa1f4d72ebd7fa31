import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import WebSocket from 'ws';
import { createNotifier } from '../../dev/server/notifier.js';
import { startKinbite } from '../support/kinbite.js';
import { applyTo, openTable } from '../support/tables.js';

const TIMEOUT_MS = 20_000;

const kinbite = await startKinbite({ notifier: createNotifier() });
after(kinbite.stop);

const waitForEvent = (socket, eventName) => once(socket, eventName, { signal: AbortSignal.timeout(TIMEOUT_MS) });

async function connectHost() {
  const host = await kinbite.newDiner();
  const table = await openTable(kinbite, host);
  const socket = new WebSocket(`${kinbite.url}/dev/notices`, ['bearer', host.session.accessToken]);
  const notices = [];
  socket.on('message', (frame) => notices.push(JSON.parse(frame)));
  await waitForEvent(socket, 'open');
  return { host, table, socket, notices };
}

test('the local Notifier forwards a notice to the recipient’s socket', async () => {
  const { table, socket, notices } = await connectHost();
  const applicant = await kinbite.newDiner({ nickname: 'mandu' });

  await Promise.all([waitForEvent(socket, 'message'), applyTo(table, applicant)]);

  const payload = { requestId: table.id, title: 'Test Kitchen', body: 'mandu would like to join your table.' };
  assert.deepEqual(notices, [{ type: 'application', payload }]);
});

test('the local Notifier sends nothing to a signed-out session', async () => {
  const { host, table, socket, notices } = await connectHost();
  const applicant = await kinbite.newDiner();
  await host.post('/auth/sign-out', {});

  await Promise.all([waitForEvent(socket, 'close'), applyTo(table, applicant)]);

  assert.deepEqual(notices, []);
});
