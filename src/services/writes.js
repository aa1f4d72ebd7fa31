// Builders of the writes that the outbox takes. A write is `{ type, request, restaurant, visit?, draftName? }`,
// where `visit` is the Pedia entry as it will be once the server has accepted `request`.

function buildVisitWrite(type, { id, visitedAt, visitedOn, restaurant, review }, request) {
  return { type, request, restaurant, visit: { id, visitedAt, visitedOn, restaurant, review } };
}

export function buildCreateVisit(visit) {
  const data = { id: visit.id, restaurantId: visit.restaurant.id, visitedAt: visit.visitedAt };
  return buildVisitWrite('createVisit', visit, { method: 'POST', url: '/me/visits', data });
}

export function buildEditVisit(visit) {
  const data = { visitedAt: visit.visitedAt };
  return buildVisitWrite('editVisit', visit, { method: 'PATCH', url: `/me/visits/${visit.id}`, data });
}

export function buildDeleteVisit(visit) {
  return buildVisitWrite('deleteVisit', visit, { method: 'DELETE', url: `/me/visits/${visit.id}` });
}

/** `values` are a review form's. The outbox uploads their `photos` and adds `photoUrls` to the request. */
export function buildCreateReview(visit, { kind, values, writtenAt, writtenOn, draftName }) {
  const { photos, ...fields } = values;
  const restaurantId = visit.restaurant.id;
  const review = { ...values, kind, restaurantId, writtenOn };
  const data = { ...fields, kind, restaurantId, visitId: visit.id, writtenAt };
  const request = { method: 'POST', url: '/reviews', data };
  return { ...buildVisitWrite('createReview', { ...visit, review }, request), draftName };
}

export function buildEditReview(visit, { values, draftName }) {
  const { photos, ...data } = values;
  const review = { ...visit.review, ...values };
  const request = { method: 'PATCH', url: `/me/visits/${visit.id}/review`, data };
  return { ...buildVisitWrite('editReview', { ...visit, review }, request), draftName };
}

export function buildDeleteReview(visit) {
  const request = { method: 'DELETE', url: `/reviews/${visit.review.id}` };
  return { ...buildVisitWrite('deleteReview', { ...visit, review: null }, request), deletedReview: visit.review };
}

/** `distance` is omitted because it is derived from the diner's position, which is never stored. */
export function buildSetSaved({ distance, ...place }, saved) {
  const request = { method: saved ? 'PUT' : 'DELETE', url: `/me/saved/${place.id}`, data: {} };
  return { type: 'setSaved', request, restaurant: { ...place, saved } };
}
