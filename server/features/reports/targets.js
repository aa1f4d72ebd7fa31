import sql from 'sql-template-tag';

/** For each kind of target: who wrote it, and what it says now. */
const TARGETS = {
  review: (id) => sql`
    SELECT user_id AS author_id, concat_ws(E'\n', nullif(line, ''), body) AS text FROM reviews WHERE id = ${id}`,
  request: (id) => sql`SELECT host_id AS author_id, note AS text FROM mate_requests WHERE id = ${id}`,
  message: (id) => sql`SELECT sender_id AS author_id, text FROM chat_messages WHERE id = ${id}`,
  user: (id) => sql`SELECT id AS author_id, coalesce(nickname, '') AS text FROM users WHERE id = ${id}`,
};

export const findTarget = (db, { targetType, targetId }) => db.row(TARGETS[targetType](targetId));
