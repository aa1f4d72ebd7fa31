import { cuisinesIn } from '@kinbite/rules/dishes';
import sql from 'sql-template-tag';
import { withFallback } from '../../db/fallback.js';
import { buildCentreQuery } from './areas.js';
import { buildScanFilter } from './fullScan.js';
import { getSubstringKeys } from './ngrams.js';
import { parsePhrase } from './phrase.js';
import { resolvePhrase, selectDefaultTab } from './resolve.js';
import { buildAreaFilter, getLabels } from './terms.js';
import { buildTextRank } from './textRank.js';

const findMajorityCategory = (db, placeQuery) =>
  db.value(sql`
    SELECT category FROM (
      SELECT category, count(*) AS hit_count, sum(count(*)) OVER () AS total_count
      FROM (${placeQuery}) place GROUP BY category) counts
    WHERE 2 * hit_count > total_count`);

const buildIndexedPlaceQuery = ({ phrase, menu: { terms, areaTerms } }) => sql`
  SELECT restaurant_id, category FROM search_names
  WHERE ngram_keys @> ${getSubstringKeys(phrase)} AND listed AND ${buildTextRank(phrase)} IS NOT NULL
  UNION
  SELECT restaurant_id, category FROM search_postings
  WHERE label = ANY (${getLabels(terms)}) AND kind = ANY (${terms.map(({ kind }) => kind)})
    AND listed ${buildAreaFilter(areaTerms)}`;

const buildScannedPlaceQuery = (query) => sql`
  SELECT category FROM restaurants r WHERE ${buildScanFilter('name', query)} OR ${buildScanFilter('menu', query)}`;

/**
 * Returns the `category` that `query` names, else the one with over half of its name and menu hits, and the `area`
 * that it names. Either can be undefined.
 */
export async function classifySearch(db, query, log) {
  const phrase = parsePhrase(query);
  if (phrase.tokens.length === 0) return {};

  const namedCategories = cuisinesIn(query);
  const findCategory = (placeQuery) =>
    namedCategories.length === 1 ? namedCategories[0] : findMajorityCategory(db, placeQuery);

  async function classifyByIndex() {
    const resolution = await resolvePhrase(db, phrase);
    const areaTerms = selectDefaultTab(resolution) === 'area' ? resolution.area.terms : resolution.menu.areaTerms;
    const area = areaTerms && { name: areaTerms[0].label, ...(await db.row(buildCentreQuery(areaTerms[0]))) };
    return { category: await findCategory(buildIndexedPlaceQuery(resolution)), area };
  }
  const classifyByScan = async () => ({ category: await findCategory(buildScannedPlaceQuery(query)) });
  return withFallback(log, classifyByIndex, classifyByScan);
}
