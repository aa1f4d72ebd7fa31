import sql from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { buildFilter } from './filters.js';
import { hideInteger, hideIntegerArray, hideTextArray } from './genericPlan.js';

const FEATURE_COLUMNS = sql`
  r.id, r.number, r.category, r.area, r.dish, r.lat, r.lng, r.review_count,
  (SELECT density FROM place_density WHERE x = grid_cell(r.lng) AND y = grid_cell(r.lat))`;

/** The places of the diner's latest reviews, visits and saves since `reset_at`, newest first. */
export const findHistory = (db, userId) =>
  db.rows(sql`
    SELECT ${FEATURE_COLUMNS}, history.sentiment, history.visited, history.saved
    FROM (
      SELECT restaurant_id, max(sentiment) AS sentiment, bool_or(NOT saved) AS visited, bool_or(saved) AS saved,
             max(at) AS at
      FROM (
        (SELECT restaurant_id, created_at AS at, sentiment, false AS saved FROM last_reviews
         WHERE user_id = ${userId} ORDER BY created_at DESC LIMIT 200)
        UNION ALL
        (SELECT restaurant_id, visited_at, NULL, false FROM visits
         WHERE user_id = ${userId} ORDER BY visited_at DESC, id DESC LIMIT 50)
        UNION ALL
        (SELECT restaurant_id, saved_at, NULL, true FROM saved_places
         WHERE user_id = ${userId} ORDER BY saved_at DESC LIMIT 50)) events
      WHERE at > (SELECT coalesce(reset_at, '-infinity') FROM taste_profiles WHERE user_id = ${userId})
      GROUP BY restaurant_id) history
    JOIN ranked_places r ON r.id = restaurant_id
    ORDER BY history.at DESC, r.id`);

/** The `diner_ratings` of the `neighbourCount` diners with the highest summed `weight` over the `places` they reviewed. */
export const findNeighbourRatings = (db, userId, places, { reviewersPerPlace, neighbourCount }) =>
  db.value(sql`
    SELECT coalesce(json_agg((SELECT ratings FROM diner_ratings WHERE user_id = neighbour.user_id)), '[]')
    FROM (
      SELECT user_id
      FROM json_to_recordset(${JSON.stringify(places, ['id', 'weight'])}) AS place (id uuid, weight float8),
        LATERAL (
          SELECT user_id FROM reviews WHERE restaurant_id = place.id AND visible AND user_id <> ${userId}
          ORDER BY created_at DESC, user_id LIMIT ${reviewersPerPlace}) reviewer
      WHERE user_id NOT IN (SELECT other_id FROM blocked_pairs WHERE user_id = ${userId})
      GROUP BY user_id ORDER BY sum(weight) DESC, user_id LIMIT ${neighbourCount}) neighbour`);

const buildPopularQuery = (column, values, limit) => sql`
  SELECT number FROM unnest(${hideTextArray(values)}) value, LATERAL (
    SELECT number FROM ranked_places WHERE listed AND ${column} = value AND popularity >= 0
    ORDER BY popularity DESC, id LIMIT ${hideInteger(limit)}) popular`;

/** The numbers of the most popular places in each of `areas` and for each of `dishes`. */
export const findPopularNumbers = (db, { areas, placesPerArea, dishes, placesPerDish }) =>
  db.value(sql`
    SELECT coalesce(json_agg(number), '[]') FROM (
      ${buildPopularQuery(sql`area`, areas, placesPerArea)}
      UNION ALL
      ${buildPopularQuery(sql`dish`, dishes, placesPerDish)}) place`);

/** The features of the places in `numbers` that pass `filters` and have a match of `minMatch` or more. */
export const findCandidates = (db, viewer, filters, { numbers, minMatch }) =>
  db.rows(sql`
    SELECT ${FEATURE_COLUMNS}, revisit_count, hint_code, ${matchColumn(viewer)} AS match
    FROM ranked_places r
    WHERE number = ANY (${hideIntegerArray(numbers)})
      AND (listed AND ${matchColumn(viewer)} >= ${minMatch} AND ${buildFilter(viewer, filters)}) IS TRUE`);
