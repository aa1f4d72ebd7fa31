import { fold } from '@kinbite/rules/fold';
import sql from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { comesAfter, hitOrder } from './hits.js';
import { wordsOf } from './phrase.js';

// Search without the index: it reads every place, and knows no initials, typos or other languages.

/** Each folded letter with all its cases and accents, since what the database makes of those depends on its locale. */
const FORMS = new Map();
const LAST_ALPHABETIC_CODE = 0x1fff;
for (let code = 0; code <= LAST_ALPHABETIC_CODE; code++) {
  const form = String.fromCodePoint(code);
  FORMS.set(fold(form), (FORMS.get(fold(form)) ?? '') + form);
}

const anyFormOf = (character) =>
  FORMS.has(character) ? `[${FORMS.get(character)}]` : character.replace(/[!-~]/, '\\$&');

function patternsFor(query) {
  const words = wordsOf(query);
  return (words.length > 0 ? words : query.split(/\s+/)).map((word) => [...word].map(anyFormOf).join("['’]?"));
}

const MATCHED_TEXT = {
  name: (patterns) => sql`CASE WHEN r.name ~ ALL (${patterns}) THEN r.name END`,
  menu: (patterns) => sql`(SELECT min(dish) FROM unnest(r.menu_keywords) dish WHERE dish ~ ALL (${patterns}))`,
  area: (patterns) => sql`CASE WHEN r.area ~ ALL (${patterns}) THEN r.area END`,
};

/** Whether `restaurants r` is among a tab's results. */
export const isPlainHit = (tab, query) => sql`(r.listed AND ${MATCHED_TEXT[tab](patternsFor(query))} IS NOT NULL)`;

export function findPlainTabs(db, query) {
  const has = (tab) => sql`EXISTS (SELECT FROM restaurants r WHERE ${isPlainHit(tab, query)})`;
  return db.row(sql`SELECT ${has('name')} AS name, ${has('menu')} AS menu, ${has('area')} AS area`);
}

export function plainHits(viewer, { query, tab, after, count }) {
  const matched = tab === 'name' ? sql`NULL` : MATCHED_TEXT[tab](patternsFor(query));
  return sql`
    SELECT * FROM (
      SELECT id, ${after.closeness}::integer AS closeness, ${matchColumn(viewer)} AS match, ${matched} AS matched
      FROM restaurants r WHERE ${isPlainHit(tab, query)}) place
    WHERE ${comesAfter(after)}
    ORDER BY ${hitOrder} LIMIT ${count}`;
}
