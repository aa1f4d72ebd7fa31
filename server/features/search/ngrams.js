import sql from 'sql-template-tag';
import { hideIntegerArray } from '../ranking/genericPlan.js';

// An n-gram key is a 32-bit hash of an n-gram and its key type. Keys only select candidate rows, which are then
// rechecked against the text, so a hash collision costs time but never adds a result.
const KEY_TYPE = { exact: 1, prefix: 2, substring: 3 };
const FIRST_HANGUL_SYLLABLE = '가';

const updateHash = (hash, value) => (Math.imul(hash, 65599) + value) | 0;

function hashSlice(seed, text, start, end) {
  let hash = seed;
  for (let index = start; index < end; index++) hash = updateHash(hash, text.charCodeAt(index));
  return hash;
}

/** The end index of the longest n-gram at `start`. A Hangul bigram is about as selective as a Latin trigram. */
function getNgramEnd(text, start) {
  const maxLength = text[start] >= FIRST_HANGUL_SYLLABLE ? 2 : 3;
  return Math.min(text.length, start + maxLength);
}

/** Hashes a text of over two characters by length and first character: a key per text would bloat the index. */
function getExactKey(text) {
  return hashSlice(updateHash(KEY_TYPE.exact, text.length), text, 0, text.length === 2 ? 2 : 1);
}

function getTokenKeys(token, firstKeyType) {
  const keys = [];
  for (let start = 0, end = 0; end < token.length; start++) {
    end = getNgramEnd(token, start);
    keys.push(hashSlice(start === 0 ? firstKeyType : KEY_TYPE.substring, token, start, end));
  }
  return keys;
}

/** The keys of every text that equals the phrase, or has one more character at either end. */
export function getExactKeys({ unspacedText }) {
  const substringKeys = unspacedText.length > 2 ? getTokenKeys(unspacedText, KEY_TYPE.substring) : [];
  return [getExactKey(unspacedText), ...substringKeys];
}

/** The keys of every text in which each of `tokens` is the prefix of a token. */
export const getPrefixKeys = ({ tokens }) => tokens.flatMap((token) => getTokenKeys(token, KEY_TYPE.prefix));

/** The keys of every text that contains each of `tokens`. */
export const getSubstringKeys = ({ tokens }) => tokens.flatMap((token) => getTokenKeys(token, KEY_TYPE.substring));

export const buildKeyFilter = (phrase) => sql`ngram_keys @> ${hideIntegerArray(getSubstringKeys(phrase))}`;

/** The keys to store for a text indexed under `phrases`: all that the functions above can request. */
export function getIndexKeys(phrases) {
  const keys = new Set();
  function addNgrams(keyType, text, start) {
    for (let end = getNgramEnd(text, start); end > start; end--) keys.add(hashSlice(keyType, text, start, end));
  }

  for (const { tokens, unspacedText } of phrases) {
    keys.add(getExactKey(unspacedText));
    keys.add(getExactKey(unspacedText.replace(/^./u, '')));
    keys.add(getExactKey(unspacedText.replace(/.$/u, '')));
    for (const token of tokens) addNgrams(KEY_TYPE.prefix, token, 0);
    for (let start = 0; start < unspacedText.length; start++) addNgrams(KEY_TYPE.substring, unspacedText, start);
  }
  return [...keys];
}
