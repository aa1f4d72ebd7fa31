import sql from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { passes } from './filters.js';

/** The places that a diner last reviewed, visited or saved since any reset, the latest first. */
export const findOwnPlaces = (db, userId) =>
  db.rows(sql`
    SELECT r.id, r.number, r.area, r.dish, r.lat, r.lng, r.review_count, own.verdict, own.visited, own.saved
    FROM (
      SELECT restaurant_id, max(verdict) AS verdict, bool_or(NOT saved) AS visited, bool_or(saved) AS saved, max(at) AS at
      FROM (
        (SELECT restaurant_id, created_at AS at, verdict, false AS saved FROM last_reviews
         WHERE user_id = ${userId} ORDER BY created_at DESC LIMIT 200)
        UNION ALL
        (SELECT restaurant_id, visited_at, NULL, false FROM visits
         WHERE user_id = ${userId} ORDER BY visited_at DESC, id DESC LIMIT 50)
        UNION ALL
        (SELECT restaurant_id, saved_at, NULL, true FROM saved_places
         WHERE user_id = ${userId} ORDER BY saved_at DESC LIMIT 50)) deeds
      WHERE at > (SELECT coalesce(reset_at, '-infinity') FROM taste_profiles WHERE user_id = ${userId})
      GROUP BY restaurant_id) own
    JOIN ranked_places r ON r.id = restaurant_id
    ORDER BY own.at DESC, r.id`);

/** The verdicts of the diners who reviewed most of these places, a little-known place counting for more. */
export const findFellowDiners = (db, userId, places, { reviewersAPlace, fellows }) =>
  db.value(sql`
    SELECT coalesce(json_agg(json_build_object('liked', liked, 'soSo', so_so, 'disliked', disliked)), '[]')
    FROM (
      SELECT user_id
      FROM unnest(${places.map(({ id }) => id)}::uuid[], ${places.map(({ rarity }) => rarity)}::float8[]) AS own (id, rarity),
        LATERAL (
          SELECT user_id FROM reviews WHERE restaurant_id = own.id AND visible AND user_id <> ${userId}
          ORDER BY created_at DESC, user_id LIMIT ${reviewersAPlace}) reviewer
      WHERE user_id NOT IN (SELECT other_id FROM blocked_pairs WHERE user_id = ${userId})
      GROUP BY user_id ORDER BY sum(rarity) DESC, user_id LIMIT ${fellows}) closest
    JOIN diner_verdicts USING (user_id)`);

const bestOfEach = (column, values, count) => sql`
  ARRAY(
    SELECT number FROM unnest(${values}::text[]) value, LATERAL (
      SELECT number FROM ranked_places WHERE listed AND ${column} = value AND standing >= 0
      ORDER BY standing DESC, id LIMIT ${count}) best)`;

/** The numbered places and the best of some areas and dishes, where they pass the filters and match by `floor`. */
export const findCandidates = (db, viewer, filters, floor, { numbers, areas, anArea, dishes, aDish }) =>
  db.rows(sql`
    SELECT id, number, area, dish, lat, lng, review_count, revisit_count, ${matchColumn(viewer)} AS match
    FROM ranked_places r
    WHERE number = ANY (
        ${numbers}::int[] || ${bestOfEach(sql`area`, areas, anArea)} || ${bestOfEach(sql`dish`, dishes, aDish)})
      AND (listed AND ${matchColumn(viewer)} >= ${floor} AND ${passes(viewer, filters)}) IS TRUE`);
