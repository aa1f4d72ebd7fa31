import sql from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { ACROSS_WORDS, closenessTo, INSIDE_WORDS, NEARLY_WHOLE, WHOLE, WHOLE_WORDS, WORD_STARTS } from './closeness.js';
import { comesAfter, hitOrder, inTurn } from './hits.js';
import { insideKeys, startKeys, wholeKeys } from './keys.js';

// Names are read in rounds, closest first, and PostgreSQL starts no round once the page is full. So the thousands of
// names that merely hold a common word are read only if the diner scrolls that far.
const ROUNDS = [
  { closest: WHOLE, farthest: NEARLY_WHOLE, keysOf: wholeKeys },
  { closest: WHOLE_WORDS, farthest: WORD_STARTS, keysOf: startKeys },
  { closest: INSIDE_WORDS, farthest: ACROSS_WORDS, keysOf: insideKeys },
];

function roundsFrom(closeness, phrase) {
  const remaining = ROUNDS.filter(({ farthest }) => farthest >= closeness);
  const rounds = remaining.map(({ keysOf, ...round }) => ({ ...round, keys: keysOf(phrase) }));
  return inTurn(rounds, sql`closest integer, farthest integer, keys integer[]`);
}

export const isAnyName = (db, phrase) =>
  db.value(sql`
    SELECT EXISTS (
      SELECT FROM ${roundsFrom(WHOLE, phrase)}, LATERAL (
        SELECT FROM search_names WHERE keys @> round.keys AND listed AND ${closenessTo(phrase)} IS NOT NULL OFFSET 0) name)`);

export const nameHits = (viewer, { phrase, after, count }) => sql`
  SELECT hit.* FROM ${roundsFrom(after.closeness, phrase)}, LATERAL (
    SELECT * FROM (
      SELECT restaurant_id AS id, ${closenessTo(phrase)} AS closeness, ${matchColumn(viewer)} AS match, NULL AS matched
      FROM search_names r WHERE keys @> round.keys AND listed OFFSET 0) name
    WHERE closeness BETWEEN round.closest AND round.farthest AND ${comesAfter(after)}
    ORDER BY ${hitOrder} LIMIT ${count}) hit
  ORDER BY round.ordinality LIMIT ${count}`;
