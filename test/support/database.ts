import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import { loadEnvironment, StartupError } from '@shipiao/server';
import { describeConnection } from '@shipiao/server/database/connection';
import { describeError } from '@shipiao/server/startup-error';
import pg from 'pg';

const DEV_DATABASE_NAME = 'shipiao_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

// The defaults of Linux distributions, and of Homebrew and Postgres.app.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

const SQLSTATE = {
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  undefinedDatabase: '3D000',
  insufficientPrivilege: '42501',
  duplicateDatabase: '42P04',
  uniqueViolation: '23505',
};

function hasSqlState(error: unknown, ...states: string[]): boolean {
  return error instanceof pg.DatabaseError && states.includes(error.code ?? '');
}

/** Returns DATABASE_URL, or else the dev database on the server that `psql` would reach. */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432' } = loadEnvironment();
  if (DATABASE_URL) return DATABASE_URL;

  const host =
    PGHOST ??
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  return `postgres:///${DEV_DATABASE_NAME}?host=${host}`;
}

// The URL class cannot parse socket URLs such as postgres://user@/name.
function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function getSuggestedFix(error: unknown, user: string | undefined): string {
  if (hasSqlState(error, SQLSTATE.insufficientPrivilege)) {
    return `Let the user create databases:\n  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  const isLoginRefused =
    hasSqlState(error, SQLSTATE.invalidAuthorization, SQLSTATE.invalidPassword) ||
    describeError(error).startsWith('SASL');
  return isLoginRefused
    ? `Create the user:\n  sudo -u postgres createuser --createdb ${user}`
    : 'Start PostgreSQL:\n  sudo service postgresql start   (macOS: brew services start postgresql)';
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const lines = [
      `Cannot use PostgreSQL. Tried ${describeConnection(databaseUrl)}: ${describeError(error)}`,
      getSuggestedFix(error, client.user),
      'Or set DATABASE_URL in .env to another server or user.',
    ];
    throw new StartupError(lines.join('\n'), { cause: error });
  } finally {
    await client.end();
  }
}

function runDatabaseCommand(
  databaseUrl: string,
  createStatement: (quotedName: string) => string,
): Promise<void> {
  const { database = '' } = new pg.Client(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  return runStatement(maintenanceUrl, createStatement(pg.escapeIdentifier(database)));
}

function createDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(
    databaseUrl,
    (name) => `create database ${name} template template0 encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'select 1')
    .catch((error: Error) => {
      if (!hasSqlState(error.cause, SQLSTATE.undefinedDatabase)) throw error;
      return createDatabase(databaseUrl);
    })
    .catch((error: Error) => {
      // Another server that started at the same time has created it.
      const { duplicateDatabase, uniqueViolation } = SQLSTATE;
      if (!hasSqlState(error.cause, duplicateDatabase, uniqueViolation)) throw error;
    });
}

/** Creates an empty database beside the dev database, and returns its URL. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = `shipiao_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

export function dropTestDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(databaseUrl, (name) => `drop database ${name}`);
}

/** Terminates every other connection to the database of `databaseUrl`, and to no other database. */
export function terminateConnections(databaseUrl: string): Promise<void> {
  return runStatement(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}
