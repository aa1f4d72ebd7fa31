import sql, { empty } from 'sql-template-tag';

/** A message as the API gives it, from `readable_messages c`. */
const messageColumns = sql`
  c.id, c.request_id, c.seq, c.sender_id, c.client_id, c.text, c.sent_at,
  (SELECT nickname FROM users WHERE id = c.sender_id) AS sender_nickname`;

/** Why a session has no place in `mate_requests t`'s room, or null while it has. */
const reasonToClose = (sessionId) => sql`
  CASE WHEN NOT EXISTS (SELECT FROM sessions s JOIN visible_users u ON u.id = s.user_id WHERE s.id = ${sessionId})
         THEN 'signed_out'
       WHEN NOT EXISTS (SELECT FROM sessions s JOIN chat_members m USING (user_id)
                        WHERE s.id = ${sessionId} AND m.request_id = t.id)
         THEN 'left' END`;

export const findRoom = (db, requestId, userId) =>
  db.row(sql`
    SELECT t.last_seq FROM chat_members m
    JOIN mate_requests t ON t.id = m.request_id JOIN visible_users host ON host.id = t.host_id
    WHERE m.request_id = ${requestId} AND m.user_id = ${userId}`);

export const isInRoom = (db, requestId, sessionId) =>
  db.value(sql`SELECT ${reasonToClose(sessionId)} IS NULL FROM mate_requests t WHERE t.id = ${requestId}`);

export const findHistory = (db, { requestId, userId, cursor, limit }) =>
  db.rows(sql`
    SELECT ${messageColumns} FROM readable_messages c
    WHERE c.request_id = ${requestId} AND c.reader_id = ${userId} ${cursor ? sql`AND c.seq < ${cursor}` : empty}
    ORDER BY c.seq DESC
    LIMIT ${limit + 1}`);

/**
 * What each reader is due, by their index: a row for each next message, or one without a message. One statement
 * checks their session and seat and reads the messages, so nothing written after they left can reach them.
 */
export function findDeliveries(db, readers, limit) {
  const all = (key) => readers.map((reader) => reader[key]);
  return db.rows(sql`
    SELECT reader.number::int - 1 AS index, ${reasonToClose(sql`reader.session_id`)} AS reason_to_close,
      t.status = 'cancelled' AS cancelled, next.*
    FROM unnest(${all('requestId')}::uuid[], ${all('userId')}::uuid[], ${all('sessionId')}::uuid[], ${all('seq')}::int[])
      WITH ORDINALITY AS reader (request_id, user_id, session_id, seq, number)
    LEFT JOIN mate_requests t ON t.id = reader.request_id
    LEFT JOIN LATERAL (
      SELECT ${messageColumns} FROM readable_messages c
      WHERE c.request_id = t.id AND c.reader_id = reader.user_id AND c.seq > reader.seq
      ORDER BY c.seq LIMIT ${limit}) next ON true
    ORDER BY reader.number, next.seq`);
}

export const wasSent = (db, senderId, clientId) =>
  db.value(sql`SELECT true FROM chat_messages WHERE sender_id = ${senderId} AND client_id = ${clientId}`);

/** Gives no id for a message that is stored already. */
export const insertMessage = (tx, { requestId, senderId, clientId, text, sentAt }) =>
  tx.value(sql`
    WITH numbered AS (UPDATE mate_requests SET last_seq = last_seq + 1 WHERE id = ${requestId} RETURNING id, last_seq)
    INSERT INTO chat_messages (request_id, seq, sender_id, client_id, text, sent_at)
    SELECT id, last_seq, ${senderId}, ${clientId}, ${text}, ${sentAt} FROM numbered
    ON CONFLICT (sender_id, client_id) DO NOTHING
    RETURNING id`);

export const markRead = (tx, { requestId, userId, seq }) =>
  tx.value(sql`
    UPDATE chat_members m SET read_seq = greatest(read_seq, least(${seq}, t.last_seq))
    FROM mate_requests t WHERE t.id = m.request_id AND m.request_id = ${requestId} AND m.user_id = ${userId}
    RETURNING t.id`);

export const findOtherMembers = (db, requestId, userId) =>
  db.values(sql`SELECT user_id FROM chat_members WHERE request_id = ${requestId} AND user_id <> ${userId}`);
