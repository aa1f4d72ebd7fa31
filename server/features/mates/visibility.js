import sql from 'sql-template-tag';

/** Whether someone at `mate_requests t` has blocked the diner, or been blocked by them. */
export const seatsSomeoneBlocked = (userId) => sql`
  t.id = ANY (ARRAY(SELECT m.request_id FROM blocked_pairs b JOIN chat_members m ON m.user_id = b.other_id
                    WHERE b.user_id = ${userId}))`;

/** Whether a diner who has no part in `mate_requests t` may see it and apply. */
export const shownTo = (userId) => sql`(
  t.host_id <> ALL (ARRAY(SELECT host_id FROM avoided_hosts WHERE user_id = ${userId}))
  AND NOT ${seatsSomeoneBlocked(userId)}
  AND is_visible(t.visibility, t.host_id))`;
