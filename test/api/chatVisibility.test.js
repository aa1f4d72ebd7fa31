import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { banAccount, createAccount, createModerator, requestDeletion } from '../support/accounts.js';
import { joinChat } from '../support/chat.js';
import { startKinbite } from '../support/kinbite.js';
import { targetOf } from '../support/reports.js';
import { tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
after(kinbite.stop);

/** Opens the host's socket, on which one `message` of the guest has arrived. */
async function openChatWithMessage() {
  const [host, guest, moderator] = await Promise.all(
    [createAccount, createAccount, createModerator].map((create) => create(kinbite)),
  );
  const { table } = await tableForTwo(kinbite, { host, guest });
  const hostClient = await joinChat(kinbite, host, table);
  const guestClient = await joinChat(kinbite, guest, table);
  const message = await guestClient.say('Rude');
  await hostClient.heard({ id: message.id });
  const hideMessage = () => moderator.post('/moderation/hides', targetOf('message', message));
  return { table, host, guest, moderator, hostClient, guestClient, message, hideMessage };
}

/** Events arrive in order, so the echo of a new message follows every earlier `hidden` event. */
async function getHiddenIdLists(client) {
  await client.say('Anyone there?');
  return client.events.filter(({ type }) => type === 'hidden').map(({ ids }) => ids);
}

const HIDING_ACTIONS = {
  'a moderator hides it': ({ hideMessage }) => hideMessage(),
  'its sender is banned': ({ moderator, guest }) => banAccount(moderator, guest),
  'its sender requests deletion': ({ guest }) => requestDeletion(guest),
};

for (const [description, runAction] of Object.entries(HIDING_ACTIONS)) {
  test(`an open socket is told to hide a message when ${description}`, async () => {
    const chat = await openChatWithMessage();

    await runAction(chat);

    assert.deepEqual((await chat.hostClient.heard({ type: 'hidden' })).ids, [chat.message.id]);
  });
}

test('a reconnecting socket is told of a message that was hidden meanwhile', async () => {
  const { table, host, message, hideMessage } = await openChatWithMessage();
  await hideMessage();

  const newClient = await joinChat(kinbite, host, table, { after: message.seq });

  assert.deepEqual(await getHiddenIdLists(newClient), [[message.id]]);
});

test('undoing a hide empties the list of hidden messages', async () => {
  const { moderator, hostClient, message, hideMessage } = await openChatWithMessage();
  const action = await hideMessage();
  await hostClient.heard({ type: 'hidden' });

  await moderator.post(`/moderation/actions/${action.id}/undo`);

  assert.deepEqual(await getHiddenIdLists(hostClient), [[message.id], []]);
});

test('a guest’s socket closes when the host requests deletion after the meal', async () => {
  const { table, host, guestClient } = await openChatWithMessage();
  kinbite.clock.set(table.meetAt);
  kinbite.clock.advance(1, 'hour');
  await host.refresh();

  await requestDeletion(host);

  assert.equal((await guestClient.heard({ type: 'closed' })).reason, 'cancelled');
});
