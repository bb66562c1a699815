import { isErrorCode, type ErrorCode } from '@shipiao/domain';

export type TaskMap = Record<string, (...args: never[]) => unknown>;

export interface TaskRequest {
  name: string;
  args: unknown[];
}

/** Structured cloning drops an error's `code`, so an expected failure has a form of its own. */
export type TaskResponse =
  { result: unknown } | { errorCode: ErrorCode; message: string } | { unexpectedError: Error };

async function runTask(tasks: TaskMap, { name, args }: TaskRequest): Promise<TaskResponse> {
  try {
    const task = tasks[name];
    if (!task) throw new Error(`Unknown worker task ${name}`);
    return { result: await task(...(args as never[])) };
  } catch (error) {
    if (!(error instanceof Error)) return { unexpectedError: new Error(String(error)) };
    // A failed read of the file store is an outage, and says nothing about the file.
    if ('syscall' in error) {
      return { errorCode: 'service_unavailable', message: 'The file store is unavailable' };
    }
    return 'code' in error && isErrorCode(error.code)
      ? { errorCode: error.code, message: error.message }
      : { unexpectedError: error };
  }
}

/** Returns the `workerOptions` of the pool that forked this process. */
export function getWorkerOptions<Options>(): Options {
  return JSON.parse(process.argv[2] ?? '{}');
}

/** Reports to the pool that this worker process has loaded, then runs the tasks that it sends. */
export function serveTasks(tasks: TaskMap): void {
  // Terminals and systemd signal the whole process group, but a draining server needs its workers.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
  process.on('disconnect', () => process.exit());
  process.on('message', async (request: TaskRequest) => {
    const response = await runTask(tasks, request);
    if (process.connected) process.send?.(response);
  });
  if (process.connected) process.send?.('ready');
}
