import { cuisinesIn } from '@kinbite/rules/dishes';
import sql from 'sql-template-tag';
import { LruMap } from 'toad-cache';
import { withFallback } from '../../db/fallback.js';
import { buildCentreQuery } from './areas.js';
import { buildScanFilter } from './fullScan.js';
import { buildKeyFilter } from './ngrams.js';
import { parsePhrase } from './phrase.js';
import { resolvePhrase, selectDefaultTab } from './resolve.js';
import { buildAreaFilter, getLabels } from './terms.js';
import { buildMatchFilter } from './textRank.js';

// Counting a common word's hits takes tens of milliseconds, and a few catalogue changes barely affect the result.
const MIN_HIT_COUNT_TO_CACHE = 500;
const CACHE_SIZE = 2000;
const CACHE_TTL_MS = 10 * 60_000;

export const createHitCountCache = () => new LruMap(CACHE_SIZE, CACHE_TTL_MS);

/** Resolves to the `category` with the most places of `placeQuery`, its `hitCount`, and the `totalCount`. */
const findTopCategory = (db, placeQuery) =>
  db.row(sql`
    SELECT category, count(*)::int AS hit_count, (sum(count(*)) OVER ())::int AS total_count
    FROM (${placeQuery}) place GROUP BY category ORDER BY hit_count DESC LIMIT 1`);

async function findMajorityCategory({ db, hitCountCache }, phrase, placeQuery) {
  const cacheKey = phrase.tokens.join(' ');
  let top = hitCountCache.get(cacheKey);
  if (!top) {
    top = await findTopCategory(db, placeQuery);
    if (top?.totalCount >= MIN_HIT_COUNT_TO_CACHE) hitCountCache.set(cacheKey, top);
  }
  return top && 2 * top.hitCount > top.totalCount ? top.category : undefined;
}

const buildIndexedPlaceQuery = ({ phrase, menu: { terms, areaTerms } }) => sql`
  SELECT restaurant_id, category FROM search_names
  WHERE ${buildKeyFilter(phrase)} AND listed AND ${buildMatchFilter(phrase)}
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
export async function classifySearch(server, query, log) {
  const { db } = server;
  const phrase = parsePhrase(query);
  if (phrase.tokens.length === 0) return {};

  const namedCategories = cuisinesIn(query);
  const findCategory = (placeQuery) =>
    namedCategories.length === 1 ? namedCategories[0] : findMajorityCategory(server, phrase, placeQuery);

  async function classifyByIndex() {
    const resolution = await resolvePhrase(db, phrase);
    const areaTerms = selectDefaultTab(resolution) === 'area' ? resolution.area.terms : resolution.menu.areaTerms;
    const area = areaTerms && { name: areaTerms[0].label, ...(await db.row(buildCentreQuery(areaTerms[0]))) };
    return { category: await findCategory(buildIndexedPlaceQuery(resolution)), area };
  }
  const classifyByScan = async () => ({ category: await findCategory(buildScannedPlaceQuery(query)) });
  return withFallback(log, classifyByIndex, classifyByScan);
}
