import { withFallback } from '../../db/fallback.js';
import { toPage } from '../../http/paging.js';
import { scoredAs, scoringOf } from '../places/scoring.js';
import { loadViewer } from '../places/viewer.js';
import { buildScanHitQuery, findTabsByScan } from './fullScan.js';
import { findHitCards, FIRST_PAGE_CURSOR } from './hits.js';
import { buildNameHitQuery } from './names.js';
import { parsePhrase } from './phrase.js';
import { buildTermHitQuery } from './postings.js';
import { getFirstTabWithResults, resolvePhrase, selectDefaultTab } from './resolve.js';

const loadScoredViewer = async (db, request) => scoredAs(await loadViewer(db, request), request.query.cursor?.scoring);

async function searchByIndex(db, request, { phrase, requestedTab, cursor, limit }) {
  const [resolution, viewer] = await Promise.all([resolvePhrase(db, phrase), loadScoredViewer(db, request)]);
  const { tabs, correctedTo = null } = resolution;
  const tab = requestedTab ?? selectDefaultTab(resolution);
  if (!tabs[tab]) return { tab, tabs, correctedTo, viewer, cards: [] };

  const hitQuery =
    tab === 'name'
      ? buildNameHitQuery(viewer, { phrase: resolution.phrase, cursor, limit })
      : buildTermHitQuery(viewer, { ...resolution[tab], cursor, limit });
  return { tab, tabs, correctedTo, viewer, cards: await findHitCards(db, viewer, hitQuery) };
}

async function searchByScan(db, request, { query, requestedTab, cursor, limit }) {
  const viewer = await loadScoredViewer(db, request);
  const tabs = await findTabsByScan(db, query);
  const tab = requestedTab ?? getFirstTabWithResults(tabs);
  const hitQuery = buildScanHitQuery(viewer, { query, tab, cursor, limit });
  return { tab, tabs, correctedTo: null, viewer, cards: await findHitCards(db, viewer, hitQuery) };
}

/** The index holds only tokens, so a query such as "&" or an emoji takes one scan, of the names only. */
async function searchNamesForSymbols(db, request, { query, requestedTab: tab = 'name', cursor, limit }) {
  const viewer = await loadScoredViewer(db, request);
  const cards = await findHitCards(db, viewer, buildScanHitQuery(viewer, { query, tab: 'name', cursor, limit }));
  const tabs = { name: cards.length > 0, menu: false, area: false };
  return { tab, tabs, correctedTo: null, fallback: false, viewer, cards: tab === 'name' ? cards : [] };
}

function runSearch(db, request, options) {
  if (options.phrase.tokens.length === 0) return searchNamesForSymbols(db, request, options);
  return withFallback(
    request.log,
    () => searchByIndex(db, request, options),
    () => searchByScan(db, request, options),
  );
}

export async function searchPlaces(db, request) {
  const { q: query, tab: requestedTab, cursor = FIRST_PAGE_CURSOR, limit } = request.query;
  const options = { query, phrase: parsePhrase(query), requestedTab, cursor, limit: limit + 1 };

  const { viewer, cards, ...metadata } = await runSearch(db, request, options);
  const toCursor = ({ textRank, match, id }) => ({ textRank, match, id, scoring: scoringOf(viewer) });
  return { ...metadata, ...toPage(cards, limit, toCursor) };
}
