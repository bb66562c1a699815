import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { getPriority, setPriority } from 'node:os';

import type { TaskRequest, TaskResponse } from './task-protocol';

// Ends a worker that a pathological file sends out of control before it exhausts the machine.
const HEAP_LIMIT_MB = 1536;
const LOW_PRIORITY_NICE = 5;
// By default glibc keeps a heap per thread and stops returning freed image buffers to the system,
// which adds about 200 MB to a worker. Other allocators ignore these variables.
const ALLOCATOR_ENVIRONMENT = {
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: String(4 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(8 * 2 ** 20),
};

/**
 * A child process that runs one task at a time. A worker thread would not do: terminating one
 * during inference makes onnxruntime abort the whole process, as does any crash in native code.
 */
export class WorkerProcess {
  /** Resolves when the worker has loaded, with false if it exited instead. */
  readonly startup: Promise<boolean>;
  readonly #child: ChildProcess;
  readonly #exitController = new AbortController();

  constructor(workerPath: string, workerOptions: object = {}) {
    this.#child = fork(workerPath, [JSON.stringify(workerOptions)], {
      env: { ...ALLOCATOR_ENVIRONMENT, ...process.env, ORT_DISABLE_TELEMETRY: '1' },
      execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
      serialization: 'advanced',
    });
    for (const eventName of ['exit', 'error']) {
      this.#child.on(eventName, () => this.#exitController.abort());
    }
    this.startup = this.#receiveMessage().then((message) => message !== null);
  }

  get pid(): number | undefined {
    return this.#child.pid;
  }

  get hasExited(): boolean {
    return this.#exitController.signal.aborted;
  }

  /** Resolves with null if the worker exits before it responds. */
  runTask(request: TaskRequest): Promise<TaskResponse | null> {
    this.#child.send(request);
    return this.#receiveMessage();
  }

  /** Call right after construction: on Linux, only threads created later inherit the priority. */
  lowerPriority(): void {
    if (this.pid !== undefined) setPriority(this.pid, Math.max(getPriority(), LOW_PRIORITY_NICE));
  }

  kill(): void {
    this.#exitController.abort();
    this.#child.kill('SIGKILL');
  }

  #receiveMessage(): Promise<TaskResponse | null> {
    return once(this.#child, 'message', { signal: this.#exitController.signal }).then(
      ([message]) => message,
      () => null,
    );
  }
}
