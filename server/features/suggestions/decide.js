import { orNotFound, Refusal } from '../../http/refusal.js';
import { addPlace, correctPlace } from '../catalogue/corrections.js';
import { lockSuggestion, recordDecision } from './queries.js';

const apply = (tx, { restaurantId, changes }, now) =>
  restaurantId ? correctPlace(tx, restaurantId, changes, now) : addPlace(tx, changes, now);

export async function decide(tx, { diner, params: { id }, body: { status }, now }) {
  const suggestion = orNotFound(await lockSuggestion(tx, id));
  if (suggestion.status !== 'open') throw new Refusal('suggestions:already_decided');

  const restaurantId = status === 'approved' ? await apply(tx, suggestion, now) : suggestion.restaurantId;
  await recordDecision(tx, id, { status, restaurantId, moderatorId: diner.id, now });
  return id;
}
