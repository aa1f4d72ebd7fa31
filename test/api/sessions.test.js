import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from '../support/client.js';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const refresh = ({ refreshToken }) => kinbite.guest.try.post('/auth/refresh', { refreshToken });
const statusOfMe = async (session) => (await apiClient(kinbite.url, session).try.get('/me')).status;

test('an access token expires, and a refresh gives a new pair', async () => {
  const { session } = await kinbite.signIn();
  kinbite.clock.advance(16, 'minute');
  assert.equal(await statusOfMe(session), 401);

  const { body: renewed } = await refresh(session);

  assert.notEqual(renewed.refreshToken, session.refreshToken);
  assert.equal(await statusOfMe(renewed), 200);
});

test('a lost or parallel refresh signs nobody out', async () => {
  const { session } = await kinbite.signIn();
  const replies = await Promise.all([refresh(session), refresh(session), refresh(session)]);
  for (const { body } of replies) assert.equal((await refresh(body)).status, 200);
});

test('a refresh token used after its successor ends the session', async () => {
  const { session: first } = await kinbite.signIn();
  const { body: second } = await refresh(first);
  const { body: third } = await refresh(second);

  assert.equal((await refresh(first)).status, 401);

  assert.equal((await refresh(third)).status, 401);
  assert.equal(await statusOfMe(third), 401);
});

test('one kind of token does not pass as the other', async () => {
  const { session } = await kinbite.signIn();
  assert.equal(await statusOfMe({ accessToken: session.refreshToken }), 401);
  assert.equal((await refresh({ refreshToken: session.accessToken })).status, 401);
});

test('signing out ends this session at once, and everywhere ends the others', async () => {
  const phone = await kinbite.signIn();
  const tablet = await kinbite.signIn(phone.email);
  const spare = await kinbite.signIn(phone.email);

  await phone.post('/auth/sign-out');
  assert.equal(await statusOfMe(phone.session), 401);
  assert.equal((await refresh(phone.session)).status, 401);
  assert.equal(await statusOfMe(spare.session), 200);

  await tablet.post('/auth/sign-out', { everywhere: true });
  assert.equal(await statusOfMe(spare.session), 401);
});
