import { OTHER_CATEGORY } from '@kinbite/rules/categories';
import { CATEGORY_NAMES } from '@kinbite/rules/categoryNames';
import { dishesIn } from '@kinbite/rules/dishes';
import sql from 'sql-template-tag';
import { indexKeys } from './keys.js';
import { spellingsOf } from './phrase.js';

function searchable(text) {
  const spellings = spellingsOf(text);
  const [words, initials] = spellings.map((spelling) => ` ${spelling.words.join(' ')} `);
  return { words, initials, keys: `{${indexKeys(spellings)}}` };
}

function postingsOf({ id, category, menuKeywords, area }) {
  const terms = [...new Set(menuKeywords)].map((label) => ({ kind: 'dish', label }));
  if (area) terms.push({ kind: 'area', label: area });
  if (category !== OTHER_CATEGORY) terms.push({ kind: 'category', label: category });
  return terms.map((term) => ({ ...term, id, category }));
}

const OTHER_NAMES = {
  dish: (label) => dishesIn(label).flatMap((dish) => Object.values(dish.names).flat()),
  category: (key) => Object.values(CATEGORY_NAMES).map((names) => names[key]),
  area: () => [],
};

const withPlural = (name) => (/[a-rt-z]$/.test(name) ? [name, `${name}s`] : [name]);

function waysToWrite({ kind, label }) {
  const others = OTHER_NAMES[kind](label).flatMap(withPlural);
  const ways = others.map((name) => ({ ...searchable(name), isOtherName: true }));
  if (kind !== 'category') ways.push({ ...searchable(label), isOtherName: false });
  return [...new Map(ways.map((way) => [way.words, way])).values()];
}

function termsOf(postings) {
  const terms = {};
  for (const { kind, label, category } of postings) {
    (terms[`${kind} ${label}`] ??= { kind, label, categories: new Set() }).categories.add(category);
  }
  return Object.values(terms).flatMap((term) =>
    waysToWrite(term).map((way) => ({ ...term, ...way, categories: [...term.categories] })),
  );
}

async function forgetPlaces(tx, ids) {
  await tx.run(sql`DELETE FROM search_names WHERE restaurant_id = ANY (${ids})`);
  await tx.run(sql`DELETE FROM search_postings WHERE restaurant_id = ANY (${ids})`);
}

async function insertNames(tx, names) {
  await tx.run(sql`
    INSERT INTO search_names (restaurant_id, sweet_salty, spicy_salty, moist, listed, category, words, initials, keys)
    SELECT id, sweet_salty, spicy_salty, moist, listed, category, words, initials, keys
    FROM json_to_recordset(${JSON.stringify(names)}) AS name (id uuid, words text, initials text, keys integer[])
    JOIN restaurants USING (id)`);
  // GIN parks new keys in a list that every search would have to read whole.
  await tx.run(sql`SELECT gin_clean_pending_list('search_names_by_key')`);
}

const insertPostings = (tx, postings) =>
  tx.run(sql`
    INSERT INTO search_postings (restaurant_id, sweet_salty, spicy_salty, moist, listed, kind, label, category, area)
    SELECT id, sweet_salty, spicy_salty, moist, listed, kind, label, category, area
    FROM json_to_recordset(${JSON.stringify(postings)}) AS posting (id uuid, kind text, label text)
    JOIN restaurants USING (id)`);

const upsertTerms = (tx, terms) =>
  tx.run(sql`
    INSERT INTO search_terms AS known (kind, label, words, initials, is_other_name, categories, keys)
    SELECT * FROM json_to_recordset(${JSON.stringify(terms)}) AS term (
      kind text, label text, words text, initials text, "isOtherName" boolean, categories text[], keys integer[])
    ON CONFLICT (kind, label, words) DO UPDATE
    SET categories = ARRAY(SELECT DISTINCT unnest(known.categories || excluded.categories))
    WHERE NOT known.categories @> excluded.categories`);

/** Makes a batch of new or changed places searchable. */
export async function indexForSearch(tx, places) {
  const ids = places.map(({ id }) => id);
  const names = places.map(({ id, name }) => ({ id, ...searchable(name) }));
  const postings = places.flatMap(postingsOf);
  await forgetPlaces(tx, ids);
  await insertNames(tx, names);
  await insertPostings(tx, postings);
  await upsertTerms(tx, termsOf(postings));
}
