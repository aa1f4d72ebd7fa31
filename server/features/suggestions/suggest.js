import { isDeepStrictEqual } from 'node:util';
import { isWithin } from '@kinbite/rules/geo';
import { menuItems, menuKeywordsOf } from '@kinbite/rules/menu';
import { detailsOfPlace, MOST_OPEN_SUGGESTIONS } from '@kinbite/rules/suggestions';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { findDetails, findSamePlace } from '../catalogue/corrections.js';
import { findOpenSuggestionsBy, insertSuggestion } from './queries.js';

/** What is left blank stays open for a later import to fill. */
async function missingPlace(tx, { name, category, address, menu = '', position }) {
  if (await findSamePlace(tx, { name, ...position })) throw new Refusal('suggestions:already_listed');
  const menuKeywords = menuKeywordsOf(menuItems(menu), [name]);
  return { name, category, ...position, ...(address && { address }), ...(menuKeywords.length > 0 && { menuKeywords }) };
}

/** Only what differs is kept, so that imports go on updating the rest. */
function changesTo(place, { kind, ...given }) {
  if (kind !== 'wrong') return place.closed === (kind === 'closed') ? {} : { closed: !place.closed };

  const known = detailsOfPlace(place);
  const differs = (field) => field in given && !isDeepStrictEqual(given[field], known[field]);
  return {
    ...(differs('name') && { name: given.name }),
    ...(differs('category') && { category: given.category }),
    ...(differs('address') && { address: given.address || null }),
    ...(differs('menu') && { menuKeywords: menuKeywordsOf(menuItems(given.menu), []) }),
    ...(differs('position') && given.position),
  };
}

async function requireRoom(tx, userId, suggestion) {
  const waiting = await findOpenSuggestionsBy(tx, userId);
  if (waiting.some((other) => isDeepStrictEqual(other, suggestion))) throw new Refusal('suggestions:already_suggested');
  if (waiting.length >= MOST_OPEN_SUGGESTIONS) {
    throw new Refusal('suggestions:too_many_suggestions', { values: { most: MOST_OPEN_SUGGESTIONS } });
  }
}

export async function suggest(tx, { diner, body, now, server: { city } }) {
  const { kind, restaurantId = null, note = '' } = body;
  const changes = restaurantId
    ? changesTo(orNotFound(await findDetails(tx, restaurantId)), body)
    : await missingPlace(tx, body);

  if (Object.keys(changes).length === 0) throw new Refusal('suggestions:nothing_changed');
  if ('lat' in changes && !isWithin(city.bounds, changes)) {
    throw new Refusal('suggestions:outside_city', { values: { city: city.name } });
  }
  await requireRoom(tx, diner.id, { restaurantId, changes });
  return insertSuggestion(tx, { userId: diner.id, kind, restaurantId, changes, note, now });
}
