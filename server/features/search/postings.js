import { matchPercent } from '@kinbite/rules/match';
import sql, { empty } from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { buildCursorFilter, buildPassTable, HIT_ORDER, NIL_UUID } from './hits.js';
import { buildAreaFilter, getLabels } from './terms.js';

// A posting list holds the places of one term in one category, sorted by taste average. The lists are scanned in
// passes, each for one text rank and one range of match %, until the page is full.

/** The lower bound of each pass's match range, in points below the highest possible match. */
const MATCH_RANGE_OFFSETS = [0, 2, 5, 10, 16, 22, 30, 46, 100];

function listPostingLists(terms, { profile: taste, weights }) {
  return terms.flatMap(({ kind, label, textRank, categories }, termIndex) =>
    categories.map((category) => ({
      kind,
      label,
      category,
      text_rank: textRank,
      term_index: termIndex,
      weight: weights[category],
      max_match: matchPercent({ taste, tasteAvg: taste, weight: weights[category] }),
      unrated_match: matchPercent({ taste, tasteAvg: null, weight: weights[category] }),
    })),
  );
}

function planPasses(lists, cursor) {
  const maxMatchByRank = new Map();
  for (const list of lists) {
    maxMatchByRank.set(list.text_rank, Math.max(list.max_match, maxMatchByRank.get(list.text_rank) ?? 0));
  }
  return [...maxMatchByRank].flatMap(([textRank, maxMatch]) => {
    const upperBound = textRank === cursor.textRank ? Math.min(maxMatch, cursor.match) : maxMatch;
    return MATCH_RANGE_OFFSETS.map((offset, index) => ({
      rank: textRank,
      min_match: upperBound - offset,
      max_match: index === 0 ? upperBound : upperBound - MATCH_RANGE_OFFSETS[index - 1] - 1,
    }));
  });
}

/** Selects the rated places whose every axis is close enough to the viewer's to reach `pass.min_match`. */
function buildRatedQuery(listFilter, viewer) {
  const maxDistance = sql`max_taste_gap(pass.min_match, list.weight)`;
  const buildRange = (level) => sql`BETWEEN ${level} - ${maxDistance} AND ${level} + ${maxDistance}`;
  const { sweetSalty, spicySalty, moist } = viewer.profile;
  return sql`
    SELECT restaurant_id AS id, ${matchColumn(viewer)} AS match FROM search_postings r
    WHERE ${listFilter}
      AND sweet_salty ${buildRange(sweetSalty)} AND spicy_salty ${buildRange(spicySalty)} AND moist ${buildRange(moist)}
    OFFSET 0`;
}

/** The unrated places of a list have equal match %, so the index holds them in result order. */
const buildUnratedQuery = (listFilter, { cursor, limit }) => sql`
  SELECT restaurant_id, list.unrated_match FROM search_postings r
  WHERE ${listFilter} AND list.unrated_match BETWEEN pass.min_match AND pass.max_match
    AND sweet_salty IS NULL AND spicy_salty IS NULL AND moist IS NULL
    AND restaurant_id > CASE WHEN (list.text_rank, list.unrated_match) = (${cursor.textRank}, ${cursor.match})
                             THEN ${cursor.id}::uuid ELSE ${NIL_UUID} END
  ORDER BY sweet_salty, spicy_salty, moist, restaurant_id LIMIT ${limit}`;

/** Keeps a place with several matching dishes only in the list of the first of `terms` that it has. */
const buildDuplicateFilter = (terms) => sql`
  AND (list.term_index = 0 OR NOT EXISTS (
    SELECT FROM search_postings WHERE restaurant_id = r.restaurant_id AND kind = 'dish'
      AND array_position(${getLabels(terms)}::text[], label) <= list.term_index))`;

/** A query for the places that have any of `terms`, which must be sorted by text rank. */
export function buildTermHitQuery(viewer, { terms, areaTerms, cursor, limit }) {
  const mayHaveDuplicates = terms.length > 1 && terms[0].kind === 'dish';
  const lists = listPostingLists(terms, viewer).filter((list) => list.text_rank >= cursor.textRank);
  const passTable = buildPassTable(planPasses(lists, cursor), sql`rank integer, min_match integer, max_match integer`);
  const listFilter = sql`
    label = list.label AND kind = list.kind AND category = list.category AND listed
    ${buildAreaFilter(areaTerms)} ${mayHaveDuplicates ? buildDuplicateFilter(terms) : empty}`;

  return sql`
    WITH list AS MATERIALIZED (
      SELECT * FROM json_to_recordset(${JSON.stringify(lists)}) AS (
        kind text, label text, category text, text_rank integer, term_index integer, weight integer,
        max_match integer, unrated_match integer))
    SELECT hit.* FROM ${passTable}, LATERAL (
      SELECT id, text_rank, match, CASE WHEN kind <> 'category' THEN label END AS matched
      FROM list, LATERAL (
        (${buildRatedQuery(listFilter, viewer)}) UNION ALL (${buildUnratedQuery(listFilter, { cursor, limit })})) place
      WHERE text_rank = pass.rank AND list.max_match >= pass.min_match
        AND match BETWEEN pass.min_match AND pass.max_match AND ${buildCursorFilter(cursor)}
      ORDER BY ${HIT_ORDER} LIMIT ${limit}) hit
    ORDER BY pass.ordinality LIMIT ${limit}`;
}
