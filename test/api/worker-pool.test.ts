import { fileURLToPath } from 'node:url';

import { WorkerPool } from '@shipiao/server/workers/worker-pool';
import { describe, expect, it, onTestFinished } from 'vitest';

function createPool(options) {
  const pool = new WorkerPool({
    workerPath: fileURLToPath(new URL('../fakes/worker-tasks.js', import.meta.url)),
    workerCount: 1,
    maxQueueLength: 1,
    timeoutMs: 60_000,
    ...options,
  });
  onTestFinished(() => pool.stop());
  return pool;
}

describe('WorkerPool', () => {
  it('rejects a task with server_busy when the queue is full', async () => {
    const pool = createPool();
    const acceptedTasks = [pool.run('getProcessId'), pool.run('getProcessId')];

    await expect(pool.run('getProcessId')).rejects.toMatchObject({ code: 'server_busy' });
    await Promise.all(acceptedTasks);
  });

  it('ends a task at its timeout and still runs the task behind it', async () => {
    const pool = createPool({ timeoutMs: 2000 });
    const endlessTask = pool.run('blockEventLoop', Infinity);
    const queuedTask = pool.run('getProcessId');

    await expect(endlessTask).rejects.toMatchObject({ code: 'processing_timeout' });
    expect(await queuedTask).toBe(pool.getProcessIds()[0]);
  });

  it('runs a task again when its worker is killed', async () => {
    const pool = createPool();
    const firstProcessId = await pool.run('getProcessId');

    const task = pool.run('getProcessId');
    process.kill(firstProcessId, 'SIGKILL');

    expect(await task).not.toBe(firstProcessId);
  });

  it('reports a failed file read as an outage', async () => {
    await expect(createPool().run('readFile', 'missing-file')).rejects.toMatchObject({
      code: 'service_unavailable',
    });
  });

  it('gives up on a task that crashes two workers', async () => {
    await expect(createPool().run('crashProcess')).rejects.toThrow('crashed two workers');
  });
});
