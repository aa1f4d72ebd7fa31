import { cityClock, cityDay } from '@kinbite/rules/cityTime';
import dayjs from 'dayjs';

export function cityDates(timeZone, t) {
  const dayOf = (instant) => cityDay(instant, timeZone);

  /** A YYYY-MM-DD day as "Today", "Sun 3 Jan" or "3 Jan 2025". */
  function formatDay(day) {
    const date = dayjs(day);
    const today = dayjs(dayOf(Date.now()));
    const daysAhead = date.diff(today, 'day');
    if (daysAhead === 0) return t('common:date.today');
    if (daysAhead === -1) return t('common:date.yesterday');
    if (daysAhead === 1) return t('common:date.tomorrow');
    return date.format(date.isSame(today, 'year') ? t('common:date.dayFormat') : t('common:date.yearFormat'));
  }

  const formatTime = (instant) => cityClock(instant, timeZone).format(t('common:date.timeFormat'));
  const formatMoment = (instant) =>
    t('common:date.moment', { day: formatDay(dayOf(instant)), time: formatTime(instant) });

  return { timeZone, dayOf, formatDay, formatTime, formatMoment };
}
