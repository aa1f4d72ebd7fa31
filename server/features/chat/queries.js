import sql, { empty } from 'sql-template-tag';

/** A message as the API gives it, from `readable_messages c`. */
const messageColumns = sql`
  c.id, c.request_id, c.seq, c.sender_id, c.client_id, c.text, c.sent_at,
  (SELECT nickname FROM users WHERE id = c.sender_id) AS sender_nickname`;

/** SQL for the reason why the session `sessionId` has no access to the chat of `mate_requests t`, or NULL. */
const buildCloseReason = (sessionId) => sql`
  CASE WHEN NOT EXISTS (SELECT FROM sessions s JOIN visible_users u ON u.id = s.user_id WHERE s.id = ${sessionId})
         THEN 'signed_out'
       WHEN NOT EXISTS (SELECT FROM sessions s JOIN chat_members m USING (user_id)
                        WHERE s.id = ${sessionId} AND m.request_id = t.id)
         THEN 'left'
       WHEN NOT EXISTS (SELECT FROM visible_users WHERE id = t.host_id)
         THEN 'cancelled' END`;

export const findRoom = (db, requestId, userId) =>
  db.row(sql`
    SELECT t.last_seq FROM chat_members m
    JOIN mate_requests t ON t.id = m.request_id JOIN visible_users host ON host.id = t.host_id
    WHERE m.request_id = ${requestId} AND m.user_id = ${userId}`);

export const isInRoom = (db, requestId, sessionId) =>
  db.value(sql`SELECT ${buildCloseReason(sessionId)} IS NULL FROM mate_requests t WHERE t.id = ${requestId}`);

export const findHistory = (db, { requestId, userId, cursor, limit }) =>
  db.rows(sql`
    SELECT ${messageColumns} FROM readable_messages c
    WHERE c.request_id = ${requestId} AND c.reader_id = ${userId} ${cursor ? sql`AND c.seq < ${cursor}` : empty}
    ORDER BY c.seq DESC
    LIMIT ${limit + 1}`);

/**
 * Returns a row for each of the next `limit` messages of each reader, or one row without a message. `index` is the
 * reader's index, and `hiddenIds` is null while its `hiddenVersion` is current. One statement checks access and reads
 * the messages, so a reader gets nothing that was written after it lost access.
 */
export function findDeliveries(db, readers, limit) {
  const pluck = (key) => readers.map((reader) => reader[key]);
  return db.rows(sql`
    SELECT reader.number::int - 1 AS index, ${buildCloseReason(sql`reader.session_id`)} AS close_reason,
      t.status = 'cancelled' AS cancelled, t.hidden_version,
      CASE WHEN t.hidden_version <> reader.hidden_version THEN ARRAY(
        SELECT c.id FROM chat_members m JOIN chat_messages c USING (request_id)
        WHERE request_id = t.id AND m.user_id = reader.user_id AND c.seq > m.joined_after_seq
          AND NOT is_visible(c.visibility, c.sender_id)
        ORDER BY c.seq) END AS hidden_ids,
      next.*
    FROM unnest(${pluck('requestId')}::uuid[], ${pluck('userId')}::uuid[], ${pluck('sessionId')}::uuid[],
                ${pluck('seq')}::int[], ${pluck('hiddenVersion')}::int[])
      WITH ORDINALITY AS reader (request_id, user_id, session_id, seq, hidden_version, number)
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
