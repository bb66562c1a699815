import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';

import { goBack } from '@/navigation/go-back';

/** Replaces the current screen with the batch's Review, or offline with its queue rows. */
export function openBatch(batchId: string, folderId: string | null): void {
  if (onlineManager.isOnline()) router.replace(`/review/batch/${batchId}`);
  else if (folderId === null) router.dismissTo('/invoices');
  else goBack();
}
