import { fold } from '@kinbite/rules/fold';
import { hasInitial, hasSyllable, initialsOf, unfuseConsonants } from '@kinbite/rules/hangul';

// `%`, `_` and `\` count as letters, so "100%" does not find "1000 Sabores".
const gap = /[^\p{L}\p{N}\p{M}%_\\]+/gu;

export const wordsOf = (text) => fold(unfuseConsonants(text), { gap }).match(/\S+/g) ?? [];

/** What a search looks for, given its folded words. */
export function phraseOf(words) {
  const letters = words.join('');
  return { words, letters, inInitials: hasInitial(letters) && !hasSyllable(letters) };
}

/** The two phrases by which a name or a term can be found: itself and its Hangul initials. */
export function spellingsOf(text) {
  const words = wordsOf(text);
  return [phraseOf(words), phraseOf(words.map(initialsOf))];
}
