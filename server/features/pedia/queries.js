import sql, { empty } from 'sql-template-tag';

const selectVisits = sql`
  SELECT v.id, v.visited_at,
         json_build_object('id', r.id, 'name', r.name, 'category', r.category, 'area', r.area, 'address', r.address)
           AS restaurant
  FROM visits v JOIN restaurants r ON r.id = v.restaurant_id`;

/** Returns up to `limit + 1` visits, newest first, or all of them without a `limit`. */
export const findVisits = (db, userId, { cursor, limit } = {}) =>
  db.rows(sql`
    ${selectVisits}
    WHERE v.user_id = ${userId}
      ${cursor ? sql`AND (v.visited_at, v.id) < (${cursor.visitedAt}, ${cursor.id})` : empty}
    ORDER BY v.visited_at DESC, v.id DESC
    ${limit ? sql`LIMIT ${limit + 1}` : empty}`);

export const findOwnVisit = (db, id, userId) =>
  db.row(sql`${selectVisits} WHERE v.id = ${id} AND v.user_id = ${userId}`);

export const updateOwnVisit = (tx, { id, userId, visitedAt }) =>
  tx.value(sql`UPDATE visits SET visited_at = ${visitedAt} WHERE id = ${id} AND user_id = ${userId} RETURNING id`);

export const deleteOwnVisit = (tx, id, userId) =>
  tx.value(sql`DELETE FROM visits WHERE id = ${id} AND user_id = ${userId} RETURNING id`);

/** Returns all of a diner's visits, with only the fields that `computePediaChecksum` reads. */
export const findVisitVersions = (db, userId, timeZone) =>
  db.rows(sql`
    SELECT v.id, (v.visited_at AT TIME ZONE ${timeZone})::date::text AS visited_on, r.name, r.category, r.area,
           w.id AS review_id, w.edited_at, w.status
    FROM visits v JOIN restaurants r ON r.id = v.restaurant_id LEFT JOIN reviews w ON w.visit_id = v.id
    WHERE v.user_id = ${userId}`);
