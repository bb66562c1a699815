import { readFile } from 'node:fs/promises';
import { workerData } from 'node:worker_threads';

import { createRecognizer, type RecognizedInvoice } from '@shipiao/recognition';

import { createTaskHandler } from './task-protocol';

const recognizer = await createRecognizer(workerData);

/** Takes a path, so that a queued task holds no file content in memory. */
async function recognizeInvoices(
  filePath: string,
  allowUnrecognized: boolean,
): Promise<RecognizedInvoice[]> {
  return recognizer.recognize(await readFile(filePath), { allowUnrecognized });
}

const tasks = { recognizeInvoices };

export type RecognitionTasks = typeof tasks;

export default createTaskHandler(tasks);
