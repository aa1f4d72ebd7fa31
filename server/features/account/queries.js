import sql, { raw } from 'sql-template-tag';

export const findAccount = (db, emailOrId) =>
  db.row(sql`SELECT id, banned FROM users WHERE email = lower(${emailOrId}) OR id::text = ${emailOrId}`);

export const setRole = (db, userId, role) => db.run(sql`UPDATE users SET role = ${role} WHERE id = ${userId}`);

/** Asking again keeps the first date. */
export const markForDeletion = (tx, userId, now) =>
  tx.run(sql`UPDATE users SET deletion_requested_at = ${now} WHERE id = ${userId} AND deletion_requested_at IS NULL`);

export const unmarkForDeletion = (tx, userId) =>
  tx.run(sql`UPDATE users SET deletion_requested_at = NULL WHERE id = ${userId}`);

export const findPendingDeletions = (db) =>
  db.rows(sql`SELECT id, deletion_requested_at FROM users WHERE deletion_requested_at IS NOT NULL`);

export const queueLastMail = (tx, recipient) =>
  tx.run(sql`SELECT graphile_worker.add_job('sendLastMail', ${recipient})`);

/** Everything else of theirs goes by cascade. */
export async function deleteUser(tx, userId) {
  // Other diners' keys name them, after a block for one.
  await tx.run(sql`DELETE FROM idempotency_keys WHERE result_id = ${userId} OR strpos(call, ${userId}) > 0`);
  // What they did as a moderator stays in the log, without their name or words.
  await tx.run(sql`UPDATE moderation_actions SET reason = NULL WHERE moderator_id = ${userId}`);
  const user = await tx.row(sql`DELETE FROM users WHERE id = ${userId} RETURNING email, language`);
  await tx.run(sql`DELETE FROM sign_in_mails WHERE email = ${user.email}`);
  return user;
}

export const findOwnRows = (db, { table, owner, columns = '*' }, userId) =>
  db.rows(sql`SELECT ${raw(columns)} FROM ${raw(table)} WHERE ${raw(owner)} = ${userId}`);

export const findPhotoImage = (db, id) => db.value(sql`SELECT image FROM photos WHERE id = ${id}`);

export const findPlaceNames = (db, ids) =>
  db.rows(sql`SELECT id, name, address FROM restaurants WHERE id = ANY (${ids})`);
