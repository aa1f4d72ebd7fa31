import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { joinChat } from '../support/chat.js';
import { startKinbite } from '../support/kinbite.js';
import { targetOf } from '../support/reports.js';
import { openTable, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);
const [moderator, reader] = await Promise.all([kinbite.newModerator(), kinbite.newDiner()]);

const report = (target, by = reader) => by.post('/reports', { ...target, reason: 'Spam' });
const undo = ({ id }) => moderator.try.post(`/moderation/actions/${id}/undo`);
const casesAgainst = async ({ id }) =>
  (await moderator.all('/moderation/reports?limit=1')).filter(({ author }) => author.id === id);

async function reportedReview() {
  const [author, place] = await Promise.all([kinbite.newDiner(), kinbite.addPlace()]);
  const target = targetOf('review', await author.review(place, { line: 'Cheap watches' }));
  await report(target);
  return { author, target, shown: () => reader.all(`/restaurants/${place.id}/reviews?kind=quick`) };
}

test('the queue groups reports by target, oldest first', async () => {
  const { author, target } = await reportedReview();
  await report(targetOf('user', author));
  await report(target, moderator);

  const cases = await casesAgainst(author);

  assert.deepEqual(
    cases.map(({ targetType, reportCount, content }) => [targetType, reportCount, content.text, content.placeName]),
    [
      ['review', 2, 'Cheap watches', 'Test Kitchen'],
      ['user', 1, author.nickname, null],
    ],
  );
});

test('hiding takes a review out of sight and out of its author’s weights, and an undo brings all back', async () => {
  const { author, target, shown } = await reportedReview();
  const state = async () => [
    (await shown()).length,
    (await casesAgainst(author)).length,
    (await author.get('/me')).profile.categoryWeights.korean,
  ];

  const hiding = await moderator.post('/moderation/hides', target);
  assert.deepEqual(await state(), [0, 0, 0.7]);

  await undo(hiding);
  assert.deepEqual(await state(), [1, 1, 0.75]);
});

test('a dismissal leaves the review, and every action is logged with its moderator', async () => {
  const { author, target, shown } = await reportedReview();

  const dismissal = await moderator.post('/moderation/dismissals', { ...target, reason: 'Harmless' });
  assert.deepEqual([(await shown()).length, await casesAgainst(author)], [1, []]);
  await undo(dismissal);

  const { items } = await moderator.get('/moderation/actions?limit=2');
  assert.deepEqual(
    items.map((entry) => [entry.action, entry.undoes, entry.undone, entry.reason, entry.moderator.id]),
    [
      ['undo', 'dismiss', false, null, moderator.id],
      ['dismiss', null, true, 'Harmless', moderator.id],
    ],
  );
});

test('when two moderators do the same thing, it happens once', async () => {
  const both = [moderator, await kinbite.newModerator()];
  const race = async (path, body) => {
    const replies = await Promise.all(both.map((one) => one.try.post(`/moderation/${path}`, body)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422], path);
    return replies.find(({ status }) => status === 201).body;
  };
  const { author, target } = await reportedReview();

  await race('dismissals', target);
  await race(`actions/${(await race('hides', target)).id}/undo`);
  await race('bans', { userId: author.id, reason: 'Spam' });
});

test('a ban shuts every door, says whom to write to, and can be lifted', async () => {
  const { table, host, guest } = await tableForTwo(kinbite);
  const room = await joinChat(kinbite, host, table);
  await report(targetOf('user', host));

  const ban = await moderator.post('/moderation/bans', { userId: host.id, reason: 'Threats' });

  await room.closed;
  await assert.rejects(joinChat(kinbite, host, table), /403/);
  await assert.rejects(kinbite.signIn(host.email), /403/);
  await assert.rejects(host.refresh(), /403/);
  await assert.rejects(host.get('/me'), /403.*hello@kinbite\.example/);
  assert.deepEqual(await casesAgainst(host), []);

  await undo(ban);
  assert.equal((await host.get('/me')).id, host.id);
  assert.equal((await guest.get(`/mate-requests/${table.id}`)).status, 'cancelled');
});

test('a moderator cannot be banned', async () => {
  const { body } = await moderator.try.post('/moderation/bans', { userId: moderator.id, reason: 'Slip' });
  assert.equal(body.code, 'is_moderator');
});

test('a reported message comes with those around it, and hiding takes it from the chat', async () => {
  const { table, host, guest } = await tableForTwo(kinbite);
  const room = await joinChat(kinbite, host, table);
  const said = [];
  for (const text of 'abcdefghi') said.push(await room.say(text));
  const target = targetOf('message', said[4]);
  const spell = (messages) => messages.map(({ text }) => text).join('');
  await report(target, guest);

  assert.equal(spell((await casesAgainst(host))[0].conversation), 'bcdefgh');
  await moderator.post('/moderation/hides', target);
  assert.equal(spell(await guest.all(`/mate-requests/${table.id}/messages`)), 'ihgfdcba');
});

test('a request or a nickname can be hidden and shown again', async () => {
  const host = await kinbite.newDiner({ nickname: 'visit my shop' });
  const table = await openTable(kinbite, host);
  const seen = async () => [
    (await reader.try.get(`/mate-requests/${table.id}`)).status,
    (await reader.get(`/diners/${host.id}`)).nickname,
  ];

  const targets = [targetOf('request', table), targetOf('user', host)];
  const hidings = await Promise.all(targets.map((target) => moderator.post('/moderation/hides', target)));
  assert.deepEqual(await seen(), [404, `diner-${host.id.slice(0, 6)}`]);

  await Promise.all(hidings.map(undo));
  assert.deepEqual(await seen(), [200, 'visit my shop']);
});
