import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { SECOND_MS } from '../durations';
import { ApiError } from '../http/api-error';

import type { TaskMap, TaskRequest, TaskResponse } from './task-protocol';

// Exhausting this heap ends only the worker, whereas exhausting the machine ends the server.
const WORKER_HEAP_LIMIT_MB = 1024;

interface WorkerPoolOptions {
  workerPath: string;
  workerCount: number;
  workerData?: unknown;
  /** Tasks beyond this many waiting ones are rejected with `server_busy`. */
  maxQueueLength: number;
  /** Limits a task's running time. Time spent in the queue does not count. */
  timeoutMs: number;
}

/** Runs the functions in `Tasks` on worker threads, which start on first use. */
export class WorkerPool<Tasks extends TaskMap> {
  // Piscina's own maxQueue does not count tasks that have an abort signal.
  readonly #limit: ReturnType<typeof pLimit>;
  #piscina?: Piscina<TaskRequest, TaskResponse>;
  #startup?: Promise<unknown>;

  constructor(private readonly options: WorkerPoolOptions) {
    this.#limit = pLimit(options.workerCount);
  }

  /** Resolves once every worker has loaded. */
  async start(): Promise<void> {
    this.#startup ??= Promise.all(
      Array.from({ length: this.options.workerCount }, () => this.#getPiscina().run(null)),
    );
    await this.#startup;
  }

  async run<Name extends keyof Tasks & string>(
    name: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const { maxQueueLength, workerCount } = this.options;
    if (this.#limit.activeCount + this.#limit.pendingCount >= workerCount + maxQueueLength) {
      throw new ApiError('server_busy', `The queue of ${maxQueueLength} tasks is full`);
    }
    const response = await this.#limit(() => this.#runWithTimeout({ name, args }));
    if ('errorCode' in response) throw new ApiError(response.errorCode, response.message);
    return response.result as Awaited<ReturnType<Tasks[Name]>>;
  }

  async stop(): Promise<void> {
    await this.#piscina?.close();
  }

  #getPiscina(): Piscina<TaskRequest, TaskResponse> {
    if (!this.#piscina) {
      this.#piscina = new Piscina({
        filename: this.options.workerPath,
        minThreads: this.options.workerCount,
        maxThreads: this.options.workerCount,
        workerData: this.options.workerData,
        resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_LIMIT_MB },
        // A worker that blocks in Atomics.wait cannot run the finalizers that free native memory.
        atomics: 'disabled',
      });
      // Piscina replaces a worker that fails while idle, but an unhandled event ends the process.
      this.#piscina.on('error', () => undefined);
    }
    return this.#piscina;
  }

  async #runWithTimeout(request: TaskRequest): Promise<TaskResponse> {
    await this.start();
    const { timeoutMs } = this.options;
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      return await this.#getPiscina().run(request, { signal: abortController.signal });
    } catch (error) {
      if (!abortController.signal.aborted) throw error;
      throw new ApiError('processing_timeout', `Processing exceeded ${timeoutMs / SECOND_MS} s`);
    } finally {
      clearTimeout(timer);
    }
  }
}
