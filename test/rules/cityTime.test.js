import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cityClock, cityDay, cityInstant } from '@kinbite/rules/cityTime';
import fc from 'fast-check';

const ZONES = [
  'America/Montevideo',
  'Asia/Seoul',
  'Europe/London',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

test('the day turns at the city’s midnight', () => {
  assert.equal(cityDay('2027-01-08T02:59:59Z', 'America/Montevideo'), '2027-01-07');
  assert.equal(cityDay('2027-01-08T03:00:00Z', 'America/Montevideo'), '2027-01-08');
  assert.equal(cityDay('2027-01-07T15:00:00Z', 'Asia/Seoul'), '2027-01-08');
});

test('a time on the city’s clocks gives its instant, in summer time too', () => {
  assert.equal(cityInstant('2027-01-08', 'Asia/Seoul').toISOString(), '2027-01-07T15:00:00.000Z');
  assert.equal(cityInstant('2027-03-27 20:30', 'Europe/London').toISOString(), '2027-03-27T20:30:00.000Z');
  assert.equal(cityInstant('2027-03-28 20:30', 'Europe/London').toISOString(), '2027-03-28T19:30:00.000Z');
});

test('any reading of the clock leads back to an instant with that reading', () => {
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const roundTrip = fc.property(instants, fc.constantFrom(...ZONES), (instant, zone) => {
    const read = (at) => cityClock(at, zone).format('YYYY-MM-DD HH:mm:ss');
    assert.equal(read(instant), instant.toLocaleString('sv-SE', { timeZone: zone }));
    assert.equal(read(cityInstant(read(instant), zone)), read(instant));
  });
  fc.assert(roundTrip, { seed: 1, numRuns: 300 });
});
