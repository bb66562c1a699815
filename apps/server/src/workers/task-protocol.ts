import { isErrorCode, type ErrorCode } from '@shipiao/domain';

export type TaskMap = Record<string, (...args: never[]) => unknown>;

/** Null asks only whether the worker has loaded. */
export type TaskRequest = { name: string; args: unknown[] } | null;

/** Structured cloning drops an error's `code`, so an expected failure is returned as a value. */
export type TaskResponse = { result: unknown } | { errorCode: ErrorCode; message: string };

/** Creates the default export of a worker that runs `tasks` by name. */
export function createTaskHandler(tasks: TaskMap): (request: TaskRequest) => Promise<TaskResponse> {
  return async (request) => {
    if (request === null) return { result: null };
    const runTask = tasks[request.name];
    if (!runTask) throw new Error(`Unknown worker task ${request.name}`);
    try {
      return { result: await runTask(...(request.args as never[])) };
    } catch (error) {
      if (error instanceof Error && 'code' in error && isErrorCode(error.code)) {
        return { errorCode: error.code, message: error.message };
      }
      throw error;
    }
  };
}
