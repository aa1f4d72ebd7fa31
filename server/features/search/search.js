import { withFallback } from '../../db/fallback.js';
import { toPage } from '../../http/paging.js';
import { toPlaceCard } from '../places/cards.js';
import { scoredAs, scoringOf } from '../places/scoring.js';
import { loadViewer } from '../places/viewer.js';
import { BEFORE_FIRST_HIT, findCardsOfHits } from './hits.js';
import { firstWithResults, interpret, likeliestTab } from './interpret.js';
import { nameHits } from './names.js';
import { phraseOf, wordsOf } from './phrase.js';
import { findPlainTabs, plainHits } from './plain.js';
import { termHits } from './shelves.js';

async function searchIndex(db, viewer, { phrase, tab, ...page }) {
  const found = await interpret(db, phrase);
  const { tabs, correctedTo } = found;
  tab ??= likeliestTab(found);
  if (!tabs[tab]) return { tab, tabs, correctedTo, rows: [] };

  const hits =
    tab === 'name' ? nameHits(viewer, { ...page, phrase: found.phrase }) : termHits(viewer, { ...page, ...found[tab] });
  return { tab, tabs, correctedTo, rows: await findCardsOfHits(db, viewer, hits) };
}

async function searchPlainly(db, viewer, { query, tab, ...page }) {
  const tabs = await findPlainTabs(db, query);
  tab ??= firstWithResults(tabs);
  return { tab, tabs, rows: await findCardsOfHits(db, viewer, plainHits(viewer, { ...page, query, tab })) };
}

export async function searchPlaces(db, request) {
  const { q: query, tab, cursor, limit } = request.query;
  const viewer = scoredAs(await loadViewer(db, request), cursor?.scoring);
  const search = { query, phrase: phraseOf(wordsOf(query)), tab, after: cursor ?? BEFORE_FIRST_HIT, count: limit + 1 };

  // The index holds words only, so a search for "&" or an emoji has to read the places.
  const searchBest = search.phrase.letters ? searchIndex : searchPlainly;
  const { rows, ...answer } = await withFallback(
    request.log,
    () => searchBest(db, viewer, search),
    () => searchPlainly(db, viewer, search),
  );

  const cards = rows.map((row) => toPlaceCard(row, viewer));
  const positionOf = ({ closeness, match, id }) => ({ closeness, match, id, scoring: scoringOf(viewer) });
  return { ...answer, correctedTo: answer.correctedTo ?? null, ...toPage(cards, limit, positionOf) };
}
