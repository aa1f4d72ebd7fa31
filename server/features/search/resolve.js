import { SEARCH_TABS } from '@kinbite/rules/search';
import sql from 'sql-template-tag';
import { buildNameExists } from './names.js';
import { listFoodAreaSplits, removeStopWords } from './phrase.js';
import { findCorrections } from './spelling.js';
import { buildTermQuery } from './terms.js';
import { EXACT, SYNONYM, TOKEN_PREFIXES } from './textRank.js';

const MAX_CORRECTION_ATTEMPTS = 3;

const selectAreaTerms = (terms) => terms.filter(({ kind }) => kind === 'area' || kind === 'district');

/** Returns the dish terms followed by the category terms. An exact dish match excludes the categories. */
function selectFoodTerms(terms) {
  const dishes = terms.filter(({ kind }) => kind === 'dish');
  const categories = terms.filter(({ kind }) => kind === 'category');
  return dishes[0]?.textRank === EXACT ? dishes : [...dishes, ...categories];
}

/** Resolves a phrase that has both a food and an area, such as "pizza pocitos" or "마포 국밥". */
async function findFoodInArea(db, phrase) {
  for (const { food, area } of listFoodAreaSplits(phrase)) {
    const candidates = selectAreaTerms(await db.value(buildTermQuery(area)));
    const areaTerms = candidates.filter(({ textRank }) => textRank <= TOKEN_PREFIXES);
    const terms = areaTerms.length > 0 ? selectFoodTerms(await db.value(buildTermQuery(food, areaTerms))) : [];
    if (terms.length > 0) return { terms, areaTerms };
  }
  return { terms: [] };
}

async function lookUpPhrase(db, phrase) {
  const { hasName, terms } = await db.row(sql`
    SELECT ${buildNameExists(phrase)} AS has_name, (${buildTermQuery(phrase)}) AS terms`);
  const foodTerms = selectFoodTerms(terms);
  const menu = foodTerms.length > 0 ? { terms: foodTerms } : await findFoodInArea(db, phrase);
  const area = { terms: selectAreaTerms(terms) };
  return { phrase, menu, area, tabs: { name: hasName, menu: menu.terms.length > 0, area: area.terms.length > 0 } };
}

/** Yields `phrase` without its stop words, then its spelling corrections. */
async function* generateRewrites(db, phrase) {
  const reducedPhrase = removeStopWords(phrase);
  if (reducedPhrase) yield reducedPhrase;
  const corrections = await findCorrections(db, reducedPhrase ?? phrase);
  yield* corrections.slice(0, MAX_CORRECTION_ATTEMPTS);
}

const hasResults = ({ tabs }) => Object.values(tabs).includes(true);

/**
 * Returns which `tabs` have results for `phrase`, and the matching terms of the `menu` and `area` tabs. If only a
 * rewrite of `phrase` has results, it returns the resolution of that rewrite, with its text as `correctedTo`.
 */
export async function resolvePhrase(db, phrase) {
  const original = await lookUpPhrase(db, phrase);
  if (hasResults(original)) return original;

  for await (const rewrite of generateRewrites(db, phrase)) {
    const resolution = await lookUpPhrase(db, rewrite);
    if (hasResults(resolution)) return { ...resolution, correctedTo: rewrite.tokens.join(' ') };
  }
  return original;
}

export const getFirstTabWithResults = (tabs) => SEARCH_TABS.find((tab) => tabs[tab]) ?? SEARCH_TABS[0];

/** A phrase that names a dish or an area selects that tab, even when place names match too. */
export function selectDefaultTab({ menu, area, tabs }) {
  if ([EXACT, SYNONYM].includes(menu.terms[0]?.textRank)) return 'menu';
  if (area.terms[0]?.textRank <= TOKEN_PREFIXES) return 'area';
  return getFirstTabWithResults(tabs);
}
