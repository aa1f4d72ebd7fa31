import sql, { empty, join } from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { rankHintCodes } from '../places/tasteHints.js';
import { buildPlaceCountEstimate } from './density.js';
import { buildFilter, buildIndexedFilter, getBoundingBox } from './filters.js';
import { hideInteger } from './genericPlan.js';

/**
 * Selects from `source` the first `limit` rows as `places`, and as `numbers` the numbers of those rows and of all that
 * tie with the last. The diner's hint order applies at popularity 0, where reviews do not separate places.
 */
const buildTopQuery = (source, { profile }, limit) => sql`
  WITH top AS (SELECT * FROM (${source}) source ORDER BY match DESC FETCH FIRST ${hideInteger(limit)} ROWS WITH TIES)
  SELECT coalesce(json_agg(page), '[]') AS places, (SELECT coalesce(json_agg(number), '[]') FROM top) AS numbers
  FROM (
    SELECT id, number, match FROM top
    ORDER BY match DESC, popularity DESC,
             CASE popularity WHEN 0 THEN array_position(${rankHintCodes(profile)}::smallint[], hint_code)
                             ELSE hint_code END,
             id
    LIMIT ${hideInteger(limit)}) page`;

/**
 * If n of N places pass `filters`, a full scan reads n rows and a bucket scan about `limit` × N / n.
 * So the full scan is cheaper while n < √(`limit` × N).
 */
export async function isFullScanCheaper(db, viewer, { circle, ...otherFilters }, limit) {
  const condition = buildIndexedFilter(viewer, otherFilters);
  const counts = [
    circle && buildPlaceCountEstimate(getBoundingBox(circle)),
    condition &&
      sql`(SELECT count(*) FROM (SELECT FROM ranked_places r WHERE listed AND ${condition} LIMIT threshold) r)`,
  ].filter(Boolean);
  if (counts.length === 0) return false;
  return db.value(sql`
    SELECT least(${join(counts)}) < threshold
    FROM (SELECT sqrt(${limit}::float8 * max(number))::int AS threshold FROM ranked_places) catalogue`);
}

/** Computes the match of every place that passes `filters`. */
export function scanAllPlaces(db, viewer, filters, limit) {
  const source = sql`
    SELECT id, number, popularity, hint_code, ${matchColumn(viewer)} AS match
    FROM ranked_places r WHERE listed AND ${buildFilter(viewer, filters)}`;
  return db.row(buildTopQuery(source, viewer, limit));
}

/**
 * Rated places are bucketed by category and their first two axes, rounded. The part of `max_gap` that remains after
 * the distance to a bucket bounds the third axis. OFFSET 0 keeps one index scan per bucket.
 */
const buildRatedSource = ({ profile: { sweetSalty, spicySalty, moist } }, condition) => sql`
  SELECT id, number, popularity, hint_code, match_percent(gap, weight) AS match
  FROM categories c,
    LATERAL (
      SELECT sweet, spicy,
             max_gap - greatest(abs(sweet - ${sweetSalty}) - 0.5, 0) - greatest(abs(spicy - ${spicySalty}) - 0.5, 0)
               AS max_moist_gap
      FROM unnest('{1,2,3,4,5}'::float8[]) sweet, unnest('{1,2,3,4,5}'::float8[]) spicy) bucket,
    LATERAL (
      SELECT id, number, popularity, hint_code, gap
      FROM ranked_places r,
        LATERAL (
          SELECT abs(sweet_salty - ${sweetSalty}) + abs(spicy_salty - ${spicySalty}) + abs(moist - ${moist}) AS gap) taste
      WHERE max_moist_gap >= 0 AND listed AND r.category = c.category
        AND round(sweet_salty) = sweet AND round(spicy_salty) = spicy
        AND moist BETWEEN ${moist} - max_moist_gap AND ${moist} + max_moist_gap
        AND gap <= max_gap AND ${condition}
      OFFSET 0) place`;

/** Unrated places of one category all have the same match, so the first `limit` in tie order are sufficient. */
function buildUnratedSource({ profile }, condition, { limit, minMatch }) {
  const rowLimit = hideInteger(limit);
  const bucket = sql`
    SELECT id, number, popularity, hint_code FROM ranked_places r
    WHERE listed AND moist IS NULL AND r.category = c.category AND ${condition}`;
  return sql`
    SELECT place.*, match_percent(NULL, weight) FROM categories c, LATERAL (
      (${bucket} ORDER BY popularity DESC, hint_code, id LIMIT ${rowLimit})
      UNION
      (SELECT hinted.* FROM unnest(${rankHintCodes(profile)}::smallint[]) WITH ORDINALITY AS hint (code, rank),
         LATERAL (${bucket} AND popularity = 0 AND hint_code = hint.code ORDER BY id LIMIT ${rowLimit}) hinted
       ORDER BY rank FETCH FIRST ${rowLimit} ROWS WITH TIES)) place
    WHERE match_percent(NULL, weight) >= ${minMatch}`;
}

/** IS TRUE keeps the planner from choosing a filter's own index. The ranges are conditions on the bucket's index. */
function buildBucketFilter(viewer, filters) {
  const condition = sql`(${buildFilter(viewer, filters)}) IS TRUE`;
  if (!filters.circle) return condition;
  const { west, south, east, north } = getBoundingBox(filters.circle);
  return sql`lat BETWEEN ${south} AND ${north} AND lng BETWEEN ${west} AND ${east} AND ${condition}`;
}

/** Reads only the buckets that can contain a match of `minMatch` or more. */
export function scanBuckets(db, viewer, filters, { weights, limit, minMatch, includesUnrated }) {
  const condition = buildBucketFilter(viewer, filters);
  const source = sql`
    WITH categories AS MATERIALIZED (
      SELECT key AS category, value::int AS weight, max_taste_gap(${minMatch}, value::int) AS max_gap
      FROM json_each_text(${weights}) WHERE match_percent(0, value::int) >= ${minMatch})
    ${buildRatedSource(viewer, condition)}
    ${includesUnrated ? sql`UNION ALL ${buildUnratedSource(viewer, condition, { limit, minMatch })}` : empty}`;
  return db.row(buildTopQuery(source, viewer, limit));
}

/** The fallback for when `ranked_places` fails. Ties are ordered by id. */
export const rankWithoutIndex = (db, viewer, filters, limit) =>
  db.rows(sql`
    SELECT id, number, ${matchColumn(viewer)} AS match
    FROM restaurants r WHERE listed AND ${buildFilter(viewer, filters)}
    ORDER BY match DESC, id LIMIT ${limit}`);
