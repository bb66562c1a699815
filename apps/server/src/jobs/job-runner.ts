import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';

import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './abandoned-jobs';
import { SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';

import type { Job } from './job';
import type { ServerContext } from '../context';
import type pg from 'pg';

const CONCURRENT_JOB_COUNT = 6;
const RESTART_DELAY_MS = 2 * SECOND_MS;

// graphile-worker logs raw error messages, which can quote invoice content.
const silentLogger = new Logger(() => () => undefined);

/** Runs queued and scheduled jobs, and recovers the jobs of servers that were killed. */
export class JobRunner {
  readonly #abortController = new AbortController();
  readonly #stopRequested = once(this.#abortController.signal, 'abort');
  /** Maps the id of each running job to the id of the pool that locked it. */
  readonly #poolIdByJobId = new Map<string, string | null>();
  #loops: Promise<void>[] = [];

  constructor(
    private readonly context: ServerContext,
    private readonly pool: pg.Pool,
    private readonly jobs: Job[],
  ) {}

  start(): void {
    this.#loops = [
      // graphile-worker shuts down if the connection drops while it records a job's result.
      this.#repeatUntilStopped(() => this.#runWorkers(), RESTART_DELAY_MS),
      this.#repeatUntilStopped(() => this.#maintainLocks(), HEARTBEAT_INTERVAL_MS),
    ];
  }

  /** Resolves when the running jobs have finished. */
  async stop(): Promise<void> {
    this.#abortController.abort();
    await Promise.all(this.#loops);
  }

  async #repeatUntilStopped(operation: () => Promise<void>, delayMs: number): Promise<void> {
    while (!this.#abortController.signal.aborted) {
      await operation().catch((err: unknown) =>
        this.context.log.error({ err }, 'Job runner failed; retrying'),
      );
      await Promise.race([sleep(delayMs, undefined, { ref: false }), this.#stopRequested]);
    }
  }

  async #runWorkers(): Promise<void> {
    const runner = await run(this.#createRunnerOptions());
    await Promise.race([runner.promise, this.#stopRequested]);
    if (this.#abortController.signal.aborted) await runner.stop();
  }

  async #maintainLocks(): Promise<void> {
    // An idle pool sends no heartbeat, so a lock whose reply was lost is released as well.
    for (const poolId of new Set(this.#poolIdByJobId.values())) {
      if (poolId !== null) await recordHeartbeat(this.context.db, poolId);
    }
    await unlockAbandonedJobs(this.context.db);
  }

  #createRunnerOptions(): RunnerOptions {
    const cronItems = this.jobs.flatMap(({ name, schedule }) =>
      schedule === undefined ? [] : [{ task: name, match: schedule, options: { maxAttempts: 1 } }],
    );
    return {
      pgPool: this.pool,
      concurrency: CONCURRENT_JOB_COUNT,
      noHandleSignals: true,
      logger: silentLogger,
      taskList: Object.fromEntries(this.jobs.map((job) => [job.name, this.#createTask(job)])),
      parsedCronItems: parseCronItems(cronItems),
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
  }

  #createTask(definition: Job): Task {
    return async (payload, { job }) => {
      this.#poolIdByJobId.set(job.id, job.locked_by);
      try {
        await definition.run(this.context, payload);
      } catch (err) {
        const isUserDeleted = err instanceof ApiError && err.code === 'unauthorized';
        if (isUserDeleted) return;
        this.context.log.error({ err, job: definition.name, jobId: job.id }, 'Job failed');
        // The message is stored in the job's row, so it must not quote invoice content.
        throw new Error(`Job ${job.id} failed; the cause is in the server log`);
      } finally {
        this.#poolIdByJobId.delete(job.id);
      }
    };
  }
}
