import sql, { empty } from 'sql-template-tag';
import { toPage } from '../../http/paging.js';
import { closenessTo, WHOLE } from './closeness.js';
import { insideKeys } from './keys.js';
import { phraseOf, wordsOf } from './phrase.js';
import { isInUse } from './terms.js';

// The median of a few dozen places is near enough to start a map on, and a misplaced one cannot drag it away.
const SAMPLE_SIZE = 25;
const medianOf = (column) => sql`percentile_cont(0.5) WITHIN GROUP (ORDER BY ${column}) AS ${column}`;

const centreOf = (names, placesEach) => sql`
  SELECT ${medianOf(sql`lat`)}, ${medianOf(sql`lng`)} FROM restaurants WHERE id = ANY (ARRAY(
    SELECT restaurant_id FROM unnest(${names}::text[]) AS wanted, LATERAL (
      SELECT restaurant_id FROM search_postings WHERE label = wanted AND kind = 'area' AND listed
      ORDER BY category LIMIT ${placesEach}) sample))`;

function findAreas(db, { phrase, after, count }) {
  const isFiltered = phrase.words.length > 0;
  return db.rows(sql`
    SELECT * FROM (
      SELECT label AS name, closeness FROM (
        SELECT kind, label, ${isFiltered ? closenessTo(phrase) : sql`${WHOLE}::integer`} AS closeness
        FROM search_terms WHERE kind = 'area' ${isFiltered ? sql`AND keys @> ${insideKeys(phrase)}` : empty}
        ORDER BY closeness, label OFFSET 0) t
      WHERE (closeness, label) > (${after.closeness}, ${after.name}) AND ${isInUse()}
      ORDER BY closeness, label LIMIT ${count}
    ) area, LATERAL (${centreOf(sql`ARRAY[area.name]`, SAMPLE_SIZE)}) centre
    ORDER BY closeness, name`);
}

export async function listAreas(db, { q, cursor = { closeness: WHOLE, name: '' }, limit }) {
  const areas = await findAreas(db, { phrase: phraseOf(wordsOf(q)), after: cursor, count: limit + 1 });
  return toPage(areas, limit, ({ closeness, name }) => ({ closeness, name }));
}

/** One area for several: what their names share, as 마포구 for all its neighbourhoods, or else the first. */
export async function findAreaOf(db, names) {
  const shared = names[0].split(' ').filter((word) => names.every((name) => name.split(' ').includes(word)));
  if (shared.length === 0) return findAreaOf(db, names.slice(0, 1));
  return { name: shared.join(' '), ...(await db.row(centreOf(names, Math.ceil(SAMPLE_SIZE / names.length)))) };
}
