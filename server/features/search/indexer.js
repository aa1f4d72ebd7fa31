import { OTHER_CATEGORY } from '@kinbite/rules/categories';
import { CATEGORY_NAMES } from '@kinbite/rules/categoryNames';
import { dishesIn } from '@kinbite/rules/dishes';
import { initialsOf } from '@kinbite/rules/hangul';
import sql from 'sql-template-tag';
import { getIndexKeys } from './ngrams.js';
import { createPhrase, tokenize } from './phrase.js';

// A Korean area starts with its district (마포구 연남동). One district term is faster to search than dozens of area terms.
const DISTRICT_PATTERNS = ['%구', '%군'];
// A smaller batch is a single place or the last batch of an import.
const MIN_BULK_BATCH_SIZE = 2000;

function buildIndexColumns(text) {
  const tokens = tokenize(text);
  const initials = tokens.map(initialsOf);
  const keys = getIndexKeys([createPhrase(tokens), createPhrase(initials)]);
  return { tokens: ` ${tokens.join(' ')} `, initials: ` ${initials.join(' ')} `, ngram_keys: `{${keys}}` };
}

function listSynonyms({ kind, label }) {
  if (kind === 'dish') return dishesIn(label).flatMap((dish) => Object.values(dish.names).flat());
  if (kind === 'category') return Object.values(CATEGORY_NAMES).map((names) => names[label]);
  return [];
}

const addPlural = (name) => (/[a-rt-z]$/.test(name) ? [name, `${name}s`] : [name]);

/** One row per distinct spelling of `term`. A category's label is an internal key, so only its synonyms get rows. */
function buildTermRows(term) {
  const synonyms = listSynonyms(term).flatMap(addPlural);
  const rows = synonyms.map((synonym) => ({ ...term, ...buildIndexColumns(synonym), is_synonym: true }));
  if (term.kind !== 'category') rows.push({ ...term, ...buildIndexColumns(term.label), is_synonym: false });
  return [...new Map(rows.map((row) => [row.tokens, row])).values()];
}

async function deleteIndexRows(tx, ids) {
  const indexedIds = await tx.values(sql`
    DELETE FROM search_names WHERE restaurant_id = ANY (${ids}) RETURNING restaurant_id`);
  if (indexedIds.length > 0) await tx.run(sql`DELETE FROM search_postings WHERE restaurant_id = ANY (${indexedIds})`);
}

async function insertNames(tx, places) {
  const names = places.map(({ id, name }) => ({ id, ...buildIndexColumns(name) }));
  // GIN buffers new keys in a pending list, and merges it in chunks of `work_mem`.
  await tx.run(sql`SET LOCAL work_mem = '64MB'`);
  await tx.run(sql`
    INSERT INTO search_names (restaurant_id, sweet_salty, spicy_salty, moist, listed, category, tokens, initials, ngram_keys)
    SELECT id, sweet_salty, spicy_salty, moist, listed, category, tokens, initials, ngram_keys
    FROM json_to_recordset(${JSON.stringify(names)}) AS name (id uuid, tokens text, initials text, ngram_keys integer[])
    JOIN restaurants USING (id)`);
  // Every search scans the whole pending list, so it stays unmerged only between the batches of an import.
  if (places.length < MIN_BULK_BATCH_SIZE) await tx.run(sql`SELECT gin_clean_pending_list('search_names_by_ngram')`);
}

/** Inserts the postings of the places `ids`, and returns their terms that are not yet in `search_terms`. */
const insertPostings = (tx, ids) =>
  tx.rows(sql`
    WITH inserted AS (
      INSERT INTO search_postings (restaurant_id, sweet_salty, spicy_salty, moist, listed, kind, label, category, area)
      SELECT id, sweet_salty, spicy_salty, moist, listed, kind, label, category, area
      FROM restaurants, split_part(area, ' ', 1) AS district, LATERAL (
        SELECT DISTINCT 'dish', unnest(menu_keywords)
        UNION ALL SELECT 'category', category WHERE category <> ${OTHER_CATEGORY}
        UNION ALL SELECT 'area', area WHERE area <> ''
        UNION ALL SELECT 'district', district WHERE district LIKE ANY (${DISTRICT_PATTERNS})) term (kind, label)
      WHERE id = ANY (${ids})
      RETURNING kind, label, category
    ), term AS (
      SELECT kind, label, array_agg(DISTINCT category) COLLATE "default" AS categories FROM inserted GROUP BY kind, label
    ), updated AS (
      UPDATE search_terms existing SET categories = ARRAY(SELECT DISTINCT unnest(existing.categories || term.categories))
      FROM term
      WHERE (existing.kind, existing.label) = (term.kind, term.label) AND NOT existing.categories @> term.categories
    )
    SELECT * FROM term WHERE NOT EXISTS (SELECT FROM search_terms WHERE (kind, label) = (term.kind, term.label))`);

const insertTerms = (tx, terms) =>
  tx.run(sql`
    INSERT INTO search_terms AS existing (kind, label, tokens, initials, is_synonym, categories, ngram_keys)
    SELECT * FROM json_to_recordset(${JSON.stringify(terms.flatMap(buildTermRows))}) AS term (
      kind text, label text, tokens text, initials text, is_synonym boolean, categories text[], ngram_keys integer[])
    ON CONFLICT (kind, label, tokens) DO UPDATE
    SET categories = ARRAY(SELECT DISTINCT unnest(existing.categories || excluded.categories))`);

/** Adds a batch of new or changed `places` to the search index. */
export async function indexForSearch(tx, places) {
  const ids = places.map(({ id }) => id);
  await deleteIndexRows(tx, ids);
  await insertNames(tx, places);
  const newTerms = await insertPostings(tx, ids);
  await insertTerms(tx, newTerms);
}
