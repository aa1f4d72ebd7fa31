import { hasSyllable, keystrokesOf } from '@kinbite/rules/hangul';
import { distance } from 'fastest-levenshtein';
import sql from 'sql-template-tag';
import { insideKeys } from './keys.js';
import { phraseOf } from './phrase.js';
import { isInUse } from './terms.js';

// In a guess, as in LIKE, this stands for any one character.
const BLANK = '_';
const FEWEST_KEYSTROKES = 4;
const MOST_LETTERS = 40;
const TEXTS_PER_GUESS = 60;

/** What a word may have been before one character was changed, added, dropped or swapped with the next. */
function editsOf(word) {
  return [...word].flatMap((character, index, all) => {
    const before = all.slice(0, index).join('');
    const [next = '', ...others] = all.slice(index + 1);
    const ends = [BLANK + next, next, BLANK + character + next, character + BLANK + next, next + character];
    return ends.map((end) => before + end + others.join(''));
  });
}

/** What a word may have been if it is two, typed in the other order with no space: "housegochu". */
function turnsOf(word) {
  const characters = [...word];
  return characters.map((_, cut) => [...characters.slice(cut), ...characters.slice(0, cut)].join('')).slice(2, -1);
}

function guessesFor({ words }) {
  return words.flatMap((word, position) => {
    const guesses = keystrokesOf(word).length < FEWEST_KEYSTROKES ? [] : [...editsOf(word), ...turnsOf(word)];
    return [...new Set(guesses)].map((guess) => ({ position, guess, words: words.with(position, guess) }));
  });
}

/** Some of the names and terms that fit each guess. */
function findFits(db, guesses) {
  const lookups = guesses.map(({ words, ...guess }) => ({
    ...guess,
    keys: insideKeys({ words: words.flatMap((word) => word.split(BLANK)).filter(Boolean) }),
    patterns: words.map((word) => `%${word}%`),
  }));
  const fits = sql`keys @> lookup.keys AND replace(words, ' ', '') LIKE ALL (patterns)`;
  return db.rows(sql`
    SELECT position, guess, words AS text, is_term
    FROM json_to_recordset(${JSON.stringify(lookups)}) AS lookup (position int, guess text, keys int[], patterns text[]),
    LATERAL (
      SELECT * FROM (SELECT words, true AS is_term FROM search_terms t WHERE ${fits} AND ${isInUse()} OFFSET 0) term
      UNION ALL
      SELECT * FROM (SELECT words, false FROM search_names WHERE ${fits} AND listed OFFSET 0) name
      LIMIT ${TEXTS_PER_GUESS}) fit`);
}

const sortedKeys = (keystrokes) => [...keystrokes].sort().join('');

/** How many keys were pressed wrongly. The right ones in another order are one slip. */
function slipsBetween(typed, meant) {
  const [pressed, wanted] = [typed, meant].map(keystrokesOf);
  return sortedKeys(pressed) === sortedKeys(wanted) ? 1 : distance(pressed, wanted);
}

// One syllable holds several keys, and the longer the word, the less doubt that the rest leaves.
const mostSlips = (word) => (hasSyllable(word) ? Math.max(1, word.length - 1) : 1);

function evidenceFor(word, { text, isTerm }) {
  const standing = [word, ` ${word}`, ` ${word} `].filter((form) => text.includes(form)).length;
  return TEXTS_PER_GUESS ** (standing + Number(isTerm) / 2);
}

/** The phrases, one typo away, that some name or term holds: the fewest slips first, then the best attested. */
export async function findCorrections(db, phrase) {
  if (phrase.letters.length > MOST_LETTERS || phrase.inInitials || /[%_\\]/.test(phrase.letters)) return [];

  const candidates = new Map();
  for (const fit of await findFits(db, guessesFor(phrase))) {
    const typed = phrase.words[fit.position];
    const [meant] = fit.text.replaceAll(' ', '').match(new RegExp(fit.guess.replace(BLANK, '.'), 'u'));
    const words = phrase.words.with(fit.position, meant);
    const key = words.join(' ');
    if (!candidates.has(key)) candidates.set(key, { words, typed, slips: slipsBetween(typed, meant), evidence: 0 });
    candidates.get(key).evidence += evidenceFor(meant, fit);
  }
  return [...candidates.values()]
    .filter(({ typed, slips }) => slips <= mostSlips(typed))
    .sort((a, b) => a.slips - b.slips || b.evidence - a.evidence)
    .map(({ words }) => phraseOf(words));
}
