import { EARTH_RADIUS_METRES } from '@kinbite/rules/geo';
import sql, { empty } from 'sql-template-tag';
import { involves } from './queries.js';
import { shownTo } from './visibility.js';

const KM_PER_DEGREE = (EARTH_RADIUS_METRES * Math.PI) / 180_000;

/** From `visible_users u` and their `taste_profiles p`. */
const dinerWithTaste = sql`
  json_build_object('id', u.id, 'nickname', u.nickname,
                    'sweetSalty', p.sweet_salty, 'spicySalty', p.spicy_salty, 'moist', p.moist)`;

const applicantCount = (status) => sql`
  (SELECT count(*)::int FROM mate_applications a JOIN visible_users v ON v.id = a.applicant_id
   WHERE a.request_id = t.id AND a.status = ${status})`;

/** From `chat_members m`. */
const unreadCount = sql`
  (SELECT count(*)::int FROM readable_messages c
   WHERE c.reader_id = m.user_id AND c.request_id = m.request_id AND c.seq > m.read_seq AND c.sender_id <> m.user_id)`;

/**
 * The given tables as one diner sees them, in the given order. Someone with a seat or a waiting application keeps a
 * table that a report or a moderator has hidden, so that they can still leave it.
 */
export const findTableRows = (db, userId, ids) =>
  db.rows(sql`
    SELECT t.id, t.host_id, t.restaurant_id, t.meet_at, t.seats, t.status, ${dinerWithTaste} AS host,
      CASE WHEN is_visible(t.visibility, t.host_id) THEN t.note END AS note,
      t.seats - ${applicantCount('accepted')} AS seats_left,
      CASE WHEN t.host_id = ${userId} THEN ${applicantCount('pending')} ELSE 0 END AS waiting,
      m.user_id IS NOT NULL AS in_chat, ${unreadCount} AS unread,
      CASE WHEN mine.id IS NOT NULL THEN json_build_object('id', mine.id, 'status', mine.status) END AS my_application,
      json_build_object('id', r.id, 'name', r.name, 'category', r.category, 'address', r.address, 'area', r.area,
                        'lat', r.lat, 'lng', r.lng) AS restaurant
    FROM unnest(${ids}::uuid[]) WITH ORDINALITY AS wanted (id, position)
    JOIN mate_requests t USING (id)
    JOIN restaurants r ON r.id = t.restaurant_id
    JOIN visible_users u ON u.id = t.host_id
    JOIN taste_profiles p ON p.user_id = t.host_id
    LEFT JOIN mate_applications mine ON mine.request_id = t.id AND mine.applicant_id = ${userId}
    LEFT JOIN chat_members m ON m.request_id = t.id AND m.user_id = ${userId}
    WHERE t.host_id = ${userId} OR mine.status IN ('pending', 'accepted') OR ${shownTo(userId)}
    ORDER BY position`);

/** The box is what the index can test. Within a city the earth is flat enough for the circle. */
function within({ lat, lng, radiusKm }) {
  const latReach = radiusKm / KM_PER_DEGREE;
  const lngReach = latReach / Math.cos((lat * Math.PI) / 180);
  return sql`
    AND t.lat BETWEEN ${lat - latReach} AND ${lat + latReach} AND t.lng BETWEEN ${lng - lngReach} AND ${lng + lngReach}
    AND point((t.lat - ${lat}) / ${latReach}, (t.lng - ${lng}) / ${lngReach}) <@ circle '0, 0, 1'`;
}

const onDay = (date, timeZone) => sql`
  AND t.meet_at >= ${date}::date::timestamp AT TIME ZONE ${timeZone}
  AND t.meet_at < (${date}::date + 1)::timestamp AT TIME ZONE ${timeZone}`;

export const findBoardPositions = (
  db,
  { userId, now, timeZone },
  { date, category, restaurantId, cursor, limit, ...circle },
) =>
  db.rows(sql`
    SELECT t.meet_at, t.id FROM mate_requests t
    WHERE t.status = 'open' AND t.meet_at > ${now} AND ${shownTo(userId)}
      ${date ? onDay(date, timeZone) : empty}
      ${category ? sql`AND t.category = ${category}` : empty}
      ${restaurantId ? sql`AND t.restaurant_id = ${restaurantId}` : empty}
      ${'lat' in circle ? within(circle) : empty}
      ${cursor ? sql`AND (t.meet_at, t.id) > (${cursor.meetAt}, ${cursor.id})` : empty}
    ORDER BY t.meet_at, t.id
    LIMIT ${limit + 1}`);

/** Tables from `since` on come first, the soonest on top. Cancelled and older ones follow, the latest on top. */
export const findOwnPositions = (db, { userId, since, cursor, limit }) =>
  db.rows(sql`
    SELECT past, rank, t.id FROM mate_requests t,
      LATERAL (SELECT t.meet_at < ${since} OR t.status = 'cancelled' AS past) age,
      LATERAL (SELECT date_part('epoch', t.meet_at) * CASE WHEN past THEN -1 ELSE 1 END AS rank) ranked
    WHERE ${involves(userId)}
      ${cursor ? sql`AND (past, rank, t.id) > (${cursor.past}, ${cursor.rank}, ${cursor.id})` : empty}
    ORDER BY past, rank, t.id
    LIMIT ${limit + 1}`);

export const countNews = (db, userId, now) =>
  db.row(sql`
    SELECT
      (SELECT coalesce(sum(${unreadCount}), 0)::int
       FROM chat_members m JOIN mate_requests t ON t.id = m.request_id JOIN visible_users u ON u.id = t.host_id
       WHERE m.user_id = ${userId} AND t.last_seq > m.read_seq) AS unread,
      (SELECT coalesce(sum(${applicantCount('pending')}), 0)::int FROM mate_requests t
       WHERE t.host_id = ${userId} AND t.status = 'open' AND t.meet_at > ${now}) AS waiting`);

export const findApplicants = (db, requestId, statuses) =>
  db.rows(sql`
    SELECT a.id, a.request_id, a.applicant_id, a.status, ${dinerWithTaste} AS applicant
    FROM mate_applications a JOIN visible_users u ON u.id = a.applicant_id JOIN taste_profiles p ON p.user_id = u.id
    WHERE a.request_id = ${requestId} AND a.status = ANY (${statuses})
    ORDER BY a.applied_at, a.id`);

/** The mean of the diners' matches. Recent activity is private, so its boost is left out. */
export const findTableMatch = (db, requestId) =>
  db.value(sql`
    SELECT round(avg(match_percent(
      abs(r.sweet_salty - p.sweet_salty) + abs(r.spicy_salty - p.spicy_salty) + abs(r.moist - p.moist),
      (p.weights -> r.category)::int)))::int
    FROM mate_requests t
    JOIN restaurants r ON r.id = t.restaurant_id
    JOIN chat_members m ON m.request_id = t.id
    JOIN visible_users u ON u.id = m.user_id
    JOIN taste_profiles p ON p.user_id = u.id
    WHERE t.id = ${requestId}`);
