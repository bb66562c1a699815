import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase, dropTestDatabase } from './database';

export interface TestStorage {
  /** Points a server at this storage, on free ports. */
  env: { DATABASE_URL: string; FILES_DIR: string; PORT: string; INBOX_PORT: string };
  remove(): Promise<void>;
}

/** Creates an empty database and an empty file directory. */
export async function createTestStorage(): Promise<TestStorage> {
  const databaseUrl = await createTestDatabase();
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'shipiao-files-'));
  return {
    env: { DATABASE_URL: databaseUrl, FILES_DIR: filesDirectory, PORT: '0', INBOX_PORT: '0' },
    async remove() {
      await dropTestDatabase(databaseUrl);
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}
