import { joinChat } from '../support/chat.js';
import { targetOf } from '../support/reports.js';
import { tableForTwo } from '../support/tables.js';
import { button, field, tab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { expectMessages, sendMessage } from './support/mates.js';

const createTexts = (count) => Array.from({ length: count }, (_, index) => `Message ${index + 1}`);

/** Opens the chat in the guest's browser, after the host has sent `historyTexts` from a Node client. */
async function openChat({ kinbite, openApp }, historyTexts = []) {
  const { table, host, guest } = await tableForTwo(kinbite);
  const hostClient = await joinChat(kinbite, host, table);
  for (const text of historyTexts) await hostClient.say(text);
  const page = await openApp(`/tables/${table.id}/chat`, { as: guest });
  await expect(field(page, 'Message')).toBeEditable();
  return { table, hostClient, page };
}

test('going offline shows the banner and disables the input', async ({ kinbite, openApp }) => {
  const { page } = await openChat({ kinbite, openApp });
  await field(page, 'Message').fill('Half written');

  await page.context().setOffline(true);

  await expect(page.getByRole('alert')).toHaveText(/Offline$/);
  await expect(field(page, 'Message')).not.toBeEditable();
  await expect(field(page, 'Message')).toHaveValue('Half written');
  await expect(button(page, 'Send')).toBeDisabled();
});

test('a reconnect with an expired token shows each missed message once', async ({ kinbite, openApp }) => {
  const { page, hostClient } = await openChat({ kinbite, openApp }, ['Hello']);
  await page.context().setOffline(true);
  await expect(field(page, 'Message')).not.toBeEditable();
  kinbite.clock.advance(1, 'hour');
  await hostClient.say('One');
  await hostClient.say('Two');

  await page.context().setOffline(false);
  await sendMessage(page, 'Back again');

  await expectMessages(page, ['Hello', 'One', 'Two', 'Back again']);
});

test('a message that a moderator hides is removed from the open chat', async ({ kinbite, openApp }) => {
  const { page, hostClient } = await openChat({ kinbite, openApp }, ['Hello']);
  const moderator = await kinbite.newModerator();
  const message = await hostClient.say('Rude');
  await expectMessages(page, ['Hello', 'Rude']);

  await moderator.post('/moderation/hides', targetOf('message', message));

  await expectMessages(page, ['Hello']);
});

test('the input is removed 24 hours after the meal', async ({ kinbite, openApp }) => {
  const { page, table } = await openChat({ kinbite, openApp });
  kinbite.clock.set(table.meetAt);
  kinbite.clock.advance(25, 'hour');

  await sendMessage(page, 'Too late');

  await expect(page.getByText('This chat turned read-only 24 hours after the meal.')).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
});

test('sending during a Hangul composition sends one whole message', async ({ kinbite, openApp }) => {
  const { page } = await openChat({ kinbite, openApp });
  const cdpSession = await page.context().newCDPSession(page);
  await field(page, 'Message').fill('안녕하세');
  await cdpSession.send('Input.imeSetComposition', { text: '요', selectionStart: 1, selectionEnd: 1 });

  // A mouse click would blur the input and commit the composition first, which a tap on a phone does not.
  await button(page, 'Send').dispatchEvent('click');
  await expectMessages(page, ['안녕하세요']);
  await page.keyboard.insertText('국밥');

  await expect(field(page, 'Message')).toHaveValue('국밥');
});

test('the latest message stays visible when the viewport shrinks or a message arrives', async ({
  kinbite,
  openApp,
}) => {
  const { page, hostClient } = await openChat({ kinbite, openApp }, createTexts(30));
  await expect(page.getByText('Message 30')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });
  await expect(page.getByText('Message 30')).toBeInViewport();

  await hostClient.say('The latest');
  await expect(page.getByText('The latest')).toBeInViewport();
});

test('scrolling up loads older pages of history', async ({ kinbite, openApp }) => {
  const { page } = await openChat({ kinbite, openApp }, createTexts(110));

  await page.getByRole('log').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('reading the chat clears the tab badge', async ({ kinbite, openApp }) => {
  const { table, host, guest } = await tableForTwo(kinbite);
  const hostClient = await joinChat(kinbite, host, table);
  await hostClient.say('Hello');
  const page = await openApp('/mates?view=mine', { as: guest });
  await expect(tab(page, 'Mates, 1 new')).toBeVisible();

  await button(page, 'Chat · 1 new').click();
  await expectMessages(page, ['Hello']);
  await button(page, 'Back').click();

  await expect(tab(page, 'Mates')).toBeVisible();
});
