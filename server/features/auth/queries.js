import sql from 'sql-template-tag';

export const insertSignInMail = (db, { tokenHash, codeHash, email, expiresAt }) =>
  db.run(sql`
    INSERT INTO sign_in_mails (token_hash, code_hash, email, expires_at)
    VALUES (${tokenHash}, ${codeHash}, ${email}, ${expiresAt})`);

export const takeMailByToken = (db, tokenHash, now) =>
  db.value(sql`DELETE FROM sign_in_mails WHERE token_hash = ${tokenHash} AND expires_at > ${now} RETURNING email`);

export const lockMailsTo = (tx, email, now) =>
  tx.rows(sql`
    SELECT token_hash, code_hash FROM sign_in_mails WHERE email = ${email} AND expires_at > ${now}
    ORDER BY token_hash FOR UPDATE`);

export async function countWrongCode(tx, email, maxWrongCodes) {
  await tx.run(sql`UPDATE sign_in_mails SET wrong_codes = wrong_codes + 1 WHERE email = ${email}`);
  await tx.run(sql`DELETE FROM sign_in_mails WHERE email = ${email} AND wrong_codes >= ${maxWrongCodes}`);
}

export async function findOrCreateUser(db, { email, language, now }) {
  const created = await db.row(sql`
    INSERT INTO users (email, language, created_at) VALUES (${email}, ${language}, ${now})
    ON CONFLICT (email) DO NOTHING
    RETURNING id, banned, true AS is_new`);
  return created ?? db.row(sql`SELECT id, banned, false AS is_new FROM users WHERE email = ${email}`);
}

/** For mail that no request asks for. */
export const setLanguage = (db, userId, language) =>
  db.run(sql`UPDATE users SET language = ${language} WHERE id = ${userId}`);

export const insertSession = (db, userId, expiresAt) =>
  db.value(sql`INSERT INTO sessions (user_id, expires_at) VALUES (${userId}, ${expiresAt}) RETURNING id`);

export const advanceSession = (db, { sessionId, generation, expiresAt }) =>
  db.run(sql`
    UPDATE sessions SET used_generation = ${generation}, expires_at = ${expiresAt}
    WHERE id = ${sessionId} AND used_generation <= ${generation}`);

export const deleteSession = (db, sessionId) => db.run(sql`DELETE FROM sessions WHERE id = ${sessionId}`);

export const deleteSessionsOf = (db, userId) => db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);

export async function findSessionDiner(db, sessionId) {
  const row = await db.row(sql`
    SELECT s.id AS session_id, u.id, u.email, u.nickname, u.role, u.language, u.banned, u.deletion_requested_at,
           u.created_at, p.sweet_salty, p.spicy_salty, p.moist, p.categories, p.weights, p.updated_at
    FROM sessions s
    JOIN users u ON u.id = s.user_id
    LEFT JOIN taste_profiles p ON p.user_id = u.id
    WHERE s.id = ${sessionId}`);
  if (!row) return null;
  const { sweetSalty, spicySalty, moist, categories, weights, updatedAt, ...diner } = row;
  return { ...diner, profile: updatedAt && { sweetSalty, spicySalty, moist, categories, weights, updatedAt } };
}
