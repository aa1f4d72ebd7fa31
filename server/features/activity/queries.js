import sql from 'sql-template-tag';

export const insertEvent = (tx, { userId, type, query, restaurantId, boostedCategory, area, at }) =>
  tx.value(sql`
    INSERT INTO activity_events (user_id, type, query, restaurant_id, boosted_category, area, at)
    VALUES (${userId}, ${type}, ${query}, ${restaurantId}, ${boostedCategory}, ${area}, ${at})
    RETURNING id`);

export const findEvent = (db, id) =>
  db.row(sql`SELECT id, user_id, type, query, restaurant_id, at FROM activity_events WHERE id = ${id}`);

const searchesOf = (userId) => sql`activity_events WHERE user_id = ${userId} AND type = 'search'`;
const sameQuery = sql`lower(query COLLATE "C")`;

export const findRecentSearches = (db, userId, count) =>
  db.rows(sql`
    SELECT * FROM (SELECT DISTINCT ON (${sameQuery}) id, query, at FROM ${searchesOf(userId)} ORDER BY ${sameQuery}, at DESC) latest
    ORDER BY at DESC LIMIT ${count}`);

export const findLastSearchedArea = (db, userId) =>
  db.value(sql`SELECT area FROM ${searchesOf(userId)} AND area IS NOT NULL ORDER BY at DESC LIMIT 1`);

/** Deletes a search, and the diner's others for the same words. */
export const deleteSearchesLike = (tx, userId, id) =>
  tx.run(sql`
    DELETE FROM ${searchesOf(userId)} AND ${sameQuery} = (SELECT ${sameQuery} FROM ${searchesOf(userId)} AND id = ${id})`);

export const deleteSearches = (tx, userId) => tx.run(sql`DELETE FROM ${searchesOf(userId)}`);
