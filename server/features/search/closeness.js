import sql, { raw } from 'sql-template-tag';

// How closely a text matches a search, closest first. The examples are for 냉면 and "bar".
export const WHOLE = 0;
export const NEARLY_WHOLE = 1; // 냉면집
export const WHOLE_WORDS = 2; // Bar Tabaré
export const WORD_STARTS = 3; // Barbacoa
export const INSIDE_WORDS = 4; // 평양냉면
export const ACROSS_WORDS = 5; // Club Armenio
export const OTHER_NAME = 6; // cold noodle

export const escapeLike = (text) => text.replace(/[%_\\]/g, '\\$&');

/** The closeness of a row of `search_names` or `search_terms` to the phrase, or null when it does not match. */
export function closenessTo({ words, letters, inInitials }) {
  const spaced = inInitials ? sql`initials` : sql`words`;
  const unspaced = sql`replace(${spaced}, ' ', '')`;
  const eachWord = (before, after) => words.map((word) => `%${before}${escapeLike(word)}${after}%`);
  return sql`
    CASE
      WHEN ${unspaced} = ${letters} THEN ${raw(WHOLE)}
      WHEN ${unspaced} LIKE ANY (${[`_${escapeLike(letters)}`, `${escapeLike(letters)}_`]}) THEN ${raw(NEARLY_WHOLE)}
      WHEN ${spaced} LIKE ALL (${eachWord(' ', ' ')}) THEN ${raw(WHOLE_WORDS)}
      WHEN ${spaced} LIKE ALL (${eachWord(' ', '')}) THEN ${raw(WORD_STARTS)}
      WHEN ${spaced} LIKE ALL (${eachWord('', '')}) THEN ${raw(INSIDE_WORDS)}
      WHEN ${unspaced} LIKE ALL (${eachWord('', '')}) THEN ${raw(ACROSS_WORDS)}
    END`;
}

/** A term's other names count only as whole words: "ice" must not find 국밥 by way of "rice soup". */
export const termClosenessTo = (phrase) => sql`
  CASE
    WHEN NOT is_other_name THEN ${closenessTo(phrase)}
    WHEN ${closenessTo(phrase)} IN (${raw(WHOLE)}, ${raw(WHOLE_WORDS)}) THEN ${raw(OTHER_NAME)}
  END`;
