import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import WebSocket from 'ws';
import { joinChat } from '../support/chat.js';
import { startKinbite } from '../support/kinbite.js';
import { applyTo, openTable, seatAt, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const history = async (diner, table) =>
  (await diner.all(`/mate-requests/${table.id}/messages?limit=7`)).map(({ text }) => text).reverse();
const numbered = (count) => Array.from({ length: count }, (_, index) => `Message ${index}`);

async function chatForTwo(fields) {
  const seated = await tableForTwo(kinbite, fields);
  const [hostRoom, guestRoom] = await Promise.all(
    [seated.host, seated.guest].map((diner) => joinChat(kinbite, diner, seated.table)),
  );
  return { ...seated, hostRoom, guestRoom };
}

test('two diners who write at once see one order, which the paged history keeps', async () => {
  const { table, host, hostRoom, guestRoom } = await chatForTwo();
  for (const text of numbered(10)) {
    hostRoom.send(`${text} from the host`);
    guestRoom.send(`${text} 손님`);
  }
  for (const room of [hostRoom, guestRoom]) {
    await room.heard({ text: 'Message 9 from the host', senderId: host.id });
    await room.heard({ text: 'Message 9 손님' });
  }

  assert.deepEqual(hostRoom.texts(), guestRoom.texts());
  assert.deepEqual(await history(host, table), hostRoom.texts());
  assert.deepEqual(
    hostRoom.texts().filter((text) => text.endsWith('손님')),
    numbered(10).map((text) => `${text} 손님`),
  );
});

test('a browser signs in by protocol, and a token in the address counts for nothing', async () => {
  const { table, host } = await tableForTwo(kinbite);
  const address = `${kinbite.url}/ws/chat?requestId=${table.id}`;

  const socket = new WebSocket(address, ['bearer', host.session.accessToken]);
  await once(socket, 'open');

  assert.equal(socket.protocol, 'bearer');
  await assert.rejects(once(new WebSocket(`${address}&token=${host.session.accessToken}`), 'open'), /401/);
});

test('there is no room before the first acceptance, nor for someone who only applied', async () => {
  const [host, applicant, guest] = await Promise.all([1, 2, 3].map(() => kinbite.newDiner()));
  const table = await openTable(kinbite, host, { seats: 2 });
  await applyTo(table, applicant);
  await assert.rejects(joinChat(kinbite, host, table), /404/);

  await seatAt(table, host, guest);

  await assert.rejects(joinChat(kinbite, applicant, table), /404/);
  assert.equal((await applicant.try.get(`/mate-requests/${table.id}/messages`)).status, 404);
});

test('after a reconnect with an expired token, every missed message comes once and in order', async () => {
  const { table, guest, hostRoom, guestRoom } = await chatForTwo();
  const { seq } = await guestRoom.say('Entering a tunnel');
  guestRoom.socket.terminate();
  kinbite.clock.advance(1, 'hour');
  const missed = numbered(60);
  for (const text of missed) await hostRoom.say(text);

  await assert.rejects(joinChat(kinbite, guest, table, { after: seq }), /401/);
  await guest.refresh();
  const again = await joinChat(kinbite, guest, table, { after: seq });
  await again.say('Back');

  assert.deepEqual(again.texts(), [...missed, 'Back']);
});

test('a resent message is stored once, even from two sockets at once', async () => {
  const { table, guest, hostRoom, guestRoom } = await chatForTwo();
  const otherSocket = await joinChat(kinbite, guest, table);
  const clientId = randomUUID();

  for (const room of [guestRoom, otherSocket, guestRoom]) room.send('At eight?', { clientId });
  await otherSocket.say('Or nine');
  await guestRoom.say('Or ten');

  await hostRoom.heard({ text: 'Or ten' });
  assert.deepEqual(hostRoom.texts(), ['At eight?', 'Or nine', 'Or ten']);
});

test('a guest reads from their acceptance on', async () => {
  const { table, host, hostRoom } = await chatForTwo({ seats: 2 });
  const newcomer = await kinbite.newDiner();
  await hostRoom.say('Before');
  await seatAt(table, host, newcomer);
  await hostRoom.say('After');

  const room = await joinChat(kinbite, newcomer, table, { after: 0 });
  await room.heard({ text: 'After' });

  assert.deepEqual(room.texts(), ['After']);
  assert.deepEqual(await history(newcomer, table), ['After']);
});

test('unread counts leave out own, hidden and read messages', async () => {
  const { table, guest, hostRoom, guestRoom } = await chatForTwo();
  const unread = async () => [
    (await guest.all('/me/mate-requests'))[0].unread,
    (await guest.get('/me/mate-news')).unread,
  ];
  const first = await hostRoom.say('One');
  const rude = await hostRoom.say('Rude');
  await guestRoom.say('Mine');
  await hostRoom.say('Two');
  assert.deepEqual(await unread(), [3, 3]);

  await kinbite.db.run(sql`UPDATE chat_messages SET visibility = 'hidden' WHERE id = ${rude.id}`);
  await guest.put(`/mate-requests/${table.id}/read`, { seq: first.seq });
  await guest.put(`/mate-requests/${table.id}/read`, { seq: 0 });

  assert.deepEqual(await unread(), [1, 1]);
  assert.deepEqual(await history(guest, table), ['One', 'Mine', 'Two']);
});

test('an open socket turns read-only 24 hours after the meal', async () => {
  const { table, host, hostRoom } = await chatForTwo();
  kinbite.clock.set(table.meetAt);
  kinbite.clock.advance(24 * 60 - 1, 'minute');
  await hostRoom.say('That was good');

  kinbite.clock.advance(1, 'minute');
  hostRoom.send('Too late');

  assert.equal((await hostRoom.heard({ type: 'error' })).code, 'read_only');
  await host.refresh();
  assert.deepEqual(await history(host, table), ['That was good']);
  assert.deepEqual((await host.get(`/mate-requests/${table.id}`)).chat, { readOnly: true });
});

test('a bad frame gets an error and the chat goes on, and a huge one ends the socket', async () => {
  const { hostRoom } = await chatForTwo();
  const longest = '👨‍👩‍👧'.repeat(500);
  const badTexts = ['', '  ', '가'.repeat(501), 'nul \0', '\ud83d', 7];
  const badFrames = ['{', 'null', '{"type":"typing"}', `{"clientId":${'['.repeat(9000)}${']'.repeat(9000)}}`];

  for (const text of badTexts) hostRoom.send(text);
  for (const frame of badFrames) hostRoom.socket.send(frame);
  await hostRoom.say(longest);
  hostRoom.send('x'.repeat(40_000));

  assert.equal(await hostRoom.closed, 1009);
  assert.deepEqual(
    hostRoom.events.map(({ code, text }) => code ?? text),
    [...[...badTexts, ...badFrames].map(() => 'invalid_input'), longest],
  );
});

test('a flood is refused after 120 messages, and then cut off', async () => {
  const { table, guest, hostRoom } = await chatForTwo();

  for (const text of numbered(1000)) hostRoom.send(text);

  assert.equal(await hostRoom.closed, 1008);
  assert.equal((await hostRoom.heard({ type: 'error' })).code, 'rate_limited');
  assert.deepEqual(await history(guest, table), numbered(120));
});
