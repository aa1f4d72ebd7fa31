import { cuisinesIn } from '@kinbite/rules/dishes';
import sql from 'sql-template-tag';
import { withFallback } from '../../db/fallback.js';
import { findAreaOf } from './areas.js';
import { closenessTo } from './closeness.js';
import { interpret, likeliestTab } from './interpret.js';
import { insideKeys } from './keys.js';
import { phraseOf, wordsOf } from './phrase.js';
import { isPlainHit } from './plain.js';
import { labelsOf, within } from './terms.js';

const closestOf = (terms) => terms.filter(({ closeness }) => closeness === terms[0].closeness);

const findMajority = (db, places) =>
  db.value(sql`
    SELECT category FROM (
      SELECT category, count(*) AS hits, sum(count(*)) OVER () AS total FROM (${places}) place GROUP BY category) share
    WHERE 2 * hits > total`);

const indexedHits = ({ phrase, menu: { terms, areas } }) => sql`
  SELECT restaurant_id, category FROM search_names
  WHERE keys @> ${insideKeys(phrase)} AND listed AND ${closenessTo(phrase)} IS NOT NULL
  UNION
  SELECT restaurant_id, category FROM search_postings
  WHERE label = ANY (${labelsOf(terms)}) AND kind = ${terms[0]?.kind} AND listed ${within(areas)}`;

const plainHits = (query) => sql`
  SELECT category FROM restaurants r WHERE ${isPlainHit('name', query)} OR ${isPlainHit('menu', query)}`;

/**
 * What a search says of a diner's interests. `category` is the one that it names, else the one that holds over half of
 * its name and menu hits. `area` is where it looks. Either may be missing.
 */
export async function meaningOfSearch(db, query, log) {
  const phrase = phraseOf(wordsOf(query));
  if (!phrase.letters) return {};

  const named = cuisinesIn(query);
  const categoryOf = (hits) => (named.length === 1 ? named[0] : findMajority(db, hits));

  async function fromIndex() {
    const found = await interpret(db, phrase);
    const areas = likeliestTab(found) === 'area' ? labelsOf(closestOf(found.area.terms)) : found.menu.areas;
    return { category: await categoryOf(indexedHits(found)), area: areas && (await findAreaOf(db, areas)) };
  }
  return withFallback(log, fromIndex, async () => ({ category: await categoryOf(plainHits(query)) }));
}
