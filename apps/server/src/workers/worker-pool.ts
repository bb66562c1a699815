import pLimit from 'p-limit';

import { WorkerProcess } from './worker-process';
import { SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';

import type { TaskMap, TaskRequest, TaskResponse } from './task-protocol';

interface WorkerPoolOptions {
  workerPath: string;
  workerCount: number;
  /** Passed to each worker as JSON. */
  workerOptions?: object;
  /** Lets the API and PostgreSQL preempt the workers. */
  hasLowPriority?: boolean;
  /** Tasks beyond this many waiting ones are rejected with `server_busy`. */
  maxQueueLength: number;
  /** Limits a task's running time. Time spent in the queue does not count. */
  timeoutMs: number;
}

/** Runs the functions in `Tasks` in worker processes, which are started and replaced on demand. */
export class WorkerPool<Tasks extends TaskMap> {
  readonly #limit: ReturnType<typeof pLimit>;
  readonly #workers = new Set<WorkerProcess>();
  /** A stack, so that under light load every task reuses the worker whose caches are warm. */
  readonly #idleWorkers: WorkerProcess[] = [];
  #startup?: Promise<unknown>;
  #isStopped = false;

  constructor(private readonly options: WorkerPoolOptions) {
    this.#limit = pLimit(options.workerCount);
  }

  /** The number of running and queued tasks. */
  get taskCount(): number {
    return this.#limit.activeCount + this.#limit.pendingCount;
  }

  /** Starts all workers ahead of their first task, and resolves when they have loaded. */
  async start(): Promise<void> {
    this.#startup ??= Promise.all(
      Array.from({ length: this.options.workerCount }, () => this.#useWorker(async () => null)),
    );
    await this.#startup;
  }

  async run<Name extends keyof Tasks & string>(
    name: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const { maxQueueLength, workerCount } = this.options;
    if (this.taskCount >= workerCount + maxQueueLength) {
      throw new ApiError('server_busy', `The queue of ${maxQueueLength} tasks is full`);
    }
    // Tasks have no side effects, so one whose worker was killed from outside can run again.
    const response = (await this.#runTask({ name, args })) ?? (await this.#runTask({ name, args }));
    if (response === null) throw new Error(`Task ${name} crashed two workers`);
    if ('errorCode' in response) throw new ApiError(response.errorCode, response.message);
    if ('unexpectedError' in response) throw response.unexpectedError;
    return response.result as Awaited<ReturnType<Tasks[Name]>>;
  }

  getProcessIds(): number[] {
    return [...this.#workers].flatMap((worker) => (worker.hasExited ? [] : (worker.pid ?? [])));
  }

  stop(): void {
    this.#isStopped = true;
    for (const worker of this.#workers) worker.kill();
  }

  #acquireWorker(): WorkerProcess {
    if (this.#isStopped) throw new ApiError('server_busy', 'The server is shutting down');
    const idleWorker = this.#idleWorkers.pop();
    if (idleWorker && !idleWorker.hasExited) return idleWorker;

    if (idleWorker) this.#workers.delete(idleWorker);
    const worker = new WorkerProcess(this.options.workerPath, this.options.workerOptions);
    if (this.options.hasLowPriority) worker.lowerPriority();
    this.#workers.add(worker);
    return worker;
  }

  #useWorker<Result>(operation: (worker: WorkerProcess) => Promise<Result>): Promise<Result> {
    return this.#limit(async () => {
      const worker = this.#acquireWorker();
      try {
        const hasLoaded = await worker.startup;
        if (!hasLoaded) throw new Error(`Worker ${this.options.workerPath} exited while loading`);
        return await operation(worker);
      } finally {
        this.#idleWorkers.push(worker);
      }
    });
  }

  #runTask(request: TaskRequest): Promise<TaskResponse | null> {
    const { timeoutMs } = this.options;
    return this.#useWorker(async (worker) => {
      let hasTimedOut = false;
      const timer = setTimeout(() => {
        hasTimedOut = true;
        worker.kill();
      }, timeoutMs);
      const response = await worker.runTask(request).finally(() => clearTimeout(timer));
      if (!hasTimedOut) return response;
      throw new ApiError('processing_timeout', `Processing exceeded ${timeoutMs / SECOND_MS} s`);
    });
  }
}
