import { connectDatabase } from '@shipiao/server/database/connection';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, createTestDatabase, dropTestDatabase } from '../support/database';

describe('connectDatabase', () => {
  it('frees the pool slot of a connection that drops just before BEGIN', async () => {
    const databaseUrl = await createTestDatabase();
    onTestFinished(() => dropTestDatabase(databaseUrl));
    const { db, pool } = connectDatabase(databaseUrl);
    pool.once('acquire', (client) => client.end());

    await expect(db.transaction(async () => undefined)).rejects.toThrow('begin');

    expect(pool.totalCount).toBe(0);
  });
});

describe('createDatabaseIfMissing', () => {
  it('says what it tried and how to start PostgreSQL when no server answers', async () => {
    const databaseUrl = `postgres://someone@/shipiao?host=${encodeURIComponent(import.meta.dirname)}`;

    await expect(createDatabaseIfMissing(databaseUrl)).rejects.toThrow(
      /database "shipiao" at .* as user "someone".*Start PostgreSQL/s,
    );
  });
});
