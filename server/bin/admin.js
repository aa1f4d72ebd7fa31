import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { purgeAccount } from '../features/account/purge.js';
import { findAccount, setRole } from '../features/account/queries.js';
import { prepareJobQueue } from '../jobs/start.js';
import { readSettings } from '../settings.js';
import { exitWithReason, SetupError } from '../setupError.js';

const USAGE = `Usage: npm run admin -- COMMAND EMAIL

  moderator  Give the account the moderator role
  diner      Take that role away
  delete     Delete a banned account and all its data, at once and for good

An account's id works in place of its address.`;

const COMMANDS = {
  async moderator(db, { id }) {
    await setRole(db, id, 'moderator');
    return 'is now a moderator';
  },
  async diner(db, { id }) {
    await setRole(db, id, 'diner');
    return 'is now a diner';
  },
  async delete(db, { id, banned }) {
    if (!banned) throw new SetupError('That account is not banned, so its owner can delete it in Settings.');
    await prepareJobQueue(db);
    await db.transaction((tx) => purgeAccount(tx, id));
    return 'is deleted. The server sends the last mail';
  },
};

async function administer([command, who, ...extra]) {
  if (!Object.hasOwn(COMMANDS, command) || !who || extra.length) throw new SetupError(USAGE);
  const db = openDatabase(readSettings(process.env, ['DATABASE_URL']).DATABASE_URL);
  try {
    await migrate(db);
    const account = await findAccount(db, who);
    if (!account) throw new SetupError(`There is no account for ${who}. One is made at the first sign-in.`);
    console.log(`${who} ${await COMMANDS[command](db, account)}.`);
  } finally {
    await db.close();
  }
}

await administer(process.argv.slice(2)).catch(exitWithReason);
