import { readFile } from 'node:fs/promises';
import sql from 'sql-template-tag';
import { joinChat } from '../support/chat.js';
import { openTable, tableForTwo } from '../support/tables.js';
import { button, field, heading, radio } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getCityDate, getTableCards } from './support/mates.js';

test('the advice is shown only before a first shared meal', async ({ kinbite, openApp }) => {
  const { table: pastTable, host } = await tableForTwo(kinbite);
  await kinbite.db.run(sql`UPDATE mate_requests SET meet_at = now() - interval '1 day' WHERE id = ${pastTable.id}`);
  const { table, guest } = await tableForTwo(kinbite, { host });

  const hostPage = await openApp(`/tables/${table.id}/chat`, { as: host });
  const guestPage = await openApp(`/tables/${table.id}/chat`, { as: guest });

  await expect(heading(guestPage, 'Before your first meal')).toBeInViewport();
  await expect(field(hostPage, 'Message')).toBeEditable();
  await expect(heading(hostPage, 'Before your first meal')).toHaveCount(0);
});

test('Share my plan names the place, the time and the other diners', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace({ name: 'Gochu House', address: 'Constituyente 1820' });
  const host = await kinbite.newDiner({ nickname: 'chili_fan' });
  const meetAt = `${getCityDate(kinbite, 3)}T20:30:00-03:00`;
  const { table, guest } = await tableForTwo(kinbite, { host, place, meetAt });
  const page = await openApp(`/tables/${table.id}`, { as: guest, permissions: ['clipboard-read', 'clipboard-write'] });

  await page.getByRole('button', { name: 'Share my plan' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^I am eating at Gochu House, Constituyente 1820 on \w+day \d+ \w+ at 20:30, with chili_fan/);
});

test('a guest shares the calendar file', async ({ kinbite, openApp }) => {
  const { table, guest } = await tableForTwo(kinbite);
  const page = await openApp(`/tables/${table.id}`, { as: guest });

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share calendar file').click()]);

  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Meal at Test Kitchen');
});

test('a review’s author opens the diner’s card', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace();
  const author = await kinbite.newDiner({ nickname: 'chili_fan' });
  await author.review(place);
  const page = await openApp(`/restaurants/${place.id}`, { as: await kinbite.newDiner() });

  await page.getByRole('link', { name: 'chili_fan' }).click();

  await expect(heading(page, 'chili_fan')).toBeVisible();
  await expect(page.getByText(/^1review0shared meals$/)).toBeVisible();
});

test('blocking a host from their card hides their table', async ({ kinbite, openApp }) => {
  const table = await openTable(kinbite, await kinbite.newDiner({ nickname: 'chili_fan' }));
  const page = await openApp(`/tables/${table.id}`, { as: await kinbite.newDiner() });

  await page.getByRole('button', { name: 'chili_fan Host' }).click();
  await button(page, 'Block chili_fan').click();
  await button(page, 'Block').click();
  await expect(page.getByText('You blocked this diner.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'See open tables').click();

  await expect(page.getByText('No open tables yet')).toBeVisible();
});

test('tapping a message reports it', async ({ kinbite, openApp }) => {
  const { table, host, guest } = await tableForTwo(kinbite);
  const hostClient = await joinChat(kinbite, host, table);
  const message = await hostClient.say('Rude words');
  const page = await openApp(`/tables/${table.id}/chat`, { as: guest });

  await button(page, 'Rude words').click();
  await button(page, 'Report this message').click();
  await radio(page, 'Harassment or hate').click();
  await button(page, 'Send report').click();

  await expect.poll(() => kinbite.db.values(sql`SELECT target_id FROM reports`)).toEqual([message.id]);
});

test('a removed guest loses the open chat', async ({ kinbite, openApp }) => {
  const { table, host, guest } = await tableForTwo(kinbite);
  const guestPage = await openApp(`/tables/${table.id}/chat`, { as: guest });
  await expect(field(guestPage, 'Message')).toBeEditable();
  const hostPage = await openApp(`/tables/${table.id}`, { as: host });

  await button(hostPage, `Remove ${guest.nickname}`).click();
  await button(hostPage, 'Remove').click();

  await expect(guestPage.getByText('You are not in this chat')).toBeVisible();
});

test('a guest who leaves the chat frees the seat', async ({ kinbite, openApp }) => {
  const { guest } = await tableForTwo(kinbite);
  const page = await openApp('/mates?view=mine', { as: guest });
  await button(page, 'Chat').click();

  await button(page, 'Leave this table').click();
  await button(page, 'Leave').click();

  await expect(getTableCards(page)).toContainText('1 seat left');
});

test('the chat tells a host that the last guest has left', async ({ kinbite, openApp }) => {
  const { table, host, guest, application } = await tableForTwo(kinbite);
  await guest.patch(`/mate-applications/${application.id}`, { status: 'withdrawn' });

  const page = await openApp(`/tables/${table.id}/chat`, { as: host });

  await expect(page.getByText('You have no guests right now.')).toBeVisible();
});

test('a host who leaves the chat cancels the table', async ({ kinbite, openApp }) => {
  const { host } = await tableForTwo(kinbite);
  const page = await openApp('/mates?view=mine', { as: host });
  await button(page, 'Chat').click();

  await button(page, 'Leave this table').click();
  await button(page, 'Cancel table').click();

  await expect(getTableCards(page)).toContainText('Cancelled');
});
