import { WorkerPool } from './worker-pool';
import { MINUTE_MS } from '../durations';
import { RECOGNITION_WORKER_PATH } from '../paths';

import type { RecognitionTasks } from './recognition-tasks';
import type { Settings } from '../settings';

// Allows for OCR of a 100-page scan on one thread.
const TIMEOUT_MS = 3 * MINUTE_MS;
// A few seconds of photos per worker. A client is better off retrying than waiting longer.
const QUEUE_LENGTH_PER_WORKER = 10;
// A capture batch fits, whatever the number of workers.
const MIN_QUEUE_LENGTH = 32;

type Pool = WorkerPool<RecognitionTasks>;

function createPool(settings: Settings, workerCount: number, threadCount: number): Pool {
  return new WorkerPool({
    workerPath: RECOGNITION_WORKER_PATH,
    workerCount,
    // Several busy workers can occupy every core for minutes.
    hasLowPriority: workerCount > 1,
    workerOptions: { threadCount, modelDirectory: settings.ocrModelDir },
    maxQueueLength: Math.max(workerCount * QUEUE_LENGTH_PER_WORKER, MIN_QUEUE_LENGTH),
    timeoutMs: TIMEOUT_MS,
  });
}

/**
 * Sends a lone file to a multi-threaded worker for latency, and concurrent files to single-threaded
 * workers for throughput. A worker's thread count is fixed when its models load, and each thread
 * holds a copy of the recognizer.
 */
export class RecognitionPool {
  readonly #latencyPool: Pool;
  readonly #throughputPool: Pool;
  readonly #pools: Pool[];

  constructor(settings: Settings) {
    const { recognitionThreads, recognitionWorkers } = settings;
    this.#throughputPool = createPool(settings, recognitionWorkers, 1);
    this.#latencyPool =
      recognitionThreads > 1 ? createPool(settings, 1, recognitionThreads) : this.#throughputPool;
    this.#pools = [...new Set([this.#latencyPool, this.#throughputPool])];
  }

  async start(): Promise<void> {
    await Promise.all(this.#pools.map((pool) => pool.start()));
  }

  readonly run: Pool['run'] = (name, ...args) => {
    const isIdle = this.#pools.every((pool) => pool.taskCount === 0);
    return (isIdle ? this.#latencyPool : this.#throughputPool).run(name, ...args);
  };

  getProcessIds(): number[] {
    return this.#pools.flatMap((pool) => pool.getProcessIds());
  }

  stop(): void {
    for (const pool of this.#pools) pool.stop();
  }
}
