import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createChatRoom } from '../../src/services/chatRoom.js';
import { memorySockets } from '../support/memorySocket.js';

/** A room entered after message 4, with its first socket open. Each admission renews the token. */
async function enterRoom(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { hub, MemorySocket } = memorySockets();
  const sockets = [];
  hub.on('connection', (socket) => sockets.push(socket));
  globalThis.WebSocket = MemorySocket;

  const admit = t.mock.fn(async () => {});
  const services = {
    api: { get: admit, defaults: { baseURL: 'https://kinbite.example' } },
    session: { getState: () => ({ accessToken: `token-${admit.mock.callCount()}` }) },
  };
  const onChanged = t.mock.fn();
  const room = createChatRoom(services, { requestId: 'table', onChanged });
  const leave = room.enter(4);

  async function pass(seconds) {
    for (let tenths = 0; tenths <= seconds * 10; tenths++) {
      await setImmediate();
      t.mock.timers.tick(100);
    }
  }
  await pass(0);
  sockets[0].accept();
  return { ...room, state: room.store.getState, sockets, admit, onChanged, leave, pass };
}

test('a dropped room comes back with a new token, from its last message, and resends what had no echo', async (t) => {
  const { sockets, state, send, pass } = await enterRoom(t);
  send({ clientId: 'a', text: 'Arrived' });
  send({ clientId: 'b', text: 'Lost' });
  sockets[0].push({ type: 'message', seq: 5, clientId: 'a', text: 'Arrived' });

  sockets[0].cut();
  assert.deepEqual([state().connected, state().dropped], [false, true]);
  await pass(1);
  sockets[1].accept();

  assert.equal(sockets[1].url.href, 'wss://kinbite.example/ws/chat?requestId=table&after=5');
  assert.deepEqual(sockets[1].protocols, ['bearer', 'token-2']);
  assert.deepEqual(sockets[1].sent, [{ type: 'message', clientId: 'b', text: 'Lost' }]);
  assert.deepEqual([state().connected, state().dropped], [true, false]);
});

test('a socket that looks open but echoes nothing is replaced, and a quiet one is not', async (t) => {
  const { sockets, send, pass } = await enterRoom(t);
  await pass(60);
  assert.equal(sockets.length, 1);

  send({ clientId: 'a', text: 'Anyone?' });
  await pass(11);

  assert.deepEqual(
    sockets.map(({ isClosed }) => isClosed),
    [true, false],
  );
});

test('tries grow further apart during an outage, and stop on leaving', async (t) => {
  const { sockets, admit, leave, pass } = await enterRoom(t);
  t.mock.method(Math, 'random', () => 1);
  admit.mock.mockImplementation(() => Promise.reject(new Error('No network')));
  admit.mock.resetCalls();

  sockets[0].cut();
  await pass(0.5 + 1 + 2 + 4 + 8 + 15 + 1);
  assert.equal(admit.mock.callCount(), 6);

  leave();
  await pass(60);
  assert.equal(admit.mock.callCount(), 6);
});

test('a diner who was removed while away is not reconnected', async (t) => {
  const { sockets, admit, onChanged, pass } = await enterRoom(t);
  admit.mock.mockImplementation(() => Promise.reject({ isRefusal: true }));

  sockets[0].cut();
  await pass(60);

  assert.deepEqual([sockets.length, onChanged.mock.callCount()], [1, 1]);
});

test('a refused message keeps its text and reason until the diner resends it', async (t) => {
  const { sockets, state, send, pass } = await enterRoom(t);
  send({ clientId: 'a', text: 'Hello' });

  sockets[0].push({ type: 'error', clientId: 'a', code: 'rate_limited', message: 'Too many tries.' });
  await pass(60);
  assert.deepEqual(state().outgoing, [{ clientId: 'a', text: 'Hello', error: 'Too many tries.' }]);

  send(state().outgoing[0]);
  assert.deepEqual(
    sockets[0].sent.map(({ clientId }) => clientId),
    ['a', 'a'],
  );
  assert.deepEqual(state().outgoing, [{ clientId: 'a', text: 'Hello' }]);
});

test('re-entering resumes from the socket’s position, so an echo that only the history holds still arrives', async (t) => {
  const { sockets, send, leave, enter, pass } = await enterRoom(t);
  send({ clientId: 'a', text: 'Stored as seq 5' });
  leave();

  enter(5);
  await pass(0);

  assert.equal(sockets[1].url.searchParams.get('after'), '4');
});
