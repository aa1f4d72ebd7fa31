import { cuisinesIn, dishesIn } from '@kinbite/rules/dishes';
import { fold } from '@kinbite/rules/fold';
import { hasInitial, hasSyllable, unfuseConsonants } from '@kinbite/rules/hangul';

// `%`, `_` and `\` are token characters, so "100%" does not find "1000 Sabores".
const TOKEN_SEPARATOR = /[^\p{L}\p{N}\p{M}%_\\]+/gu;

const STOP_WORDS = new Set(
  'best in near restaurant restaurants food en cerca restaurante restaurantes comida 근처 주변 추천'.split(' '),
);
// 맛집 is "good restaurant" and 역 is "station".
const STOP_SUFFIX = /맛집$|(?<=..)역$/;
const MAX_TOKENS_TO_SPLIT = 5;

export const tokenize = (text) => fold(unfuseConsonants(text), { gap: TOKEN_SEPARATOR }).match(/\S+/g) ?? [];

/** A phrase is the normalized form of a query or of an indexed text. */
export function createPhrase(tokens) {
  const unspacedText = tokens.join('');
  return { tokens, unspacedText, isInitialsOnly: hasInitial(unspacedText) && !hasSyllable(unspacedText) };
}

export const parsePhrase = (text) => createPhrase(tokenize(text));

/** Turns "best pizza in pocitos" into "pizza pocitos". Returns null if nothing is removed or nothing remains. */
export function removeStopWords(phrase) {
  const tokens = phrase.tokens
    .map((token) => token.replace(STOP_SUFFIX, ''))
    .filter((token) => token !== '' && !STOP_WORDS.has(token));
  const reducedPhrase = createPhrase(tokens);
  return tokens.length > 0 && reducedPhrase.unspacedText !== phrase.unspacedText ? reducedPhrase : null;
}

function containsFood(tokens) {
  const text = tokens.join(' ');
  return dishesIn(text).length > 0 || cuisinesIn(text).length > 0;
}

/** Lists every split of the phrase into a `food` phrase and an `area` phrase, in either order. */
export function listFoodAreaSplits({ tokens }) {
  if (tokens.length > MAX_TOKENS_TO_SPLIT) return [];
  const splits = [];
  for (let index = 1; index < tokens.length; index++) {
    const [head, tail] = [tokens.slice(0, index), tokens.slice(index)];
    splits.push({ food: head, area: tail }, { food: tail, area: head });
  }
  return splits
    .filter(({ food, area }) => containsFood(food) && !containsFood(area))
    .map(({ food, area }) => ({ food: createPhrase(food), area: createPhrase(area) }));
}
