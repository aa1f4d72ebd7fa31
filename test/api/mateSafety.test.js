import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startKinbite } from '../support/kinbite.js';
import { applyTo, decide, openTable, seatAt, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);

const block = (diner, other) => diner.put(`/me/blocks/${other.id}`);
const guestsAt = async (table, host) =>
  (await host.get(`/mate-requests/${table.id}`)).applications.map(({ applicantId }) => applicantId);

/** What a diner gets of a table: its rows on the board and in My tables, and the status of reading it. */
async function viewOf(table, diner) {
  const lists = [...(await diner.all('/mate-requests')), ...(await diner.all('/me/mate-requests'))];
  const { status } = await diner.try.get(`/mate-requests/${table.id}`);
  return { rows: lists.filter(({ id }) => id === table.id).length, status };
}
const NOTHING = { rows: 0, status: 404 };

test('a block hides tables both ways and stops applications, until it is undone', async () => {
  const [blocker, blocked] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const [ours, theirs] = await Promise.all([openTable(kinbite, blocker), openTable(kinbite, blocked)]);

  await block(blocker, blocked);

  for (const [table, diner] of [
    [ours, blocked],
    [theirs, blocker],
  ]) {
    assert.deepEqual(await viewOf(table, diner), NOTHING);
    await assert.rejects(applyTo(table, diner), /404/);
  }
  assert.deepEqual(
    (await blocker.all('/me/blocks')).map(({ nickname }) => nickname),
    [blocked.nickname],
  );
  assert.deepEqual(await blocked.all('/me/blocks'), []);
  assert.equal((await blocked.get(`/diners/${blocker.id}`)).blocked, false);
  await assert.rejects(block(blocker, blocker), /422/);

  await blocker.delete(`/me/blocks/${blocked.id}`);
  assert.deepEqual(await viewOf(ours, blocked), { rows: 1, status: 200 });
});

for (const [who, whom] of [
  ['host', 'guest'],
  ['guest', 'host'],
]) {
  test(`a ${who} who blocks their ${whom} no longer shares the table`, async () => {
    const seated = await tableForTwo(kinbite);

    await block(seated[who], seated[whom]);

    assert.equal((await seated.host.get(`/mate-requests/${seated.table.id}`)).status, 'open');
    assert.deepEqual(await viewOf(seated.table, seated.guest), NOTHING);
  });
}

test('a guest who blocks another guest is the one who leaves', async () => {
  const { table, host, guest } = await tableForTwo(kinbite, { seats: 3 });
  const blocker = await kinbite.newDiner();
  await seatAt(table, host, blocker);

  await block(blocker, guest);

  assert.deepEqual(await guestsAt(table, host), [guest.id]);
  assert.deepEqual(await viewOf(table, blocker), NOTHING);
});

test('two applicants never both get a seat when one blocks the other as the host accepts them', async () => {
  const [host, ...pair] = await Promise.all([1, 2, 3].map(() => kinbite.newDiner()));
  for (const blockFirst of [true, false, false]) {
    const table = await openTable(kinbite, host, { seats: 3 });
    const applications = await Promise.all(pair.map((diner) => applyTo(table, diner)));

    const blocking = block(...pair);
    if (blockFirst) await blocking;
    await Promise.all([blocking, ...applications.map((application) => decide(host, application, 'accepted'))]);

    assert.equal((await host.get(`/mate-requests/${table.id}`)).seatsLeft, 2);
    await pair[0].delete(`/me/blocks/${pair[1].id}`);
  }
});

test('reporting what a host wrote hides their tables from the reporter, but not the one that they sit at', async () => {
  const { table, host, guest } = await tableForTwo(kinbite);
  const other = await openTable(kinbite, host);
  const review = await host.review(table.restaurant);

  await guest.post('/reports', { targetType: 'review', targetId: review.id, reason: 'Spam' });

  assert.deepEqual(await viewOf(other, guest), NOTHING);
  assert.deepEqual(await viewOf(table, guest), { rows: 1, status: 200 });
});

test('a diner’s card has counts alone, and a meal counts once it has been shared', async () => {
  kinbite.clock.set('2030-03-01T01:00:00Z');
  const { table, host, guest, application } = await tableForTwo(kinbite, { seats: 3 });
  const [second, quitter] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  await seatAt(table, host, second);
  await decide(quitter, await seatAt(table, host, quitter), 'withdrawn');
  await guest.review(table.restaurant);
  const meals = () =>
    Promise.all([host, guest, quitter].map(async ({ id }) => (await guest.get(`/diners/${id}`)).sharedMealCount));
  assert.deepEqual(await meals(), [0, 0, 0]);

  kinbite.clock.advance(3, 'day');
  await guest.refresh();
  await decide(guest, application, 'withdrawn');

  assert.deepEqual(await meals(), [1, 1, 0]);
  assert.deepEqual(await guest.get(`/diners/${guest.id}`), {
    id: guest.id,
    nickname: guest.nickname,
    memberSince: '2030-02',
    reviewCount: 1,
    sharedMealCount: 1,
    blocked: false,
  });
});
