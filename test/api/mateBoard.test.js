import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startKinbite } from '../support/kinbite.js';
import { applyTo, openTable, tableForTwo } from '../support/tables.js';

const kinbite = await startKinbite();
kinbite.clock.set('2030-03-01T12:00:00-03:00');
after(kinbite.stop);

const idsOf = (tables) => tables.map(({ id }) => id);
const newTable = async (fields) => openTable(kinbite, await kinbite.newDiner(), fields);

test('the board pages through one day of the city’s calendar, soonest first', async () => {
  const times = ['09T23:59', '10T00:00', '10T20:00', '10T20:00', '10T23:59', '11T00:00'];
  const [, first, ...later] = await Promise.all(times.map((time) => newTable({ meetAt: `2030-03-${time}:00-03:00` })));
  await tableForTwo(kinbite, { meetAt: first.meetAt, seats: 1 });
  const diner = await kinbite.newDiner();

  const board = await diner.all('/mate-requests?date=2030-03-10&limit=1');

  assert.deepEqual(idsOf(board), [first.id, ...idsOf(later.slice(0, 2)).sort(), later[2].id]);
});

test('the board filters by category and by a circle, and follows a place that is corrected', async () => {
  const { lat, lng } = kinbite.server.city.centre;
  const places = await kinbite.addPlaces([
    { category: 'grill', lat: lat + 0.008, lng },
    { category: 'pizza', lat, lng: lng + 0.0105 },
    // Inside the square around the circle, but 1.2 km away.
    { category: 'grill', lat: lat + 0.008, lng: lng + 0.009 },
  ]);
  const [grill, pizza, corner] = await Promise.all(
    places.map((place, index) => newTable({ place, meetAt: `2030-04-01T1${index}:00:00Z` })),
  );
  const diner = await kinbite.newDiner();
  const board = async (filters) =>
    idsOf(await diner.all(`/mate-requests?date=2030-04-01&${new URLSearchParams(filters)}`));

  assert.deepEqual(await board({ category: 'grill' }), idsOf([grill, corner]));
  assert.deepEqual(await board({ lat, lng, radiusKm: 1 }), idsOf([grill, pizza]));
  assert.equal((await diner.try.get(`/mate-requests?lat=${lat}`)).status, 422);

  await kinbite.addPlace({ ...places[2], category: 'pizza', lng });
  assert.deepEqual(await board({ category: 'pizza', lat, lng, radiusKm: 1 }), idsOf([pizza, corner]));
});

test('My tables has coming meals first, then those that are over, and counts who waits', async () => {
  const [diner, applicant] = await Promise.all([kinbite.newDiner(), kinbite.newDiner()]);
  const [old, older, cancelled, hosted] = await Promise.all(
    ['03-03', '03-02', '05-01', '05-03'].map(async (day, index) => {
      const fields = { meetAt: `2030-${day}T20:00:00Z` };
      return index < 2
        ? (await tableForTwo(kinbite, { ...fields, guest: diner })).table
        : openTable(kinbite, diner, fields);
    }),
  );
  const appliedTo = await newTable({ meetAt: '2030-05-02T20:00:00Z' });
  await Promise.all([applyTo(appliedTo, diner), applyTo(hosted, applicant), applyTo(cancelled, applicant)]);
  await diner.patch(`/mate-requests/${cancelled.id}`, { status: 'cancelled' });
  kinbite.clock.set('2030-03-06T12:00:00Z');
  await diner.refresh();

  const tables = await diner.all('/me/mate-requests?limit=2');

  assert.deepEqual(idsOf(tables), idsOf([appliedTo, hosted, cancelled, old, older]));
  assert.deepEqual(
    tables.map(({ status }) => status),
    ['open', 'open', 'cancelled', 'expired', 'expired'],
  );
  assert.deepEqual(await diner.get('/me/mate-news'), { unread: 0, waiting: 1 });
});

test('a hidden table leaves the board, and those seated keep it without its note', async () => {
  const { table, guest } = await tableForTwo(kinbite, { seats: 2, note: 'Buy my coins' });
  const outsider = await kinbite.newDiner();

  await kinbite.db.run(sql`UPDATE mate_requests SET visibility = 'hidden' WHERE id = ${table.id}`);

  assert.deepEqual(await outsider.all(`/mate-requests?restaurantId=${table.restaurantId}`), []);
  assert.equal((await outsider.try.get(`/mate-requests/${table.id}`)).status, 404);
  await assert.rejects(applyTo(table, outsider), /404/);
  const { note, hidden } = await guest.get(`/mate-requests/${table.id}`);
  assert.deepEqual({ note, hidden }, { note: '', hidden: true });
});

test('the calendar file has the time and place, and a note in it stays text', async () => {
  const place = await kinbite.addPlace({ name: '국밥; Soup, Inc', address: 'Constituyente 1820' });
  const note = 'Hot pot\r\nEND:VEVENT\rBEGIN:VEVENT';
  const { table, guest } = await tableForTwo(kinbite, { place, note, meetAt: '2030-06-01T20:30:00-03:00' });

  const lines = String(await guest.get(`/mate-requests/${table.id}/calendar`)).split(/[\r\n]+/);

  assert.ok(lines.includes('DTSTART:20300601T233000Z'));
  assert.ok(lines.includes(String.raw`SUMMARY:Meal at 국밥\; Soup\, Inc`));
  assert.equal(lines.filter((line) => line === 'BEGIN:VEVENT').length, 1);
});
