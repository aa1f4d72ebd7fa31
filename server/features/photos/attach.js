import { Refusal } from '../../http/refusal.js';
import { photoId } from './address.js';
import { claimPhotos, deleteOtherPhotos } from './queries.js';

/** Makes these the review's photos and deletes its others. Each must be its author's, and on no other review. */
export async function attachPhotos(tx, { reviewId, userId, photoUrls }) {
  const ids = photoUrls.map(photoId);
  await deleteOtherPhotos(tx, reviewId, ids);
  const claimed = await claimPhotos(tx, { reviewId, userId, ids });
  if (claimed < ids.length) throw new Refusal('reviews:photo_missing');
}
