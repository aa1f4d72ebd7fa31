import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { SetupError } from '@kinbite/server/setupError.js';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const HOW_TO_SET = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/kinbite_dev';
const NO_SUCH_DATABASE = '3D000';

/** A stock PostgreSQL lets the current user in over its socket, where TCP would want a password. */
function localUrl() {
  const folder = SOCKET_FOLDERS.find((candidate) => existsSync(`${candidate}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/kinbite_dev${folder ? `?host=${folder}` : ''}`;
}

export function devDatabaseUrl() {
  const url = process.env.DATABASE_URL || localUrl();
  if (!URL.canParse(url)) throw new SetupError(`DATABASE_URL is not an address: ${HOW_TO_SET}`);
  return url;
}

export const databaseName = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export const withDatabase = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

export async function queryOnce(url, text) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(text)).rows;
  } catch (cause) {
    const problem = `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code})`;
    throw new SetupError(`${problem}. Start it, or ${HOW_TO_SET}`, { cause });
  } finally {
    await client.end();
  }
}

const administer = (url, command) =>
  queryOnce(withDatabase(url, 'postgres'), command(pg.escapeIdentifier(databaseName(url))));

export const createDatabase = (url, options = '') =>
  administer(url, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' ${options}`);

export const dropDatabase = (url) => administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

export async function createDatabaseIfMissing(url) {
  try {
    await queryOnce(url, 'SELECT');
  } catch (error) {
    if (error.cause.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(url);
  }
}
