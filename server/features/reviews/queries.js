import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';

/** A review as the API gives it, from `reviews v` and its author `u`. */
export const reviewColumns = sql`
  v.id, v.user_id, v.restaurant_id, v.kind, v.revisit, v.taste_score, v.line, v.company, v.body, v.photo_urls,
  v.like_count, v.status, v.written_on::text, v.created_at, v.edited_at,
  json_build_object('id', u.id, 'nickname', u.nickname) AS author,
  CASE v.kind WHEN 'detailed' THEN
    json_build_object('sweetSalty', v.sweet_salty, 'spicySalty', v.spicy_salty, 'moist', v.moist) END AS axes`;

/** Returns undefined if a visit with `id` exists. */
export const insertVisit = (tx, { id = randomUUID(), userId, restaurantId, visitedAt }) =>
  tx.value(sql`
    INSERT INTO visits (id, user_id, restaurant_id, visited_at) VALUES (${id}, ${userId}, ${restaurantId}, ${visitedAt})
    ON CONFLICT (id) DO NOTHING
    RETURNING id`);

export const findUnreviewedVisitId = (db, { id, userId, restaurantId }) =>
  db.value(sql`
    SELECT id FROM visits
    WHERE id = ${id} AND user_id = ${userId} AND restaurant_id = ${restaurantId}
      AND NOT EXISTS (SELECT FROM reviews WHERE visit_id = visits.id)`);

/** Gives no id when the day's slot is taken. */
export const insertReview = (tx, { line = '', axes, photoUrls = [], ...review }) =>
  tx.value(sql`
    INSERT INTO reviews (user_id, restaurant_id, visit_id, kind, revisit, taste_score, line, company,
                         sweet_salty, spicy_salty, moist, body, photo_urls, taught_category, written_on, created_at)
    VALUES (${review.userId}, ${review.restaurantId}, ${review.visitId}, ${review.kind}, ${review.revisit},
            ${review.tasteScore}, ${line}, ${review.company}, ${axes?.sweetSalty}, ${axes?.spicySalty}, ${axes?.moist},
            ${review.body}, ${photoUrls}, ${review.taughtCategory}, ${review.writtenOn}, ${review.createdAt})
    ON CONFLICT ON CONSTRAINT one_review_a_day DO NOTHING
    RETURNING id`);

export const updateReview = (tx, { id, revisit, tasteScore, line, company, axes, body, photoUrls, editedAt }) =>
  tx.run(sql`
    UPDATE reviews SET
      revisit = ${revisit}, taste_score = ${tasteScore}, line = ${line}, company = ${company},
      sweet_salty = ${axes?.sweetSalty}, spicy_salty = ${axes?.spicySalty}, moist = ${axes?.moist},
      body = ${body}, photo_urls = ${photoUrls}, edited_at = ${editedAt}
    WHERE id = ${id}`);

export const deleteOwnReview = (tx, id, userId) =>
  tx.value(sql`DELETE FROM reviews WHERE id = ${id} AND user_id = ${userId} RETURNING id`);

export const findReview = (db, id) =>
  db.row(sql`SELECT ${reviewColumns} FROM reviews v JOIN users u ON u.id = v.user_id WHERE v.id = ${id}`);

export const findReviewsOfVisits = (db, visitIds) =>
  db.rows(sql`
    SELECT v.visit_id, ${reviewColumns} FROM reviews v JOIN users u ON u.id = v.user_id
    WHERE v.visit_id = ANY (${visitIds})`);

/** Gives the author's id. The lock keeps the review from being deleted under a like. */
export const lockVisibleReview = (tx, id) =>
  tx.value(sql`SELECT user_id FROM reviews WHERE id = ${id} AND visible FOR NO KEY UPDATE`);

export const insertLike = (tx, reviewId, userId) =>
  tx.run(sql`INSERT INTO review_likes (user_id, review_id) VALUES (${userId}, ${reviewId}) ON CONFLICT DO NOTHING`);

export const deleteLike = (tx, reviewId, userId) =>
  tx.run(sql`DELETE FROM review_likes WHERE user_id = ${userId} AND review_id = ${reviewId}`);

export const likedBy = (userId) =>
  sql`EXISTS (SELECT FROM review_likes WHERE user_id = ${userId} AND review_id = v.id) AS liked`;

export const findLikes = (db, reviewId, userId) =>
  db.row(sql`SELECT id, like_count, ${likedBy(userId)} FROM reviews v WHERE id = ${reviewId} AND visible`);
