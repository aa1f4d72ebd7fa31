import sql, { empty } from 'sql-template-tag';
import { buildKeyFilter } from './ngrams.js';
import { buildTermTextRank } from './textRank.js';

export const getLabels = (terms) => terms.map(({ label }) => label);

/** Restricts `search_postings` to the areas and districts of `areaTerms`. Empty when `areaTerms` is undefined. */
export const buildAreaFilter = (areaTerms) =>
  areaTerms ? sql`AND ARRAY[area, split_part(area, ' ', 1)] && ${getLabels(areaTerms)}` : empty;

/** SQL for whether a listed place has the term `t`. A term is not deleted with its last posting. */
export const buildPostingExists = (areaTerms) => sql`
  EXISTS (
    SELECT FROM search_postings WHERE label = t.label AND kind = t.kind AND listed ${buildAreaFilter(areaTerms)} OFFSET 0)`;

/** A query for a JSON array of the terms that match `phrase`, by text rank. A matching district replaces its areas. */
export const buildTermQuery = (phrase, areaTerms) => sql`
  WITH term AS (
    SELECT DISTINCT ON (kind, label) kind, label, categories, ${buildTermTextRank(phrase)} AS "textRank"
    FROM search_terms WHERE ${buildKeyFilter(phrase)}
    ORDER BY kind, label, "textRank")
  SELECT coalesce(json_agg(t ORDER BY "textRank", label), '[]') FROM term t
  WHERE "textRank" IS NOT NULL
    AND (kind <> 'area' OR split_part(label, ' ', 1) <> ALL (
      ARRAY(SELECT label FROM term WHERE kind = 'district' AND "textRank" IS NOT NULL)))
    AND ${buildPostingExists(areaTerms)}`;
