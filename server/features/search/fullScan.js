import { fold } from '@kinbite/rules/fold';
import sql from 'sql-template-tag';
import { matchColumn } from '../places/queries.js';
import { buildCursorFilter, HIT_ORDER } from './hits.js';
import { tokenize } from './phrase.js';

// The fallback search. It scans `restaurants`, and supports no initials, spelling correction or synonyms.

/** Maps a folded letter to all its case and accent variants, because PostgreSQL's own folding depends on its locale. */
const LETTER_VARIANTS = new Map();
const LAST_ALPHABETIC_CODE_POINT = 0x1fff;
for (let codePoint = 0; codePoint <= LAST_ALPHABETIC_CODE_POINT; codePoint++) {
  const variant = String.fromCodePoint(codePoint);
  const letter = fold(variant);
  LETTER_VARIANTS.set(letter, (LETTER_VARIANTS.get(letter) ?? '') + variant);
}

const buildCharacterPattern = (character) =>
  LETTER_VARIANTS.has(character) ? `[${LETTER_VARIANTS.get(character)}]` : character.replace(/[!-~]/, '\\$&');

function buildPatterns(query) {
  const tokens = tokenize(query);
  const parts = tokens.length > 0 ? tokens : query.split(/\s+/);
  return parts.map((part) => [...part].map(buildCharacterPattern).join("['’]?"));
}

/** SQL for the text of `restaurants r` that matches `query` on `tab`, or NULL. */
function buildMatchedText(tab, query) {
  const patterns = buildPatterns(query);
  return {
    name: sql`CASE WHEN r.name ~ ALL (${patterns}) THEN r.name END`,
    menu: sql`(SELECT min(dish) FROM unnest(r.menu_keywords) dish WHERE dish ~ ALL (${patterns}))`,
    area: sql`CASE WHEN r.area ~ ALL (${patterns}) THEN r.area END`,
  }[tab];
}

export const buildScanFilter = (tab, query) => sql`(r.listed AND ${buildMatchedText(tab, query)} IS NOT NULL)`;

export function findTabsByScan(db, query) {
  const buildExists = (tab) => sql`EXISTS (SELECT FROM restaurants r WHERE ${buildScanFilter(tab, query)})`;
  return db.row(sql`
    SELECT ${buildExists('name')} AS name, ${buildExists('menu')} AS menu, ${buildExists('area')} AS area`);
}

export function buildScanHitQuery(viewer, { query, tab, cursor, limit }) {
  const matched = tab === 'name' ? sql`NULL` : buildMatchedText(tab, query);
  return sql`
    SELECT * FROM (
      SELECT id, ${cursor.textRank}::integer AS text_rank, ${matchColumn(viewer)} AS match, ${matched} AS matched
      FROM restaurants r WHERE ${buildScanFilter(tab, query)}) place
    WHERE ${buildCursorFilter(cursor)}
    ORDER BY ${HIT_ORDER} LIMIT ${limit}`;
}
