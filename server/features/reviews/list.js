import { similarityAtGap } from '@kinbite/rules/match';
import { REVIEW_KINDS } from '@kinbite/rules/reviews';
import { toPage } from '../../http/paging.js';
import { orNotFound } from '../../http/refusal.js';
import { findPlace } from '../places/queries.js';
import { openPosition, sealPosition } from './cursor.js';
import { findMostLikedFirst, findSimilarFirst } from './listQueries.js';

const FINDERS = { similar: findSimilarFirst, liked: findMostLikedFirst };

// Other diners get the date alone: the time of day would tell them when to find its author there.
const toPublicReview = (row) => ({
  ...row,
  createdAt: row.writtenOn,
  edited: row.editedAt !== null,
  similarity: similarityAtGap(row.gap),
});

export async function listReviews({ db, settings }, { diner, params, query: { kind, sort, cursor, limit } }) {
  const rows = await FINDERS[sort](db, {
    restaurantId: params.id,
    kinds: kind ? [kind] : REVIEW_KINDS,
    reader: diner,
    after: cursor && openPosition(settings, cursor),
    limit,
  });
  if (!rows.length) orNotFound(await findPlace(db, params.id));

  const positionOf = ({ gap, likeCount, createdAt, id }) => sealPosition(settings, { gap, likeCount, createdAt, id });
  const { items, nextCursor } = toPage(rows, limit, positionOf);
  return { items: items.map(toPublicReview), nextCursor };
}
