import { BOOST_DAYS } from '@kinbite/rules/learning';
import dayjs from 'dayjs';
import sql from 'sql-template-tag';
import { sweepPhotos } from '../features/photos/sweep.js';

// As long as a phone can stay away and still come back signed in, with a write to replay.
const IDEMPOTENCY_KEY_DAYS = 90;

/** Deletes what is past its use. */
export async function sweep(db, now) {
  const daysAgo = (days) =>
    dayjs(now)
      .subtract(days * 24, 'hour')
      .toDate();

  await db.run(sql`DELETE FROM sign_in_mails WHERE expires_at < ${now}`);
  await db.run(sql`DELETE FROM spent_id_tokens WHERE spent_at < ${daysAgo(1)}`);
  await db.run(sql`DELETE FROM sessions WHERE expires_at < ${now}`);
  await db.run(sql`DELETE FROM rate_limits WHERE expire < ${now.getTime()}`);
  await db.run(sql`DELETE FROM idempotency_keys WHERE created_at < ${daysAgo(IDEMPOTENCY_KEY_DAYS)}`);
  await db.run(sql`DELETE FROM activity_events WHERE at < ${daysAgo(BOOST_DAYS)}`);
  await sweepPhotos(db, now);
}
