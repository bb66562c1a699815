import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { openBatch } from '@/features/uploads/open-batch';
import { addFilesToBatch } from '@/features/uploads/start-upload-batch';
import {
  removeUploadItems,
  setBatchHeld,
  useUploadQueueStore,
} from '@/features/uploads/upload-queue-store';

import type { IncomingFile, UploadItem } from '@/features/uploads/upload-item';

interface CaptureBatch {
  items: UploadItem[];
  isStoring: boolean;
  /** Stores `files` without sending them, at the position of `replacedItem` if there is one. */
  holdFiles: (files: IncomingFile[], replacedItem?: UploadItem) => void;
  /** Sends the held files followed by `files`, and leaves Capture. */
  submit: (files: IncomingFile[]) => Promise<void>;
  discard: () => Promise<void>;
}

/** Keeps the tray in the upload queue, so its photos survive if the system terminates the app. */
export function useCaptureBatch(folderId: string | null): CaptureBatch {
  const [batchId] = useState(randomUUID);
  const pendingWriteRef = useRef<Promise<void>>(undefined);
  const items = useUploadQueueStore(
    useShallow((state) => state.items.filter((item) => item.batchId === batchId)),
  );
  const isStoring = useUploadQueueStore((state) => state.pendingBatchIds.includes(batchId));

  // An expired session closes Capture without asking, and its photos must still be sent.
  useEffect(() => {
    return () => setBatchHeld(batchId, false);
  }, [batchId]);

  return {
    items,
    isStoring,
    holdFiles: (files, replacedItem) => {
      setBatchHeld(batchId, true);
      pendingWriteRef.current = addFilesToBatch(batchId, files, {
        folderId,
        beforeItemId: replacedItem?.id,
        onStored: () => removeUploadItems((item) => item.id === replacedItem?.id),
      });
    },
    submit: async (files) => {
      await pendingWriteRef.current;
      setBatchHeld(batchId, false);
      void addFilesToBatch(batchId, files, { folderId });
      openBatch(batchId, folderId);
    },
    discard: async () => {
      await pendingWriteRef.current;
      await removeUploadItems((item) => item.batchId === batchId);
    },
  };
}
