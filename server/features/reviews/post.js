import { cityDay } from '@kinbite/rules/cityTime';
import dayjs from 'dayjs';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { findUnreviewedVisitId, insertReview, insertVisit } from './queries.js';
import { settleReview } from './settle.js';

const BACKDATING_DAYS = 7;

/** A review that waited offline keeps the time at which it was written, if that is believable. */
function timeOfWriting(writtenAt, diner, now) {
  const earliest = Math.max(diner.createdAt, dayjs(now).subtract(BACKDATING_DAYS, 'day'));
  return writtenAt >= earliest && writtenAt <= now ? writtenAt : now;
}

export async function postReview(tx, { diner, body, now, server }) {
  const place = orNotFound(await findPlace(tx, body.restaurantId));
  const createdAt = timeOfWriting(body.writtenAt, diner, now);
  const visit = { id: body.visitId, userId: diner.id, restaurantId: place.id, visitedAt: createdAt };
  const visitId = (await insertVisit(tx, visit)) ?? (await findUnreviewedVisitId(tx, visit));
  if (!visitId) throw new Refusal('reviews:visit_not_reviewable');

  const id = await insertReview(tx, {
    ...body,
    userId: diner.id,
    visitId,
    taughtCategory: body.kind === 'quick' ? place.category : null,
    writtenOn: cityDay(createdAt, server.city.timeZone),
    createdAt,
  });
  if (!id) throw new Refusal('reviews:already_reviewed_today');
  await settleReview(tx, { ...body, id, userId: diner.id }, now);
  return id;
}
