import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { joinChat } from '../support/chat.js';
import { startKinbite } from '../support/kinbite.js';
import { applyTo, decide, openTable, tableForTwo } from '../support/tables.js';

const notify = mock.fn();
const kinbite = await startKinbite({ notifier: { notify }, settings: { LOG_LEVEL: 'silent' } });
after(kinbite.stop);

const noticesTo = ({ id }) => notify.mock.calls.map((call) => call.arguments).filter(([userId]) => userId === id);
const typesTo = (diner) => noticesTo(diner).map(([, type]) => type);

/** A socket takes its frames in turn, so a refused one shows that the message before it is wholly dealt with. */
async function write(diner, table, text) {
  const room = await joinChat(kinbite, diner, table);
  room.send(text);
  room.send('');
  await room.heard({ type: 'error' });
}

test('each step at a table tells the other side, and a refused one tells nobody', async () => {
  const { table, host, guest, application } = await tableForTwo(kinbite, { seats: 2 });
  const [declined, waiting] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  await decide(host, await applyTo(table, declined), 'declined');
  await applyTo(table, waiting);
  await decide(host, application, 'accepted');
  await write(host, table, 'Hello');
  await host.patch(`/mate-requests/${table.id}`, { status: 'cancelled' });

  assert.deepEqual([host, guest, declined, waiting].map(typesTo), [
    ['application', 'application', 'application'],
    ['acceptance', 'message', 'cancellation'],
    ['refusal'],
    ['cancellation'],
  ]);
});

test('a notice is in its reader’s language, with what diners wrote left as it is', async () => {
  const [host, guest] = await Promise.all([kinbite.newDiner(), kinbite.newDiner({ nickname: '{{text}} $&' })]);
  await host.post('/auth/refresh', host.session, { 'accept-language': 'ko' });
  const { table } = await tableForTwo(kinbite, { host, guest });
  await write(guest, table, '$t(notices:left) <b>');

  assert.deepEqual(
    noticesTo(host).map(([, , payload]) => payload),
    ['{{text}} $& 님이 함께 먹고 싶어 해요.', '{{text}} $&: $t(notices:left) <b>'].map((body) => ({
      requestId: table.id,
      title: table.restaurant.name,
      body,
    })),
  );
});

test('a toggle that is off silences its kind alone', async () => {
  const guest = await kinbite.newDiner();
  await guest.patch('/me/notifications', { decisions: false, messages: false });
  const toggles = await guest.patch('/me/notifications', { messages: true });

  const { table, host } = await tableForTwo(kinbite, { guest });
  await write(host, table, 'Hello');

  assert.deepEqual(toggles, { applications: true, decisions: false, messages: true, cancellations: true });
  assert.deepEqual(typesTo(guest), ['message']);
});

test('a blocked guest is told nothing', async () => {
  const { host, guest } = await tableForTwo(kinbite);

  await host.put(`/me/blocks/${guest.id}`);

  assert.deepEqual(typesTo(guest), ['acceptance']);
});

test('a Notifier that throws, rejects or hangs fails no write', async () => {
  const host = await kinbite.newDiner();
  const table = await openTable(kinbite, host);

  for (const failure of [
    () => assert.fail('Down'),
    () => Promise.reject(new Error('Down')),
    () => new Promise(() => {}),
  ]) {
    notify.mock.mockImplementationOnce(failure);
    await applyTo(table, await kinbite.newDiner());
  }

  assert.equal((await host.get('/me/mate-news')).waiting, 3);
});
