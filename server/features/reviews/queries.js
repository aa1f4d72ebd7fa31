import sql, { empty } from 'sql-template-tag';

/** A review as the API gives it, from `reviews v` and its author `u`. */
const reviewColumns = sql`
  v.id, v.restaurant_id, v.kind, v.revisit, v.taste_score, v.line, v.body, v.status, v.written_on::text,
  v.created_at, v.edited_at, json_build_object('id', u.id, 'nickname', u.nickname) AS author,
  CASE v.kind WHEN 'detailed' THEN
    json_build_object('sweetSalty', v.sweet_salty, 'spicySalty', v.spicy_salty, 'moist', v.moist) END AS axes`;

export const insertVisit = (tx, { userId, restaurantId, visitedAt }) =>
  tx.value(sql`
    INSERT INTO visits (user_id, restaurant_id, visited_at) VALUES (${userId}, ${restaurantId}, ${visitedAt})
    RETURNING id`);

/** Gives no id when the day's slot is taken. */
export const insertReview = (tx, { line = '', axes, ...review }) =>
  tx.value(sql`
    INSERT INTO reviews (user_id, restaurant_id, visit_id, kind, revisit, taste_score, line,
                         sweet_salty, spicy_salty, moist, body, taught_category, written_on, created_at)
    VALUES (${review.userId}, ${review.restaurantId}, ${review.visitId}, ${review.kind}, ${review.revisit},
            ${review.tasteScore}, ${line}, ${axes?.sweetSalty}, ${axes?.spicySalty}, ${axes?.moist}, ${review.body},
            ${review.taughtCategory}, ${review.writtenOn}, ${review.createdAt})
    ON CONFLICT ON CONSTRAINT one_review_a_day DO NOTHING
    RETURNING id`);

export const findReview = (db, id) =>
  db.row(sql`SELECT ${reviewColumns} FROM reviews v JOIN users u ON u.id = v.user_id WHERE v.id = ${id}`);

export const findReviewsOfVisits = (db, visitIds) =>
  db.rows(sql`
    SELECT v.visit_id, ${reviewColumns} FROM reviews v JOIN users u ON u.id = v.user_id
    WHERE v.visit_id = ANY (${visitIds})`);

export function findReviewsByLikeness(db, { restaurantId, kind, taste, cursor, limit }) {
  const gap = sql`
    abs(p.sweet_salty - ${taste.sweetSalty}) + abs(p.spicy_salty - ${taste.spicySalty}) + abs(p.moist - ${taste.moist})`;
  return db.rows(sql`
    SELECT ${reviewColumns}, p.sweet_salty, p.spicy_salty, p.moist, ${gap} AS gap
    FROM reviews v JOIN users u ON u.id = v.user_id JOIN taste_profiles p USING (user_id)
    WHERE v.restaurant_id = ${restaurantId} AND v.kind = ${kind} AND v.visible
      ${cursor ? sql`AND (-(${gap}), v.created_at, v.id) < (${-cursor.gap}, ${cursor.createdAt}, ${cursor.id})` : empty}
    ORDER BY gap, v.created_at DESC, v.id DESC
    LIMIT ${limit + 1}`);
}
