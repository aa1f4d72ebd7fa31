import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { rethrowNamingOutage } from './database.js';

export async function migrate(db) {
  const dbClient = await db.pool.connect().catch(rethrowNamingOutage);
  try {
    await runner({
      dbClient,
      dir: join(import.meta.dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Servers that start together take turns.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}
