import sql from 'sql-template-tag';

export const insertEvent = (tx, { userId, type, query, restaurantId, boostedCategory, at }) =>
  tx.value(sql`
    INSERT INTO activity_events (user_id, type, query, restaurant_id, boosted_category, at)
    VALUES (${userId}, ${type}, ${query}, ${restaurantId}, ${boostedCategory}, ${at})
    RETURNING id`);

export const findEvent = (db, id) =>
  db.row(sql`SELECT id, type, query, restaurant_id, at FROM activity_events WHERE id = ${id}`);
