import sql, { empty } from 'sql-template-tag';

export const findVisits = (db, userId, { cursor, limit }) =>
  db.rows(sql`
    SELECT v.id, v.visited_at,
           json_build_object('id', r.id, 'name', r.name, 'category', r.category, 'area', r.area) AS restaurant
    FROM visits v JOIN restaurants r ON r.id = v.restaurant_id
    WHERE v.user_id = ${userId}
      ${cursor ? sql`AND (v.visited_at, v.id) < (${cursor.visitedAt}, ${cursor.id})` : empty}
    ORDER BY v.visited_at DESC, v.id DESC
    LIMIT ${limit + 1}`);
