import { attachPhotos } from '../photos/attach.js';
import { screenText } from '../reports/screenText.js';
import { relearn } from '../taste/relearn.js';

/** What follows from posting or editing a review. The database keeps its place's totals by itself. */
export async function settleReview(tx, { id, userId, kind, line, body, photoUrls = [] }, now) {
  if (kind === 'quick') await relearn(tx, userId);
  else await attachPhotos(tx, { reviewId: id, userId, photoUrls });
  await screenText(tx, { targetType: 'review', targetId: id, authorId: userId, texts: [line, body], now });
}
