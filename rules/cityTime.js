import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const CLOCK_FIELDS = ['year', 'month', 'day', 'hour', 'minute', 'second'];
const formats = new Map();

function formatIn(timeZone) {
  if (!formats.has(timeZone)) {
    const fields = Object.fromEntries(CLOCK_FIELDS.map((field) => [field, 'numeric']));
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', { ...fields, hourCycle: 'h23', timeZone }));
  }
  return formats.get(timeZone);
}

/**
 * What the city's clocks show at an instant, as a dayjs in UTC mode: for formatting and calendar arithmetic.
 * dayjs's timezone plugin has `Date` parse a localised string, which Hermes cannot be relied on to do.
 */
export function cityClock(instant, timeZone) {
  const [month, day, year, ...time] = formatIn(timeZone).format(new Date(instant)).match(/\d+/g).map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, ...time));
}

/** The calendar day, as YYYY-MM-DD, that it is in the city at an instant. */
export const cityDay = (instant, timeZone) => cityClock(instant, timeZone).format('YYYY-MM-DD');

/** The Date at which the city's clocks show `reading`, such as "2027-01-08 20:30" or "2027-01-08". */
export function cityInstant(reading, timeZone) {
  const shown = dayjs.utc(reading).startOf('second').valueOf();
  const correct = (guess) => guess + shown - cityClock(guess, timeZone).valueOf();
  // The first correction may cross a change to or from summer time.
  return new Date(correct(correct(shown)));
}
