import { pgTable, text } from 'drizzle-orm/pg-core';

import { createTimestampColumn } from '../database/columns';

export const jobHeartbeats = pgTable('job_heartbeats', {
  /** The id of a graphile-worker pool, as in the `locked_by` column of its jobs. */
  poolId: text().primaryKey(),
  recordedAt: createTimestampColumn().notNull(),
});
