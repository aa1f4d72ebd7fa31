import sql from 'sql-template-tag';

export const markTokenSpent = (db, tokenHash, now) =>
  db.run(sql`INSERT INTO spent_id_tokens VALUES (${tokenHash}, ${now}) ON CONFLICT DO NOTHING`);

/** Two first sign-ins at once would otherwise make two accounts. */
export const lockIdentity = (tx, { iss, sub }) =>
  tx.run(sql`SELECT pg_advisory_xact_lock(hashtext(${iss}), hashtext(${sub}))`);

export const findIdentityUser = (db, { iss, sub }) =>
  db.row(sql`
    SELECT u.id, u.banned, false AS is_new FROM identities i JOIN users u ON u.id = i.user_id
    WHERE i.issuer = ${iss} AND i.subject = ${sub}`);

export const insertIdentity = (tx, { iss, sub }, userId, now) =>
  tx.run(sql`INSERT INTO identities VALUES (${iss}, ${sub}, ${userId}, ${now})`);
