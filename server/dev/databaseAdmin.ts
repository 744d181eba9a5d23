import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://tiemloc:tiemloc@127.0.0.1:5432/tiemloc_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

/** A PostgreSQL setup problem. The message says what to do, so it is printed without a stack trace. */
export class DatabaseSetupError extends Error {}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function createSetupError(databaseUrl: string, cause: unknown): DatabaseSetupError {
  const { host, username } = new URL(databaseUrl);
  const message =
    cause instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} rejected role "${username}": ${cause.message}.\n` +
        `Create the role with: sudo -u postgres createuser --createdb --pwprompt ${username}\n` +
        'Or set DATABASE_URL to a role that has CREATEDB.'
      : `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to a running server.`;
  return new DatabaseSetupError(message, { cause });
}

/** Connects to the `postgres` database of the same server, because the named database may not exist. */
async function runAsAdmin(databaseUrl: string, run: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await run(client);
  } catch (error) {
    throw createSetupError(databaseUrl, error);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  return runAsAdmin(databaseUrl, async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
    }
  });
}

/** Creates a uniquely named database on the dev server and returns its URL. The caller drops it. */
export async function createTemporaryDatabase(namePrefix: string, templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `${namePrefix}_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

/** DROP DATABASE WITH (FORCE) fails for a role that is not a superuser while autovacuum runs in that database. */
export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runAsAdmin(databaseUrl, async client => {
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
  });
}

/** Drops `databaseUrl` and every database that was created with its name as the prefix. */
export function dropDatabaseAndCopies(databaseUrl: string): Promise<void> {
  return runAsAdmin(databaseUrl, async client => {
    const { rows } = await client.query<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [getDatabaseName(databaseUrl)],
    );
    await Promise.all(rows.map(row => dropDatabase(replaceDatabaseName(databaseUrl, row.datname))));
  });
}
