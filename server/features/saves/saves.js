import { toPage } from '../../http/paging.js';
import { orNotFound } from '../../http/refusal.js';
import { toPlaceCard } from '../places/cards.js';
import { findPlace } from '../places/queries.js';
import { loadViewer } from '../places/viewer.js';
import { deleteSave, findSavedRows, insertSave } from './queries.js';

export async function savePlace(tx, { diner, params, now }) {
  const { id } = orNotFound(await findPlace(tx, params.id));
  await insertSave(tx, { userId: diner.id, restaurantId: id, savedAt: now });
  return id;
}

export async function unsavePlace(tx, { diner, params }) {
  await deleteSave(tx, { userId: diner.id, restaurantId: params.id });
  return params.id;
}

export async function listSavedPlaces(db, request) {
  const viewer = await loadViewer(db, request);
  const rows = await findSavedRows(db, viewer, request.query);
  const cards = rows.map((row) => toPlaceCard(row, viewer));
  return toPage(cards, request.query.limit, ({ savedAt, id }) => ({ savedAt, id }));
}
