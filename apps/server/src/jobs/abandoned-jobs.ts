import { lt, sql } from 'drizzle-orm';

import { jobHeartbeats } from './tables';
import { SECOND_MS } from '../durations';

import type { Database } from '../database/connection';

export const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT_MS = 6 * HEARTBEAT_INTERVAL_MS;

export async function recordHeartbeat(db: Database, poolId: string): Promise<void> {
  const recordedAt = sql`now()`;
  await db
    .insert(jobHeartbeats)
    .values({ poolId, recordedAt })
    .onConflictDoUpdate({ target: jobHeartbeats.poolId, set: { recordedAt } });
}

/** Unlocks the jobs of pools without a recent heartbeat. graphile-worker would wait four hours. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
  const cutoff = sql`now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 millisecond'`;
  await db.delete(jobHeartbeats).where(lt(jobHeartbeats.recordedAt, cutoff));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff}
      and locked_by not in (select ${jobHeartbeats.poolId} from ${jobHeartbeats})
    having count(*) > 0`);
}
