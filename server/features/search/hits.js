import sql from 'sql-template-tag';
import { toPlaceCard } from '../places/cards.js';
import { cardColumns } from '../places/queries.js';
import { EXACT } from './textRank.js';

// A hit is a row `(id, text_rank, match, matched)`. The first three columns are its sort key.

export const NIL_UUID = '00000000-0000-0000-0000-000000000000';
export const FIRST_PAGE_CURSOR = { textRank: EXACT, match: 100, id: NIL_UUID };

export const HIT_ORDER = sql`text_rank, match DESC, id`;

export const buildCursorFilter = ({ textRank, match, id }) =>
  sql`(text_rank, -match, id) > (${textRank}, ${-match}, ${id})`;

/** Runs `hitQuery`, and returns each hit as a place card that also has the hit's columns. */
export async function findHitCards(db, viewer, hitQuery) {
  const rows = await db.rows(sql`
    SELECT ${cardColumns(viewer)}, text_rank, match, matched
    FROM (${hitQuery}) hit, LATERAL (SELECT * FROM restaurants WHERE id = hit.id LIMIT 1) r
    ORDER BY ${HIT_ORDER}`);
  return rows.map((row) => toPlaceCard(row, viewer));
}

/**
 * SQL for a table `pass` with one row per object of `passes`. Joined laterally under `ORDER BY pass.ordinality LIMIT n`,
 * it is evaluated lazily: PostgreSQL starts no further pass once it has n rows.
 */
export const buildPassTable = (passes, columns) =>
  sql`ROWS FROM (json_to_recordset(${JSON.stringify(passes)}) AS (${columns})) WITH ORDINALITY AS pass`;
