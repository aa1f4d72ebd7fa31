import { randomBytes } from 'node:crypto';
import { createDatabase, devDatabaseUrl, dropDatabase, withDatabase } from '../../dev/server/postgres.js';

/** An empty database. Its locale knows only ASCII, which shows that nothing leans on a kinder one. */
export async function scratchDatabase() {
  const url = withDatabase(devDatabaseUrl(), `kinbite_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url, "LOCALE 'C'");
  return { url, drop: () => dropDatabase(url) };
}
