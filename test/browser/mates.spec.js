import { applyTo, openTable } from '../support/tables.js';
import { button, field, heading, radio } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { getCityDate, getTableCards } from './support/mates.js';

test('the meeting time is entered and shown in the city’s time zone', async ({ kinbite, openApp }) => {
  const place = await kinbite.addPlace();
  const host = await kinbite.newDiner();
  const date = getCityDate(kinbite, 5);
  const page = await openApp(`/tables/new?restaurantId=${place.id}`, { as: host, timezoneId: 'Asia/Seoul' });

  await page.getByLabel('Date').fill(date);
  await page.getByLabel('Time').fill('20:30');
  await button(page, 'Post request').click();

  await expect(getTableCards(page)).toContainText('20:30');
  const [table] = await host.all('/me/mate-requests');
  expect(table.meetAt).toBe(`${date}T23:30:00.000Z`);
});

test('the form shows an error beside each invalid field', async ({ kinbite, openApp }) => {
  const page = await openApp('/tables/new', { as: await kinbite.newDiner() });

  await page.getByLabel('Date').fill(getCityDate(kinbite, -1));
  await button(page, 'Post request').click();

  await expect(page.getByText('Choose a place.')).toBeVisible();
  await expect(page.getByText('Choose a time between now and a year from now.')).toBeVisible();
});

test('a request is kept as a draft until it is posted', async ({ kinbite, openApp }) => {
  await kinbite.addPlace({ name: 'Gochu House' });
  const page = await openApp('/mates', { as: await kinbite.newDiner() });
  await button(page, 'Find a mate').click();
  await field(page, 'Restaurant, dish or area').fill('gochu');
  await page.getByRole('button', { name: 'Gochu House' }).click();
  await radio(page, '3').click();
  await field(page, 'Note').fill('The hot pot is');
  await button(page, 'Back').click();

  await button(page, 'Find a mate').click();
  await button(page, 'Post request').click();
  await expect(getTableCards(page).last()).toContainText(/The hot pot is.*3 seats left/);

  await button(page, 'Back').click();
  await button(page, 'Find a mate').click();
  await expect(field(page, 'Note')).toHaveValue('');
});

test('Find a mate lists the open tables at that restaurant', async ({ kinbite, openApp }) => {
  const host = await kinbite.newDiner({ nickname: 'chili_fan' });
  const table = await openTable(kinbite, host, { seats: 2 });
  await openTable(kinbite, host, { seats: 3 });
  const page = await openApp(`/restaurants/${table.restaurantId}`, { as: await kinbite.newDiner() });

  await button(page, 'Find a mate').click();
  const rows = page.getByRole('button', { name: 'seats left' });
  await expect(rows).toHaveText([/2 seats left/]);
  await rows.click();

  await expect(heading(page, 'chili_fan’s table')).toBeVisible();
});

test('the board filters by distance, date and category', async ({ kinbite, openApp }) => {
  const { lat, lng } = kinbite.server.city.centre;
  const nearPlace = await kinbite.addPlace({ name: 'Near Grill', category: 'grill' });
  const farPlace = await kinbite.addPlace({ name: 'Far Korean', lng: lng + 0.1 });
  const host = await kinbite.newDiner();
  const date = getCityDate(kinbite, 5);
  await openTable(kinbite, host, { place: nearPlace });
  await openTable(kinbite, host, { place: farPlace, meetAt: `${date}T20:30:00-03:00` });
  const geolocation = { latitude: lat, longitude: lng };
  const page = await openApp('/mates', { as: host, permissions: ['geolocation'], geolocation });
  await expect(getTableCards(page)).toHaveText([/Near Grill/]);

  await button(page, 'Whole city').click();
  await expect(getTableCards(page)).toHaveCount(2);

  await button(page, 'Date').click();
  await field(page, 'Date').fill(date);
  await button(page, 'Show tables').click();
  await expect(getTableCards(page)).toHaveText([/Far Korean/]);

  await button(page, 'Category').click();
  await radio(page, 'Grill').click();
  await expect(page.getByText('No tables match these filters')).toBeVisible();
});

test('an applicant withdraws', async ({ kinbite, openApp }) => {
  const table = await openTable(kinbite, await kinbite.newDiner());
  const applicant = await kinbite.newDiner();
  await applyTo(table, applicant);
  const page = await openApp(`/tables/${table.id}`, { as: applicant });

  await button(page, 'Withdraw application').click();

  await expect(button(page, 'Apply')).toBeVisible();
});

test('a declined applicant gets an in-app notice', async ({ kinbite, openApp }) => {
  const [host, applicant] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const table = await openTable(kinbite, host);
  const applicantPage = await openApp('/mates', { as: applicant });
  await button(applicantPage, 'Apply').click();
  await expect(getTableCards(applicantPage)).toContainText('Applied');
  const hostPage = await openApp(`/tables/${table.id}`, { as: host });

  await button(hostPage, 'Decline').click();

  await expect(applicantPage.getByText('Test Kitchen · The host could not offer you a seat this time.')).toBeVisible();
});

test('a host closes and reopens a table', async ({ kinbite, openApp }) => {
  const host = await kinbite.newDiner();
  const table = await openTable(kinbite, host);
  const page = await openApp(`/tables/${table.id}`, { as: host });

  await button(page, 'Take no more applicants').click();
  await expect(getTableCards(page)).toContainText('Closed');

  await button(page, 'Take applicants again').click();
  await expect(getTableCards(page)).toContainText('1 seat left');
});
