import { isUpcoming } from '@kinbite/rules/tableLifecycle';
import { endApplication } from './applications.js';
import { cancelTable } from './hosting.js';
import { findLiveApplications, lockTablesInvolving } from './queries.js';

async function lockSeating(tx, userId, now) {
  const tables = await lockTablesInvolving(tx, userId, now);
  const applications = await findLiveApplications(tx, tables);
  const applicationBy = (dinerId, table) =>
    applications.find(({ requestId, applicantId }) => requestId === table.id && applicantId === dinerId);
  return { tables, applicationBy };
}

/** Cancels a user's coming tables and frees their seats. Call it with their row in `users` locked. */
export async function releaseTables(tx, userId, { now, server }) {
  const { tables, applicationBy } = await lockSeating(tx, userId, now);
  for (const table of tables.filter(isUpcoming)) {
    const application = applicationBy(userId, table);
    if (table.hostId === userId) await cancelTable(tx, table, { server });
    if (application) await endApplication(tx, { table, application, status: 'withdrawn' }, { now, server });
  }
}

/** Leaves a blocker and the blocked at no table together, and tells the blocked nothing. */
export async function separateDiners(tx, { blockerId, blockedId }, { now, server }) {
  const { tables, applicationBy } = await lockSeating(tx, blockerId, now);
  for (const table of tables) {
    const [mine, theirs] = [applicationBy(blockerId, table), applicationBy(blockedId, table)];
    const end = (ending) => endApplication(tx, { table, ...ending }, { now, server });

    if (theirs && table.hostId === blockerId) await end({ application: theirs, status: 'declined', silently: true });
    if (mine && table.hostId === blockedId) await end({ application: mine, status: 'withdrawn', silently: true });
    // At someone else's table it is the blocker who goes, or a block would be a way to take another guest's seat.
    if (mine && theirs?.status === 'accepted') await end({ application: mine, status: 'withdrawn' });
  }
}
