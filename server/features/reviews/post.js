import { cityDay } from '@kinbite/rules/cityTime';
import dayjs from 'dayjs';
import { orNotFound, Refusal } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { insertReview, insertVisit } from './queries.js';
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
  const id = await insertReview(tx, {
    ...body,
    userId: diner.id,
    visitId: await insertVisit(tx, { userId: diner.id, restaurantId: place.id, visitedAt: createdAt }),
    taughtCategory: body.kind === 'quick' ? place.category : null,
    writtenOn: cityDay(createdAt, server.city.timeZone),
    createdAt,
  });
  if (!id) throw new Refusal('reviews:already_reviewed_today');
  await settleReview(tx, { ...body, id, userId: diner.id }, now);
  return id;
}
