import { buildServer } from './app.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { prepareCatalogue } from './features/catalogue/prepare.js';
import { readCity } from './features/city/city.js';
import { createMailer } from './mailer.js';

const REQUEST_TIMEOUTS_MS = {
  statement_timeout: 3000,
  // Enforced by the client, so it also fires when the network drops packets silently.
  query_timeout: 3500,
  // Releases the locks of a transaction whose server process is unreachable.
  idle_in_transaction_session_timeout: 10_000,
};

/** Uses connections of its own, since migrating and seeding may outlast a request's time limit. */
async function prepareDatabase(url, city) {
  const db = openDatabase(url);
  try {
    await migrate(db);
    await prepareCatalogue(db, city);
  } finally {
    await db.close();
  }
}

/** Migrates, seeds an empty catalogue and listens. An entry point may hand in parts of its own. */
export async function startServer({ settings, ...parts }) {
  const city = await readCity(settings.CITY_FILE);
  await prepareDatabase(settings.DATABASE_URL, city);

  const db = openDatabase(settings.DATABASE_URL, { max: settings.DATABASE_CONNECTIONS, ...REQUEST_TIMEOUTS_MS });
  const server = buildServer({ settings, city, db, mailer: createMailer(settings), ...parts });
  await server.listen({ host: settings.HOST, port: settings.PORT });
  return server;
}
