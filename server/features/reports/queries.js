import sql from 'sql-template-tag';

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
