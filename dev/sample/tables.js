import { cityClock, cityInstant } from '@kinbite/rules/cityTime';
import { SEATS } from '@kinbite/rules/mates';
import { insertTable, upsertApplication } from '@kinbite/server/features/mates/queries.js';
import sql from 'sql-template-tag';
import { seededChance } from './chance.js';
import { REGULAR_EMAIL } from './diners.js';

const SEED = 11;
const HOSTS = 24;
const DAYS_AHEAD = 9;
const MEAL_TIMES = ['12:30', '13:00', '19:30', '20:00', '20:30', '21:00'];
const NOTES = [
  'The portions are made for sharing. Who is hungry?',
  'I want to try half the menu and need help. We split the bill evenly.',
  'My favourite place, and my friends are tired of it.',
  'New in town. Happy to talk food, films or football.',
  'A quick meal, an hour at most. Everyone pays their own.',
  'They do not book tables for one, so here I am.',
  '',
];

/** The same sample diners on every run, the regular first, each with the place that they liked best. */
const findHosts = (db, now) =>
  db.rows(sql`
    SELECT u.id, u.email, favourite.restaurant_id,
           EXISTS (SELECT FROM mate_requests WHERE host_id = u.id AND meet_at > ${now}) AS has_table
    FROM users u JOIN visible_users USING (id),
      LATERAL (SELECT restaurant_id FROM reviews WHERE user_id = u.id ORDER BY taste_score DESC, created_at LIMIT 1) favourite
    WHERE split_part(u.email, '@', 2) = split_part(${REGULAR_EMAIL}, '@', 2)
    ORDER BY u.email <> ${REGULAR_EMAIL}, md5(u.email)
    LIMIT ${HOSTS}`);

/** Opens a new table for each sample host whose last has passed. Two diners wait for an answer at the regular's. */
export async function openSampleTables({ db, city: { timeZone }, clock }) {
  const chance = seededChance(SEED);
  const now = clock.now();
  const hosts = await findHosts(db, now);

  for (const { id, email, restaurantId } of hosts.filter(({ hasTable }) => !hasTable)) {
    const day = cityClock(now, timeZone).add(1 + chance.below(DAYS_AHEAD), 'day');
    const requestId = await insertTable(db, {
      hostId: id,
      restaurantId,
      meetAt: cityInstant(day.format(`YYYY-MM-DD ${chance.pick(MEAL_TIMES)}`), timeZone),
      seats: SEATS.min + chance.below(SEATS.max),
      note: chance.pick(NOTES),
      createdAt: now,
    });
    const applicants = email === REGULAR_EMAIL ? hosts.slice(1, 3) : [];
    for (const applicant of applicants) await upsertApplication(db, { requestId, applicantId: applicant.id, now });
  }
}
