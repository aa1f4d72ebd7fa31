import sql from 'sql-template-tag';
import { buildFilter } from './filters.js';

export const findNames = (db, ids) =>
  db.value(sql`SELECT json_object_agg(id, name) FROM restaurants WHERE id = ANY (${ids})`);

/** The places that a diner most likely knows and has not reviewed. */
export const findWellKnown = (db, viewer, filters, count) =>
  db.rows(sql`
    SELECT id, number FROM ranked_places r
    WHERE listed AND ${buildFilter(viewer, filters)}
      AND id NOT IN (SELECT restaurant_id FROM reviews WHERE user_id = ${viewer.id})
    ORDER BY review_count DESC, branch_index = 2 DESC, id LIMIT ${count}`);

export const countTasteRaters = (db, restaurantId) =>
  db.value(sql`
    SELECT count(*)::int FROM (
      SELECT DISTINCT user_id FROM reviews WHERE restaurant_id = ${restaurantId} AND kind = 'detailed' AND visible) raters`);
