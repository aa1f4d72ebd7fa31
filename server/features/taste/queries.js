import sql from 'sql-template-tag';

export const setNickname = (tx, userId, nickname) =>
  tx.run(sql`UPDATE users SET nickname = ${nickname} WHERE id = ${userId}`);

export const upsertProfile = (tx, userId, { sweetSalty, spicySalty, moist, categories }, now) =>
  tx.run(sql`
    INSERT INTO taste_profiles (user_id, sweet_salty, spicy_salty, moist, categories, updated_at)
    VALUES (${userId}, ${sweetSalty}, ${spicySalty}, ${moist}, ${categories}, ${now})
    ON CONFLICT (user_id) DO UPDATE SET
      sweet_salty = excluded.sweet_salty, spicy_salty = excluded.spicy_salty, moist = excluded.moist,
      categories = excluded.categories, updated_at = excluded.updated_at`);

export const findStartingPoints = (tx, userId) =>
  tx.row(sql`SELECT categories, chosen_weights FROM taste_profiles WHERE user_id = ${userId}`);

export const findTeachingReviews = (tx, userId) =>
  tx.rows(sql`
    SELECT taught_category AS category, taste_score, revisit FROM reviews
    WHERE user_id = ${userId} AND taught_category IS NOT NULL AND status = 'visible'
    ORDER BY created_at, id`);

export const setWeights = (tx, userId, weights) =>
  tx.run(sql`UPDATE taste_profiles SET weights = ${weights} WHERE user_id = ${userId}`);

export const mergeChosenWeights = (tx, userId, chosenWeights, now) =>
  tx.run(sql`
    UPDATE taste_profiles SET chosen_weights = chosen_weights || ${chosenWeights}, updated_at = ${now}
    WHERE user_id = ${userId}`);

export const clearChosenWeights = (tx, userId, now) =>
  tx.run(sql`
    UPDATE taste_profiles SET chosen_weights = '{}', reset_at = ${now}, updated_at = ${now} WHERE user_id = ${userId}`);

export const excludeReviewsFromLearning = (tx, userId, categories) =>
  tx.run(sql`
    UPDATE reviews SET taught_category = NULL WHERE user_id = ${userId} AND taught_category = ANY (${categories})`);

export const deleteActivity = (tx, userId) => tx.run(sql`DELETE FROM activity_events WHERE user_id = ${userId}`);
