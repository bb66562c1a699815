import { sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

// With graphile-worker's exponential backoff, the last attempt is about three days after the first.
const DEFAULT_MAX_ATTEMPTS = 22;

/** Background work that runs at least once, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  maxAttempts?: number;
  /** A cron expression. Each occurrence runs on one server, without a payload. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** Queues `job`. If `db` is a transaction, the job commits or rolls back with it. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0 }: { delayMs?: number } = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS}::int
    )`);
}
