import sql, { empty } from 'sql-template-tag';
import { toPage } from '../../http/paging.js';
import { buildKeyFilter } from './ngrams.js';
import { parsePhrase } from './phrase.js';
import { buildPostingExists } from './terms.js';
import { buildTextRank, EXACT } from './textRank.js';

const buildMedian = (column) => sql`percentile_cont(0.5) WITHIN GROUP (ORDER BY ${column}) AS ${column}`;

/** A query for the median `lat` and `lng` of a sample of a term's places. A median ignores misplaced outliers. */
export const buildCentreQuery = ({ kind, label }) => sql`
  SELECT ${buildMedian(sql`lat`)}, ${buildMedian(sql`lng`)} FROM restaurants WHERE id = ANY (ARRAY(
    SELECT restaurant_id FROM search_postings WHERE label = ${label} AND kind = ${kind} AND listed
    ORDER BY category LIMIT 11))`;

function findAreas(db, { phrase, cursor, limit }) {
  const isFiltered = phrase.tokens.length > 0;
  const textRank = isFiltered ? buildTextRank(phrase) : sql`${EXACT}::integer`;
  const keyFilter = isFiltered ? sql`AND ${buildKeyFilter(phrase)}` : empty;
  return db.rows(sql`
    SELECT * FROM (
      SELECT label AS name, text_rank FROM (
        SELECT kind, label, ${textRank} AS text_rank FROM search_terms WHERE kind = 'area' ${keyFilter}
        ORDER BY text_rank, label OFFSET 0) t
      WHERE (text_rank, label) > (${cursor.textRank}, ${cursor.name}) AND ${buildPostingExists()}
      ORDER BY text_rank, label LIMIT ${limit}
    ) area, LATERAL (${buildCentreQuery({ kind: 'area', label: sql`area.name` })}) centre
    ORDER BY text_rank, name`);
}

export async function listAreas(db, { q, cursor = { textRank: EXACT, name: '' }, limit }) {
  const areas = await findAreas(db, { phrase: parsePhrase(q), cursor, limit: limit + 1 });
  return toPage(areas, limit, ({ textRank, name }) => ({ textRank, name }));
}
