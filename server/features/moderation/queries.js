import sql from 'sql-template-tag';

const visibility = (hidden) => (hidden ? 'hidden' : 'visible');

export const setReviewHidden = (tx, id, hidden) =>
  tx.run(sql`UPDATE reviews SET status = ${visibility(hidden)} WHERE id = ${id}`);

export const setRequestHidden = (tx, id, hidden) =>
  tx.run(sql`UPDATE mate_requests SET visibility = ${visibility(hidden)} WHERE id = ${id}`);

export const setMessageHidden = (tx, id, hidden) =>
  tx.run(sql`UPDATE chat_messages SET visibility = ${visibility(hidden)} WHERE id = ${id}`);

/** Leaves a nickname alone that its owner has changed meanwhile. */
export const replaceNickname = (tx, userId, { from, to }) =>
  tx.run(sql`UPDATE users SET nickname = ${to} WHERE id = ${userId} AND nickname = ${from}`);

export const isNicknameHidden = (db, userId, nickname) =>
  db.value(sql`
    SELECT EXISTS (
      SELECT FROM moderation_actions a
      WHERE author_id = ${userId} AND target_type = 'user' AND action = 'hide' AND text = ${nickname}
        AND NOT EXISTS (SELECT FROM moderation_actions WHERE undoes_id = a.id))`);

export const setBanned = (tx, userId, banned) => tx.run(sql`UPDATE users SET banned = ${banned} WHERE id = ${userId}`);

export const insertAction = (
  tx,
  { moderatorId, action, undoesId, targetType, targetId, authorId, text, reason, now },
) =>
  tx.value(sql`
    INSERT INTO moderation_actions (moderator_id, action, undoes_id, target_type, target_id, author_id, text, reason, created_at)
    VALUES (${moderatorId}, ${action}, ${undoesId}, ${targetType}, ${targetId}, ${authorId}, ${text}, ${reason}, ${now})
    RETURNING id`);

/** The target as it was first reported, which is all there is once its author has deleted it. */
export const findOpenCase = (db, { targetType, targetId }) =>
  db.row(sql`
    SELECT target_type, target_id, author_id, evidence AS text FROM reports
    WHERE target_type = ${targetType} AND target_id = ${targetId} AND status = 'open' ORDER BY created_at LIMIT 1`);

const resolve = (tx, actionId, condition) =>
  tx.run(sql`UPDATE reports SET status = 'resolved', resolved_by = ${actionId} WHERE status = 'open' AND ${condition}`);

export const resolveReportsOn = (tx, targetId, actionId) => resolve(tx, actionId, sql`target_id = ${targetId}`);

export const resolveReportsAgainst = (tx, authorId, actionId) => resolve(tx, actionId, sql`author_id = ${authorId}`);

export const reopenReports = (tx, actionId) =>
  tx.run(sql`UPDATE reports SET status = 'open', resolved_by = NULL WHERE resolved_by = ${actionId}`);
