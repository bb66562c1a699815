import { readFile } from 'node:fs/promises';

import { register } from 'tsx/esm/api';

register();
const { serveTasks } = await import('../../apps/server/src/workers/task-protocol.ts');

serveTasks({
  getProcessId: () => process.pid,
  blockEventLoop: (durationMs) =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs),
  readFile,
  crashProcess: () => process.kill(process.pid, 'SIGKILL'),
});
