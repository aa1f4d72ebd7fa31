import { SetupError } from '@kinbite/server/setupError.js';
import { createDatabaseIfMissing, databaseName, queryOnce } from './postgres.js';

const MARK = 'set_up_for_development';

/** Marks a missing or empty database as ours and refuses any other, so that no test login reaches real data. */
export async function claimDatabase(url) {
  await createDatabaseIfMissing(url);
  const [{ marked, empty }] = await queryOnce(
    url,
    `SELECT to_regnamespace('${MARK}') IS NOT NULL AS marked, NOT EXISTS (SELECT FROM pg_stat_user_tables) AS empty`,
  );
  if (marked) return;
  if (!empty) {
    throw new SetupError(
      `Refusing the database "${databaseName(url)}": development did not set it up, and it may hold real data. Name a new one in DATABASE_URL.`,
    );
  }
  await queryOnce(url, `CREATE SCHEMA ${MARK}`);
}
