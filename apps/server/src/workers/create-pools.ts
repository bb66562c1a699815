import { WorkerPool } from './worker-pool';
import { MINUTE_MS } from '../durations';
import { DOCUMENT_WORKER_PATH, RECOGNITION_WORKER_PATH } from '../paths';

import type { DocumentTasks } from './document-tasks';
import type { RecognitionTasks } from './recognition-tasks';
import type { Settings } from '../settings';

// Allows for OCR of a 100-page scan, or for rendering a 10,000-row PDF.
const TASK_TIMEOUT_MS = 2 * MINUTE_MS;
// About ten seconds of photos per worker. A client is better off retrying than waiting longer.
const RECOGNITION_QUEUE_LENGTH_PER_WORKER = 20;
const DOCUMENT_QUEUE_LENGTH_PER_WORKER = 100;

export function createRecognitionPool(settings: Settings): WorkerPool<RecognitionTasks> {
  return new WorkerPool({
    workerPath: RECOGNITION_WORKER_PATH,
    workerCount: settings.recognitionWorkers,
    workerOptions: {
      threadCount: settings.recognitionThreads,
      modelDirectory: settings.ocrModelDir,
    },
    maxQueueLength: settings.recognitionWorkers * RECOGNITION_QUEUE_LENGTH_PER_WORKER,
    timeoutMs: TASK_TIMEOUT_MS,
  });
}

/** Previews and generated documents have their own pool, so they never wait behind OCR. */
export function createDocumentPool(settings: Settings): WorkerPool<DocumentTasks> {
  return new WorkerPool({
    workerPath: DOCUMENT_WORKER_PATH,
    workerCount: settings.documentWorkers,
    maxQueueLength: settings.documentWorkers * DOCUMENT_QUEUE_LENGTH_PER_WORKER,
    timeoutMs: TASK_TIMEOUT_MS,
  });
}
