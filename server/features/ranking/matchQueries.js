import sql from 'sql-template-tag';
import { leansByAppeal } from '../places/lean.js';
import { matchColumn } from '../places/queries.js';
import { passes } from './filters.js';

// The menu's lean counts only where reviews say nothing either way.
const inOrder = ({ profile }) => sql`
  match DESC, standing DESC,
  CASE standing WHEN 0 THEN array_position(${leansByAppeal(profile)}::smallint[], lean) ELSE lean END, id`;

export const countUpTo = (db, condition, most) =>
  db.value(sql`
    SELECT count(*)::int FROM (SELECT FROM ranked_places r WHERE listed AND ${condition} LIMIT ${most}) found`);

/** Works out the match of every place that passes the filters. */
export const findBestOfAll = (db, viewer, filters, count) =>
  db.rows(sql`
    SELECT id, number, ${matchColumn(viewer)} AS match
    FROM ranked_places r WHERE listed AND ${passes(viewer, filters)}
    ORDER BY ${inOrder(viewer)} LIMIT ${count}`);

/** The same without the ranking index, and so with nothing to order equal matches by. */
export const findBestUnindexed = (db, viewer, filters, count) =>
  db.rows(sql`
    SELECT id, number, ${matchColumn(viewer)} AS match
    FROM restaurants r WHERE listed AND ${passes(viewer, filters)}
    ORDER BY match DESC, id LIMIT ${count}`);

/**
 * Reads only places that can match by `floor` or more. A category's `reach` is the widest taste gap that still does.
 * Rated places lie in 25 cells by their first two axes, and what a cell leaves of the reach bounds the third.
 * Unrated places of one category all match alike, so the first few in the order of ties are enough.
 */
export function findBestFrom(db, viewer, filters, count, floor) {
  const { sweetSalty, spicySalty, moist } = viewer.profile;
  const weights = filters.category ? { [filters.category]: viewer.weights[filters.category] } : viewer.weights;
  // IS TRUE keeps the planner from turning to a filter's own index.
  const wanted = sql`listed AND r.category = c.category AND (${passes(viewer, filters)}) IS TRUE`;
  const unrated = sql`
    SELECT id, number, standing, lean, NULL::float8 AS gap FROM ranked_places r
    WHERE ${wanted} AND moist IS NULL`;

  return db.rows(sql`
    WITH c AS MATERIALIZED (
      SELECT key AS category, value::int AS weight, widest_gap(${floor}, value::int) AS reach
      FROM json_each_text(${weights}) WHERE match_percent(0, value::int) >= ${floor}
    ), rated AS (
      SELECT weight, r.* FROM c,
        LATERAL (
          SELECT sweet, spicy,
                 reach - greatest(abs(sweet - ${sweetSalty}) - 0.5, 0) - greatest(abs(spicy - ${spicySalty}) - 0.5, 0) AS rest
          FROM unnest('{1,2,3,4,5}'::float8[]) sweet, unnest('{1,2,3,4,5}'::float8[]) spicy) cell,
        LATERAL (
          SELECT id, number, standing, lean,
                 abs(sweet_salty - ${sweetSalty}) + abs(spicy_salty - ${spicySalty}) + abs(moist - ${moist}) AS gap
          FROM ranked_places r
          WHERE rest >= 0 AND ${wanted} AND round(sweet_salty) = sweet AND round(spicy_salty) = spicy
            AND moist BETWEEN ${moist} - rest AND ${moist} + rest
          OFFSET 0) r
      WHERE gap <= reach
    ), unrated AS (
      SELECT weight, r.* FROM c, LATERAL (
        (${unrated} ORDER BY standing DESC, lean, id LIMIT ${count})
        UNION
        (SELECT r.* FROM unnest(${leansByAppeal(viewer.profile)}::smallint[]) WITH ORDINALITY AS l (lean, appeal),
           LATERAL (${unrated} AND standing = 0 AND lean = l.lean ORDER BY id LIMIT ${count}) r
         ORDER BY appeal FETCH FIRST ${count} ROWS WITH TIES)) r
      WHERE match_percent(NULL, weight) >= ${floor}
    )
    SELECT id, number, match_percent(gap, weight) AS match FROM (TABLE rated UNION ALL TABLE unrated) r
    ORDER BY ${inOrder(viewer)} LIMIT ${count}`);
}
