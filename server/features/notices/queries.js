import sql from 'sql-template-tag';

export const findToggles = (db, userId) => db.value(sql`SELECT toggles FROM notice_toggles WHERE user_id = ${userId}`);

export const mergeToggles = (tx, userId, toggles) =>
  tx.value(sql`
    INSERT INTO notice_toggles AS n VALUES (${userId}, ${toggles})
    ON CONFLICT (user_id) DO UPDATE SET toggles = n.toggles || excluded.toggles
    RETURNING user_id`);

export const findRecipients = (db, userIds, toggle) =>
  db.rows(sql`
    SELECT id, language FROM visible_users JOIN users USING (id) LEFT JOIN notice_toggles n ON n.user_id = id
    WHERE id = ANY (${userIds}) AND (n.toggles -> ${toggle}::text)::boolean IS NOT false`);
