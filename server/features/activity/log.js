import { orNotFound } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { classifySearch } from '../search/classify.js';
import { deleteSearches, deleteSearchesLike, insertEvent } from './queries.js';

/** Runs before the write's transaction, which a failing search index would abort. */
export async function classifyActivity({ body, server, log }) {
  if (body.type === 'search') return classifySearch(server, body.query, log);
  const { category } = orNotFound(await findPlace(server.db, body.restaurantId));
  return { category };
}

export const logActivity = (tx, { diner, body, now }, { category, area }) =>
  insertEvent(tx, { ...body, userId: diner.id, boostedCategory: category, area, at: now });

export async function removeRecentSearch(tx, { diner, params }) {
  await deleteSearchesLike(tx, diner.id, params.id);
  return params.id;
}

export async function clearRecentSearches(tx, { diner }) {
  await deleteSearches(tx, diner.id);
  return diner.id;
}
