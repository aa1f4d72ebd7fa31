import { DISHES } from '@kinbite/rules/dishes';
import { hasSyllable, keystrokesOf } from '@kinbite/rules/hangul';
import { distance } from 'fastest-levenshtein';
import sql from 'sql-template-tag';
import { getSubstringKeys } from './ngrams.js';
import { createPhrase, tokenize } from './phrase.js';
import { buildPostingExists } from './terms.js';

// Matches any one character, as in LIKE.
const WILDCARD = '_';
const MIN_KEYSTROKE_COUNT = 4;
const MAX_PHRASE_LENGTH = 40;
const MAX_ROWS_PER_PATTERN = 60;

const DISH_TOKENS = new Set(DISHES.flatMap(({ names }) => Object.values(names).flat().flatMap(tokenize)));

const isCorrectable = (token) => keystrokesOf(token).length >= MIN_KEYSTROKE_COUNT && !DISH_TOKENS.has(token);

/** Lists LIKE patterns for every substitution, deletion, insertion and transposition of one character of `token`. */
function listEditPatterns(token) {
  return [...token].flatMap((character, index, characters) => {
    const prefix = characters.slice(0, index).join('');
    const [next = '', ...suffix] = characters.slice(index + 1);
    const edits = [WILDCARD + next, next, WILDCARD + character + next, character + WILDCARD + next, next + character];
    return edits.map((edit) => prefix + edit + suffix.join(''));
  });
}

/** Rotations cover two tokens typed in reverse order without a space: "housegochu". */
function listRotations(token) {
  const characters = [...token];
  const rotations = characters.map((_, index) => [...characters.slice(index), ...characters.slice(0, index)].join(''));
  return rotations.slice(2, -1);
}

/** A variant is the phrase with the token at `tokenIndex` replaced by `pattern`. */
function listVariants({ tokens }) {
  return tokens.flatMap((token, tokenIndex) => {
    const patterns = isCorrectable(token) ? [...listEditPatterns(token), ...listRotations(token)] : [];
    return [...new Set(patterns)].map((pattern) => ({ tokenIndex, pattern, tokens: tokens.with(tokenIndex, pattern) }));
  });
}

/** Finds up to MAX_ROWS_PER_PATTERN terms and names that match each of `variants`. */
function findVariantMatches(db, variants) {
  const lookups = variants.map(({ tokenIndex, pattern, tokens }) => ({
    token_index: tokenIndex,
    pattern,
    keys: getSubstringKeys({ tokens: tokens.flatMap((token) => token.split(WILDCARD)).filter(Boolean) }),
    like_patterns: tokens.map((token) => `%${token}%`),
  }));
  const filter = sql`ngram_keys @> lookup.keys AND replace(tokens, ' ', '') LIKE ALL (like_patterns)`;
  return db.rows(sql`
    SELECT token_index, pattern, tokens AS text, is_term
    FROM json_to_recordset(${JSON.stringify(lookups)})
      AS lookup (token_index integer, pattern text, keys integer[], like_patterns text[]),
    LATERAL (
      (SELECT tokens, true AS is_term FROM search_terms t WHERE ${filter} AND ${buildPostingExists()} OFFSET 0)
      UNION ALL
      (SELECT tokens, false FROM search_names WHERE ${filter} AND listed OFFSET 0)
      LIMIT ${MAX_ROWS_PER_PATTERN}) matching_row`);
}

const sortCharacters = (text) => [...text].sort().join('');

/** The edit distance between two tokens' keystrokes. A permutation of the same keystrokes counts as 1. */
function getKeystrokeDistance(typedToken, correctedToken) {
  const [typed, corrected] = [typedToken, correctedToken].map(keystrokesOf);
  return sortCharacters(typed) === sortCharacters(corrected) ? 1 : distance(typed, corrected);
}

// One wrong Hangul syllable can be several wrong keystrokes. Longer tokens are less ambiguous, so they allow more.
const getMaxDistance = (token) => (hasSyllable(token) ? Math.max(1, token.length - 1) : 1);

/** A whole-token occurrence outweighs all prefix occurrences, and a prefix all substrings. Terms outweigh names. */
function scoreOccurrence(token, { text, isTerm }) {
  const level = [token, ` ${token}`, ` ${token} `].filter((form) => text.includes(form)).length;
  return MAX_ROWS_PER_PATTERN ** (isTerm ? level + 0.5 : level);
}

/** Finds the indexed phrases one edit from `phrase`, sorted by keystroke distance and then by occurrence score. */
export async function findCorrections(db, phrase) {
  const { tokens, unspacedText, isInitialsOnly } = phrase;
  if (unspacedText.length > MAX_PHRASE_LENGTH || isInitialsOnly || /[%_\\]/.test(unspacedText)) return [];

  const candidates = new Map();
  for (const row of await findVariantMatches(db, listVariants(phrase))) {
    const typedToken = tokens[row.tokenIndex];
    const [correctedToken] = row.text.replaceAll(' ', '').match(new RegExp(row.pattern.replace(WILDCARD, '.'), 'u'));
    const text = tokens.with(row.tokenIndex, correctedToken).join(' ');
    if (!candidates.has(text)) {
      candidates.set(text, { text, typedToken, distance: getKeystrokeDistance(typedToken, correctedToken), score: 0 });
    }
    candidates.get(text).score += scoreOccurrence(correctedToken, row);
  }
  return [...candidates.values()]
    .filter((candidate) => candidate.distance <= getMaxDistance(candidate.typedToken))
    .sort((a, b) => a.distance - b.distance || b.score - a.score)
    .map(({ text }) => createPhrase(text.split(' ')));
}
