import { ASIAN_DISHES } from './dishes/asian.js';
import { CUISINE_WORDS } from './dishes/cuisineWords.js';
import { KOREAN_DISHES } from './dishes/korean.js';
import { LOOKALIKES } from './dishes/lookalikes.js';
import { MEAT_AND_FISH } from './dishes/meatAndFish.js';
import { SWEETS_AND_DRINKS } from './dishes/sweetsAndDrinks.js';
import { WESTERN_DISHES } from './dishes/western.js';
import { AXES } from './match.js';
import { phraseFinder } from './phraseFinder.js';

// The lexicon is model-labelled. Under its category, a row is [English, Korean, Spanish, hints]: each language lists
// the usual name and then other words for the dish; hints are sweet-salty, spicy-salty and moist, 1 to 5 or null.
const ROWS = { ...KOREAN_DISHES, ...ASIAN_DISHES, ...MEAT_AND_FISH, ...WESTERN_DISHES, ...SWEETS_AND_DRINKS };

const listOf = (words) => words.split(', ');

function dishOf(category, [en, ko, es, hints = []]) {
  const names = { en: listOf(en), ko: listOf(ko), es: listOf(es) };
  return {
    key: names.en[0].replaceAll(' ', '-'),
    category,
    names,
    hints: Object.fromEntries(hints.map((hint, index) => [AXES[index], hint]).filter(([, hint]) => hint)),
  };
}

export const DISHES = Object.entries(ROWS).flatMap(([category, rows]) => rows.map((row) => dishOf(category, row)));

const shields = LOOKALIKES.flatMap(listOf).map((word) => [word, null]);

const findDishes = phraseFinder([
  ...DISHES.flatMap((dish) =>
    Object.values(dish.names).flatMap((words) => words.map((word) => [word, { dish, name: words[0] }])),
  ),
  ...shields,
]);

const findCuisines = phraseFinder([
  ...Object.entries(CUISINE_WORDS).flatMap(([category, lines]) =>
    lines.flatMap(listOf).map((word) => [word, category]),
  ),
  ...shields,
]);

/** Each dish that a text mentions, once, as `{dish, name}` with its usual name in the language of the mention. */
export function mentionsIn(text) {
  return findDishes(text).filter(({ dish }, index, all) => all.findIndex((other) => other.dish === dish) === index);
}

/** The dishes that a text mentions: Korean words also inside compounds, Latin ones as whole words. */
export const dishesIn = (text) => mentionsIn(text).map(({ dish }) => dish);

/** The categories that a text names by cuisine or trade, such as 한식, "italian" or "parrillada". */
export const cuisinesIn = (text) => [...new Set(findCuisines(text))];
