import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The calendar day, as YYYY-MM-DD, that it is in the city at an instant. */
export const cityDay = (instant, timeZone) => dayjs(instant).tz(timeZone).format('YYYY-MM-DD');
