import { fold } from './fold.js';

const isHangul = (phrase) => /[가-힣]/.test(phrase);
const anyOf = (phrases) => phrases.join('|') || '(?!)';

/**
 * Makes a function that lists the meanings of the phrases in a text, in order. The longest phrase wins, and so does
 * the first meaning given for a phrase. A phrase that means `null` only shields the shorter ones inside it.
 */
export function phraseFinder(entries) {
  const meanings = new Map(entries.map(([phrase, meaning]) => [fold(phrase), meaning]).reverse());
  const phrases = [...meanings.keys()].sort((a, b) => b.length - a.length);
  const hangul = phrases.filter(isHangul);

  const wholeLatinWord = `(?<![a-z])(${anyOf(phrases.filter((phrase) => !isHangul(phrase)))})(?:e?s)?(?![a-z])`;
  const insideCompound = `(${anyOf(hangul.filter((phrase) => phrase.length > 1))})`;
  // One syllable is part of too many words: 회 is raw fish, but 회관 is a hall.
  const loneSyllable = `(?<![가-힣])(${anyOf(hangul.filter((phrase) => phrase.length === 1))})(?![가-힣])`;
  const pattern = new RegExp([wholeLatinWord, insideCompound, loneSyllable].join('|'), 'g');

  return (text) => {
    const folded = fold(text);
    const found = [];
    // Not matchAll, which copies this long pattern on every call.
    for (let match; (match = pattern.exec(folded));) found.push(meanings.get(match[1] ?? match[2] ?? match[3]));
    return found.filter(Boolean);
  };
}
