import { cityClock, cityInstant } from '@kinbite/rules/cityTime';
import { isBookable, MAX_DAYS_AHEAD, tableSchema } from '@kinbite/rules/mates';
import i18next from 'i18next';
import { z } from 'zod';

const DATE_FORMAT = 'YYYY-MM-DD';
const DINNER_HOUR = 19;

/** The input `meetAt` is the wall-clock time in `timeZone`, and the output `meetAt` is a Date. */
export const createTableFormSchema = (timeZone) =>
  tableSchema.extend({
    restaurantId: z.string({ error: () => i18next.t('mates:form.placeRequired') }),
    meetAt: z
      .string()
      .transform((wallClockTime) => cityInstant(wallClockTime, timeZone))
      .refine((meetAt) => isBookable(meetAt, Date.now()), { error: () => i18next.t('mates:form.invalidTime') }),
  });

/** Returns the next DINNER_HOUR that is more than an hour away, as wall-clock time in `timeZone`. */
export function getDefaultMeetAt(timeZone) {
  const now = cityClock(Date.now(), timeZone);
  const day = now.hour() < DINNER_HOUR - 1 ? now : now.add(1, 'day');
  return `${day.format(DATE_FORMAT)} ${DINNER_HOUR}:00`;
}

export function getBookableDateRange(timeZone) {
  const now = cityClock(Date.now(), timeZone);
  return { min: now.format(DATE_FORMAT), max: now.add(MAX_DAYS_AHEAD, 'day').format(DATE_FORMAT) };
}
