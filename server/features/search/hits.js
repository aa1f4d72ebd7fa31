import sql from 'sql-template-tag';
import { cardColumns } from '../places/queries.js';
import { WHOLE } from './closeness.js';

// A hit is `{ id, closeness, match, matched }`, and the first three give its place in the results.

export const NO_ID = '00000000-0000-0000-0000-000000000000';
export const BEFORE_FIRST_HIT = { closeness: WHOLE, match: 100, id: NO_ID };

export const hitOrder = sql`closeness, match DESC, id`;

export const comesAfter = ({ closeness, match, id }) => sql`(closeness, -match, id) > (${closeness}, ${-match}, ${id})`;

/** Runs a query for hits, and gives each the columns of its card. */
export const findCardsOfHits = (db, viewer, hits) =>
  db.rows(sql`
    SELECT ${cardColumns(viewer)}, closeness, match, matched
    FROM (${hits}) hit, LATERAL (SELECT * FROM restaurants WHERE id = hit.id LIMIT 1) r
    ORDER BY ${hitOrder}`);

/** A table `round` of the given objects. With `ORDER BY round.ordinality LIMIT n`, no round starts after n rows. */
export const inTurn = (rounds, columns) =>
  sql`ROWS FROM (json_to_recordset(${JSON.stringify(rounds)}) AS (${columns})) WITH ORDINALITY AS round`;
