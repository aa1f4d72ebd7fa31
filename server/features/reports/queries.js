import sql from 'sql-template-tag';

export const findTarget = (db, { targetType, targetId }) =>
  db.row(sql`SELECT * FROM report_targets WHERE target_type = ${targetType} AND target_id = ${targetId}`);

/** A guest who has left or was removed counts too: they may be the one with the most to report. */
export const satAtTableOf = (db, messageId, userId) =>
  db.value(sql`
    SELECT t.host_id = ${userId} OR EXISTS (
      SELECT FROM mate_applications
      WHERE request_id = t.id AND applicant_id = ${userId} AND (status = 'accepted' OR left_at IS NOT NULL))
    FROM chat_messages m JOIN mate_requests t ON t.id = m.request_id WHERE m.id = ${messageId}`);

export const copyPhotos = (tx, reviewId) =>
  tx.run(sql`
    INSERT INTO reported_photos SELECT review_id, id, user_id, thumbnail FROM photos WHERE review_id = ${reviewId}
    ON CONFLICT DO NOTHING`);

export const insertReport = (tx, { reporterId, targetType, targetId, authorId, reason, evidence, now }) =>
  tx.value(sql`
    INSERT INTO reports (reporter_id, target_type, target_id, author_id, reason, evidence, created_at)
    VALUES (${reporterId}, ${targetType}, ${targetId}, ${authorId}, ${reason}, ${evidence}, ${now})
    RETURNING id`);

/** Gives no id unless the reporter has an open report on this very content. */
export const restateReport = (tx, { reporterId, targetId, reason, evidence }) =>
  tx.value(sql`
    UPDATE reports SET reason = ${reason}
    WHERE reporter_id = ${reporterId} AND target_id = ${targetId} AND evidence = ${evidence} AND status = 'open'
    RETURNING id`);

export const wasFiltered = (tx, { targetId, evidence }) =>
  tx.value(sql`
    SELECT EXISTS (SELECT FROM reports WHERE target_id = ${targetId} AND reporter_id IS NULL AND evidence = ${evidence})`);

export const findReport = (db, id) =>
  db.row(sql`SELECT id, reporter_id, target_type, target_id, reason, status FROM reports WHERE id = ${id}`);
