import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { SECOND_MS } from '../durations';

import type { PgDatabase } from 'drizzle-orm/pg-core';

const CASING = 'snake_case';
const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;
// Releases the locks of a server whose machine failed in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60 * SECOND_MS;

// For a URL without a user, pg reads $USER, which containers often lack. psql asks the system.
pg.defaults.user ??= userInfo().username;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

function ignoreConnectionError(): void {
  // pg also rejects the affected query and discards the client, so nothing is left to handle.
}

function createPooledDatabase(pool: pg.Pool): Database {
  const db: Database = drizzle({ client: pool, casing: CASING });
  // Drizzle's version never releases a client whose BEGIN fails, so outages would drain the pool.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(operation, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export function connectDatabase(databaseUrl: string): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event without a listener would terminate the process when a connection drops.
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return { db: createPooledDatabase(pool), pool };
}

/** Describes the target of `databaseUrl` without its password. */
export function describeConnection(databaseUrl: string): string {
  const { database, host, port, user } = new pg.Client(databaseUrl);
  return `database "${database}" at ${host}:${port} as user "${user}"`;
}
