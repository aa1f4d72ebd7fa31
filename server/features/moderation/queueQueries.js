import sql, { empty } from 'sql-template-tag';

const REPORTS_SHOWN = 10;
const PHOTOS_SHOWN = 10;
const MESSAGES_AROUND = 3;

const dinerJson = (id) =>
  sql`(SELECT json_build_object('id', u.id, 'nickname', u.nickname, 'banned', u.banned) FROM users u WHERE u.id = ${id})`;

const firstReports = sql`ARRAY(
  SELECT json_build_object('id', r.id, 'reporter', ${dinerJson(sql`r.reporter_id`)}, 'reason', r.reason, 'text', r.evidence)
  FROM reports r WHERE r.target_id = c.target_id AND r.status = 'open' ORDER BY r.created_at LIMIT ${REPORTS_SHOWN})`;

const currentContent = sql`(
  SELECT json_build_object('text', t.text, 'hidden', t.hidden, 'placeName', p.name)
  FROM report_targets t LEFT JOIN restaurants p ON p.id = t.restaurant_id
  WHERE t.target_type = c.target_type AND t.target_id = c.target_id)`;

const thumbnails = sql`ARRAY(
  SELECT thumbnail FROM reported_photos WHERE review_id = c.target_id
  UNION SELECT thumbnail FROM photos WHERE review_id = c.target_id LIMIT ${PHOTOS_SHOWN})`;

const conversation = sql`ARRAY(
  SELECT json_build_object('id', m.id, 'sender', ${dinerJson(sql`m.sender_id`)}, 'text', m.text)
  FROM chat_messages reported JOIN chat_messages m USING (request_id)
  WHERE reported.id = c.target_id AND m.seq BETWEEN reported.seq - ${MESSAGES_AROUND} AND reported.seq + ${MESSAGES_AROUND}
  ORDER BY m.seq)`;

/** A case is one target with its open reports. */
export const findCases = (db, { cursor, limit }) =>
  db.rows(sql`
    SELECT c.target_type, c.target_id, c.reported_at, c.report_count, ${dinerJson(sql`c.author_id`)} AS author,
           ${firstReports} AS reports, ${currentContent} AS content, ${thumbnails} AS thumbnails,
           ${conversation} AS conversation
    FROM (
      SELECT target_type, target_id, author_id, min(created_at) AS reported_at, count(*)::int AS report_count
      FROM reports WHERE status = 'open'
      GROUP BY target_type, target_id, author_id
      ${cursor ? sql`HAVING (min(created_at), target_id) > (${cursor.at}, ${cursor.id})` : empty}
      ORDER BY reported_at, target_id LIMIT ${limit + 1}) c
    ORDER BY c.reported_at, c.target_id`);

const loggedActions = sql`
  SELECT a.id, a.action, a.target_type, a.target_id, a.author_id, a.text, a.reason, a.created_at,
         ${dinerJson(sql`a.moderator_id`)} AS moderator, ${dinerJson(sql`a.author_id`)} AS author,
         (SELECT action FROM moderation_actions WHERE id = a.undoes_id) AS undoes,
         EXISTS (SELECT FROM moderation_actions WHERE undoes_id = a.id) AS undone
  FROM moderation_actions a`;

export const findAction = (db, id) => db.row(sql`${loggedActions} WHERE a.id = ${id}`);

export const findActions = (db, { cursor, limit, action }) =>
  db.rows(sql`
    ${loggedActions}
    WHERE a.action = coalesce(${action}, a.action)
      ${cursor ? sql`AND (a.created_at, a.id) < (${cursor.at}, ${cursor.id})` : empty}
    ORDER BY a.created_at DESC, a.id DESC LIMIT ${limit + 1}`);
