import { readFile } from 'node:fs/promises';

import { createRecognizer, type RecognizedInvoice } from '@shipiao/recognition';

import { getWorkerOptions, serveTasks } from './task-protocol';

import type { ErrorCode } from '@shipiao/domain';

const recognizer = await createRecognizer(getWorkerOptions());

/** Takes a path, so that a queued task holds no file content in memory. */
async function recognizeInvoices(
  filePath: string,
  allowUnrecognized: boolean,
): Promise<{ invoices: RecognizedInvoice[]; skippedEntryCodes: ErrorCode[] }> {
  const skippedEntryCodes: ErrorCode[] = [];
  const invoices = await recognizer.recognize(await readFile(filePath), {
    allowUnrecognized,
    onSkippedEntry: (error) => skippedEntryCodes.push(error.code),
  });
  return { invoices, skippedEntryCodes };
}

const tasks = { recognizeInvoices };

export type RecognitionTasks = typeof tasks;

serveTasks(tasks);
