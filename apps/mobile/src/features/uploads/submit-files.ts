import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';

import { goBack } from '@/navigation/go-back';

import { startUploadBatch } from './start-upload-batch';

import type { IncomingFile } from './upload-item';

/** Queues `files` and replaces the current screen with Review, or offline with the queue rows. */
export function submitFiles(files: IncomingFile[], folderId: string | null): void {
  const batchId = startUploadBatch(files, { folderId });
  if (onlineManager.isOnline()) router.replace(`/review/batch/${batchId}`);
  else if (folderId === null) router.dismissTo('/invoices');
  else goBack();
}
