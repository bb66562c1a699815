import { groupBy } from '@shipiao/domain';
import { inArray, lt } from 'drizzle-orm';

import { enqueueJob, type Job } from './job';
import { usedIdentityTokens } from '../accounts/tables';
import { DAY_MS } from '../durations';
import { deleteFileContentJob } from '../files/stored-files';
import { files } from '../files/tables';
import { folders } from '../folders/tables';

import type { Database } from '../database/connection';

const DELETED_FOLDER_RETENTION_MS = DAY_MS;

function deleteExpiredFiles(database: Database, now: Date): Promise<void> {
  return database.transaction(async (db) => {
    // A locked row is being retained by another transaction.
    const expiredKeys = db
      .select({ key: files.key })
      .from(files)
      .where(lt(files.expiresAt, now))
      .for('update', { skipLocked: true });
    const rows = await db.delete(files).where(inArray(files.key, expiredKeys)).returning();

    for (const [userId, userRows] of groupBy(rows, (row) => row.userId)) {
      await enqueueJob(db, deleteFileContentJob, { userId, keys: userRows.map((row) => row.key) });
    }
  });
}

/** Removes unused uploads, old exports, deleted folders and the records of expired tokens. */
export async function deleteExpiredData(db: Database, now: Date): Promise<void> {
  await deleteExpiredFiles(db, now);
  await db.delete(usedIdentityTokens).where(lt(usedIdentityTokens.expiresAt, now));
  const folderCutoff = new Date(now.getTime() - DELETED_FOLDER_RETENTION_MS);
  await db.delete(folders).where(lt(folders.deletedAt, folderCutoff));
}

export const cleanupJob: Job = {
  name: 'cleanup',
  schedule: '17 * * * *',
  run: ({ db }) => deleteExpiredData(db, new Date()),
};
