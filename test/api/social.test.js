import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { readSettings } from '@kinbite/server/settings.js';
import { request } from '@playwright/test';
import { SignJWT, UnsecuredJWT } from 'jose';
import { apiClient } from '../support/client.js';
import { startKinbiteWithProvider } from '../support/social.js';

const kinbite = await startKinbiteWithProvider();
const { entry, signingKey } = kinbite.provider;
after(kinbite.stop);

const social = (proof) => kinbite.guest.try.post('/auth/social', { provider: entry.id, ...proof });
const accountOf = ({ body }) => apiClient(kinbite.url, body).get('/me');
const newVerifier = () => randomBytes(32).toString('base64url');
const inSeconds = (seconds) => Math.floor(Date.now() / 1000) + seconds;

const claimsWith = (others) => ({
  iss: entry.issuer,
  aud: entry.clientId,
  sub: randomUUID(),
  jti: randomUUID(),
  iat: inSeconds(0),
  exp: inSeconds(3600),
  ...others,
});
const signed = (claims, key = signingKey, alg = 'ES256') =>
  new SignJWT(claimsWith(claims)).setProtectedHeader({ alg }).sign(key);

/** Follows the redirects as a browser would, and gives what the app receives. `tamper` may alter each address. */
async function visitProvider({ login, provider = entry.id, tamper = (url) => url }) {
  const codeVerifier = newVerifier();
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const browser = await request.newContext({ maxRedirects: 0 });
  let url = new URL(`/auth/social/${provider}/start?state=mine&code_challenge=${challenge}`, kinbite.url);
  while (url.protocol === 'http:') {
    const atPage = url.pathname.startsWith('/interaction/');
    const reply = await (atPage ? browser.post(url.href, { form: { login } }) : browser.get(tamper(url.href)));
    assert.equal(reply.status(), 303, await reply.text());
    url = new URL(reply.headers().location, url);
  }
  await browser.dispose();
  return { ...Object.fromEntries(url.searchParams), codeVerifier };
}

test('the providers are listed without their secrets', async () => {
  assert.deepEqual(await kinbite.guest.get('/auth/providers'), { items: [{ id: 'local', name: 'Test logins' }] });
});

test('a code comes back to the app with its state, and signs in once', async () => {
  const outcome = await visitProvider({ login: 'moderator@kinbite.example' });

  assert.equal(outcome.state, 'mine');
  assert.equal((await accountOf(await social(outcome))).role, 'moderator');
  assert.equal((await social(outcome)).status, 401);
});

test('a code is refused with another verifier, or when its nonce was swapped', async () => {
  const login = 'diner@kinbite.example';
  const stolen = { ...(await visitProvider({ login })), codeVerifier: newVerifier() };
  const swapped = await visitProvider({ login, tamper: (url) => url.replace('nonce=', 'nonce=other') });

  assert.equal((await social(stolen)).status, 401);
  assert.equal((await social(swapped)).status, 401);
});

test('a provider that answers with a form reaches the app too', async () => {
  const form = { method: 'POST', body: new URLSearchParams({ code: 'c', state: 's' }), redirect: 'manual' };
  const { headers } = await fetch(`${kinbite.url}/auth/social/local/return`, form);
  assert.equal(headers.get('location'), 'kinbite://social-return?code=c&state=s&provider=local');
});

const WRONG_TOKENS = {
  'signed by someone else': () => signed({}, generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey),
  'signed with the client secret': () => signed({}, Buffer.from(entry.clientSecret), 'HS256'),
  'with no signature': () => new UnsecuredJWT(claimsWith()).encode(),
  'from another issuer': () => signed({ iss: 'https://other.example' }),
  'for another app': () => signed({ aud: 'other' }),
  'given to another app, naming ours too': () => signed({ aud: ['other', entry.clientId], azp: 'other' }),
  'that has expired': () => signed({ exp: inSeconds(-10) }),
  'that never expires': () => signed({ exp: undefined }),
  'made long ago': () => signed({ iat: inSeconds(-1200) }),
  'about nobody': () => signed({ sub: '' }),
  'that is no token': () => 'not.a.token',
};
for (const [fault, make] of Object.entries(WRONG_TOKENS)) {
  test(`an ID token ${fault} is refused`, async () => {
    const { status, body } = await social({ idToken: await make() });
    assert.deepEqual([status, body.code], [401, 'social_refused']);
  });
}

test('an ID token must carry the nonce that was asked for, and works once', async () => {
  const idToken = await signed({ nonce: 'asked' });
  assert.equal((await social({ idToken, nonce: 'other' })).status, 401);
  assert.equal((await social({ idToken, nonce: 'asked' })).status, 200);
  assert.equal((await social({ idToken, nonce: 'asked' })).status, 401);
});

test('an identity keeps one account, under a race and when its address changes', async () => {
  const sub = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(async () => social({ idToken: await signed({ sub }) })));
  replies.push(await social({ idToken: await signed({ sub, email: 'new@example.com', email_verified: true }) }));

  assert.equal(new Set(replies.map(({ body }) => body.userId)).size, 1);
  assert.equal(replies.filter(({ body }) => body.isNew).length, 1);
});

test('an identity joins an account on a verified address alone', async () => {
  const { id, email } = await kinbite.signIn();

  const claimed = await social({ idToken: await signed({ email, email_verified: false }) });
  const verified = await social({ idToken: await signed({ email: email.toUpperCase(), email_verified: true }) });

  assert.equal((await accountOf(claimed)).email, null);
  assert.deepEqual([verified.body.userId, verified.body.isNew], [id, false]);
});

test('a banned diner cannot come back through a provider', async () => {
  const [{ id, email }, moderator] = await Promise.all([kinbite.newDiner(), kinbite.newModerator()]);
  await moderator.post('/moderation/bans', { userId: id, reason: 'Spam' });
  assert.equal((await social({ idToken: await signed({ email, email_verified: true }) })).status, 403);
});

test('a provider that does not answer is reported as such, in the app too', async (t) => {
  const providers = kinbite.server.settings.OIDC_PROVIDERS;
  providers.push({ ...entry, id: 'broken', issuer: `${entry.issuer}/nothing-here` });
  t.after(() => providers.pop());

  assert.equal((await social({ provider: 'broken', idToken: await signed() })).status, 503);
  assert.equal((await visitProvider({ provider: 'broken' })).error, 'provider_unavailable');
});

test('a faulty list of providers is named without quoting its secrets', () => {
  const read = (OIDC_PROVIDERS) => () => readSettings({ OIDC_PROVIDERS }, ['OIDC_PROVIDERS']);
  assert.throws(read('[{"clientSecret": hush'), { message: /OIDC_PROVIDERS .*\(not JSON\)\.$/ });
  assert.throws(read(JSON.stringify([{ ...entry, clientId: undefined }])), /0\.clientId/);
  assert.deepEqual(read('')(), { OIDC_PROVIDERS: [] });
});
