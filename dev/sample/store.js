import { cityDay } from '@kinbite/rules/cityTime';
import { photoUrl } from '@kinbite/server/features/photos/address.js';
import { relearn } from '@kinbite/server/features/taste/relearn.js';
import sql, { bulk, raw } from 'sql-template-tag';

const ROWS_AT_ONCE = 500;

const snakeCase = (key) => key.replace(/[A-Z]/g, '_$&').toLowerCase();

/** Inserts objects whose keys are the table's columns in camelCase. */
async function insertRows(tx, table, rows) {
  const keys = [...new Set(rows.flatMap(Object.keys))];
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const values = rows.slice(start, start + ROWS_AT_ONCE).map((row) => keys.map((key) => row[key]));
    await tx.run(sql`INSERT INTO ${raw(table)} (${raw(keys.map(snakeCase).join())}) VALUES ${bulk(values)}`);
  }
}

export async function storeCommunity(tx, { diners, reviews, photos, likes, foundedAt, timeZone }) {
  const photoUrlsOf = (review) => photos.filter(({ reviewId }) => reviewId === review.id).map(({ id }) => photoUrl(id));
  const tables = {
    users: diners.map(({ id, email, nickname }) => ({ id, email, nickname, createdAt: foundedAt })),
    taste_profiles: diners.map(({ id, taste, categories }) => ({
      userId: id,
      ...taste,
      categories,
      updatedAt: foundedAt,
    })),
    visits: reviews.map(({ visitId: id, userId, restaurantId, createdAt: visitedAt }) => ({
      id,
      userId,
      restaurantId,
      visitedAt,
    })),
    reviews: reviews.map(({ category, ...review }) => ({
      ...review,
      writtenOn: cityDay(review.createdAt, timeZone),
      photoUrls: photoUrlsOf(review),
    })),
    photos,
    review_likes: likes,
  };

  for (const [table, rows] of Object.entries(tables)) await insertRows(tx, table, rows);
  await tx.run(sql`ANALYZE`);
  for (const { id } of diners) await relearn(tx, id);
}
