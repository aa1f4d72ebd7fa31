import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { apiClient } from '../support/client.js';
import { lastSignInMail, newAddress, newDiner } from '../support/diners.js';
import { startKinbite } from '../support/kinbite.js';
import { startServerProcess } from '../support/serverProcess.js';

const POSITION = { lat: '-34.905123', lng: '-56.191456' };

const kinbite = await startKinbite();
after(kinbite.stop);

/** Returns all that a production server process prints while `sendRequests(url)` runs. */
async function captureLog(sendRequests) {
  const server = await startServerProcess(kinbite, { TRUSTED_PROXIES: 'loopback' });
  await sendRequests(server.url).finally(() => server.stop());
  return (await server.ended).output;
}

const findLogged = (log, values) => values.filter((value) => log.includes(value));

test('request logs hold no token, e-mail address, IP address, search text or coordinate', async () => {
  const privateValues = ['192.0.2.7', 'bibimbap', POSITION.lat, POSITION.lng];

  const log = await captureLog(async (url) => {
    const diner = await newDiner({ url, inbox: kinbite.inbox });
    const { link, token } = lastSignInMail(kinbite.inbox, diner.email);
    privateValues.push(diner.email, token, diner.session.accessToken, diner.session.refreshToken);

    const position = new URLSearchParams(POSITION);
    const validPaths = [link, '/search?q=bibimbap', `/restaurants/nearby?${position}&radiusKm=1`];
    const invalidPaths = [`/restaurants/nearby?${position}&radiusKm=99`, `/unknown?${position}`, `/%zz?${position}`];
    for (const path of [...validPaths, ...invalidPaths]) {
      await diner.try.get(path, undefined, { 'x-forwarded-for': '192.0.2.7' });
    }
    await diner.refresh();
  });

  assert.match(log, /"route":"\/restaurants\/nearby"/);
  assert.deepEqual(findLogged(log, privateValues), []);
});

test('a database error is logged without the row that it quotes', async (t) => {
  const email = newAddress();
  await kinbite.db.run(sql`ALTER TABLE sign_in_mails ADD CONSTRAINT always_fails CHECK (false) NOT VALID`);
  t.after(() => kinbite.db.run(sql`ALTER TABLE sign_in_mails DROP CONSTRAINT always_fails`));

  const log = await captureLog((url) => apiClient(url).try.post('/auth/magic', { email }));

  assert.match(log, /"constraint":"always_fails"/);
  assert.deepEqual(findLogged(log, [email]), []);
});
