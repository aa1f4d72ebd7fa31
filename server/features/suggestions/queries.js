import sql, { empty } from 'sql-template-tag';

const SUGGESTIONS = sql`
  SELECT s.id, s.kind, s.status, s.restaurant_id, s.changes, s.note, s.created_at,
    json_build_object('id', author.id, 'nickname', author.nickname) AS author,
    (SELECT details_of(r) FROM restaurants r WHERE r.id = s.restaurant_id) AS place
  FROM suggestions s JOIN visible_users author ON author.id = s.user_id`;

export const findSuggestion = (db, id) => db.row(sql`${SUGGESTIONS} WHERE s.id = ${id}`);

export const lockSuggestion = (tx, id) => tx.row(sql`${SUGGESTIONS} WHERE s.id = ${id} FOR UPDATE OF s`);

export const findOpenSuggestions = (db, { cursor, limit }) =>
  db.rows(sql`
    ${SUGGESTIONS}
    WHERE s.status = 'open' ${cursor ? sql`AND (s.created_at, s.id) > (${cursor.createdAt}, ${cursor.id})` : empty}
    ORDER BY s.created_at, s.id LIMIT ${limit + 1}`);

export const findOpenSuggestionsBy = (db, userId) =>
  db.rows(sql`SELECT restaurant_id, changes FROM suggestions WHERE user_id = ${userId} AND status = 'open'`);

export const insertSuggestion = (tx, { userId, kind, restaurantId, changes, note, now }) =>
  tx.value(sql`
    INSERT INTO suggestions (user_id, kind, restaurant_id, changes, note, created_at)
    VALUES (${userId}, ${kind}, ${restaurantId}, ${changes}, ${note}, ${now}) RETURNING id`);

export const recordDecision = (tx, id, { status, restaurantId, moderatorId, now }) =>
  tx.run(sql`
    UPDATE suggestions
    SET status = ${status}, restaurant_id = ${restaurantId}, decided_by = ${moderatorId}, decided_at = ${now}
    WHERE id = ${id}`);
