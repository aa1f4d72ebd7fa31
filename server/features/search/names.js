import sql from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { buildCursorFilter, buildPassTable, HIT_ORDER } from './hits.js';
import { getExactKeys, getPrefixKeys, getSubstringKeys } from './ngrams.js';
import {
  ACROSS_TOKENS,
  buildMatchFilter,
  buildTextRank,
  EXACT,
  ONE_EXTRA_CHARACTER,
  SUBSTRINGS,
  TOKEN_PREFIXES,
  WHOLE_TOKENS,
} from './textRank.js';

// Names are scanned in passes of increasing text rank, so the thousands that merely contain a common token are read
// only when the earlier passes do not fill the page.
const PASSES = [
  { minRank: EXACT, maxRank: ONE_EXTRA_CHARACTER, getKeys: getExactKeys },
  { minRank: WHOLE_TOKENS, maxRank: TOKEN_PREFIXES, getKeys: getPrefixKeys },
  { minRank: SUBSTRINGS, maxRank: ACROSS_TOKENS, getKeys: getSubstringKeys },
];

function buildNamePasses(phrase, firstRank) {
  const passes = PASSES.filter(({ maxRank }) => maxRank >= firstRank).map(({ minRank, maxRank, getKeys }) => ({
    min_rank: minRank,
    max_rank: maxRank,
    keys: getKeys(phrase),
  }));
  return buildPassTable(passes, sql`min_rank integer, max_rank integer, keys integer[]`);
}

export const buildNameExists = (phrase) => sql`
  EXISTS (
    SELECT FROM ${buildNamePasses(phrase, EXACT)}, LATERAL (
      SELECT FROM search_names
      WHERE ngram_keys @> pass.keys AND listed AND ${buildMatchFilter(phrase)} OFFSET 0) name)`;

export const buildNameHitQuery = (viewer, { phrase, cursor, limit }) => sql`
  SELECT hit.* FROM ${buildNamePasses(phrase, cursor.textRank)}, LATERAL (
    SELECT * FROM (
      SELECT restaurant_id AS id, ${buildTextRank(phrase)} AS text_rank, ${matchColumn(viewer)} AS match, NULL AS matched
      FROM search_names r WHERE ngram_keys @> pass.keys AND listed OFFSET 0) name
    WHERE text_rank BETWEEN pass.min_rank AND pass.max_rank AND ${buildCursorFilter(cursor)}
    ORDER BY ${HIT_ORDER} LIMIT ${limit}) hit
  ORDER BY pass.ordinality LIMIT ${limit}`;
