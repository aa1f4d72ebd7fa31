import { statusAfter, whoMayGive } from '@kinbite/rules/tableLifecycle';
import { colors } from '../theme.js';

export const STATUS_COLORS = {
  open: colors.mint,
  full: colors.teal,
  closed: colors.yellow,
  cancelled: colors.coral,
  expired: colors.grey,
};

export function canApply(table) {
  if (table.hosting || !statusAfter(table, 'apply')) return false;
  return !table.myApplication || whoMayGive('pending', table.myApplication) === 'applicant';
}

export const filterApplications = (table, status) =>
  table.applications.filter((application) => application.status === status);

/** Returns the host and the guests of `table`, excluding `userId`. */
export function getOtherMembers(table, userId) {
  const guests = filterApplications(table, 'accepted').map(({ applicant }) => applicant);
  return [table.host, ...guests].filter(({ id }) => id !== userId);
}
