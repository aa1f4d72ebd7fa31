import { cityDay } from '@kinbite/rules/cityTime';
import { computePediaChecksum } from '@kinbite/rules/pedia';
import { toPage } from '../../http/paging.js';
import { invalidInput, orNotFound, Refusal } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { findReviewsOfVisits, insertVisit } from '../reviews/queries.js';
import { relearn } from '../taste/relearn.js';
import { deleteOwnVisit, findOwnVisit, findVisits, findVisitVersions, updateOwnVisit } from './queries.js';

// A phone's clock may be ahead of the server's.
const clampToNow = (instant, now) => (instant < now ? instant : now);

/** Adds `visitedOn`, the calendar day in `city`, and `review` to each of `visits`. */
export async function expandVisits(db, visits, city) {
  const visitIds = visits.map((visit) => visit.id);
  const reviews = await findReviewsOfVisits(db, visitIds);
  const reviewsByVisitId = new Map(reviews.map((review) => [review.visitId, review]));
  return visits.map((visit) => ({
    ...visit,
    visitedOn: cityDay(visit.visitedAt, city.timeZone),
    review: reviewsByVisitId.get(visit.id) ?? null,
  }));
}

export async function listVisits(db, { diner, query, server }) {
  const visits = await expandVisits(db, await findVisits(db, diner.id, query), server.city);
  return toPage(visits, query.limit, ({ visitedAt, id }) => ({ visitedAt, id }));
}

export async function getPediaChecksum(db, { diner, server }) {
  const rows = await findVisitVersions(db, diner.id, server.city.timeZone);
  const visits = rows.map(({ id, visitedOn, reviewId, editedAt, status, ...restaurant }) => ({
    id,
    visitedOn,
    restaurant,
    review: { id: reviewId, editedAt, status },
  }));
  return { checksum: computePediaChecksum(visits) };
}

export async function readVisit(db, id, { diner, server }) {
  const visit = await findOwnVisit(db, id, diner.id);
  return visit && (await expandVisits(db, [visit], server.city))[0];
}

export async function createVisit(tx, { diner, body, now }) {
  const place = orNotFound(await findPlace(tx, body.restaurantId));
  const visitedAt = clampToNow(body.visitedAt ?? now, now);
  const id = await insertVisit(tx, { id: body.id, userId: diner.id, restaurantId: place.id, visitedAt });
  if (!id) throw invalidInput({ id: `A visit with id ${body.id} already exists` });
  return id;
}

export async function updateVisit(tx, { diner, params, body, now, server }) {
  const { timeZone } = server.city;
  if (cityDay(body.visitedAt, timeZone) > cityDay(now, timeZone)) throw new Refusal('pedia:visit_in_future');
  const visitedAt = clampToNow(body.visitedAt, now);
  return orNotFound(await updateOwnVisit(tx, { id: params.id, userId: diner.id, visitedAt }));
}

/** The delete cascades to the visit's review. */
export async function deleteVisit(tx, { diner, params }) {
  const id = orNotFound(await deleteOwnVisit(tx, params.id, diner.id));
  await relearn(tx, diner.id);
  return id;
}
