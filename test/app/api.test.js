import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axios, { AxiosError } from 'axios';
import sql from 'sql-template-tag';
import { createApi } from '../../src/services/api.js';
import { createSession } from '../../src/services/session.js';
import { startKinbite } from '../support/kinbite.js';
import { memoryStorage } from '../support/memoryStorage.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const sendOverHttp = axios.getAdapter('http');
const expireAccessTokens = () => kinbite.clock.advance(1, 'hour');

/** A signed-in app on the real server. A test may replace `sendRefresh`, to make the network misbehave. */
async function signedInPhone() {
  const diner = await kinbite.newDiner();
  const secureStore = memoryStorage();
  const session = createSession(secureStore);
  await session.getState().begin(diner.session);
  const { api } = createApi({ apiUrl: kinbite.url, session });

  const phone = { diner, secureStore, session, api, refreshes: 0, sendRefresh: sendOverHttp };
  api.defaults.proxy = false;
  api.defaults.adapter = (config) => {
    if (config.url !== '/auth/refresh') return sendOverHttp(config);
    phone.refreshes += 1;
    return phone.sendRefresh(config);
  };
  return phone;
}

test('five 401s at once cause one refresh, whose tokens outlast a restart', async () => {
  const phone = await signedInPhone();
  expireAccessTokens();

  const answers = await Promise.all(Array.from({ length: 5 }, () => phone.api.get('/me')));

  assert.deepEqual(
    answers.map((me) => me.id),
    Array(5).fill(phone.diner.id),
  );
  assert.equal(phone.refreshes, 1);
  const restarted = createSession(phone.secureStore);
  await restarted.persist.rehydrate();
  assert.equal(restarted.getState().refreshToken, phone.session.getState().refreshToken);
  assert.notEqual(restarted.getState().refreshToken, phone.diner.session.refreshToken);
});

test('a write that met an expired token is sent again with its body', async () => {
  const { api, diner } = await signedInPhone();
  expireAccessTokens();

  const me = await api.put('/me/profile', { ...diner.profile, nickname: '맵짠러' });

  assert.equal(me.nickname, '맵짠러');
});

const FAULTS = {
  async 'whose reply is lost'(config) {
    await sendOverHttp(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  },
  async 'that meets a 502'(config) {
    throw new AxiosError('Bad Gateway', AxiosError.ERR_BAD_RESPONSE, config, null, { status: 502, data: '<html>' });
  },
};

for (const [fault, sendRefresh] of Object.entries(FAULTS)) {
  test(`a refresh ${fault} signs nobody out`, async () => {
    const phone = await signedInPhone();
    expireAccessTokens();

    phone.sendRefresh = sendRefresh;
    await assert.rejects(phone.api.get('/me'), { name: 'ApiError', isRefusal: false });

    phone.sendRefresh = sendOverHttp;
    assert.equal((await phone.api.get('/me')).id, phone.diner.id);
  });
}

test('a refused refresh signs the diner out and empties the secure store', async () => {
  const { api, diner, session, secureStore } = await signedInPhone();
  await diner.post('/auth/sign-out', { everywhere: true });

  await assert.rejects(api.get('/me'), { status: 401 });

  assert.equal(session.getState().userId, null);
  assert.ok(!secureStore.contents().includes(diner.session.refreshToken));
});

test('a banned diner is signed out with the server’s notice', async () => {
  const { api, diner, session } = await signedInPhone();
  await kinbite.db.run(sql`UPDATE users SET banned = true WHERE id = ${diner.id}`);
  expireAccessTokens();

  await assert.rejects(api.get('/me'), { status: 403, code: 'banned' });

  assert.equal(session.getState().userId, null);
  assert.match(session.getState().notice, /hello@kinbite\.example/);
});

test('a call in flight while accounts change is not repeated as the next diner', async () => {
  const phone = await signedInPhone();
  expireAccessTokens();
  const next = await kinbite.newDiner();
  phone.sendRefresh = async (config) => {
    await phone.session.getState().begin(next.session);
    return sendOverHttp(config);
  };

  await assert.rejects(phone.api.put('/me/profile', phone.diner.profile), { status: 401 });

  assert.equal((await phone.api.get('/me')).nickname, next.nickname);
});
