import sql, { empty, join } from 'sql-template-tag';
import { likedBy, reviewColumns } from './queries.js';

// A subquery as an argument would stop PostgreSQL from inlining `packed_taste_gap`.
const buildTasteGap = ({ sweetSalty, spicySalty, moist }) =>
  sql`packed_taste_gap(author_taste, pack_taste(${sweetSalty}, ${spicySalty}, ${moist}))`;

const ofPlace = (id) => sql`restaurant_id = (SELECT id FROM restaurants WHERE id = ${id} AND in_city)`;

const eachKind = (kinds) => sql`(VALUES ${join(kinds.map((kind) => sql`(${kind})`))}) wanted (kind)`;

const shownTo = (reader) =>
  sql`visible AND user_id <> ALL (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = ${reader.id}))`;

/** Reads the reviews that `page` chose from an index, in its order. */
const readPage = (db, reader, page) =>
  db.rows(sql`
    SELECT ${reviewColumns}, ${buildTasteGap(reader.profile)} AS gap, ${likedBy(reader.id)}
    FROM unnest(ARRAY(${page})) WITH ORDINALITY AS chosen (id, position)
    JOIN reviews v USING (id) JOIN users u ON u.id = v.user_id
    ORDER BY position`);

/** Goes through the tastes of the place's reviewers, nearest first, and stops at the gap that fills the page. */
export function findSimilarFirst(db, { restaurantId, kinds, reader, after, limit }) {
  const fromCursor = ({ gap, createdAt, id }) =>
    sql`AND (created_at, id) < (CASE gap WHEN ${gap} THEN ${createdAt}::timestamptz ELSE 'infinity' END, ${id})`;
  const page = sql`
    SELECT id FROM (
      SELECT restaurant_id, author_taste, kind, ${buildTasteGap(reader.profile)} AS gap FROM taste_totals, ${eachKind(kinds)}
      WHERE ${ofPlace(restaurantId)} ORDER BY gap
    ) t, LATERAL (
      SELECT id, created_at FROM reviews
      WHERE (restaurant_id, author_taste, kind) = (t.restaurant_id, t.author_taste, t.kind) AND ${shownTo(reader)}
        ${after ? fromCursor(after) : empty}
      ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}
    ) newest
    WHERE gap >= ${after?.gap ?? 0}
    ORDER BY gap, created_at DESC, id DESC LIMIT ${limit + 1}`;
  return readPage(db, reader, page);
}

export function findMostLikedFirst(db, { restaurantId, kinds, reader, after, limit }) {
  const best = sql`ORDER BY like_count DESC, created_at DESC, id DESC LIMIT ${limit + 1}`;
  const page = sql`
    SELECT id FROM ${eachKind(kinds)}, LATERAL (
      SELECT id, like_count, created_at FROM reviews
      WHERE ${ofPlace(restaurantId)} AND kind = wanted.kind AND ${shownTo(reader)}
        ${after ? sql`AND (like_count, created_at, id) < (${after.likeCount}, ${after.createdAt}, ${after.id})` : empty}
      ${best}
    ) of_kind ${best}`;
  return readPage(db, reader, page);
}

/** A place's totals in up to two rows: of the reviewers within `nearGap` of a taste, and of the rest. */
export const findTotalsByLikeness = (db, { restaurantId, taste, nearGap }) =>
  db.rows(sql`
    SELECT ${buildTasteGap(taste)} <= ${nearGap} AS alike, sum(revisits)::int AS revisits,
           ARRAY[sum(ones), sum(twos), sum(threes), sum(fours), sum(fives)]::int[] AS scores
    FROM taste_totals WHERE ${ofPlace(restaurantId)} GROUP BY 1`);
