import { statusAt } from '@kinbite/rules/tableLifecycle';
import sql from 'sql-template-tag';
import { seatsSomeoneBlocked, shownTo } from './visibility.js';

/** Everything that happens at a table takes this lock first, so that its seats, status and messages change in turn. */
async function lockTables(tx, condition, now) {
  const tables = await tx.rows(sql`
    SELECT t.id, t.host_id, t.meet_at, t.seats, t.status, r.name AS place_name
    FROM mate_requests t JOIN restaurants r ON r.id = t.restaurant_id
    WHERE ${condition} ORDER BY t.id FOR NO KEY UPDATE OF t`);
  return tables.map((table) => ({ ...table, status: statusAt(table, now) }));
}

export const lockTable = async (tx, id, now) => (await lockTables(tx, sql`t.id = ${id}`, now))[0];

/** Whether the diner hosts `mate_requests t` or ever applied to it. */
export const involves = (userId) => sql`
  t.id IN (SELECT id FROM mate_requests WHERE host_id = ${userId}
           UNION ALL SELECT request_id FROM mate_applications WHERE applicant_id = ${userId})`;

export const lockTablesInvolving = (tx, userId, now) => lockTables(tx, involves(userId), now);

export const isShownTo = (db, id, userId) =>
  db.value(sql`SELECT ${shownTo(userId)} FROM mate_requests t WHERE t.id = ${id}`);

/** The count holds until commit. A guest who leaves can reopen a table too, so the host's own lock is not enough. */
export async function countOpenTables(tx, hostId, now) {
  await tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended('open tables of ' || ${hostId}, 0))`);
  return tx.value(sql`
    SELECT count(*)::int FROM mate_requests WHERE host_id = ${hostId} AND status = 'open' AND meet_at > ${now}`);
}

export const insertTable = (tx, { hostId, restaurantId, meetAt, seats, note, createdAt }) =>
  tx.value(sql`
    INSERT INTO mate_requests (host_id, meet_at, seats, note, created_at, restaurant_id, category, lat, lng)
    SELECT ${hostId}, ${meetAt}, ${seats}, ${note}, ${createdAt}, id, category, lat, lng
    FROM restaurants WHERE id = ${restaurantId}
    RETURNING id`);

export const setTableStatus = (tx, id, status) =>
  tx.run(sql`UPDATE mate_requests SET status = ${status} WHERE id = ${id}`);

const applicationColumns = sql`id, request_id, applicant_id, status`;

export const findApplication = (db, id) =>
  db.row(sql`SELECT ${applicationColumns} FROM mate_applications WHERE id = ${id}`);

export const findApplicationBy = (db, applicantId, requestId) =>
  db.row(sql`
    SELECT ${applicationColumns} FROM mate_applications
    WHERE request_id = ${requestId} AND applicant_id = ${applicantId}`);

/** The applications of those who have a seat at these tables, or wait for one. */
export const findLiveApplications = (db, tables) =>
  db.rows(sql`
    SELECT ${applicationColumns} FROM mate_applications
    WHERE request_id = ANY (${tables.map(({ id }) => id)}) AND status IN ('pending', 'accepted')`);

export const upsertApplication = (tx, { requestId, applicantId, now }) =>
  tx.value(sql`
    INSERT INTO mate_applications (request_id, applicant_id, applied_at) VALUES (${requestId}, ${applicantId}, ${now})
    ON CONFLICT (request_id, applicant_id) DO UPDATE SET status = 'pending', applied_at = excluded.applied_at
    RETURNING id`);

export const setApplicationStatus = (tx, id, status, leftAt = null) =>
  tx.run(sql`UPDATE mate_applications SET status = ${status}, left_at = ${leftAt} WHERE id = ${id}`);

export const countGuests = (db, requestId) =>
  db.value(sql`SELECT count(*)::int FROM mate_applications WHERE request_id = ${requestId} AND status = 'accepted'`);

export const isBlockedAtTable = (db, { requestId, applicantId }) =>
  db.value(sql`SELECT ${seatsSomeoneBlocked(applicantId)} FROM mate_requests t WHERE t.id = ${requestId}`);

export const joinChat = (tx, { requestId, applicantId }) =>
  tx.run(sql`
    INSERT INTO chat_members (request_id, user_id, joined_after_seq, read_seq)
    SELECT id, unnest(ARRAY[host_id, ${applicantId}]), last_seq, last_seq FROM mate_requests WHERE id = ${requestId}
    ON CONFLICT DO NOTHING`);

export const leaveChat = (tx, { requestId, applicantId }) =>
  tx.run(sql`DELETE FROM chat_members WHERE request_id = ${requestId} AND user_id = ${applicantId}`);
