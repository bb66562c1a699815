import { WorkerPool } from './worker-pool';
import { MINUTE_MS } from '../durations';
import { DOCUMENT_WORKER_PATH } from '../paths';

import type { DocumentTasks } from './document-tasks';
import type { Settings } from '../settings';

// Allows for rendering a 10,000-row PDF.
const TIMEOUT_MS = 2 * MINUTE_MS;
const QUEUE_LENGTH_PER_WORKER = 100;

/** Previews and generated documents have their own pool, so they never wait behind OCR. */
export function createDocumentPool(settings: Settings): WorkerPool<DocumentTasks> {
  return new WorkerPool({
    workerPath: DOCUMENT_WORKER_PATH,
    workerCount: settings.documentWorkers,
    maxQueueLength: settings.documentWorkers * QUEUE_LENGTH_PER_WORKER,
    timeoutMs: TIMEOUT_MS,
  });
}
