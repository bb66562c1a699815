import { DAY_MS } from '@shipiao/server/durations';
import { deleteFileContentJob, saveFile } from '@shipiao/server/files/stored-files';
import { recordHeartbeat, unlockAbandonedJobs } from '@shipiao/server/jobs/abandoned-jobs';
import { deleteExpiredData } from '@shipiao/server/jobs/cleanup-job';
import { enqueueJob } from '@shipiao/server/jobs/job';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { terminateConnections } from '../support/database';
import { seedInvoices } from '../support/database-seed';
import { listStoredPaths } from '../support/test-server-files';
import { setUpTestServer } from '../support/test-server-hooks';

const getServer = setUpTestServer({ env: { LOG_LEVEL: 'silent' } });
const content = Buffer.from('content');

let client;
let context;
beforeEach(async () => {
  client = await getServer().signIn();
  ({ context } = getServer());
});

describe('cleanup', () => {
  async function listPathsAfterCleanup(elapsedDayCount) {
    await deleteExpiredData(context.db, new Date(Date.now() + elapsedDayCount * DAY_MS));
    await getServer().waitForJobs();
    return listStoredPaths(getServer(), client.user.id);
  }

  it('keeps an unused upload for 30 days', async () => {
    const key = await client.uploadFile(content);

    expect(await listPathsAfterCleanup(29)).toEqual([key]);
    expect(await listPathsAfterCleanup(31)).toEqual([]);
  });

  it('removes an export after a day', async () => {
    const file = { fileName: 'export.zip', mediaType: 'application/zip', content };
    await saveFile(context, { ...file, userId: client.user.id });

    expect(await listPathsAfterCleanup(2)).toEqual([]);
  });

  it('never removes the file of an invoice', async () => {
    const [invoice] = await seedInvoices(context, client.user.id, [{}]);
    expect(await listPathsAfterCleanup(3650)).toEqual([invoice.originalFileKey]);
  });
});

describe('job recovery', () => {
  /** Returns the lock owner, after recovery, of a job that `poolId` locked a minute ago. */
  async function getLockOwnerAfterRecovery(poolId) {
    const { db } = context;
    const { rows } = await db.execute(
      sql`select id from graphile_worker.add_job('unregistered', run_at => 'infinity')`,
    );
    const [{ id }] = rows;
    await db.execute(sql`
      update graphile_worker._private_jobs
      set locked_by = ${poolId}, locked_at = now() - interval '1 minute' where id = ${id}`);

    await unlockAbandonedJobs(db);

    const result = await db.execute(
      sql`select locked_by from graphile_worker.jobs where id = ${id}`,
    );
    return result.rows[0].locked_by;
  }

  it('unlocks the job of a server that sends no heartbeat', async () => {
    expect(await getLockOwnerAfterRecovery('killed-pool')).toBeNull();
  });

  it('leaves a long-running job locked while its server sends heartbeats', async () => {
    await recordHeartbeat(context.db, 'live-pool');
    expect(await getLockOwnerAfterRecovery('live-pool')).toBe('live-pool');
  });

  it('runs jobs again after every database connection was terminated', async () => {
    const payload = { userId: client.user.id, keys: [await client.uploadFile(content)] };

    await terminateConnections(context.settings.databaseUrl);
    await vi.waitFor(() => enqueueJob(context.db, deleteFileContentJob, payload), 30_000);

    await expect.poll(() => listStoredPaths(getServer(), client.user.id)).toEqual([]);
  });
});
