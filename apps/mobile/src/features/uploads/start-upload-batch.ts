import { randomUUID } from 'expo-crypto';

import { showToast } from '@/components/toast';
import { getTranslator } from '@/i18n';
import { uploadStorage } from '@/storage/file-storage';
import { useSessionStore } from '@/stores/session-store';

import { compressPhoto } from './compress-photo';
import { uploadTranslations } from './translations';
import { addUploadItem, setBatchPending } from './upload-queue-store';

import type { IncomingFile, UploadItem } from './upload-item';

type BatchFields = Pick<UploadItem, 'batchId' | 'folderId' | 'userId'>;

interface UploadBatch {
  batchId: string;
  /** Resolves, once copying has ended, with the files that could not be stored. Never rejects. */
  unstoredFiles: Promise<IncomingFile[]>;
}

async function enqueueFile(file: IncomingFile, batchFields: BatchFields): Promise<void> {
  // An image that the device cannot decode is uploaded unchanged; the server names the cause.
  const photoUri = file.mimeType?.startsWith('image/')
    ? await compressPhoto(file.uri).catch(() => null)
    : null;
  const id = randomUUID();
  await uploadStorage.copyFrom(photoUri ?? file.uri, id);
  addUploadItem({
    ...batchFields,
    id,
    source: file.source,
    fileName: photoUri ? file.name.replace(/(\.\w+)?$/, '.jpg') : file.name,
    isPhoto: photoUri !== null,
    createdAt: new Date().toISOString(),
    fileKey: null,
    allowUnrecognized: false,
    state: { status: 'queued' },
  });
}

function showStorageError(fileCount: number): void {
  const message = getTranslator(uploadTranslations)('notStored', { count: fileCount });
  showToast({ tone: 'danger', message });
}

// One file at a time, because each photo is decoded at full size.
async function enqueueFiles(files: IncomingFile[], fields: BatchFields): Promise<IncomingFile[]> {
  const unstoredFiles: IncomingFile[] = [];
  for (const file of files) {
    await enqueueFile(file, fields).catch(() => unstoredFiles.push(file));
  }
  if (unstoredFiles.length > 0) showStorageError(unstoredFiles.length);
  return unstoredFiles;
}

/** Copies `files` to disk and queues them. Returns at once, so that Review can open meanwhile. */
export function startUploadBatch(
  files: IncomingFile[] | Promise<IncomingFile[]>,
  folderId: string | null,
): UploadBatch {
  const batchId = randomUUID();
  const userId = useSessionStore.getState().session?.user.id ?? null;
  setBatchPending(batchId, true);
  const unstoredFiles = Promise.resolve(files)
    .then((resolvedFiles) => enqueueFiles(resolvedFiles, { batchId, folderId, userId }))
    .catch(() => {
      showStorageError(1);
      return [];
    })
    .finally(() => setBatchPending(batchId, false));
  return { batchId, unstoredFiles };
}
