import { randomBytes } from 'node:crypto';

import { and, eq, type SQL } from 'drizzle-orm';

import { files, type FileRow } from './tables';
import { isAnyOf } from '../database/conditions';
import { DAY_MS } from '../durations';
import { createNotFoundError } from '../http/api-error';
import { enqueueJob, type Job } from '../jobs/job';

import type { FileContent } from './file-store';
import type { ServerContext } from '../context';
import type { UserScope, UserTransaction } from '../database/user-transaction';

const KEY_BYTE_COUNT = 16;
const DEFAULT_RETENTION_MS = DAY_MS;

/** How long an upload or attachment that produced no invoice can still be added. */
export const UPLOAD_RETENTION_MS = 30 * DAY_MS;

interface NewFile {
  userId: string;
  fileName: string;
  mediaType: string;
  content: FileContent;
  retentionMs?: number;
}

function matchKeys(userId: string, keys: string[]): SQL | undefined {
  return and(eq(files.userId, userId), isAnyOf(files.key, keys));
}

/** Stores a file durably and returns its key. The file expires unless `retainFiles` is called. */
export async function saveFile(
  { db, fileStore }: Pick<ServerContext, 'db' | 'fileStore'>,
  { content, retentionMs = DEFAULT_RETENTION_MS, ...metadata }: NewFile,
): Promise<string> {
  const key = randomBytes(KEY_BYTE_COUNT).toString('hex');
  // The row comes first: after a crash during the write, its expiry removes the partial file.
  const expiresAt = new Date(Date.now() + retentionMs);
  await db.insert(files).values({ ...metadata, key, expiresAt });
  try {
    await fileStore.write(metadata.userId, key, content);
  } catch (error) {
    await Promise.allSettled([
      fileStore.delete(metadata.userId, key),
      db.delete(files).where(eq(files.key, key)),
    ]);
    throw error;
  }
  return key;
}

export async function findFileRow(scope: UserScope, key: string): Promise<FileRow | undefined> {
  const [file] = await scope.db
    .select()
    .from(files)
    .where(matchKeys(scope.userId, [key]));
  return file;
}

export async function getFileRow(scope: UserScope, key: string): Promise<FileRow> {
  const file = await findFileRow(scope, key);
  if (!file) throw createNotFoundError('File', key);
  return file;
}

/** Cancels the expiry of files. Call it in the transaction that stores their keys. */
export async function retainFiles(tx: UserTransaction, keys: string[]): Promise<void> {
  const rows = await tx.db
    .update(files)
    .set({ expiresAt: null })
    .where(matchKeys(tx.userId, keys))
    .returning({ key: files.key });
  const retainedKeys = new Set(rows.map((row) => row.key));
  const missingKey = keys.find((key) => !retainedKeys.has(key));
  if (missingKey !== undefined) throw createNotFoundError('File', missingKey);
}

export const deleteFileContentJob: Job<{ userId: string; keys: string[] }> = {
  name: 'delete_file_content',
  async run({ fileStore }, { userId, keys }) {
    for (const key of keys) await fileStore.delete(userId, key);
  },
};

/** Deletes the rows now and the content after the commit, so that a rollback loses nothing. */
export async function deleteFiles({ db, userId }: UserScope, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  const rows = await db.delete(files).where(matchKeys(userId, keys)).returning({ key: files.key });
  await enqueueJob(db, deleteFileContentJob, { userId, keys: rows.map((row) => row.key) });
}
