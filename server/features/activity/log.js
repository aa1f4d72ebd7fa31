import { orNotFound } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { insertEvent } from './queries.js';

export async function logActivity(tx, { diner, body, now }) {
  const { category } = orNotFound(await findPlace(tx, body.restaurantId));
  return insertEvent(tx, { ...body, userId: diner.id, boostedCategory: category, at: now });
}
