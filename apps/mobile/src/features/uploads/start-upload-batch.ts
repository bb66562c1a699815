import { randomUUID } from 'expo-crypto';

import { showToast } from '@/components/toast';
import { commonTranslations, getTranslator } from '@/i18n';
import { uploadStorage } from '@/storage/file-storage';
import { useSessionStore } from '@/stores/session-store';

import { compressPhoto } from './compress-photo';
import { uploadTranslations } from './translations';
import { addUploadItem, setBatchPending } from './upload-queue-store';

import type { IncomingFile, UploadItem } from './upload-item';

type BatchFields = Pick<UploadItem, 'batchId' | 'folderId' | 'userId'>;

interface BatchOptions {
  folderId?: string | null;
  /** Called once every file is in the queue, so the sources may be deleted. */
  onStored?: () => void;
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

async function enqueueFiles(
  files: IncomingFile[],
  batchFields: BatchFields,
  onStored: BatchOptions['onStored'],
): Promise<void> {
  const failedFiles: IncomingFile[] = [];
  // One file at a time, because each photo is decoded at full size.
  for (const file of files) {
    await enqueueFile(file, batchFields).catch(() => failedFiles.push(file));
  }
  if (failedFiles.length === 0) return onStored?.();

  showToast({
    tone: 'danger',
    message: getTranslator(uploadTranslations)('notStored', { count: failedFiles.length }),
    action: {
      label: getTranslator(commonTranslations)('retry'),
      onPress: () => enqueueFiles(failedFiles, batchFields, onStored),
    },
  });
}

/** Copies `files` to disk and queues them. Returns the batch id at once, so Review can open. */
export function startUploadBatch(
  files: IncomingFile[] | Promise<IncomingFile[]>,
  { folderId = null, onStored }: BatchOptions,
): string {
  const batchId = randomUUID();
  const userId = useSessionStore.getState().session?.user.id ?? null;
  setBatchPending(batchId, true);
  void Promise.resolve(files)
    .then((resolvedFiles) => enqueueFiles(resolvedFiles, { batchId, folderId, userId }, onStored))
    .catch(() =>
      showToast({ tone: 'danger', message: getTranslator(uploadTranslations)('fileUnreadable') }),
    )
    .finally(() => setBatchPending(batchId, false));
  return batchId;
}
