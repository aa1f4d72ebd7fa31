import sql, { empty } from 'sql-template-tag';
import { cardColumns, matchColumn } from '../places/queries.js';

export const findBestMatches = (db, viewer, { category, cursor, limit }) =>
  db.rows(sql`
    SELECT ${cardColumns(viewer)} FROM restaurants r
    WHERE r.listed
      ${category ? sql`AND r.category = ${category}` : empty}
      ${cursor ? sql`AND (${matchColumn(viewer)}, r.id) < (${cursor.match}, ${cursor.id})` : empty}
    ORDER BY ${matchColumn(viewer)} DESC, r.id DESC
    LIMIT ${limit + 1}`);
