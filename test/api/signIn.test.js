import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { lastSignInMail, newAddress } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';

const kinbite = await startKinbite();
after(kinbite.stop);
const { guest } = kinbite;

async function askForMail(email = newAddress()) {
  await guest.post('/auth/magic', { email });
  return { email, ...lastSignInMail(kinbite.inbox, email) };
}

const verify = async (proof) => (await guest.try.post('/auth/verify', proof)).status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const repeat = (times, action) => Promise.all(Array.from({ length: times }, action));

test('the first sign-in is new, and the next finds the same account in any letter case', async () => {
  const first = await kinbite.signIn('case@example.com');
  await guest.post('/auth/magic', { email: ' CASE@Example.com ' });
  const { code } = lastSignInMail(kinbite.inbox, 'case@example.com');

  const second = await guest.post('/auth/verify', { email: 'Case@example.com', code });

  assert.deepEqual([first.session.isNew, second.isNew, second.userId], [true, false, first.id]);
});

test('a mail signs in once, by its link or by its code', async () => {
  const { email, token, code } = await askForMail();
  const statuses = await Promise.all([verify({ token }), verify({ token }), verify({ email, code })]);
  assert.deepEqual(statuses.sort(), [200, 401, 401]);
});

test('a mail is good for ten minutes', async () => {
  const [early, late] = await repeat(2, () => askForMail());
  kinbite.clock.advance(9, 'minute');
  assert.equal(await verify({ token: early.token }), 200);
  kinbite.clock.advance(1, 'minute');
  assert.equal(await verify({ token: late.token }), 401);
  assert.equal(await verify({ email: late.email, code: late.code }), 401);
});

test('four wrong codes are forgiven, and five end the mail', async () => {
  for (const [wrongCodes, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const { email, code } = await askForMail();
    await repeat(wrongCodes, () => verify({ email, code: otherThan(code) }));
    assert.equal(await verify({ email, code }), status);
  }
});

test('a scanner that fetches the link does not spend it', async () => {
  const { link, token } = await askForMail();
  const page = String(await guest.get(link));
  assert.ok(page.includes(`kinbite://sign-in?token=${token}`));
  assert.equal(await verify({ token }), 200);
});

test('the link page shows a token as text', async () => {
  const page = String(await guest.get('/auth/link?token="><script>alert(1)</script>'));
  assert.doesNotMatch(page, /<script/);
});

test('neither token nor code is stored', async () => {
  const { email, token, code } = await askForMail();
  const stored = await kinbite.db.value(sql`SELECT m::text FROM sign_in_mails m WHERE email = ${email}`);
  assert.ok(!stored.includes(token) && !stored.includes(code));
});

test('replies do not tell a known address from an unknown one', async () => {
  const repliesTo = async (email) => [
    await guest.post('/auth/magic', { email }),
    (await guest.try.post('/auth/verify', { email, code: 'wrong!' })).body,
  ];
  assert.deepEqual(await repliesTo((await kinbite.signIn()).email), await repliesTo(newAddress()));
});

test('the mail is in the language of the app', async () => {
  await guest.post('/auth/magic', { email: newAddress() }, { 'accept-language': 'ko-KR' });
  assert.equal(kinbite.inbox.mails[0].subject, 'Kinbite에 로그인하기');
});

test('the sixth mail to one address is refused, with how long to wait', async () => {
  const email = newAddress();
  await repeat(5, () => askForMail(email));
  const { status, headers, body } = await guest.try.post('/auth/magic', { email });
  assert.deepEqual([status, body.message], [429, 'Too many tries. Try again in 10 minutes.']);
  assert.ok(headers.get('retry-after') > 0);
});

test('a mail failure is reported as one, and one client cannot ask without end', async (t) => {
  const mailless = await startKinbite({ settings: { LOG_LEVEL: 'silent' } });
  t.after(mailless.stop);
  await mailless.inbox.close();
  const ask = () => mailless.guest.try.post('/auth/magic', { email: newAddress() });

  for (let asked = 0; asked < 200; asked++) {
    const { status, body } = await ask();
    assert.deepEqual([status, body.code], [503, 'mail_failed']);
  }
  assert.equal((await ask()).status, 429);
});
