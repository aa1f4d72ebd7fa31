import sql from 'sql-template-tag';

const SIZES = { image: sql`p.image`, thumbnail: sql`p.thumbnail` };

const visiblePhoto = (id) => sql`photos p JOIN reviews v ON v.id = p.review_id WHERE p.id = ${id} AND v.visible`;

export const isPhotoVisible = (db, id) => db.value(sql`SELECT EXISTS (SELECT FROM ${visiblePhoto(id)})`);

export const findVisiblePhoto = (db, id, size) => db.value(sql`SELECT ${SIZES[size]} FROM ${visiblePhoto(id)}`);

export const insertPhoto = (tx, { userId, image, thumbnail, createdAt }) =>
  tx.value(sql`
    INSERT INTO photos (user_id, image, thumbnail, created_at) VALUES (${userId}, ${image}, ${thumbnail}, ${createdAt})
    RETURNING id`);

export const photoExists = (db, id) => db.value(sql`SELECT EXISTS (SELECT FROM photos WHERE id = ${id})`);

export const claimPhotos = (tx, { reviewId, userId, ids }) =>
  tx.run(sql`
    UPDATE photos SET review_id = ${reviewId}
    WHERE id = ANY (${ids}) AND user_id = ${userId} AND coalesce(review_id = ${reviewId}, true)`);

export const deleteOtherPhotos = (tx, reviewId, keptIds) =>
  tx.run(sql`DELETE FROM photos WHERE review_id = ${reviewId} AND id <> ALL (${keptIds})`);

export const deleteUnattachedPhotos = (db, uploadedBefore) =>
  db.run(sql`DELETE FROM photos WHERE review_id IS NULL AND created_at < ${uploadedBefore}`);
