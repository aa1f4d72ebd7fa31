import { cuisinesIn, dishesIn } from '@kinbite/rules/dishes';
import { SEARCH_TABS } from '@kinbite/rules/search';
import { OTHER_NAME, WHOLE, WORD_STARTS } from './closeness.js';
import { isAnyName } from './names.js';
import { phraseOf } from './phrase.js';
import { findTerms, labelsOf } from './terms.js';
import { findCorrections } from './typos.js';

const MOST_WORDS_TO_SPLIT = 5;
const CORRECTIONS_TO_TRY = 3;

const ofKind = (terms, kind) => terms.filter((term) => term.kind === kind);

/** A category's name, such as "Korean", stands for its places unless it is a dish too. */
function foodAmong(terms) {
  const dishes = ofKind(terms, 'dish');
  return dishes.length > 0 ? dishes : ofKind(terms, 'category');
}

const namesFood = (words) => [dishesIn, cuisinesIn].some((find) => find(words.join(' ')).length > 0);

/** The ways to read the words as a food followed by an area, or an area followed by a food. */
function splitsOf(words) {
  if (words.length > MOST_WORDS_TO_SPLIT) return [];
  const halves = words.slice(1).map((_, index) => [words.slice(0, index + 1), words.slice(index + 1)]);
  return halves
    .flatMap((pair) => [pair, pair.toReversed()])
    .filter(([food, area]) => namesFood(food) && !namesFood(area));
}

/** Understands "pizza pocitos" and "마포 국밥". */
async function findFoodInArea(db, { words }) {
  for (const [food, area] of splitsOf(words)) {
    const named = ofKind(await findTerms(db, phraseOf(area)), 'area');
    const areas = labelsOf(named.filter(({ closeness }) => closeness <= WORD_STARTS));
    const terms = areas.length > 0 ? foodAmong(await findTerms(db, phraseOf(food), areas)) : [];
    if (terms.length > 0) return { terms, areas };
  }
  return { terms: [] };
}

async function lookUp(db, phrase) {
  const [hasName, terms] = await Promise.all([isAnyName(db, phrase), findTerms(db, phrase)]);
  const food = foodAmong(terms);
  const menu = food.length > 0 ? { terms: food } : await findFoodInArea(db, phrase);
  const area = { terms: ofKind(terms, 'area') };
  const tabs = { name: hasName, menu: menu.terms.length > 0, area: area.terms.length > 0 };
  return { phrase, menu, area, tabs };
}

const findsSomething = ({ tabs }) => Object.values(tabs).includes(true);

/**
 * What a phrase finds: which `tabs` have results, and the terms behind `menu` and `area`. When it finds nothing but a
 * phrase one typo away does, the answer is for that one, and `correctedTo` spells it.
 */
export async function interpret(db, phrase) {
  const asTyped = await lookUp(db, phrase);
  if (findsSomething(asTyped)) return asTyped;

  for (const correction of (await findCorrections(db, phrase)).slice(0, CORRECTIONS_TO_TRY)) {
    const corrected = await lookUp(db, correction);
    if (findsSomething(corrected)) return { ...corrected, correctedTo: correction.words.join(' ') };
  }
  return asTyped;
}

export const firstWithResults = (tabs) => SEARCH_TABS.find((tab) => tabs[tab]) ?? SEARCH_TABS[0];

/** Someone who types a dish or an area means that, however many places are named after it. */
export function likeliestTab({ menu, area, tabs }) {
  if ([WHOLE, OTHER_NAME].includes(menu.terms[0]?.closeness)) return 'menu';
  if (area.terms[0]?.closeness <= WORD_STARTS) return 'area';
  return firstWithResults(tabs);
}
