import sql, { empty } from 'sql-template-tag';
import { cardColumns } from '../places/queries.js';

export const insertSave = (tx, { userId, restaurantId, savedAt }) =>
  tx.run(sql`
    INSERT INTO saved_places (user_id, restaurant_id, saved_at) VALUES (${userId}, ${restaurantId}, ${savedAt})
    ON CONFLICT DO NOTHING`);

export const deleteSave = (tx, { userId, restaurantId }) =>
  tx.run(sql`DELETE FROM saved_places WHERE user_id = ${userId} AND restaurant_id = ${restaurantId}`);

export const findSavedRows = (db, viewer, { cursor, limit }) =>
  db.rows(sql`
    SELECT ${cardColumns(viewer)}, s.saved_at
    FROM saved_places s JOIN restaurants r ON r.id = s.restaurant_id
    WHERE s.user_id = ${viewer.id} AND r.in_city
      ${cursor ? sql`AND (s.saved_at, s.restaurant_id) < (${cursor.savedAt}, ${cursor.id})` : empty}
    ORDER BY s.saved_at DESC, s.restaurant_id DESC
    LIMIT ${limit + 1}`);
