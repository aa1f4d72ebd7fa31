import pg from 'pg';

const CONNECT_TIMEOUT_MS = 2000;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const OUTAGE_CODE = /^(08|53|57)/;

export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`PostgreSQL is not available: ${cause.message || cause.code}`, { cause });
  }
}

export function rethrowNamingOutage(error) {
  const isOutage = !(error instanceof pg.DatabaseError) || error.severity === 'FATAL' || OUTAGE_CODE.test(error.code);
  throw isOutage ? new DatabaseUnavailable(error) : error;
}

const statementNames = new Map();

/** Every statement is prepared once per connection, so pass a list as one array value rather than as many. */
function prepared({ text, values }) {
  if (!statementNames.has(text)) statementNames.set(text, `kinbite_${statementNames.size}`);
  return { name: statementNames.get(text), text, values, rowMode: 'array' };
}

const camelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function toObjects({ fields, rows }) {
  const keys = fields.map(({ name }) => camelCase(name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, column) => (row[key] = values[column]));
    return row;
  });
}

/** Runs sql`…` statements. Rows come back with camelCase keys. */
function queriesOn(connection) {
  const send = (statement) => connection.query(prepared(statement)).catch(rethrowNamingOutage);
  return {
    rows: async (statement) => toObjects(await send(statement)),
    row: async (statement) => toObjects(await send(statement))[0],
    value: async (statement) => (await send(statement)).rows[0]?.[0],
    values: async (statement) => (await send(statement)).rows.map(([value]) => value),
    run: async (statement) => (await send(statement)).rowCount,
  };
}

/** Releasing a client with an error closes its connection, which also aborts the transaction. */
async function rollBackAndRelease(client, error) {
  // ROLLBACK on an unreachable database would wait for a second timeout.
  if (error instanceof DatabaseUnavailable) client.release(error);
  else await client.query('ROLLBACK').then(() => client.release(), client.release);
}

async function runTransaction(pool, callback) {
  const client = await pool.connect().catch(rethrowNamingOutage);
  const runCommand = (command) => client.query(command).catch(rethrowNamingOutage);
  const commitHooks = [];
  let result;
  try {
    await runCommand('BEGIN');
    result = await callback({ ...queriesOn(client), afterCommit: (hook) => commitHooks.push(hook) });
    await runCommand('COMMIT');
    client.release();
  } catch (error) {
    await rollBackAndRelease(client, error);
    throw error;
  }
  for (const hook of commitHooks) await hook();
  return result;
}

export function openDatabase(url, poolOptions) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection keeps its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // Compiling costs our short queries more than it saves.
    options: '-c jit=off',
    ...poolOptions,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return {
    ...queriesOn(pool),
    pool,
    transaction: (callback) => runTransaction(pool, callback),
    close: () => pool.end(),
  };
}
