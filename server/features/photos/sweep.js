import dayjs from 'dayjs';
import { deleteUnattachedPhotos } from './queries.js';

// A phone may go offline between sending a review's photos and the review.
const UNATTACHED_DAYS = 7;

/** Deletes the photos that no review took, and returns how many there were. */
export const sweepPhotos = (db, now) =>
  deleteUnattachedPhotos(db, dayjs(now).subtract(UNATTACHED_DAYS, 'day').toDate());
