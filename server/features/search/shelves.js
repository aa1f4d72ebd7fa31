import { matchPercent } from '@kinbite/rules/match';
import sql, { empty } from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { comesAfter, hitOrder, inTurn, NO_ID } from './hits.js';
import { labelsOf, within } from './terms.js';

// A shelf is the places of one term in one category, which the index keeps sorted by taste. Shelves are read in rounds,
// each for one band of match %, and PostgreSQL starts no round once the page is full.

/** How far below the best possible match each band ends. */
const BAND_DEPTHS = [2, 5, 10, 16, 22, 30, 46, 100];
// One step of taste on one axis costs this much match.
const POINTS_PER_STEP = 5;

function shelvesOf(terms, { profile: taste, weights }) {
  return terms.flatMap(({ label, closeness, categories }, closer) =>
    categories.map((category) => ({
      label,
      category,
      closeness,
      closer,
      best: matchPercent({ taste, tasteAvg: taste, weight: weights[category] }),
      unrated: matchPercent({ taste, tasteAvg: null, weight: weights[category] }),
    })),
  );
}

function roundsOf(shelves, after) {
  return [...new Set(shelves.map(({ closeness }) => closeness))].flatMap((closeness) => {
    const bests = new Set(shelves.filter((shelf) => shelf.closeness === closeness).map(({ best }) => best));
    const top = Math.min(Math.max(...bests), closeness === after.closeness ? after.match : Infinity);
    const lows = BAND_DEPTHS.map((depth) => top - depth);
    return lows.map((low, band) => ({ tier: closeness, low, high: band === 0 ? top : lows[band - 1] - 1 }));
  });
}

/** The rated places near enough to the diner's taste, on each axis, to reach the round's band. */
function ratedHits(onShelf, viewer) {
  const reach = sql`(shelf.best + 1 - round.low)::float8 / ${POINTS_PER_STEP}`;
  const near = (level) => sql`BETWEEN ${level} - ${reach} AND ${level} + ${reach}`;
  const { sweetSalty, spicySalty, moist } = viewer.profile;
  return sql`
    SELECT restaurant_id AS id, ${matchColumn(viewer)} AS match FROM search_postings r
    WHERE ${onShelf} AND sweet_salty ${near(sweetSalty)} AND spicy_salty ${near(spicySalty)} AND moist ${near(moist)}
    OFFSET 0`;
}

/** A shelf's unrated places all tie, so the index holds them in the order of the results. */
const unratedHits = (onShelf, { after, count }) => sql`
  SELECT restaurant_id, shelf.unrated FROM search_postings r
  WHERE ${onShelf} AND shelf.unrated BETWEEN round.low AND round.high
    AND sweet_salty IS NULL AND spicy_salty IS NULL AND moist IS NULL
    AND restaurant_id > CASE WHEN (shelf.closeness, shelf.unrated) = (${after.closeness}, ${after.match})
                             THEN ${after.id}::uuid ELSE ${NO_ID} END
  ORDER BY sweet_salty, spicy_salty, moist, restaurant_id LIMIT ${count}`;

/** A place with several matching dishes is a hit for the closest alone. */
const hasNoCloserDish = (terms) => sql`
  AND (shelf.closer = 0 OR NOT EXISTS (
    SELECT FROM search_postings WHERE restaurant_id = r.restaurant_id AND kind = 'dish'
      AND array_position(${labelsOf(terms)}::text[], label) <= shelf.closer))`;

/** The places that have any of the terms, which are of one kind and come closest first. */
export function termHits(viewer, { terms, areas, after, count }) {
  const [{ kind }] = terms;
  const shelves = shelvesOf(terms, viewer).filter(({ closeness }) => closeness >= after.closeness);
  const rounds = roundsOf(shelves, after);
  const onShelf = sql`
    label = shelf.label AND kind = ${kind} AND category = shelf.category AND listed
    ${within(areas)} ${kind === 'dish' ? hasNoCloserDish(terms) : empty}`;

  return sql`
    WITH shelf AS MATERIALIZED (
      SELECT * FROM json_to_recordset(${JSON.stringify(shelves)})
      AS (label text, category text, closeness integer, closer integer, best integer, unrated integer))
    SELECT hit.*
    FROM ${inTurn(rounds, sql`tier integer, low integer, high integer`)}, LATERAL (
      SELECT id, closeness, match, ${kind === 'category' ? sql`NULL` : sql`label`} AS matched
      FROM shelf, LATERAL ((${ratedHits(onShelf, viewer)}) UNION ALL (${unratedHits(onShelf, { after, count })})) place
      WHERE closeness = round.tier AND shelf.best >= round.low
        AND match BETWEEN round.low AND round.high AND ${comesAfter(after)}
      ORDER BY ${hitOrder} LIMIT ${count}) hit
    ORDER BY round.ordinality LIMIT ${count}`;
}
