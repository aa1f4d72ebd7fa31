import dayjs from 'dayjs';
import ical from 'ical-generator';

const MEAL_MINUTES = 90;
const REMINDER_SECONDS = 3600;

/** The meal as an iCalendar file. Its id is the table's, so importing it twice makes one entry. */
export function calendarOf({ id, meetAt, note, status, restaurant }, { now, t }) {
  const meal = {
    id,
    stamp: now,
    start: meetAt,
    end: dayjs(meetAt).add(MEAL_MINUTES, 'minute').toDate(),
    status: status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    summary: t('mates:meal_at', { place: restaurant.name }),
    description: note || null,
    location: {
      title: [restaurant.name, restaurant.address, restaurant.area].filter(Boolean).join(', '),
      geo: { lat: restaurant.lat, lon: restaurant.lng },
    },
    alarms: [{ type: 'display', trigger: REMINDER_SECONDS }],
  };
  return ical({ prodId: { company: 'Kinbite', product: 'Kinbite' }, events: [meal] }).toString();
}
