import sql, { empty } from 'sql-template-tag';
import { termClosenessTo } from './closeness.js';
import { insideKeys } from './keys.js';

export const labelsOf = (terms) => terms.map(({ label }) => label);

/** Narrows `search_postings` to places in some areas, if any are given. */
export const within = (areas) => (areas ? sql`AND area = ANY (${areas})` : empty);

/** Whether a listed place has `search_terms t`. A term stays on after its last place has gone. */
export const isInUse = (areas) => sql`
  EXISTS (SELECT FROM search_postings WHERE label = t.label AND kind = t.kind AND listed ${within(areas)} OFFSET 0)`;

/** The dishes, areas and categories that match a phrase, closest first. */
export const findTerms = (db, phrase, areas) =>
  db.rows(sql`
    SELECT * FROM (
      SELECT DISTINCT ON (kind, label) kind, label, categories, ${termClosenessTo(phrase)} AS closeness
      FROM search_terms WHERE keys @> ${insideKeys(phrase)}
      ORDER BY kind, label, closeness) t
    WHERE closeness IS NOT NULL AND ${isInUse(areas)}
    ORDER BY closeness, label`);
