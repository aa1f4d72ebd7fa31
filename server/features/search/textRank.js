import sql, { raw } from 'sql-template-tag';

// Text ranks: how closely a text matches a phrase. Lower is closer. The examples are for the phrases 냉면 and "bar".
export const EXACT = 0;
export const ONE_EXTRA_CHARACTER = 1; // 냉면집
export const WHOLE_TOKENS = 2; // Bar Tabaré
export const TOKEN_PREFIXES = 3; // Barbacoa
export const SUBSTRINGS = 4; // 평양냉면
export const ACROSS_TOKENS = 5; // Club Armenio
export const SYNONYM = 6; // cold noodle

export const escapeLike = (text) => text.replace(/[%_\\]/g, '\\$&');

const selectColumn = ({ isInitialsOnly }) => (isInitialsOnly ? sql`initials` : sql`tokens`);

/** SQL for whether a `search_names` or `search_terms` row matches `phrase` at any text rank. */
export const buildMatchFilter = (phrase) =>
  sql`replace(${selectColumn(phrase)}, ' ', '') LIKE ALL (${phrase.tokens.map((token) => `%${escapeLike(token)}%`)})`;

/** SQL for the text rank of a `search_names` or `search_terms` row. It is NULL when the row does not match. */
export function buildTextRank(phrase) {
  const { tokens, unspacedText } = phrase;
  const column = selectColumn(phrase);
  const unspacedColumn = sql`replace(${column}, ' ', '')`;
  const oneExtraPatterns = [`_${escapeLike(unspacedText)}`, `${escapeLike(unspacedText)}_`];
  const buildPatterns = (prefix, suffix) => tokens.map((token) => `%${prefix}${escapeLike(token)}${suffix}%`);
  return sql`
    CASE
      WHEN ${unspacedColumn} = ${unspacedText} THEN ${raw(EXACT)}
      WHEN ${unspacedColumn} LIKE ANY (${oneExtraPatterns}) THEN ${raw(ONE_EXTRA_CHARACTER)}
      WHEN ${column} LIKE ALL (${buildPatterns(' ', ' ')}) THEN ${raw(WHOLE_TOKENS)}
      WHEN ${column} LIKE ALL (${buildPatterns(' ', '')}) THEN ${raw(TOKEN_PREFIXES)}
      WHEN ${column} LIKE ALL (${buildPatterns('', '')}) THEN ${raw(SUBSTRINGS)}
      WHEN ${buildMatchFilter(phrase)} THEN ${raw(ACROSS_TOKENS)}
    END`;
}

/** A synonym matches only as whole tokens: "ice" must not find 국밥 through its synonym "rice soup". */
export const buildTermTextRank = (phrase) => sql`
  CASE
    WHEN NOT is_synonym THEN ${buildTextRank(phrase)}
    WHEN ${buildTextRank(phrase)} IN (${raw(EXACT)}, ${raw(WHOLE_TOKENS)}) THEN ${raw(SYNONYM)}
  END`;
