import sql, { empty } from 'sql-template-tag';
import { involves } from '../mates/queries.js';

/** A meal is shared once its time has come with a guest still seated. */
const sharedMeals = (userId, now) => sql`
  SELECT count(DISTINCT t.id)::int FROM mate_requests t
  JOIN mate_applications a ON a.request_id = t.id AND ${userId} IN (t.host_id, a.applicant_id)
  JOIN visible_users guest ON guest.id = a.applicant_id
  WHERE ${involves(userId)} AND t.meet_at <= ${now} AND t.status <> 'cancelled'
    AND (a.status = 'accepted' OR a.left_at > t.meet_at) AND is_visible(t.visibility, t.host_id)`;

export const findDinerCard = (db, { id, viewerId, now, timeZone }) =>
  db.row(sql`
    SELECT u.id, u.nickname, to_char(u.created_at AT TIME ZONE ${timeZone}, 'YYYY-MM') AS member_since,
      (SELECT count(*)::int FROM reviews WHERE user_id = u.id AND visible) AS review_count,
      (${sharedMeals(id, now)}) AS shared_meal_count,
      EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = u.id) AS blocked
    FROM visible_users u WHERE u.id = ${id} AND u.nickname IS NOT NULL`);

export const userExists = (db, id) => db.value(sql`SELECT true FROM users WHERE id = ${id} AND nickname IS NOT NULL`);

export const insertBlock = (tx, { blockerId, blockedId }, now) =>
  tx.run(sql`INSERT INTO blocks VALUES (${blockerId}, ${blockedId}, ${now}) ON CONFLICT DO NOTHING`);

export const deleteBlock = (tx, { blockerId, blockedId }) =>
  tx.run(sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);

export const findBlocked = (db, blockerId, { cursor, limit }) =>
  db.rows(sql`
    SELECT u.id, u.nickname, b.created_at AS blocked_at FROM blocks b JOIN visible_users u ON u.id = b.blocked_id
    WHERE b.blocker_id = ${blockerId}
      ${cursor ? sql`AND (b.created_at, u.id) < (${cursor.blockedAt}, ${cursor.id})` : empty}
    ORDER BY b.created_at DESC, u.id DESC
    LIMIT ${limit + 1}`);
